from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey


class ReviewStatus(StrEnum):
    OPEN = "open"
    ESCALATED = "escalated"
    APPROVED = "approved"


class TermList(Base):
    """A team without a row has the default terms."""

    __tablename__ = "term_lists"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    terms: Mapped[list[str]] = mapped_column(JSON)
    version: Mapped[int]


class FlaggedMessage(Base):
    """A client message that matched the term list, as it was sent or received. Never deleted."""

    __tablename__ = "flagged_messages"
    __table_args__ = (Index(None, "team_id", "status", "created_at", "id"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID]
    # The advisor who sent or received it. It stays when the client is reassigned.
    advisor_id: Mapped[UUID]
    # The archive record's `source_id`. A blocked number's text has no row in `messages`.
    message_id: Mapped[UUID] = mapped_column(index=True)
    is_inbound: Mapped[bool]
    # Names, or the numbers of clients without one.
    client_labels: Mapped[list[str]] = mapped_column(JSON)
    body: Mapped[TextColumn]
    terms: Mapped[list[str]] = mapped_column(JSON)
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.OPEN)
    created_at: Mapped[datetime]
