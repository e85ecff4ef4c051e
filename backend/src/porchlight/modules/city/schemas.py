from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.core.schemas import ApiModel, Text
from porchlight.policies.city import MAX_BUBBLE_LENGTH, CityLocation, Position
from porchlight.policies.profile import Gender


class CityPosition(ApiModel):
    x: float
    y: float = 0
    z: float

    def to_position(self) -> Position:
        """Round to centimetres, which keeps snapshots small."""
        return Position(round(self.x, 2), round(self.y, 2), round(self.z, 2))


class CityMember(ApiModel):
    user_id: UUID
    display_name: str
    gender: Gender
    photo_key: UUID | None


class CityLocationCount(ApiModel):
    location: CityLocation
    member_count: int


class CityLocationPage(ApiModel):
    items: list[CityLocationCount]
    next_cursor: None = None


class CityJoinEvent(ApiModel):
    type: Literal["city.join"]
    location: CityLocation
    position: CityPosition | None = Field(default=None, description="Where to resume after a dropped socket.")


class CityMoveEvent(CityPosition):
    type: Literal["city.move"]


class CitySayEvent(ApiModel):
    type: Literal["city.say"]
    client_id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_BUBBLE_LENGTH)]


class CityLeaveEvent(ApiModel):
    type: Literal["city.leave"]


class CityJoinedEvent(ApiModel):
    type: Literal["city.joined"] = "city.joined"
    location: CityLocation
    viewer: CityMember
    position: CityPosition
    max_bubble_length: int = MAX_BUBBLE_LENGTH


class CityMembersEvent(ApiModel):
    """The other members of the scene instance whom the viewer may see. It replaces the previous list."""

    type: Literal["city.members"] = "city.members"
    members: list[CityMember]


class CitySnapshotEvent(ApiModel):
    """Sent at most once a tick, and only if it differs from the previous one."""

    type: Literal["city.snapshot"] = "city.snapshot"
    positions: list[tuple[float, float, bool]] = Field(
        description="`[x, z, isNearby]` for each member of the latest `city.members`, in the same order."
    )


class CityCorrectedEvent(ApiModel):
    """The answer to a `city.move` that exceeds the speed limit: the member is still at `position`."""

    type: Literal["city.corrected"] = "city.corrected"
    position: CityPosition


class CityBubbleEvent(ApiModel):
    type: Literal["city.bubble"] = "city.bubble"
    bubble_id: UUID
    sender_id: UUID
    body: str
    client_id: UUID | None = Field(description="Set only in the sender's copy, which is the acknowledgement.")


class CityRemovalReason(StrEnum):
    JOINED_ELSEWHERE = auto()
    UPGRADE_REQUIRED = auto()


class CityRemovedEvent(ApiModel):
    type: Literal["city.removed"] = "city.removed"
    reason: CityRemovalReason


CityClientEvent = CityJoinEvent | CityMoveEvent | CitySayEvent | CityLeaveEvent
CityServerEvent = (
    CityJoinedEvent | CityMembersEvent | CitySnapshotEvent | CityCorrectedEvent | CityBubbleEvent | CityRemovedEvent
)
