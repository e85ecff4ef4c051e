import asyncio
from uuid import uuid4

import pytest

from porchlight.policies.moderation import REPORT_QUOTA
from tests.support.city import join_city, send_bubble
from tests.support.reports import create_report, create_reports, get_report, send_report
from tests.support.responses import get_error_code
from tests.support.rooms import join_room, list_room_ids, send_room_message


@pytest.fixture
async def reporter(create_member):
    return await create_member(is_upgraded=True)


@pytest.fixture
async def author(create_member):
    return await create_member(bio="Original bio", photos=["man-01", "scene-01"], geohash5="dn6m9", is_upgraded=True)


async def get_snapshot_bodies(context, report_id):
    return [message["body"] for message in (await get_report(context, report_id)).snapshot["messages"]]


async def test_profile_snapshot_holds_the_content_but_no_location_or_birth_date(context, reporter, author):
    profile = await author.get_profile()

    snapshot = (await get_report(context, await create_report(reporter, "profile", author.user_id))).snapshot

    assert (snapshot["profile"]["bio"], snapshot["photo_keys"]) == ("Original bio", profile["photoKeys"])
    assert "dn6m9" not in str(snapshot)
    assert profile["birthDate"] not in str(snapshot)


async def test_message_snapshot_holds_three_neighbors_on_each_side(context, reporter, author):
    messages = [await author.send_message(reporter, str(index)) for index in range(9)]

    report_id = await create_report(reporter, "message", messages[4]["id"])

    assert await get_snapshot_bodies(context, report_id) == list("1234567")


async def test_room_message_snapshot_holds_three_neighbors_on_each_side(context, reporter, author):
    room_id = (await list_room_ids(author))[0]
    await join_room(author, room_id)
    messages = [await send_room_message(author, room_id, str(index)) for index in range(9)]

    report_id = await create_report(reporter, "roomMessage", messages[4]["id"])

    assert await get_snapshot_bodies(context, report_id) == list("1234567")


async def test_city_bubble_is_reportable(context, reporter, author):
    event = await send_bubble(await join_city(author), "Rude words")

    report_id = await create_report(reporter, "cityBubble", event["bubbleId"])

    assert await get_snapshot_bodies(context, report_id) == ["Rude words"]


async def test_only_the_recipient_can_report_a_direct_message(create_member, reporter, author):
    message = await author.send_message(reporter)

    responses = [await send_report(member, "message", message["id"]) for member in (author, await create_member())]

    assert [response.status_code for response in responses] == [404, 404]


async def test_author_who_blocked_first_can_be_reported(reporter, author, create_block):
    message = await author.send_message(reporter)
    await create_block(author, reporter)

    response = await send_report(reporter, "message", message["id"])

    assert response.json()["status"] == "open"


async def test_hidden_profile_can_be_reported(reporter, author, update_profile):
    await update_profile(author, hide_profile=True)

    assert (await send_report(reporter, "profile", author.user_id)).json()["status"] == "open"


@pytest.mark.parametrize("target_type", ["profile", "photo", "message", "roomMessage", "cityBubble"])
async def test_unknown_target_is_not_found(reporter, target_type):
    assert (await send_report(reporter, target_type, str(uuid4()))).status_code == 404


async def test_note_above_500_code_points_is_refused(reporter, author):
    oversized_response = await send_report(reporter, "profile", author.user_id, note="🙂" * 501)
    max_length_response = await send_report(reporter, "profile", author.user_id, note="🙂" * 500)

    assert (oversized_response.status_code, max_length_response.status_code) == (422, 200)


async def test_concurrent_retries_store_one_report(reporter, author):
    report_ids = await asyncio.gather(*(create_report(reporter, "profile", author.user_id) for _ in range(3)))

    assert len(set(report_ids)) == 1


async def test_second_open_report_on_a_target_is_refused(reporter, author):
    await create_report(reporter, "profile", author.user_id, "nudity")

    response = await send_report(reporter, "profile", author.user_id, "harassment")

    assert get_error_code(response) == "already_reported"


async def test_report_21_of_a_day_is_refused_with_its_available_time(reporter, author):
    for _ in range(REPORT_QUOTA.count):
        await create_report(reporter, "message", (await author.send_message(reporter))["id"])

    error = (await send_report(reporter, "profile", author.user_id)).json()["error"]

    assert error["code"] == "report_limit_reached"
    assert error["details"]["availableAt"] is not None


async def test_two_reporters_hide_nothing(create_member, author):
    await create_reports(create_member, "profile", author.user_id, count=2)

    assert not (await author.get_profile())["isUnderReview"]


async def test_three_concurrent_reporters_hide_a_profile(create_member, reporter, author):
    reporters = [await create_member() for _ in range(3)]

    await asyncio.gather(*(create_report(member, "profile", author.user_id) for member in reporters))

    assert (await author.get_profile())["isUnderReview"]
    assert (await reporter.client.get(f"/conversations/with/{author.user_id}")).status_code == 404


async def test_three_reporters_hide_only_the_reported_photo(create_member, reporter, author):
    photo_keys = (await author.get_profile())["photoKeys"]

    await create_reports(create_member, "photo", photo_keys[0])

    assert [(await reporter.client.get(f"/media/{key}")).status_code for key in photo_keys] == [404, 200]
    assert (await author.get_profile())["hiddenPhotoKeys"] == photo_keys[:1]


async def test_auto_hide_is_announced_to_other_members(create_member, reporter, author):
    socket = await reporter.connect()

    await create_reports(create_member, "profile", author.user_id)

    assert await socket.drain("member.removed") == [
        {"type": "member.removed", "userId": author.user_id, "scope": "profile"}
    ]


async def test_auto_hide_reaches_its_owner_as_an_update_only(create_member, author):
    socket = await author.connect()

    await create_reports(create_member, "profile", author.user_id)

    assert (len(await socket.drain("me.updated")), await socket.drain("member.removed")) == (1, [])


async def test_auto_hide_is_not_announced_to_a_blocked_member(create_member, reporter, author, create_block):
    await create_block(author, reporter)
    socket = await reporter.connect()

    await create_reports(create_member, "profile", author.user_id)

    assert await socket.drain("member.removed") == []


async def test_auto_hide_of_a_hidden_profile_is_announced_to_its_contacts_only(create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)
    contact, stranger = await create_member(), await create_member()
    await hidden_member.send_message(contact)
    sockets = [await contact.connect(), await stranger.connect()]

    await create_reports(create_member, "profile", hidden_member.user_id)

    assert [len(await socket.drain("member.removed")) for socket in sockets] == [1, 0]
