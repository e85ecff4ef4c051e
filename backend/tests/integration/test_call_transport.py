from dataclasses import replace

import pytest

from dev.settings import DevSettings
from tests.support.calls import connect_call, send_invite


@pytest.fixture
def settings(database_url):
    return DevSettings(
        database_url=database_url, redis_url=None, turn_urls=["turn:127.0.0.1:3478"], turn_secret="secret"
    )


async def test_call_is_relay_only_with_expiring_credentials(create_member, context):
    caller = await create_member(is_upgraded=True)
    call_id = await connect_call(caller, await create_member())

    configuration = (await (await caller.get_socket()).receive("call.started"))["iceConfiguration"]

    expiry, name = configuration["iceServers"][0]["username"].split(":")
    assert (configuration["iceTransportPolicy"], name) == ("relay", call_id)
    assert int(expiry) - context.now().timestamp() == pytest.approx(3600, abs=60)


async def test_calls_are_unavailable_without_turn_server(create_member, context):
    context.adapters = replace(context.adapters, call_transport=None)

    assert await send_invite(await create_member(is_upgraded=True), await create_member()) == "calls_unavailable"
