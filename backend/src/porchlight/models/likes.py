from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId


class Verdict(StrEnum):
    HOT = auto()
    NOT = auto()


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (
        Index(None, "to_id", "from_id"),
        Index(
            "ix_likes_pending",
            "to_id",
            "created_at",
            "from_id",
            postgresql_where=text("verdict = 'hot' AND NOT is_match"),
        ),
    )

    from_id: Mapped[UserId] = mapped_column(primary_key=True)
    to_id: Mapped[UserId] = mapped_column(primary_key=True)
    verdict: Mapped[Verdict]
    created_at: Mapped[datetime]
    # Whether the pair has a `Match`, copied here so that "Likes you" is one index.
    is_match: Mapped[bool] = mapped_column(server_default=false())


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("user_a", "user_b"),
        CheckConstraint("user_a < user_b", name="ordered_pair"),
        Index(None, "user_a", "created_at", "id"),
        Index(None, "user_b", "created_at", "id"),
        Index("ix_matches_unseen_by_a", "user_a", "created_at", "id", postgresql_where=text("NOT is_seen_by_a")),
        Index("ix_matches_unseen_by_b", "user_b", "created_at", "id", postgresql_where=text("NOT is_seen_by_b")),
    )

    id: Mapped[PrimaryId]
    user_a: Mapped[UserId]
    user_b: Mapped[UserId]
    created_at: Mapped[datetime]

    # Whether that member's app has shown the Match sheet.
    is_seen_by_a: Mapped[bool] = mapped_column(default=False)
    is_seen_by_b: Mapped[bool] = mapped_column(default=False)
