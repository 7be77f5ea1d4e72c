from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, UuidPrimaryKey
from ledgerline.providers.push.protocol import PushPlatform

MAX_TOKEN_LENGTH = 512


class NotificationKind(StrEnum):
    CLIENT_MESSAGE = "client_message"
    DIRECT_MESSAGE = "direct_message"
    MENTION = "mention"
    MISSED_CALL = "missed_call"
    RECEPTIONIST_MESSAGE = "receptionist_message"
    SUMMARY_READY = "summary_ready"


class PushType(StrEnum):
    ALERT = "alert"
    VOIP = "voip"


class PushToken(Base):
    """A device's token. It receives pushes only while its session is valid."""

    __tablename__ = "push_tokens"
    __table_args__ = (
        UniqueConstraint("session_id", "type"),
        UniqueConstraint("token", "type"),
        TABLE_OPTIONS,
    )

    id: Mapped[UuidPrimaryKey]
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id"))
    type: Mapped[PushType]
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(String(MAX_TOKEN_LENGTH, collation="utf8mb4_bin"))


class StoredPreferences(Base):
    """A user without a row gets every kind, without message text."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    muted_kinds: Mapped[list[str]] = mapped_column(JSON)
    shows_message_text: Mapped[bool]


class PendingPush(Base):
    """One push for one device, deleted once the gateway accepts it or it expires."""

    __tablename__ = "pending_pushes"

    id: Mapped[UuidPrimaryKey]
    # No foreign key: the token can be replaced while the push waits.
    push_token_id: Mapped[UUID]
    # The fields of a PushAlert, or the raw payload of a VoIP push.
    payload: Mapped[dict[str, Any]] = mapped_column(JSON)
    expires_at: Mapped[datetime]
