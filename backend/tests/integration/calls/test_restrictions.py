import pytest

from porchlight.policies.calls import MAX_UNANSWERED_CALL_COUNT
from tests.support.calls import OFFER, connect_call, get_latest_call, place_call, send_event, send_invite
from tests.support.conversations import get_only_conversation
from tests.support.likes import create_match


async def place_unanswered_calls(caller, callee):
    for _ in range(MAX_UNANSWERED_CALL_COUNT):
        await send_event(caller, "call.end", callId=await place_call(caller, callee))


async def test_free_caller_is_refused(caller, callee):
    assert await send_invite(callee, caller) == "upgrade_required"


async def test_blocked_caller_is_refused(caller, callee, create_block):
    await create_block(callee, caller)

    assert await send_invite(caller, callee) == "not_found"


async def test_call_to_a_hidden_stranger_is_refused(caller, callee, update_profile):
    await update_profile(callee, hide_profile=True)

    assert await send_invite(caller, callee) == "not_found"


async def test_call_to_a_former_match_is_refused(caller, callee):
    match = await create_match(caller, callee)
    await caller.send_message(callee)
    await callee.client.delete(f"/likes/{caller.user_id}", params={"matchId": match["id"]})

    assert await send_invite(caller, callee) == "conversation_read_only"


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


async def test_fourth_unanswered_call_is_refused(caller, callee):
    await place_unanswered_calls(caller, callee)

    assert await send_invite(caller, callee) == "call_limit_reached"


async def test_reply_resets_unanswered_call_limit(caller, callee):
    await place_unanswered_calls(caller, callee)

    await callee.send_message(caller)

    assert await send_invite(caller, callee) is None


async def test_unanswered_call_limit_expires_after_a_day(caller, callee, advance_clock):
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

    assert (await get_only_conversation(caller))["lastMessage"]["readAt"] is None
