from typing import Protocol

from porchlight.policies.entitlement import SubscriptionSource
from porchlight.policies.subscriptions import Purchase


class StoreUnavailableError(Exception):
    """The store did not answer, so nothing is known about the purchase."""


class ReceiptVerifier(Protocol):
    """Asks a store about purchases. Both methods raise `StoreUnavailableError` when it does not answer."""

    async def verify_receipt(self, receipt: str) -> Purchase | None:
        """Return the current state of the purchase that `receipt` proves, or None if the store did not issue it."""

    async def find_purchase(self, source: SubscriptionSource, original_tx_id: str) -> Purchase | None:
        """Return the current state of a recorded purchase, or None if the store does not know it."""
