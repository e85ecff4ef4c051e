"""Reads and writes the frames of one socket, within the limits that protect other clients."""

import asyncio
import time
from contextlib import suppress
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect

from porchlight.policies.request_limits import MAX_FRAMES_PER_SECOND, MAX_QUEUED_EVENT_COUNT

CLOSE_TIMEOUT_SECONDS = 2


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    FORBIDDEN = 4403
    TIMEOUT = 4408
    LIMIT_EXCEEDED = 4429


class Transport:
    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket
        self._payloads: asyncio.Queue[str] = asyncio.Queue()
        self._close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self._receive_timeout: asyncio.Timeout | None = None
        self._window_start = 0.0
        self._window_frame_count = 0

    @property
    def is_closing(self) -> bool:
        return self._close_code.done()

    def request_close(self, code: CloseCode) -> None:
        if self.is_closing:
            return
        self._close_code.set_result(code)
        # A client that has stopped reading never answers the close frame, so the pending receive is ended here.
        if self._receive_timeout is not None and not self._receive_timeout.expired():
            self._receive_timeout.reschedule(0)

    def send_payload(self, payload: str) -> None:
        """Queue `payload`. A client that has stopped reading is disconnected, and catches up when it returns."""
        if self._payloads.qsize() >= MAX_QUEUED_EVENT_COUNT:
            self.request_close(CloseCode.LIMIT_EXCEEDED)
        elif not self.is_closing:
            self._payloads.put_nowait(payload)

    async def receive_frame(self, timeout_seconds: float) -> str | bytes | None:
        """Return the next frame, or None once the socket is closing."""
        if self.is_closing:
            return None
        try:
            async with asyncio.timeout(timeout_seconds) as self._receive_timeout:
                message = await self._websocket.receive()
        except TimeoutError:
            self.request_close(CloseCode.TIMEOUT)
            return None
        finally:
            self._receive_timeout = None
        if message["type"] == "websocket.disconnect":
            self.request_close(CloseCode.NORMAL)
        if self.is_closing:
            return None
        await self._throttle()
        frame: str | bytes = message.get("text") or message.get("bytes") or ""
        return frame

    async def _throttle(self) -> None:
        """Pause reading above `MAX_FRAMES_PER_SECOND`, which loses no frame and leaves the worker to other clients."""
        elapsed_seconds = time.monotonic() - self._window_start
        if elapsed_seconds >= 1 or self._window_frame_count >= MAX_FRAMES_PER_SECOND:
            await asyncio.sleep(max(0, 1 - elapsed_seconds))
            self._window_start = time.monotonic()
            self._window_frame_count = 0
        self._window_frame_count += 1

    async def write_until_closed(self) -> None:
        """Write queued payloads until a close is requested, then close the socket."""
        writer = asyncio.create_task(self._write_payloads())
        try:
            code = await self._close_code
        finally:
            writer.cancel()
        # Starlette raises RuntimeError when the client has already closed the socket.
        with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self._websocket.close(code)

    async def _write_payloads(self) -> None:
        try:
            while True:
                await self._websocket.send_text(await self._payloads.get())
        except (WebSocketDisconnect, RuntimeError):
            self.request_close(CloseCode.NORMAL)
