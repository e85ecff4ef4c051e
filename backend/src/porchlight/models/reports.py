from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.moderation import ReportReason, ReportStatus, ReportTargetType


class Report(Base):
    """`reported_id` is the author of the target. `snapshot`, `image_keys` and `note` are erased after retention."""

    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_open", "target_id", "reporter_id", unique=True, postgresql_where=text("status = 'open'")),
        Index(None, "reporter_id", "created_at"),
        Index(None, "reported_id", "created_at"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[PrimaryId]
    reporter_id: Mapped[UserId]
    reported_id: Mapped[UserId]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
    has_auto_hidden_target: Mapped[bool] = mapped_column(default=False)
    snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    image_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class SnapshotImage(Base):
    """A copy of a reported `Media` row, which outlives the original. Reports on the same image share it."""

    __tablename__ = "snapshot_images"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    last_reported_at: Mapped[datetime]
