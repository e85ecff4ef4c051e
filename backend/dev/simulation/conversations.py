from collections import Counter
from uuid import uuid4

from dev.simulation.client import SimulatedClient, sleep_between

GIFT_REPLY = ("text", "Oh, you shouldn’t have. Thank you!")
REPLIES = [
    ("text", "Well, hello! I was hoping you’d write. How’s your week going?"),
    ("text", "That made me smile. What does a perfect Saturday look like for you?"),
    ("sticker", "blushing-smile"),
    ("text", "I could get on board with that. Are you close with your family?"),
    ("gif", "coffee"),
    ("text", "We should carry on over coffee sometime."),
]


async def answer_messages(client: SimulatedClient) -> None:
    """Read each direct message, show the typing indicator and reply."""
    events = client.subscribe("message.new")
    reply_counts: Counter[str] = Counter()
    while True:
        message = (await events.get())["message"]
        sender_id = message["senderId"]
        if not client.is_real_member(sender_id) or message["kind"] == "call":
            continue
        await sleep_between(0.8, 1.5)
        await client.send("message.read", conversationId=message["conversationId"], messageId=message["id"])
        await client.send("message.typing", conversationId=message["conversationId"])
        await sleep_between(1.5, 3)
        kind, body = GIFT_REPLY if message["kind"] == "gift" else REPLIES[reply_counts[sender_id] % len(REPLIES)]
        reply_counts[sender_id] += 1
        await client.send("message.send", clientId=str(uuid4()), recipientId=sender_id, kind=kind, body=body)
