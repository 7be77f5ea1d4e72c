"""Expands an RRULE (RFC 5545, section 3.3.10) into wall times, with a bound on the work.

dateutil cannot be bounded: given a rule that never matches, such as February 30, it searches up
to the year 9999 without returning control.
"""

import calendar
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import product

from ledgerline.providers.calendar.protocol import CalendarFeedError

WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]
# These rules are expanded day by day.
SUBDAILY_UNITS = {"MINUTELY": timedelta(minutes=1), "HOURLY": timedelta(hours=1)}
FREQUENCIES = {*SUBDAILY_UNITS, "DAILY", "WEEKLY", "MONTHLY", "YEARLY"}
SUPPORTED_PARTS = {
    *("FREQ", "INTERVAL", "COUNT", "UNTIL", "WKST"),
    *("BYMONTH", "BYMONTHDAY", "BYYEARDAY", "BYWEEKNO", "BYDAY", "BYSETPOS"),
    *("BYHOUR", "BYMINUTE", "BYSECOND"),
}
MAX_STEP_COUNT = 2_000_000


class WorkLimit:
    """Counts the steps that one feed has taken, across all of its events and timezones."""

    def __init__(self) -> None:
        self._step_count = 0

    def add_steps(self, step_count: int) -> None:
        self._step_count += step_count
        if self._step_count > MAX_STEP_COUNT:
            raise CalendarFeedError("This calendar has too many repeating events.")


@dataclass(frozen=True)
class Rule:
    start: datetime
    frequency: str
    interval: int
    count: int | None
    # The raw value, which the caller compares because it can be a UTC time.
    until: str | None
    week_start: int
    months: set[int]
    month_days: set[int]
    year_days: set[int]
    week_numbers: set[int]
    # (ordinal, weekday): (-1, 4) is the last Friday, and (0, 4) is every Friday.
    weekdays: set[tuple[int, int]]
    hours: list[int]
    minutes: list[int]
    seconds: list[int]
    set_positions: set[int]


def parse_rule(text: str, start: datetime) -> Rule:
    """Raises ValueError for a malformed rule, and for one that repeats by the second."""
    parts = dict(part.split("=") for part in text.upper().split(";") if part)
    frequency, interval = parts.get("FREQ", ""), int(parts.get("INTERVAL", 1))
    if frequency not in FREQUENCIES or interval < 1 or parts.keys() - SUPPORTED_PARTS:
        raise ValueError("RRULE has an unsupported part")
    if frequency in SUBDAILY_UNITS and "BYSETPOS" in parts:
        raise ValueError(f"BYSETPOS is not supported with FREQ={frequency}")
    parts = _get_implied_parts(parts, start) | parts

    def list_values(name: str) -> list[str]:
        return parts[name].split(",") if name in parts else []

    def parse_numbers(name: str) -> set[int]:
        return set(map(int, list_values(name)))

    return Rule(
        start=start,
        frequency=frequency,
        interval=interval,
        count=int(parts["COUNT"]) if "COUNT" in parts else None,
        until=parts.get("UNTIL"),
        week_start=WEEKDAYS.index(parts.get("WKST", "MO")),
        months=parse_numbers("BYMONTH"),
        month_days=parse_numbers("BYMONTHDAY"),
        year_days=parse_numbers("BYYEARDAY"),
        week_numbers=parse_numbers("BYWEEKNO"),
        weekdays=set(map(_parse_weekday, list_values("BYDAY"))),
        hours=sorted(parse_numbers("BYHOUR") or range(24)),
        minutes=sorted(parse_numbers("BYMINUTE") or range(60)),
        seconds=sorted(parse_numbers("BYSECOND")),
        set_positions=parse_numbers("BYSETPOS"),
    )


def expand_rule(rule: Rule, from_date: date, to_date: date, limit: WorkLimit) -> Iterator[datetime]:
    """Yield the rule's times from `from_date` through `to_date`, in order. UNTIL is not applied."""
    step = 1 if rule.frequency in SUBDAILY_UNITS else rule.interval
    first_index = _get_period_index(rule, rule.start.date())
    # Only COUNT depends on the periods before `from_date`.
    if rule.count is None:
        skipped_count = max(0, _get_period_index(rule, from_date) - first_index)
        first_index += skipped_count - skipped_count % step
    match_count = 0
    for index in range(first_index, _get_period_index(rule, to_date) + 1, step):
        for wall_time in _select_positions(rule, _list_period_times(rule, index, limit)):
            if wall_time < rule.start:
                continue
            match_count += 1
            if wall_time.date() > to_date or (rule.count is not None and match_count > rule.count):
                return
            if wall_time.date() >= from_date:
                yield wall_time


