"""Turns what a store says about a purchase into a subscription's status and period end."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from porchlight.policies.entitlement import Plan, SubscriptionSource, SubscriptionStatus
from porchlight.policies.quotas import DAY, HOUR, MINUTE, Quota

GRACE_DURATION = 3 * DAY
RENEWAL_WINDOW = HOUR
RENEWAL_VERIFICATION_INTERVAL = 5 * MINUTE
ROUTINE_VERIFICATION_INTERVAL = DAY
# A store keeps retrying a failed payment after the grace period, and can still renew the subscription.
PAYMENT_RETRY_DURATION = timedelta(days=60)
VERIFICATION_QUOTA = Quota(count=20, window=MINUTE)
MAX_RECEIPT_LENGTH = 32_768


class PurchaseState(StrEnum):
    RENEWING = auto()
    CANCELLED = auto()
    RENEWAL_FAILED = auto()
    EXPIRED = auto()
    REFUNDED = auto()


@dataclass(frozen=True)
class Purchase:
    """A store's current record of a recurring purchase. `paid_until` excludes any grace period."""

    original_tx_id: str
    source: SubscriptionSource
    plan: Plan
    state: PurchaseState
    paid_until: datetime


@dataclass(frozen=True)
class Term:
    status: SubscriptionStatus
    period_end: datetime


def get_term(purchase: Purchase, previous_term: Term | None, now: datetime) -> Term:
    """Return the term that `purchase` gives at `now`. `previous_term` is the recorded one of the same purchase."""
    match purchase.state:
        case PurchaseState.RENEWING:
            term = Term(SubscriptionStatus.ACTIVE, purchase.paid_until)
        case PurchaseState.RENEWAL_FAILED:
            # Counted from `paid_until`, so repeated failures never extend the grace period.
            term = Term(SubscriptionStatus.GRACE, purchase.paid_until + GRACE_DURATION)
        case PurchaseState.CANCELLED:
            term = Term(SubscriptionStatus.CANCELLED, _get_cancelled_period_end(purchase, previous_term))
        case PurchaseState.EXPIRED | PurchaseState.REFUNDED:
            period_end = previous_term.period_end if previous_term else purchase.paid_until
            term = Term(SubscriptionStatus.EXPIRED, min(period_end, now))
    return expire_if_due(term, now)


def _get_cancelled_period_end(purchase: Purchase, previous_term: Term | None) -> datetime:
    """Cancelling during a grace period keeps the rest of it."""
    if previous_term is None:
        return purchase.paid_until
    return max(purchase.paid_until, previous_term.period_end)


def expire_if_due(term: Term, now: datetime) -> Term:
    return term if term.period_end > now else Term(SubscriptionStatus.EXPIRED, term.period_end)


def get_next_verification_at(term: Term, now: datetime) -> datetime | None:
    """Return when to ask the store again: daily for refunds, and often from `RENEWAL_WINDOW` before the end."""
    routine_time = now + ROUTINE_VERIFICATION_INTERVAL
    if term.status is SubscriptionStatus.EXPIRED:
        return routine_time if routine_time < term.period_end + PAYMENT_RETRY_DURATION else None
    renewal_time = max(term.period_end - RENEWAL_WINDOW, now + RENEWAL_VERIFICATION_INTERVAL)
    return min(routine_time, renewal_time, term.period_end)
