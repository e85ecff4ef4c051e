from uuid import UUID

import pytest

from porchlight.models.city import CityBubble
from porchlight.policies.chatrooms import ROOM_MESSAGE_QUOTA
from porchlight.policies.city import CHAT_RADIUS_METERS, MAX_BUBBLE_LENGTH
from tests.support.city import join_city, send_bubble, wait_for_members


@pytest.fixture
async def sender(create_member):
    return await create_member(is_upgraded=True)


@pytest.fixture
async def sender_socket(sender):
    return await join_city(sender, x=0, z=0)


@pytest.fixture
def join_listener(create_member, sender, sender_socket):
    """A function that returns a second member and their socket, `distance` metres from the sender."""

    async def join_at_distance(distance):
        listener = await create_member(is_upgraded=True)
        socket = await join_city(listener, x=distance, z=0)
        await wait_for_members(socket, sender)
        return listener, socket

    return join_at_distance


async def test_bubble_reaches_a_member_at_the_chat_radius(sender, sender_socket, join_listener):
    _, socket = await join_listener(CHAT_RADIUS_METERS)

    acknowledgement = await send_bubble(sender_socket, "<b>Howdy</b>")

    assert acknowledgement["clientId"] is not None
    assert await socket.receive("city.bubble") == {
        "type": "city.bubble",
        "bubbleId": acknowledgement["bubbleId"],
        "senderId": sender.user_id,
        "body": "<b>Howdy</b>",
        "clientId": None,
    }


async def test_bubble_does_not_reach_a_distant_member(sender_socket, join_listener):
    _, socket = await join_listener(CHAT_RADIUS_METERS + 0.1)

    await send_bubble(sender_socket)

    assert await socket.drain("city.bubble") == []


async def test_bubble_does_not_reach_a_member_who_has_just_blocked(sender, sender_socket, join_listener, create_block):
    listener, socket = await join_listener(1)
    await create_block(listener, sender)

    await send_bubble(sender_socket)

    assert await socket.drain("city.bubble") == []


@pytest.mark.parametrize("body", ["  ", "a" * (MAX_BUBBLE_LENGTH + 1), "a\x00b"], ids=["blank", "long", "control"])
async def test_invalid_body_is_refused(sender_socket, body):
    assert (await send_bubble(sender_socket, body))["error"]["code"] == "invalid_request"


async def test_profile_under_review_cannot_write(sender, sender_socket, update_profile):
    await update_profile(sender, is_under_review=True)

    assert (await send_bubble(sender_socket))["error"]["code"] == "profile_under_review"


async def test_bubble_can_be_reported_by_its_listener(sender_socket, join_listener):
    listener, _ = await join_listener(1)
    bubble_id = (await send_bubble(sender_socket))["bubbleId"]

    response = await listener.client.post(
        "/reports", json={"targetType": "cityBubble", "targetId": bubble_id, "reason": "harassment"}
    )

    assert response.is_success


async def test_bubble_above_the_quota_is_refused_with_its_available_time(sender_socket):
    for _ in range(ROOM_MESSAGE_QUOTA.count):
        assert (await send_bubble(sender_socket))["type"] == "city.bubble"

    refusal = await send_bubble(sender_socket)

    assert refusal["status"] == 429
    assert refusal["error"]["details"]["availableAt"] is not None


@pytest.mark.parametrize(("age_hours", "is_stored"), [(23, True), (24, False)])
async def test_bubble_is_stored_for_a_day(sender_socket, advance_clock, run_jobs, context, age_hours, is_stored):
    bubble_id = UUID((await send_bubble(sender_socket))["bubbleId"])

    advance_clock(hours=age_hours)
    await run_jobs()

    async with context.database.read() as session:
        assert (await session.get(CityBubble, bubble_id) is not None) == is_stored
