"""The fake store's side of the app's `Billing` fake. The signed-in member is the store account."""

from fastapi import APIRouter

from dev.fake_store import StoreAction
from dev.stand_ins import AppStandIns
from porchlight.core.context import AppContext
from porchlight.core.errors import NotFoundError
from porchlight.core.schemas import ApiModel
from porchlight.modules.sessions.dependencies import CurrentAccount
from porchlight.modules.subscriptions.service import reverify_subscription
from porchlight.policies.entitlement import Plan

router = APIRouter(prefix="/store")


class PurchaseRequest(ApiModel):
    plan: Plan


class ActionRequest(ApiModel):
    action: StoreAction
    is_server_notified: bool = True


class ReceiptResponse(ApiModel):
    receipt: str | None


class PurchaseCount(ApiModel):
    count: int


@router.post("/purchases")
async def buy_plan(stand_ins: AppStandIns, account: CurrentAccount, body: PurchaseRequest) -> ReceiptResponse:
    stand_ins.store.buy_plan(account.id, body.plan)
    return ReceiptResponse(receipt=stand_ins.store.issue_receipt(account.id))


@router.get("/purchases")
async def count_purchases(stand_ins: AppStandIns) -> PurchaseCount:
    return PurchaseCount(count=stand_ins.store.purchase_count)


@router.get("/receipt")
async def get_receipt(stand_ins: AppStandIns, account: CurrentAccount) -> ReceiptResponse:
    return ReceiptResponse(receipt=stand_ins.store.issue_receipt(account.id))


@router.post("/actions", status_code=204)
async def apply_action(
    context: AppContext, stand_ins: AppStandIns, account: CurrentAccount, body: ActionRequest
) -> None:
    """With `isServerNotified` the server re-verifies at once, as it would on a real store's webhook."""
    if not stand_ins.store.apply_action(account.id, body.action):
        raise NotFoundError("purchase")
    if body.is_server_notified and account.subscription is not None:
        await reverify_subscription(context, account.subscription)
