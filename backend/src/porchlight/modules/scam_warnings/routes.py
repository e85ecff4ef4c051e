from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.core.context import AppContext
from porchlight.core.pagination import Cursor
from porchlight.modules.scam_warnings import service
from porchlight.modules.scam_warnings.schemas import ScamWarningPage
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["scam warnings"])


@router.get("/scam-warnings")
async def list_scam_warnings(
    context: AppContext, viewer: CurrentMember, cursor: Cursor | None = None
) -> ScamWarningPage:
    return await service.list_scam_warnings(context, viewer, cursor)


@router.delete("/scam-warnings/{id}", status_code=204)
async def acknowledge_scam_warning(
    context: AppContext, viewer: CurrentMember, warning_id: Annotated[UUID, Path(alias="id")]
) -> None:
    await service.acknowledge_scam_warning(context, viewer, warning_id)
