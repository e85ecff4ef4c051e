from datetime import datetime
from uuid import UUID

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel
from porchlight.modules.members.schemas import ProfileCard


class VisitRequest(ApiModel):
    visited_id: UUID


class ReceivedVisit(ApiModel):
    id: UUID
    profile: ProfileCard
    at: datetime
    likes_you: bool


class ReceivedVisitPage(Page[ReceivedVisit]):
    """A free member gets `totalCount` and no items."""

    total_count: int
