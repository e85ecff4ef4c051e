from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from porchlight.core.context import Context
from porchlight.models.conversations import Message, Participant
from porchlight.modules.conversations.queries import append_message
from porchlight.policies.messaging import MessageKind

TEXT, STICKER, GIF = MessageKind.TEXT, MessageKind.STICKER, MessageKind.GIF

# Each conversation is (first member, second member, hours since its end, whether it is read, its messages).
CONVERSATIONS = [
    ("Daniel", "Grace", 0.2, False, [
        ("Daniel", TEXT, "Hi Grace! Your dog has a better smile than I do."),
        ("Grace", TEXT, "He knows it, too. He’s also in charge of weekend plans."),
        ("Grace", TEXT, "So, lake or mountains?"),
    ]),
    ("Daniel", "Hannah", 2, True, [
        ("Hannah", TEXT, "Any plans for next weekend?"),
        ("Daniel", TEXT, "I found a trail that ends at a bakery. It felt like a sign."),
        ("Hannah", STICKER, "blushing-smile"),
        ("Hannah", TEXT, "Count me in. I’ll judge the pie, you read the map."),
        ("Daniel", TEXT, "Saturday at ten, then?"),
    ]),
    ("Daniel", "Naomi", 52, True, [
        ("Naomi", GIF, "howdy"),
        ("Daniel", TEXT, "Howdy yourself. Did the orchard survive that frost?"),
        ("Naomi", STICKER, "thumbs-up"),
    ]),
    ("Daniel", "Abigail", 120, True, [
        ("Abigail", TEXT, "We sang Be Thou My Vision on Sunday and I’m still humming it."),
        ("Daniel", TEXT, "That’s my favorite hymn too."),
    ]),
    ("Daniel", "Vanessa", 30, False, [
        ("Vanessa", TEXT, "Hello from my trip overseas!"),
        ("Vanessa", TEXT, "My card got frozen. Could you wire me $400 until Friday?"),
    ]),
    ("Hannah", "Wyatt", 5, False, [
        ("Wyatt", TEXT, "Evening, Hannah. Which of Grandma’s pies would win at the county fair?"),
    ]),
    ("Hannah", "Marcus", 26, True, [
        ("Marcus", TEXT, "Third grade! You must have the patience of a saint."),
        ("Hannah", TEXT, "And the coffee budget of a small office."),
        ("Marcus", GIF, "coffee"),
    ]),
]  # fmt: skip


async def seed_conversations(context: Context, user_ids: dict[str, UUID]) -> None:
    async with context.database.begin() as session:
        for first_name, second_name, age_hours, is_read, lines in CONVERSATIONS:
            ended_at = context.now() - timedelta(hours=age_hours)
            for index, (sender_name, kind, body) in enumerate(lines):
                message = await append_message(
                    session,
                    sender_id=user_ids[sender_name],
                    recipient_id=user_ids[second_name if sender_name == first_name else first_name],
                    client_id=uuid4(),
                    kind=kind,
                    body=body,
                    now=ended_at - timedelta(minutes=3 * (len(lines) - index)),
                )
            if is_read:
                conversation_id = message.conversation_id
                await session.execute(
                    update(Message).where(Message.conversation_id == conversation_id).values(read_at=ended_at)
                )
                await session.execute(
                    update(Participant).where(Participant.conversation_id == conversation_id).values(unread_count=0)
                )
