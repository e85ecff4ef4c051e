"""Reads of a member's inbox. Each one is limited to the conversations that the member may see."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.core.errors import NotFoundError
from porchlight.core.pagination import ListQuery
from porchlight.core.subqueries import convert_to_row_filter
from porchlight.models.conversations import Conversation, Message, Participant
from porchlight.models.profiles import Profile
from porchlight.modules.conversations.responses import build_summary
from porchlight.modules.conversations.schemas import ConversationSummary, InboxFilter
from porchlight.modules.members.account import Member
from porchlight.modules.members.cards import CARD
from porchlight.modules.visibility.queries import VIEWER_ID, is_unobstructed, select_obstructed_ids
from porchlight.modules.visibility.totals import select_total

_IS_IN_INBOX = and_(
    Participant.user_id == VIEWER_ID, convert_to_row_filter(is_unobstructed(VIEWER_ID, Participant.other_id))
)
# The bound is a literal so that a prepared statement can use the partial index `ix_participants_unread`.
_IS_UNREAD = Participant.unread_count > literal_column("0")
_IS_LAST_MESSAGE = and_(
    Message.conversation_id == Conversation.id, Message.sequence_number == Conversation.last_sequence_number
)

_FILTER_CONDITIONS: dict[InboxFilter, ColumnElement[bool] | InstrumentedAttribute[bool]] = {
    InboxFilter.ALL: true(),
    InboxFilter.UNREAD: _IS_UNREAD,
    InboxFilter.MATCHES: Participant.is_match,
    InboxFilter.NEW_PEOPLE: and_(~Participant.has_written, ~Participant.is_match),
}

# The columns are the positional arguments of `build_summary`.
_SELECT_SUMMARIES = (
    select(Participant, CARD, Message)
    .select_from(Participant)
    .join(Conversation, Conversation.id == Participant.conversation_id)
    .join(Message, _IS_LAST_MESSAGE)
    .outerjoin(Profile, Profile.user_id == Participant.other_id)
)
_SELECT_SUMMARY = _SELECT_SUMMARIES.where(_IS_IN_INBOX, Participant.other_id == bindparam("other_id"))
_SELECT_BOTH_SUMMARIES = _SELECT_SUMMARIES.where(
    Participant.conversation_id == bindparam("conversation_id"),
    convert_to_row_filter(is_unobstructed(Participant.user_id, Participant.other_id)),
)
_SELECT_PARTICIPANT = select(Participant).where(
    _IS_IN_INBOX, Participant.conversation_id == bindparam("conversation_id")
)
_COUNT_UNREAD_MESSAGES = select_total(
    func.coalesce(func.sum(Participant.unread_count), 0),
    _IS_UNREAD,
    ~Participant.is_muted,
    owner_id=Participant.user_id,
    member_id=Participant.other_id,
    excluded_ids=select_obstructed_ids(VIEWER_ID),
)

INBOX_LISTS = {
    inbox_filter: ListQuery(
        "inbox",
        _SELECT_SUMMARIES.where(_IS_IN_INBOX, condition),
        [Participant.last_message_at, Participant.conversation_id],
    )
    for inbox_filter, condition in _FILTER_CONDITIONS.items()
}
MESSAGE_LIST = ListQuery(
    "messages",
    select(Message).where(
        Message.conversation_id == bindparam("conversation_id"),
        Message.sequence_number > bindparam("after_sequence_number"),
    ),
    [Message.sequence_number],
)


async def find_summary(
    session: AsyncSession, viewer: Member, other_id: UUID, now: datetime
) -> ConversationSummary | None:
    row = (await session.execute(_SELECT_SUMMARY, {"viewer_id": viewer.id, "other_id": other_id})).one_or_none()
    return None if row is None else build_summary(*row, viewer=viewer, now=now)


async def list_both_summaries(
    session: AsyncSession, conversation_id: UUID, members: Iterable[Member], now: datetime
) -> list[tuple[Member, ConversationSummary]]:
    """Return each of a conversation's two `members` who may see it, with their summary."""
    members_by_id = {member.id: member for member in members}
    summaries = []
    for row in await session.execute(_SELECT_BOTH_SUMMARIES, {"conversation_id": conversation_id}):
        viewer = members_by_id[row.Participant.user_id]
        summaries.append((viewer, build_summary(*row, viewer=viewer, now=now)))
    return summaries


async def get_summary(session: AsyncSession, viewer: Member, other_id: UUID, now: datetime) -> ConversationSummary:
    summary = await find_summary(session, viewer, other_id, now)
    if summary is None:
        raise NotFoundError("conversation")
    return summary


async def get_participant(session: AsyncSession, viewer_id: UUID, conversation_id: UUID) -> Participant:
    """Return the viewer's side of `conversation_id`, or raise `NotFoundError`."""
    parameters = {"viewer_id": viewer_id, "conversation_id": conversation_id}
    participant = await session.scalar(_SELECT_PARTICIPANT, parameters)
    if participant is None:
        raise NotFoundError("conversation")
    return participant


async def count_unread_messages(session: AsyncSession, viewer_id: UUID) -> int:
    return (await session.execute(_COUNT_UNREAD_MESSAGES, {"viewer_id": viewer_id})).scalar_one()
