import asyncio

from tests.support.conversations import list_bodies
from tests.support.likes import create_match, end_match, rate_member
from tests.support.responses import get_error_code, get_items, get_user_ids


async def list_unseen_matches(viewer):
    return get_items(await viewer.client.get("/matches", params={"isUnseen": True}))


async def test_mutual_like_lists_the_match_for_both(viewer, member):
    match = await create_match(member, viewer)

    assert get_items(await viewer.client.get("/matches")) == [match]
    assert get_user_ids(await member.client.get("/matches")) == [viewer.user_id]


async def test_match_event_reaches_both(viewer, member):
    viewer_socket, member_socket = await viewer.connect(), await member.connect()

    await create_match(viewer, member)

    assert (await viewer_socket.receive("match.new"))["match"]["profile"]["userId"] == member.user_id
    assert (await member_socket.receive("match.new"))["match"]["profile"]["userId"] == viewer.user_id


async def test_like_after_a_not_verdict_makes_no_match(viewer, member):
    await rate_member(member, viewer, "not")

    assert await rate_member(viewer, member) is None


async def test_simultaneous_likes_make_exactly_one_match(viewer, create_member):
    members = [await create_member() for _ in range(8)]
    pairs = [pair for member in members for pair in ((viewer, member), (member, viewer))]

    await asyncio.gather(*(rate_member(*pair) for pair in pairs))

    assert sorted(get_user_ids(await viewer.client.get("/matches"))) == sorted(member.user_id for member in members)


async def test_resent_like_returns_the_same_match(viewer, member):
    match = await create_match(member, viewer)

    assert await rate_member(viewer, member) == match


async def test_match_stays_unseen_for_the_member_who_was_offline(viewer, member):
    match = await create_match(member, viewer)

    await viewer.client.put(f"/matches/{match['id']}/seen")

    assert await list_unseen_matches(viewer) == []
    assert [item["id"] for item in await list_unseen_matches(member)] == [match["id"]]


async def test_third_member_cannot_mark_a_match_seen(viewer, member, create_member):
    match = await create_match(member, viewer)
    third_member = await create_member()

    assert get_error_code(await third_member.client.put(f"/matches/{match['id']}/seen")) == "not_found"


async def test_match_is_missing_for_a_blocked_member(viewer, member, create_block):
    match = await create_match(member, viewer)

    await create_block(member, viewer)

    assert get_error_code(await viewer.client.put(f"/matches/{match['id']}/seen")) == "not_found"


async def test_withdrawal_does_not_distinguish_a_block_from_a_deletion(viewer, member, create_block):
    await create_match(member, viewer)

    await create_block(member, viewer)

    assert (await viewer.client.delete(f"/likes/{member.user_id}")).status_code == 204


async def test_undo_cannot_end_a_match(viewer, member):
    await create_match(viewer, member)

    response = await viewer.client.delete(f"/likes/{member.user_id}")

    assert (response.status_code, get_error_code(response)) == (409, "already_matched")
    assert get_user_ids(await viewer.client.get("/matches")) == [member.user_id]


async def test_not_verdict_cannot_end_a_match(viewer, member):
    await create_match(viewer, member)

    response = await viewer.client.put(f"/likes/{member.user_id}", json={"verdict": "not"})

    assert get_error_code(response) == "already_matched"


async def test_withdrawal_removes_the_match_for_both(viewer, member):
    match = await create_match(member, viewer)
    socket = await member.connect()

    await end_match(viewer, member, match)

    assert (await socket.receive("match.removed"))["matchId"] == match["id"]
    assert get_items(await viewer.client.get("/matches")) == []
    assert get_items(await member.client.get("/matches")) == []


async def test_withdrawal_makes_the_remaining_like_pending_again(viewer, member):
    await end_match(viewer, member, await create_match(member, viewer))

    assert (await viewer.client.get("/likes/received")).json()["totalCount"] == 1


async def test_former_match_stays_out_of_swipe_after_a_resent_withdrawal(viewer, member):
    match = await create_match(member, viewer)

    await end_match(viewer, member, match)
    await end_match(viewer, member, match)

    assert get_items(await viewer.client.post("/swipe/candidates")) == []


async def test_withdrawal_makes_the_conversation_read_only_for_both(viewer, member):
    match = await create_match(member, viewer)
    await viewer.send_message(member)

    await end_match(viewer, member, match)

    assert (await viewer.send_message(member))["error"]["code"] == "conversation_read_only"
    assert (await member.send_message(viewer))["error"]["code"] == "conversation_read_only"


async def test_withdrawal_keeps_the_messages(viewer, member):
    match = await create_match(member, viewer)
    conversation_id = (await viewer.send_message(member))["conversationId"]

    await end_match(viewer, member, match)

    assert [await list_bodies(reader, conversation_id) for reader in (viewer, member)] == [["Hello"], ["Hello"]]


async def test_matching_again_reopens_the_conversation(viewer, member):
    match = await create_match(member, viewer)
    await viewer.send_message(member)
    await end_match(viewer, member, match)

    new_match = await rate_member(viewer, member)

    assert new_match["hasConversation"] is True
    assert (await member.send_message(viewer, "Hello again"))["body"] == "Hello again"


async def test_block_hides_the_match_from_both(viewer, member, create_block):
    await create_match(viewer, member)

    await create_block(viewer, member)

    assert get_items(await viewer.client.get("/matches")) == []
    assert get_items(await member.client.get("/matches")) == []


async def test_match_with_a_suspended_member_is_missing_for_either_side(viewer, member, mark_suspended):
    match = await create_match(viewer, member)
    suspended_member, active_member = sorted([viewer, member], key=lambda client: client.user_id)

    await mark_suspended(suspended_member)

    assert (await active_member.client.put(f"/matches/{match['id']}/seen")).status_code == 404


async def test_match_that_is_ended_during_a_block_stays_ended(viewer, member, create_block):
    match = await create_match(viewer, member)
    await create_block(member, viewer)

    await end_match(viewer, member, match)

    await member.client.delete(f"/blocks/{viewer.user_id}")
    assert get_items(await member.client.get("/matches")) == []
