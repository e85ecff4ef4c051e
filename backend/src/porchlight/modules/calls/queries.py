from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import ErrorCode, LimitError, NotFoundError
from porchlight.models.calls import CallLog, CallPreference
from porchlight.models.conversations import Message, Participant
from porchlight.modules.conversations.queries import MessageDelivery, append_message, build_delivery
from porchlight.modules.members.account import Member
from porchlight.modules.members.queries import get_account, lock_users
from porchlight.policies import calls
from porchlight.policies.calls import CallState, EndReason
from porchlight.policies.messaging import MessageKind

IS_ACTIVE = CallLog.deadline.is_not(None)


@dataclass(frozen=True)
class CallChange:
    """A call with its members, and its message once it has finished: what `publish_call` needs after the commit."""

    call: CallLog
    caller: Member
    callee: Member
    delivery: MessageDelivery | None = None
    # Set when the call had already finished, so only the member who asked about it is answered.
    sole_recipient_id: UUID | None = None


def is_call_visible(user_id: UUID) -> ColumnElement[bool]:
    """The member placed the call, or it rang for them."""
    return or_(CallLog.caller_id == user_id, and_(CallLog.callee_id == user_id, ~CallLog.is_silenced))


async def get_call(session: AsyncSession, viewer_id: UUID, call_id: UUID) -> CallLog:
    call = await session.scalar(select(CallLog).where(CallLog.id == call_id, is_call_visible(viewer_id)))
    if call is None:
        raise NotFoundError("call")
    return call


async def lock_call(session: AsyncSession, call: CallLog, now: datetime) -> CallChange:
    """Lock the members of `call` and reload it. Either may be suspended, since their call must still be ended."""
    await lock_users(session, call.caller_id, call.callee_id)
    members = []
    for user_id in (call.caller_id, call.callee_id):
        account = await get_account(session, user_id, now)
        if account.profile is None:
            raise NotFoundError("call")
        members.append(Member(account.user, account.profile, account.subscription, account.is_upgraded))
    await session.refresh(call)
    return CallChange(call, caller=members[0], callee=members[1])


async def is_in_call(session: AsyncSession, user_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(IS_ACTIVE, is_call_visible(user_id)))))


async def is_caller_silenced(session: AsyncSession, caller_id: UUID, callee_id: UUID) -> bool:
    preference = await session.get(CallPreference, callee_id)
    if preference is None or not preference.is_contacts_only:
        return False
    has_written = await session.scalar(
        select(Participant.has_written).where(Participant.user_id == callee_id, Participant.other_id == caller_id)
    )
    return not has_written


async def enforce_unanswered_call_limit(session: AsyncSession, caller_id: UUID, callee_id: UUID, now: datetime) -> None:
    recent_calls = await session.execute(
        select(CallLog.state, CallLog.started_at)
        .where(CallLog.caller_id == caller_id, CallLog.callee_id == callee_id)
        .order_by(CallLog.started_at.desc())
        .limit(calls.MAX_UNANSWERED_CALL_COUNT)
    )
    last_reply_at = await session.scalar(
        select(Message.sent_at)
        .join(Participant, Participant.conversation_id == Message.conversation_id)
        .where(Participant.user_id == caller_id, Participant.other_id == callee_id, Message.sender_id == callee_id)
        .order_by(Message.sequence_number.desc())
        .limit(1)
    )
    if available_at := calls.get_next_call_at([(state, time) for state, time in recent_calls], last_reply_at, now):
        message = f"callee has not answered the last {calls.MAX_UNANSWERED_CALL_COUNT} calls"
        raise LimitError(ErrorCode.CALL_LIMIT_REACHED, message, available_at)


async def finish_call(session: AsyncSession, change: CallChange, reason: EndReason, now: datetime) -> CallChange:
    """End a locked call and store its message. A finished call stays as it is; an overdue one ends at its deadline."""
    call = change.call
    if call.deadline is None:
        return change
    ended_at = min(now, call.deadline)
    if call.deadline <= now:
        reason = calls.get_expiry_reason(call.connected_at, call.deadline)
    call.state = calls.get_final_state(call.state, reason)
    call.end_reason = reason
    call.seconds = int((ended_at - call.connected_at).total_seconds()) if call.connected_at else 0
    call.deadline = None
    message = await append_message(
        session,
        sender_id=call.caller_id,
        recipient_id=call.callee_id,
        client_id=uuid4(),
        kind=MessageKind.CALL,
        body=calls.format_call_message(call.mode, call.state, call.seconds),
        now=now,
        is_unread=call.state is CallState.MISSED and not call.is_silenced,
    )
    delivery = await build_delivery(session, message, change.caller, change.callee, now)
    return CallChange(call, change.caller, change.callee, delivery)


async def finish_call_if_overdue(session: AsyncSession, change: CallChange, now: datetime) -> CallChange:
    deadline = change.call.deadline
    if deadline is None or deadline > now:
        return change
    return await finish_call(session, change, calls.get_expiry_reason(change.call.connected_at, deadline), now)
