import pytest
from pydantic import SecretStr
from sqlalchemy import select

from ledgerline.modules.calendar.models import CalendarConnection
from tests.support.accounts import get_json, sign_in_device
from tests.support.calendars import FEED_URL, WEEK, build_meeting, connect_calendar, publish_feed


@pytest.fixture
def refresh_in_background(clock, run_workers):
    def refresh():
        clock.advance(minutes=15)
        run_workers()

    return refresh


def list_titles(member):
    return [event["title"] for event in member.list_all("/calendar/events", **WEEK)]


def get_connection(member):
    return get_json(member.get("/calendar/connection"))["connection"]


def test_connecting_loads_the_events(advisor):
    connect_calendar(advisor, build_meeting())

    assert list_titles(advisor) == ["Becker annual review"]


def test_webcal_link_is_fetched_over_https(advisor, runtime):
    publish_feed(runtime, build_meeting())

    advisor.put("/calendar/connection", json={"url": f" {FEED_URL.replace('https', 'webcal')} "})

    assert list_titles(advisor) == ["Becker annual review"]


@pytest.mark.parametrize("url", ["calendar", "https://", "https://[", "https://example.com/gone"])
def test_bad_link_is_refused_and_keeps_the_connection(advisor, url):
    connect_calendar(advisor, build_meeting())

    response = advisor.put("/calendar/connection", json={"url": url})

    assert (response.status_code, response.json()["field"]) == (422, "url")
    assert list_titles(advisor) == ["Becker annual review"]


def test_link_is_neither_stored_nor_returned_in_clear(advisor, runtime):
    connection = connect_calendar(advisor)

    with runtime.begin() as transaction:
        row = transaction.session.execute(select(CalendarConnection.__table__)).one()

    assert "private-4f9a" not in f"{row} {connection} {advisor.list_events()}"


def test_background_refresh_applies_changes(advisor, runtime, refresh_in_background):
    connect_calendar(advisor, build_meeting())
    publish_feed(runtime, build_meeting(title="Lunch"))

    refresh_in_background()

    assert list_titles(advisor) == ["Lunch"]


def test_unchanged_feed_publishes_no_event(advisor, refresh_in_background):
    connect_calendar(advisor, build_meeting())

    refresh_in_background()

    assert len(advisor.list_events("calendar.changed")) == 1


def test_failed_refresh_keeps_the_last_good_events(advisor, runtime, refresh_in_background):
    connect_calendar(advisor, build_meeting())
    runtime.providers.calendar_feeds.set_outage(True)

    refresh_in_background()

    assert get_connection(advisor)["errorMessage"] == "The calendar service couldn’t be reached."
    assert list_titles(advisor) == ["Becker annual review"]


def test_successful_refresh_clears_the_failure(advisor, runtime, refresh_in_background):
    connect_calendar(advisor)
    runtime.providers.calendar_feeds.set_outage(True)
    refresh_in_background()
    runtime.providers.calendar_feeds.set_outage(False)

    response = get_json(advisor.post("/calendar/connection/refresh"))

    assert response["connection"]["errorMessage"] is None


def test_link_stored_under_a_previous_secret_key_is_asked_for_again(advisor, settings, monkeypatch):
    connect_calendar(advisor)
    monkeypatch.setattr(settings, "secret_key", SecretStr("k" * 32))

    response = get_json(sign_in_device(advisor).post("/calendar/connection/refresh"))

    assert response["connection"]["errorMessage"] == "Connect your calendar again."


def test_disconnecting_during_a_refresh_leaves_nothing(advisor, runtime, monkeypatch):
    connect_calendar(advisor, build_meeting())
    feeds = runtime.providers.calendar_feeds
    content = feeds.fetch_feed(FEED_URL)

    def fetch_and_disconnect(url):
        advisor.delete("/calendar/connection")
        return content

    monkeypatch.setattr(feeds, "fetch_feed", fetch_and_disconnect)
    advisor.post("/calendar/connection/refresh")

    assert (get_connection(advisor), list_titles(advisor)) == (None, [])


def test_period_above_the_limit_is_refused(advisor):
    response = advisor.get("/calendar/events", params=WEEK | {"end": "2027-06-01T00:00:00Z"})

    assert response.json()["code"] == "invalid_period"
