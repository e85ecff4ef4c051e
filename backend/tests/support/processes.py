"""Runs servers as separate processes on loopback."""

import asyncio
import os
import socket
import sys
from pathlib import Path

import httpx2

from tests.support.members import create_client
from tests.support.polling import wait_until

BACKEND_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    """A process that listens on `port`. `start` can follow `kill`."""

    def __init__(self, command, port, **process_options):
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.process = None
        self._command = command
        self._process_options = {"stdout": asyncio.subprocess.DEVNULL, **process_options}

    async def start(self):
        if self.process is None or self.process.returncode is not None:
            self.process = await asyncio.create_subprocess_exec(*self._command, **self._process_options)
            await wait_until(self._is_listening, START_TIMEOUT_SECONDS)

    async def kill(self):
        if self.process is not None and self.process.returncode is None:
            self.process.kill()
            await self.process.wait()

    async def _is_listening(self):
        assert self.process.returncode is None, f"{self._command} exited with code {self.process.returncode}"
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", self.port)
        except OSError:
            return False
        writer.close()
        return True


def create_dev_worker(database_url, redis_url):
    port = find_free_port()
    settings = {"HOST": "127.0.0.1", "PORT": str(port), "DATABASE_URL": str(database_url), "REDIS_URL": redis_url}
    command = [sys.executable, "-m", "dev", "--no-seed"]
    return ServerProcess(command, port, cwd=BACKEND_DIRECTORY, env={**os.environ, **settings})


async def is_serving(member):
    try:
        return (await member.client.get("/me")).is_success
    except httpx2.TransportError:
        return False


async def advance_worker_clock(worker, seconds):
    """Advance the clock of one worker and run its jobs."""
    async with create_client(worker.url) as client:
        (await client.post("/dev/clock", json={"seconds": seconds})).raise_for_status()
