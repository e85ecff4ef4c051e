from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, UserId, create_enum_type
from porchlight.policies.notifications import NotificationKind


class NotificationPreference(Base):
    """A member without a row receives every kind."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    disabled_kinds: Mapped[list[NotificationKind]] = mapped_column(ARRAY(create_enum_type(NotificationKind)))


class PushToken(Base):
    """A device's push token. It is deleted with its session: by sign-out, expiry, suspension or account deletion."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True)
