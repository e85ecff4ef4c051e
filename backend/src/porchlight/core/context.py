from collections.abc import Callable
from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends
from starlette.requests import HTTPConnection

from porchlight.core.adapters import Adapters
from porchlight.core.broker import get_connection_channel, get_member_channel
from porchlight.core.config import Settings
from porchlight.core.database import Database
from porchlight.core.keys import create_cipher
from porchlight.core.pagination import Paginator
from porchlight.core.rate_limits import RateLimiter
from porchlight.core.schemas import ApiModel

StateT = TypeVar("StateT")


class Context:
    """One worker's settings and resources: the first argument of every service function and job."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.database = Database(settings)
        self.paginator = Paginator(create_cipher(settings, "cursor"))
        self.rate_limiter = RateLimiter(adapters.rate_limit_storage)
        self._worker_states: dict[object, Any] = {}

    def now(self) -> datetime:
        return self.adapters.clock.now()

    def get_worker_state(self, factory: Callable[[], StateT]) -> StateT:
        """Return this worker's one result of `factory`, for state that a module keeps in memory."""
        if factory not in self._worker_states:
            self._worker_states[factory] = factory()
        state: StateT = self._worker_states[factory]
        return state

    async def publish_to_member(self, user_id: UUID, event: ApiModel) -> None:
        await self.adapters.broker.publish(get_member_channel(user_id), event.model_dump_json())

    async def publish_to_connection(self, connection_id: UUID, event: ApiModel) -> None:
        await self.adapters.broker.publish(get_connection_channel(connection_id), event.model_dump_json())


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
