from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.connection import Connection
from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode, NotFoundError
from porchlight.models.calls import CallLog, CallPreference
from porchlight.modules.calls import queries
from porchlight.modules.calls.events import build_updated_event, publish_call, publish_call_start
from porchlight.modules.calls.queries import CallChange
from porchlight.modules.calls.schemas import CallInviteEvent, CallPreferences, CallSignalEvent, Signal
from porchlight.modules.conversations.queries import check_can_write, ensure_conversation, lock_correspondents
from porchlight.modules.members.account import Member, require_member, require_upgrade
from porchlight.modules.members.queries import get_account, lock_account
from porchlight.modules.notifications.events import notify_member
from porchlight.modules.visibility.queries import is_unobstructed
from porchlight.policies.calls import RING_TIMEOUT, CallState, EndReason, get_connected_deadline
from porchlight.policies.notifications import NotificationKind


async def get_preferences(context: Context, viewer: Member) -> CallPreferences:
    async with context.database.read() as session:
        preference = await session.get(CallPreference, viewer.id)
    return CallPreferences(is_contacts_only=preference is not None and preference.is_contacts_only)


async def save_preferences(context: Context, viewer: Member, preferences: CallPreferences) -> CallPreferences:
    async with context.database.begin() as session:
        require_member(await lock_account(session, viewer.id, context.now()))
        await session.merge(CallPreference(user_id=viewer.id, is_contacts_only=preferences.is_contacts_only))
    return preferences


async def start_call(context: Context, viewer: Member, connection: Connection, event: CallInviteEvent) -> None:
    require_upgrade(viewer, "placing a call")
    if context.adapters.call_transport is None:
        raise ApiError(503, ErrorCode.CALLS_UNAVAILABLE, "TURN_URLS is not configured")
    now = context.now()
    async with context.database.begin() as session:
        caller, callee = await lock_correspondents(session, viewer.id, event.callee_id, now)
        await check_can_write(session, caller, callee.id, now)
        if await session.get(CallLog, event.client_id) is not None:
            raise ApiError(409, ErrorCode.CONFLICT, f"clientId={event.client_id} is already used")
        if await queries.is_in_call(session, caller.id):
            raise ApiError(409, ErrorCode.CALL_IN_PROGRESS, "caller is in another call")
        await queries.enforce_unanswered_call_limit(session, caller.id, callee.id, now)
        is_silenced = await queries.is_caller_silenced(session, caller.id, callee.id)
        is_busy = not is_silenced and await queries.is_in_call(session, callee.id)
        await ensure_conversation(session, caller.id, callee.id, now)
        call = CallLog(
            id=event.client_id,
            caller_id=caller.id,
            callee_id=callee.id,
            mode=event.mode,
            state=CallState.RINGING,
            started_at=now,
            seconds=0,
            is_silenced=is_silenced,
            deadline=now + RING_TIMEOUT,
            caller_session_id=connection.session_id,
            caller_connection_id=connection.id,
            caller_seen_at=now,
            callee_seen_at=now,
        )
        session.add(call)
        change = CallChange(call, caller, callee)
        if is_busy:
            change = await queries.finish_call(session, change, EndReason.BUSY, now)
    await publish_call(context, change)
    if not is_silenced and not is_busy:
        await notify_member(context, NotificationKind.INCOMING_CALL, recipient_id=callee.id, actor_id=caller.id)


async def _lock_own_call(session: AsyncSession, viewer: Member, call_id: UUID, now: datetime) -> CallChange:
    """Lock a call of the viewer, and finish it if the job is late or the pair may no longer reach each other."""
    change = await queries.lock_call(session, await queries.get_call(session, viewer.id, call_id), now)
    if change.call.deadline is None:
        return replace(change, sole_recipient_id=viewer.id)
    other = change.callee if viewer.id == change.caller.id else change.caller
    if not await session.scalar(select(is_unobstructed(viewer.id, other.id))):
        return await queries.finish_call(session, change, EndReason.HUNG_UP, now)
    return await queries.finish_call_if_overdue(session, change, now)


