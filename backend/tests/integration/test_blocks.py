from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from porchlight.models.profiles import Profile
from porchlight.models.users import User, UserStatus
from porchlight.policies.moderation import SuspensionReason
from tests.support.city import join_city, wait_for_members
from tests.support.responses import get_items
from tests.support.rooms import join_room, list_room_ids


@pytest.fixture
async def blocker(create_member):
    return await create_member(display_name="Anna", is_upgraded=True)


@pytest.fixture
async def other_member(create_member):
    return await create_member(display_name="Ben", is_upgraded=True)


async def block_member(blocker, blocked):
    (await blocker.client.put(f"/blocks/{blocked.user_id}")).raise_for_status()


async def unblock_member(blocker, blocked):
    (await blocker.client.delete(f"/blocks/{blocked.user_id}")).raise_for_status()


async def test_blocked_member_cannot_send(blocker, other_member):
    await other_member.send_message(blocker)
    await block_member(blocker, other_member)

    result = await other_member.send_message(blocker)

    assert result["error"]["code"] == "not_found"


async def test_block_removes_the_conversation_and_its_unread_count(blocker, other_member):
    await other_member.send_message(blocker)

    await block_member(blocker, other_member)

    inbox = (await blocker.client.get("/conversations")).json()
    assert (inbox["items"], inbox["totalUnreadCount"]) == ([], 0)


async def test_block_reaches_the_blockers_sockets(blocker, other_member):
    socket = await blocker.connect()

    await block_member(blocker, other_member)

    assert await socket.drain("member.removed") == [
        {"type": "member.removed", "userId": other_member.user_id, "scope": "everywhere"}
    ]


async def test_blocked_member_is_not_notified(blocker, other_member):
    await other_member.send_message(blocker)
    socket = await other_member.get_socket()

    await block_member(blocker, other_member)

    assert await socket.drain("member.removed") == []
    assert await socket.drain("conversation.updated") == []
    assert get_items(await other_member.client.get("/blocks")) == []


async def test_block_separates_the_pair_in_a_room(blocker, other_member):
    room_id = (await list_room_ids(blocker))[0]
    await join_room(blocker, room_id)
    await join_room(other_member, room_id)

    await block_member(blocker, other_member)

    [event] = await (await other_member.get_socket()).drain("room.member_left")
    assert event["userId"] == blocker.user_id


async def test_block_separates_the_pair_in_the_city(blocker, other_member):
    await join_city(blocker)
    socket = await join_city(other_member)
    await wait_for_members(socket, blocker)

    await block_member(blocker, other_member)

    assert await wait_for_members(socket) == []


async def test_repeated_block_is_listed_once_with_name_and_date_only(blocker, other_member):
    await block_member(blocker, other_member)
    await block_member(blocker, other_member)

    [item] = get_items(await blocker.client.get("/blocks"))

    assert item.keys() == {"userId", "displayName", "blockedAt"}
    assert item["displayName"] == "Ben"


async def test_member_can_block_their_blocker(blocker, other_member):
    await block_member(other_member, blocker)
    await block_member(blocker, other_member)
    await unblock_member(other_member, blocker)

    result = await other_member.send_message(blocker)

    assert result["error"]["code"] == "not_found"


async def test_unblock_restores_the_conversation(blocker, other_member):
    await other_member.send_message(blocker, "Before the block")
    await block_member(blocker, other_member)
    socket = await blocker.connect()

    await unblock_member(blocker, other_member)

    [event] = await socket.drain("conversation.updated")
    assert event["conversation"]["lastMessage"]["body"] == "Before the block"
    assert (await other_member.send_message(blocker, "After"))["body"] == "After"


async def test_blocked_member_cannot_remove_the_block(blocker, other_member):
    await block_member(blocker, other_member)

    await unblock_member(other_member, blocker)

    assert len(get_items(await blocker.client.get("/blocks"))) == 1


async def test_blocking_oneself_or_an_unknown_id_is_refused(blocker):
    responses = [await blocker.client.put(f"/blocks/{user_id}") for user_id in (blocker.user_id, uuid4())]

    assert [response.status_code for response in responses] == [404, 404]


async def test_recent_senders_include_a_sender_who_blocked_the_viewer(blocker, other_member):
    message = await blocker.send_message(other_member)
    await block_member(blocker, other_member)

    [item] = get_items(await other_member.client.get("/recent-senders"))

    assert item == {
        "userId": blocker.user_id,
        "displayName": "Anna",
        "lastMessageId": message["id"],
        "lastMessageAt": message["sentAt"],
        "isBlocked": False,
    }


async def test_recent_senders_end_30_days_after_their_last_message(blocker, other_member, advance_clock):
    await other_member.send_message(blocker)
    advance_clock(days=30, seconds=1)
    await blocker.send_message(other_member)

    assert get_items(await blocker.client.get("/recent-senders")) == []


async def test_blocking_a_blocker_does_not_reveal_them_in_a_room(blocker, other_member):
    room_id = (await list_room_ids(blocker))[0]
    await block_member(blocker, other_member)
    await join_room(blocker, room_id)
    await join_room(other_member, room_id)

    await block_member(other_member, blocker)

    assert await (await other_member.get_socket()).drain("room.member_left") == []


@pytest.mark.parametrize(
    "withdrawal",
    [
        update(Profile).values(hide_profile=True),
        update(Profile).values(is_under_review=True),
        update(User).values(status=UserStatus.SUSPENDED, suspension_reason=next(iter(SuspensionReason))),
    ],
    ids=["hidden", "under_review", "suspended"],
)
async def test_block_does_not_name_a_withdrawn_stranger(blocker, other_member, context, withdrawal):
    [id_column] = withdrawal.table.primary_key
    async with context.database.begin() as session:
        await session.execute(withdrawal.where(id_column == UUID(other_member.user_id)))

    await block_member(blocker, other_member)

    assert [item["displayName"] for item in get_items(await blocker.client.get("/blocks"))] == [None]


async def test_block_names_a_hidden_member_who_wrote_to_the_blocker(blocker, create_member):
    sender = await create_member(display_name="Ben", is_upgraded=True, hide_profile=True)
    await sender.send_message(blocker)

    await block_member(blocker, sender)

    assert [item["displayName"] for item in get_items(await blocker.client.get("/blocks"))] == ["Ben"]
