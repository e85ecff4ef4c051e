import asyncio

from tests.support.likes import rate_member, visit_member
from tests.support.responses import get_error_code, get_items, get_user_ids


async def test_upgraded_member_sees_visitors_newest_first_with_their_likes(viewer, subscriber, create_member):
    liker = await create_member()
    await rate_member(viewer, subscriber, "not")
    await rate_member(liker, subscriber)
    await visit_member(viewer, subscriber)
    await visit_member(liker, subscriber)

    response = await subscriber.client.get("/visits")

    assert get_user_ids(response) == [liker.user_id, viewer.user_id]
    assert [item["likesYou"] for item in get_items(response)] == [True, False]


async def test_free_member_gets_the_count_and_nothing_else(viewer, create_member):
    free_member = await create_member()
    await visit_member(viewer, free_member)

    response = await free_member.client.get("/visits")

    assert response.json() == {"items": [], "nextCursor": None, "totalCount": 1}


async def test_repeat_within_an_hour_updates_the_row(viewer, subscriber, advance_clock):
    await visit_member(viewer, subscriber)
    [first_visit] = get_items(await subscriber.client.get("/visits"))
    advance_clock(minutes=59)

    await visit_member(viewer, subscriber)

    [visit] = get_items(await subscriber.client.get("/visits"))
    assert visit["at"] > first_visit["at"]


async def test_repeat_after_an_hour_adds_a_row(viewer, subscriber, advance_clock):
    await visit_member(viewer, subscriber)
    advance_clock(minutes=61)

    await visit_member(viewer, subscriber)

    assert (await subscriber.client.get("/visits")).json()["totalCount"] == 2


async def test_simultaneous_visits_make_one_row(viewer, subscriber):
    await asyncio.gather(*(visit_member(viewer, subscriber) for _ in range(5)))

    assert (await subscriber.client.get("/visits")).json()["totalCount"] == 1


async def test_hidden_visit_is_not_stored(subscriber, create_member):
    await visit_member(await create_member(is_upgraded=True, hide_visits=True), subscriber)

    assert (await subscriber.client.get("/visits")).json()["totalCount"] == 0


async def test_visit_to_the_own_profile_is_not_stored(subscriber):
    await visit_member(subscriber, subscriber)

    assert (await subscriber.client.get("/visits")).json()["totalCount"] == 0


async def test_blocked_visitor_leaves_the_list_and_the_count(viewer, subscriber, create_block):
    await visit_member(viewer, subscriber)

    await create_block(subscriber, viewer)

    assert (await subscriber.client.get("/visits")).json() == {"items": [], "nextCursor": None, "totalCount": 0}


async def test_hidden_member_cannot_be_visited(viewer, create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)

    response = await viewer.client.post("/visits", json={"visitedId": hidden_member.user_id})

    assert get_error_code(response) == "not_found"
