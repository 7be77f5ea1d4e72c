from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, PhoneColumn


class CellVerification(Base):
    """The latest number that a user asked to verify. User.cell_number is set on success."""

    __tablename__ = "cell_verifications"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    phone: Mapped[PhoneColumn]
    code_hash: Mapped[str] = mapped_column(String(64))
    wrong_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
