import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from dev.app import create_dev_app
from porchlight.core.context import Context
from porchlight.models.city import CityPresence
from porchlight.modules.city import ticks
from porchlight.policies import city as policy
from tests.support.city import get_member_counts, join_city, receive_changed_positions, send_bubble, wait_for_members
from tests.support.server import SharedServer


@pytest.fixture
async def viewer(create_member):
    return await create_member(is_upgraded=True)


@pytest.fixture
async def other_member(create_member):
    return await create_member(is_upgraded=True, display_name="Wyatt", gender="man")


@pytest.fixture
def _short_write_interval(monkeypatch):
    monkeypatch.setattr(ticks, "PRESENCE_WRITE_INTERVAL", timedelta(milliseconds=1))


@pytest.fixture
async def second_worker_url(settings, stand_ins, context):
    """Another server that shares only the database and the adapters, the broker among them."""
    app = create_dev_app(settings, stand_ins)
    app.state.context = Context(settings, context.adapters)
    async with SharedServer(app).run() as server:
        yield server.url
    await app.state.context.database.engine.dispose()


async def test_free_member_cannot_join(create_member):
    socket = await (await create_member()).connect()

    await socket.send("city.join", location="toy_forest")

    assert (await socket.receive("error"))["error"]["code"] == "upgrade_required"


async def test_member_list_holds_only_avatar_fields(viewer, other_member):
    await join_city(other_member)

    [member] = await wait_for_members(await join_city(viewer), other_member)

    assert member.pop("photoKey") is not None
    assert member == {"userId": other_member.user_id, "displayName": "Wyatt", "gender": "man"}


async def test_hidden_member_appears_without_a_photo(viewer, create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)
    await join_city(hidden_member)

    [member] = await wait_for_members(await join_city(viewer), hidden_member)

    assert member["photoKey"] is None


async def test_locations_are_separate(viewer, other_member):
    await join_city(other_member, "superyacht")

    socket = await join_city(viewer, "toy_forest")

    assert (await socket.receive("city.members"))["members"] == []


async def test_disconnected_member_leaves_the_scene(viewer, other_member):
    other_socket = await join_city(other_member)
    socket = await join_city(viewer)
    await wait_for_members(socket, other_member)

    await other_socket.close()

    assert (await socket.receive("city.members"))["members"] == []


async def test_counts_follow_joins_and_leaves(viewer, other_member, create_member):
    await join_city(viewer, "superyacht")
    other_socket = await join_city(other_member, "toy_forest")
    await other_socket.send("city.leave")
    await other_socket.drain("error")

    counts = await get_member_counts(await create_member())

    assert counts == {"endless_city": 0, "toy_forest": 0, "superyacht": 1}


async def test_counts_exclude_a_blocked_member(viewer, other_member, create_block):
    await join_city(other_member)

    await create_block(other_member, viewer)

    assert (await get_member_counts(viewer))["toy_forest"] == 0


async def test_counts_exclude_the_presence_of_a_stopped_worker(viewer, other_member, insert_rows, context):
    at = context.now() - policy.PRESENCE_TIMEOUT
    fields = {"location": "toy_forest", "instance_index": 0, "x": 0, "y": 0, "z": 0}
    await insert_rows(CityPresence(user_id=UUID(other_member.user_id), connection_id=UUID(int=1), at=at, **fields))

    assert (await get_member_counts(viewer))["toy_forest"] == 0


async def test_blocked_pair_never_see_each_other(viewer, other_member, create_block):
    await create_block(viewer, other_member)

    sockets = [await join_city(viewer), await join_city(other_member)]

    assert (await sockets[1].receive("city.members"))["members"] == []
    assert [event["members"] for event in await sockets[0].drain("city.members")] == [[]]


async def test_block_removes_both_members_from_an_open_scene(viewer, other_member):
    sockets = [await join_city(viewer), await join_city(other_member)]
    await asyncio.gather(wait_for_members(sockets[0], other_member), wait_for_members(sockets[1], viewer))

    (await viewer.client.put(f"/blocks/{other_member.user_id}")).raise_for_status()

    assert [(await socket.receive("city.members"))["members"] for socket in sockets] == [[], []]


async def test_simultaneous_joins_overflow_into_a_second_instance(create_member, monkeypatch, context):
    monkeypatch.setattr(policy, "MAX_MEMBERS_PER_INSTANCE", 2)
    members = [await create_member(is_upgraded=True) for _ in range(5)]

    await asyncio.gather(*(join_city(member) for member in members))

    async with context.database.read() as session:
        presences = [await session.get(CityPresence, UUID(member.user_id)) for member in members]
    assert sorted(presence.instance_index for presence in presences) == [0, 0, 1, 1, 2]


async def test_join_on_a_second_device_removes_the_first(viewer):
    first_socket = await join_city(viewer)
    await viewer.connect()

    await join_city(viewer, "superyacht")

    assert (await first_socket.receive("city.removed"))["reason"] == "joined_elsewhere"
    assert await get_member_counts(viewer) == {"endless_city": 0, "toy_forest": 0, "superyacht": 1}


@pytest.mark.usefixtures("_short_write_interval")
async def test_member_is_removed_when_the_upgrade_ends(viewer, advance_clock):
    socket = await join_city(viewer)

    advance_clock(days=45)

    assert (await socket.receive("city.removed"))["reason"] == "upgrade_required"


async def test_members_on_different_workers_share_a_scene(viewer, other_member, second_worker_url):
    other_member.server_url = second_worker_url
    other_socket = await join_city(other_member, x=1, z=1)
    socket = await join_city(viewer, x=0, z=0)
    await wait_for_members(other_socket, viewer)

    await other_socket.send("city.move", x=2, z=1)
    await send_bubble(other_socket)

    assert await receive_changed_positions(socket, [[1, 1, True]]) == [[2, 1, True]]
    assert (await socket.receive("city.bubble"))["senderId"] == other_member.user_id
