from typing import Protocol


class CalendarFeedError(Exception):
    """The feed cannot be used. The text is written for the feed's owner and holds no URL."""


class CalendarFeeds(Protocol):
    def fetch_feed(self, url: str) -> bytes:
        """Return the body at the user-entered `url`, or raise CalendarFeedError."""
