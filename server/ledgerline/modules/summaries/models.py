from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey


class SummaryStatus(StrEnum):
    GENERATING = "generating"
    FAILED = "failed"
    NOT_CONNECTED = "not_connected"
    DRAFT = "draft"
    # Approved, and on its way to a destination.
    APPROVED = "approved"
    SHARED = "shared"
    DISCARDED = "discarded"


class Destination(StrEnum):
    CRM = "crm"
    ARCHIVE = "archive"
    CONVERSATION = "conversation"


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    # The carrier has the text, and has not confirmed its delivery.
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    CANCELED = "canceled"


class SummaryDelivery(Base):
    """Its id is also that of the CRM note, the text message or the archive record's source."""

    __tablename__ = "summary_deliveries"
    __table_args__ = (
        UniqueConstraint("summary_id", "destination"),
        Index(None, "destination", "status"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    summary_id: Mapped[UUID] = mapped_column(ForeignKey("call_summaries.id"))
    destination: Mapped[Destination]
    status: Mapped[DeliveryStatus]

    @property
    def is_accepted(self) -> bool:
        return self.status in (DeliveryStatus.SENT, DeliveryStatus.DELIVERED)


class CallSummary(Base):
    """Changed only under the lock of its call."""

    __tablename__ = "call_summaries"

    id: Mapped[UuidPrimaryKey]
    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), unique=True)
    # The only user who may read it.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[SummaryStatus]
    # The only copy of a draft's text.
    body: Mapped[TextColumn] = mapped_column(default="")
    edited_by: Mapped[UUID | None]
    approved_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=0)

    deliveries: Mapped[list[SummaryDelivery]] = relationship(
        lazy="selectin", order_by=SummaryDelivery.destination
    )

    @property
    def shared_to(self) -> list[Destination]:
        return [delivery.destination for delivery in self.deliveries if delivery.is_accepted]

    def find_delivery(self, destination: Destination) -> SummaryDelivery | None:
        return next((each for each in self.deliveries if each.destination is destination), None)
