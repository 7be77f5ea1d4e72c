from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, PhoneColumn, UuidPrimaryKey


class ClientOptOut(Base):
    """A client's own STOP. It covers the number across the team, and only their START ends it."""

    __tablename__ = "client_opt_outs"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    phone: Mapped[PhoneColumn] = mapped_column(primary_key=True)


class Contact(Base):
    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("owner_id", "phone"),
        Index(None, "team_id", "phone"),
        Index(None, "owner_id", "sort_name", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str | None]
    first_name: Mapped[str | None]
    # The name, or the number of a contact without one.
    sort_name: Mapped[str]
    phone: Mapped[PhoneColumn] = mapped_column()
    chat_network_id: Mapped[str | None]
    birthday: Mapped[date | None]
    anniversary: Mapped[date | None]
    last_contact_at: Mapped[datetime | None]
    opted_out_by_advisor: Mapped[bool] = mapped_column(default=False)
    blocked: Mapped[bool] = mapped_column(default=False)
    crm_external_id: Mapped[str | None]
    created_at: Mapped[datetime]
    # Increases with each change, so that the app can discard an older copy.
    version: Mapped[int] = mapped_column(default=0)

    opted_out_by_client: Mapped[bool] = column_property(
        exists().where(ClientOptOut.team_id == team_id, ClientOptOut.phone == phone),
        expire_on_flush=False,
    )

    @property
    def opted_out(self) -> bool:
        return self.opted_out_by_client or self.opted_out_by_advisor

    @property
    def can_be_messaged(self) -> bool:
        return not self.opted_out and not self.blocked
