import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.context import Context
from porchlight.core.errors import ErrorCode, NotFoundError
from porchlight.core.quotas import QuotaQuery
from porchlight.models.conversations import Message
from porchlight.models.media import MediaUsage
from porchlight.modules.conversations import inbox_queries, queries
from porchlight.modules.conversations.events import publish_message
from porchlight.modules.conversations.responses import build_chat_message, build_summary
from porchlight.modules.conversations.schemas import (
    ChatMessagePage,
    ConversationLookup,
    ConversationPage,
    ConversationSummary,
    ConversationUpdatedEvent,
    InboxFilter,
    MessageSendEvent,
    ReadReceiptEvent,
    TypingEvent,
)
from porchlight.modules.media.queries import attach_media
from porchlight.modules.members.account import Member, require_upgrade
from porchlight.modules.members.queries import get_account, lock_users
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.notifications.events import notify_member
from porchlight.modules.visibility.queries import get_visible_profile
from porchlight.policies.messaging import FREE_MESSAGE_QUOTA, MessageKind
from porchlight.policies.notifications import NotificationKind

_SENT_MESSAGES = QuotaQuery(
    ErrorCode.MESSAGE_LIMIT_REACHED,
    Message.sent_at,
    Message.sender_id == bindparam("sender_id"),
    Message.kind != MessageKind.GIFT,
    Message.kind != MessageKind.CALL,
)


async def list_conversations(
    context: Context, viewer: Member, inbox_filter: InboxFilter, cursor: str | None
) -> ConversationPage:
    # The worker builds the rows while the database counts.
    unread_count, (items, next_cursor) = await asyncio.gather(
        _count_unread_messages(context, viewer), _list_summaries(context, viewer, inbox_filter, cursor)
    )
    return ConversationPage(items=items, next_cursor=next_cursor, total_unread_count=unread_count)


async def _count_unread_messages(context: Context, viewer: Member) -> int:
    async with context.database.read() as session:
        return await inbox_queries.count_unread_messages(session, viewer.id)


async def _list_summaries(
    context: Context, viewer: Member, inbox_filter: InboxFilter, cursor: str | None
) -> tuple[list[ConversationSummary], str | None]:
    query = inbox_queries.INBOX_LISTS[inbox_filter]
    async with context.database.read() as session:
        rows, next_cursor = await context.paginator.fetch_page(session, query, cursor, viewer_id=viewer.id)
    now = context.now()
    return [build_summary(*row, viewer=viewer, now=now) for row in rows], next_cursor


async def look_up_conversation(context: Context, viewer: Member, other_id: UUID) -> ConversationLookup:
    now = context.now()
    async with context.database.read() as session:
        if summary := await inbox_queries.find_summary(session, viewer, other_id, now):
            return ConversationLookup(profile=summary.profile, conversation=summary)
        profile = await get_visible_profile(session, viewer.id, other_id)
    return ConversationLookup(profile=build_profile_card(profile, viewer.profile.geohash5, now), conversation=None)


async def list_messages(
    context: Context, viewer: Member, conversation_id: UUID, after_sequence_number: int, cursor: str | None
) -> ChatMessagePage:
    async with context.database.read() as session:
        await inbox_queries.get_participant(session, viewer.id, conversation_id)
        rows, next_cursor = await context.paginator.fetch_page(
            session,
            inbox_queries.MESSAGE_LIST,
            cursor,
            conversation_id=conversation_id,
            after_sequence_number=after_sequence_number,
        )
    return ChatMessagePage(items=[build_chat_message(message, viewer) for (message,) in rows], next_cursor=next_cursor)


async def set_muted(context: Context, viewer: Member, conversation_id: UUID, is_muted: bool) -> ConversationSummary:
    async with context.database.begin() as session:
        participant = await inbox_queries.get_participant(session, viewer.id, conversation_id)
        participant.is_muted = is_muted
        summary = await inbox_queries.get_summary(session, viewer, participant.other_id, context.now())
    await context.publish_to_member(viewer.id, ConversationUpdatedEvent(conversation=summary))
    return summary


async def send_message(context: Context, viewer: Member, event: MessageSendEvent) -> None:
    """Store and deliver a message. A resend with the same `client_id` delivers the stored message again."""
    now = context.now()
    async with context.database.begin() as session:
        sender, recipient = await queries.lock_correspondents(session, viewer.id, event.recipient_id, now)
        message = await queries.check_send(session, sender, recipient.id, event.client_id, now)
        is_new = message is None
        if message is None:
            message = await _store_message(session, sender, event, now)
        delivery = await queries.build_delivery(session, message, sender, recipient, now)
    await publish_message(context, delivery)
    if is_new:
        await notify_member(context, NotificationKind.MESSAGE, recipient_id=recipient.id, actor_id=sender.id)


async def _store_message(session: AsyncSession, sender: Member, event: MessageSendEvent, now: datetime) -> Message:
    if not sender.is_upgraded:
        await _SENT_MESSAGES.enforce(session, FREE_MESSAGE_QUOTA, now, sender_id=sender.id)
    media = None
    if event.media_key is not None:
        require_upgrade(sender, "sending an image")
        [media] = await attach_media(session, sender.id, [event.media_key], MediaUsage.MESSAGE)
    return await queries.append_message(
        session,
        sender_id=sender.id,
        recipient_id=event.recipient_id,
        client_id=event.client_id,
        kind=MessageKind(event.kind),
        body=event.body,
        media=media,
        now=now,
    )


async def mark_read(context: Context, viewer: Member, conversation_id: UUID, message_id: UUID) -> None:
    """Mark the other member's messages as read, up to and including `message_id`."""
    now = context.now()
    async with context.database.begin() as session:
        participant = await inbox_queries.get_participant(session, viewer.id, conversation_id)
        await lock_users(session, viewer.id, participant.other_id)
        message = await session.get(Message, message_id)
        if message is None or message.conversation_id != conversation_id:
            raise NotFoundError("message")
        is_newly_read = and_(
            Message.conversation_id == conversation_id,
            Message.sender_id == participant.other_id,
            Message.sequence_number <= message.sequence_number,
            Message.read_at.is_(None),
        )
        statement = update(Message).where(is_newly_read).values(read_at=now).returning(Message.id)
        read_count = len((await session.scalars(statement)).all())
        await session.refresh(participant)
        participant.unread_count -= read_count
        summary = await inbox_queries.get_summary(session, viewer, participant.other_id, now)
        sender = await get_account(session, participant.other_id, now)
    await context.publish_to_member(viewer.id, ConversationUpdatedEvent(conversation=summary))
    if read_count > 0 and sender.is_upgraded:
        receipt = ReadReceiptEvent(
            conversation_id=conversation_id, message_id=message.id, sequence_number=message.sequence_number, read_at=now
        )
        await context.publish_to_member(sender.id, receipt)


async def send_typing(context: Context, viewer: Member, conversation_id: UUID) -> None:
    async with context.database.read() as session:
        participant = await inbox_queries.get_participant(session, viewer.id, conversation_id)
    if not participant.is_read_only:
        await context.publish_to_member(participant.other_id, TypingEvent(conversation_id=conversation_id))
