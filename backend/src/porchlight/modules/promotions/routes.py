from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.promotions import service
from porchlight.modules.promotions.schemas import PromotionOverview, PromotionRequest
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["promotions"])


@router.get("/promotions")
async def get_promotions(context: AppContext, viewer: CurrentMember) -> PromotionOverview:
    return await service.get_overview(context, viewer)


@router.post("/promotions")
async def start_promotion(context: AppContext, viewer: CurrentMember, body: PromotionRequest) -> PromotionOverview:
    return await service.start_promotion(context, viewer, body.kind)
