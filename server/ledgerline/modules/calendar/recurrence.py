"""Expands an RRULE (RFC 5545, section 3.3.10) into dates, with a bound on the work.

dateutil cannot be bounded: given a rule that never matches, such as February 30, it searches up
to the year 9999 without returning control.
"""

import calendar
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from ledgerline.providers.calendar.protocol import CalendarFeedError

WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]
FREQUENCIES = {"DAILY", "WEEKLY", "MONTHLY", "YEARLY"}
SUPPORTED_PARTS = {
    *("FREQ", "INTERVAL", "COUNT", "UNTIL", "WKST"),
    *("BYMONTH", "BYMONTHDAY", "BYYEARDAY", "BYDAY", "BYSETPOS"),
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
    first_date: date
    frequency: str
    interval: int
    count: int | None
    # The raw value, which the caller compares because it can be a UTC time.
    until: str | None
    week_start: int
    months: set[int]
    month_days: set[int]
    year_days: set[int]
    # (ordinal, weekday): (-1, 4) is the last Friday, and (0, 4) is every Friday.
    weekdays: set[tuple[int, int]]
    set_positions: set[int]


def parse_rule(text: str, start: datetime) -> Rule:
    """Raises ValueError for a malformed rule, and for one that repeats within a day."""
    parts = dict(part.split("=") for part in text.upper().split(";") if part)
    for name, value in (("BYHOUR", start.hour), ("BYMINUTE", start.minute), ("BYSECOND", 0)):
        if int(parts.pop(name, value)) != value:
            raise ValueError(f"{name} differs from DTSTART")
    frequency, interval = parts.get("FREQ", ""), int(parts.get("INTERVAL", 1))
    if frequency not in FREQUENCIES or interval < 1 or parts.keys() - SUPPORTED_PARTS:
        raise ValueError("RRULE has an unsupported part")
    if not parts.keys() & {"BYMONTHDAY", "BYYEARDAY", "BYDAY"}:
        parts = {
            "DAILY": {},
            "WEEKLY": {"BYDAY": WEEKDAYS[start.weekday()]},
            "MONTHLY": {"BYMONTHDAY": str(start.day)},
            "YEARLY": {"BYMONTH": str(start.month), "BYMONTHDAY": str(start.day)},
        }[frequency] | parts

    def list_values(name: str) -> list[str]:
        return parts[name].split(",") if name in parts else []

    return Rule(
        first_date=start.date(),
        frequency=frequency,
        interval=interval,
        count=int(parts["COUNT"]) if "COUNT" in parts else None,
        until=parts.get("UNTIL"),
        week_start=WEEKDAYS.index(parts.get("WKST", "MO")),
        months=set(map(int, list_values("BYMONTH"))),
        month_days=set(map(int, list_values("BYMONTHDAY"))),
        year_days=set(map(int, list_values("BYYEARDAY"))),
        weekdays=set(map(_parse_weekday, list_values("BYDAY"))),
        set_positions=set(map(int, list_values("BYSETPOS"))),
    )


def expand_rule(rule: Rule, from_date: date, to_date: date, limit: WorkLimit) -> Iterator[date]:
    """Yield the rule's dates from `from_date` through `to_date`, in order. UNTIL is not applied."""
    first_index = _get_period_index(rule, rule.first_date)
    # Only COUNT depends on the periods before `from_date`.
    if rule.count is None:
        skipped_count = max(0, _get_period_index(rule, from_date) - first_index)
        first_index += skipped_count - skipped_count % rule.interval
    match_count = 0
    for index in range(first_index, _get_period_index(rule, to_date) + 1, rule.interval):
        period_dates = _list_period_dates(rule, index)
        limit.add_steps(len(period_dates) + 1)
        for day in _select_positions(rule, [day for day in period_dates if _is_match(rule, day)]):
            if day < rule.first_date:
                continue
            match_count += 1
            if day > to_date or (rule.count is not None and match_count > rule.count):
                return
            if day >= from_date:
                yield day


def _parse_weekday(value: str) -> tuple[int, int]:
    match = re.fullmatch(r"([+-]?\d+)?([A-Z]{2})", value.strip())
    if match is None:
        raise ValueError("BYDAY value is not a weekday")
    return int(match[1] or 0), WEEKDAYS.index(match[2])


def _get_period_index(rule: Rule, day: date) -> int:
    """Number the days, weeks, months or years consecutively. Ordinal 1 is a Monday."""
    return {
        "DAILY": day.toordinal(),
        "WEEKLY": (day.toordinal() - 1 - rule.week_start) // 7,
        "MONTHLY": day.year * 12 + day.month - 1,
        "YEARLY": day.year,
    }[rule.frequency]


def _list_period_dates(rule: Rule, index: int) -> list[date]:
    match rule.frequency:
        case "DAILY":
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


def _is_match(rule: Rule, day: date) -> bool:
    if rule.months and day.month not in rule.months:
        return False
    if rule.month_days and rule.month_days.isdisjoint(_get_month_positions(day)):
        return False
    if rule.year_days and rule.year_days.isdisjoint(_get_year_positions(day)):
        return False
    if not rule.weekdays or (0, day.weekday()) in rule.weekdays:
        return True
    if rule.frequency in ("DAILY", "WEEKLY"):
        return False
    is_by_year = rule.frequency == "YEARLY" and not rule.months
    from_start, from_end = _get_year_positions(day) if is_by_year else _get_month_positions(day)
    ordinals = ((from_start + 6) // 7, from_end // 7)
    return any((ordinal, day.weekday()) in rule.weekdays for ordinal in ordinals)


def _get_month_positions(day: date) -> tuple[int, int]:
    """Return the day's number from the start, and from the end: January 31 is (31, -1)."""
    return day.day, day.day - calendar.monthrange(day.year, day.month)[1] - 1


def _get_year_positions(day: date) -> tuple[int, int]:
    return (day - date(day.year, 1, 1)).days + 1, (day - date(day.year, 12, 31)).days - 1


def _select_positions(rule: Rule, dates: list[date]) -> list[date]:
    if not rule.set_positions:
        return dates
    return [
        day
        for index, day in enumerate(dates)
        if index + 1 in rule.set_positions or index - len(dates) in rule.set_positions
    ]
