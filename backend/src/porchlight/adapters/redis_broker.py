import asyncio
from contextlib import suppress

import structlog
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

from porchlight.adapters.local_broker import LocalBroker
from porchlight.core.broker import BROKER_FAILURE_CHANNEL, Listener

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 5


class RedisBroker:
    """The `EventBroker` of several workers. Every event travels over one Redis channel, and each worker filters it."""

    def __init__(self, url: str) -> None:
        self._local_broker = LocalBroker()
        # One retry replaces a pooled connection that Redis has closed.
        self._publisher = Redis.from_url(url, socket_timeout=REDIS_TIMEOUT_SECONDS, retry=Retry(NoBackoff(), 1))
        # A retry here would resubscribe silently and hide the events that were missed meanwhile.
        self._subscriber = Redis.from_url(
            url, socket_timeout=REDIS_TIMEOUT_SECONDS, retry=Retry(NoBackoff(), 0), decode_responses=True
        )
        # Redis shares channels between its numbered databases.
        self._redis_channel = f"porchlight:{self._publisher.connection_pool.connection_kwargs.get('db', 0)}"
        self._is_listening = asyncio.Event()
        self._has_unpublished_events = False
        self._listener_task: asyncio.Task[None] | None = None

    async def publish(self, channel: str, payload: str) -> None:
        """Publish `payload`. A failure does not raise, because the caller's transaction is already committed."""
        self._start_listening()
        try:
            await self._publisher.publish(self._redis_channel, f"{channel} {payload}")
        except RedisError as error:
            logger.error("redis_publish_failed", exc_info=error)
            self._has_unpublished_events = True

    async def subscribe(self, channel: str, listener: Listener) -> None:
        """Raises `TimeoutError` while Redis is unreachable."""
        self._start_listening()
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await self._is_listening.wait()
        await self._local_broker.subscribe(channel, listener)

    async def unsubscribe(self, channel: str, listener: Listener) -> None:
        await self._local_broker.unsubscribe(channel, listener)

    async def close(self) -> None:
        if self._listener_task is not None:
            self._listener_task.cancel()
            with suppress(asyncio.CancelledError):
                await self._listener_task
        await self._publisher.aclose()
        await self._subscriber.aclose()

    def _start_listening(self) -> None:
        if self._listener_task is None:
            self._listener_task = asyncio.create_task(self._listen_forever())

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._relay_events()
            except Exception as error:
                logger.error("redis_subscription_failed", exc_info=error)
            self._is_listening.clear()
            await self._local_broker.publish(BROKER_FAILURE_CHANNEL, "")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_events(self) -> None:
        async with self._subscriber.pubsub() as pubsub:
            await pubsub.subscribe(self._redis_channel)
            is_awaiting_pong = False
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                await self._report_unpublished_events()
                if message is None:
                    if is_awaiting_pong:
                        raise TimeoutError("Redis did not answer PING")
                    await pubsub.ping()
                elif message["type"] == "subscribe":
                    self._is_listening.set()
                elif message["type"] == "message":
                    channel, _, payload = message["data"].partition(" ")
                    await self._local_broker.publish(channel, payload)
                is_awaiting_pong = message is None

    async def _report_unpublished_events(self) -> None:
        """Make the sockets of every worker reconnect, since any of them may have missed an event or a revocation."""
        if self._has_unpublished_events:
            self._has_unpublished_events = False
            await self.publish(BROKER_FAILURE_CHANNEL, "")
