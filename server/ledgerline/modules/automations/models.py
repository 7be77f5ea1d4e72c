from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ledgerline.core.database import TABLE_OPTIONS, Base, UuidPrimaryKey
from ledgerline.modules.contacts.models import Contact


class AutomationType(StrEnum):
    BIRTHDAY = "birthday"
    ANNIVERSARY = "anniversary"
    CHECK_IN = "check_in"
    BUSINESS_HOURS_REPLY = "business_hours_reply"


class AutomationRule(Base):
    __tablename__ = "automation_rules"
    __table_args__ = (UniqueConstraint("owner_id", "type"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[AutomationType]
    template_id: Mapped[UUID] = mapped_column(ForeignKey("templates.id"))
    # HH:MM in the owner's timezone. The business-hours reply ignores it.
    send_time: Mapped[str] = mapped_column(String(5))
    interval_days: Mapped[int | None]
    # NULL while the rule is off.
    enabled_at: Mapped[datetime | None]
    # The owner's last local date whose run was started, or passed before the rule was saved.
    last_run_on: Mapped[date | None]
    version: Mapped[int] = mapped_column(default=0)

    @property
    def enabled(self) -> bool:
        return self.enabled_at is not None


class AutomationRecord(Base):
    """What one type of automation last did for a contact. The contact's lock guards it.

    It does not reference the rule, so that deleting and recreating a rule sends nothing twice.
    """

    __tablename__ = "automation_records"

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[AutomationType] = mapped_column(primary_key=True)
    # The owner's local date.
    sent_on: Mapped[date | None]
    # NULL unless the last attempt was skipped, for `missing_variables` or `is_too_long`.
    skipped_at: Mapped[datetime | None]
    missing_variables: Mapped[list[str]] = mapped_column(JSON, default=list)
    is_too_long: Mapped[bool] = mapped_column(default=False)

    contact: Mapped[Contact] = relationship(lazy="raise")

    @property
    def id(self) -> UUID:
        return self.contact_id
