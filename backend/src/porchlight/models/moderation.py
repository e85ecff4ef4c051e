from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId


class AuditAction(StrEnum):
    DISMISS = auto()
    HIDE = auto()
    RESTORE = auto()
    SUSPEND = auto()
    REINSTATE = auto()
    AUTO_HIDE = auto()
    REJOIN = auto()
    CORRECT_BIRTH_DATE = auto()
    SAVE_AD = auto()
    SAVE_CHATROOM = auto()
    GRANT_ROLE = auto()
    REVOKE_ROLE = auto()


class AuditEntry(Base):
    """An action of a moderator, or of the server if `moderator_id` is null. `detail` names what it applied to."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "member_id", "created_at"))

    id: Mapped[PrimaryId]
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"))
    detail: Mapped[str] = mapped_column(default="")
    reason: Mapped[str]
    created_at: Mapped[datetime]


class ScamWarning(Base):
    """Tells `user_id` that a correspondent was suspended for a scam. Acknowledgement deletes it."""

    __tablename__ = "scam_warnings"
    __table_args__ = (UniqueConstraint("user_id", "suspended_id"), Index(None, "user_id", "created_at", "id"))

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    suspended_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]


class RetainedIdentity(Base):
    """The keyed hash of a deleted user's sign-in identity, kept while a report is open or a suspension stands."""

    __tablename__ = "retained_identities"

    identity_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
