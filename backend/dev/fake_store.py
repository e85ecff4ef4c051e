"""A store for development and tests. It issues receipts, renews on the dev clock and answers the verifier's calls."""

import secrets
from dataclasses import replace
from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import select

from porchlight.core.adapters import Clock
from porchlight.core.database import Database
from porchlight.core.receipts import StoreUnavailableError
from porchlight.models.subscriptions import Subscription
from porchlight.policies.entitlement import Plan, SubscriptionSource, SubscriptionStatus
from porchlight.policies.subscriptions import GRACE_DURATION, Purchase, PurchaseState

PLAN_DAYS = {Plan.D7: 7, Plan.M1: 30, Plan.M3: 90, Plan.M6: 180, Plan.M12: 365}
# Real stores also charge shortly before a period ends.
RENEWAL_LEAD_TIME = timedelta(hours=2)

_STATES_BY_STATUS = {
    SubscriptionStatus.ACTIVE: PurchaseState.RENEWING,
    SubscriptionStatus.GRACE: PurchaseState.RENEWAL_FAILED,
    SubscriptionStatus.CANCELLED: PurchaseState.CANCELLED,
    SubscriptionStatus.EXPIRED: PurchaseState.EXPIRED,
}


class StoreAction(StrEnum):
    CANCEL = auto()
    RESUME = auto()
    FAIL_RENEWAL = auto()
    EXPIRE = auto()
    REFUND = auto()


_STATES_BY_ACTION = {
    StoreAction.CANCEL: PurchaseState.CANCELLED,
    StoreAction.RESUME: PurchaseState.RENEWING,
    StoreAction.FAIL_RENEWAL: PurchaseState.RENEWAL_FAILED,
    StoreAction.EXPIRE: PurchaseState.EXPIRED,
    StoreAction.REFUND: PurchaseState.REFUNDED,
}


class FakeStore:
    """Each member is one store account, which keeps one `original_tx_id` through all of its purchases."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._purchases: dict[str, Purchase] = {}
        self._tx_ids_by_account: dict[UUID, str] = {}
        self._tx_ids_by_receipt: dict[str, str] = {}
        self.purchase_count = 0
        self.is_available = True

    def reset(self) -> None:
        self._purchases.clear()
        self._tx_ids_by_account.clear()
        self._tx_ids_by_receipt.clear()
        self.purchase_count = 0
        self.is_available = True

    def buy_plan(self, account_id: UUID, plan: Plan) -> Purchase:
        tx_id = self._tx_ids_by_account.setdefault(account_id, uuid4().hex)
        paid_until = self._clock.now() + timedelta(days=PLAN_DAYS[plan])
        self._purchases[tx_id] = Purchase(tx_id, SubscriptionSource.STORE, plan, PurchaseState.RENEWING, paid_until)
        self.purchase_count += 1
        return self._purchases[tx_id]

    def issue_receipt(self, account_id: UUID) -> str | None:
        """Return a receipt for the purchase of `account_id`, or None if it has made none."""
        tx_id = self._tx_ids_by_account.get(account_id)
        if tx_id is None:
            return None
        receipt = secrets.token_urlsafe()
        self._tx_ids_by_receipt[receipt] = tx_id
        return receipt

    def apply_action(self, account_id: UUID, action: StoreAction) -> bool:
        """Change the purchase of `account_id`. Return False if it has made none."""
        tx_id = self._tx_ids_by_account.get(account_id)
        if tx_id is None:
            return False
        self._purchases[tx_id] = replace(self._renew_if_due(tx_id), state=_STATES_BY_ACTION[action])
        return True

    async def import_subscriptions(self, database: Database) -> None:
        """Rebuild the purchase behind each subscription, because the dev database outlives this store's memory."""
        async with database.read() as session:
            for subscription in await session.scalars(select(Subscription)):
                self._import_subscription(subscription)

    def _import_subscription(self, subscription: Subscription) -> None:
        is_in_grace = subscription.status is SubscriptionStatus.GRACE
        self._tx_ids_by_account[subscription.user_id] = subscription.original_tx_id
        self._purchases[subscription.original_tx_id] = Purchase(
            original_tx_id=subscription.original_tx_id,
            source=subscription.source,
            plan=subscription.plan,
            state=_STATES_BY_STATUS[subscription.status],
            paid_until=subscription.period_end - GRACE_DURATION if is_in_grace else subscription.period_end,
        )

    async def verify_receipt(self, receipt: str) -> Purchase | None:
        return await self.find_purchase(SubscriptionSource.STORE, self._tx_ids_by_receipt.get(receipt, ""))

    async def find_purchase(self, source: SubscriptionSource, original_tx_id: str) -> Purchase | None:
        if not self.is_available:
            raise StoreUnavailableError("is_available=False")
        return self._renew_if_due(original_tx_id) if original_tx_id in self._purchases else None

    def _renew_if_due(self, tx_id: str) -> Purchase:
        purchase = self._purchases[tx_id]
        while purchase.state is PurchaseState.RENEWING and purchase.paid_until - RENEWAL_LEAD_TIME <= self._clock.now():
            purchase = replace(purchase, paid_until=purchase.paid_until + timedelta(days=PLAN_DAYS[purchase.plan]))
        self._purchases[tx_id] = purchase
        return purchase
