"""The channels that carry events from modules to sockets, on any worker."""

from collections.abc import Callable
from typing import Protocol
from uuid import UUID

Listener = Callable[[str], None]

# A broker that may have lost events notifies its own worker's listeners on this channel, which close their sockets.
BROKER_FAILURE_CHANNEL = "broker_failure"


class EventBroker(Protocol):
    async def publish(self, channel: str, payload: str) -> None: ...

    async def subscribe(self, channel: str, listener: Listener) -> None:
        """Call `listener`, which must not block, with each payload published to `channel` from now on."""

    async def unsubscribe(self, channel: str, listener: Listener) -> None: ...

    async def close(self) -> None: ...


def get_member_channel(user_id: UUID) -> str:
    """Return the channel that reaches every socket of a member."""
    return f"member:{user_id}"


def get_connection_channel(connection_id: UUID) -> str:
    """Return the channel that reaches one socket."""
    return f"connection:{connection_id}"


def get_revocation_channel(session_id: UUID) -> str:
    """Return the channel on which any payload closes the sockets of a session."""
    return f"revocation:{session_id}"