def _get_implied_parts(parts: dict[str, str], start: datetime) -> dict[str, str]:
    """Return the values that DTSTART supplies for the units below the rule's frequency."""
    frequency = parts["FREQ"]
    implied_parts = {"BYSECOND": str(start.second)}
    if frequency != "MINUTELY":
        implied_parts["BYMINUTE"] = str(start.minute)
    if frequency not in SUBDAILY_UNITS:
        implied_parts["BYHOUR"] = str(start.hour)
    if parts.keys() & {"BYMONTHDAY", "BYYEARDAY", "BYDAY"}:
        return implied_parts
    if frequency == "WEEKLY" or "BYWEEKNO" in parts:
        implied_parts["BYDAY"] = WEEKDAYS[start.weekday()]
    elif frequency == "MONTHLY":
        implied_parts["BYMONTHDAY"] = str(start.day)
    elif frequency == "YEARLY":
        implied_parts |= {"BYMONTH": str(start.month), "BYMONTHDAY": str(start.day)}
    return implied_parts


def _parse_weekday(value: str) -> tuple[int, int]:
    match = re.fullmatch(r"([+-]?\d+)?([A-Z]{2})", value.strip())
    if match is None:
        raise ValueError("BYDAY value is not a weekday")
    return int(match[1] or 0), WEEKDAYS.index(match[2])


def _get_period_index(rule: Rule, day: date) -> int:
    """Number the days, weeks, months or years consecutively. Ordinal 1 is a Monday."""
    return {
        "WEEKLY": (day.toordinal() - 1 - rule.week_start) // 7,
        "MONTHLY": day.year * 12 + day.month - 1,
        "YEARLY": day.year,
    }.get(rule.frequency, day.toordinal())


def _list_period_times(rule: Rule, index: int, limit: WorkLimit) -> list[datetime]:
    period_dates = _list_period_dates(rule, index)
    days = [day for day in period_dates if _matches_rule(rule, day)]
    time_count = len(days) * len(rule.hours) * len(rule.minutes) * len(rule.seconds)
    limit.add_steps(max(len(period_dates), time_count) + 1)
    wall_times = (
        datetime.combine(day, time(hour, minute, second))
        for day, hour, minute, second in product(days, rule.hours, rule.minutes, rule.seconds)
    )
    return [wall_time for wall_time in wall_times if _is_on_subdaily_interval(rule, wall_time)]


def _is_on_subdaily_interval(rule: Rule, wall_time: datetime) -> bool:
    if rule.frequency not in SUBDAILY_UNITS:
        return True
    unit = SUBDAILY_UNITS[rule.frequency]
    first_unit_start = rule.start.replace(second=0)
    if rule.frequency == "HOURLY":
        first_unit_start = first_unit_start.replace(minute=0)
    return (wall_time - first_unit_start) // unit % rule.interval == 0


def _list_period_dates(rule: Rule, index: int) -> list[date]:
    match rule.frequency:
        case "MINUTELY" | "HOURLY" | "DAILY":
            return [date.fromordinal(index)]
        case "WEEKLY":
            first_date = date.fromordinal(index * 7 + 1 + rule.week_start)
            return [first_date + timedelta(days=offset) for offset in range(7)]
        case "MONTHLY":
            return _list_month_dates(index // 12, index % 12 + 1)
    months = [month for month in range(1, 13) if not rule.months or month in rule.months]
    return [day for month in months for day in _list_month_dates(index, month)]


def _list_month_dates(year: int, month: int) -> list[date]:
    return [date(year, month, day + 1) for day in range(calendar.monthrange(year, month)[1])]


def _matches_rule(rule: Rule, day: date) -> bool:
    if rule.months and day.month not in rule.months:
        return False
    if rule.month_days and rule.month_days.isdisjoint(_get_month_positions(day)):
        return False
    if rule.year_days and rule.year_days.isdisjoint(_get_year_positions(day)):
        return False
    if rule.week_numbers and rule.week_numbers.isdisjoint(_get_week_positions(rule, day)):
        return False
    if not rule.weekdays or (0, day.weekday()) in rule.weekdays:
        return True
    if rule.frequency not in ("MONTHLY", "YEARLY"):
        return False
    is_by_year = rule.frequency == "YEARLY" and not rule.months
    positions = _get_year_positions(day) if is_by_year else _get_month_positions(day)
    return any((ordinal, day.weekday()) in rule.weekdays for ordinal in _count_weeks(*positions))


def _get_month_positions(day: date) -> tuple[int, int]:
    """Return the day's number from the start, and from the end: January 31 is (31, -1)."""
    return day.day, day.day - calendar.monthrange(day.year, day.month)[1] - 1


def _get_year_positions(day: date) -> tuple[int, int]:
    return (day - date(day.year, 1, 1)).days + 1, (day - date(day.year, 12, 31)).days - 1


def _get_week_positions(rule: Rule, day: date) -> tuple[int, int]:
    """A week belongs to the year that holds its fourth day."""
    fourth_day = day + timedelta(days=3 - (day.weekday() - rule.week_start) % 7)
    return _count_weeks(*_get_year_positions(fourth_day))


def _count_weeks(day_from_start: int, day_from_end: int) -> tuple[int, int]:
    return (day_from_start + 6) // 7, day_from_end // 7


def _select_positions(rule: Rule, wall_times: list[datetime]) -> list[datetime]:
    if not rule.set_positions:
        return wall_times
    return [
        wall_time
        for index, wall_time in enumerate(wall_times)
        if index + 1 in rule.set_positions or index - len(wall_times) in rule.set_positions
    ]
