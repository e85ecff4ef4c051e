from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, UserId


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocked_id", "blocker_id"), Index(None, "blocker_id", "created_at", "blocked_id"))

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
