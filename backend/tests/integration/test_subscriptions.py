from datetime import timedelta

import pytest

from tests.support.store import apply_store_action, buy_plan, get_entitlement, get_period_end, submit_receipt


async def test_job_records_renewal_before_period_end(subscriber, advance_clock, run_jobs):
    first_period_end = await get_period_end(subscriber)
    advance_clock(days=29, hours=23, minutes=1)

    await run_jobs()

    assert await get_period_end(subscriber) == first_period_end + timedelta(days=30)


async def test_late_job_does_not_extend_entitlement(subscriber, advance_clock):
    advance_clock(days=30)

    assert (await subscriber.get_me())["isUpgraded"] is False


async def test_job_retries_after_store_outage(subscriber, stand_ins, advance_clock, run_jobs):
    advance_clock(days=30)
    stand_ins.store.is_available = False
    await run_jobs()
    stand_ins.store.is_available = True

    await run_jobs()

    assert await get_entitlement(subscriber) == (True, "active")


async def test_job_expires_purchase_that_store_does_not_know(subscriber, stand_ins, advance_clock, run_jobs):
    stand_ins.store.reset()
    advance_clock(days=30)

    await run_jobs()

    assert await get_entitlement(subscriber) == (False, "expired")


async def test_failed_renewal_moves_period_end_three_days_once(subscriber, advance_clock, run_jobs):
    paid_period_end = await get_period_end(subscriber)
    await apply_store_action(subscriber, "fail_renewal", is_server_notified=False)

    for day_count in (30, 1, 1):
        advance_clock(days=day_count)
        await run_jobs()

    assert await get_entitlement(subscriber) == (True, "grace")
    assert await get_period_end(subscriber) == paid_period_end + timedelta(days=3)


async def test_grace_expires_after_three_days(subscriber, advance_clock, run_jobs):
    await apply_store_action(subscriber, "fail_renewal")
    advance_clock(days=33)

    await run_jobs()

    assert await get_entitlement(subscriber) == (False, "expired")


async def test_payment_during_grace_reactivates(subscriber, advance_clock):
    await apply_store_action(subscriber, "fail_renewal")
    advance_clock(days=31)

    await apply_store_action(subscriber, "resume")

    assert await get_entitlement(subscriber) == (True, "active")


async def test_job_finds_payment_made_after_grace(subscriber, advance_clock, run_jobs):
    await apply_store_action(subscriber, "fail_renewal")
    advance_clock(days=34)
    await run_jobs()
    await apply_store_action(subscriber, "resume", is_server_notified=False)
    advance_clock(days=1)

    await run_jobs()

    assert await get_entitlement(subscriber) == (True, "active")


async def test_cancelling_during_grace_keeps_the_rest_of_it(subscriber, advance_clock):
    await apply_store_action(subscriber, "fail_renewal")
    advance_clock(days=31)

    await apply_store_action(subscriber, "cancel")

    assert await get_entitlement(subscriber) == (True, "cancelled")


@pytest.mark.parametrize(
    ("elapsed_time", "expected_entitlement"),
    [(timedelta(days=5, minutes=-1), (True, "cancelled")), (timedelta(days=5), (False, "expired"))],
)
async def test_cancelled_plan_lasts_until_period_end(
    subscriber, advance_clock, run_jobs, elapsed_time, expected_entitlement
):
    advance_clock(days=25)
    await apply_store_action(subscriber, "cancel")
    advance_clock(seconds=elapsed_time.total_seconds())

    await run_jobs()

    assert await get_entitlement(subscriber) == expected_entitlement


async def test_resuming_a_cancelled_plan_reactivates(subscriber):
    await apply_store_action(subscriber, "cancel")

    await apply_store_action(subscriber, "resume")

    assert await get_entitlement(subscriber) == (True, "active")


@pytest.mark.parametrize("action", ["refund", "expire"])
async def test_job_finds_ended_purchase_within_a_day(subscriber, advance_clock, run_jobs, action):
    await apply_store_action(subscriber, action, is_server_notified=False)
    socket = await subscriber.connect()
    advance_clock(days=1)

    await run_jobs()

    assert await get_entitlement(subscriber) == (False, "expired")
    assert len(await socket.drain("me.updated")) == 1


async def test_new_purchase_after_expiry_reactivates(subscriber):
    await apply_store_action(subscriber, "expire")

    await submit_receipt(subscriber, await buy_plan(subscriber, "d7"))

    assert await get_entitlement(subscriber) == (True, "active")


async def test_refresh_reads_cancellation_from_store(subscriber):
    await apply_store_action(subscriber, "cancel", is_server_notified=False)

    response = await subscriber.client.post("/subscriptions/refresh")

    assert response.json()["subscription"]["status"] == "cancelled"


async def test_refresh_without_subscription_changes_nothing(member):
    response = await member.client.post("/subscriptions/refresh")

    assert response.json()["subscription"] is None


async def test_fake_store_renews_after_a_restart(subscriber, stand_ins, context, advance_clock, run_jobs):
    stand_ins.store.reset()
    await stand_ins.store.import_subscriptions(context.database)
    advance_clock(days=30)

    await run_jobs()

    assert await get_entitlement(subscriber) == (True, "active")


async def test_purchase_that_fails_verification_does_not_stop_the_job(
    create_member, stand_ins, advance_clock, run_jobs, monkeypatch
):
    failing_member, subscriber = await create_member(is_upgraded=True), await create_member(is_upgraded=True)
    failing_tx_id = (await failing_member.client.get("/me/export")).json()["subscription"]["originalTxId"]
    find_purchase = stand_ins.store.find_purchase

    async def find_purchase_or_fail(source, original_tx_id):
        if original_tx_id == failing_tx_id:
            raise ValueError("malformed store response")
        return await find_purchase(source, original_tx_id)

    monkeypatch.setattr(stand_ins.store, "find_purchase", find_purchase_or_fail)
    monkeypatch.setattr("porchlight.jobs.reverify_subscriptions.BATCH_SIZE", 1)
    advance_clock(days=30)

    await run_jobs()
    await run_jobs()

    assert await get_entitlement(subscriber) == (True, "active")
