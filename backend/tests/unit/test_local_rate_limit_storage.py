import time

import pytest

from porchlight.adapters.local_rate_limit_storage import LocalRateLimitStorage

START_TIME = 1_000_000.0


@pytest.fixture
def set_elapsed_seconds(monkeypatch):
    def set_time(seconds):
        monkeypatch.setattr(time, "time", lambda: START_TIME + seconds)

    set_time(0)
    return set_time


async def test_increments_within_a_window_accumulate_and_keep_its_expiry(set_elapsed_seconds):
    storage = LocalRateLimitStorage()
    await storage.incr("key", 60)
    set_elapsed_seconds(59)

    assert await storage.incr("key", 60) == 2
    assert await storage.get_expiry("key") == START_TIME + 60


async def test_use_after_a_window_starts_a_new_one(set_elapsed_seconds):
    storage = LocalRateLimitStorage()
    await storage.incr("key", 60)
    set_elapsed_seconds(60)

    assert await storage.incr("key", 60) == 1


async def test_short_window_ends_before_an_older_long_one(set_elapsed_seconds):
    storage = LocalRateLimitStorage()
    await storage.incr("day", 86_400)
    await storage.incr("minute", 60)
    set_elapsed_seconds(61)

    assert (await storage.get("day"), await storage.get("minute")) == (1, 0)
