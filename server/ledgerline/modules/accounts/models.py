from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.business_hours import DEFAULT_BUSINESS_HOURS, BusinessHours, BusinessHoursType
from ledgerline.core.database import Base, PhoneColumn, UuidPrimaryKey


class Role(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class Presence(StrEnum):
    AVAILABLE = "available"
    ON_CALL = "on_call"
    BUSY = "busy"
    AWAY = "away"


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    timezone: Mapped[str]
    business_hours: Mapped[BusinessHours] = mapped_column(
        BusinessHoursType, default=DEFAULT_BUSINESS_HOURS
    )
    region_default: Mapped[str | None]
    # Set by the CRM and archive modules, in the transaction that saves or deletes the connection.
    crm_connected: Mapped[bool] = mapped_column(default=False)
    archiver_connected: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    role: Mapped[Role]
    name: Mapped[str]
    # Stored in lower case. The binary collation keeps accented lookalikes distinct.
    email: Mapped[str] = mapped_column(String(254, collation="utf8mb4_bin"), unique=True)
    # NULL only for a deactivated user, whose number has been reassigned.
    business_number: Mapped[PhoneColumn | None] = mapped_column(unique=True)
    # Set only once it has been verified.
    cell_number: Mapped[PhoneColumn | None]
    timezone: Mapped[str]
    # NULL means the team's hours.
    business_hours: Mapped[BusinessHours | None] = mapped_column(BusinessHoursType)
    booking_link: Mapped[str | None] = mapped_column(String(500))
    chosen_presence: Mapped[Presence] = mapped_column(default=Presence.AVAILABLE)
    is_on_call: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    deactivated_at: Mapped[datetime | None]
    # Who took over a deactivated user's number and clients.
    successor_id: Mapped[UUID | None]

    @property
    def presence(self) -> Presence:
        return Presence.ON_CALL if self.is_on_call else self.chosen_presence

    @property
    def is_active(self) -> bool:
        return self.deactivated_at is None

    def get_business_number(self) -> str:
        if self.business_number is None:
            raise ValueError(f"user_id={self.id} is deactivated and has no business_number")
        return self.business_number


class ForwardedNumber(Base):
    """A former business number. Texts and calls to it reach `user_id`, an active user."""

    __tablename__ = "forwarded_numbers"

    phone: Mapped[PhoneColumn] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
