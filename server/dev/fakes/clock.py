from datetime import UTC, datetime, timedelta

from dev.fakes.store import FakeStore


class AdjustableClock:
    """Runs at normal speed from a time that the simulator sets, or stands still at it."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def get_time(self) -> datetime:
        setting = self._store.get_value("clock", {})
        if frozen_time := setting.get("frozen_time"):
            return datetime.fromisoformat(frozen_time)
        return datetime.now(UTC) + timedelta(seconds=setting.get("offset_seconds", 0))

    def set_time(self, time: datetime | None) -> None:
        """None returns to the system time."""
        offset_seconds = (time - datetime.now(UTC)).total_seconds() if time else 0
        self._store.set_value("clock", {"offset_seconds": offset_seconds})

    def freeze_time(self, time: datetime) -> None:
        """No deadline passes until the time is set again."""
        self._store.set_value("clock", {"frozen_time": time.astimezone(UTC).isoformat()})
