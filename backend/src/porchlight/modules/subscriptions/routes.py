from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.me.schemas import Me
from porchlight.modules.sessions.dependencies import ActiveAccount
from porchlight.modules.subscriptions import service
from porchlight.modules.subscriptions.schemas import ReceiptSubmission

router = APIRouter(tags=["subscriptions"])


@router.post("/subscriptions")
async def submit_receipt(context: AppContext, viewer: ActiveAccount, body: ReceiptSubmission) -> Me:
    return await service.submit_receipt(context, viewer, body.receipt)


@router.post("/subscriptions/refresh")
async def refresh_subscription(context: AppContext, viewer: ActiveAccount) -> Me:
    """Call it when the member returns from the store's page for managing subscriptions."""
    return await service.refresh_subscription(context, viewer)
