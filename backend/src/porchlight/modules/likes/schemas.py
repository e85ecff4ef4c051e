from datetime import datetime
from typing import Literal
from uuid import UUID

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel
from porchlight.models.likes import Verdict
from porchlight.modules.members.schemas import ProfileCard


class VerdictUpdate(ApiModel):
    verdict: Verdict


class MatchSummary(ApiModel):
    id: UUID
    profile: ProfileCard
    created_at: datetime
    has_conversation: bool


class MatchPage(Page[MatchSummary]):
    pass


class VerdictResult(ApiModel):
    match: MatchSummary | None


class ReceivedLike(ApiModel):
    profile: ProfileCard
    created_at: datetime


class ReceivedLikePage(Page[ReceivedLike]):
    """A free member gets `totalCount` and no items."""

    total_count: int


class LikeReceivedEvent(ApiModel):
    """Somebody has liked the member without making a match. `profile` is null for a free member."""

    type: Literal["like.received"] = "like.received"
    profile: ProfileCard | None


class LikeWithdrawnEvent(ApiModel):
    """The result of `GET /likes/received` has lost a row."""

    type: Literal["like.withdrawn"] = "like.withdrawn"


class MatchNewEvent(ApiModel):
    type: Literal["match.new"] = "match.new"
    match: MatchSummary


class MatchRemovedEvent(ApiModel):
    type: Literal["match.removed"] = "match.removed"
    match_id: UUID
    user_id: UUID


LikeServerEvent = LikeReceivedEvent | LikeWithdrawnEvent | MatchNewEvent | MatchRemovedEvent
