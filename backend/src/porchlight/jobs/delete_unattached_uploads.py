from datetime import timedelta

from sqlalchemy import delete, literal_column

from porchlight.core.context import Context
from porchlight.models.media import Media
from porchlight.policies.media import UNATTACHED_UPLOAD_LIFETIME

INTERVAL = timedelta(hours=1)


async def run_job(context: Context) -> None:
    is_expired = Media.created_at <= context.now() - UNATTACHED_UPLOAD_LIFETIME
    # A literal lets the prepared statement use the partial index `ix_media_unattached`.
    is_unattached = Media.usage == literal_column("'unattached'")
    async with context.database.begin() as session:
        await session.execute(delete(Media).where(is_unattached, is_expired))
