import pytest

from porchlight.core.pagination import PAGE_SIZE
from tests.support.conversations import get_only_conversation
from tests.support.likes import create_match, end_match
from tests.support.responses import get_error_code, get_items, get_user_ids
from tests.support.store import buy_plan, submit_receipt


async def get_inbox(member):
    return (await member.client.get("/conversations")).raise_for_status().json()


async def list_matched_conversations(member):
    return get_items(await member.client.get("/conversations", params={"filter": "matches"}))


async def read_message(member, message):
    socket = await member.get_socket()
    await socket.send("message.read", conversationId=message["conversationId"], messageId=message["id"])
    return (await socket.receive("conversation.updated"))["conversation"]


async def test_inbox_lists_newest_conversation_first(viewer, sender, create_member):
    later_sender = await create_member()
    await sender.send_message(viewer)
    await later_sender.send_message(viewer)

    assert get_user_ids(await viewer.client.get("/conversations")) == [later_sender.user_id, sender.user_id]


async def test_reading_leaves_later_messages_unread(viewer, sender):
    first_message = await sender.send_message(viewer)
    await sender.send_message(viewer)

    conversation = await read_message(viewer, first_message)

    assert conversation["unreadCount"] == 1


async def test_upgraded_sender_receives_read_receipt(viewer, create_member):
    sender = await create_member(is_upgraded=True)
    message = await sender.send_message(viewer)

    await read_message(viewer, message)

    assert (await (await sender.get_socket()).receive("message.read"))["messageId"] == message["id"]


async def test_free_sender_receives_no_read_receipt(viewer, sender):
    await read_message(viewer, await sender.send_message(viewer))

    assert await (await sender.get_socket()).drain("message.read") == []
    assert (await get_inbox(sender))["items"][0]["lastMessage"]["readAt"] is None


async def test_read_time_is_stored_for_a_free_sender(viewer, sender):
    await read_message(viewer, await sender.send_message(viewer))

    await submit_receipt(sender, await buy_plan(sender))

    assert (await get_only_conversation(sender))["lastMessage"]["readAt"] is not None


async def test_muted_conversation_is_excluded_from_total_unread_count(viewer, sender):
    message = await sender.send_message(viewer)

    await viewer.client.put(f"/conversations/{message['conversationId']}/mute", json={"isMuted": True})

    inbox = await get_inbox(viewer)
    assert (inbox["items"][0]["unreadCount"], inbox["totalUnreadCount"]) == (1, 0)


@pytest.mark.parametrize("inbox_filter", ["unread", "new_people"])
async def test_filter_omits_conversation_that_viewer_started(viewer, sender, create_member, inbox_filter):
    await sender.send_message(viewer)
    await viewer.send_message(await create_member())

    response = await viewer.client.get("/conversations", params={"filter": inbox_filter})

    assert get_user_ids(response) == [sender.user_id]


async def test_matches_filter_lists_only_matches(viewer, sender, other_member):
    await create_match(viewer, sender)
    await sender.send_message(viewer)
    await other_member.send_message(viewer)

    response = await viewer.client.get("/conversations", params={"filter": "matches"})

    assert get_user_ids(response) == [sender.user_id]


async def test_matches_filter_includes_a_conversation_that_preceded_the_match(viewer, sender):
    await sender.send_message(viewer)

    await create_match(viewer, sender)

    assert [item["otherId"] for item in await list_matched_conversations(viewer)] == [sender.user_id]


async def test_matches_filter_omits_an_ended_match(viewer, sender):
    match = await create_match(viewer, sender)
    await sender.send_message(viewer)

    await end_match(sender, viewer, match)

    assert await list_matched_conversations(viewer) == []


async def test_matches_filter_omits_a_deleted_member(viewer, sender):
    await create_match(viewer, sender)
    await sender.send_message(viewer)

    (await sender.client.delete("/me")).raise_for_status()

    assert await list_matched_conversations(viewer) == []


async def test_has_written_is_true_only_for_the_sender(viewer, sender):
    await sender.send_message(viewer)

    assert [(await get_only_conversation(member))["hasWritten"] for member in (sender, viewer)] == [True, False]


async def test_pages_hold_every_message_after_a_sequence_number(viewer, sender):
    messages = [await sender.send_message(viewer) for _ in range(PAGE_SIZE + 5)]
    path = f"/conversations/{messages[0]['conversationId']}/messages"

    first_page = (await viewer.client.get(path, params={"afterSequenceNumber": 2})).json()
    response = await viewer.client.get(path, params={"afterSequenceNumber": 2, "cursor": first_page["nextCursor"]})

    sequence_numbers = [item["sequenceNumber"] for item in first_page["items"] + get_items(response)]
    assert sequence_numbers == list(range(PAGE_SIZE + 5, 2, -1))


async def test_third_member_cannot_read_conversation(viewer, sender, create_member):
    message = await sender.send_message(viewer)
    third_member = await create_member()

    response = await third_member.client.get(f"/conversations/{message['conversationId']}/messages")

    assert get_error_code(response) == "not_found"


async def test_forged_cursor_is_refused(viewer):
    response = await viewer.client.get("/conversations", params={"cursor": "forged"})

    assert get_error_code(response) == "invalid_request"


async def test_lookup_before_first_message_returns_only_the_profile(viewer, sender):
    lookup = (await viewer.client.get(f"/conversations/with/{sender.user_id}")).json()

    assert (lookup["profile"]["userId"], lookup["conversation"]) == (sender.user_id, None)


async def test_typing_reaches_other_member(viewer, sender):
    socket = await viewer.connect()
    conversation_id = (await sender.send_message(viewer))["conversationId"]

    await (await sender.get_socket()).send("message.typing", conversationId=conversation_id)

    assert (await socket.receive("message.typing"))["conversationId"] == conversation_id


async def test_inbox_query_count_does_not_grow_with_rows(viewer, create_member, executed_statements):
    query_counts = []
    for _ in range(3):
        await (await create_member()).send_message(viewer)
        executed_statements.clear()
        await get_inbox(viewer)
        query_counts.append(len(executed_statements))

    assert query_counts == [3, 3, 3]
