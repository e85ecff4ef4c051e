import asyncio
import io
from uuid import uuid4

import pytest
from PIL import Image

from tests.support.conversations import list_bodies
from tests.support.images import encode_image, upload_image
from tests.support.responses import get_items


async def test_recipient_receives_message_live(sender, recipient):
    socket = await recipient.connect()

    await sender.send_message(recipient, "Good evening")

    assert (await socket.receive("message.new"))["message"]["body"] == "Good evening"


async def test_resend_repeats_acknowledgement_of_stored_message(sender, recipient):
    client_id = str(uuid4())

    first_message = await sender.send_message(recipient, clientId=client_id)
    second_message = await sender.send_message(recipient, clientId=client_id)

    assert second_message == first_message
    assert await list_bodies(recipient, first_message["conversationId"]) == ["Hello"]


async def test_client_id_cannot_be_reused_for_another_recipient(sender, recipient, create_member):
    client_id = str(uuid4())
    await sender.send_message(recipient, clientId=client_id)

    event = await sender.send_message(await create_member(), clientId=client_id)

    assert event["error"]["code"] == "conflict"


async def test_simultaneous_first_messages_share_one_gapless_conversation(sender, recipient):
    async def send_messages(from_member, to_member):
        for _ in range(5):
            await from_member.send_message(to_member)

    await asyncio.gather(send_messages(sender, recipient), send_messages(recipient, sender))

    [conversation] = get_items(await sender.client.get("/conversations"))
    messages = get_items(await sender.client.get(f"/conversations/{conversation['id']}/messages"))
    assert [message["sequenceNumber"] for message in messages] == list(range(10, 0, -1))


async def test_length_limit_counts_code_points(sender, recipient):
    message = await sender.send_message(recipient, "🌻" * 2000)

    assert message["body"] == "🌻" * 2000


@pytest.mark.parametrize(
    "fields",
    [
        {"body": "x" * 2001},
        {"body": " \n "},
        {"body": "a\x00b"},
        {"kind": "gift", "body": "rose"},
        {"kind": "gif", "body": "https://example.com/a.gif"},
        {"kind": "image"},
    ],
)
async def test_invalid_content_is_refused_with_its_client_id(sender, recipient, fields):
    client_id = str(uuid4())

    event = await sender.send_message(recipient, clientId=client_id, **fields)

    assert (event["error"]["code"], event["clientId"]) == ("invalid_request", client_id)


async def test_member_cannot_message_self(sender):
    assert (await sender.send_message(sender))["error"]["code"] == "not_found"


async def test_stranger_cannot_message_hidden_member(sender, create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)

    assert (await sender.send_message(hidden_member))["error"]["code"] == "not_found"


async def test_hidden_member_can_receive_a_reply(sender, create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)
    await hidden_member.send_message(sender)

    assert (await sender.send_message(hidden_member))["sequenceNumber"] == 2


async def test_free_member_cannot_send_image(sender, recipient):
    event = await sender.send_message(recipient, "", kind="image", mediaKey=str(uuid4()))

    assert event["error"]["code"] == "upgrade_required"


async def test_image_of_another_member_cannot_be_sent(recipient, create_member):
    sender = await create_member(is_upgraded=True)
    photo_key = await recipient.get_photo_key()

    event = await sender.send_message(recipient, "", kind="image", mediaKey=photo_key)

    assert event["error"]["code"] == "media_unavailable"


async def test_payment_request_warns_only_its_recipient(sender, recipient):
    socket = await recipient.connect()

    sent_message = await sender.send_message(recipient, "Could you wire me $400?")

    assert not sent_message["hasScamWarning"]
    assert (await socket.receive("message.new"))["message"]["hasScamWarning"]


async def test_reused_client_id_does_not_distinguish_hidden_member_from_missing_one(sender, recipient, create_member):
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)
    message = await sender.send_message(recipient)

    result = await sender.send_message(hidden_member, clientId=message["clientId"])

    assert result["error"]["code"] == "not_found"


@pytest.mark.parametrize("kind", ["sticker", "gif"])
async def test_free_member_sends_a_bundled_code(sender, recipient, kind):
    message = await sender.send_message(recipient, "howdy", kind=kind)

    assert (message["kind"], message["body"]) == (kind, "howdy")


async def test_image_arrives_resized(subscriber, recipient):
    socket = await recipient.connect()
    upload = (await upload_image(subscriber, encode_image(Image.new("RGB", (4000, 3000))))).json()

    await subscriber.send_message(recipient, "", kind="image", mediaKey=upload["key"])

    key = (await socket.receive("message.new"))["message"]["mediaKey"]
    assert Image.open(io.BytesIO((await recipient.client.get(f"/media/{key}")).content)).size == (1600, 1200)


async def test_existing_conversation_continues_after_a_profile_is_hidden(sender, recipient, update_profile):
    await sender.send_message(recipient)

    await update_profile(recipient, hide_profile=True)

    assert (await sender.send_message(recipient))["sequenceNumber"] == 2
