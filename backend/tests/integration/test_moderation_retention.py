import pytest
from sqlalchemy import func, select

from porchlight.models.moderation import RetainedIdentity
from porchlight.models.reports import SnapshotImage
from tests.support.images import create_upload
from tests.support.members import PROFILE_FIELDS
from tests.support.reports import create_report, create_reports, get_report
from tests.support.responses import get_items

ADDRESS = "victor@example.com"


@pytest.fixture
async def offender(create_member):
    return await create_member(email=ADDRESS, bio="Reported bio")


async def count_rows(context, model):
    async with context.database.read() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_snapshot_and_its_image_outlive_the_account(moderator, offender, reporter):
    photo_key = await offender.get_photo_key()
    expected_image = (await reporter.client.get(f"/media/{photo_key}")).content
    report_id = await create_report(reporter, "profile", offender.user_id)

    await offender.delete_account()

    assert "Reported bio" in await moderator.get_text(f"/reports/{report_id}")
    assert (await moderator.get(f"/reports/{report_id}/images/{photo_key}")).content == expected_image


async def test_deleted_sender_can_be_reported_and_blocked(moderator, offender, reporter):
    await offender.send_message(reporter, "Parting insult")
    await offender.delete_account()

    [sender] = get_items(await reporter.client.get("/recent-senders"))
    report_id = await create_report(reporter, "message", sender["lastMessageId"])

    assert sender["displayName"] is None
    assert "Parting insult" in await moderator.get_text(f"/reports/{report_id}")
    assert (await reporter.client.put(f"/blocks/{offender.user_id}")).status_code == 204


@pytest.mark.parametrize(("day_count", "is_kept"), [(89, True), (90, False)])
async def test_snapshot_is_erased_90_days_after_the_decision(
    context, moderator, offender, reporter, advance_clock, run_jobs, day_count, is_kept
):
    report_id = await create_report(reporter, "profile", offender.user_id, note="A note")
    await moderator.decide(report_id, "dismiss")

    advance_clock(days=day_count)
    await run_jobs()

    report = await get_report(context, report_id)
    remaining = [report.snapshot, report.note, await count_rows(context, SnapshotImage)]
    assert [bool(item) for item in remaining] == [is_kept] * 3


async def test_open_report_keeps_an_image_that_an_erased_one_shared(
    context, create_moderator, offender, reporter, advance_clock, run_jobs
):
    photo_key = await offender.get_photo_key()
    erased_id = await create_report(reporter, "photo", photo_key)
    await create_report(reporter, "profile", offender.user_id)
    await (await create_moderator()).decide(erased_id, "dismiss")

    advance_clock(days=91)
    await run_jobs()

    assert await count_rows(context, SnapshotImage) == 1
    assert "snapshot was erased" in await (await create_moderator()).get_text(f"/reports/{erased_id}")


async def test_rejoining_does_not_escape_a_suspension_decided_after_deletion(moderator, offender, reporter, sign_in):
    report_id = await create_report(reporter, "profile", offender.user_id)
    await offender.delete_account()
    await moderator.decide(report_id, "suspend", suspension_reason="scam")

    me = await (await sign_in("email", ADDRESS)).get_me()

    assert (me["status"], me["suspensionReason"]) == ("suspended", "scam")


async def test_open_report_follows_the_member_who_rejoins(moderator, offender, reporter, sign_in):
    report_id = await create_report(reporter, "profile", offender.user_id)
    await offender.delete_account()
    rejoined = await sign_in("email", ADDRESS)

    await moderator.decide(report_id, "suspend", suspension_reason="spam")

    assert (await rejoined.client.get("/me")).status_code == 401


async def test_identity_hash_is_erased_when_the_last_report_is_dismissed(
    context, moderator, offender, reporter, run_jobs
):
    report_id = await create_report(reporter, "profile", offender.user_id)
    await offender.delete_account()
    await run_jobs()
    assert await count_rows(context, RetainedIdentity) == 1

    await moderator.decide(report_id, "dismiss")
    await run_jobs()

    assert await count_rows(context, RetainedIdentity) == 0


async def test_rejoining_does_not_escape_an_auto_hide(offender, create_member, sign_in):
    await create_reports(create_member, "profile", offender.user_id)
    await offender.delete_account()
    new_user = await sign_in("email", ADDRESS)
    fields = {**PROFILE_FIELDS, "photoKeys": [await create_upload(new_user)]}

    response = await new_user.client.put("/me/profile", json=fields)

    assert response.json()["profile"]["isUnderReview"] is True
