from collections.abc import Iterable
from uuid import UUID

from porchlight.core.broker import get_revocation_channel
from porchlight.core.context import Context


async def close_session_sockets(context: Context, session_ids: Iterable[UUID]) -> None:
    for session_id in session_ids:
        await context.adapters.broker.publish(get_revocation_channel(session_id), "revoked")
