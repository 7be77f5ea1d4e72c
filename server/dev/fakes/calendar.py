from dev.fakes.store import FakeStore
from dev.sample_calendars import SAMPLE_FEEDS
from ledgerline.providers.calendar.protocol import CalendarFeedError


class FakeCalendarFeeds:
    """Serves the sample feeds and those that were published to it. It opens no connection."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def fetch_feed(self, url: str) -> bytes:
        if self._store.get_value("calendar-outage", False):
            raise CalendarFeedError("The calendar service couldn’t be reached.")
        content: str | None = self._store.get_value(f"calendar-feed:{url}", SAMPLE_FEEDS.get(url))
        if content is None:
            raise CalendarFeedError("This link doesn’t work. Copy a new one from your calendar.")
        return content.encode()

    def publish_feed(self, url: str, content: str) -> None:
        self._store.set_value(f"calendar-feed:{url}", content)

    def set_outage(self, is_down: bool) -> None:
        self._store.set_value("calendar-outage", is_down)
