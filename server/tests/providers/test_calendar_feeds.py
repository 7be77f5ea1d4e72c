"""The resolver and the transport are fakes, so no test opens a connection."""

import httpx
import pytest

from ledgerline.providers.address_guard import AddressGuard, AddressGuardSettings
from ledgerline.providers.calendar.http import MAX_FEED_SIZE_BYTES, HttpCalendarFeeds
from ledgerline.providers.calendar.protocol import CalendarFeedError
from ledgerline.providers.guarded_http import GuardedHttpClient

ADDRESSES = {"calendar.example.com": ["93.184.216.34"], "intranet.example.com": ["10.0.0.5"]}
FEED_URL = "https://calendar.example.com/private-4f9a.ics"


def fetch_feed(url, *responses):
    """A request beyond `responses` fails the test."""
    pending_responses = list(responses)
    transport = httpx.MockTransport(lambda request: pending_responses.pop(0))
    guard = AddressGuard(AddressGuardSettings(), ADDRESSES.__getitem__)
    return HttpCalendarFeeds(GuardedHttpClient(guard, lambda: transport)).fetch_feed(url)


def build_redirect(url):
    return httpx.Response(302, headers={"Location": url})


def test_feed_is_fetched_through_a_redirect():
    responses = (build_redirect("/moved.ics"), httpx.Response(200, content=b"feed"))

    assert fetch_feed(FEED_URL, *responses) == b"feed"


def test_internal_address_is_refused():
    with pytest.raises(CalendarFeedError, match="public link"):
        fetch_feed("https://intranet.example.com/feed.ics")


def test_redirect_to_an_internal_address_is_refused():
    with pytest.raises(CalendarFeedError, match="public link"):
        fetch_feed(FEED_URL, build_redirect("https://intranet.example.com/feed.ics"))


def test_oversized_feed_is_refused():
    with pytest.raises(CalendarFeedError, match="larger than 20 MB"):
        fetch_feed(FEED_URL, httpx.Response(200, content=bytes(MAX_FEED_SIZE_BYTES + 1)))


@pytest.mark.parametrize(("status", "expected_message"), [(404, "new one"), (503, "a problem")])
def test_error_status_is_explained(status, expected_message):
    with pytest.raises(CalendarFeedError, match=expected_message):
        fetch_feed(FEED_URL, httpx.Response(status))
