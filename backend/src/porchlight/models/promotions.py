from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.promotions import PromotionKind


class Promotion(Base):
    __tablename__ = "promotions"
    __table_args__ = (Index(None, "user_id", "starts_at"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    kind: Mapped[PromotionKind]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
