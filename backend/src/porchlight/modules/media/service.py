import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import bindparam, select

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode, NotFoundError
from porchlight.models.media import Media, MediaUsage
from porchlight.models.users import UserStatus
from porchlight.modules.media.queries import build_media, enforce_storage_quota
from porchlight.modules.media.renditions import create_renditions
from porchlight.modules.media.schemas import MediaSize, UploadedMedia
from porchlight.modules.members.account import Account, require_active
from porchlight.modules.members.queries import lock_account
from porchlight.modules.visibility.media import is_media_visible
from porchlight.policies.media import MAX_UPLOAD_BYTES

# A decoded image can take hundreds of megabytes, so this bounds the worker's memory.
_DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image_decoder")

_SELECT_IMAGE_BY_SIZE = {
    size: select(column, Media.owner_id).where(Media.key == bindparam("key"), is_media_visible(bindparam("viewer_id")))
    for size, column in {MediaSize.FULL: Media.content, MediaSize.THUMBNAIL: Media.thumbnail}.items()
}


async def store_upload(context: Context, viewer: Account, data: bytes) -> UploadedMedia:
    if len(data) > MAX_UPLOAD_BYTES:
        message = f"file size {len(data)} exceeds MAX_UPLOAD_BYTES={MAX_UPLOAD_BYTES}"
        raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message)
    async with context.database.read() as session:
        await enforce_storage_quota(session, viewer.id, context.now())
    renditions = await asyncio.get_running_loop().run_in_executor(_DECODER_POOL, create_renditions, data)
    now = context.now()
    media = build_media(viewer.id, renditions, MediaUsage.UNATTACHED, now)
    async with context.database.begin() as session:
        # While the image is decoded, the account can be deleted and a concurrent upload can use up the quota.
        require_active(await lock_account(session, viewer.id, now))
        await enforce_storage_quota(session, viewer.id, now)
        session.add(media)
    return UploadedMedia.model_validate(media)


async def get_image(context: Context, viewer: Account, key: UUID, size: MediaSize) -> bytes:
    """Return a JPEG. A suspended user and a user without a profile get only their own, for export and onboarding."""
    async with context.database.read() as session:
        row = (await session.execute(_SELECT_IMAGE_BY_SIZE[size], {"key": key, "viewer_id": viewer.id})).one_or_none()
    is_member = viewer.profile is not None and viewer.user.status is UserStatus.ACTIVE
    if row is None or not (is_member or row.owner_id == viewer.id):
        raise NotFoundError("media")
    content: bytes = row[0]
    return content
