from datetime import datetime
from enum import StrEnum, auto


class Plan(StrEnum):
    D7 = auto()
    M1 = auto()
    M3 = auto()
    M6 = auto()
    M12 = auto()


class SubscriptionSource(StrEnum):
    STORE = auto()
    PAYPAL = auto()


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    GRACE = auto()
    CANCELLED = auto()
    EXPIRED = auto()


def is_entitled(status: SubscriptionStatus, period_end: datetime, now: datetime) -> bool:
    """Return whether a subscription upgrades its member. A cancelled one does so until `period_end`."""
    return status is not SubscriptionStatus.EXPIRED and period_end > now
