from uuid import UUID

from fastapi import APIRouter, Request
from starlette.datastructures import UploadFile

from porchlight.core.context import AppContext
from porchlight.core.errors import FieldError, InvalidRequestError
from porchlight.core.responses import JpegResponse
from porchlight.modules.media import service
from porchlight.modules.media.schemas import MediaSize, UploadedMedia
from porchlight.modules.sessions.dependencies import ActiveAccount, CurrentAccount
from porchlight.policies.media import MAX_UPLOAD_BYTES, UPLOAD_QUOTA

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": {"type": "string", "format": "binary"}}}

router = APIRouter(tags=["media"])


@router.post(
    "/media",
    max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}},
)
async def upload_media(context: AppContext, viewer: ActiveAccount, request: Request) -> UploadedMedia:
    # FastAPI would read a declared `file` parameter before it authenticates the caller.
    await context.rate_limiter.consume("upload", UPLOAD_QUOTA, viewer.id)
    async with request.form(max_files=1, max_fields=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidRequestError(FieldError(field="file", reason="a multipart file is required"))
        data = await file.read()
    return await service.store_upload(context, viewer, data)


@router.get("/media/{key}", response_class=JpegResponse)
async def get_media(
    context: AppContext, viewer: CurrentAccount, key: UUID, size: MediaSize = MediaSize.FULL
) -> JpegResponse:
    return JpegResponse(await service.get_image(context, viewer, key, size))
