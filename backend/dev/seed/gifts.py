from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from porchlight.core.context import Context
from porchlight.models.conversations import Participant
from porchlight.modules.gifts.queries import add_gift
from porchlight.modules.gifts.schemas import GiftRequest
from porchlight.policies.gifts import GiftCode

# Each gift is (sender, recipient, code, hours since it was sent). All precede the seeded messages of their pair.
GIFTS = [
    ("Elena", "Daniel", GiftCode.TEDDY_BEAR, 140),
    ("Naomi", "Daniel", GiftCode.CHOCOLATE, 75),
    ("Marcus", "Hannah", GiftCode.COFFEE, 30),
    ("Hannah", "Daniel", GiftCode.SUNFLOWER, 28),
    ("Daniel", "Hannah", GiftCode.ROSE, 20),
    ("Caroline", "Daniel", GiftCode.HONEY, 9),
]


async def seed_gifts(context: Context, user_ids: dict[str, UUID]) -> None:
    """Add gifts that their recipients have seen. Run it before `seed_conversations`."""
    async with context.database.begin() as session:
        for sender_name, recipient_name, code, age_hours in GIFTS:
            request = GiftRequest(client_id=uuid4(), to_id=user_ids[recipient_name], catalog_code=code)
            message = await add_gift(
                session, user_ids[sender_name], request, context.now() - timedelta(hours=age_hours)
            )
            message.read_at = message.sent_at
            is_in_conversation = Participant.conversation_id == message.conversation_id
            await session.execute(update(Participant).where(is_in_conversation).values(unread_count=0))
