"""Returns a test database to an earlier state, such as the rows that the migrations left."""

from typing import Any

from sqlalchemy import Table, insert, select

from porchlight.core.database import Database
from porchlight.models.base import Base

Snapshot = dict[Table, list[dict[str, Any]]]


async def take_snapshot(database: Database) -> Snapshot:
    snapshot = {}
    async with database.read() as session:
        for table in Base.metadata.sorted_tables:
            snapshot[table] = [dict(row) for row in (await session.execute(select(table))).mappings()]
    return snapshot


async def restore_snapshot(database: Database, snapshot: Snapshot) -> None:
    async with database.begin() as session:
        for table in reversed(snapshot):
            await session.execute(table.delete())
        for table, rows in snapshot.items():
            if rows:
                await session.execute(insert(table), rows)
