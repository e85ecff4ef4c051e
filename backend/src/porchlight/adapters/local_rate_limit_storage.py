import heapq
import time
from dataclasses import dataclass

from limits.aio.storage import Storage


@dataclass(slots=True)
class _Window:
    end_time: float
    use_count: int = 0


class LocalRateLimitStorage(Storage):
    """The fixed-window counters of a single worker. `limits.aio.storage.MemoryStorage` scans every key on each use."""

    STORAGE_SCHEME = None

    def __init__(self) -> None:
        super().__init__()
        self._windows: dict[str, _Window] = {}
        self._expiry_heap: list[tuple[float, str]] = []

    @property
    def base_exceptions(self) -> tuple[type[Exception], ...]:
        return ()

    async def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        window = self._find_window(key)
        if window is None:
            window = self._windows[key] = _Window(end_time=time.time() + expiry)
            heapq.heappush(self._expiry_heap, (window.end_time, key))
        window.use_count += amount
        return window.use_count

    async def get(self, key: str) -> int:
        window = self._find_window(key)
        return window.use_count if window else 0

    async def get_expiry(self, key: str) -> float:
        window = self._find_window(key)
        return window.end_time if window else time.time()

    async def check(self) -> bool:
        return True

    async def clear(self, key: str) -> None:
        if window := self._find_window(key):
            window.use_count = 0

    async def reset(self) -> None:
        self._windows.clear()
        self._expiry_heap.clear()

    def _find_window(self, key: str) -> _Window | None:
        """Delete the windows that have ended, and return that of `key`."""
        now = time.time()
        while self._expiry_heap and self._expiry_heap[0][0] <= now:
            _, expired_key = heapq.heappop(self._expiry_heap)
            del self._windows[expired_key]
        return self._windows.get(key)
