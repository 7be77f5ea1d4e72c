from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from ledgerline.core.database import Base
from ledgerline.core.events import EventPayload, PendingEvent, append_events
from ledgerline.core.settings import Settings

RowT = TypeVar("RowT", bound=Base)


class Transaction:
    """One action's database work. `Runtime.begin` commits it; services never do."""

    def __init__(self, session: Session, now: datetime, settings: Settings) -> None:
        self.session = session
        self.now = now
        self.settings = settings
        self.pending_events: dict[UUID, list[PendingEvent]] = defaultdict(list)
        self.due_job_ids: list[UUID] = []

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

    def store_events(self) -> None:
        self.session.flush()
        for team_id, events in sorted(self.pending_events.items()):
            append_events(self.session, team_id, events, self.now)
