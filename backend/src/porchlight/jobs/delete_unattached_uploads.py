from datetime import timedelta

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.models.media import Media, MediaUsage
from porchlight.policies.media import UNATTACHED_UPLOAD_LIFETIME

INTERVAL = timedelta(hours=1)


async def run_job(context: Context) -> None:
    is_expired = Media.created_at <= context.now() - UNATTACHED_UPLOAD_LIFETIME
    async with context.database.begin() as session:
        await session.execute(delete(Media).where(Media.usage == MediaUsage.UNATTACHED, is_expired))
