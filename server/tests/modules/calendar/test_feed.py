from datetime import UTC, date, datetime

import pytest

from ledgerline.modules.calendar.feed import read_feed
from ledgerline.providers.calendar.protocol import CalendarFeedError
from tests.support.calendars import build_event, build_feed, build_meeting

NEW_YORK_START = "DTSTART;TZID=America/New_York:20270308T090000"
OUTLOOK_TIMEZONE = (
    "BEGIN:VTIMEZONE\r\nTZID:(UTC-05:00) Eastern Time\\, US\r\n"
    "BEGIN:STANDARD\r\nDTSTART:16010101T020000\r\nTZOFFSETFROM:-0400\r\nTZOFFSETTO:-0500\r\n"
    "RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=1SU;BYMONTH=11\r\nEND:STANDARD\r\n"
    "BEGIN:DAYLIGHT\r\nDTSTART:16010101T020000\r\nTZOFFSETFROM:-0500\r\nTZOFFSETTO:-0400\r\n"
    "RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=2SU;BYMONTH=3\r\nEND:DAYLIGHT\r\nEND:VTIMEZONE"
)


def read_content(content):
    start, end = datetime(2027, 1, 1, tzinfo=UTC), datetime(2028, 1, 1, tzinfo=UTC)
    return read_feed(content, "America/Chicago", start, end)


def list_occurrences(*components):
    content = read_content(build_feed(*components).encode())
    assert content.skipped_event_count == 0
    return content.occurrences


def list_starts(*components):
    return [f"{item.start:%m-%d %H:%M}" for item in list_occurrences(*components)]


def test_fold_inside_a_character_is_undone():
    content = build_feed(build_meeting(title="José")).encode().replace(b"\xc3", b"\xc3\r\n ")

    assert read_content(b"\xef\xbb\xbf" + content).occurrences[0].title == "José"


def test_escaped_text_is_unescaped():
    [occurrence] = list_occurrences(build_meeting(title=r"Tom\, Linda\; C:\\new\nNotes"))

    assert occurrence.title == "Tom, Linda; C:\\new\nNotes"


def test_alarm_does_not_supply_the_description():
    alarm = "BEGIN:VALARM\r\nDESCRIPTION:Reminder\r\nEND:VALARM"

    assert list_occurrences(build_meeting("1500", "1600", alarm))[0].description == ""


@pytest.mark.parametrize(
    "timezone_id", ["America/New_York", "Eastern Standard Time", '"(UTC-05:00) Eastern Time, US"']
)
def test_series_keeps_its_local_hour_across_daylight_saving(timezone_id):
    event = build_event(f"DTSTART;TZID={timezone_id}:20270308T090000", "RRULE:FREQ=WEEKLY;COUNT=2")

    assert list_starts(OUTLOOK_TIMEZONE, event) == ["03-08 14:00", "03-15 13:00"]


def test_defined_timezone_that_ended_daylight_saving_keeps_its_last_offset():
    definition = (
        "BEGIN:VTIMEZONE\r\nTZID:Custom\r\n"
        "BEGIN:STANDARD\r\nDTSTART:19961027T020000\r\nTZOFFSETTO:-0600\r\n"
        "RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU;UNTIL=20221030T070000Z\r\nEND:STANDARD\r\n"
        "BEGIN:DAYLIGHT\r\nDTSTART:20020407T020000\r\nTZOFFSETTO:-0500\r\n"
        "RRULE:FREQ=YEARLY;BYMONTH=4;BYDAY=1SU;UNTIL=20220403T080000Z\r\nEND:DAYLIGHT\r\n"
        "END:VTIMEZONE"
    )
    event = build_event("DTSTART;TZID=Custom:20270701T090000")

    assert list_starts(definition, event) == ["07-01 15:00"]


def test_time_without_a_timezone_is_the_owners():
    assert list_starts(build_event("DTSTART:20270113T090000")) == ["01-13 15:00"]


@pytest.mark.parametrize(
    "exclusion",
    [
        "EXDATE;TZID=America/New_York:20270301T090000,20270315T090000",
        "EXDATE:20270315T130000Z",
        "EXDATE;VALUE=DATE:20270315",
    ],
)
def test_excluded_instance_is_left_out(exclusion):
    event = build_event(NEW_YORK_START, "RRULE:FREQ=WEEKLY;COUNT=3", exclusion)

    assert list_starts(event) == ["03-08 14:00", "03-22 13:00"]


def test_moved_instance_replaces_the_original():
    series = build_event(NEW_YORK_START, "RRULE:FREQ=WEEKLY;COUNT=2")
    moved = build_event(
        "RECURRENCE-ID;TZID=America/New_York:20270315T090000",
        "DTSTART;TZID=America/New_York:20270312T110000",
    )

    assert list_starts(moved, series) == ["03-08 14:00", "03-12 16:00"]


def test_canceled_instance_is_left_out():
    series = build_event(NEW_YORK_START, "RRULE:FREQ=WEEKLY;COUNT=2")
    canceled = build_event("RECURRENCE-ID:20270315T130000Z", "STATUS:CANCELLED")

    assert list_starts(series, canceled) == ["03-08 14:00"]


