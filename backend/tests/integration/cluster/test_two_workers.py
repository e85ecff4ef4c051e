"""`first_member` and `second_member` are on different workers."""

import asyncio
from uuid import uuid4

from porchlight.policies.media import UPLOAD_QUOTA
from tests.support.calls import OFFER, connect_call, send_event
from tests.support.city import receive_changed_positions
from tests.support.members import create_client
from tests.support.responses import get_error_code
from tests.support.rooms import list_room_ids


async def receive_event(member, event_type):
    return await (await member.get_socket()).receive(event_type)


async def join_room_together(*members, room_index):
    """Each test uses its own room, because the previous test's members may still be leaving theirs."""
    room_id = (await list_room_ids(members[0]))[room_index]
    for member in members:
        await send_event(member, "room.join", roomId=room_id)
    return room_id


async def test_message_crosses_workers(first_member, second_member):
    fields = {"clientId": str(uuid4()), "recipientId": second_member.user_id, "kind": "text", "body": "Hello"}

    await send_event(first_member, "message.send", **fields)

    assert (await receive_event(second_member, "message.new"))["message"]["body"] == "Hello"


async def test_simultaneous_likes_on_two_workers_make_one_match(first_member, second_member):
    await asyncio.gather(
        first_member.client.put(f"/likes/{second_member.user_id}", json={"verdict": "hot"}),
        second_member.client.put(f"/likes/{first_member.user_id}", json={"verdict": "hot"}),
    )

    matches = [(await receive_event(member, "match.new"))["match"] for member in (first_member, second_member)]
    assert matches[0]["id"] == matches[1]["id"]


async def test_room_message_crosses_workers(first_member, second_member):
    room_id = await join_room_together(first_member, second_member, room_index=0)

    await send_event(first_member, "room.send", clientId=str(uuid4()), roomId=room_id, body="Evening, all")

    assert (await receive_event(second_member, "room.message"))["message"]["body"] == "Evening, all"


async def test_block_removes_room_member_on_other_worker(first_member, second_member):
    await join_room_together(first_member, second_member, room_index=1)

    await first_member.client.put(f"/blocks/{second_member.user_id}")

    assert (await receive_event(second_member, "room.member_left"))["userId"] == first_member.user_id


async def test_call_signal_crosses_workers(first_member, second_member):
    call_id = await connect_call(first_member, second_member)

    await send_event(first_member, "call.signal", callId=call_id, signal=OFFER)

    assert (await receive_event(second_member, "call.signal"))["signal"] == OFFER


async def test_city_movement_crosses_workers(first_member, second_member):
    for member in (first_member, second_member):
        await send_event(member, "city.join", location="toy_forest", position={"x": 0, "z": 0})

    await send_event(first_member, "city.move", x=1.5, z=2)

    assert await receive_changed_positions(await second_member.get_socket(), [[0, 0, True]]) == [[1.5, 2, True]]


async def test_sign_out_closes_socket_on_other_worker(workers, first_member):
    async with create_client(workers[1].url, first_member.token) as client:
        await client.delete("/auth/sessions/current")

    assert await (await first_member.get_socket()).wait_for_close_code() == 4401


async def test_rate_limit_holds_across_workers(workers, first_member):
    for _ in range(UPLOAD_QUOTA.count):
        await first_member.client.post("/media")

    async with create_client(workers[1].url, first_member.token) as client:
        assert get_error_code(await client.post("/media")) == "rate_limited"
