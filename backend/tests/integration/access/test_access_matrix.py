import re
from uuid import uuid4

import pytest

from tests.integration.access import catalog
from tests.integration.access.scenarios import BLOCKABLE_SCENARIOS, UNBLOCKABLE_SCENARIOS, Pair
from tests.support.sockets import Socket


@pytest.fixture
async def suspended_member(create_member, moderator):
    member = await create_member(is_upgraded=True)
    await moderator.suspend(member)
    await member.sign_in_again()
    return member


@pytest.fixture
def create_pair(create_member, advance_clock):
    async def create_members(is_blocked):
        caller, target = await create_member(is_upgraded=True), await create_member(is_upgraded=True)

        async def apply_block():
            if is_blocked:
                (await target.client.put(f"/blocks/{caller.user_id}")).raise_for_status()

        return Pair(caller, target, apply_block, advance_clock)

    return create_members


async def get_statuses(client, routes):
    """Authentication precedes validation, so placeholder parameters and no body suffice."""
    return {
        route: (await client.request(*re.sub(r"{\w+}", str(uuid4()), route).split())).status_code
        for route in sorted(routes)
    }


def test_every_operation_is_classified():
    classified_operations = {*catalog.PUBLIC_ROUTES, *catalog.OWN_DATA_OPERATIONS, *catalog.CITY_EVENTS}

    assert (
        classified_operations | BLOCKABLE_SCENARIOS.keys() | UNBLOCKABLE_SCENARIOS.keys()
        == catalog.ROUTES | catalog.EVENTS
    )


async def test_anonymous_caller_is_refused_by_every_route(anonymous_client):
    routes = catalog.ROUTES - catalog.PUBLIC_ROUTES

    assert await get_statuses(anonymous_client, routes) == dict.fromkeys(routes, 401)


async def test_suspended_caller_is_refused_by_every_route(suspended_member):
    routes = catalog.ROUTES - catalog.PUBLIC_ROUTES - catalog.SUSPENDED_ROUTES

    assert await get_statuses(suspended_member.client, routes) == dict.fromkeys(routes, 403)


async def test_suspended_caller_gets_no_photo_of_another_member(suspended_member, create_member):
    photo_key = await (await create_member()).get_photo_key()

    assert (await suspended_member.client.get(f"/media/{photo_key}")).status_code == 404


async def test_anonymous_socket_is_closed_by_every_event(server_url):
    close_codes = {}
    for event_type in catalog.EVENTS:
        socket = await Socket.open(server_url)
        await socket.send(event_type)
        close_codes[event_type] = await socket.wait_for_close_code()

    assert close_codes == dict.fromkeys(catalog.EVENTS, 4401)


async def test_suspended_socket_is_closed_before_any_event(server_url, suspended_member):
    socket = await Socket.open(server_url)

    await socket.send("auth", token=suspended_member.token)

    assert await socket.wait_for_close_code() == 4403


@pytest.mark.parametrize("is_blocked", [False, True], ids=["unblocked", "blocked"])
@pytest.mark.parametrize("operation", BLOCKABLE_SCENARIOS)
async def test_caller_reaches_the_member_unless_blocked(create_pair, operation, is_blocked):
    has_reached_member = await BLOCKABLE_SCENARIOS[operation](await create_pair(is_blocked))

    assert has_reached_member != is_blocked


@pytest.mark.parametrize("operation", UNBLOCKABLE_SCENARIOS)
async def test_blocked_caller_can_block_and_report(create_pair, operation):
    assert await UNBLOCKABLE_SCENARIOS[operation](await create_pair(is_blocked=True))
