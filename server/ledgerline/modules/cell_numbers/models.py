from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, PhoneColumn
from ledgerline.core.one_time_codes import StoredCode


class CellVerification(StoredCode, Base):
    """The latest number that a user asked to verify. User.cell_number is set on success."""

    __tablename__ = "cell_verifications"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    phone: Mapped[PhoneColumn]
