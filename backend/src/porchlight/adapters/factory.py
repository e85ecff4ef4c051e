from limits.aio.storage import MemoryStorage

from porchlight.adapters.local_broker import LocalBroker
from porchlight.adapters.system_clock import SystemClock
from porchlight.core.adapters import Adapters
from porchlight.core.config import Settings


def create_adapters(settings: Settings) -> Adapters:
    """Return the production adapters for `settings`."""
    return Adapters(
        clock=SystemClock(),
        broker=LocalBroker(),
        rate_limit_storage=MemoryStorage(),
    )
