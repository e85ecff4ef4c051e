"""Writes to a conversation, for messages, gifts and calls. The caller holds the pair's lock."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Integer, bindparam, case, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.quotas import QuotaQuery
from porchlight.models.conversations import Conversation, Message, Participant
from porchlight.models.media import Media
from porchlight.modules.conversations.inbox_queries import list_both_summaries
from porchlight.modules.conversations.responses import build_chat_message
from porchlight.modules.conversations.schemas import MessageNewEvent
from porchlight.modules.likes.queries import find_match
from porchlight.modules.members.account import Member, require_not_under_review
from porchlight.modules.members.queries import lock_pair
from porchlight.modules.visibility.queries import get_visible_profile
from porchlight.policies.messaging import NEW_ACCOUNT_CONTACT_QUOTA, MessageKind, is_new_account

_STARTED_CONVERSATIONS = QuotaQuery(
    ErrorCode.CONTACT_LIMIT_REACHED, Conversation.created_at, Conversation.initiator_id == bindparam("sender_id")
)
_IS_SENDER = Participant.user_id == bindparam("sender_id")
_SELECT_IS_READ_ONLY = select(Participant.is_read_only).where(
    _IS_SENDER, Participant.other_id == bindparam("recipient_id")
)
_SELECT_SENT_MESSAGE_ID = select(Message.id).where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)
_SELECT_SEND_STATE = select(_SELECT_SENT_MESSAGE_ID.scalar_subquery(), _SELECT_IS_READ_ONLY.scalar_subquery())
_IS_PAIR_CONVERSATION = Conversation.member_ids == bindparam("pair_ids")
_SELECT_CONVERSATION_ID = select(Conversation.id).where(_IS_PAIR_CONVERSATION)
_ADVANCED_CONVERSATION = (
    update(Conversation)
    .where(_IS_PAIR_CONVERSATION)
    .values(last_sequence_number=Conversation.last_sequence_number + 1, last_message_at=bindparam("now"))
    .returning(Conversation.id, Conversation.last_sequence_number)
    .cte("advanced_conversation")
)
# Records a message in the conversation and in both inboxes. It returns no row if the pair has no conversation.
_TAKE_SEQUENCE_NUMBER = (
    update(Participant)
    .where(Participant.conversation_id == _ADVANCED_CONVERSATION.c.id)
    .values(
        last_message_at=bindparam("now"),
        has_written=Participant.has_written | _IS_SENDER,
        unread_count=Participant.unread_count
        + case((_IS_SENDER, 0), else_=bindparam("unread_increment", type_=Integer)),
    )
    .returning(Participant.conversation_id, _ADVANCED_CONVERSATION.c.last_sequence_number)
    .execution_options(dml_strategy="core_only")
)


@dataclass(frozen=True)
class MessageDelivery:
    """The `message.new` event of each member, to pass to `publish_message` after the commit."""

    events_by_user_id: dict[UUID, MessageNewEvent]


async def lock_correspondents(
    session: AsyncSession, sender_id: UUID, recipient_id: UUID, now: datetime
) -> tuple[Member, Member]:
    """Lock the pair and return the sender and the recipient. Then call `check_can_write` or `check_send`."""
    return await lock_pair(session, sender_id, recipient_id, now, requires_visibility=False)


async def check_can_write(session: AsyncSession, sender: Member, recipient_id: UUID, now: datetime) -> None:
    """Raise unless `sender` may continue or start a conversation with `recipient_id`."""
    is_read_only = await session.scalar(_SELECT_IS_READ_ONLY, {"sender_id": sender.id, "recipient_id": recipient_id})
    await _check_conversation(session, sender, recipient_id, is_read_only, now)


async def check_send(
    session: AsyncSession, sender: Member, recipient_id: UUID, client_id: UUID, now: datetime
) -> Message | None:
    """Return the message that an earlier send with `client_id` stored. Without one, apply `check_can_write`."""
    parameters = {"sender_id": sender.id, "recipient_id": recipient_id, "client_id": client_id}
    message_id, is_read_only = (await session.execute(_SELECT_SEND_STATE, parameters)).one()
    if message_id is not None:
        return await _get_resent_message(session, message_id, recipient_id)
    await _check_conversation(session, sender, recipient_id, is_read_only, now)
    return None


async def _check_conversation(
    session: AsyncSession, sender: Member, recipient_id: UUID, is_read_only: bool | None, now: datetime
) -> None:
    """`is_read_only` is None if the pair has no conversation."""
    if is_read_only is not None:
        if is_read_only:
            raise ApiError(409, ErrorCode.CONVERSATION_READ_ONLY, "conversation is read-only until the pair matches")
        return
    await get_visible_profile(session, sender.id, recipient_id)
    require_not_under_review(sender, "starting a conversation")
    if is_new_account(sender.user.created_at, now):
        await _STARTED_CONVERSATIONS.enforce(session, NEW_ACCOUNT_CONTACT_QUOTA, now, sender_id=sender.id)


async def _get_resent_message(session: AsyncSession, message_id: UUID, recipient_id: UUID) -> Message:
    message = await session.get_one(Message, message_id)
    conversation = await session.get_one(Conversation, message.conversation_id)
    if recipient_id not in conversation.member_ids:
        # A recipient who is not visible must give the same error as a missing one.
        await get_visible_profile(session, message.sender_id, recipient_id)
        raise ApiError(409, ErrorCode.CONFLICT, f"clientId={message.client_id} was used for another recipient")
    return message


async def append_message(
    session: AsyncSession,
    *,
    sender_id: UUID,
    recipient_id: UUID,
    client_id: UUID,
    kind: MessageKind,
    body: str,
    now: datetime,
    media: Media | None = None,
    is_unread: bool = True,
) -> Message:
    """Store the pair's next message, creating their conversation if it is the first."""
    parameters = {
        "pair_ids": sorted([sender_id, recipient_id]),
        "sender_id": sender_id,
        "unread_increment": int(is_unread),
        "now": now,
    }
    row = (await session.execute(_TAKE_SEQUENCE_NUMBER, parameters)).first()
    if row is None:
        await ensure_conversation(session, sender_id, recipient_id, now)
        row = (await session.execute(_TAKE_SEQUENCE_NUMBER, parameters)).all()[0]
    conversation_id, sequence_number = row
    message = Message(
        conversation_id=conversation_id,
        sequence_number=sequence_number,
        sender_id=sender_id,
        client_id=client_id,
        kind=kind,
        body=body,
        media_key=media.key if media else None,
        media_width=media.width if media else None,
        media_height=media.height if media else None,
        sent_at=now,
        read_at=None if is_unread else now,
    )
    session.add(message)
    await session.flush()
    return message


