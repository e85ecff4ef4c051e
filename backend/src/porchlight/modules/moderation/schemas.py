from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from porchlight.core.schemas import ApiModel


class RemovalScope(StrEnum):
    EVERYWHERE = auto()
    PROFILE = auto()


class MemberRemovedEvent(ApiModel):
    """The viewer can no longer see this member. A blocked member never receives it for the blocker."""

    type: Literal["member.removed"] = "member.removed"
    user_id: UUID
    scope: RemovalScope = Field(description="`profile` leaves the member in conversations, rooms and the city.")


class PhotoUpdatedEvent(ApiModel):
    """Another member's profile photo was hidden or restored."""

    type: Literal["photo.updated"] = "photo.updated"
    photo_key: UUID
    is_hidden: bool


class ScamWarningEvent(ApiModel):
    """`GET /scam-warnings` has a new item."""

    type: Literal["scam_warning.new"] = "scam_warning.new"


ModerationServerEvent = MemberRemovedEvent | PhotoUpdatedEvent | ScamWarningEvent
