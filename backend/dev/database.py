"""Creates and drops development and test databases."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import PostgresDsn
from sqlalchemy import exists, make_url, select, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from porchlight.core.config import DatabaseSettings
from porchlight.core.database import Database, get_driver_url, run_migrations
from porchlight.models.users import User

# An empty schema whose presence marks a database as holding no real members.
MARKER_SCHEMA = "porchlight_development"


class ForeignDatabaseError(Exception):
    pass


def replace_database_name(url: PostgresDsn, database_name: str) -> PostgresDsn:
    return PostgresDsn(make_url(str(url)).set(database=database_name).render_as_string(hide_password=False))


@asynccontextmanager
async def connect_to_server(settings: DatabaseSettings) -> AsyncIterator[tuple[AsyncConnection, str]]:
    """Connect to the maintenance database, and yield the connection with the quoted name of the configured one."""
    url = get_driver_url(settings)
    engine = create_async_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            yield connection, engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    finally:
        await engine.dispose()


async def create_database(settings: DatabaseSettings) -> None:
    """Create the database if it is missing, and migrate it. Refuse one that holds members but has no marker."""
    async with connect_to_server(settings) as (connection, quoted_name):
        parameters = {"name": get_driver_url(settings).database}
        if not await connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), parameters):
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
    await mark_as_development(settings)
    await asyncio.to_thread(run_migrations, settings)


async def mark_as_development(settings: DatabaseSettings) -> None:
    database = Database(settings)
    try:
        async with database.begin() as session:
            if await session.scalar(text("SELECT to_regnamespace(:name) IS NOT NULL"), {"name": MARKER_SCHEMA}):
                return
            has_users_table = await session.scalar(text("SELECT to_regclass('users') IS NOT NULL"))
            if has_users_table and await session.scalar(select(exists(User))):
                raise ForeignDatabaseError(
                    "DATABASE_URL names a database with members that the dev server did not create"
                )
            await session.execute(text(f"CREATE SCHEMA {MARKER_SCHEMA}"))
    finally:
        await database.engine.dispose()


async def drop_database(settings: DatabaseSettings) -> None:
    async with connect_to_server(settings) as (connection, quoted_name):
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
