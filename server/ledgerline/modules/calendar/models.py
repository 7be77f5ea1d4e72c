from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey


class CalendarConnection(Base):
    __tablename__ = "calendar_connections"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    encrypted_url: Mapped[TextColumn]
    host: Mapped[str]
    # Of the stored occurrences, so that an unchanged feed causes no writes and no event.
    content_hash: Mapped[str] = mapped_column(String(64), default="")
    skipped_event_count: Mapped[int] = mapped_column(default=0)
    # The time of the last good fetch, from which the stored period is counted.
    synced_at: Mapped[datetime]
    error_message: Mapped[str | None]
    next_refresh_at: Mapped[datetime] = mapped_column(index=True)


class CalendarEvent(Base):
    """One occurrence. The columns after `user_id` are the fields of `feed.Occurrence`."""

    __tablename__ = "calendar_events"
    __table_args__ = (Index(None, "user_id", "start"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("calendar_connections.user_id", ondelete="CASCADE")
    )
    start: Mapped[datetime]
    end: Mapped[datetime]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    title: Mapped[str]
    location: Mapped[str]
    description: Mapped[TextColumn]
    is_busy: Mapped[bool]
