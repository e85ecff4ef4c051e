from datetime import timedelta

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.models.profiles import Profile
from porchlight.modules.members.queries import lock_users
from porchlight.modules.promotions.queries import update_promotion_tier

INTERVAL = timedelta(seconds=10)


async def run_job(context: Context) -> None:
    """Clear each ended promotion from its profile. A Boost that outlasts a Spotlight takes over from it."""
    now = context.now()
    async with context.database.read() as session:
        user_ids = (await session.scalars(select(Profile.user_id).where(Profile.promotion_ends_at <= now))).all()
    for user_id in user_ids:
        async with context.database.begin() as session:
            await lock_users(session, user_id)
            await update_promotion_tier(session, user_id, now)
