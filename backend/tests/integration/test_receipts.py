import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from dev.fake_store import PLAN_DAYS
from porchlight.adapters.factory import create_adapters
from porchlight.policies.subscriptions import VERIFICATION_QUOTA
from tests.support.responses import get_error_code
from tests.support.store import apply_store_action, buy_plan, get_entitlement, get_period_end, submit_receipt


@pytest.fixture
async def free_member(create_member):
    return await create_member()


@pytest.fixture
async def subscriber(create_member):
    """A member on the first day of a 30-day period."""
    return await create_member(is_upgraded=True)


@pytest.mark.parametrize(("plan", "day_count"), PLAN_DAYS.items())
async def test_receipt_activates_its_plan(free_member, context, plan, day_count):
    me = (await submit_receipt(free_member, await buy_plan(free_member, plan))).json()

    assert (me["isUpgraded"], me["subscription"]["status"], me["subscription"]["plan"]) == (True, "active", plan)
    assert abs(await get_period_end(free_member) - context.now() - timedelta(days=day_count)) < timedelta(minutes=1)


async def test_purchase_reaches_other_devices(free_member):
    socket = await free_member.connect()

    await submit_receipt(free_member, await buy_plan(free_member))

    assert len(await socket.drain("me.updated")) == 1


async def test_repeated_receipt_adds_no_time(free_member):
    receipt = await buy_plan(free_member)
    await submit_receipt(free_member, receipt)
    expected_period_end = await get_period_end(free_member)

    response = await submit_receipt(free_member, receipt)

    assert response.status_code == 200
    assert await get_period_end(free_member) == expected_period_end


async def test_forged_receipt_is_refused(free_member):
    response = await submit_receipt(free_member, await buy_plan(free_member) + "x")

    assert (response.status_code, get_error_code(response)) == (422, "receipt_invalid")
    assert await get_entitlement(free_member) == (False, None)


@pytest.mark.parametrize("body", [{}, {"receipt": ""}, {"receipt": "a\x00"}, {"receipt": "a", "plan": "m12"}])
async def test_malformed_submission_is_refused(free_member, body):
    response = await free_member.client.post("/subscriptions", json=body)

    assert get_error_code(response) == "invalid_request"


async def test_production_verifier_accepts_no_receipt(free_member, context, settings):
    context.adapters = replace(context.adapters, receipt_verifier=create_adapters(settings).receipt_verifier)

    response = await submit_receipt(free_member, await buy_plan(free_member))

    assert get_error_code(response) == "receipt_invalid"


async def test_receipt_of_another_member_is_refused(free_member, create_member):
    owner = await create_member()
    receipt = await buy_plan(owner)
    await submit_receipt(owner, receipt)

    response = await submit_receipt(free_member, receipt)

    assert (response.status_code, get_error_code(response)) == (409, "receipt_in_use")
    assert await get_entitlement(free_member) == (False, None)
    assert await get_entitlement(owner) == (True, "active")


async def test_shorter_purchase_of_another_member_is_refused(subscriber, free_member):
    receipt = await buy_plan(free_member, "d7")
    await submit_receipt(free_member, receipt)

    assert get_error_code(await submit_receipt(subscriber, receipt)) == "receipt_in_use"


async def test_concurrent_submissions_of_one_receipt_upgrade_one_member(free_member, create_member):
    members = [free_member, await create_member(), await create_member()]
    receipt = await buy_plan(free_member)

    responses = await asyncio.gather(*(submit_receipt(member, receipt) for member in members))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_receipt_of_refunded_purchase_is_refused(free_member):
    receipt = await buy_plan(free_member)
    await apply_store_action(free_member, "refund")

    response = await submit_receipt(free_member, receipt)

    assert get_error_code(response) == "receipt_expired"


async def test_old_receipt_does_not_undo_a_refund(free_member):
    receipt = await buy_plan(free_member)
    await submit_receipt(free_member, receipt)
    await apply_store_action(free_member, "refund")

    await submit_receipt(free_member, receipt)

    assert await get_entitlement(free_member) == (False, "expired")


async def test_shorter_purchase_does_not_replace_a_longer_one(subscriber, free_member):
    await submit_receipt(subscriber, await buy_plan(free_member, "d7"))

    assert (await subscriber.get_me())["subscription"]["plan"] == "m1"


async def test_longer_purchase_replaces_a_shorter_one(subscriber, free_member):
    await submit_receipt(subscriber, await buy_plan(free_member, "m12"))

    assert (await subscriber.get_me())["subscription"]["plan"] == "m12"


async def test_unavailable_store_asks_for_a_retry(free_member, stand_ins):
    receipt = await buy_plan(free_member)
    stand_ins.store.is_available = False

    response = await submit_receipt(free_member, receipt)

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


async def test_receipt_guessing_is_rate_limited(free_member):
    for index in range(VERIFICATION_QUOTA.count):
        await submit_receipt(free_member, f"guess-{index}")

    assert get_error_code(await submit_receipt(free_member, "guess")) == "rate_limited"
