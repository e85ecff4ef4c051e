import pytest

from benchmarks import activity
from benchmarks.members import get_member_id
from benchmarks.population import insert_population
from tests.support.members import create_client

CONTACT_COUNT = 120
PAIRS = f"SELECT 1, * FROM generate_series(2, {CONTACT_COUNT + 1})"


@pytest.fixture
async def popular_client(context, anonymous_client, server_url):
    """The client of a member with `CONTACT_COUNT` likes, visits, gifts and unread conversations."""
    async with context.database.begin() as session:
        await insert_population(session, CONTACT_COUNT + 1, context.now())
        await activity.insert_received_likes(session, PAIRS)
        await activity.insert_visits(session, PAIRS)
        await activity.insert_gifts(session, PAIRS)
        await activity.insert_conversations(session, PAIRS, message_count=1)
    response = await anonymous_client.post("/dev/sessions", json={"userId": str(get_member_id(1))})
    async with create_client(server_url, response.json()["token"]) as client:
        yield client


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/likes/received", "totalCount"),
        ("/visits", "totalCount"),
        ("/gifts/received", "totalCount"),
        ("/conversations", "totalUnreadCount"),
    ],
)
async def test_count_covers_every_page(popular_client, path, field):
    assert (await popular_client.get(path)).json()[field] == CONTACT_COUNT
