from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, TextColumn


class BulkSend(Base):
    """The result of a bulk send, which a repeated request returns unchanged."""

    __tablename__ = "bulk_sends"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # BulkSendResponse as JSON.
    document: Mapped[TextColumn]
