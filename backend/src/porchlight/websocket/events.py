"""Every event that travels over `/ws`."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field, RootModel

from porchlight.core.errors import ErrorBody
from porchlight.core.schemas import ApiModel
from porchlight.modules.calls.schemas import CallClientEvent, CallServerEvent
from porchlight.modules.chatrooms.schemas import RoomClientEvent, RoomServerEvent
from porchlight.modules.city.schemas import CityClientEvent, CityServerEvent
from porchlight.modules.conversations.schemas import ConversationClientEvent, ConversationServerEvent
from porchlight.modules.likes.schemas import LikeServerEvent
from porchlight.modules.members.schemas import MeUpdatedEvent
from porchlight.modules.moderation.schemas import ModerationServerEvent
from porchlight.modules.notifications.schemas import NotificationEvent


class AuthEvent(ApiModel):
    type: Literal["auth"]
    token: str


class AuthOkEvent(ApiModel):
    type: Literal["auth.ok"] = "auth.ok"


class PingEvent(ApiModel):
    type: Literal["ping"]


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class ErrorEvent(ApiModel):
    """The refusal of a client event. The socket stays open."""

    type: Literal["error"] = "error"
    error: ErrorBody
    status: int = Field(description="The HTTP status that the same error would have.")
    event_type: str | None
    client_id: UUID | None


AnyClientEvent = AuthEvent | PingEvent | CityClientEvent | ConversationClientEvent | CallClientEvent | RoomClientEvent
AnyServerEvent = (
    AuthOkEvent
    | PongEvent
    | ErrorEvent
    | MeUpdatedEvent
    | NotificationEvent
    | CityServerEvent
    | ConversationServerEvent
    | LikeServerEvent
    | ModerationServerEvent
    | CallServerEvent
    | RoomServerEvent
)


class ClientEvent(RootModel[Annotated[AnyClientEvent, Field(discriminator="type")]]):
    pass


class ServerEvent(RootModel[Annotated[AnyServerEvent, Field(discriminator="type")]]):
    pass


schema_router = APIRouter()


@schema_router.post("socket", response_model=ServerEvent)
def describe_socket(event: ClientEvent) -> None:
    """The frames of `/ws`. OpenAPI cannot describe a socket, so this entry only publishes their schemas."""
