from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, PhoneColumn, TextColumn, UuidPrimaryKey


class ConsentAction(StrEnum):
    OPTED_OUT = "opted_out"
    OPTED_IN = "opted_in"
    BLOCKED = "blocked"
    UNBLOCKED = "unblocked"


class ConsentSource(StrEnum):
    CLIENT = "client"
    ADVISOR = "advisor"


class ConsentChange(Base):
    """The append-only history of a number's consent."""

    __tablename__ = "consent_changes"
    __table_args__ = (Index(None, "team_id", "phone", "created_at"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    phone: Mapped[PhoneColumn]
    action: Mapped[ConsentAction]
    source: Mapped[ConsentSource]
    # Both are NULL for a client's change, which covers every contact with the number.
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"))
    advisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The client's text, or the advisor's reason.
    note: Mapped[TextColumn | None]
    created_at: Mapped[datetime]

    @property
    def reason(self) -> str | None:
        """Omits a client's text, which can belong to a teammate's conversation."""
        return self.note if self.source is ConsentSource.ADVISOR else None
