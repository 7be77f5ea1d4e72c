from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, PhoneColumn, UuidPrimaryKey


class ExportStatus(StrEnum):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"


class Export(Base):
    __tablename__ = "exports"
    __table_args__ = (Index(None, "team_id", "created_at", "id"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    requested_by_id: Mapped[UUID]
    # A number instead of a contact, because reassignment merges and deletes contacts.
    client_phone: Mapped[PhoneColumn | None]
    client_name: Mapped[str | None]
    advisor_id: Mapped[UUID | None]
    # Both are inclusive, in `timezone`.
    start_date: Mapped[date]
    end_date: Mapped[date]
    timezone: Mapped[str]
    includes_team_chats: Mapped[bool]
    created_at: Mapped[datetime]

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.BUILDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The worker that builds it renews this as it makes progress.
    lease_expires_at: Mapped[datetime | None]
    record_count: Mapped[int] = mapped_column(default=0)
    written_count: Mapped[int] = mapped_column(default=0)
    acknowledged_count: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    manifest_sha256: Mapped[str | None] = mapped_column(String(64))
    # When the stored file is deleted.
    expires_at: Mapped[datetime | None]

    @property
    def storage_key(self) -> str:
        """Differs per attempt, so that a stalled worker cannot replace its successor's file."""
        return f"exports/{self.id}-{self.attempt_count}.zip"

    @property
    def file_name(self) -> str:
        return f"ledgerline-export-{self.start_date}-to-{self.end_date}.zip"
