from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey

MAX_URL_LENGTH = 500


class NoteStatus(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


class CrmConnection(Base):
    """Another address is another CRM, so it gets a new row, to which no contact is linked."""

    __tablename__ = "crm_connections"

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), unique=True)
    url: Mapped[str] = mapped_column(String(MAX_URL_LENGTH))
    encrypted_api_key: Mapped[TextColumn]
    cursor: Mapped[TextColumn | None]
    # True while a sync job exists, so that there is never a second one.
    is_syncing: Mapped[bool] = mapped_column(default=False)
    next_sync_at: Mapped[datetime] = mapped_column(index=True)
    last_success_at: Mapped[datetime | None]
    # Shown to admins.
    last_error: Mapped[str | None]


class CrmLink(Base):
    """What a contact's last sync saw on each side. Changed only under the contact's lock."""

    __tablename__ = "crm_links"
    __table_args__ = (Index(None, "connection_id", "external_id"), TABLE_OPTIONS)

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), primary_key=True
    )
    connection_id: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL while the CRM does not have the contact. Some CRMs' ids differ only in case.
    external_id: Mapped[str | None] = mapped_column(String(255, collation="utf8mb4_bin"))
    is_deleted_in_crm: Mapped[bool] = mapped_column(default=False)
    # Two copies, because a contact can refuse a change, such as a new number while opted out.
    crm_fields: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    local_fields: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    # The contact's version at which nothing was left to send.
    synced_version: Mapped[int | None]
    # The last temporary failure to send the contact. It then waits behind the other contacts.
    export_failed_at: Mapped[datetime | None]


class CrmNote(Base):
    __tablename__ = "crm_notes"
    __table_args__ = (Index(None, "team_id", "status"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID]
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject: Mapped[str]
    body: Mapped[TextColumn]
    occurred_at: Mapped[datetime]
    status: Mapped[NoteStatus]
    queued_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
