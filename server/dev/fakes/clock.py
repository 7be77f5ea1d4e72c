from datetime import UTC, datetime, timedelta

from dev.fakes.store import FakeStore


class AdjustableClock:
    """Runs at normal speed from a time that the simulator sets."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def get_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._store.get_value("clock-offset", 0))

    def set_time(self, time: datetime | None) -> None:
        """None returns to the system time."""
        offset_seconds = (time - datetime.now(UTC)).total_seconds() if time else 0
        self._store.set_value("clock-offset", offset_seconds)
