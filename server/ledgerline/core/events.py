"""The per-team event log that WebSocket clients follow and resume from."""

import json
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Connection, and_, bindparam, func, insert, or_, select, update
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, TextColumn
from ledgerline.core.schemas import ApiModel

# Bounds a signal's size. A receiver reads the earlier events of a larger commit from MySQL.
MAX_SIGNALED_EVENT_COUNT = 20


class EventPayload(ApiModel):
    """Base of events. Each direct subclass has a literal `type` and appears in openapi.json.

    A payload carries whole objects instead of deltas, so applying it twice is harmless.
    """


class EventCounter(Base):
    """Separate from the team row, whose foreign key locks would deadlock with this update."""

    __tablename__ = "event_counters"

    team_id: Mapped[UUID] = mapped_column(primary_key=True)
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)


class Event(Base):
    __tablename__ = "events"

    team_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    # JSON array of user ids; NULL addresses the whole team.
    audience: Mapped[TextColumn | None]
    payload: Mapped[TextColumn]
    created_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class TeamEvent:
    """An event of one team; `audience` holds user ids as strings, or None for the whole team."""

    sequence: int
    audience: frozenset[str] | None
    payload: str

    def is_visible_to(self, user_id: UUID) -> bool:
        return self.audience is None or str(user_id) in self.audience


@dataclass(frozen=True)
class PendingEvent:
    payload: str
    audience: Collection[UUID] | None


_SIGNAL_ADAPTER = TypeAdapter(tuple[UUID, Sequence[TeamEvent]])

# Every request runs these, and building a statement costs more than running it.
_ADVANCE_COUNTER = (
    update(EventCounter)
    .where(EventCounter.team_id == bindparam("target_id"))
    # LAST_INSERT_ID(expression) returns the new value without a second round trip.
    .values(last_sequence=func.last_insert_id(EventCounter.last_sequence + bindparam("increment")))
)
_INSERT_EVENT = insert(Event)
_IS_LATER = and_(Event.team_id == bindparam("team_id"), Event.sequence > bindparam("after"))
_IS_IN_RANGE = and_(_IS_LATER, Event.sequence <= bindparam("through"))
_SELECT_EVENTS = select(Event.sequence, Event.audience, Event.payload).order_by(Event.sequence)
_SELECT_LATER_EVENTS = _SELECT_EVENTS.where(_IS_LATER).limit(bindparam("row_count"))
_SELECT_USER_EVENTS = _SELECT_EVENTS.where(
    _IS_IN_RANGE, or_(Event.audience.is_(None), Event.audience.contains(bindparam("user_id")))
)
_COUNT_EVENTS = select(func.count()).where(_IS_IN_RANGE)
_SELECT_COUNTERS = select(EventCounter.team_id, EventCounter.last_sequence).where(
    EventCounter.team_id.in_(bindparam("team_ids"))
)


def append_events(
    connection: Connection, team_id: UUID, pending_events: Sequence[PendingEvent], now: datetime
) -> list[TeamEvent]:
    """Store `pending_events` under gap-free sequence numbers.

    The counter row stays locked until the commit, so sequence order is commit order. Call this
    last in a transaction.
    """
    last_sequence = connection.execute(
        _ADVANCE_COUNTER, {"target_id": team_id, "increment": len(pending_events)}
    ).lastrowid
    events = [
        TeamEvent(
            sequence,
            None if event.audience is None else frozenset(map(str, event.audience)),
            event.payload,
        )
        for sequence, event in enumerate(pending_events, last_sequence - len(pending_events) + 1)
    ]
    rows = [
        {
            "team_id": team_id,
            "sequence": event.sequence,
            "audience": None if event.audience is None else json.dumps(sorted(event.audience)),
            "payload": event.payload,
            "created_at": now,
        }
        for event in events
    ]
    connection.execute(_INSERT_EVENT, rows)
    return events


def read_events(
    connection: Connection, team_id: UUID, *, after: int, limit: int
) -> list[TeamEvent]:
    parameters = {"team_id": team_id, "after": after, "row_count": limit}
    return _parse_events(connection.execute(_SELECT_LATER_EVENTS, parameters))


def read_user_events(
    connection: Connection, team_id: UUID, user_id: UUID, *, after: int, through: int
) -> list[TeamEvent] | None:
    """Return the events in the range that `user_id` may see, or None if any has been deleted."""
    parameters = {"team_id": team_id, "user_id": str(user_id), "after": after, "through": through}
    events = _parse_events(connection.execute(_SELECT_USER_EVENTS, parameters))
    # Counted second, so that a deletion between the two statements is noticed.
    is_complete = connection.scalar(_COUNT_EVENTS, parameters) == through - after
    return events if is_complete else None


def get_last_sequences(connection: Connection, team_ids: Sequence[UUID]) -> dict[UUID, int]:
    rows = connection.execute(_SELECT_COUNTERS, {"team_ids": team_ids})
    return {row.team_id: row.last_sequence for row in rows}


def encode_signal(team_id: UUID, events: Sequence[TeamEvent]) -> bytes:
    """Return the Redis message that announces a commit's `events` to the API processes."""
    return _SIGNAL_ADAPTER.dump_json((team_id, events[-MAX_SIGNALED_EVENT_COUNT:]))


def decode_signal(message: bytes) -> tuple[UUID, Sequence[TeamEvent]]:
    return _SIGNAL_ADAPTER.validate_json(message)


def _parse_events(rows: Iterable[tuple[int, str | None, str]]) -> list[TeamEvent]:
    return [
        TeamEvent(sequence, None if audience is None else frozenset(json.loads(audience)), payload)
        for sequence, audience, payload in rows
    ]
