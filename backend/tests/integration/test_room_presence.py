from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select, update

from porchlight.models.chatrooms import Chatroom, RoomPresence
from porchlight.policies.chatrooms import PRESENCE_LIFETIME
from tests.support.polling import wait_until
from tests.support.responses import get_items
from tests.support.rooms import join_room, list_room_ids


async def get_member_counts(member):
    return [room["memberCount"] for room in get_items(await member.client.get("/chatrooms"))]


def get_member_ids(joined_event):
    return [profile["userId"] for profile in joined_event["members"]]


@pytest.fixture
async def viewer(create_member):
    return await create_member(geohash5="dn6m9")


@pytest.fixture
async def other_member(create_member):
    return await create_member(geohash5="dn6m9")


@pytest.fixture
async def room_id(viewer):
    return (await list_room_ids(viewer))[0]


@pytest.fixture
def insert_foreign_presence(context, insert_rows):
    """A function that adds a row which this worker does not renew, as another worker would."""

    async def insert_presence(member, room_id):
        now = context.now()
        await insert_rows(
            RoomPresence(
                connection_id=uuid4(),
                room_id=UUID(room_id),
                user_id=UUID(member.user_id),
                joined_at=now,
                expires_at=now + PRESENCE_LIFETIME,
            )
        )

    return insert_presence


async def test_migrations_create_eight_rooms(viewer):
    rooms = get_items(await viewer.client.get("/chatrooms"))

    assert (len(rooms), rooms[0]["name"]) == (8, "Front Porch")


async def test_inactive_room_is_not_listed_and_cannot_be_joined(viewer, room_id, execute_statement):
    await execute_statement(update(Chatroom).where(Chatroom.id == UUID(room_id)).values(is_active=False))
    socket = await viewer.connect()

    await socket.send("room.join", roomId=room_id)

    assert (await socket.receive("error"))["error"]["code"] == "not_found"
    assert room_id not in await list_room_ids(viewer)


async def test_account_without_a_profile_cannot_join(create_member, room_id):
    socket = await (await create_member(has_profile=False)).connect()

    await socket.send("room.join", roomId=room_id)

    assert (await socket.receive("error"))["error"]["code"] == "profile_required"


async def test_join_lists_the_members_in_order_of_arrival(viewer, other_member, room_id):
    await join_room(other_member, room_id)

    assert get_member_ids(await join_room(viewer, room_id)) == [other_member.user_id, viewer.user_id]


async def test_join_is_announced_without_a_distance(viewer, other_member, room_id):
    await join_room(viewer, room_id)

    await join_room(other_member, room_id)

    profile = (await viewer.sockets[0].drain("room.member_joined"))[-1]["profile"]
    assert (profile["userId"], profile["distanceBand"]) == (other_member.user_id, None)


async def test_hidden_member_is_shown_without_a_photo(viewer, create_member, room_id):
    await join_room(await create_member(is_upgraded=True, hide_profile=True), room_id)

    assert (await join_room(viewer, room_id))["members"][0]["photoKey"] is None


async def test_member_with_two_sockets_counts_once(viewer, other_member, room_id):
    for _ in range(2):
        await other_member.connect()
        await join_room(other_member, room_id)

    assert (await get_member_counts(viewer))[0] == 1


async def test_joining_another_room_leaves_the_first(viewer):
    for room_id in (await list_room_ids(viewer))[:2]:
        await join_room(viewer, room_id)

    assert (await get_member_counts(viewer))[:2] == [0, 1]


async def test_closed_socket_leaves_the_room(viewer, other_member, room_id):
    await join_room(viewer, room_id)
    await join_room(other_member, room_id)

    await other_member.sockets[0].close()

    assert (await viewer.sockets[0].receive("room.member_left"))["userId"] == other_member.user_id
    assert (await get_member_counts(viewer))[0] == 1


async def test_leaving_on_one_of_two_sockets_is_not_announced(viewer, other_member, room_id):
    await join_room(viewer, room_id)
    for _ in range(2):
        await other_member.connect()
        await join_room(other_member, room_id)

    await other_member.sockets[0].send("room.leave")
    await other_member.sockets[0].drain("error")

    assert await viewer.sockets[0].drain("room.member_left") == []


async def test_blocked_pair_neither_lists_nor_counts_each_other(viewer, other_member, room_id, create_block):
    await create_block(other_member, viewer)
    await join_room(other_member, room_id)

    joined_event = await join_room(viewer, room_id)

    assert (get_member_ids(joined_event), (await get_member_counts(viewer))[0]) == ([viewer.user_id], 1)


async def test_join_is_not_announced_to_a_blocked_member(viewer, other_member, room_id, create_block):
    await create_block(other_member, viewer)
    await join_room(viewer, room_id)

    await join_room(other_member, room_id)

    events = await viewer.sockets[0].drain("room.member_joined")
    assert [event["profile"]["userId"] for event in events] == [viewer.user_id]


async def test_member_on_another_worker_is_counted_until_the_row_expires(
    viewer, other_member, room_id, insert_foreign_presence, advance_clock
):
    await insert_foreign_presence(other_member, room_id)
    count_before_expiry = (await get_member_counts(viewer))[0]

    advance_clock(seconds=PRESENCE_LIFETIME.total_seconds())

    assert (count_before_expiry, (await get_member_counts(viewer))[0]) == (1, 0)


async def test_job_removes_and_announces_the_members_of_a_stopped_worker(
    viewer, other_member, room_id, insert_foreign_presence, advance_clock, run_jobs, context
):
    await insert_foreign_presence(other_member, room_id)
    advance_clock(seconds=PRESENCE_LIFETIME.total_seconds())
    await join_room(viewer, room_id)

    await run_jobs()

    assert (await viewer.sockets[0].receive("room.member_left"))["userId"] == other_member.user_id
    async with context.database.read() as session:
        assert await session.scalar(select(func.count(RoomPresence.connection_id))) == 1


async def test_open_socket_renews_its_presence(viewer, room_id, advance_clock, monkeypatch):
    monkeypatch.setattr("porchlight.modules.chatrooms.presence.PRESENCE_RENEWAL_INTERVAL", timedelta(milliseconds=10))
    await join_room(viewer, room_id)

    advance_clock(seconds=PRESENCE_LIFETIME.total_seconds())

    async def is_counted():
        return (await get_member_counts(viewer))[0] > 0

    await wait_until(is_counted)
    assert (await get_member_counts(viewer))[0] == 1
