import asyncio
import json

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 10


def get_socket_url(server_url):
    return f"{server_url.replace('http', 'ws', 1)}/ws"


class Socket:
    """A client of `/ws`. It keeps the events that a test has not asked for yet."""

    def __init__(self, connection):
        self.connection = connection
        self._pending_events = []

    @classmethod
    async def open(cls, server_url):
        return cls(await connect(get_socket_url(server_url), proxy=None, max_queue=None))

    async def authenticate(self, token):
        await self.send("auth", token=token)
        await self.receive("auth.ok")

    async def send(self, event_type, **fields):
        await self.connection.send(json.dumps({"type": event_type, **fields}))

    async def receive(self, event_type):
        """Return the oldest event of `event_type`, waiting for one if necessary."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                for event in self._pending_events:
                    if event["type"] == event_type:
                        self._pending_events.remove(event)
                        return event
                self._pending_events.append(json.loads(await self.connection.recv()))

    async def drain(self, event_type):
        """Return every event of `event_type` that the server has sent so far. An empty list proves an absence."""
        await self.send("ping")
        await self.receive("pong")
        events = [event for event in self._pending_events if event["type"] == event_type]
        self._pending_events = [event for event in self._pending_events if event["type"] != event_type]
        return events

    async def wait_for_close_code(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.connection.wait_closed()
        return self.connection.close_code

    async def close(self):
        await self.connection.close()
