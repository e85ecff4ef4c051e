from uuid import UUID

from pydantic import Field

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel
from porchlight.modules.members.schemas import ProfileCard


class StartedRun(ApiModel):
    id: UUID
    seed: int = Field(description="The seed of the run's playing field.")


class ScoreSubmission(ApiModel):
    score: int = Field(ge=0, strict=True)


class GameStanding(ApiModel):
    best_score: int | None = Field(description="Null until the member has scored.")
    rank: int | None = Field(description="Null without a score, and while the member is absent from leaderboards.")


class RunResult(ApiModel):
    score: int
    is_personal_best: bool
    standing: GameStanding


class LeaderboardEntry(ApiModel):
    rank: int = Field(description="Equal scores share a rank.")
    score: int
    profile: ProfileCard


class Leaderboard(Page[LeaderboardEntry]):
    """The top scores, on a single page."""

    standing: GameStanding
