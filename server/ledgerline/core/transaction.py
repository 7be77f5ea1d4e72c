from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Connection
from sqlalchemy.orm import Session

from ledgerline.core.database import Base
from ledgerline.core.events import EventPayload, PendingEvent, TeamEvent, append_events
from ledgerline.core.settings import Settings

RowT = TypeVar("RowT", bound=Base)


class Transaction:
    """One action's database work. `Runtime.begin` commits it; services never do."""

    def __init__(self, connection: Connection, now: datetime, settings: Settings) -> None:
        # Statements on the connection bypass the ORM: they neither flush nor refresh its objects.
        self.connection = connection
        self.now = now
        self.settings = settings
        self.pending_events: dict[UUID, list[PendingEvent]] = defaultdict(list)
        self.due_job_ids: list[UUID] = []
        self._session: Session | None = None

    @property
    def session(self) -> Session:
        """Created on first use, because the busiest routes need only `connection`."""
        if self._session is None:
            self._session = Session(
                self.connection, expire_on_commit=False, join_transaction_mode="rollback_only"
            )
        return self._session

    def insert(self, row: RowT) -> RowT:
        """Insert `row` now, so that its defaults are set and other rows can reference it."""
        self.session.add(row)
        self.session.flush()
        return row

    def publish(
        self, team_id: UUID, payload: EventPayload, *, audience: Collection[UUID] | None
    ) -> None:
        """Send `payload` on commit to the users in `audience`, or to the whole team if None."""
        self.pending_events[team_id].append(PendingEvent(payload.model_dump_json(), audience))

    def store_changes(self) -> dict[UUID, list[TeamEvent]]:
        """Write the ORM's changes and then the events, which are returned by team id."""
        if self._session is not None:
            # Leaves the connection's transaction open. Unlike `flush`, raises after a failed flush.
            self._session.commit()
        return {
            team_id: append_events(self.connection, team_id, events, self.now)
            for team_id, events in sorted(self.pending_events.items())
        }

    def close(self) -> None:
        if self._session is not None:
            self._session.close()
