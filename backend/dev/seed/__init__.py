"""Fictional data for development. Each feature's function receives the members' ids by display name."""

from sqlalchemy import exists, select

from dev.seed.chatrooms import seed_room_messages
from dev.seed.conversations import seed_conversations
from dev.seed.games import seed_game_scores
from dev.seed.gifts import seed_gifts
from dev.seed.likes import seed_likes
from dev.seed.members import seed_members
from dev.seed.promotions import seed_promotions
from dev.seed.reports import seed_reports
from dev.stand_ins import StandIns
from porchlight.core.context import Context
from porchlight.models.users import User


async def seed_database(context: Context, stand_ins: StandIns) -> None:
    """Fill the database, unless it has members already."""
    async with context.database.read() as session:
        if await session.scalar(select(exists(User))):
            return
    user_ids = await seed_members(context, stand_ins)
    await seed_promotions(context, user_ids)
    await seed_gifts(context, user_ids)
    await seed_conversations(context, user_ids)
    await seed_room_messages(context, user_ids)
    await seed_game_scores(context, user_ids)
    await seed_likes(context, user_ids)
    await seed_reports(context, user_ids)
