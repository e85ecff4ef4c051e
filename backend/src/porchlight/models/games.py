from datetime import datetime

from sqlalchemy import Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, PrimaryId, UserId
from porchlight.policies.games import Game


class GameRun(Base):
    """One play of a game. `score` is null until the run is finished."""

    __tablename__ = "game_runs"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    game: Mapped[Game]
    started_at: Mapped[datetime] = mapped_column(index=True)
    score: Mapped[int | None]
    is_personal_best: Mapped[bool] = mapped_column(default=False)


class GameScore(Base):
    """A member's best score in a game."""

    __tablename__ = "game_scores"
    __table_args__ = (
        Index(
            "ix_game_scores_rank", "game", text("score DESC"), "at", "user_id", postgresql_where=text("NOT is_hidden")
        ),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    game: Mapped[Game] = mapped_column(primary_key=True)
    score: Mapped[int]
    at: Mapped[datetime]
    # The member's `hide_profile`, copied here so that a rank is counted without reading profiles.
    is_hidden: Mapped[bool] = mapped_column(server_default=false())
