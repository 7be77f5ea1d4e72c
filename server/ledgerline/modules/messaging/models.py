from datetime import datetime
from enum import StrEnum
from types import MappingProxyType
from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint, String, UniqueConstraint
from sqlalchemy.orm import Mapped, foreign, mapped_column, relationship

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.media.models import Media

PREVIEW_LENGTH = 160


class Channel(StrEnum):
    SMS = "sms"
    CHAT_NETWORK = "chat_network"


class MessageDirection(StrEnum):
    IN = "in"
    OUT = "out"


class MessageKind(StrEnum):
    TEXT = "text"
    VIDEO = "video"
    AUDIO = "audio"
    AUTO_REPLY = "auto_reply"
    AUTOMATION = "automation"


class MessageStatus(StrEnum):
    SCHEDULED = "scheduled"
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    RECEIVED = "received"
    CANCELED = "canceled"


class StatusReason(StrEnum):
    """Why a message failed or was canceled."""

    CARRIER_REJECTED = "carrier_rejected"
    GATEWAY_UNAVAILABLE = "gateway_unavailable"
    NOT_CONNECTED = "not_connected"
    # The outcome is unknown, so the client may have the message.
    UNCONFIRMED = "unconfirmed"
    OPTED_OUT = "opted_out"
    CANCELED_BY_ADVISOR = "canceled_by_advisor"
    CLIENT_REPLIED = "client_replied"
    # The chat network's 24 hours ended before the message could leave.
    WINDOW_CLOSED = "window_closed"


class AttemptStatus(StrEnum):
    QUEUED = "queued"
    # A worker is calling the provider.
    SENDING = "sending"
    # The provider has it, or may have it, and a delivery report is expected.
    SUBMITTED = "submitted"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    CANCELED = "canceled"


class ConversationParticipant(Base):
    __tablename__ = "conversation_participants"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id"), primary_key=True, index=True
    )


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("owner_id", "channel", "participant_key"),
        Index(None, "owner_id", "last_message_at", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    channel: Mapped[Channel]
    # Hash of the sorted contact ids, which makes a set of participants unique.
    participant_key: Mapped[str] = mapped_column(String(64))
    # NULL until the first message; such a conversation is not listed in the Inbox.
    last_message_at: Mapped[datetime | None]
    last_message_id: Mapped[UUID | None]
    last_message_preview: Mapped[str] = mapped_column(String(PREVIEW_LENGTH), default="")
    last_message_direction: Mapped[MessageDirection | None]
    # Not NULL while the last message is failed or canceled.
    last_message_status_reason: Mapped[StatusReason | None]
    last_inbound_at: Mapped[datetime | None]
    next_scheduled_for: Mapped[datetime | None]
    unread_count: Mapped[int] = mapped_column(default=0)
    deleted_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=0)

    contacts: Mapped[list[Contact]] = relationship(
        secondary="conversation_participants",
        order_by=(Contact.sort_name, Contact.id),
        lazy="selectin",
        viewonly=True,
    )

    @property
    def participant_contact_ids(self) -> list[UUID]:
        return sorted(contact.id for contact in self.contacts)

    @property
    def can_be_messaged(self) -> bool:
        return all(contact.can_be_messaged for contact in self.contacts)


class DeliveryAttempt(Base):
    """One provider call for one recipient. Retry adds a row; reports carry the row's id."""

    __tablename__ = "delivery_attempts"
    __table_args__ = (
        Index(None, "conversation_id", "status"),
        Index(None, "status", "started_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID]
    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), index=True)
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id"))
    # Position among the message's attempts, starting at 0.
    attempt_index: Mapped[int]
    status: Mapped[AttemptStatus]
    status_reason: Mapped[StatusReason | None]
    created_at: Mapped[datetime]
    started_at: Mapped[datetime | None]


class CarrierMessage(Base):
    """Joins an MMS attempt and its report, which share only the carrier's id and can race."""

    __tablename__ = "carrier_messages"
    MAX_ID_LENGTH: ClassVar = 255

    id: Mapped[str] = mapped_column(
        String(MAX_ID_LENGTH, collation="utf8mb4_bin"), primary_key=True
    )
    attempt_id: Mapped[UUID | None]
    # Set by a report that precedes the response to the submission.
    reported_status: Mapped[AttemptStatus | None]


class Message(Base):
    """Clustered by conversation, so that a search reads ranges of the table, not single rows."""

    __tablename__ = "messages"
    __table_args__ = (
        PrimaryKeyConstraint("conversation_id", "id"),
        Index(None, "conversation_id", "occurred_at", "id"),
        Index(None, "conversation_id", "status"),
        TABLE_OPTIONS,
    )
    __mapper_args__ = MappingProxyType({"primary_key": ["id"]})

    id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    direction: Mapped[MessageDirection]
    # The advisor who wrote an outbound message. It stays when the conversation is reassigned.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    sender_contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"))
    body: Mapped[TextColumn]
    kind: Mapped[MessageKind]
    status: Mapped[MessageStatus]
    status_reason: Mapped[StatusReason | None]
    template_id: Mapped[UUID | None]
    # Position in the conversation: the send time while scheduled, then the time it was queued.
    occurred_at: Mapped[datetime]
    scheduled_for: Mapped[datetime | None]
    # While scheduled, a message from the client cancels it.
    cancels_on_reply: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=0)

    attempts: Mapped[list[DeliveryAttempt]] = relationship(
        order_by=DeliveryAttempt.attempt_index, lazy="selectin"
    )
    attachments: Mapped[list[Media]] = relationship(
        primaryjoin=lambda: Message.id == foreign(Media.parent_id),
        order_by=Media.attachment_index,
        lazy="selectin",
        viewonly=True,
    )

    @property
    def media_urls(self) -> list[str]:
        return [f"/media/{media.id}" for media in self.attachments]
