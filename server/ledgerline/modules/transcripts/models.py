from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, TextColumn


class TranscriptStatus(StrEnum):
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"
    NOT_CONNECTED = "not_connected"


class Transcript(Base):
    """Changed only under the lock of its call."""

    __tablename__ = "transcripts"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), primary_key=True)
    status: Mapped[TranscriptStatus]
    # TranscriptSegment objects, by start time.
    segments: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    language: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)


class SearchableLine(Base):
    """A segment's text again, because JSON lacks the collation that ignores case and accents."""

    __tablename__ = "searchable_transcript_lines"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("transcripts.call_id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    text: Mapped[TextColumn]
