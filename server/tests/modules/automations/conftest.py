import pytest

from tests.support.automations import parse_local_time


@pytest.fixture
def run_workers_at(clock, run_workers, carrier):
    """Returns a function that runs the workers at each local time, and lists all sent texts."""

    def run_workers_at(*local_times, timezone="America/New_York"):
        for local_time in local_times:
            clock.time = parse_local_time(local_time, timezone)
            run_workers()
        return [text.body for text in carrier.list_texts()]

    return run_workers_at
