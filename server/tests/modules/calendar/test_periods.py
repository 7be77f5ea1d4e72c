from ledgerline.core.business_hours import WEEKDAYS, BusinessHours
from ledgerline.modules.calendar.periods import list_open_periods
from ledgerline.modules.calendar.schemas import Period


def list_open_times(start, end, **ranges_by_day):
    hours = BusinessHours.model_validate(
        {
            day: [{"start": opens, "end": closes} for opens, closes in ranges_by_day.get(day, [])]
            for day in WEEKDAYS
        }
    )
    periods = list_open_periods(hours, "America/New_York", Period(start=start, end=end))
    return [(f"{period.start:%d %H:%M}", f"{period.end:%d %H:%M}") for period in periods]


def test_open_periods_follow_daylight_saving():
    ranges = [("09:00", "17:00")]

    times = list_open_times("2027-03-12T00:00Z", "2027-03-16T00:00Z", friday=ranges, monday=ranges)

    assert times == [("12 14:00", "12 22:00"), ("15 13:00", "15 21:00")]


def test_overnight_hours_reach_into_the_next_day():
    times = list_open_times("2027-01-12T05:00Z", "2027-01-13T00:00Z", monday=[("21:00", "02:00")])

    assert times == [("12 05:00", "12 07:00")]


def test_adjacent_ranges_are_one_period():
    ranges = [("12:00", "17:00"), ("09:00", "12:00")]

    times = list_open_times("2027-01-11T00:00Z", "2027-01-12T00:00Z", monday=ranges)

    assert times == [("11 14:00", "11 22:00")]
