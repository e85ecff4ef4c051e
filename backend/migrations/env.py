import asyncio

from alembic import context
from sqlalchemy import Connection

from porchlight.core.config import DatabaseSettings
from porchlight.core.database import Database
from porchlight.models.base import Base


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = Database(context.config.attributes.get("settings") or DatabaseSettings()).engine
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
