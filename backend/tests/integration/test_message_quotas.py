from datetime import datetime, timedelta
from uuid import UUID, uuid4

import pytest

from porchlight.models.conversations import Message
from porchlight.modules.conversations.queries import append_message
from porchlight.policies.messaging import FREE_MESSAGE_QUOTA, NEW_ACCOUNT_CONTACT_QUOTA, MessageKind
from tests.support.calls import send_invite
from tests.support.conversations import list_bodies
from tests.support.gifts import send_gift
from tests.support.responses import get_error_code
from tests.support.rooms import join_room, list_room_ids, send_room_message


@pytest.fixture
def consume_all_but_one_message(context):
    """A function that leaves `sender` one message short of the free quota."""

    async def store_messages(sender, recipient):
        async with context.database.begin() as session:
            message = await append_message(
                session,
                sender_id=UUID(sender.user_id),
                recipient_id=UUID(recipient.user_id),
                client_id=uuid4(),
                kind=MessageKind.TEXT,
                body="Hello",
                now=context.now(),
            )
            fields = {"conversation_id": message.conversation_id, "sender_id": message.sender_id, "kind": message.kind}
            for index in range(1, FREE_MESSAGE_QUOTA.count - 1):
                session.add(
                    Message(**fields, sequence_number=-index, client_id=uuid4(), body="Hi", sent_at=context.now())
                )

    return store_messages


async def test_message_over_free_quota_is_refused_with_available_time(
    sender, recipient, consume_all_but_one_message, context
):
    await consume_all_but_one_message(sender, recipient)
    last_allowed_message = await sender.send_message(recipient)

    error = (await sender.send_message(recipient))["error"]

    assert last_allowed_message["body"] == "Hello"
    assert error["code"] == "message_limit_reached"
    assert datetime.fromisoformat(error["details"]["availableAt"]) - context.now() > timedelta(hours=23)


async def test_refused_message_is_delivered_once_on_next_day(
    sender, recipient, consume_all_but_one_message, advance_clock
):
    await consume_all_but_one_message(sender, recipient)
    await sender.send_message(recipient)
    client_id = str(uuid4())
    await sender.send_message(recipient, "Number 301", clientId=client_id)
    advance_clock(days=1)

    message = await sender.send_message(recipient, "Number 301", clientId=client_id)

    assert (await list_bodies(recipient, message["conversationId"])).count("Number 301") == 1


async def test_upgraded_member_has_no_message_quota(recipient, create_member, consume_all_but_one_message):
    sender = await create_member(is_upgraded=True)
    await consume_all_but_one_message(sender, recipient)
    await sender.send_message(recipient)

    assert (await sender.send_message(recipient, "Number 301"))["body"] == "Number 301"


async def test_refused_send_uses_no_quota(sender, recipient, consume_all_but_one_message):
    await consume_all_but_one_message(sender, recipient)

    await sender.send_message(recipient, "", kind="image", mediaKey=str(uuid4()))

    assert (await sender.send_message(recipient, "Number 300"))["body"] == "Number 300"


async def test_resend_is_acknowledged_after_the_quota_is_used(sender, recipient, consume_all_but_one_message):
    await consume_all_but_one_message(sender, recipient)
    message = await sender.send_message(recipient)

    assert await sender.send_message(recipient, clientId=message["clientId"]) == message


async def test_room_message_uses_no_quota(sender, recipient, consume_all_but_one_message):
    await consume_all_but_one_message(sender, recipient)
    room_id = (await list_room_ids(sender))[0]
    await join_room(sender, room_id)

    await send_room_message(sender, room_id)

    assert (await sender.send_message(recipient, "Number 300"))["body"] == "Number 300"


@pytest.fixture
def exhaust_contact_quota(create_member):
    """A function that starts the 20 conversations of a day and returns the last contact."""

    async def start_conversations(sender):
        contacts = [await create_member() for _ in range(NEW_ACCOUNT_CONTACT_QUOTA.count)]
        for contact in contacts:
            assert (await sender.send_message(contact))["body"] == "Hello"
        return contacts[-1]

    return start_conversations


@pytest.fixture
async def new_member(create_member):
    return await create_member(account_age_days=6.9, is_upgraded=True)


async def test_contact_21_of_a_new_account_is_refused(new_member, recipient, exhaust_contact_quota):
    await exhaust_contact_quota(new_member)

    assert (await new_member.send_message(recipient))["error"]["code"] == "contact_limit_reached"


async def test_contact_quota_does_not_limit_existing_conversations(new_member, exhaust_contact_quota):
    contact = await exhaust_contact_quota(new_member)

    assert (await new_member.send_message(contact))["sequenceNumber"] == 2


async def test_contact_quota_applies_to_gifts(new_member, recipient, exhaust_contact_quota):
    await exhaust_contact_quota(new_member)

    assert get_error_code(await send_gift(new_member, recipient)) == "contact_limit_reached"


async def test_contact_quota_applies_to_calls(new_member, recipient, exhaust_contact_quota):
    await exhaust_contact_quota(new_member)

    assert await send_invite(new_member, recipient) == "contact_limit_reached"


async def test_account_of_7_days_has_no_contact_quota(create_member, recipient, exhaust_contact_quota):
    sender = await create_member(account_age_days=7)
    await exhaust_contact_quota(sender)

    assert (await sender.send_message(recipient))["body"] == "Hello"
