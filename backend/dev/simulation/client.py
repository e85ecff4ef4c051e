import asyncio
import json
import random
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Any

import httpx2
from websockets.asyncio.client import ClientConnection, connect

from dev.members import Credentials
from dev.simulation.personas import Persona

HEARTBEAT_INTERVAL_SECONDS = 30
# Multiplies every delay that imitates a person.
DELAY_SCALE = 1.0

Event = dict[str, Any]


@dataclass
class SimulatedClient:
    user_id: str
    persona: Persona
    simulated_ids: set[str]
    http: httpx2.AsyncClient
    socket: ClientConnection
    _queues: defaultdict[str, list[asyncio.Queue[Event]]] = field(default_factory=lambda: defaultdict(list))

    def is_real_member(self, user_id: str) -> bool:
        """Personas react only to real members; otherwise they would answer each other without end."""
        return user_id not in self.simulated_ids

    def subscribe(self, *event_types: str) -> asyncio.Queue[Event]:
        queue: asyncio.Queue[Event] = asyncio.Queue()
        for event_type in event_types:
            self._queues[event_type].append(queue)
        return queue

    async def send(self, event_type: str, **fields: object) -> None:
        await self.socket.send(json.dumps({"type": event_type, **fields}))

    async def receive_events(self) -> None:
        while True:
            event = json.loads(await self.socket.recv())
            for queue in self._queues[event["type"]]:
                queue.put_nowait(event)

    async def send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await self.send("ping")


@asynccontextmanager
async def connect_client(
    server_url: str, credentials: Credentials, persona: Persona, simulated_ids: set[str]
) -> AsyncIterator[SimulatedClient]:
    headers = {"Authorization": f"Bearer {credentials.token}"}
    async with (
        connect(f"{server_url.replace('http', 'ws', 1)}/ws", proxy=None) as socket,
        httpx2.AsyncClient(base_url=server_url, headers=headers, trust_env=False) as http,
    ):
        client = SimulatedClient(str(credentials.user_id), persona, simulated_ids, http, socket)
        await client.send("auth", token=credentials.token)
        await socket.recv()
        yield client


async def sleep_between(min_seconds: float, max_seconds: float) -> None:
    await asyncio.sleep(random.uniform(min_seconds, max_seconds) * DELAY_SCALE)
