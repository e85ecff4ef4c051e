import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from dev.fake_store import PLAN_DAYS
from porchlight.adapters.factory import create_adapters
from porchlight.policies.subscriptions import VERIFICATION_QUOTA
from tests.support.responses import get_error_code
from tests.support.store import apply_store_action, buy_plan, get_entitlement, get_period_end, submit_receipt


@pytest.mark.parametrize(("plan", "day_count"), PLAN_DAYS.items())
async def test_receipt_activates_its_plan(member, context, plan, day_count):
    account = (await submit_receipt(member, await buy_plan(member, plan))).json()

    assert (account["isUpgraded"], account["subscription"]["status"], account["subscription"]["plan"]) == (
        True,
        "active",
        plan,
    )
    assert abs(await get_period_end(member) - context.now() - timedelta(days=day_count)) < timedelta(minutes=1)


async def test_purchase_reaches_other_devices(member):
    socket = await member.connect()

    await submit_receipt(member, await buy_plan(member))

    assert len(await socket.drain("me.updated")) == 1


async def test_repeated_receipt_adds_no_time(member):
    receipt = await buy_plan(member)
    await submit_receipt(member, receipt)
    expected_period_end = await get_period_end(member)

    response = await submit_receipt(member, receipt)

    assert response.status_code == 200
    assert await get_period_end(member) == expected_period_end


async def test_forged_receipt_is_refused(member):
    response = await submit_receipt(member, await buy_plan(member) + "x")

    assert (response.status_code, get_error_code(response)) == (422, "receipt_invalid")
    assert await get_entitlement(member) == (False, None)


@pytest.mark.parametrize("body", [{}, {"receipt": ""}, {"receipt": "a\x00"}, {"receipt": "a", "plan": "m12"}])
async def test_malformed_submission_is_refused(member, body):
    response = await member.client.post("/subscriptions", json=body)

    assert get_error_code(response) == "invalid_request"


async def test_production_verifier_accepts_no_receipt(member, context, settings):
    context.adapters = replace(context.adapters, receipt_verifier=create_adapters(settings).receipt_verifier)

    response = await submit_receipt(member, await buy_plan(member))

    assert get_error_code(response) == "receipt_invalid"


async def test_receipt_of_another_member_is_refused(member, create_member):
    owner = await create_member()
    receipt = await buy_plan(owner)
    await submit_receipt(owner, receipt)

    response = await submit_receipt(member, receipt)

    assert (response.status_code, get_error_code(response)) == (409, "receipt_in_use")
    assert await get_entitlement(member) == (False, None)
    assert await get_entitlement(owner) == (True, "active")


async def test_shorter_purchase_of_another_member_is_refused(subscriber, member):
    receipt = await buy_plan(member, "d7")
    await submit_receipt(member, receipt)

    assert get_error_code(await submit_receipt(subscriber, receipt)) == "receipt_in_use"


async def test_concurrent_submissions_of_one_receipt_upgrade_one_member(member, create_member):
    members = [member, await create_member(), await create_member()]
    receipt = await buy_plan(member)

    responses = await asyncio.gather(*(submit_receipt(member, receipt) for member in members))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_receipt_of_refunded_purchase_is_refused(member):
    receipt = await buy_plan(member)
    await apply_store_action(member, "refund")

    response = await submit_receipt(member, receipt)

    assert get_error_code(response) == "receipt_expired"


async def test_old_receipt_does_not_undo_a_refund(member):
    receipt = await buy_plan(member)
    await submit_receipt(member, receipt)
    await apply_store_action(member, "refund")

    await submit_receipt(member, receipt)

    assert await get_entitlement(member) == (False, "expired")


async def test_shorter_purchase_does_not_replace_a_longer_one(subscriber, member):
    await submit_receipt(subscriber, await buy_plan(member, "d7"))

    assert (await subscriber.get_me())["subscription"]["plan"] == "m1"


async def test_longer_purchase_replaces_a_shorter_one(subscriber, member):
    await submit_receipt(subscriber, await buy_plan(member, "m12"))

    assert (await subscriber.get_me())["subscription"]["plan"] == "m12"


async def test_unavailable_store_gives_a_retryable_error(member, stand_ins):
    receipt = await buy_plan(member)
    stand_ins.store.is_available = False

    response = await submit_receipt(member, receipt)

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


async def test_receipt_guessing_is_rate_limited(member):
    for index in range(VERIFICATION_QUOTA.count):
        await submit_receipt(member, f"guess-{index}")

    assert get_error_code(await submit_receipt(member, "guess")) == "rate_limited"
