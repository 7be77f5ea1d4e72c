from datetime import datetime, timedelta


class ManualClock:
    """Stands still until it is moved."""

    def __init__(self, time: datetime) -> None:
        self.time = time

    def get_time(self) -> datetime:
        return self.time

    def advance(self, **duration: float) -> None:
        self.time += timedelta(**duration)
