from dataclasses import asdict
from unittest.mock import AsyncMock
from uuid import UUID, uuid4

import pytest

from tests.support.calls import place_call, send_event
from tests.support.gifts import send_gift
from tests.support.likes import create_match, rate_member
from tests.support.responses import get_error_code


@pytest.fixture
async def actor(create_member):
    return await create_member(display_name="Hannah", is_upgraded=True)


@pytest.fixture
async def recipient(create_member):
    """A member with an open socket and the push token `phone`."""
    member = await create_member()
    await member.connect()
    (await register_token(member, "phone")).raise_for_status()
    return member


@pytest.fixture
def pushes(stand_ins):
    return stand_ins.push_sender.pushes


async def register_token(member, token):
    return await member.client.put("/me/push-token", json={"token": token})


async def set_enabled(member, kind, is_enabled):
    return await member.client.put(f"/me/notifications/{kind}", json={"isEnabled": is_enabled})


async def list_banners(member):
    return await (await member.get_socket()).drain("notification.new")


async def send_text(actor, recipient):
    await actor.send_message(recipient, "Dinner on Friday?")


async def complete_match(actor, recipient):
    await create_match(recipient, actor)


async def place_unanswered_call(actor, recipient):
    await send_event(actor, "call.end", callId=await place_call(actor, recipient))


async def mute_conversation(member, other_member):
    message = await member.send_message(other_member)
    response = await member.client.put(f"/conversations/{message['conversationId']}/mute", json={"isMuted": True})
    response.raise_for_status()


ACTIONS_BY_KIND = {
    "message": send_text,
    "match": complete_match,
    "like": rate_member,
    "gift": send_gift,
    "incoming_call": place_call,
    "missed_call": place_unanswered_call,
}


@pytest.mark.parametrize("kind", ACTIONS_BY_KIND)
async def test_action_sends_one_banner_and_its_push(actor, recipient, pushes, kind):
    await ACTIONS_BY_KIND[kind](actor, recipient)

    [banner] = [banner for banner in await list_banners(recipient) if banner["kind"] == kind]
    assert [(push.token, str(push.payload.id)) for push in pushes if push.payload.kind == kind] == [
        ("phone", banner["id"])
    ]


@pytest.mark.parametrize("kind", ACTIONS_BY_KIND)
async def test_disabled_kind_sends_nothing(actor, recipient, pushes, kind):
    await set_enabled(recipient, kind, False)

    await ACTIONS_BY_KIND[kind](actor, recipient)

    assert kind not in [banner["kind"] for banner in await list_banners(recipient)]
    assert kind not in [push.payload.kind for push in pushes]


@pytest.mark.parametrize("kind", ["message", "gift", "incoming_call", "missed_call"])
async def test_muted_conversation_sends_nothing(actor, recipient, pushes, kind):
    await mute_conversation(recipient, actor)

    await ACTIONS_BY_KIND[kind](actor, recipient)

    assert (await list_banners(recipient), list(pushes)) == ([], [])


async def test_push_holds_no_text_or_name(actor, recipient, pushes):
    await send_text(actor, recipient)

    [push] = pushes
    assert asdict(push.payload) == {
        "id": push.payload.id,
        "kind": "message",
        "text": "You have a new message.",
        "actor_id": UUID(actor.user_id),
    }


async def test_banner_names_the_sender(actor, recipient):
    await send_text(actor, recipient)

    [banner] = await list_banners(recipient)
    assert (banner["actorId"], banner["actorName"]) == (actor.user_id, "Hannah")


async def test_like_does_not_identify_its_sender(actor, recipient, pushes):
    await rate_member(actor, recipient)

    [banner] = await list_banners(recipient)
    assert (banner["actorId"], banner["actorName"], pushes[0].payload.actor_id) == (None, None, None)


async def test_withdrawn_and_repeated_like_notifies_once(actor, recipient, pushes):
    await rate_member(actor, recipient)
    (await actor.client.delete(f"/likes/{recipient.user_id}")).raise_for_status()

    await rate_member(actor, recipient)

    assert len(pushes) == 1


async def test_like_from_a_member_under_review_sends_nothing(actor, recipient, pushes, update_profile):
    await update_profile(actor, is_under_review=True)

    await actor.client.put(f"/likes/{recipient.user_id}", json={"verdict": "hot"})

    assert list(pushes) == []


async def test_resent_message_notifies_once(actor, recipient, pushes):
    client_id = str(uuid4())

    for _ in range(2):
        await actor.send_message(recipient, clientId=client_id)

    assert len(pushes) == 1


async def test_resent_gift_notifies_once(actor, recipient, pushes):
    client_id = str(uuid4())

    for _ in range(2):
        await send_gift(actor, recipient, client_id=client_id)

    assert len(pushes) == 1


async def test_sender_is_not_notified(actor, recipient):
    await send_text(actor, recipient)

    assert await list_banners(actor) == []


async def test_ring_timeout_notifies_the_callee(actor, recipient, pushes, advance_clock, run_jobs):
    await place_call(actor, recipient)
    advance_clock(seconds=45)

    await run_jobs()

    assert [push.payload.kind for push in pushes] == ["incoming_call", "missed_call"]


async def test_call_ended_by_a_block_sends_no_missed_call(actor, recipient, pushes):
    await place_call(actor, recipient)

    (await recipient.client.put(f"/blocks/{actor.user_id}")).raise_for_status()

    assert [push.payload.kind for push in pushes] == ["incoming_call"]


async def test_failing_vendor_does_not_refuse_the_message(actor, recipient, stand_ins):
    stand_ins.push_sender.send_push = AsyncMock(side_effect=ConnectionError)

    message = await actor.send_message(recipient, "Delivered")

    assert message["body"] == "Delivered"


async def test_sign_out_removes_the_push_token(actor, recipient, pushes):
    (await recipient.client.delete("/auth/sessions/current")).raise_for_status()

    await send_text(actor, recipient)

    assert list(pushes) == []


async def test_token_is_reassigned_to_the_next_member_on_its_device(actor, recipient, create_member, pushes):
    await register_token(await create_member(), "phone")

    await send_text(actor, recipient)

    assert list(pushes) == []


async def test_new_token_replaces_the_token_of_its_session(actor, recipient, pushes):
    await register_token(recipient, "rotated")

    await send_text(actor, recipient)

    assert [push.token for push in pushes] == ["rotated"]


@pytest.mark.parametrize("token", ["", "two words", "a\x00", "a" * 1025])
async def test_malformed_token_is_refused(recipient, token):
    assert get_error_code(await register_token(recipient, token)) == "invalid_request"


async def test_each_kind_is_switched_separately(recipient):
    for kind, is_enabled in [("like", False), ("gift", False), ("gift", False), ("like", True)]:
        await set_enabled(recipient, kind, is_enabled)

    assert (await recipient.client.get("/me/notifications")).json() == {"disabledKinds": ["gift"]}
