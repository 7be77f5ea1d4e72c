from enum import StrEnum
from typing import Literal
from uuid import UUID

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.transcripts.models import TranscriptStatus


class Speaker(StrEnum):
    ADVISOR = "advisor"
    # The client, or the teammate who was called.
    REMOTE = "remote"
    RECEPTIONIST = "receptionist"


class TranscriptSegment(ApiModel):
    speaker: Speaker
    start_ms: int
    text: str


class TranscriptLine(TranscriptSegment):
    speaker_name: str


class TranscriptResponse(ApiModel):
    call_id: UUID
    status: TranscriptStatus
    language: str | None
    segments: list[TranscriptLine]


class TranscriptUpdatedEvent(EventPayload):
    """Carries no text, which can be an hour long. The app fetches the transcript again."""

    type: Literal["transcript.updated"] = "transcript.updated"
    call_id: UUID
