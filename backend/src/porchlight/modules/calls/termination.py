"""Ends calls for reasons that come from neither device: a deadline, a block, a suspension or a deletion."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from porchlight.core.context import Context
from porchlight.models.calls import CallLog
from porchlight.modules.calls import queries
from porchlight.modules.calls.events import publish_call
from porchlight.modules.members.queries import lock_users
from porchlight.modules.visibility.queries import is_unobstructed
from porchlight.policies.calls import EndReason

_IS_OBSTRUCTED = ~and_(
    is_unobstructed(CallLog.caller_id, CallLog.callee_id), is_unobstructed(CallLog.callee_id, CallLog.caller_id)
)


async def end_invalid_calls(context: Context) -> None:
    """End every call that is overdue, or whose members may no longer reach each other."""
    await _end_calls(context, or_(CallLog.deadline <= context.now(), _IS_OBSTRUCTED))


async def end_member_calls(context: Context, user_id: UUID) -> None:
    await _end_calls(context, or_(CallLog.caller_id == user_id, CallLog.callee_id == user_id))


async def _end_calls(context: Context, condition: ColumnElement[bool]) -> None:
    statement = select(CallLog).where(queries.IS_ACTIVE, condition)
    async with context.database.read() as session:
        calls = (await session.scalars(statement)).all()
    for call in calls:
        now = context.now()
        async with context.database.begin() as session:
            await lock_users(session, call.caller_id, call.callee_id)
            # A keep-alive, a hang-up or a deletion may have come before the lock.
            current_call = await session.scalar(statement.where(CallLog.id == call.id))
            if current_call is None:
                continue
            change = await queries.lock_call(session, current_call, now)
            change = await queries.finish_call(session, change, EndReason.HUNG_UP, now)
        await publish_call(context, change)
