from datetime import datetime

from porchlight.core.context import Context
from porchlight.models.calls import CallLog
from porchlight.modules.calls.queries import CallChange
from porchlight.modules.calls.schemas import CallStartedEvent, CallSummary, CallUpdatedEvent
from porchlight.modules.conversations.events import publish_message
from porchlight.modules.members.account import Member
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.notifications.events import notify_member
from porchlight.policies.calls import ACTIVE_STATES, CallState
from porchlight.policies.notifications import NotificationKind


def build_updated_event(call: CallLog, viewer: Member, other: Member, now: datetime) -> CallUpdatedEvent:
    is_active = call.state in ACTIVE_STATES
    summary = CallSummary(
        id=call.id,
        mode=call.mode,
        state=call.state,
        is_incoming=viewer.id == call.callee_id,
        end_reason=call.end_reason,
        seconds=call.seconds,
        profile=build_profile_card(other.profile, viewer.profile.geohash5, now) if is_active else None,
    )
    return CallUpdatedEvent(call=summary)


async def publish_call(context: Context, change: CallChange) -> None:
    """Send the call's state to every device of its members, and its message if it has just finished."""
    call, caller, callee = change.call, change.caller, change.callee
    if change.sole_recipient_id in (None, caller.id):
        await context.publish_to_member(caller.id, build_updated_event(call, caller, callee, context.now()))
    if change.sole_recipient_id in (None, callee.id) and not call.is_silenced:
        await context.publish_to_member(callee.id, build_updated_event(call, callee, caller, context.now()))
    if change.delivery is not None:
        await publish_message(context, change.delivery)
        if call.state is CallState.MISSED and not call.is_silenced:
            await notify_member(context, NotificationKind.MISSED_CALL, recipient_id=callee.id, actor_id=caller.id)


async def publish_call_start(context: Context, call: CallLog) -> None:
    """Send `call.started` to the two devices of a connected call. The callee comes first, to be ready for the offer."""
    transport = context.adapters.call_transport
    if transport is None or call.callee_connection_id is None:
        return
    event = CallStartedEvent(
        call_id=call.id, ice_configuration=transport.create_ice_configuration(call.id, context.now())
    )
    for connection_id in (call.callee_connection_id, call.caller_connection_id):
        await context.publish_to_connection(connection_id, event)
