from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from ledgerline.core.business_hours import WEEKDAYS, BusinessHours
from ledgerline.modules.calendar.schemas import Period

ONE_DAY = timedelta(days=1)


def merge_intervals(intervals: Iterable[tuple[datetime, datetime]]) -> list[Period]:
    """Return `intervals` in order, with adjacent and overlapping ones joined."""
    periods: list[Period] = []
    for start, end in sorted(intervals):
        if periods and start <= periods[-1].end:
            periods[-1].end = max(periods[-1].end, end)
        else:
            periods.append(Period(start=start, end=end))
    return periods


def list_open_periods(hours: BusinessHours, timezone: str, bounds: Period) -> list[Period]:
    """Return the parts of `bounds` that lie within `hours`."""
    zone = ZoneInfo(timezone)

    def get_instant(day: date, time_of_day: str) -> datetime:
        return datetime.combine(day, time.fromisoformat(time_of_day), zone).astimezone(UTC)

    intervals = []
    # The previous day's hours can run past midnight.
    day = bounds.start.astimezone(zone).date() - ONE_DAY
    while day <= bounds.end.astimezone(zone).date():
        for time_range in getattr(hours, WEEKDAYS[day.weekday()]):
            end_day = day + ONE_DAY if time_range.end < time_range.start else day
            start = max(get_instant(day, time_range.start), bounds.start)
            end = min(get_instant(end_day, time_range.end), bounds.end)
            if start < end:
                intervals.append((start, end))
        day += ONE_DAY
    return merge_intervals(intervals)
