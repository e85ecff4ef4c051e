from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId


class Verdict(StrEnum):
    HOT = auto()
    NOT = auto()


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (Index(None, "to_id", "created_at", "from_id"),)

    from_id: Mapped[UserId] = mapped_column(primary_key=True)
    to_id: Mapped[UserId] = mapped_column(primary_key=True)
    verdict: Mapped[Verdict]
    created_at: Mapped[datetime]


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (UniqueConstraint("user_a", "user_b"), CheckConstraint("user_a < user_b", name="ordered_pair"))

    id: Mapped[PrimaryId]
    user_a: Mapped[UserId]
    user_b: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
