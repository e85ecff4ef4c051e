import asyncio
from datetime import UTC, datetime

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select, update

from benchmarks import activity
from benchmarks.members import get_member_id
from benchmarks.population import insert_population
from porchlight.core.database import Database, create_alembic_config, run_migrations
from porchlight.models.base import Base
from porchlight.models.conversations import Participant
from porchlight.models.games import GameScore
from porchlight.models.likes import Like
from porchlight.models.profiles import Profile
from tests.support.databases import create_temporary_database


async def test_migrations_match_models(context):
    async with context.database.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []


@pytest.fixture
async def revision_0003_settings():
    """A database at revision 0003. Member 1 has matched with member 2 and not with member 3, who is hidden."""
    contacts = "VALUES (1, 2), (1, 3)"
    async with create_temporary_database() as settings:
        database = Database(settings)
        async with database.begin() as session:
            await insert_population(session, 3, datetime.now(UTC))
            await session.execute(update(Profile).where(Profile.user_id == get_member_id(3)).values(hide_profile=True))
            await activity.insert_matches(session, "VALUES (1, 2)")
            await activity.insert_received_likes(session, contacts)
            await activity.insert_conversations(session, contacts, message_count=1)
            await activity.insert_scores(session, contacts, "busy_road")
        await database.engine.dispose()
        await asyncio.to_thread(command.downgrade, create_alembic_config(settings), "0003")
        yield settings


async def test_upgrade_copies_matches_and_hidden_profiles(revision_0003_settings):
    first_id, matched_id, hidden_id = map(get_member_id, (1, 2, 3))

    await asyncio.to_thread(run_migrations, revision_0003_settings)

    database = Database(revision_0003_settings)
    async with database.read() as session:
        likes = set(await session.execute(select(Like.from_id, Like.is_match)))
        inbox_rows = set(await session.execute(select(Participant.other_id, Participant.is_match)))
        scores = set(await session.execute(select(GameScore.user_id, GameScore.is_hidden)))
    await database.engine.dispose()
    assert likes == {(first_id, True), (matched_id, True), (hidden_id, False)}
    assert inbox_rows == {(first_id, True), (matched_id, True), (first_id, False), (hidden_id, False)}
    assert scores == {(matched_id, False), (hidden_id, True)}
