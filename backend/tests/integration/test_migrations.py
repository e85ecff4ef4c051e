from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from porchlight.models.base import Base


async def test_migrations_match_models(context):
    async with context.database.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []
