from datetime import datetime

import pytest

from porchlight.policies.quotas import DAY, MINUTE
from porchlight.policies.request_limits import PROFILE_READ_QUOTAS, SEARCH_PAGE_QUOTAS
from tests.support.responses import get_error_code

SEARCH_PATHS = ["/discover/search", "/swipe/candidates"]
WINDOW_IDS = ["minute", "day"]


@pytest.fixture
def consume_all_but_one_use(context):
    async def consume_quota(name, quota, member):
        for _ in range(quota.count - 1):
            await context.rate_limiter.consume(name, quota, member.user_id)

    return consume_quota


@pytest.mark.parametrize("quota", SEARCH_PAGE_QUOTAS, ids=WINDOW_IDS)
@pytest.mark.parametrize("paths", [SEARCH_PATHS, SEARCH_PATHS[::-1]])
async def test_discover_and_swipe_share_each_page_quota(create_member, consume_all_but_one_use, quota, paths):
    viewer = await create_member()
    await consume_all_but_one_use("search_page", quota, viewer)

    responses = [await viewer.client.post(path, json={}) for path in paths]

    assert [response.status_code for response in responses] == [200, 429]
    assert get_error_code(responses[1]) == "rate_limited"


@pytest.mark.parametrize("quota", PROFILE_READ_QUOTAS, ids=WINDOW_IDS)
async def test_profile_read_over_quota_is_refused(create_member, consume_all_but_one_use, quota):
    viewer, member = await create_member(), await create_member()
    await consume_all_but_one_use("profile_read", quota, viewer)

    responses = [await viewer.client.get(f"/profiles/{member.user_id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


async def test_daily_refusal_has_its_available_time(create_member, consume_all_but_one_use, context):
    viewer = await create_member()
    await consume_all_but_one_use("search_page", SEARCH_PAGE_QUOTAS[1], viewer)
    await viewer.client.post("/discover/search", json={})

    error = (await viewer.client.post("/discover/search", json={})).json()["error"]

    remaining_time = datetime.fromisoformat(error["details"]["availableAt"]) - context.now()
    assert abs(DAY - remaining_time) < 5 * MINUTE


async def test_exhausted_search_quota_does_not_affect_the_inbox(viewer, consume_all_but_one_use):
    await consume_all_but_one_use("search_page", SEARCH_PAGE_QUOTAS[1], viewer)
    await viewer.client.post("/discover/search", json={})

    assert (await viewer.client.get("/conversations")).status_code == 200


async def test_quota_is_per_member(create_member, consume_all_but_one_use):
    other_member, viewer = await create_member(), await create_member()
    await consume_all_but_one_use("search_page", SEARCH_PAGE_QUOTAS[0], other_member)
    await other_member.client.post("/discover/search", json={})

    assert (await viewer.client.post("/discover/search", json={})).status_code == 200
