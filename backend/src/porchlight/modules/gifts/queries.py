from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.pagination import ListQuery
from porchlight.core.subqueries import convert_to_row_filter
from porchlight.models.conversations import Message
from porchlight.models.gifts import Gift
from porchlight.models.profiles import Profile
from porchlight.modules.conversations.queries import append_message
from porchlight.modules.gifts.schemas import GiftAllowance, GiftRequest
from porchlight.modules.members.cards import CARD
from porchlight.modules.visibility.queries import VIEWER_ID, is_visible_contact, select_invisible_contact_ids
from porchlight.modules.visibility.totals import select_total
from porchlight.policies.gifts import GIFT_QUOTA
from porchlight.policies.messaging import MessageKind
from porchlight.policies.quotas import get_next_available_at

_COUNT_GIFTS = select_total(
    func.count(), owner_id=Gift.to_id, member_id=Gift.from_id, excluded_ids=select_invisible_contact_ids(VIEWER_ID)
)
GIFT_LIST = ListQuery(
    "gifts",
    select(Gift.id, Gift.catalog_code, Gift.at, CARD)
    .join_from(Gift, Profile, Profile.user_id == Gift.from_id)
    .where(Gift.to_id == VIEWER_ID, convert_to_row_filter(is_visible_contact(VIEWER_ID, Gift.from_id))),
    [Gift.at, Gift.id],
)


async def count_received_gifts(session: AsyncSession, viewer_id: UUID) -> int:
    return (await session.execute(_COUNT_GIFTS, {"viewer_id": viewer_id})).scalar_one()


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
