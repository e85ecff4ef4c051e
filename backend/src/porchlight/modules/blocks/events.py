from uuid import UUID

from porchlight.core.context import Context
from porchlight.modules.calls.termination import end_invalid_calls
from porchlight.modules.chatrooms.events import publish_pair_separation
from porchlight.modules.city.events import refresh_city_visibility
from porchlight.modules.moderation.schemas import MemberRemovedEvent, RemovalScope


async def publish_block(context: Context, blocker_id: UUID, blocked_id: UUID, *, was_reachable: bool) -> None:
    """Apply a committed block to everything that is live. The blocked member only sees the blocker leave.

    A suspension needs no counterpart: it closes the member's sockets, which runs the disconnect handlers, and the
    calls job ends their call within a second.
    """
    await context.publish_to_member(blocker_id, MemberRemovedEvent(user_id=blocked_id, scope=RemovalScope.EVERYWHERE))
    # A pair that was already separated shares nothing live, and a departure event would reveal who is in a room.
    if not was_reachable:
        return
    await end_invalid_calls(context)
    await publish_pair_separation(context, blocker_id, blocked_id)
    await refresh_city_visibility(context, blocker_id)
