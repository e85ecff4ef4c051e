from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.conversations import Message
from porchlight.models.gifts import Gift
from porchlight.modules.conversations.queries import append_message
from porchlight.modules.gifts.schemas import GiftAllowance, GiftRequest
from porchlight.policies.gifts import GIFT_QUOTA
from porchlight.policies.messaging import MessageKind
from porchlight.policies.quotas import get_next_available_at


async def get_allowance(session: AsyncSession, sender_id: UUID, now: datetime) -> GiftAllowance:
    statement = select(Gift.at).where(Gift.from_id == sender_id, Gift.at > now - GIFT_QUOTA.window)
    sent_times = (await session.scalars(statement)).all()
    return GiftAllowance(
        daily_count=GIFT_QUOTA.count,
        remaining_count=max(GIFT_QUOTA.count - len(sent_times), 0),
        available_at=get_next_available_at(GIFT_QUOTA, sent_times, now),
    )


async def add_gift(session: AsyncSession, sender_id: UUID, request: GiftRequest, now: datetime) -> Message:
    """Store a gift and return its message. The caller holds the pair's lock."""
    session.add(Gift(catalog_code=request.catalog_code, from_id=sender_id, to_id=request.to_id, at=now))
    return await append_message(
        session,
        sender_id=sender_id,
        recipient_id=request.to_id,
        client_id=request.client_id,
        kind=MessageKind.GIFT,
        body=request.catalog_code,
        now=now,
    )
