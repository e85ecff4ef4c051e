from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.calls import CallMode, CallState, EndReason


class CallLog(Base):
    __tablename__ = "call_logs"
    __table_args__ = (
        Index(None, "caller_id", "callee_id", "started_at"),
        Index(None, "callee_id", "started_at"),
        Index("ix_call_logs_active", "deadline", postgresql_where=text("deadline IS NOT NULL")),
    )

    id: Mapped[PrimaryId]
    caller_id: Mapped[UserId]
    callee_id: Mapped[UserId]
    mode: Mapped[CallMode]
    state: Mapped[CallState]
    started_at: Mapped[datetime]
    connected_at: Mapped[datetime | None]
    seconds: Mapped[int] = mapped_column(default=0)
    end_reason: Mapped[EndReason | None]
    # The callee takes calls only from contacts. It rings for the caller alone, which keeps that setting private.
    is_silenced: Mapped[bool]

    # Set while the call is active; a job ends the call when it passes.
    deadline: Mapped[datetime | None]
    # The sessions identify the two devices, and the connections their current sockets.
    caller_session_id: Mapped[UUID]
    callee_session_id: Mapped[UUID | None]
    caller_connection_id: Mapped[UUID]
    callee_connection_id: Mapped[UUID | None]
    caller_seen_at: Mapped[datetime]
    callee_seen_at: Mapped[datetime]


class CallPreference(Base):
    __tablename__ = "call_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    is_contacts_only: Mapped[bool]
