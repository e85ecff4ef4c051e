import asyncio

POLL_INTERVAL_SECONDS = 0.1


async def wait_until(predicate, timeout_seconds=30):
    async with asyncio.timeout(timeout_seconds):
        while not await predicate():  # noqa: ASYNC110 (the polled state has no asyncio.Event)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
