from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, TextColumn, UuidPrimaryKey


class ReviewAction(StrEnum):
    APPROVED = "approved"
    ESCALATED = "escalated"


class ReviewDecision(Base):
    """Never changed or deleted."""

    __tablename__ = "review_decisions"

    id: Mapped[UuidPrimaryKey]
    flagged_message_id: Mapped[UUID] = mapped_column(ForeignKey("flagged_messages.id"))
    reviewer_id: Mapped[UUID]
    action: Mapped[ReviewAction]
    note: Mapped[TextColumn]
    # The reviewer sent or received the message, and was the firm's only admin.
    is_self_review: Mapped[bool]
    created_at: Mapped[datetime]
