import asyncio
import shutil

import pytest
from sqlalchemy import text

from porchlight.core.database import Database
from porchlight.policies.chatrooms import PRESENCE_LIFETIME
from tests.support.calls import connect_call, send_event
from tests.support.conversations import get_only_conversation
from tests.support.polling import wait_until
from tests.support.processes import ServerProcess, advance_worker_clock, find_free_port, is_serving
from tests.support.resending_sender import ResendingSender
from tests.support.responses import get_items

BODIES = [f"Message {index}" for index in range(60)]
TRAFFIC_TIMEOUT_SECONDS = 90


@pytest.fixture(scope="module")
async def redis_server(redis_url_setting):
    """A Redis that these tests may kill."""
    if shutil.which("redis-server") is None:
        pytest.skip("redis-server is not on PATH")
    port = find_free_port()
    server = ServerProcess(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""], port)
    await server.start()
    yield server
    await server.kill()


@pytest.fixture(scope="module")
def redis_url(redis_server):
    return f"redis://127.0.0.1:{redis_server.port}/0"


@pytest.fixture
def send_during_fault(workers, first_member, second_member):
    """A function that injects a fault while both members send `BODIES`, and returns each one's stored bodies."""

    async def send_bodies(inject_fault):
        urls = [worker.url for worker in workers]
        senders = [ResendingSender(first_member, urls), ResendingSender(second_member, urls[::-1])]

        async with asyncio.timeout(TRAFFIC_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            tasks.create_task(senders[0].send_messages(second_member, BODIES))
            tasks.create_task(senders[1].send_messages(first_member, BODIES))
            await senders[0].first_acknowledgement.wait()
            await inject_fault()
        await wait_until(lambda: is_serving(second_member))
        messages = await list_all_messages(second_member)
        return [
            [item["body"] for item in messages if item["senderId"] == member.user_id]
            for member in (first_member, second_member)
        ]

    return send_bodies


async def list_all_messages(member):
    conversation = await get_only_conversation(member)
    messages, parameters = [], {}
    while True:
        page = (await member.client.get(f"/conversations/{conversation['id']}/messages", params=parameters)).json()
        messages += page["items"]
        if page["nextCursor"] is None:
            return messages[::-1]
        parameters = {"cursor": page["nextCursor"]}


async def test_each_message_is_stored_once_across_a_redis_restart(send_during_fault, redis_server):
    async def restart_redis():
        await redis_server.kill()
        await redis_server.start()

    assert await send_during_fault(restart_redis) == [BODIES, BODIES]


async def test_worker_that_loses_redis_closes_its_sockets(first_member, redis_server):
    await redis_server.kill()

    try:
        assert await (await first_member.get_socket()).wait_for_close_code() == 1013
    finally:
        await redis_server.start()
        await wait_until(lambda: is_serving(first_member))


async def test_each_message_is_stored_once_across_terminated_database_connections(send_during_fault, cluster_settings):
    async def terminate_connections():
        database = Database(cluster_settings)
        from_clause = "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
        async with database.read() as session:
            await session.execute(text(f"SELECT pg_terminate_backend(pid) {from_clause} AND usename = current_user"))
        await database.engine.dispose()

    assert await send_during_fault(terminate_connections) == [BODIES, BODIES]


async def test_each_message_is_stored_once_across_a_killed_worker(send_during_fault, workers):
    assert await send_during_fault(workers[0].kill) == [BODIES, BODIES]


async def test_killed_worker_leaves_no_presence_or_call(workers, first_member, second_member):
    room_id = get_items(await first_member.client.get("/chatrooms"))[0]["id"]
    await send_event(first_member, "room.join", roomId=room_id)
    await send_event(first_member, "city.join", location="toy_forest")
    await connect_call(first_member, second_member)

    await workers[0].kill()
    await advance_worker_clock(workers[1], PRESENCE_LIFETIME.total_seconds())

    rooms_and_locations = [
        item for path in ("/chatrooms", "/city/locations") for item in get_items(await second_member.client.get(path))
    ]
    conversation = await get_only_conversation(second_member)
    assert {item["memberCount"] for item in rooms_and_locations} == {0}
    assert conversation["lastMessage"]["body"].startswith("video:ended")
