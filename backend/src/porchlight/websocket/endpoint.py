"""The lifecycle of a socket: authenticate, subscribe, dispatch frames, clean up."""

import asyncio
from collections import Counter
from contextlib import AsyncExitStack
from functools import partial
from uuid import UUID, uuid4

from fastapi import APIRouter, WebSocket
from pydantic import ValidationError

from porchlight.core import broker
from porchlight.core.broadcast import BROADCAST_CHANNEL, deliver_broadcast
from porchlight.core.connection import Connection
from porchlight.core.context import AppContext, Context
from porchlight.core.error_handlers import convert_exception
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.modules.members.account import require_active
from porchlight.modules.sessions.dependencies import authenticate
from porchlight.modules.sessions.tokens import SessionClaims, decode_token
from porchlight.policies.request_limits import (
    MAX_SOCKETS_PER_MEMBER,
    SOCKET_AUTH_TIMEOUT_SECONDS,
    SOCKET_IDLE_TIMEOUT_SECONDS,
)
from porchlight.websocket.dispatch import handle_disconnect, handle_frame
from porchlight.websocket.events import AuthEvent, AuthOkEvent
from porchlight.websocket.transport import CloseCode, Transport

_CLOSE_CODE_BY_STATUS = {401: CloseCode.UNAUTHORIZED, 403: CloseCode.FORBIDDEN, 429: CloseCode.LIMIT_EXCEEDED}

router = APIRouter()


class SocketCounts(Counter[UUID]):
    """The number of open sockets of each member on this worker."""

    def acquire(self, user_id: UUID) -> None:
        if self[user_id] >= MAX_SOCKETS_PER_MEMBER:
            raise ApiError(429, ErrorCode.RATE_LIMITED, f"member has {MAX_SOCKETS_PER_MEMBER} open sockets")
        self[user_id] += 1

    def release(self, user_id: UUID) -> None:
        self[user_id] -= 1
        if self[user_id] == 0:
            del self[user_id]


@router.websocket("/ws")
async def serve_socket(context: AppContext, websocket: WebSocket) -> None:
    # A close before the accept would look like being offline to the app, so authentication comes after it.
    await websocket.accept()
    transport = Transport(websocket)
    writer = asyncio.create_task(transport.write_until_closed())
    try:
        if frame := await transport.receive_frame(SOCKET_AUTH_TIMEOUT_SECONDS):
            await serve_member(context, transport, read_claims(context, frame))
    except Exception as exception:
        status_code = convert_exception(exception).status_code
        transport.request_close(_CLOSE_CODE_BY_STATUS.get(status_code, CloseCode.TRY_AGAIN_LATER))
    finally:
        transport.request_close(CloseCode.UNAUTHORIZED)
        await writer


def read_claims(context: Context, frame: str | bytes) -> SessionClaims:
    try:
        event = AuthEvent.model_validate_json(frame)
    except ValidationError:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "first frame must be an auth event") from None
    return decode_token(context.settings, event.token)


async def serve_member(context: Context, transport: Transport, claims: SessionClaims) -> None:
    connection = Connection(uuid4(), claims.user_id, claims.session_id, transport.send_payload)
    socket_counts = context.get_worker_state(SocketCounts)
    async with AsyncExitStack() as cleanup:

        async def subscribe(channel: str, listener: broker.Listener) -> None:
            await context.adapters.broker.subscribe(channel, listener)
            cleanup.push_async_callback(context.adapters.broker.unsubscribe, channel, listener)

        # These two precede the session check, so that a revocation cannot fall between the check and them.
        await subscribe(broker.BROKER_FAILURE_CHANNEL, lambda _: transport.request_close(CloseCode.TRY_AGAIN_LATER))
        revocation_channel = broker.get_revocation_channel(claims.session_id)
        await subscribe(revocation_channel, lambda _: transport.request_close(CloseCode.UNAUTHORIZED))
        require_active(await authenticate(context, claims))

        socket_counts.acquire(claims.user_id)
        cleanup.callback(socket_counts.release, claims.user_id)
        await subscribe(broker.get_connection_channel(connection.id), transport.send_payload)
        await subscribe(broker.get_member_channel(claims.user_id), transport.send_payload)
        await subscribe(BROADCAST_CHANNEL, partial(deliver_broadcast, connection))
        cleanup.push_async_callback(handle_disconnect, context, connection)

        connection.send_event(AuthOkEvent())
        while (frame := await transport.receive_frame(SOCKET_IDLE_TIMEOUT_SECONDS)) is not None:
            await handle_frame(context, connection, frame)
