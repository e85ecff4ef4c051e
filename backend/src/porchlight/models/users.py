from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.moderation import SuspensionReason


class UserStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    DELETED = auto()


class User(Base):
    """An account. Deletion keeps the row, without `auth_subject`, because messages refer to it."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_users_suspended", "id", postgresql_where=text("suspension_reason IS NOT NULL")),
    )

    id: Mapped[PrimaryId]
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    is_moderator: Mapped[bool] = mapped_column(default=False)
    # Set while a suspension stands, which can outlast the deletion of the account.
    suspension_reason: Mapped[SuspensionReason | None]


class AuthSession(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
