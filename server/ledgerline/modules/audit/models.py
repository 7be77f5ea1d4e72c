from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey


class AuditEntry(Base):
    """One privileged action. Never changed or deleted."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "team_id", "created_at", "id"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID]
    actor_id: Mapped[UUID]
    action: Mapped[str] = mapped_column(String(64))
    subject_id: Mapped[UUID | None]
    description: Mapped[TextColumn]
    created_at: Mapped[datetime]
