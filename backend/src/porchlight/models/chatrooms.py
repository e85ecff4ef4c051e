from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.chatrooms import RoomBanner


class Chatroom(Base):
    __tablename__ = "chatrooms"

    id: Mapped[PrimaryId]
    name: Mapped[str]
    topic: Mapped[str]
    banner: Mapped[RoomBanner]
    sort_index: Mapped[int]
    is_active: Mapped[bool] = mapped_column(default=True)


class RoomMessage(Base):
    __tablename__ = "room_messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "room_id", "at", "id"),
        Index(None, "sender_id", "at"),
    )

    id: Mapped[PrimaryId]
    room_id: Mapped[UUID] = mapped_column(ForeignKey("chatrooms.id"))
    sender_id: Mapped[UserId]
    client_id: Mapped[UUID]
    body: Mapped[str]
    at: Mapped[datetime]
    is_hidden: Mapped[bool] = mapped_column(default=False)


class RoomPresence(Base):
    """A socket that is in a room. A socket is in one room at a time; a member can have several sockets."""

    __tablename__ = "room_presences"
    __table_args__ = (Index(None, "room_id", "user_id"),)

    connection_id: Mapped[UUID] = mapped_column(primary_key=True)
    room_id: Mapped[UUID] = mapped_column(ForeignKey("chatrooms.id"))
    user_id: Mapped[UserId]
    joined_at: Mapped[datetime]
    expires_at: Mapped[datetime]
