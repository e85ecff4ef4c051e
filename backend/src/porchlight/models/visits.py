from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchlight.models.base import Base, PrimaryId, UserId


class Visit(Base):
    __tablename__ = "visits"
    __table_args__ = (
        Index(None, "visited_id", "at", "id", postgresql_include=["visitor_id"]),
        Index(None, "visitor_id", "visited_id", "at"),
    )

    id: Mapped[PrimaryId]
    visitor_id: Mapped[UserId]
    visited_id: Mapped[UserId]
    at: Mapped[datetime]