def test_outlook_moves_an_all_day_instance_by_its_own_midnight():
    series = build_event("DTSTART;VALUE=DATE:20270308", "RRULE:FREQ=WEEKLY;COUNT=2")
    moved = build_event(
        "RECURRENCE-ID;TZID=Pacific Standard Time:20270315T000000", "DTSTART;VALUE=DATE:20270316"
    )

    assert [item.start_date.day for item in list_occurrences(series, moved)] == [8, 16]


@pytest.mark.parametrize(
    ("until", "expected_count"),
    [("20270315T130000Z", 2), ("20270315T125959Z", 1), ("20270315", 2), ("99991231T235959Z", 43)],
)
def test_until_is_inclusive(until, expected_count):
    event = build_event(NEW_YORK_START, f"RRULE:FREQ=WEEKLY;UNTIL={until}")

    assert len(list_occurrences(event)) == expected_count


@pytest.mark.parametrize(
    ("until", "expected_count"), [("20270310", 3), ("20270310T000000Z", 3), ("20270310T055959Z", 2)]
)
def test_all_day_series_ends_on_its_until_date(until, expected_count):
    event = build_event("DTSTART;VALUE=DATE:20270308", f"RRULE:FREQ=DAILY;UNTIL={until}")

    assert len(list_occurrences(event)) == expected_count


@pytest.mark.parametrize(
    ("rule", "expected_starts"),
    [
        ("FREQ=HOURLY;INTERVAL=3;COUNT=2", ["03-08 14:00", "03-08 17:00"]),
        ("FREQ=MINUTELY;INTERVAL=45;UNTIL=20270308T150000Z", ["03-08 14:00", "03-08 14:45"]),
        ("FREQ=DAILY;BYHOUR=9,16;COUNT=3", ["03-08 14:00", "03-08 21:00", "03-09 14:00"]),
    ],
)
def test_series_repeats_within_a_day(rule, expected_starts):
    assert list_starts(build_event(NEW_YORK_START, f"RRULE:{rule}")) == expected_starts


def test_series_by_week_number_keeps_its_first_weekday():
    event = build_event(NEW_YORK_START, "RRULE:FREQ=YEARLY;BYWEEKNO=10,20")

    assert list_starts(event) == ["03-08 14:00", "05-17 13:00"]


def test_additional_date_is_an_instance():
    event = build_event(NEW_YORK_START, "RDATE;TZID=America/New_York:20270401T100000")

    assert list_starts(event) == ["03-08 14:00", "04-01 14:00"]


def test_all_day_event_spans_the_owners_day_when_clocks_change():
    [occurrence] = list_occurrences(build_event("DTSTART;VALUE=DATE:20270314"))

    assert (occurrence.start_date, occurrence.end_date) == (date(2027, 3, 14), date(2027, 3, 15))
    assert (occurrence.start.hour, occurrence.end.hour) == (6, 5)


def test_duration_gives_the_end():
    [occurrence] = list_occurrences(build_event(NEW_YORK_START, "DURATION:PT1H30M"))

    assert f"{occurrence.end:%H:%M}" == "15:30"


def test_instance_that_started_before_the_period_is_included():
    event = build_event("DTSTART:20201220T000000Z", "DURATION:P20D", "RRULE:FREQ=YEARLY")

    assert [item.start.year for item in list_occurrences(event)] == [2026, 2027]


@pytest.mark.parametrize("line", ["TRANSP:TRANSPARENT", "X-MICROSOFT-CDO-BUSYSTATUS:FREE"])
def test_transparent_event_is_not_busy(line):
    assert not list_occurrences(build_meeting("1500", "1600", line))[0].is_busy


@pytest.mark.parametrize(
    "lines",
    [
        ["SUMMARY:No start"],
        ["DTSTART:20271345T090000Z"],
        ["DTSTART;TZID=../../etc/passwd:20270113T090000"],
        [NEW_YORK_START, "RRULE:FREQ=SECONDLY"],
        [NEW_YORK_START, "RRULE:FREQ=MINUTELY"],
        [NEW_YORK_START, "RRULE:FREQ=DAILY;INTERVAL=0"],
        [NEW_YORK_START, "DURATION:P99999999999999D"],
    ],
)
def test_unreadable_event_is_counted_and_the_others_stay(lines):
    content = read_content(build_feed(build_event(*lines), build_meeting()).encode())

    assert (content.skipped_event_count, len(content.occurrences)) == (1, 1)


def test_rule_that_never_matches_ends():
    event = build_event("DTSTART:16010101T090000Z", "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30")

    assert list_occurrences(*[event] * 100) == []


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("<html>Sign in</html>", "isn’t a calendar"),
        (build_feed(build_meeting()).removesuffix("END:VCALENDAR\r\n"), "incomplete"),
        (build_feed(*[build_event(NEW_YORK_START, "RRULE:FREQ=DAILY")] * 40), "too many events"),
        (
            build_feed(
                *[build_event("DTSTART:00020101T090000Z", "RRULE:FREQ=WEEKLY;COUNT=999999")] * 9
            ),
            "too many repeating events",
        ),
    ],
    ids=["web page", "truncated", "many occurrences", "long expansion"],
)
def test_unusable_feed_is_refused(content, expected_message):
    with pytest.raises(CalendarFeedError, match=expected_message):
        read_content(content.encode())
