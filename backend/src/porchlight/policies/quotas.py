from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
WEEK = timedelta(days=7)


@dataclass(frozen=True)
class Quota:
    """At most `count` uses in any `window`."""

    count: int
    window: timedelta


def get_next_available_at(quota: Quota, use_times: Iterable[datetime], now: datetime) -> datetime | None:
    """Return the time at which `quota` next allows a use, or None if it allows one at `now`."""
    recent_times = sorted((time for time in use_times if time + quota.window > now), reverse=True)
    if len(recent_times) < quota.count:
        return None
    return recent_times[quota.count - 1] + quota.window
