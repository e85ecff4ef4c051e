from datetime import timedelta

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.models.games import GameRun
from porchlight.policies.games import RUN_LIFETIME

INTERVAL = timedelta(hours=1)


async def run_job(context: Context) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(GameRun).where(GameRun.started_at <= context.now() - RUN_LIFETIME))
