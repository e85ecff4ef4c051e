"""Writes to a subscription. The caller holds the member's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import ApiError, ErrorCode
from porchlight.models.subscriptions import Subscription
from porchlight.policies.subscriptions import Purchase, Term, expire_if_due, get_next_verification_at, get_term


def get_recorded_term(subscription: Subscription) -> Term:
    return Term(subscription.status, subscription.period_end)


def _set_term(subscription: Subscription, term: Term, now: datetime) -> None:
    subscription.status = term.status
    subscription.period_end = term.period_end
    subscription.next_verification_at = get_next_verification_at(term, now)


def update_subscription(subscription: Subscription, purchase: Purchase | None, now: datetime) -> None:
    """Apply the store's record of the subscription's own purchase. Without one, the recorded term runs to its end."""
    if purchase is None:
        _set_term(subscription, expire_if_due(get_recorded_term(subscription), now), now)
    else:
        subscription.plan = purchase.plan
        _set_term(subscription, get_term(purchase, get_recorded_term(subscription), now), now)


def _create_in_use_error() -> ApiError:
    return ApiError(409, ErrorCode.RECEIPT_IN_USE, "originalTxId of the receipt belongs to another member")


async def check_purchase_unclaimed(session: AsyncSession, purchase: Purchase) -> None:
    if await session.scalar(select(exists().where(Subscription.original_tx_id == purchase.original_tx_id))):
        raise _create_in_use_error()


async def claim_purchase(session: AsyncSession, user_id: UUID, purchase: Purchase, now: datetime) -> None:
    """Make `purchase` the subscription of `user_id`, unless it belongs to another member."""
    subscription = await session.get(Subscription, user_id) or Subscription(user_id=user_id)
    subscription.plan = purchase.plan
    subscription.source = purchase.source
    subscription.original_tx_id = purchase.original_tx_id
    _set_term(subscription, get_term(purchase, None, now), now)
    session.add(subscription)
    try:
        await session.flush()
    except IntegrityError:
        raise _create_in_use_error() from None
