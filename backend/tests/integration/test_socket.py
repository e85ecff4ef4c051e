from uuid import UUID

import pytest

from porchlight.modules.sessions.events import close_session_sockets
from porchlight.modules.sessions.queries import delete_auth_sessions
from porchlight.policies.request_limits import MAX_FRAME_BYTES, MAX_SOCKETS_PER_MEMBER
from tests.support.sockets import Socket


async def test_invalid_token_closes_socket_as_unauthorized(server_url):
    socket = await Socket.open(server_url)

    await socket.send("auth", token="forged")

    assert await socket.wait_for_close_code() == 4401


async def test_event_before_auth_closes_socket_as_unauthorized(server_url):
    socket = await Socket.open(server_url)

    await socket.send("ping")

    assert await socket.wait_for_close_code() == 4401


async def test_revocation_closes_open_socket(create_member, context):
    member = await create_member()
    socket = await member.connect()

    async with context.database.begin() as session:
        session_ids = await delete_auth_sessions(session, UUID(member.user_id))
    await close_session_sockets(context, session_ids)

    assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize("frame", ["", "{", "[]", "null", '{"type": 1}', '{"type": "unknown"}', b"\xff", '"\\ud83d"'])
async def test_malformed_frame_gets_error_and_socket_stays_open(create_member, frame):
    socket = await (await create_member()).connect()

    await socket.connection.send(frame)

    assert [event["error"]["code"] for event in await socket.drain("error")] == ["invalid_request"]


async def test_oversized_frame_closes_socket(create_member):
    socket = await (await create_member()).connect()

    await socket.connection.send("x" * (MAX_FRAME_BYTES + 1))

    assert await socket.wait_for_close_code() == 1009


async def test_socket_over_member_limit_is_closed(create_member, server_url):
    member = await create_member()
    for _ in range(MAX_SOCKETS_PER_MEMBER):
        await member.connect()
    socket = await Socket.open(server_url)

    await socket.send("auth", token=member.token)

    assert await socket.wait_for_close_code() == 4429


async def test_open_sockets_hold_no_database_connection(create_member, context):
    member = await create_member()

    await member.connect()

    assert context.database.engine.pool.checkedout() == 0


async def test_socket_without_auth_is_closed_after_its_timeout(server_url, monkeypatch):
    monkeypatch.setattr("porchlight.websocket.endpoint.SOCKET_AUTH_TIMEOUT_SECONDS", 0.01)

    socket = await Socket.open(server_url)

    assert await socket.wait_for_close_code() == 4408


async def test_idle_socket_is_closed_after_its_timeout(member, monkeypatch):
    monkeypatch.setattr("porchlight.websocket.endpoint.SOCKET_IDLE_TIMEOUT_SECONDS", 0.01)

    socket = await member.connect()

    assert await socket.wait_for_close_code() == 4408
