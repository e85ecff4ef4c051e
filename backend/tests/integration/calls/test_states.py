import asyncio

import pytest

from tests.support.calls import connect_call, get_latest_call, place_call, send_event, send_invite
from tests.support.conversations import get_only_conversation


async def test_call_rings_for_free_callee(caller, callee):
    await place_call(caller, callee)

    call = await get_latest_call(callee)

    assert (call["state"], call["isIncoming"], call["profile"]["userId"]) == ("ringing", True, caller.user_id)


@pytest.mark.usefixtures("frozen_clock")
async def test_call_still_rings_before_timeout(caller, callee, advance_clock, run_jobs):
    await place_call(caller, callee)

    advance_clock(seconds=44)
    await run_jobs()

    assert (await get_latest_call(callee))["state"] == "ringing"


async def test_offline_callee_gets_one_unread_missed_call(caller, callee, advance_clock, run_jobs):
    await place_call(caller, callee)
    await (await callee.get_socket()).close()

    advance_clock(seconds=45)
    await run_jobs()
    await run_jobs()

    conversation = await get_only_conversation(callee)
    assert (conversation["lastMessage"]["body"], conversation["unreadCount"]) == ("video:missed", 1)


async def test_overdue_call_cannot_be_accepted_when_job_is_late(caller, callee, advance_clock):
    call_id = await place_call(caller, callee)
    advance_clock(seconds=45)

    await send_event(callee, "call.accept", callId=call_id)

    assert (await get_latest_call(callee))["state"] == "missed"


async def test_sync_returns_the_ringing_call(caller, create_member):
    callee = await create_member()
    call_id = await place_call(caller, callee)

    await send_event(callee, "call.sync")

    assert (await get_latest_call(callee))["id"] == call_id


async def test_declined_call_leaves_a_read_message(caller, callee):
    await send_event(callee, "call.decline", callId=await place_call(caller, callee))

    conversation = await get_only_conversation(callee)
    assert (conversation["lastMessage"]["body"], conversation["unreadCount"]) == ("video:declined", 0)


@pytest.mark.usefixtures("frozen_clock")
async def test_ended_call_records_its_duration(caller, callee, advance_clock):
    call_id = await connect_call(caller, callee)
    advance_clock(seconds=20)

    await send_event(callee, "call.end", callId=call_id)

    assert (await get_latest_call(caller))["seconds"] == 20


async def test_busy_callee_is_logged_as_missed(caller, callee, create_member):
    await connect_call(caller, callee)
    second_caller = await create_member(is_upgraded=True)

    await place_call(second_caller, callee)

    call = await get_latest_call(second_caller)
    assert (call["state"], call["endReason"]) == ("missed", "busy")


async def test_concurrent_invites_of_a_pair_create_one_call(caller, create_member):
    other_caller = await create_member(is_upgraded=True)

    error_codes = await asyncio.gather(send_invite(caller, other_caller), send_invite(other_caller, caller))

    assert set(error_codes) == {None, "call_in_progress"}


async def test_decline_on_second_device_leaves_accepted_call_connected(caller, callee):
    call_id = await connect_call(caller, callee)
    await callee.connect()

    await send_event(callee, "call.decline", callId=call_id)

    assert (await get_latest_call(caller))["state"] == "connected"


@pytest.mark.parametrize(("is_callee_alive", "expected_state"), [(True, "connected"), (False, "ended")])
@pytest.mark.usefixtures("frozen_clock")
async def test_call_lasts_only_while_both_devices_keep_it_alive(
    caller, callee, advance_clock, run_jobs, is_callee_alive, expected_state
):
    call_id = await connect_call(caller, callee)
    advance_clock(seconds=20)
    await send_event(caller, "call.keep_alive", callId=call_id)
    if is_callee_alive:
        await send_event(callee, "call.keep_alive", callId=call_id)

    advance_clock(seconds=20)
    await run_jobs()

    assert (await get_latest_call(caller))["state"] == expected_state


async def test_block_ends_call_like_a_hang_up(caller, callee):
    await connect_call(caller, callee)

    await callee.client.put(f"/blocks/{caller.user_id}")

    call = await get_latest_call(caller)
    assert (call["state"], call["endReason"]) == ("ended", "hung_up")
