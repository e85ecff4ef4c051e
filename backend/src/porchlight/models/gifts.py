from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.gifts import GiftCode


class Gift(Base):
    __tablename__ = "gifts"
    __table_args__ = (Index(None, "to_id", "at", "id", postgresql_include=["from_id"]), Index(None, "from_id", "at"))

    id: Mapped[PrimaryId]
    catalog_code: Mapped[GiftCode]
    from_id: Mapped[UserId]
    to_id: Mapped[UserId]
    at: Mapped[datetime]
