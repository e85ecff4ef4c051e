import asyncio
from uuid import uuid4

import pytest

from porchlight.core.pagination import PAGE_SIZE
from tests.support.likes import create_match, rate_member
from tests.support.responses import get_error_code, get_items, get_user_ids
from tests.support.store import buy_plan, submit_receipt


@pytest.fixture
async def sender(create_member):
    return await create_member(display_name="Caroline")


@pytest.fixture
async def recipient(create_member):
    return await create_member(is_upgraded=True)


async def test_one_like_makes_no_match(sender, recipient):
    assert await rate_member(sender, recipient) is None


async def test_upgraded_member_sees_likers_newest_first(sender, recipient, create_member):
    later_sender = await create_member()
    await rate_member(sender, recipient)
    await rate_member(later_sender, recipient)

    response = await recipient.client.get("/likes/received")

    assert get_user_ids(response) == [later_sender.user_id, sender.user_id]
    assert response.json()["totalCount"] == 2


async def test_free_member_gets_the_count_and_nothing_else(sender, create_member):
    free_member = await create_member()
    await rate_member(sender, free_member)

    response = await free_member.client.get("/likes/received")

    assert response.json() == {"items": [], "nextCursor": None, "totalCount": 1}


async def test_free_count_equals_the_rows_after_upgrading(member, create_member, create_block):
    senders = [await create_member() for _ in range(5)]
    for sender in senders:
        await rate_member(sender, member)
    await create_block(senders[0], member)
    free_count = (await member.client.get("/likes/received")).json()["totalCount"]

    await submit_receipt(member, await buy_plan(member))

    assert free_count == len(get_items(await member.client.get("/likes/received"))) == 4


async def test_like_event_names_nobody_to_a_free_member(sender, create_member):
    free_member = await create_member()
    socket = await free_member.connect()

    await rate_member(sender, free_member)

    assert await socket.drain("like.received") == [{"type": "like.received", "profile": None}]


async def test_like_event_names_the_sender_to_an_upgraded_member(sender, recipient):
    socket = await recipient.connect()

    await rate_member(sender, recipient)

    assert (await socket.receive("like.received"))["profile"]["displayName"] == "Caroline"


async def test_repeated_like_sends_one_event(sender, recipient):
    socket = await recipient.connect()

    await rate_member(sender, recipient)
    await rate_member(sender, recipient)

    assert len(await socket.drain("like.received")) == 1


async def test_like_from_a_member_under_review_sends_no_event(sender, recipient, update_profile):
    await update_profile(sender, is_under_review=True)
    socket = await recipient.connect()

    await rate_member(sender, recipient)

    assert await socket.drain("like.received") == []


async def test_not_verdict_is_never_revealed(sender, recipient):
    socket = await recipient.connect()

    await rate_member(sender, recipient, "not")
    await sender.client.delete(f"/likes/{recipient.user_id}")

    assert await socket.drain("like.received") == []
    assert await socket.drain("like.withdrawn") == []


async def test_not_verdict_on_a_liker_does_not_change_the_count(sender, create_member):
    free_member = await create_member()
    await rate_member(sender, free_member)

    await rate_member(free_member, sender, "not")

    assert (await free_member.client.get("/likes/received")).json()["totalCount"] == 1


async def test_count_equals_the_visible_rows(sender, recipient, create_member, create_block, update_profile):
    blocked_sender, reviewed_sender = await create_member(), await create_member()
    hidden_sender = await create_member(is_upgraded=True, hide_profile=True)
    for member in (sender, blocked_sender, reviewed_sender, hidden_sender):
        await rate_member(member, recipient)
    await rate_member(await create_member(), recipient, "not")
    await create_match(await create_member(), recipient)
    await create_block(recipient, blocked_sender)
    await update_profile(reviewed_sender, is_under_review=True)

    response = await recipient.client.get("/likes/received")

    assert get_user_ids(response) == [hidden_sender.user_id, sender.user_id]
    assert response.json()["totalCount"] == 2


async def test_received_likes_are_paged_with_a_constant_query_count(recipient, create_member, executed_statements):
    senders = await asyncio.gather(*(create_member() for _ in range(PAGE_SIZE + 1)))
    await asyncio.gather(*(rate_member(member, recipient) for member in senders))

    executed_statements.clear()
    first_page = await recipient.client.get("/likes/received")
    first_query_count = len(executed_statements)
    second_page = await recipient.client.get("/likes/received", params={"cursor": first_page.json()["nextCursor"]})

    assert {*get_user_ids(first_page), *get_user_ids(second_page)} == {member.user_id for member in senders}
    assert len(executed_statements) == 2 * first_query_count


async def test_withdrawal_is_announced_to_the_recipient(sender, recipient):
    await rate_member(sender, recipient)
    socket = await recipient.connect()

    await sender.client.delete(f"/likes/{recipient.user_id}")

    assert await socket.drain("like.withdrawn") == [{"type": "like.withdrawn"}]


async def test_withdrawn_like_is_not_listed(sender, recipient):
    await rate_member(sender, recipient)

    await sender.client.delete(f"/likes/{recipient.user_id}")

    assert get_items(await recipient.client.get("/likes/received")) == []


@pytest.mark.parametrize("verdict", ["hot", "not"])
async def test_undone_verdict_returns_the_member_to_swipe(sender, recipient, verdict):
    await rate_member(sender, recipient, verdict)

    await sender.client.delete(f"/likes/{recipient.user_id}")

    assert get_user_ids(await sender.client.post("/swipe/candidates")) == [recipient.user_id]


async def test_like_can_be_withdrawn_from_a_member_who_has_since_hidden(sender, recipient, update_profile):
    await rate_member(sender, recipient)
    await update_profile(recipient, hide_profile=True)

    await sender.client.delete(f"/likes/{recipient.user_id}")

    assert get_items(await recipient.client.get("/likes/received")) == []


async def test_withdrawal_response_is_identical_for_hidden_and_missing_members(sender, create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)

    responses = [await sender.client.delete(f"/likes/{user_id}") for user_id in (hidden_member.user_id, uuid4())]

    assert [response.status_code for response in responses] == [204, 204]


async def test_unreachable_members_cannot_be_liked(sender, recipient, create_member, create_block):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)
    await create_block(recipient, sender)

    for user_id in (sender.user_id, recipient.user_id, hidden_member.user_id, uuid4()):
        response = await sender.client.put(f"/likes/{user_id}", json={"verdict": "hot"})

        assert get_error_code(response) == "not_found"


async def test_like_that_is_withdrawn_during_a_block_stays_withdrawn(sender, recipient, create_block):
    await rate_member(sender, recipient)
    await create_block(recipient, sender)

    await sender.client.delete(f"/likes/{recipient.user_id}")

    await recipient.client.delete(f"/blocks/{sender.user_id}")
    assert get_items(await recipient.client.get("/likes/received")) == []


async def test_withdrawal_by_a_member_under_review_sends_no_event(sender, recipient, update_profile):
    await update_profile(sender, is_under_review=True)
    await rate_member(sender, recipient)
    socket = await recipient.connect()

    await sender.client.delete(f"/likes/{recipient.user_id}")

    assert await socket.drain("like.withdrawn") == []
