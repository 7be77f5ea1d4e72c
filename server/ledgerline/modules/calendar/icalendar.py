"""The syntax of iCalendar (RFC 5545): content lines, components and value types."""

import re
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from ledgerline.providers.calendar.protocol import CalendarFeedError

MAX_LINE_COUNT = 600_000
FOLD_PATTERN = re.compile(rb"\r?\n[ \t]")
# Possessive quantifiers keep matching linear in the length of a malformed line.
LINE_PATTERN = re.compile(r'([\w-]++)((?:;(?:"[^"]*+"|[^":;])*+)*+):(.*)', re.DOTALL)
PARAMETER_PATTERN = re.compile(r';([\w-]++)=(?:"([^"]*+)"|([^;]*+))')
TIME_PATTERN = re.compile(r"\d{8}(T\d{6}Z?)?", re.ASCII)
DURATION_PATTERN = re.compile(
    r"\+?P(?:(?P<weeks>\d+)W)?(?:(?P<days>\d+)D)?"
    r"(?:T(?:(?P<hours>\d+)H)?(?:(?P<minutes>\d+)M)?(?:(?P<seconds>\d+)S)?)?"
)


@dataclass(frozen=True, slots=True)
class Property:
    value: str
    # The only parameter that affects the result; a date is recognized by its length.
    timezone_id: str | None


@dataclass(slots=True)
class Component:
    name: str
    properties: dict[str, list[Property]] = field(default_factory=dict)
    children: list["Component"] = field(default_factory=list)

    def find_property(self, name: str) -> Property | None:
        return self.properties[name][0] if name in self.properties else None

    def get_text(self, name: str) -> str:
        """Return the unescaped value of the property `name`, or "" if there is none."""
        found = self.find_property(name)
        return unescape_text(found.value).strip() if found else ""

    def list_values(self, name: str) -> list[Property]:
        """Return each comma-separated value of each property called `name`."""
        return [
            Property(value, found.timezone_id)
            for found in self.properties.get(name, [])
            for value in found.value.split(",")
            if value
        ]

    def list_children(self, name: str) -> list["Component"]:
        return [child for child in self.children if child.name == name]


def parse_calendar(content: bytes) -> Component:
    """Return the VCALENDAR. One that was cut short is an error, since it would drop events."""
    # Unfolded before decoding, because a fold can split a UTF-8 sequence.
    text = FOLD_PATTERN.sub(b"", content).decode("utf-8-sig", errors="replace").lstrip()
    if text[:15].upper() != "BEGIN:VCALENDAR":
        raise CalendarFeedError("This link isn’t a calendar. Use the iCal or ICS link.")
    if text.count("\n") > MAX_LINE_COUNT:
        raise CalendarFeedError("This calendar has too many events.")
    open_components = [Component("")]
    for line in text.split("\n"):
        match = LINE_PATTERN.match(line)
        if match is None:
            continue
        name, parameters, value = match[1].upper(), match[2], match[3].rstrip()
        if name == "BEGIN":
            component = Component(value.upper())
            open_components[-1].children.append(component)
            open_components.append(component)
        elif name == "END":
            component = open_components.pop()
            if len(open_components) == 1:
                return component
        else:
            found = Property(value, _find_timezone_id(parameters))
            open_components[-1].properties.setdefault(name, []).append(found)
    raise CalendarFeedError("The calendar service sent an incomplete calendar.")


def unescape_text(value: str) -> str:
    return re.sub(r"\\([\\;,nN])", lambda match: "\n" if match[1] in "nN" else match[1], value)


def parse_wall_time(value: str) -> datetime:
    """Return a DATE or DATE-TIME as a naive datetime, without applying a trailing Z."""
    if not TIME_PATTERN.fullmatch(value):
        raise ValueError("value is not a DATE or DATE-TIME")
    return datetime.fromisoformat(value.removesuffix("Z"))


def is_date(value: str) -> bool:
    return len(value) == len("YYYYMMDD")


def parse_duration(value: str) -> timedelta:
    match = DURATION_PATTERN.fullmatch(value)
    if match is None:
        raise ValueError("value is not a positive DURATION")
    return timedelta(**{unit: int(count) for unit, count in match.groupdict("0").items()})


def _find_timezone_id(parameters: str) -> str | None:
    for name, quoted_value, value in PARAMETER_PATTERN.findall(parameters):
        if name.upper() == "TZID":
            return str(quoted_value or value)
    return None
