from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, UuidPrimaryKey
from ledgerline.core.one_time_codes import StoredCode


class SignInCode(StoredCode, Base):
    """A user's latest code. Requesting another replaces it, and using it deletes it."""

    __tablename__ = "sign_in_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
