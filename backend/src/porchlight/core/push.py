from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from porchlight.policies.notifications import NotificationKind


@dataclass(frozen=True)
class PushPayload:
    """Everything that a push vendor learns. It must never hold message text, a name or a profile field."""

    id: UUID
    kind: NotificationKind
    text: str
    actor_id: UUID | None


class PushSender(Protocol):
    async def send_push(self, tokens: Sequence[str], payload: PushPayload) -> None:
        """Queue `payload` for the devices of `tokens`. A socket handler waits for this, so do not wait for a vendor."""
