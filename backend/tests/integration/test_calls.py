import asyncio

import pytest

from porchlight.policies.calls import MAX_UNANSWERED_CALL_COUNT
from tests.support.calls import OFFER, connect_call, get_latest_call, place_call, send_event, send_invite
from tests.support.responses import get_items


@pytest.fixture
async def caller(create_member):
    return await create_member(is_upgraded=True)


@pytest.fixture
async def callee(create_member):
    member = await create_member()
    await member.connect()
    return member


async def get_conversation(member):
    return get_items(await member.client.get("/conversations"))[0]


async def place_unanswered_calls(caller, callee):
    for _ in range(MAX_UNANSWERED_CALL_COUNT):
        await send_event(caller, "call.end", callId=await place_call(caller, callee))


async def test_call_rings_for_free_callee(caller, callee):
    await place_call(caller, callee)

    call = await get_latest_call(callee)

    assert (call["state"], call["isIncoming"], call["profile"]["userId"]) == ("ringing", True, caller.user_id)


async def test_free_caller_is_refused(caller, callee):
    assert await send_invite(callee, caller) == "upgrade_required"


async def test_blocked_caller_is_refused(caller, callee, create_block):
    await create_block(callee, caller)

    assert await send_invite(caller, callee) == "not_found"


@pytest.mark.parametrize(
    ("event_type", "fields"),
    [
        ("call.accept", {}),
        ("call.decline", {}),
        ("call.end", {}),
        ("call.keep_alive", {}),
        ("call.signal", {"signal": OFFER}),
    ],
)
async def test_third_member_cannot_use_call_id(caller, callee, create_member, event_type, fields):
    call_id = await connect_call(caller, callee)

    assert await send_event(await create_member(), event_type, callId=call_id, **fields) == "not_found"


async def test_caller_cannot_accept_own_call(caller, callee):
    assert await send_event(caller, "call.accept", callId=await place_call(caller, callee)) == "not_found"


async def test_call_still_rings_before_timeout(caller, callee, advance_clock, run_jobs):
    await place_call(caller, callee)

    advance_clock(seconds=40)
    await run_jobs()

    assert (await get_latest_call(callee))["state"] == "ringing"


async def test_offline_callee_gets_one_unread_missed_call(caller, callee, advance_clock, run_jobs):
    await place_call(caller, callee)
    await (await callee.get_socket()).close()

    advance_clock(seconds=45)
    await run_jobs()
    await run_jobs()

    conversation = await get_conversation(callee)
    assert (conversation["lastMessage"]["body"], conversation["unreadCount"]) == ("video:missed", 1)


async def test_overdue_call_cannot_be_accepted_when_job_is_late(caller, callee, advance_clock):
    call_id = await place_call(caller, callee)
    advance_clock(seconds=45)

    await send_event(callee, "call.accept", callId=call_id)

    assert (await get_latest_call(callee))["state"] == "missed"


async def test_callee_who_comes_online_learns_of_ringing_call(caller, create_member):
    callee = await create_member()
    call_id = await place_call(caller, callee)

    await send_event(callee, "call.sync")

    assert (await get_latest_call(callee))["id"] == call_id


async def test_declined_call_leaves_a_read_message(caller, callee):
    await send_event(callee, "call.decline", callId=await place_call(caller, callee))

    conversation = await get_conversation(callee)
    assert (conversation["lastMessage"]["body"], conversation["unreadCount"]) == ("video:declined", 0)


async def test_ended_call_records_its_duration(caller, callee, advance_clock):
    call_id = await connect_call(caller, callee)
    advance_clock(seconds=20)

    await send_event(callee, "call.end", callId=call_id)

    assert 20 <= (await get_latest_call(caller))["seconds"] < 30


async def test_busy_callee_is_logged_as_missed(caller, callee, create_member):
    await connect_call(caller, callee)
    second_caller = await create_member(is_upgraded=True)

    await place_call(second_caller, callee)

    call = await get_latest_call(second_caller)
    assert (call["state"], call["endReason"]) == ("missed", "busy")


async def test_members_who_call_each_other_at_once_get_one_call(caller, create_member):
    other_caller = await create_member(is_upgraded=True)

    error_codes = await asyncio.gather(send_invite(caller, other_caller), send_invite(other_caller, caller))

    assert set(error_codes) == {None, "call_in_progress"}


async def test_decline_on_second_device_leaves_accepted_call_connected(caller, callee):
    call_id = await connect_call(caller, callee)
    await callee.connect()

    await send_event(callee, "call.decline", callId=call_id)

    assert (await get_latest_call(caller))["state"] == "connected"


async def test_signal_is_refused_before_accept(caller, callee):
    call_id = await place_call(caller, callee)

    assert await send_event(caller, "call.signal", callId=call_id, signal=OFFER) == "conflict"
    assert await (await callee.get_socket()).drain("call.signal") == []


async def test_signal_reaches_only_accepting_device(caller, callee):
    call_id = await connect_call(caller, callee)
    accepting_socket = await callee.get_socket()
    second_socket = await callee.connect()

    await send_event(caller, "call.signal", callId=call_id, signal=OFFER)

    assert (await accepting_socket.receive("call.signal"))["signal"] == OFFER
    assert await second_socket.drain("call.signal") == []


async def test_call_moves_to_new_socket_after_reconnection(caller, callee):
    call_id = await connect_call(caller, callee)
    await (await callee.get_socket()).close()
    new_socket = await callee.connect()

    await send_event(callee, "call.keep_alive", callId=call_id)
    await send_event(caller, "call.signal", callId=call_id, signal=OFFER)

    assert (await new_socket.receive("call.signal"))["signal"] == OFFER


@pytest.mark.parametrize(("is_callee_alive", "expected_state"), [(True, "connected"), (False, "ended")])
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


async def test_fourth_unanswered_call_is_refused(caller, callee):
    await place_unanswered_calls(caller, callee)

    assert await send_invite(caller, callee) == "call_limit_reached"


async def test_reply_lifts_unanswered_call_limit(caller, callee):
    await place_unanswered_calls(caller, callee)

    await callee.send_message(caller)

    assert await send_invite(caller, callee) is None


async def test_unanswered_call_limit_lifts_after_a_day(caller, callee, advance_clock):
    await place_unanswered_calls(caller, callee)

    advance_clock(days=1)

    assert await send_invite(caller, callee) is None


async def test_stranger_rings_only_on_own_side_when_callee_takes_contacts_only(caller, callee):
    await callee.client.put("/me/call-preferences", json={"isContactsOnly": True})

    await place_call(caller, callee)

    assert (await get_latest_call(caller))["state"] == "ringing"
    assert await (await callee.get_socket()).drain("call.updated") == []


async def test_contact_rings_when_callee_takes_contacts_only(caller, callee):
    await callee.client.put("/me/call-preferences", json={"isContactsOnly": True})
    await callee.send_message(caller)

    await place_call(caller, callee)

    assert (await get_latest_call(callee))["state"] == "ringing"


async def test_read_time_does_not_reveal_that_callee_takes_contacts_only(caller, callee):
    await callee.client.put("/me/call-preferences", json={"isContactsOnly": True})

    await send_event(caller, "call.end", callId=await place_call(caller, callee))

    assert (await get_conversation(caller))["lastMessage"]["readAt"] is None
