from typing import Any

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from porchlight.core.context import AppContext
from porchlight.modules.personal_data import service
from porchlight.modules.personal_data.archive import stream_archive
from porchlight.modules.sessions.dependencies import CurrentAccount

router = APIRouter(tags=["me"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/me/export")
async def export_data(context: AppContext, viewer: CurrentAccount) -> dict[str, Any]:
    """Everything stored about the caller, by section."""
    return await service.export_data(context, viewer)


@router.get("/me/export/archive", response_class=ZipResponse)
async def export_archive(context: AppContext, viewer: CurrentAccount) -> ZipResponse:
    """The export as `data.json`, with every photo as `photos/{key}.jpg`."""
    return ZipResponse(stream_archive(context, await service.export_data(context, viewer)))


@router.delete("/me", status_code=204)
async def delete_account(context: AppContext, viewer: CurrentAccount) -> None:
    await service.delete_account(context, viewer)
