import asyncio
import itertools
import json
from uuid import uuid4

from websockets.exceptions import WebSocketException

from tests.support.sockets import RECEIVE_TIMEOUT_SECONDS, Socket

RETRY_DELAY_SECONDS = 0.1


class ResendingSender:
    """Sends as the app's outbox does: one message at a time, on any worker, until it is acknowledged."""

    def __init__(self, member, server_urls):
        self.first_acknowledgement = asyncio.Event()
        self._token = member.token
        self._server_urls = itertools.cycle(server_urls)
        self._socket = None

    async def send_messages(self, recipient, bodies):
        for body in bodies:
            fields = {"clientId": str(uuid4()), "recipientId": recipient.user_id, "kind": "text", "body": body}
            while not await self._try_send(fields):  # noqa: ASYNC110 (the delay is the retry's backoff)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            self.first_acknowledgement.set()
        await self._socket.close()

    async def _try_send(self, fields):
        try:
            if self._socket is None:
                self._socket = await Socket.open(next(self._server_urls))
                await self._socket.authenticate(self._token)
            await self._socket.send("message.send", **fields)
            return await self._receive_outcome(fields["clientId"])
        except (OSError, WebSocketException):
            self._socket = None
            return False

    async def _receive_outcome(self, client_id):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                event = json.loads(await self._socket.connection.recv())
                if event["type"] == "error":
                    assert event["status"] >= 500, f"a fault must be retryable, but gave {event}"
                    return False
                if event["type"] == "message.new" and event["message"]["clientId"] == client_id:
                    return True
