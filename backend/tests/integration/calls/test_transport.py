from dataclasses import replace

import pytest

from dev.settings import DevSettings
from tests.support.calls import connect_call, send_invite


@pytest.fixture
def settings(database_url):
    return DevSettings(
        database_url=database_url, redis_url=None, turn_urls=["turn:127.0.0.1:3478"], turn_secret="secret"
    )


@pytest.fixture
async def started_event(frozen_clock, caller, callee):
    await connect_call(caller, callee)
    return await (await caller.get_socket()).receive("call.started")


async def test_call_is_relay_only(started_event):
    assert started_event["iceConfiguration"]["iceTransportPolicy"] == "relay"


async def test_credential_names_the_call_and_expires_in_an_hour(started_event, context):
    [server] = started_event["iceConfiguration"]["iceServers"]

    assert server["username"] == f"{int(context.now().timestamp()) + 3600}:{started_event['callId']}"


async def test_calls_are_unavailable_without_turn_server(caller, callee, context):
    context.adapters = replace(context.adapters, call_transport=None)

    assert await send_invite(caller, callee) == "calls_unavailable"
