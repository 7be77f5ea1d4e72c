from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey
from ledgerline.providers.smtp import SmtpSecurity


class RecordStatus(StrEnum):
    PENDING = "pending"
    ARCHIVED = "archived"
    FAILED = "failed"


class ArchiverConnection(Base):
    __tablename__ = "archiver_connections"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    host: Mapped[str]
    port: Mapped[int]
    security: Mapped[SmtpSecurity]
    username: Mapped[str | None]
    encrypted_password: Mapped[TextColumn | None]
    from_address: Mapped[str]
    journal_address: Mapped[str]
    # A larger record is delivered in numbered parts.
    max_message_megabytes: Mapped[int]
    last_success_at: Mapped[datetime | None]
    last_error: Mapped[TextColumn | None]


class ArchiveRecord(Base):
    """An immutable copy of a communication, and the state of its delivery. Never deleted."""

    __tablename__ = "archive_records"
    __table_args__ = (
        # Status comes first, because the metrics count by it across teams.
        Index(None, "status", "team_id", "next_attempt_at"),
        Index(None, "team_id", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID]
    # The advisor who sent or received it.
    user_id: Mapped[UUID]
    source_type: Mapped[str] = mapped_column(String(32))
    source_id: Mapped[UUID] = mapped_column(index=True)
    # RecordContent as JSON.
    content: Mapped[TextColumn]
    created_at: Mapped[datetime]
    status: Mapped[RecordStatus] = mapped_column(default=RecordStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Claiming a record moves this to the end of its lease.
    next_attempt_at: Mapped[datetime]
    first_failed_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]