def _require_callee(call: CallLog, viewer: Member) -> None:
    if call.callee_id != viewer.id:
        raise NotFoundError("incoming call")


async def accept_call(context: Context, viewer: Member, connection: Connection, call_id: UUID) -> None:
    now = context.now()
    async with context.database.begin() as session:
        change = await _lock_own_call(session, viewer, call_id, now)
        call = change.call
        _require_callee(call, viewer)
        if call.state is CallState.CONNECTED:
            raise ApiError(409, ErrorCode.CONFLICT, "call is already accepted")
        is_accepted = call.state is CallState.RINGING
        if is_accepted:
            call.state = CallState.CONNECTED
            call.connected_at = call.caller_seen_at = call.callee_seen_at = now
            call.callee_session_id, call.callee_connection_id = connection.session_id, connection.id
            call.deadline = get_connected_deadline(now, now, now)
    if is_accepted:
        await publish_call_start(context, call)
    await publish_call(context, change)


async def decline_call(context: Context, viewer: Member, call_id: UUID) -> None:
    now = context.now()
    async with context.database.begin() as session:
        change = await _lock_own_call(session, viewer, call_id, now)
        _require_callee(change.call, viewer)
        if change.call.state is CallState.RINGING:
            change = await queries.finish_call(session, change, EndReason.DECLINED, now)
    await publish_call(context, change)


async def end_call(context: Context, viewer: Member, call_id: UUID, is_connection_lost: bool) -> None:
    now = context.now()
    reason = EndReason.CONNECTION_LOST if is_connection_lost else EndReason.HUNG_UP
    async with context.database.begin() as session:
        change = await _lock_own_call(session, viewer, call_id, now)
        change = await queries.finish_call(session, change, reason, now)
    await publish_call(context, change)


async def keep_call_alive(context: Context, viewer: Member, connection: Connection, call_id: UUID) -> None:
    """Extend a connected call, and move it to `connection` if the device has reconnected."""
    now = context.now()
    async with context.database.begin() as session:
        change = await _lock_own_call(session, viewer, call_id, now)
        call = change.call
        has_reconnected = connection.id not in (call.caller_connection_id, call.callee_connection_id)
        if connection.session_id == call.caller_session_id:
            call.caller_connection_id, call.caller_seen_at = connection.id, now
        elif connection.session_id == call.callee_session_id:
            call.callee_connection_id, call.callee_seen_at = connection.id, now
        elif call.state is CallState.CONNECTED:
            raise NotFoundError("call on this device")
        if call.state is CallState.CONNECTED and call.connected_at is not None:
            call.deadline = get_connected_deadline(call.connected_at, call.caller_seen_at, call.callee_seen_at)
    if call.state is not CallState.CONNECTED:
        await publish_call(context, change)
    elif has_reconnected:
        await publish_call_start(context, call)


async def sync_incoming_call(context: Context, viewer: Member, connection: Connection) -> None:
    statement = (
        select(CallLog)
        .where(CallLog.callee_id == viewer.id, ~CallLog.is_silenced, is_unobstructed(viewer.id, CallLog.caller_id))
        .where(CallLog.started_at > context.now() - 2 * RING_TIMEOUT)
    )
    async with context.database.read() as session:
        for call in (await session.scalars(statement.order_by(CallLog.started_at))).all():
            caller = require_member(await get_account(session, call.caller_id, context.now()))
            connection.send_event(build_updated_event(call, viewer, caller, context.now()))


async def relay_signal(context: Context, viewer: Member, connection: Connection, call_id: UUID, signal: Signal) -> None:
    """Pass `signal` between the two devices of a connected call. Before the accept it would reveal an address."""
    async with context.database.read() as session:
        call = await queries.get_call(session, viewer.id, call_id)
    peers = {call.caller_connection_id: call.callee_connection_id, call.callee_connection_id: call.caller_connection_id}
    peer_connection_id = peers.get(connection.id)
    if call.state is not CallState.CONNECTED or peer_connection_id is None:
        raise ApiError(409, ErrorCode.CONFLICT, "call is not connected on this socket")
    await context.publish_to_connection(peer_connection_id, CallSignalEvent(call_id=call_id, signal=signal))
