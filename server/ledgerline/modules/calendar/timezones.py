"""Converts a feed's wall times to UTC."""

import bisect
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from tzlocal.windows_tz import win_tz

from ledgerline.modules.accounts.schemas import get_timezone_names
from ledgerline.modules.calendar.icalendar import Component, parse_wall_time, unescape_text
from ledgerline.modules.calendar.recurrence import WorkLimit, expand_rule, parse_rule

# From this wall time on, this offset from UTC applies.
Transition = tuple[datetime, timedelta]

# Long enough before the first date to include the transition that is in effect on it.
TRANSITION_LOOKBACK = timedelta(days=400)


class FeedTimezones:
    """Resolves a TZID as an IANA name, as a Windows name, or else by the feed's VTIMEZONE."""

    def __init__(
        self, calendar: Component, from_date: date, to_date: date, limit: WorkLimit
    ) -> None:
        self._definitions = {
            definition.get_text("TZID"): definition
            for definition in calendar.list_children("VTIMEZONE")
        }
        self._from_date, self._to_date = from_date, to_date
        self._limit = limit
        self._transitions: dict[str, list[Transition]] = {}

    def convert_to_utc(self, wall_time: datetime, timezone_id: str) -> datetime:
        """Raises ValueError if `timezone_id` is neither known nor defined."""
        name = win_tz.get(timezone_id, timezone_id)
        if name in get_timezone_names():
            # With fold=0, a skipped or repeated time takes the earlier offset, as RFC 5545 says.
            return wall_time.replace(tzinfo=ZoneInfo(name)).astimezone(UTC)
        transitions = self._get_transitions(unescape_text(timezone_id))
        index = bisect.bisect_right(transitions, wall_time, key=lambda transition: transition[0])
        _, offset = transitions[max(index - 1, 0)]
        return (wall_time - offset).replace(tzinfo=UTC)

    def _get_transitions(self, timezone_id: str) -> list[Transition]:
        if timezone_id not in self._transitions:
            # Removed first, so that a malformed definition is parsed once and not per event.
            definition = self._definitions.pop(timezone_id, None)
            if definition is None or not definition.children:
                raise ValueError("TZID has no VTIMEZONE")
            self._transitions[timezone_id] = sorted(
                transition
                for observance in definition.children
                for transition in self._list_transitions(observance)
            )
        return self._transitions[timezone_id]

    def _list_transitions(self, observance: Component) -> list[Transition]:
        start = parse_wall_time(observance.get_text("DTSTART"))
        offset = datetime.strptime(observance.get_text("TZOFFSETTO"), "%z").utcoffset()
        times = [start, *(parse_wall_time(item.value) for item in observance.list_values("RDATE"))]
        if rule_text := observance.get_text("RRULE"):
            rule = parse_rule(rule_text, start)
            until_date = parse_wall_time(rule.until).date() if rule.until else self._to_date
            # The last transition of a rule that has ended can still be the one in effect.
            from_date = min(until_date, self._from_date) - TRANSITION_LOOKBACK
            times += expand_rule(rule, from_date, min(until_date, self._to_date), self._limit)
        return [(time, offset or timedelta()) for time in times]
