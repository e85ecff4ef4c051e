import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import pytest

from porchlight.models.profiles import Profile
from tests.support.responses import get_error_code, get_user_ids


@pytest.fixture
def get_tier(context):
    async def read_tier(member):
        async with context.database.read() as session:
            return (await session.get_one(Profile, UUID(member.user_id))).promotion_tier

    return read_tier


async def start_promotion(member, kind):
    return await member.client.post("/promotions", json={"kind": kind})


async def test_new_member_has_both_promotions_available(member):
    overview = (await member.client.get("/promotions")).json()

    assert overview == {
        "boost": {"endsAt": None, "availableAt": None, "durationMinutes": 30, "intervalDays": 7},
        "spotlight": {"endsAt": None, "availableAt": None, "durationMinutes": 1440, "intervalDays": 7},
    }


@pytest.mark.parametrize(("kind", "duration"), [("boost", timedelta(minutes=30)), ("spotlight", timedelta(hours=24))])
async def test_promotion_runs_for_its_duration(member, context, kind, duration):
    status = (await start_promotion(member, kind)).json()[kind]

    assert abs(datetime.fromisoformat(status["endsAt"]) - context.now() - duration) < timedelta(minutes=1)


async def test_ended_promotion_is_not_running_before_the_job(member, advance_clock):
    await start_promotion(member, "boost")
    advance_clock(minutes=30)

    assert (await member.client.get("/promotions")).json()["boost"]["endsAt"] is None


async def test_refusal_states_next_free_date(member):
    expected_time = (await start_promotion(member, "boost")).json()["boost"]["availableAt"]

    response = await start_promotion(member, "boost")

    assert (response.status_code, get_error_code(response)) == (429, "promotion_limit_reached")
    assert response.json()["error"]["details"]["availableAt"] == expected_time


@pytest.mark.parametrize(
    ("is_upgraded", "kind", "interval_days"),
    [(False, "boost", 7), (False, "spotlight", 7), (True, "boost", 1), (True, "spotlight", 7)],
)
async def test_allowance_resets_after_its_interval(create_member, advance_clock, is_upgraded, kind, interval_days):
    member = await create_member(is_upgraded=is_upgraded)
    await start_promotion(member, kind)

    advance_clock(days=interval_days, minutes=-1)
    early_response = await start_promotion(member, kind)
    advance_clock(minutes=1)
    due_response = await start_promotion(member, kind)

    assert (early_response.status_code, due_response.status_code) == (429, 200)


async def test_concurrent_requests_start_one_promotion(member):
    responses = await asyncio.gather(*(start_promotion(member, "boost") for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429, 429]


async def test_hidden_profile_is_refused_and_keeps_its_allowance(create_member):
    member = await create_member(is_upgraded=True, hide_profile=True)

    response = await start_promotion(member, "spotlight")

    assert get_error_code(response) == "profile_hidden"
    assert (await member.client.get("/promotions")).json()["spotlight"]["availableAt"] is None


async def test_profile_under_review_is_refused(member, update_profile):
    await update_profile(member, is_under_review=True)

    assert get_error_code(await start_promotion(member, "boost")) == "profile_under_review"


async def test_job_clears_ended_promotion(member, advance_clock, run_jobs, get_tier):
    await start_promotion(member, "boost")
    advance_clock(minutes=30)

    await run_jobs()

    assert await get_tier(member) == 0


@pytest.mark.parametrize("kinds", [("boost", "spotlight"), ("spotlight", "boost")])
async def test_spotlight_tier_remains_after_an_overlapping_boost_ends(member, advance_clock, run_jobs, get_tier, kinds):
    for kind in kinds:
        await start_promotion(member, kind)
    advance_clock(minutes=31)

    await run_jobs()

    assert await get_tier(member) == 2


async def test_boost_tier_applies_after_an_overlapping_spotlight_ends(member, advance_clock, run_jobs, get_tier):
    await start_promotion(member, "spotlight")
    advance_clock(hours=23, minutes=50)
    await start_promotion(member, "boost")
    advance_clock(minutes=10)

    await run_jobs()

    assert await get_tier(member) == 1


async def test_discover_ranks_spotlight_then_boost_then_activity(member, create_member):
    active_member, boosted_member, spotlight_member = [
        await create_member(inactive_minutes=minute_count) for minute_count in (0, 2, 4)
    ]
    await start_promotion(boosted_member, "boost")
    await start_promotion(spotlight_member, "spotlight")

    response = await member.client.post("/discover/search")

    assert get_user_ids(response) == [spotlight_member.user_id, boosted_member.user_id, active_member.user_id]
