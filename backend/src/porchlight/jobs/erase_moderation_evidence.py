"""Erases snapshots after their retention, and identity hashes whose case is closed."""

from datetime import timedelta

from sqlalchemy import delete, func, select, update

from porchlight.core.context import Context
from porchlight.models.moderation import RetainedIdentity
from porchlight.models.reports import Report, SnapshotImage
from porchlight.modules.moderation.identities import is_under_moderation
from porchlight.policies.moderation import SNAPSHOT_RETENTION

INTERVAL = timedelta(hours=1)


async def run_job(context: Context) -> None:
    cutoff = context.now() - SNAPSHOT_RETENTION
    is_expired = (Report.decided_at <= cutoff) & Report.snapshot.is_not(None)
    is_unreferenced = SnapshotImage.key.not_in(select(func.unnest(Report.image_keys)))
    async with context.database.begin() as session:
        await session.execute(update(Report).where(is_expired).values(snapshot=None, image_keys=[], note=""))
        await session.execute(delete(SnapshotImage).where(SnapshotImage.last_reported_at <= cutoff, is_unreferenced))
        await session.execute(delete(RetainedIdentity).where(~is_under_moderation(RetainedIdentity.user_id)))
