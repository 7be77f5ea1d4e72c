"""Turns a feed into the occurrences that overlap a period."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from ledgerline.modules.calendar import icalendar
from ledgerline.modules.calendar.icalendar import Component, Property, is_date, parse_wall_time
from ledgerline.modules.calendar.recurrence import WorkLimit, expand_rule, parse_rule
from ledgerline.modules.calendar.timezones import FeedTimezones
from ledgerline.providers.calendar.protocol import CalendarFeedError

MAX_OCCURRENCE_COUNT = 10_000
# A series above this, such as an hourly reminder, is skipped so that the other events stay.
MAX_SERIES_OCCURRENCE_COUNT = 5000
MAX_TITLE_LENGTH = 255
MAX_DESCRIPTION_LENGTH = 2000
ONE_DAY = timedelta(days=1)
# Converting a time costs about as much as testing this many dates against a rule.
STEPS_PER_TIME = 4


@dataclass(frozen=True)
class Occurrence:
    start: datetime
    end: datetime
    # Set for an all-day event, which is on these dates in every timezone. The end is exclusive.
    start_date: date | None
    end_date: date | None
    title: str
    location: str
    description: str
    is_busy: bool


@dataclass(frozen=True)
class FeedContent:
    occurrences: list[Occurrence]
    # Events with a malformed time, an unknown timezone or an unsupported rule.
    skipped_event_count: int


def read_feed(content: bytes, owner_timezone: str, start: datetime, end: datetime) -> FeedContent:
    """All-day events and times without a timezone are placed in `owner_timezone`."""
    calendar = icalendar.parse_calendar(content)
    return _FeedReader(calendar, owner_timezone, start, end).read_events()


class _FeedReader:
    def __init__(
        self, calendar: Component, owner_timezone: str, start: datetime, end: datetime
    ) -> None:
        self._events = calendar.list_children("VEVENT")
        self._owner_timezone = owner_timezone
        self._start, self._end = start, end
        self._limit = WorkLimit()
        self._timezones = FeedTimezones(calendar, start.date(), end.date(), self._limit)
        # By UID: the original starts of the instances that another VEVENT moves or cancels.
        self._replaced_starts: dict[str, list[Property]] = defaultdict(list)
        for event in self._events:
            self._replaced_starts[event.get_text("UID")] += event.list_values("RECURRENCE-ID")

    def read_events(self) -> FeedContent:
        occurrences: list[Occurrence] = []
        skipped_event_count = 0
        for event in self._events:
            if event.get_text("STATUS").upper() == "CANCELLED":
                continue
            try:
                occurrences += list(self._expand_event(event))
            except (ValueError, OverflowError):
                skipped_event_count += 1
            if len(occurrences) > MAX_OCCURRENCE_COUNT:
                raise CalendarFeedError("This calendar has too many events.")
        occurrences.sort(key=lambda occurrence: (occurrence.start, occurrence.title))
        return FeedContent(occurrences, skipped_event_count)

    def _expand_event(self, event: Component) -> Iterator[Occurrence]:
        dtstart = event.find_property("DTSTART")
        if dtstart is None:
            raise ValueError("VEVENT has no DTSTART")
        is_all_day = is_date(dtstart.value)
        duration = self._get_duration(event, dtstart)
        title = event.get_text("SUMMARY")[:MAX_TITLE_LENGTH]
        location = event.get_text("LOCATION")[:MAX_TITLE_LENGTH]
        description = event.get_text("DESCRIPTION")[:MAX_DESCRIPTION_LENGTH]
        is_busy = (
            event.get_text("TRANSP").upper() != "TRANSPARENT"
            and event.get_text("X-MICROSOFT-CDO-BUSYSTATUS").upper() != "FREE"
        )
        for start, wall_time in self._list_starts(event, dtstart, duration).items():
            start_date, end_date, end = None, None, start + duration
            if is_all_day:
                start_date, end_date = wall_time.date(), (wall_time + duration).date()
                end = self._convert_to_utc(wall_time + duration, self._owner_timezone)
            if start < self._end and end >= self._start:
                yield Occurrence(
                    start, end, start_date, end_date, title, location, description, is_busy
                )

    def _get_duration(self, event: Component, dtstart: Property) -> timedelta:
        dtend = event.find_property("DTEND")
        if dtend is None:
            duration = icalendar.parse_duration(event.get_text("DURATION") or "P0D")
        elif is_date(dtstart.value):
            duration = parse_wall_time(dtend.value) - parse_wall_time(dtstart.value)
        else:
            timezone_id = self._get_timezone_id(dtstart, self._owner_timezone)
            duration = self._read_time(dtend, timezone_id) - self._read_time(dtstart, timezone_id)
        return max(duration, ONE_DAY if is_date(dtstart.value) else timedelta())

    def _list_starts(
        self, event: Component, dtstart: Property, duration: timedelta
    ) -> dict[datetime, datetime]:
        """Return the wall time of each instance by its start in UTC."""
        timezone_id = self._get_timezone_id(dtstart, self._owner_timezone)
        first_time = parse_wall_time(dtstart.value)
        starts = {self._convert_to_utc(first_time, timezone_id): first_time}
        if "RECURRENCE-ID" in event.properties:
            return starts
        for item in event.list_values("RDATE"):
            starts[self._read_time(item, timezone_id)] = parse_wall_time(item.value)
        if rule_text := event.get_text("RRULE"):
            starts |= self._list_rule_starts(rule_text, dtstart, timezone_id, duration)
        exclusions = event.list_values("EXDATE") + self._replaced_starts[event.get_text("UID")]
        self._limit.add_steps(len(exclusions))
        excluded_dates: set[date] = set()
        for item in exclusions:
            # Outlook names an instance of an all-day event by midnight in its own timezone.
            if is_date(item.value) or is_date(dtstart.value):
                excluded_dates.add(parse_wall_time(item.value).date())
            else:
                starts.pop(self._read_time(item, timezone_id), None)
        return {start: time for start, time in starts.items() if time.date() not in excluded_dates}

    def _list_rule_starts(
        self, rule_text: str, dtstart: Property, timezone_id: str, duration: timedelta
    ) -> dict[datetime, datetime]:
        """The rule repeats the wall time, so an event keeps its hour across daylight saving."""
        rule = parse_rule(rule_text, parse_wall_time(dtstart.value))
        until = self._end
        if rule.until:
            until_value = rule.until
            if is_date(dtstart.value):
                # Midnight UTC names a date here. As an instant, it precedes that date west of UTC.
                until_value = until_value.removesuffix("T000000Z")
            if is_date(until_value):
                until_value += "T235959"
            # Some feeds write the year 9999, which would overflow in a conversion.
            if parse_wall_time(until_value).date() <= self._end.date() + ONE_DAY:
                until = self._read_time(Property(until_value, None), timezone_id)
        from_date, to_date = (self._start - duration - ONE_DAY).date(), (until + ONE_DAY).date()
        starts = {}
        for wall_time in expand_rule(rule, from_date, to_date, self._limit):
            start = self._convert_to_utc(wall_time, timezone_id)
            if start <= until:
                starts[start] = wall_time
            if len(starts) > MAX_SERIES_OCCURRENCE_COUNT:
                raise ValueError("RRULE has more than MAX_SERIES_OCCURRENCE_COUNT instances")
        return starts

    def _get_timezone_id(self, time: Property, default_timezone_id: str) -> str:
        if is_date(time.value):
            return self._owner_timezone
        return "UTC" if time.value.endswith("Z") else time.timezone_id or default_timezone_id

    def _read_time(self, time: Property, default_timezone_id: str) -> datetime:
        timezone_id = self._get_timezone_id(time, default_timezone_id)
        return self._convert_to_utc(parse_wall_time(time.value), timezone_id)

    def _convert_to_utc(self, wall_time: datetime, timezone_id: str) -> datetime:
        self._limit.add_steps(STEPS_PER_TIME)
        return self._timezones.convert_to_utc(wall_time, timezone_id)
