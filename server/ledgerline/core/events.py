"""The per-team event log that WebSocket clients follow and resume from."""

import json
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, insert, select, update
from sqlalchemy.orm import Mapped, Session, mapped_column

from ledgerline.core.database import Base, TextColumn
from ledgerline.core.schemas import ApiModel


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


# Every request runs these, and building a statement costs more than running it.
_ADVANCE_COUNTER = (
    update(EventCounter)
    .where(EventCounter.team_id == bindparam("target_id"))
    # LAST_INSERT_ID(expression) returns the new value without a second round trip.
    .values(last_sequence=func.last_insert_id(EventCounter.last_sequence + bindparam("increment")))
)
_INSERT_EVENT = insert(Event)
_SELECT_EVENTS = (
    select(Event.sequence, Event.audience, Event.payload)
    .where(Event.team_id == bindparam("team_id"), Event.sequence > bindparam("after"))
    .order_by(Event.sequence)
    .limit(bindparam("row_count"))
)


def append_events(
    session: Session, team_id: UUID, events: Sequence[PendingEvent], now: datetime
) -> None:
    """Store `events` under gap-free sequence numbers.

    The counter row stays locked until the commit, so sequence order is commit order. Call this
    last in a transaction.
    """
    connection = session.connection()
    last_sequence = connection.execute(
        _ADVANCE_COUNTER, {"target_id": team_id, "increment": len(events)}
    ).lastrowid
    connection.execute(
        _INSERT_EVENT,
        [
            {
                "team_id": team_id,
                "sequence": sequence,
                "audience": _encode_audience(event.audience),
                "payload": event.payload,
                "created_at": now,
            }
            for sequence, event in enumerate(events, start=last_sequence - len(events) + 1)
        ],
    )


def read_events(session: Session, team_id: UUID, *, after: int, limit: int) -> list[TeamEvent]:
    parameters = {"team_id": team_id, "after": after, "row_count": limit}
    rows = session.connection().execute(_SELECT_EVENTS, parameters)
    return [
        TeamEvent(sequence, None if audience is None else frozenset(json.loads(audience)), payload)
        for sequence, audience, payload in rows
    ]


def get_last_sequences(session: Session, team_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = session.execute(
        select(EventCounter.team_id, EventCounter.last_sequence).where(
            EventCounter.team_id.in_(team_ids)
        )
    )
    return {row.team_id: row.last_sequence for row in rows}


def _encode_audience(audience: Collection[UUID] | None) -> str | None:
    return None if audience is None else json.dumps([str(user_id) for user_id in audience])
