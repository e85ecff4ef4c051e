from porchlight.core.broker import Listener


class LocalBroker:
    """The `EventBroker` of a single worker."""

    def __init__(self) -> None:
        self._listeners: dict[str, set[Listener]] = {}

    async def publish(self, channel: str, payload: str) -> None:
        for listener in tuple(self._listeners.get(channel, ())):
            listener(payload)

    async def subscribe(self, channel: str, listener: Listener) -> None:
        self._listeners.setdefault(channel, set()).add(listener)

    async def unsubscribe(self, channel: str, listener: Listener) -> None:
        listeners = self._listeners.get(channel, set())
        listeners.discard(listener)
        if not listeners:
            self._listeners.pop(channel, None)

    async def close(self) -> None:
        self._listeners.clear()
