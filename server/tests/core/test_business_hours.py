from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from pydantic import ValidationError
from sqlalchemy import JSON, type_coerce, update

from ledgerline.core.business_hours import (
    DEFAULT_BUSINESS_HOURS,
    WEEKDAYS,
    BusinessHours,
    TimeRange,
)
from ledgerline.modules.accounts.models import Team
from tests.support.accounts import get_json
from tests.support.time_strategies import (
    MINUTES_PER_DAY,
    format_minute,
    get_midnight,
    minutes_of_day,
    zoned_days,
)

NEW_YORK = "America/New_York"
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

# Each range is (weekday index, start minute, duration in minutes).
weekly_ranges = st.lists(
    st.tuples(st.integers(0, 6), minutes_of_day, st.integers(1, MINUTES_PER_DAY - 1)), max_size=6
)


def build_hours(ranges):
    days = {day: [] for day in WEEKDAYS}
    for weekday, start, duration in ranges:
        end = (start + duration) % MINUTES_PER_DAY
        days[WEEKDAYS[weekday]].append({"start": format_minute(start), "end": format_minute(end)})
    return BusinessHours.model_validate(days)


@pytest.mark.parametrize(
    ("local_time", "expected_is_open"),
    [("2027-01-12 01:00", True), ("2027-01-12 02:00", False), ("2027-01-11 01:00", False)],
)
def test_monday_night_hours_continue_into_tuesday(local_time, expected_is_open):
    hours = build_hours([(0, 21 * 60, 5 * 60)])
    instant = datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(NEW_YORK))

    assert hours.is_open_at(instant, NEW_YORK) is expected_is_open


@pytest.mark.parametrize(("day", "expected_is_open"), [("2027-03-12", False), ("2027-03-15", True)])
def test_hours_follow_daylight_saving_time(day, expected_is_open):
    instant = datetime.fromisoformat(f"{day}T13:30Z")

    assert DEFAULT_BUSINESS_HOURS.is_open_at(instant, NEW_YORK) is expected_is_open


@pytest.mark.parametrize("start", ["9:00", "24:00", "09:60", "0\u0669:00"])
def test_malformed_time_of_day_is_refused(start):
    with pytest.raises(ValidationError):
        TimeRange(start=start, end="17:00")


def test_stored_time_with_another_scripts_digits_is_read_as_ascii(runtime, advisor):
    hours = {day: [{"start": "0\u0669:00", "end": "17:00"}] for day in WEEKDAYS}
    with runtime.begin() as transaction:
        transaction.connection.execute(update(Team).values(business_hours=type_coerce(hours, JSON)))

    assert get_json(advisor.get("/team"))["businessHours"]["monday"][0]["start"] == "09:00"


@seed(20270113)
@settings(max_examples=200, deadline=None, database=None)
@given(weekly_ranges, zoned_days())
def test_open_instants_are_the_wall_clock_minutes_of_the_ranges(ranges, zoned_day):
    timezone, day = zoned_day
    hours = build_hours(ranges)
    open_minutes = {
        (weekday * MINUTES_PER_DAY + start + offset) % MINUTES_PER_WEEK
        for weekday, start, duration in ranges
        for offset in range(duration)
    }

    for minute in range(0, MINUTES_PER_WEEK, 30):
        instant = get_midnight(day) + timedelta(minutes=minute)
        local = instant.astimezone(ZoneInfo(timezone))
        minute_of_week = local.weekday() * MINUTES_PER_DAY + local.hour * 60 + local.minute
        assert hours.is_open_at(instant, timezone) is (minute_of_week in open_minutes)
