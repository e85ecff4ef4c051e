import asyncio
from uuid import uuid4

import pytest

from dev.simulation import run_simulation
from tests.support.city import join_city, receive_changed_positions
from tests.support.responses import get_user_ids
from tests.support.rooms import list_room_ids


@pytest.fixture
async def viewer(create_member):
    return await create_member(display_name="Sam", gender="man", is_upgraded=True)


@pytest.fixture
async def persona(create_member, viewer, context, server_url, monkeypatch):
    """A simulated member who has joined the first room, where `viewer` is too."""
    monkeypatch.setattr("dev.simulation.client.DELAY_SCALE", 0.02)
    member = await create_member(display_name="Caroline", email="caroline@example.com", is_upgraded=True)
    socket = await viewer.connect()
    await socket.send("room.join", roomId=(await list_room_ids(viewer))[0])
    await socket.receive("room.member_joined")
    task = asyncio.create_task(run_simulation(context, server_url))
    await socket.receive("room.member_joined")
    yield member
    task.cancel()
    await asyncio.wait([task])


async def test_persona_replies_to_a_direct_message(viewer, persona):
    socket = viewer.sockets[0]

    await socket.send("message.send", clientId=str(uuid4()), recipientId=persona.user_id, kind="text", body="Hi")

    sender_ids = [(await socket.receive("message.new"))["message"]["senderId"] for _ in range(2)]
    assert sender_ids == [viewer.user_id, persona.user_id]


async def test_persona_sends_a_room_message(viewer, persona):
    assert (await viewer.sockets[0].receive("room.message"))["message"]["senderId"] == persona.user_id


async def test_persona_likes_back(viewer, persona):
    (await viewer.client.put(f"/likes/{persona.user_id}", json={"verdict": "hot"})).raise_for_status()

    await viewer.sockets[0].receive("match.new")
    assert get_user_ids(await viewer.client.get("/matches")) == [persona.user_id]


@pytest.mark.usefixtures("persona")
async def test_persona_moves_in_the_city(viewer):
    socket = await join_city(viewer, "endless_city")

    first_positions = await receive_changed_positions(socket, [])
    second_positions = await receive_changed_positions(socket, first_positions)

    assert first_positions[0][:2] != second_positions[0][:2]


async def test_persona_sends_a_bubble_in_the_city(viewer, persona):
    socket = await join_city(viewer, "endless_city")

    assert (await socket.receive("city.bubble"))["senderId"] == persona.user_id
