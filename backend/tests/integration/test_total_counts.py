"""A total has one plan for short lists and one for long lists, so each test runs with both lengths."""

import pytest
from sqlalchemy import update

from benchmarks import activity
from benchmarks.members import get_member_id
from benchmarks.population import insert_population
from porchlight.models.blocks import Block
from porchlight.models.profiles import Profile
from porchlight.models.users import User
from porchlight.modules.visibility.totals import LONG_LIST_ROW_COUNT
from tests.support.members import create_client

VIEWER_ID, CONTACT_ID, OTHER_CONTACT_ID = map(get_member_id, (1, 2, 3))
TOTAL_FIELDS_BY_PATH = {
    "/likes/received": "totalCount",
    "/visits": "totalCount",
    "/gifts/received": "totalCount",
    "/conversations": "totalUnreadCount",
}


@pytest.fixture(params=[LONG_LIST_ROW_COUNT // 2, LONG_LIST_ROW_COUNT * 2])
def contact_count(request):
    return request.param


@pytest.fixture
async def popular_client(context, anonymous_client, server_url, contact_count):
    """The client of a member with `contact_count` likes, visits, gifts and unread conversations."""
    pairs = f"SELECT 1, * FROM generate_series(2, {contact_count + 1})"
    async with context.database.begin() as session:
        await insert_population(session, contact_count + 1, context.now())
        await activity.insert_received_likes(session, pairs)
        await activity.insert_visits(session, pairs)
        await activity.insert_gifts(session, pairs)
        await activity.insert_conversations(session, pairs, message_count=1)
    response = await anonymous_client.post("/dev/sessions", json={"userId": str(VIEWER_ID)})
    async with create_client(server_url, response.json()["token"]) as client:
        yield client


async def get_totals(client):
    return {path: (await client.get(path)).json()[field] for path, field in TOTAL_FIELDS_BY_PATH.items()}


async def test_totals_cover_every_page(popular_client, contact_count):
    assert await get_totals(popular_client) == dict.fromkeys(TOTAL_FIELDS_BY_PATH, contact_count)


async def test_totals_omit_blocks_in_both_directions(popular_client, contact_count, insert_rows, context):
    await insert_rows(
        Block(blocker_id=VIEWER_ID, blocked_id=CONTACT_ID, created_at=context.now()),
        Block(blocker_id=OTHER_CONTACT_ID, blocked_id=VIEWER_ID, created_at=context.now()),
    )

    assert await get_totals(popular_client) == dict.fromkeys(TOTAL_FIELDS_BY_PATH, contact_count - 2)


async def test_totals_omit_a_suspended_member(popular_client, contact_count, execute_statement):
    await execute_statement(update(User).where(User.id == CONTACT_ID).values(suspension_reason="spam"))

    assert await get_totals(popular_client) == dict.fromkeys(TOTAL_FIELDS_BY_PATH, contact_count - 1)


async def test_only_the_inbox_counts_a_member_under_review(popular_client, contact_count, execute_statement):
    await execute_statement(update(Profile).where(Profile.user_id == CONTACT_ID).values(is_under_review=True))

    expected_totals = dict.fromkeys(TOTAL_FIELDS_BY_PATH, contact_count - 1) | {"/conversations": contact_count}
    assert await get_totals(popular_client) == expected_totals
