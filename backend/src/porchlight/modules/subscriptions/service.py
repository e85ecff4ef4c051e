from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.receipts import StoreUnavailableError
from porchlight.models.subscriptions import Subscription
from porchlight.modules.me.responses import build_me
from porchlight.modules.me.schemas import Me
from porchlight.modules.members.account import Account, require_active
from porchlight.modules.members.queries import get_account, lock_account
from porchlight.modules.members.schemas import MeUpdatedEvent
from porchlight.modules.subscriptions.queries import (
    check_purchase_unclaimed,
    claim_purchase,
    get_recorded_term,
    update_subscription,
)
from porchlight.policies.entitlement import SubscriptionStatus
from porchlight.policies.subscriptions import VERIFICATION_QUOTA, Purchase, get_term


def _create_unavailable_error() -> ApiError:
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "store did not answer; retry the request")


async def submit_receipt(context: Context, viewer: Account, receipt: str) -> Me:
    """Record the purchase that `receipt` proves. Submitting it again records its current state and adds no time."""
    await context.rate_limiter.consume("store_verification", VERIFICATION_QUOTA, viewer.id)
    try:
        purchase = await context.adapters.receipt_verifier.verify_receipt(receipt)
    except StoreUnavailableError:
        raise _create_unavailable_error() from None
    if purchase is None:
        raise ApiError(422, ErrorCode.RECEIPT_INVALID, "receipt failed verification")
    now = context.now()
    async with context.database.begin() as session:
        account = await lock_account(session, viewer.id, now)
        require_active(account)
        await _record_purchase(session, account, purchase, now)
        account = await get_account(session, viewer.id, now)
    await context.publish_to_member(viewer.id, MeUpdatedEvent())
    return build_me(context, account)


async def _record_purchase(session: AsyncSession, account: Account, purchase: Purchase, now: datetime) -> None:
    subscription = account.subscription
    if subscription is not None and subscription.original_tx_id == purchase.original_tx_id:
        update_subscription(subscription, purchase, now)
        return
    term = get_term(purchase, None, now)
    if term.status is SubscriptionStatus.EXPIRED:
        raise ApiError(422, ErrorCode.RECEIPT_EXPIRED, "purchase of the receipt is expired or refunded")
    # Of two purchases from different store accounts, the one that lasts longer counts.
    if subscription is None or term.period_end > subscription.period_end:
        await claim_purchase(session, account.id, purchase, now)
    else:
        await check_purchase_unclaimed(session, purchase)


async def refresh_subscription(context: Context, viewer: Account) -> Me:
    """Ask the store for the current state of the viewer's subscription."""
    if viewer.subscription is None:
        return build_me(context, viewer)
    await context.rate_limiter.consume("store_verification", VERIFICATION_QUOTA, viewer.id)
    try:
        return build_me(context, await reverify_subscription(context, viewer.subscription))
    except StoreUnavailableError:
        raise _create_unavailable_error() from None


async def reverify_subscription(context: Context, subscription: Subscription) -> Account:
    """Apply the store's current record of `subscription`, and return its member's account."""
    verifier = context.adapters.receipt_verifier
    purchase = await verifier.find_purchase(subscription.source, subscription.original_tx_id)
    now = context.now()
    async with context.database.begin() as session:
        current = (await lock_account(session, subscription.user_id, now)).subscription
        # The member can have submitted another purchase, or deleted the account, while the store answered.
        if current is not None and current.original_tx_id == subscription.original_tx_id:
            update_subscription(current, purchase, now)
        account = await get_account(session, subscription.user_id, now)
    if current is not None and get_recorded_term(current) != get_recorded_term(subscription):
        await context.publish_to_member(account.id, MeUpdatedEvent())
    return account
