from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.background_work import run_background_work
from dev.fakes.carrier import deliver_carrier_reports
from dev.fakes.manual_clock import ManualClock
from dev.fakes.providers import create_fake_providers
from dev.fakes.store import FakeStore
from dev.settings import DevelopmentSettings
from ledgerline import worker
from ledgerline.core import jobs
from ledgerline.core.actor import Actor
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import Role, User
from ledgerline.modules.contacts.models import Contact

SEED_TIMEZONE = ZoneInfo("America/New_York")


class SeedContext:
    """Runs the real services at times in the past, so that seeded data is consistent."""

    def __init__(self, settings: DevelopmentSettings) -> None:
        self.now = datetime.now(UTC)
        self.store = FakeStore(settings)
        self.clock = ManualClock(self.now)
        providers = create_fake_providers(self.store, settings.storage_directory)
        self.runtime = Runtime(settings, providers, self.clock)

    def get_past_time(self, days_ago: int, time_of_day: str) -> datetime:
        """Return HH:MM on that day, counting from the last day whose morning is over."""
        hour, minute = map(int, time_of_day.split(":"))
        day = (self.now - timedelta(days=days_ago, hours=10)).astimezone(SEED_TIMEZONE)
        return day.replace(hour=hour, minute=minute, second=0, microsecond=0).astimezone(UTC)

    @contextmanager
    def begin_at(self, time: datetime) -> Iterator[Transaction]:
        self.clock.time = time
        with self.runtime.begin() as transaction:
            yield transaction

    def deliver_messages(self) -> None:
        """Send the queued messages and report their delivery, at the clock's time."""
        worker.load_handlers()
        while jobs.run_next_job(self.runtime):
            pass
        deliver_carrier_reports(self.runtime)

    def run_background_work(self) -> None:
        run_background_work(self.runtime)

    def get_user(self, first_name: str) -> User:
        with self.runtime.begin() as transaction:
            statement = select(User).filter_by(email=f"{first_name.lower()}@example.com")
            return transaction.session.scalars(statement).one()

    def get_actor(self, first_name: str) -> Actor:
        user = self.get_user(first_name)
        return Actor(user.id, user.team_id, user.id, is_admin=user.role is Role.ADMIN)

    def get_contact(self, name: str) -> Contact:
        with self.runtime.begin() as transaction:
            return transaction.session.scalars(select(Contact).filter_by(name=name)).one()
