from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from porchlight.core.schemas import ApiModel


@dataclass(frozen=True)
class Connection:
    """What a module knows of an authenticated socket on this worker."""

    id: UUID
    user_id: UUID
    session_id: UUID
    send_payload: Callable[[str], None]

    def send_event(self, event: ApiModel) -> None:
        """Queue `event` for this socket without blocking."""
        self.send_payload(event.model_dump_json())
