from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ledgerline.modules.calendar.feed import read_feed
from ledgerline.providers.calendar.protocol import CalendarFeedError
from tests.support.calendars import build_event, build_feed
from tests.support.fuzzing import fuzz_settings, join_tokens, mutate_bytes

START, END = datetime(2027, 1, 1, tzinfo=UTC), datetime(2027, 4, 1, tzinfo=UTC)
NUMBERS = ["1", "2", "0", "-1", "31", "366", "9" * 30, "1,2", "MO", "-1FR", "20270301", ""]
RULE_PARTS = ["INTERVAL", "COUNT", "UNTIL", "WKST", "BYMONTH", "BYMONTHDAY", "BYDAY", "BYSETPOS"]
RULE_PARTS += ["BYWEEKNO", "BYHOUR"]

times = st.sampled_from(
    ["20270113T150000Z", "20270314T023000", "20270113", "00010101T000000", "99991231T235959Z"]
)
timezones = st.sampled_from(["", ";TZID=Custom", ";TZID=Pacific/Kiritimati", ';TZID="../UTC"'])
rules = st.builds(
    lambda frequency, parts: f"RRULE:FREQ={frequency};" + ";".join(map("=".join, parts.items())),
    st.sampled_from(["DAILY", "WEEKLY", "MONTHLY", "YEARLY", "HOURLY", "SECONDLY"]),
    st.dictionaries(st.sampled_from(RULE_PARTS), st.sampled_from(NUMBERS), max_size=3),
)
time_names = st.sampled_from(["DTEND", "RDATE", "EXDATE", "RECURRENCE-ID"])
lines = st.one_of(
    rules,
    st.builds("{}{}:{}".format, time_names, timezones, times),
    st.builds("DURATION:P{}{}".format, st.sampled_from(NUMBERS), st.sampled_from("DW")),
    join_tokens(["BEGIN:", "END:", "VEVENT", "SUMMARY:", "\r\n ", "\\", '"', ";", "\x00"]),
)
events = st.builds(
    lambda timezone, time, rest: build_event(f"DTSTART{timezone}:{time}", *rest),
    timezones,
    times,
    st.lists(lines, max_size=4),
)
definitions = st.builds(
    "BEGIN:VTIMEZONE\r\nTZID:Custom\r\nBEGIN:STANDARD\r\nDTSTART:{}\r\nTZOFFSETTO:{}\r\n{}\r\n"
    "END:STANDARD\r\nEND:VTIMEZONE".format,
    times,
    st.sampled_from(["-0500", "+2359", "+9999", "Z", ""]),
    rules,
)
feeds = st.builds(build_feed, definitions, events, events).map(str.encode)


@fuzz_settings
@given(mutate_bytes(feeds))
def test_any_feed_is_read_or_refused(content):
    with suppress(CalendarFeedError):
        occurrences = read_feed(content, "America/New_York", START, END).occurrences

        assert all(item.start < END and item.end >= START for item in occurrences)


@pytest.mark.parametrize("token", ["BEGIN:VEVENT\r\n", ';A="', ";A=", "\r\n ", "\\"])
def test_long_repetition_is_refused_without_a_hang(token):
    content = f"BEGIN:VCALENDAR\r\nSUMMARY{token * 200_000}:".encode()

    with pytest.raises(CalendarFeedError):
        read_feed(content, "America/New_York", START, END)
