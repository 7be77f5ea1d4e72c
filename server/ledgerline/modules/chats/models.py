from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ledgerline.core.database import TABLE_OPTIONS, Base, TextColumn, UuidPrimaryKey

PREVIEW_LENGTH = 80
# The `root_sequence` of a message that is not a reply.
NO_ROOT_SEQUENCE = 0


class ChatType(StrEnum):
    DM = "dm"
    GROUP = "group"
    CHANNEL = "channel"


class Chat(Base):
    """The lock on this row guards the chat's members and messages."""

    __tablename__ = "chats"
    __table_args__ = (UniqueConstraint("team_id", "type", "unique_key"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    type: Mapped[ChatType]
    name: Mapped[str | None]
    # A DM's two sorted user ids, separated by a space, or a channel's name. NULL for a group.
    unique_key: Mapped[str | None]
    # NULL for a DM.
    created_by_id: Mapped[UUID | None]
    member_count: Mapped[int] = mapped_column(default=0)
    # Messages, replies included, are numbered from 1 without gaps.
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime]
    last_author_id: Mapped[UUID | None]
    last_parent_id: Mapped[UUID | None]
    last_preview: Mapped[str] = mapped_column(String(PREVIEW_LENGTH), default="")
    # Also incremented when a ChatMember changes, so it orders all that any member sees of the chat.
    version: Mapped[int] = mapped_column(default=0)


class ChatMember(Base):
    __tablename__ = "chat_members"

    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    is_pinned: Mapped[bool] = mapped_column(default=False)
    read_sequence: Mapped[int]
    # `read_sequence` plus the member's own later messages. The unread count is the chat's
    # `last_sequence` minus this, so sending writes no row of a recipient.
    read_count: Mapped[int]

    chat: Mapped[Chat] = relationship(lazy="raise")


class ChatMessage(Base):
    """Clustered by timeline, so that a page of a chat or thread is one range of the table."""

    __tablename__ = "chat_messages"

    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id"), primary_key=True)
    root_sequence: Mapped[int] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True)
    author_id: Mapped[UUID]
    created_at: Mapped[datetime]
    # Distinguishes a repeated request from a reused id, also after an edit.
    request_hash: Mapped[str] = mapped_column(String(64))
    # The current text, for search.
    body: Mapped[TextColumn]
    # ChatMessageResponse as JSON. A page returns these unparsed.
    document: Mapped[TextColumn]
