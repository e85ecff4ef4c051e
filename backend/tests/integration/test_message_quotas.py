from datetime import datetime, timedelta
from uuid import UUID, uuid4

import pytest

from porchlight.models.conversations import Message
from porchlight.modules.conversations.queries import append_message
from porchlight.policies.messaging import FREE_MESSAGE_QUOTA, NEW_ACCOUNT_CONTACT_QUOTA, MessageKind
from tests.support.conversations import list_bodies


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


async def test_contact_quota_of_new_account_refuses_only_new_conversations(create_member):
    sender = await create_member(account_age_days=1)
    contacts = [await create_member() for _ in range(NEW_ACCOUNT_CONTACT_QUOTA.count)]
    for contact in contacts:
        await sender.send_message(contact)

    refusal = await sender.send_message(await create_member())
    message = await sender.send_message(contacts[-1])

    assert refusal["error"]["code"] == "contact_limit_reached"
    assert message["sequenceNumber"] == 2