async def ensure_conversation(session: AsyncSession, sender_id: UUID, recipient_id: UUID, now: datetime) -> None:
    """Create the pair's conversation, with no message, unless they have one."""
    member_ids = sorted([sender_id, recipient_id])
    if await session.scalar(_SELECT_CONVERSATION_ID, {"pair_ids": member_ids}) is not None:
        return
    conversation = Conversation(
        id=uuid4(),
        member_ids=member_ids,
        initiator_id=sender_id,
        created_at=now,
        last_message_at=now,
        last_sequence_number=0,
    )
    session.add(conversation)
    await session.flush()
    is_match = await find_match(session, sender_id, recipient_id) is not None
    for user_id, other_id in (member_ids, reversed(member_ids)):
        session.add(
            Participant(
                user_id=user_id,
                other_id=other_id,
                conversation_id=conversation.id,
                last_message_at=now,
                is_match=is_match,
            )
        )


async def build_delivery(
    session: AsyncSession, message: Message, sender: Member, recipient: Member, now: datetime
) -> MessageDelivery:
    """Return the events for `message`. A member who cannot see the conversation gets none."""
    events_by_user_id = {
        viewer.id: MessageNewEvent(message=build_chat_message(message, viewer), conversation=summary)
        for viewer, summary in await list_both_summaries(session, message.conversation_id, (sender, recipient), now)
    }
    return MessageDelivery(events_by_user_id)
