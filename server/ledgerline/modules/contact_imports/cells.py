"""Reads single values as spreadsheets write them."""

import re
from collections.abc import Iterable
from datetime import date, datetime
from enum import StrEnum

from dateutil import parser

from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from ledgerline.modules.contacts.schemas import MIN_YEAR

MAX_QUOTED_LENGTH = 40

# A text marker ('2125550134 or ="2125550134"), or the decimals of a numeric cell.
_SPREADSHEET_NUMBER = re.compile(r"""'(.*)|="(.*)"|(\d{10,})[.,]0+""")
_SCIENTIFIC_NUMBER = re.compile(r"\d[.,]\d+E\+?\d+", re.IGNORECASE)
_TIME = r"(?:[ T,]+\d{1,2}:\d\d.*)?"
_YEAR_FIRST_DATE = re.compile(r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)" + _TIME)
_COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
_YEAR_LAST_DATE = re.compile(r"(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)" + _TIME)
_SERIAL_DATE = re.compile(r"\d{5}([.,]\d+)?")
_MONTH_NAME = re.compile(r"[a-z]{3}", re.IGNORECASE)
# Case matters for these, because "Null" and "Nan" are names.
_EMPTY_MARKERS = frozenset({"N/A", "n/a", "#N/A", "NA", "NULL", "null", "NaN", "-", "--", "–", "—"})
_EMPTY_DATES = frozenset({"", "none", "unknown", "0/0/00", "00/00/0000", "0000-00-00"})
# What .NET and SQL Server export for a missing date.
_DEFAULT_DATES = frozenset({date(1, 1, 1), date(1900, 1, 1)})
_TRUE_VALUES = frozenset({"yes", "y", "true", "t", "1", "x", "checked", "opted out"})
_FALSE_VALUES = frozenset({"", "no", "n", "false", "f", "0", "unchecked"})


class DateOrder(StrEnum):
    MONTH_FIRST = "month_first"
    DAY_FIRST = "day_first"


class InvalidCellError(ValueError):
    """The message is shown to the user as the cause of a rejected row."""

    def __init__(self, cell: str, problem: str) -> None:
        ellipsis = "…" if len(cell) > MAX_QUOTED_LENGTH else ""
        super().__init__(f"“{cell[:MAX_QUOTED_LENGTH]}{ellipsis}” {problem}")


def parse_text(cell: str) -> str:
    return "" if cell in _EMPTY_MARKERS else cell


def parse_phone(cell: str) -> str:
    if _SCIENTIFIC_NUMBER.fullmatch(cell):
        raise InvalidCellError(cell, "lost digits in the spreadsheet. Format the column as text.")
    match = _SPREADSHEET_NUMBER.fullmatch(cell)
    try:
        return normalize_phone_number("".join(match.groups("")) if match else cell)
    except InvalidPhoneNumberError:
        raise InvalidCellError(cell, "isn’t a complete phone number.") from None


def is_phone_number(cell: str) -> bool:
    try:
        parse_phone(cell)
    except InvalidCellError:
        return False
    return True


def parse_flag(cell: str) -> bool:
    if cell.lower() not in _TRUE_VALUES | _FALSE_VALUES:
        raise InvalidCellError(cell, "isn’t yes or no.")
    return cell.lower() in _TRUE_VALUES


def is_ambiguous_date(cell: str) -> bool:
    match = _YEAR_LAST_DATE.fullmatch(cell)
    return bool(match and int(match[1]) != int(match[2]) and _get_only_order(cell) is None)


def infer_date_order(cells: Iterable[str]) -> DateOrder | None:
    """Return the order that dates such as 12/25/1960 prove, unless they prove both."""
    orders = {_get_only_order(cell) for cell in cells} - {None}
    return orders.pop() if len(orders) == 1 else None


def parse_date(cell: str, order: DateOrder | None, today: date) -> date | None:
    """An ambiguous date without an `order` is None; the import cannot start in that state."""
    if cell.lower() in _EMPTY_DATES or (order is None and is_ambiguous_date(cell)):
        return None
    if _SERIAL_DATE.fullmatch(cell):
        # Its epoch, 1900 or 1904, is a workbook setting that the file does not carry.
        raise InvalidCellError(cell, "is a spreadsheet’s day count. Format the column as dates.")
    try:
        value = _read_date(cell, order, today)
    except (ValueError, ArithmeticError):
        raise InvalidCellError(cell, "isn’t a full date such as March 7, 1958.") from None
    if value in _DEFAULT_DATES:
        return None
    if value.year < MIN_YEAR:
        raise InvalidCellError(cell, f"is before {MIN_YEAR}.")
    return value


def _get_only_order(cell: str) -> DateOrder | None:
    match = _YEAR_LAST_DATE.fullmatch(cell)
    if match and int(match[1]) <= 12 < int(match[2]) <= 31:
        return DateOrder.MONTH_FIRST
    if match and int(match[2]) <= 12 < int(match[1]) <= 31:
        return DateOrder.DAY_FIRST
    return None


def _read_date(cell: str, order: DateOrder | None, today: date) -> date:
    if match := _YEAR_FIRST_DATE.fullmatch(cell) or _COMPACT_DATE.fullmatch(cell):
        return date(*map(int, match.groups()))
    if match := _YEAR_LAST_DATE.fullmatch(cell):
        first, second, year = map(int, match.groups())
        is_day_first = (_get_only_order(cell) or order) is DateOrder.DAY_FIRST
        month, day = (second, first) if is_day_first else (first, second)
        has_century = len(match[3]) == 4
        return date(year, month, day) if has_century else _add_century(year, month, day, today)
    if not _MONTH_NAME.search(cell):
        raise ValueError(f"cell={cell!r} has no known date format")
    # dateutil takes missing parts from `default`, so two defaults reveal an incomplete date.
    first_result, second_result = (
        parser.parse(cell, default=datetime.fromisoformat(default), ignoretz=True).date()
        for default in ("2000-01-01", "2004-03-03")
    )
    if first_result != second_result:
        raise ValueError(f"cell={cell!r} lacks a year, month or day")
    year, month, day = first_result.year, first_result.month, first_result.day
    has_century = str(year) in cell
    return date(year, month, day) if has_century else _add_century(year % 100, month, day, today)


def _add_century(two_digit_year: int, month: int, day: int, today: date) -> date:
    """Birthdays and anniversaries are in the past."""
    is_past = (2000 + two_digit_year, month, day) <= (today.year, today.month, today.day)
    return date(two_digit_year + (2000 if is_past else 1900), month, day)
