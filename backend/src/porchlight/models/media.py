from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId


class MediaUsage(StrEnum):
    UNATTACHED = auto()
    PROFILE = auto()
    MESSAGE = auto()


class Media(Base):
    """An uploaded image, as two JPEG renditions."""

    __tablename__ = "media"
    __table_args__ = (Index("ix_media_unattached", "created_at", postgresql_where=text("usage = 'unattached'")),)

    key: Mapped[PrimaryId]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    usage: Mapped[MediaUsage] = mapped_column(default=MediaUsage.UNATTACHED)
    width: Mapped[int]
    height: Mapped[int]
    content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    thumbnail: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    created_at: Mapped[datetime]
