from dev.sample_calendars import get_sample_url
from dev.seed.context import SeedContext
from ledgerline.modules.calendar.sync import connect_calendar


def seed(context: SeedContext) -> None:
    context.clock.time = context.now
    # Renee has none, which shows the state of a teammate without a calendar.
    for first_name in ("alex", "jordan", "sofia", "marcus"):
        user = context.get_user(first_name)
        connect_calendar(context.runtime, user.id, get_sample_url(first_name))
