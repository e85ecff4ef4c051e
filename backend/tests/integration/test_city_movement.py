import pytest

from porchlight.policies.city import JOIN_QUOTA, MAX_BURST_SECONDS, MAX_MOVES_PER_SECOND
from tests.support.city import join_city, receive_changed_positions


@pytest.fixture
async def socket(subscriber):
    return await join_city(subscriber, x=0, z=0)


async def test_move_reaches_another_member(socket, create_member):
    viewer_socket = await join_city(await create_member(is_upgraded=True), x=-8, z=0)

    await socket.send("city.move", x=3.14159, y=0, z=1)

    assert await receive_changed_positions(viewer_socket, [[0, 0, True]]) == [[3.14, 1, False]]


async def test_move_reads_no_row(socket, executed_statements):
    await socket.receive("city.members")
    executed_statements.clear()

    await socket.send("city.move", x=1, z=1)

    assert await socket.drain("error") == []
    assert [statement for statement in executed_statements if "city_presences" not in statement] == []


@pytest.mark.parametrize("value", ["NaN", "Infinity", "-Infinity", "1e999", "null", "29"])
async def test_non_finite_or_out_of_bounds_position_is_refused(socket, value):
    await socket.connection.send(f'{{"type": "city.move", "x": {value}, "y": 0, "z": 0}}')

    assert (await socket.receive("error"))["error"]["code"] == "invalid_request"


async def test_join_outside_the_bounds_is_refused(subscriber):
    socket = await subscriber.connect()

    await socket.send("city.join", location="superyacht", position={"x": 20, "z": 0})

    assert (await socket.receive("error"))["error"]["code"] == "invalid_request"


async def test_move_above_the_speed_limit_is_corrected(socket):
    await socket.send("city.move", x=1, z=0)

    await socket.send("city.move", x=25, z=0)

    assert (await socket.receive("city.corrected"))["position"] == {"x": 1, "y": 0, "z": 0}


async def test_crossing_the_edge_of_endless_city_is_a_short_move(subscriber):
    socket = await join_city(subscriber, "endless_city", x=71.8, z=24)

    await socket.send("city.move", x=-71.8, z=24)

    assert await socket.drain("city.corrected") == []


@pytest.mark.usefixtures("frozen_clock")
async def test_moves_above_the_event_rate_are_refused(socket):
    for _ in range(MAX_MOVES_PER_SECOND * MAX_BURST_SECONDS + 1):
        await socket.send("city.move", x=0, z=0)

    assert (await socket.receive("error"))["error"]["code"] == "rate_limited"


async def test_joins_above_the_quota_are_refused(subscriber):
    for _ in range(JOIN_QUOTA.count):
        socket = await join_city(subscriber)

    await socket.send("city.join", location="toy_forest")

    assert (await socket.receive("error"))["error"]["code"] == "rate_limited"


async def test_move_before_joining_is_refused(subscriber):
    socket = await subscriber.connect()

    await socket.send("city.move", x=0, z=0)

    assert (await socket.receive("error"))["error"]["code"] == "conflict"
