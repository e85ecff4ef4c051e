import asyncio
from datetime import date

import pytest

from tests.support.reports import create_report, create_reports, get_report
from tests.support.responses import get_items
from tests.support.rooms import join_room, list_room_ids, send_room_message


@pytest.fixture
async def author(create_member):
    return await create_member(display_name="Victor", photos=["man-01", "scene-01"])


async def get_statuses(context, report_ids):
    return [(await get_report(context, report_id)).status for report_id in report_ids]


async def test_dismissal_closes_the_targets_reports_and_restores_it(context, moderator, create_member, author):
    report_ids = await create_reports(create_member, "profile", author.user_id)

    await moderator.decide(report_ids[0], "dismiss")

    assert await get_statuses(context, report_ids) == ["dismissed"] * 3
    assert not (await author.get_profile())["isUnderReview"]


async def test_dismissed_reporters_cannot_hide_the_target_again(moderator, create_member, author):
    reporters = [await create_member() for _ in range(3)]
    report_ids = [await create_report(member, "profile", author.user_id) for member in reporters]
    await moderator.decide(report_ids[0], "dismiss")

    for member in reporters:
        await create_report(member, "profile", author.user_id)

    assert not (await author.get_profile())["isUnderReview"]


async def test_dismissal_keeps_content_that_a_moderator_hid(moderator, create_member, author):
    await moderator.act_on(author, "hide")
    report_ids = await create_reports(create_member, "profile", author.user_id)

    await moderator.decide(report_ids[0], "dismiss")

    assert (await author.get_profile())["isUnderReview"]


async def test_hiding_a_message_is_announced_without_its_body(moderator, author, reporter):
    report_id = await create_report(reporter, "message", (await author.send_message(reporter, "Insult"))["id"])
    socket = await reporter.connect()

    await moderator.decide(report_id, "hide")

    [event] = await socket.drain("message.updated")
    assert (event["message"]["isHidden"], event["message"]["body"]) == (True, "")


async def test_hidden_message_can_be_restored_from_its_report(moderator, author, reporter):
    report_id = await create_report(reporter, "message", (await author.send_message(reporter, "Harmless"))["id"])
    await moderator.decide(report_id, "hide")

    await moderator.decide(report_id, "restore")

    [conversation] = get_items(await reporter.client.get("/conversations"))
    assert conversation["lastMessage"]["body"] == "Harmless"


async def test_hiding_a_room_message_is_announced_to_the_room(moderator, author, reporter):
    room_id = (await list_room_ids(author))[0]
    await join_room(reporter, room_id)
    await join_room(author, room_id)
    message = await send_room_message(author, room_id)

    await moderator.decide(await create_report(reporter, "roomMessage", message["id"]), "hide")

    [event] = await (await reporter.get_socket()).drain("room.message_removed")
    assert event["messageId"] == message["id"]


async def test_hiding_and_restoring_a_photo_are_announced(moderator, author, reporter):
    photo_key = await author.get_photo_key()
    socket = await reporter.connect()

    await moderator.act_on(author, "hide", photo_key=photo_key)
    await moderator.act_on(author, "restore", photo_key=photo_key)

    assert [event["isHidden"] for event in await socket.drain("photo.updated")] == [True, False]


async def test_two_moderators_cannot_decide_one_report_twice(create_moderator, author, reporter):
    first_moderator, second_moderator = await create_moderator(), await create_moderator()
    report_id = await create_report(reporter, "profile", author.user_id)

    responses = await asyncio.gather(
        first_moderator.decide(report_id, "dismiss"), second_moderator.decide(report_id, "hide")
    )

    assert sorted(response.status_code for response in responses) == [303, 409]
    assert "1 action ·" in await first_moderator.get_text("/audit")


async def test_decision_without_a_reason_is_refused(context, moderator, author, reporter):
    report_id = await create_report(reporter, "profile", author.user_id)

    response = await moderator.decide(report_id, "dismiss", reason="  ")

    assert (response.status_code, await get_statuses(context, [report_id])) == (422, ["open"])
    assert "This is required." in response.text


async def test_refused_form_keeps_its_input(moderator, author):
    response = await moderator.act_on(author, "suspend", reason="A long explanation")

    assert response.status_code == 422
    assert "A long explanation</textarea>" in response.text


async def test_decision_redirects_to_the_next_report(moderator, create_member, author, reporter):
    first_id = await create_report(reporter, "profile", author.user_id)
    second_id = await create_report(reporter, "profile", (await create_member()).user_id)

    response = await moderator.decide(first_id, "dismiss")

    assert response.headers["location"] == f"/backoffice/reports/{second_id}?done=dismiss"


async def test_audit_log_records_moderator_action_target_and_reason(moderator, author, reporter):
    await moderator.decide(await create_report(reporter, "profile", author.user_id), "hide", reason="Stock photos")

    text = await moderator.get_text("/audit")

    assert all(
        expected in text for expected in ("margaret@example.com", "Hid: profile", "Victor", "Stock photos", " UTC")
    )


async def test_birth_date_correction_reaches_the_profile(moderator, author):
    await moderator.act_on(author, "correct_birth_date", birth_date="1980-02-29")

    assert (await author.get_profile())["birthDate"] == "1980-02-29"


async def test_underage_birth_date_correction_is_refused(context, moderator, author):
    birth_date = date(context.now().year - 17, 1, 1).isoformat()

    response = await moderator.act_on(author, "correct_birth_date", birth_date=birth_date)

    assert response.status_code == 422
    assert (await author.get_profile())["birthDate"] != birth_date
