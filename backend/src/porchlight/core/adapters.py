"""What an entry point hands to the server."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from limits.aio.storage import Storage

from porchlight.core.broker import EventBroker
from porchlight.core.call_transport import CallTransport


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    broker: EventBroker
    rate_limit_storage: Storage
    call_transport: CallTransport | None
