from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.city import CityLocation


class CityPresence(Base):
    """A member who is in the city now, through one socket."""

    __tablename__ = "city_presences"
    __table_args__ = (Index(None, "location", "instance_index"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    connection_id: Mapped[UUID] = mapped_column(unique=True)
    location: Mapped[CityLocation]
    instance_index: Mapped[int]
    x: Mapped[float]
    y: Mapped[float]
    z: Mapped[float]
    at: Mapped[datetime]


class CityBubble(Base):
    """Stored only so that a report can snapshot it. No route serves these rows to other members."""

    __tablename__ = "city_bubbles"
    __table_args__ = (Index(None, "sender_id", "created_at"),)

    id: Mapped[PrimaryId]
    sender_id: Mapped[UserId]
    location: Mapped[CityLocation]
    body: Mapped[str]
    created_at: Mapped[datetime]
