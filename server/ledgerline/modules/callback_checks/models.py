from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ledgerline.core.database import TABLE_OPTIONS, Base, PhoneColumn, TextColumn, UuidPrimaryKey
from ledgerline.modules.contacts.models import Contact


class RequestKind(StrEnum):
    MONEY_MOVEMENT = "money_movement"
    BANK_DETAILS = "bank_details"


class CheckStatus(StrEnum):
    OPEN = "open"
    VERIFIED = "verified"
    DISMISSED = "dismissed"


class CallbackCheck(Base):
    """A client's texted request that the contact's owner has to confirm by phone."""

    __tablename__ = "callback_checks"
    __table_args__ = (Index(None, "team_id", "status"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id"))
    message_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[RequestKind]
    # NULL for a sender who was not a saved contact: calling an impostor back proves nothing.
    phone_on_file: Mapped[PhoneColumn | None]
    status: Mapped[CheckStatus] = mapped_column(default=CheckStatus.OPEN)
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolved_by_id: Mapped[UUID | None]
    # The latest answered call to `phone_on_file` since the request.
    call_id: Mapped[UUID | None]
    dismissal_reason: Mapped[TextColumn | None]

    contact: Mapped[Contact] = relationship(lazy="selectin")

    @property
    def contact_name(self) -> str | None:
        return self.contact.name

    @property
    def is_called_back(self) -> bool:
        return self.call_id is not None
