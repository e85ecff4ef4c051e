from sqlalchemy import bindparam

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.quotas import QuotaQuery
from porchlight.models.gifts import Gift
from porchlight.modules.conversations import queries as conversation_queries
from porchlight.modules.conversations.events import publish_message
from porchlight.modules.conversations.responses import build_chat_message
from porchlight.modules.gifts import queries
from porchlight.modules.gifts.schemas import GiftAllowance, GiftRequest, ReceivedGift, ReceivedGiftPage, SentGift
from porchlight.modules.members.account import Member
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.notifications.events import notify_member
from porchlight.policies.gifts import GIFT_QUOTA
from porchlight.policies.messaging import MessageKind
from porchlight.policies.notifications import NotificationKind

_SENT_GIFTS = QuotaQuery(ErrorCode.GIFT_LIMIT_REACHED, Gift.at, Gift.from_id == bindparam("sender_id"))


async def get_allowance(context: Context, viewer: Member) -> GiftAllowance:
    async with context.database.read() as session:
        return await queries.get_allowance(session, viewer.id, context.now())


async def send_gift(context: Context, viewer: Member, request: GiftRequest) -> SentGift:
    """Store and deliver a gift. A repeat with the same `client_id` delivers the stored message again."""
    now = context.now()
    async with context.database.begin() as session:
        sender, recipient = await conversation_queries.lock_correspondents(session, viewer.id, request.to_id, now)
        message = await conversation_queries.check_send(session, sender, recipient.id, request.client_id, now)
        is_new = message is None
        if message is None:
            await _SENT_GIFTS.enforce(session, GIFT_QUOTA, now, sender_id=sender.id)
            message = await queries.add_gift(session, sender.id, request, now)
        elif message.kind is not MessageKind.GIFT:
            raise ApiError(409, ErrorCode.CONFLICT, f"clientId={request.client_id} was used for a message")
        delivery = await conversation_queries.build_delivery(session, message, sender, recipient, now)
        allowance = await queries.get_allowance(session, sender.id, now)
    await publish_message(context, delivery)
    if is_new:
        await notify_member(context, NotificationKind.GIFT, recipient_id=recipient.id, actor_id=sender.id)
    return SentGift(message=build_chat_message(message, sender), allowance=allowance)


async def list_received_gifts(context: Context, viewer: Member, cursor: str | None) -> ReceivedGiftPage:
    async with context.database.read() as session:
        rows, next_cursor = await context.paginator.fetch_page(session, queries.GIFT_LIST, cursor, viewer_id=viewer.id)
        total_count = await queries.count_received_gifts(session, viewer.id)
    now = context.now()
    items = [
        ReceivedGift(
            id=gift_id,
            catalog_code=catalog_code,
            at=at,
            profile=build_profile_card(profile, viewer.profile.geohash5, now),
        )
        for gift_id, catalog_code, at, profile in rows
    ]
    return ReceivedGiftPage(items=items, next_cursor=next_cursor, total_count=total_count)
