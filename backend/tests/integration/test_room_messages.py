from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, update

from porchlight.models.chatrooms import RoomMessage
from porchlight.models.profiles import Profile
from tests.support.responses import get_items
from tests.support.rooms import join_room, list_room_ids, send_room_message


async def get_history(member, room_id, **parameters):
    return await member.client.get(f"/chatrooms/{room_id}/messages", params=parameters)


async def get_history_bodies(member, room_id):
    return [message["body"] for message in get_items(await get_history(member, room_id))]


async def get_streamed_bodies(member):
    return [event["message"]["body"] for event in await member.sockets[0].drain("room.message")]


@pytest.fixture
async def room_id(create_member):
    return (await list_room_ids(await create_member()))[0]


@pytest.fixture
async def sender(create_member, room_id):
    member = await create_member(display_name="Wyatt")
    await join_room(member, room_id)
    return member


@pytest.fixture
async def reader(create_member, room_id):
    member = await create_member()
    await join_room(member, room_id)
    return member


async def test_message_reaches_the_room_with_its_sender(sender, reader, room_id):
    await send_room_message(sender, room_id, "<b>Howdy</b> 🤠")

    message = (await reader.sockets[0].receive("room.message"))["message"]

    assert (message["body"], message["profile"]["displayName"]) == ("<b>Howdy</b> 🤠", "Wyatt")


async def test_message_does_not_reach_another_room(sender, reader, room_id):
    await join_room(reader, (await list_room_ids(reader))[1])

    await send_room_message(sender, room_id)

    assert await get_streamed_bodies(reader) == []


async def test_sending_requires_joining(create_member, room_id):
    error_event = await send_room_message(await create_member(), room_id)

    assert error_event["error"]["code"] == "conflict"


@pytest.mark.parametrize("body", ["", "   ", "a" * 2001, "null\x00byte"], ids=["empty", "blank", "long", "control"])
async def test_invalid_body_is_refused_with_its_client_id(sender, room_id, body):
    client_id = str(uuid4())

    error_event = await send_room_message(sender, room_id, body, clientId=client_id)

    assert (error_event["error"]["code"], error_event["clientId"]) == ("invalid_request", client_id)


async def test_resend_is_acknowledged_and_stored_once(sender, room_id):
    client_id = str(uuid4())
    first_message = await send_room_message(sender, room_id, clientId=client_id)

    second_message = await send_room_message(sender, room_id, clientId=client_id)

    assert (second_message["id"], await get_history_bodies(sender, room_id)) == (first_message["id"], ["Hello"])


async def test_resend_does_not_restore_a_hidden_message(sender, room_id, execute_statement):
    client_id = str(uuid4())
    await send_room_message(sender, room_id, clientId=client_id)
    await execute_statement(update(RoomMessage).values(is_hidden=True))

    error_event = await send_room_message(sender, room_id, clientId=client_id)

    assert (error_event["error"]["code"], await get_history_bodies(sender, room_id)) == ("conflict", [])


async def exhaust_quota(sender, room_id):
    for _ in range(20):
        assert (await send_room_message(sender, room_id))["body"] == "Hello"


async def test_message_21_in_a_minute_is_refused_with_its_available_time(sender, room_id):
    await exhaust_quota(sender, room_id)

    error = (await send_room_message(sender, room_id))["error"]

    assert error["code"] == "room_message_limit_reached"
    assert error["details"]["availableAt"] is not None


async def test_quota_is_available_again_after_a_minute(sender, room_id, advance_clock):
    await exhaust_quota(sender, room_id)

    advance_clock(minutes=1)

    assert (await send_room_message(sender, room_id, "Again"))["body"] == "Again"


async def test_member_under_review_cannot_write(sender, room_id, update_profile):
    await update_profile(sender, is_under_review=True)

    assert (await send_room_message(sender, room_id))["error"]["code"] == "profile_under_review"


async def test_history_is_paged_newest_first(sender, room_id, advance_clock):
    for index in range(35):
        await send_room_message(sender, room_id, str(index))
        advance_clock(seconds=4)
        await join_room(sender, room_id)

    first_page = (await get_history(sender, room_id)).json()
    second_page = (await get_history(sender, room_id, cursor=first_page["nextCursor"])).json()

    bodies = [message["body"] for message in first_page["items"] + second_page["items"]]
    assert bodies == [str(index) for index in reversed(range(35))]


async def test_history_of_an_unknown_room_is_not_found(reader):
    assert (await get_history(reader, uuid4())).status_code == 404


async def test_block_stops_the_stream_in_both_directions(sender, reader, room_id, create_block):
    await create_block(reader, sender)

    await send_room_message(sender, room_id)
    bodies_for_blocker = await get_streamed_bodies(reader)
    await send_room_message(reader, room_id)

    assert (bodies_for_blocker, await get_streamed_bodies(sender)) == ([], [])


async def test_block_hides_earlier_messages_in_both_directions(sender, reader, room_id, create_block):
    await send_room_message(sender, room_id, "From the sender")
    await send_room_message(reader, room_id, "From the reader")

    await create_block(reader, sender)

    assert await get_history_bodies(sender, room_id) == ["From the sender"]
    assert await get_history_bodies(reader, room_id) == ["From the reader"]


async def test_message_of_a_deleted_member_has_no_profile(sender, reader, room_id, execute_statement):
    await send_room_message(sender, room_id)

    await execute_statement(delete(Profile).where(Profile.user_id == UUID(sender.user_id)))

    assert [message["profile"] for message in get_items(await get_history(reader, room_id))] == [None]
