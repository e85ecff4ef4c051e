from datetime import timedelta

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.models.city import CityBubble, CityPresence
from porchlight.policies.city import BUBBLE_RETENTION, PRESENCE_TIMEOUT

INTERVAL = timedelta(minutes=10)


async def run_job(context: Context) -> None:
    now = context.now()
    async with context.database.begin() as session:
        await session.execute(delete(CityBubble).where(CityBubble.created_at <= now - BUBBLE_RETENTION))
        await session.execute(delete(CityPresence).where(CityPresence.at <= now - PRESENCE_TIMEOUT))
