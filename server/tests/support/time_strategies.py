"""Hypothesis strategies that favor the times at which clocks change."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from hypothesis import strategies as st

# Among them: half-hour and two-hour changes, and changes just before and just after midnight.
TIMEZONES = [
    "America/New_York",
    "America/Los_Angeles",
    "America/Phoenix",
    "America/Havana",
    "America/Nuuk",
    "America/Santiago",
    "Antarctica/Troll",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Europe/London",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
]
DAYS = [date(2027, 1, 1) + timedelta(days=index) for index in range(731)]
MINUTES_PER_DAY = 24 * 60


def format_minute(minute):
    return f"{minute // 60:02d}:{minute % 60:02d}"


def get_midnight(day):
    return datetime.combine(day, time(), UTC)


@cache
def list_transition_days(timezone):
    def get_offset(day):
        return get_midnight(day).astimezone(ZoneInfo(timezone)).utcoffset()

    margin = timedelta(days=2)
    return [day for day in DAYS if get_offset(day - margin / 2) != get_offset(day + margin)]


@st.composite
def zoned_days(draw):
    timezone = draw(st.sampled_from(TIMEZONES))
    days = st.sampled_from(list_transition_days(timezone) or DAYS) | st.sampled_from(DAYS)
    return timezone, draw(days)


minutes_of_day = st.sampled_from([0, 30, 90, 150, 1410, 1439]) | st.integers(0, MINUTES_PER_DAY - 1)
times_of_day = minutes_of_day.map(format_minute)
