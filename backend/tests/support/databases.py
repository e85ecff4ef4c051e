from contextlib import asynccontextmanager
from uuid import uuid4

from dev.database import connect_to_server, create_database, drop_database, replace_database_name
from dev.settings import DevSettings


@asynccontextmanager
async def create_temporary_database(*, is_migrated=True):
    """Yield the settings of a new database, and drop it afterwards."""
    database_url = replace_database_name(DevSettings().database_url, f"porchlight_test_{uuid4().hex[:12]}")
    settings = DevSettings(database_url=database_url)
    try:
        if is_migrated:
            await create_database(settings)
        else:
            async with connect_to_server(settings) as (connection, quoted_name):
                await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
        yield settings
    finally:
        await drop_database(settings)
