import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from porchlight.core.server import UVICORN_OPTIONS


class SharedServer:
    """A uvicorn server in the tests' own event loop."""

    def __init__(self, app):
        self.app = app
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self.url = f"http://127.0.0.1:{self._listener.getsockname()[1]}"
        config = uvicorn.Config(app, lifespan="off", **UVICORN_OPTIONS)
        self._server = uvicorn.Server(config)

    @asynccontextmanager
    async def run(self):
        task = asyncio.create_task(self._server.serve([self._listener]))
        yield self
        self._server.should_exit = True
        await task

    async def wait_until_idle(self):
        """Wait for every request and socket handler, disconnect handlers included."""
        async with asyncio.timeout(10):
            await asyncio.gather(*self._server.server_state.tasks, return_exceptions=True)
