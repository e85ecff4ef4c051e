"""Request rates. They protect the server and follow the system time; product quotas are counted from rows."""

from datetime import UTC, datetime

from limits import RateLimitItemPerSecond
from limits.aio.storage import Storage
from limits.aio.strategies import FixedWindowRateLimiter

from porchlight.core.errors import ErrorCode, LimitError
from porchlight.policies.quotas import Quota


class RateLimiter:
    def __init__(self, storage: Storage) -> None:
        self._strategy = FixedWindowRateLimiter(storage)

    async def consume(self, name: str, quota: Quota, caller_key: object) -> None:
        """Count one use of the limit `name` by `caller_key`, and raise `LimitError` if it exceeds `quota`."""
        window_seconds = int(quota.window.total_seconds())
        limit = RateLimitItemPerSecond(quota.count, window_seconds)
        if await self._strategy.hit(limit, name, str(caller_key)):
            return
        statistics = await self._strategy.get_window_stats(limit, name, str(caller_key))
        message = f"{name} rate exceeds {quota.count} per {window_seconds} seconds"
        raise LimitError(ErrorCode.RATE_LIMITED, message, datetime.fromtimestamp(statistics.reset_time, UTC))
