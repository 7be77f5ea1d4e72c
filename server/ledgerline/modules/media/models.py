import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, UuidPrimaryKey


class MediaKind(enum.StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    AUDIO = "audio"
    FILE = "file"


class Media(Base):
    """An immutable stored file. Its parent is the message that it is attached to."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "parent_id", "created_at"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    # NULL for a file that a provider delivered.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    parent_type: Mapped[str | None] = mapped_column(String(32))
    parent_id: Mapped[UUID | None]
    attachment_index: Mapped[int] = mapped_column(default=0)
    kind: Mapped[MediaKind]
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    waveform: Mapped[list[int]] = mapped_column(JSON)
    thumbnail_size_bytes: Mapped[int | None]
    created_at: Mapped[datetime]

    @property
    def thumbnail_key(self) -> str:
        return f"{self.storage_key}-thumbnail"


class MediaLink(Base):
    __tablename__ = "media_links"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"))
    # The session whose access is checked on each request. NULL for a link sent to a client.
    session_id: Mapped[UUID | None]
    # Whether that access is the admin role, instead of access to the file's message.
    is_for_review: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime] = mapped_column(index=True)
