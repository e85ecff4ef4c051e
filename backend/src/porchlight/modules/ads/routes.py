from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from porchlight.core.context import AppContext
from porchlight.core.responses import JpegResponse
from porchlight.modules.ads import service
from porchlight.modules.ads.schemas import AdPage
from porchlight.modules.sessions.dependencies import CurrentMember, get_current_member

router = APIRouter(tags=["ads"])


@router.get("/ads")
async def list_ads(context: AppContext, viewer: CurrentMember) -> AdPage:
    """Every active ad, in rotation order. All free members get the same ads, and upgraded members get none."""
    return await service.list_ads(context, viewer)


@router.get("/ads/{id}/image", dependencies=[Depends(get_current_member)], response_class=JpegResponse)
async def get_ad_image(context: AppContext, ad_id: Annotated[UUID, Path(alias="id")]) -> JpegResponse:
    return JpegResponse(await service.get_ad_image(context, ad_id))
