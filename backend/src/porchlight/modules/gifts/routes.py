from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.core.pagination import Cursor
from porchlight.modules.gifts import service
from porchlight.modules.gifts.schemas import GiftAllowance, GiftRequest, ReceivedGiftPage, SentGift
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["gifts"])


@router.post("/gifts")
async def send_gift(context: AppContext, viewer: CurrentMember, body: GiftRequest) -> SentGift:
    return await service.send_gift(context, viewer, body)


@router.get("/gifts/allowance")
async def get_gift_allowance(context: AppContext, viewer: CurrentMember) -> GiftAllowance:
    return await service.get_allowance(context, viewer)


@router.get("/gifts/received")
async def list_received_gifts(
    context: AppContext, viewer: CurrentMember, cursor: Cursor | None = None
) -> ReceivedGiftPage:
    return await service.list_received_gifts(context, viewer, cursor)
