from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.core.pagination import Page
from porchlight.core.schemas import ApiModel, Text
from porchlight.modules.members.schemas import ProfileCard
from porchlight.policies.chatrooms import RoomBanner
from porchlight.policies.messaging import MAX_MESSAGE_LENGTH


class Room(ApiModel):
    id: UUID
    name: str
    topic: str
    banner: RoomBanner


class RoomSummary(Room):
    member_count: int = Field(description="The members who are in the room now and whom the viewer may see.")


class RoomPage(Page[RoomSummary]):
    """Every active room, on a single page."""


class RoomChatMessage(ApiModel):
    id: UUID
    room_id: UUID
    sender_id: UUID
    client_id: UUID
    profile: ProfileCard | None = Field(description="The sender; null for a deleted member.")
    body: str
    at: datetime


class RoomChatMessagePage(Page[RoomChatMessage]):
    pass


class RoomJoinEvent(ApiModel):
    """Enter a room, leaving the one that this socket is in."""

    type: Literal["room.join"]
    room_id: UUID


class RoomLeaveEvent(ApiModel):
    type: Literal["room.leave"]


class RoomSendEvent(ApiModel):
    type: Literal["room.send"]
    client_id: UUID
    room_id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class RoomJoinedEvent(ApiModel):
    """Answers `room.join`. Every later message is streamed; `GET /chatrooms/{id}/messages` has the earlier ones."""

    type: Literal["room.joined"] = "room.joined"
    room: Room
    members: list[ProfileCard]


class RoomMemberJoinedEvent(ApiModel):
    type: Literal["room.member_joined"] = "room.member_joined"
    room_id: UUID
    profile: ProfileCard


class RoomMemberLeftEvent(ApiModel):
    type: Literal["room.member_left"] = "room.member_left"
    room_id: UUID
    user_id: UUID


class RoomMessageEvent(ApiModel):
    """A stored message. For its sender, this is the acknowledgement."""

    type: Literal["room.message"] = "room.message"
    message: RoomChatMessage


class RoomMessageRemovedEvent(ApiModel):
    type: Literal["room.message_removed"] = "room.message_removed"
    room_id: UUID
    message_id: UUID


class RoomClosedEvent(ApiModel):
    type: Literal["room.closed"] = "room.closed"
    room_id: UUID


RoomClientEvent = RoomJoinEvent | RoomLeaveEvent | RoomSendEvent
RoomServerEvent = (
    RoomJoinedEvent
    | RoomMemberJoinedEvent
    | RoomMemberLeftEvent
    | RoomMessageEvent
    | RoomMessageRemovedEvent
    | RoomClosedEvent
)
