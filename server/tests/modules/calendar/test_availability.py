from tests.access.routes import read_every_list
from tests.support.accounts import get_json
from tests.support.calendars import WEEK, build_meeting, connect_calendar, publish_feed


def get_availability(reader, owner):
    return get_json(reader.get(f"/calendar/availability/{owner.id}", params=WEEK))


def test_no_response_or_event_carries_a_teammates_event_details(advisor, admin, runtime):
    details = ("LOCATION:Secret place", "DESCRIPTION:Secret notes")
    connect_calendar(advisor, build_meeting("1500", "1600", *details, title="Secret title"))
    publish_feed(runtime, build_meeting("1700", "1800", *details, title="Secret change"))
    advisor.post("/calendar/connection/refresh")

    availability = get_availability(admin, advisor)
    own_events = admin.list_all("/calendar/events", **WEEK)

    assert "Secret change" in str(advisor.list_all("/calendar/events", **WEEK))
    assert len(availability["busyBlocks"]) == 1
    assert (
        "Secret" not in f"{availability}{own_events}{read_every_list(admin)}{admin.list_events()}"
    )


def test_overlapping_and_adjacent_events_are_one_block(advisor, teammate):
    times = [("1500", "1700"), ("1530", "1600"), ("1700", "1730")]
    connect_calendar(advisor, *(build_meeting(start, end) for start, end in times))

    assert get_availability(teammate, advisor)["busyBlocks"] == [
        {"start": "2027-01-13T15:00:00Z", "end": "2027-01-13T17:30:00Z"}
    ]


def test_transparent_event_is_no_block(advisor, teammate):
    connect_calendar(advisor, build_meeting("1500", "1600", "TRANSP:TRANSPARENT"))

    assert get_availability(teammate, advisor)["busyBlocks"] == []


def test_teammate_without_a_calendar_is_unknown_and_not_free(advisor, teammate):
    assert get_availability(teammate, advisor)["knownPeriod"] is None


def test_availability_is_outdated_while_refreshes_fail(advisor, teammate, runtime):
    connect_calendar(advisor)
    runtime.providers.calendar_feeds.set_outage(True)

    advisor.post("/calendar/connection/refresh")

    assert get_availability(teammate, advisor)["isOutdated"]


def test_availability_carries_the_hours_of_the_firm(advisor, teammate):
    expected = {"start": "2027-01-13T14:00:00Z", "end": "2027-01-13T22:00:00Z"}

    assert expected in get_availability(teammate, advisor)["openPeriods"]
