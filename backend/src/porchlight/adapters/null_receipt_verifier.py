from porchlight.policies.entitlement import SubscriptionSource
from porchlight.policies.subscriptions import Purchase


class NullReceiptVerifier:
    """The verifier of a server with no store: it accepts no receipt. See docs/billing.md to connect one."""

    async def verify_receipt(self, receipt: str) -> Purchase | None:
        return None

    async def find_purchase(self, source: SubscriptionSource, original_tx_id: str) -> Purchase | None:
        return None
