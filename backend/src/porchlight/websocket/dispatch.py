"""Routes a socket's frames, and its end, to the modules."""

from collections.abc import Awaitable, Callable
from typing import assert_never
from uuid import UUID

import structlog
from pydantic import BaseModel, Field, ValidationError

from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.core.error_handlers import convert_exception
from porchlight.core.errors import ApiError, ErrorCode, convert_validation_errors
from porchlight.modules.calls import socket_handlers as call_handlers
from porchlight.modules.calls.schemas import CallClientEvent
from porchlight.modules.chatrooms import socket_handlers as room_handlers
from porchlight.modules.chatrooms.schemas import RoomClientEvent
from porchlight.modules.city import socket_handlers as city_handlers
from porchlight.modules.city.schemas import CityClientEvent
from porchlight.modules.conversations import socket_handlers as conversation_handlers
from porchlight.modules.conversations.schemas import ConversationClientEvent
from porchlight.websocket.events import AnyClientEvent, AuthEvent, ClientEvent, ErrorEvent, PingEvent, PongEvent

logger = structlog.get_logger()

DISCONNECT_HANDLERS: list[Callable[[Context, Connection], Awaitable[None]]] = [
    city_handlers.handle_disconnect,
    room_handlers.handle_disconnect,
]


class FrameHeader(BaseModel):
    """The fields by which a client recognizes its refused event."""

    type: str | None = Field(default=None, max_length=40)
    client_id: UUID | None = Field(default=None, validation_alias="clientId")


async def dispatch_event(context: Context, connection: Connection, event: AnyClientEvent) -> None:
    if isinstance(event, PingEvent):
        connection.send_event(PongEvent())
    elif isinstance(event, AuthEvent):
        raise ApiError(409, ErrorCode.CONFLICT, "socket is already authenticated")
    elif isinstance(event, ConversationClientEvent):
        await conversation_handlers.handle_event(context, connection, event)
    elif isinstance(event, CallClientEvent):
        await call_handlers.handle_event(context, connection, event)
    elif isinstance(event, RoomClientEvent):
        await room_handlers.handle_event(context, connection, event)
    elif isinstance(event, CityClientEvent):
        await city_handlers.handle_event(context, connection, event)
    else:
        assert_never(event)


def parse_frame(frame: str | bytes) -> AnyClientEvent:
    try:
        return ClientEvent.model_validate_json(frame).root
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None


def build_error_event(frame: str | bytes, error: ApiError) -> ErrorEvent:
    try:
        header = FrameHeader.model_validate_json(frame)
    except ValidationError:
        header = FrameHeader()
    return ErrorEvent(error=error.body, status=error.status_code, event_type=header.type, client_id=header.client_id)


async def handle_frame(context: Context, connection: Connection, frame: str | bytes) -> None:
    """Handle one frame. Any failure becomes an `error` event for this socket alone."""
    try:
        await dispatch_event(context, connection, parse_frame(frame))
    except Exception as exception:
        connection.send_event(build_error_event(frame, convert_exception(exception)))


async def handle_disconnect(context: Context, connection: Connection) -> None:
    for handler in DISCONNECT_HANDLERS:
        try:
            await handler(context, connection)
        except Exception as exception:
            logger.error("disconnect_handler_failed", handler=handler.__module__, exc_info=exception)
