from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ledgerline.core.database import TABLE_OPTIONS, Base, PhoneColumn, UuidPrimaryKey
from ledgerline.modules.accounts.models import User
from ledgerline.modules.contacts.models import Contact
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import LegKind, RecordingMode, Side


class CallDirection(StrEnum):
    IN = "in"
    OUT = "out"
    INTERNAL = "internal"


class CallState(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ON_HOLD = "on_hold"
    TRANSFERRING = "transferring"
    RECEPTIONIST = "receptionist"
    ENDED = "ended"
    MISSED = "missed"


class LegRole(StrEnum):
    """A side has one live PARTY leg. A leg with another role is about to replace it."""

    PARTY = "party"
    TRANSFER_TARGET = "transfer_target"
    CELL = "cell"


class LegStatus(StrEnum):
    RINGING = "ringing"
    CONNECTED = "connected"
    RECONNECTING = "reconnecting"
    ENDED = "ended"


class TransferKind(StrEnum):
    WARM = "warm"
    COLD = "cold"


class SummaryBadge(StrEnum):
    FAILED = "failed"
    DRAFT = "draft"
    APPROVED = "approved"
    SHARED = "shared"
    SHARED_TO_CRM = "shared_to_crm"
    SHARING_FAILED = "sharing_failed"


class CallLeg(Base):
    """One device's connection to a call."""

    __tablename__ = "call_legs"
    __table_args__ = (Index(None, "user_id", "status"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"))
    position: Mapped[int]
    kind: Mapped[LegKind]
    side: Mapped[Side]
    role: Mapped[LegRole]
    status: Mapped[LegStatus]
    # NULL for a client's leg.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The signed-in device that holds an app leg, or that is answering it while it rings.
    session_id: Mapped[UUID | None]
    # Set for an outbound phone leg.
    dialed_number: Mapped[PhoneColumn | None]
    transfer_kind: Mapped[TransferKind | None]
    transferred_by_id: Mapped[UUID | None]
    is_muted: Mapped[bool] = mapped_column(default=False)
    # The leg ends at this time unless its status changes first.
    expires_at: Mapped[datetime]
    end_reason: Mapped[EndReason | None]

    @property
    def is_live(self) -> bool:
        return self.status is not LegStatus.ENDED

    @property
    def is_answered(self) -> bool:
        return self.status in (LegStatus.CONNECTED, LegStatus.RECONNECTING)

    def is_on_other_device(self, session_id: UUID) -> bool:
        return self.kind is not LegKind.APP or self.session_id not in (None, session_id)


class CallParticipant(Base):
    """A user in whose history the call appears."""

    __tablename__ = "call_participants"
    __table_args__ = (
        Index(None, "user_id", "started_at", "call_id"),
        Index(None, "user_id", "is_missed", "started_at", "call_id"),
        Index(None, "user_id", "is_listed_as_recorded", "started_at", "call_id"),
        Index(None, "user_id", "summary_badge", "started_at", "call_id"),
        Index(None, "user_id", "is_unseen"),
        TABLE_OPTIONS,
    )

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # A copy of the call's, so that one index serves the history.
    started_at: Mapped[datetime]
    is_missed: Mapped[bool] = mapped_column(default=False)
    # A missed call that counts towards the badge.
    is_unseen: Mapped[bool] = mapped_column(default=False)
    has_recorded: Mapped[bool] = mapped_column(default=False)
    # Derived in `publish_call`, so that an index serves the Recorded filter.
    is_listed_as_recorded: Mapped[bool] = mapped_column(default=False)
    # Set by the summaries module, so that the history can show it and filter by it.
    summary_badge: Mapped[SummaryBadge | None]

    user: Mapped[User] = relationship(lazy="selectin")


class Recording(Base):
    """Everything recorded in one call, without the intervals in which recording was off."""

    __tablename__ = "recordings"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), primary_key=True)
    # The other columns are set together with this one, after the call has ended.
    stored_at: Mapped[datetime | None]
    duration_ms: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int] = mapped_column(default=0)
    # Peak levels from 0 to 1, evenly spaced.
    waveform: Mapped[list[float]] = mapped_column(JSON, default=list)
    archived_at: Mapped[datetime | None]

    @property
    def is_empty(self) -> bool:
        return self.stored_at is not None and not self.duration_ms


class RecordingSegment(Base):
    """A few seconds of a recording, stored while the call goes on."""

    __tablename__ = "recording_segments"

    call_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    # Whether the recording's tracks hold it. Only such a segment is deleted.
    is_assembled: Mapped[bool] = mapped_column(default=False)


class Call(Base):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "team_id", "started_at"),
        Index(None, "user_id", "receptionist_answered_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    # The owner: the user who placed the call, or whose business number was called.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    business_number: Mapped[PhoneColumn]
    # NULL for a call between teammates, and for a caller who withholds their number.
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"))
    remote_number: Mapped[PhoneColumn | None]
    # The teammate who was called.
    callee_user_id: Mapped[UUID | None]
    direction: Mapped[CallDirection]
    state: Mapped[CallState]
    region: Mapped[str]
    started_at: Mapped[datetime]
    # When two people were first connected. The receptionist does not set it.
    answered_at: Mapped[datetime | None]
    receptionist_answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None]
    # The side that hears hold music.
    held_side: Mapped[Side | None]
    recording_mode: Mapped[RecordingMode] = mapped_column(default=RecordingMode.OFF)
    transferred_to_user_id: Mapped[UUID | None]
    moved_to_cell: Mapped[bool] = mapped_column(default=False)
    # Increases with each change, so that the app and the engine can discard an older copy.
    version: Mapped[int] = mapped_column(default=0)
    # When the engine last accepted a periodic plan. NULL once it has accepted the final one.
    engine_checked_at: Mapped[datetime | None] = mapped_column(index=True)

    contact: Mapped[Contact | None] = relationship(lazy="selectin")
    legs: Mapped[list[CallLeg]] = relationship(lazy="selectin", order_by=CallLeg.position)
    participants: Mapped[list[CallParticipant]] = relationship(lazy="selectin")
    recording: Mapped[Recording | None] = relationship(lazy="selectin")

    @property
    def is_live(self) -> bool:
        return self.ended_at is None

    @property
    def live_legs(self) -> list[CallLeg]:
        return [leg for leg in self.legs if leg.is_live]

    def find_live_leg(self, role: LegRole, side: Side) -> CallLeg | None:
        return next((leg for leg in self.live_legs if (leg.role, leg.side) == (role, side)), None)

    def find_user_leg(self, user_id: UUID) -> CallLeg | None:
        """Return the user's latest leg, apart from a cell that has not taken the call."""
        legs = (leg for leg in reversed(self.legs) if leg.role is not LegRole.CELL)
        return next((leg for leg in legs if leg.user_id == user_id), None)

    def find_participant(self, user_id: UUID | None) -> CallParticipant | None:
        return next((each for each in self.participants if each.user_id == user_id), None)


class CallPrompt(Base):
    """Something that the receptionist says. The caller's reply is in the recording."""

    __tablename__ = "call_prompts"

    id: Mapped[UuidPrimaryKey]
    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"))
    created_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
