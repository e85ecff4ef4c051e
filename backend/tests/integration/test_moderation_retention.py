import pytest
from sqlalchemy import func, select

from porchlight.models.moderation import RetainedIdentity
from porchlight.models.reports import SnapshotImage
from tests.support.images import create_upload
from tests.support.reports import create_report, get_report
from tests.support.responses import get_items


@pytest.fixture
async def offender(create_member):
    return await create_member(bio="Reported bio")


async def count_rows(context, model):
    async with context.database.read() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_snapshot_and_its_image_are_retained_after_deletion(moderator, offender, reporter):
    photo_key = await offender.get_photo_key()
    expected_image = (await reporter.client.get(f"/media/{photo_key}")).content
    report_id = await create_report(reporter, "profile", offender.user_id)

    await offender.delete_account()

    assert "Reported bio" in await moderator.get_text(f"/reports/{report_id}")
    assert (await moderator.get(f"/reports/{report_id}/images/{photo_key}")).content == expected_image


async def test_reported_message_image_is_retained_after_deletion(moderator, subscriber, reporter):
    key = await create_upload(subscriber)
    message = await subscriber.send_message(reporter, "", kind="image", mediaKey=key)
    expected_image = (await reporter.client.get(f"/media/{key}")).content
    report_id = await create_report(reporter, "message", message["id"])

    await subscriber.delete_account()

    assert (await moderator.get(f"/reports/{report_id}/images/{key}")).content == expected_image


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
    retained_values = [report.snapshot, report.note, await count_rows(context, SnapshotImage)]
    assert [bool(item) for item in retained_values] == [is_kept] * 3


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
