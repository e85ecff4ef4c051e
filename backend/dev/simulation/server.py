import asyncio
from socket import socket

import structlog
import uvicorn

from dev.simulation import run_simulation
from porchlight.core.context import Context

logger = structlog.get_logger()


class SimulatingServer(uvicorn.Server):
    """A server whose simulated members connect once it is listening and leave before it stops."""

    def __init__(self, config: uvicorn.Config, context: Context) -> None:
        super().__init__(config)
        self._context = context

    async def startup(self, sockets: list[socket] | None = None) -> None:
        await super().startup(sockets)
        self._simulation = asyncio.create_task(self._run_simulation())

    async def shutdown(self, sockets: list[socket] | None = None) -> None:
        self._simulation.cancel()
        await asyncio.wait([self._simulation])
        await super().shutdown(sockets)

    async def _run_simulation(self) -> None:
        try:
            await run_simulation(self._context, f"http://127.0.0.1:{self.config.port}")
        except Exception as exception:
            logger.error("simulation_failed", exc_info=exception)
