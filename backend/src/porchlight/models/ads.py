from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId
from porchlight.policies.ads import AdDestination


class Ad(Base):
    """A first-party, untargeted ad. `image` is a JPEG, which phones cache until `updated_at` changes."""

    __tablename__ = "ads"
    __table_args__ = (CheckConstraint("(destination = 'link') = (link_url IS NOT NULL)", name="link_url"),)

    id: Mapped[PrimaryId]
    title: Mapped[str]
    subtitle: Mapped[str]
    destination: Mapped[AdDestination]
    link_url: Mapped[str | None]
    image: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
