import pytest

from tests.support.reports import create_report, get_report
from tests.support.responses import get_items
from tests.support.rooms import join_room, list_room_ids, send_room_message


@pytest.fixture
async def offender(create_member):
    return await create_member(display_name="Victor")


async def test_suspension_revokes_tokens(moderator, offender):
    await moderator.suspend(offender)

    assert (await offender.client.get("/me")).status_code == 401


async def test_suspension_closes_sockets(moderator, offender):
    socket = await offender.connect()

    await moderator.suspend(offender)

    assert await socket.wait_for_close_code() == 4401


async def test_suspended_member_sees_the_category_but_not_the_moderators_reason(moderator, offender):
    await moderator.suspend(offender, "nudity", reason="Internal note")
    await offender.sign_in_again()

    account = await offender.get_me()

    assert (account["status"], account["suspensionReason"]) == ("suspended", "nudity")
    assert "Internal note" not in str(account)


async def test_suspended_member_gets_the_support_address(offender, mark_suspended, settings):
    await mark_suspended(offender)

    assert (await offender.get_me())["supportEmail"] == settings.support_email


async def test_suspended_member_can_sign_out(offender, mark_suspended):
    await mark_suspended(offender)

    await offender.client.delete("/auth/sessions/current")

    assert (await offender.client.get("/me")).status_code == 401


async def test_suspended_member_is_removed_from_a_contacts_inbox(moderator, offender, other_member):
    await offender.send_message(other_member)
    socket = await other_member.connect()

    await moderator.suspend(offender)

    [event] = await socket.drain("member.removed")
    assert (event["userId"], event["scope"]) == (offender.user_id, "everywhere")
    assert get_items(await other_member.client.get("/conversations")) == []


@pytest.mark.parametrize(("options", "expected_status"), [({"closes_all_reports": "on"}, "actioned"), ({}, "open")])
async def test_suspension_can_close_the_members_other_reports(
    context, moderator, offender, other_member, options, expected_status
):
    report_id = await create_report(other_member, "profile", offender.user_id)
    other_report_id = await create_report(other_member, "message", (await offender.send_message(other_member))["id"])

    await moderator.decide(report_id, "suspend", suspension_reason="spam", **options)

    assert (await get_report(context, report_id)).status == "actioned"
    assert (await get_report(context, other_report_id)).status == expected_status


async def test_hidden_room_messages_stay_hidden_after_reinstatement(moderator, offender, other_member):
    room_id = (await list_room_ids(offender))[0]
    await join_room(offender, room_id)
    await send_room_message(offender, room_id)

    await moderator.suspend(offender, hides_room_messages="on")
    await moderator.act_on(offender, "reinstate")

    assert get_items(await other_member.client.get(f"/chatrooms/{room_id}/messages")) == []


async def test_reinstated_member_can_write_again(moderator, offender, other_member):
    await moderator.suspend(offender)
    await moderator.act_on(offender, "reinstate")
    await offender.sign_in_again()

    assert (await offender.send_message(other_member, "I am back"))["body"] == "I am back"


async def test_scam_suspension_warns_correspondents_only(moderator, create_member, offender, other_member):
    stranger = await create_member()
    await offender.send_message(other_member)
    socket = await other_member.connect()

    await moderator.suspend(offender, "scam")

    assert len(await socket.drain("scam_warning.new")) == 1
    assert [item["displayName"] for item in get_items(await other_member.client.get("/scam-warnings"))] == ["Victor"]
    assert get_items(await stranger.client.get("/scam-warnings")) == []


async def test_other_suspensions_warn_nobody(moderator, offender, other_member):
    await offender.send_message(other_member)

    await moderator.suspend(offender, "harassment")

    assert get_items(await other_member.client.get("/scam-warnings")) == []


async def test_only_its_recipient_acknowledges_a_warning(moderator, create_member, offender, other_member):
    await offender.send_message(other_member)
    await moderator.suspend(offender, "scam")
    [warning] = get_items(await other_member.client.get("/scam-warnings"))

    remaining_counts = []
    for member in (await create_member(), other_member):
        await member.client.delete(f"/scam-warnings/{warning['id']}")
        remaining_counts.append(len(get_items(await other_member.client.get("/scam-warnings"))))

    assert remaining_counts == [1, 0]


async def test_reinstatement_withdraws_unread_warnings(moderator, offender, other_member):
    await offender.send_message(other_member)
    await moderator.suspend(offender, "scam")

    await moderator.act_on(offender, "reinstate")

    assert get_items(await other_member.client.get("/scam-warnings")) == []
