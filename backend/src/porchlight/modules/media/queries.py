from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.quotas import QuotaQuery
from porchlight.models.media import Media, MediaUsage
from porchlight.modules.media.renditions import Renditions
from porchlight.policies.media import STORAGE_QUOTA

_STORED_IMAGES = QuotaQuery(ErrorCode.STORAGE_LIMIT_REACHED, Media.created_at, Media.owner_id == bindparam("owner_id"))


def build_media(owner_id: UUID, renditions: Renditions, usage: MediaUsage, now: datetime) -> Media:
    return Media(
        key=uuid4(),
        owner_id=owner_id,
        usage=usage,
        width=renditions.width,
        height=renditions.height,
        content=renditions.content,
        thumbnail=renditions.thumbnail,
        created_at=now,
    )


async def enforce_storage_quota(session: AsyncSession, owner_id: UUID, now: datetime) -> None:
    await _STORED_IMAGES.enforce(session, STORAGE_QUOTA, now, owner_id=owner_id)


async def attach_media(
    session: AsyncSession, owner_id: UUID, keys: Collection[UUID], usage: MediaUsage
) -> Sequence[Media]:
    """Mark the uploads `keys` as used for `usage`. Each must belong to `owner_id` and have no other usage."""
    is_attachable = Media.usage.in_([MediaUsage.UNATTACHED, usage])
    statement = update(Media).where(Media.key.in_(keys), Media.owner_id == owner_id, is_attachable).values(usage=usage)
    attached_media = (await session.scalars(statement.returning(Media))).all()
    missing_keys = set(keys) - {media.key for media in attached_media}
    if missing_keys:
        key_list = ", ".join(sorted(map(str, missing_keys)))
        raise ApiError(422, ErrorCode.MEDIA_UNAVAILABLE, f"not an available upload of this member: {key_list}")
    return attached_media


async def delete_media(session: AsyncSession, keys: Collection[UUID]) -> None:
    await session.execute(delete(Media).where(Media.key.in_(keys)))
