from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, PhoneColumn, TextColumn, UuidPrimaryKey


class Urgency(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class ReceptionistMessageStatus(StrEnum):
    # The call has ended, and its recording is being transcribed.
    PROCESSING = "processing"
    READY = "ready"
    # The caller said nothing.
    EMPTY = "empty"
    # There is no transcript, so the user has to listen to the recording.
    AUDIO_ONLY = "audio_only"


class ReceptionistSettings(Base):
    """A team without a row has the default greeting and questions."""

    __tablename__ = "receptionist_settings"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    greeting: Mapped[TextColumn]
    questions: Mapped[list[str]] = mapped_column(JSON)


class ReceptionistDialogue(Base):
    """The progress of one call, with its own copy of the script, which an admin may edit."""

    __tablename__ = "receptionist_dialogues"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), primary_key=True)
    # The texts that still have to be played. The first one is playing or about to.
    remaining_lines: Mapped[list[str]] = mapped_column(JSON)
    prompt_id: Mapped[UUID]


class ReceptionistMessage(Base):
    """Changed only under the lock of its call."""

    __tablename__ = "receptionist_messages"
    __table_args__ = (
        Index(None, "owner_id", "received_at", "id"),
        Index(None, "owner_id", "handled", "received_at", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ReceptionistMessageStatus]
    # NULL if the caller withheld it.
    caller_number: Mapped[PhoneColumn | None]
    caller_name: Mapped[str | None]
    reason: Mapped[TextColumn] = mapped_column(default="")
    callback_number: Mapped[PhoneColumn | None]
    urgency: Mapped[Urgency] = mapped_column(default=Urgency.NORMAL)
    handled: Mapped[bool] = mapped_column(default=False)
    received_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(default=0)
