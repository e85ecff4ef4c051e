from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, UserId
from porchlight.policies.entitlement import Plan, SubscriptionSource, SubscriptionStatus


class Subscription(Base):
    __tablename__ = "subscriptions"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    plan: Mapped[Plan]
    source: Mapped[SubscriptionSource]
    status: Mapped[SubscriptionStatus]
    period_end: Mapped[datetime]
    original_tx_id: Mapped[str] = mapped_column(unique=True)
    next_verification_at: Mapped[datetime | None] = mapped_column(index=True)
