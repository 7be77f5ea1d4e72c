from calendar import isleap
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import example, given, seed, settings
from hypothesis import strategies as st

from ledgerline.modules.automations.schedule import ONE_DAY, DailySchedule, get_next_occurrence
from tests.support.time_strategies import (
    DAYS,
    get_midnight,
    minutes_of_day,
    times_of_day,
    zoned_days,
)

SEED = 20270113
property_settings = settings(max_examples=300, deadline=None, database=None)
original_dates = st.just(date(1964, 2, 29)) | st.dates(date(1900, 1, 1), date(2025, 12, 31))


@seed(SEED)
@property_settings
@given(zoned_days(), times_of_day)
# Nuuk skips from 23:00 to midnight.
@example(("America/Nuuk", date(2027, 3, 27)), "23:30")
def test_send_instant_is_on_its_local_date(zoned_day, send_time):
    timezone, day = zoned_day
    schedule = DailySchedule(send_time, timezone)

    assert schedule.get_local_date(schedule.get_send_instant(day)) == day


@seed(SEED)
@property_settings
@given(zoned_days(), times_of_day)
def test_send_instant_shows_the_send_time_unless_the_clock_skips_it(zoned_day, send_time):
    timezone, day = zoned_day
    local_time = datetime.combine(day, time.fromisoformat(send_time), ZoneInfo(timezone))
    is_skipped = local_time.utcoffset() < local_time.replace(fold=1).utcoffset()

    instant = DailySchedule(send_time, timezone).get_send_instant(day)

    assert (instant.astimezone(ZoneInfo(timezone)).strftime("%H:%M") != send_time) is is_skipped


@seed(SEED)
@property_settings
@given(zoned_days(), st.integers(0, 95))
def test_polling_starts_one_run_per_local_date(zoned_day, quarter_hour):
    timezone, day = zoned_day
    schedule = DailySchedule(f"{quarter_hour // 4:02d}:{quarter_hour % 4 * 15:02d}", timezone)
    run_dates = []

    for index in range(-2 * 96, 3 * 96):
        now = get_midnight(day) + timedelta(minutes=15 * index)
        if schedule.is_run_due(now, run_dates[-1] if run_dates else None):
            run_dates.append(schedule.get_local_date(now))

    assert [run_dates.count(day + offset * ONE_DAY) for offset in (-1, 0, 1)] == [1, 1, 1]


@seed(SEED)
@property_settings
@given(original_dates, st.sampled_from(DAYS))
def test_next_occurrence_is_the_first_matching_date(original_date, first_date):
    def is_occurrence(day):
        if (original_date.month, original_date.day) == (2, 29) and not isleap(day.year):
            return (day.month, day.day) == (2, 28)
        return (day.month, day.day) == (original_date.month, original_date.day)

    expected_date = next(filter(is_occurrence, (first_date + ONE_DAY * n for n in range(367))))

    assert get_next_occurrence(original_date, first_date) == expected_date


@seed(SEED)
@property_settings
@given(zoned_days(), minutes_of_day, times_of_day, st.integers(7, 365))
def test_check_in_is_at_the_first_send_time_after_the_interval(
    zoned_day, minute, send_time, interval_days
):
    timezone, day = zoned_day
    start = get_midnight(day) + timedelta(minutes=minute)
    local_start = start.astimezone(ZoneInfo(timezone)).replace(tzinfo=None)

    due_date = DailySchedule(send_time, timezone).get_first_date_after(start, interval_days)

    elapsed = datetime.combine(due_date, time.fromisoformat(send_time)) - local_start
    assert elapsed.days == interval_days
