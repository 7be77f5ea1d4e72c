from http import HTTPStatus

from ledgerline.providers.address_guard import ForbiddenAddressError
from ledgerline.providers.calendar.protocol import CalendarFeedError
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.guarded_http import GuardedHttpClient, ResponseTooLargeError

MAX_FEED_SIZE_BYTES = 20_000_000
# Leaves time to parse the feed within the app's 15 s request timeout.
TIMEOUT_SECONDS = 10
REVOKED_LINK_STATUSES = {
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.GONE,
}


class HttpCalendarFeeds:
    def __init__(self, client: GuardedHttpClient) -> None:
        self._client = client

    def fetch_feed(self, url: str) -> bytes:
        try:
            response = self._client.send_request(
                "GET",
                url,
                headers={"Accept": "text/calendar, */*"},
                max_response_bytes=MAX_FEED_SIZE_BYTES,
                timeout_seconds=TIMEOUT_SECONDS,
            )
        except ForbiddenAddressError:
            raise CalendarFeedError("Use a public link that starts with https or webcal.") from None
        except ResponseTooLargeError:
            message = f"This calendar is larger than {MAX_FEED_SIZE_BYTES // 1_000_000} MB."
            raise CalendarFeedError(message) from None
        except ProviderError:
            raise CalendarFeedError("The calendar service couldn’t be reached.") from None
        if response.status_code in REVOKED_LINK_STATUSES:
            raise CalendarFeedError("This link doesn’t work. Copy a new one from your calendar.")
        if not response.is_success:
            raise CalendarFeedError("The calendar service reported a problem.")
        return response.content
