from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system time plus an offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def reset(self) -> None:
        self._offset = timedelta()

    def advance(self, duration: timedelta) -> None:
        self._offset += duration
