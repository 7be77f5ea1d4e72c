"""What a voice engine reports.

A call's events arrive in order and can be repeated. Only AudioRecorded can lag behind the others.
"""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from ledgerline.providers.voice.protocol import Side


class EndReason(StrEnum):
    HUNG_UP = "hung_up"
    DECLINED = "declined"
    BUSY = "busy"
    NO_ANSWER = "no_answer"
    CONNECTION_LOST = "connection_lost"
    TIME_LIMIT = "time_limit"
    FAILED = "failed"
    TRANSFERRED = "transferred"
    MOVED_TO_CELL = "moved_to_cell"


@dataclass(frozen=True)
class EngineEvent:
    call_id: UUID


@dataclass(frozen=True)
class CallArrived(EngineEvent):
    """The numbers are as the trunk sent them."""

    leg_id: UUID
    region: str
    caller_number: str
    callee_number: str


@dataclass(frozen=True)
class PhoneAnswered(EngineEvent):
    leg_id: UUID


@dataclass(frozen=True)
class PhoneEnded(EngineEvent):
    leg_id: UUID
    reason: EndReason


@dataclass(frozen=True)
class KeyPressed(EngineEvent):
    leg_id: UUID


@dataclass(frozen=True)
class AppDisconnected(EngineEvent):
    leg_id: UUID


@dataclass(frozen=True)
class AppReconnected(EngineEvent):
    """Audio from the app is arriving again."""

    leg_id: UUID


@dataclass(frozen=True)
class PromptFinished(EngineEvent):
    prompt_id: UUID


@dataclass(frozen=True)
class AudioRecorded(EngineEvent):
    """The next few seconds of the recording."""

    # Increases within a call, not necessarily by one.
    sequence: int
    # 16-bit samples at SAMPLE_RATE, of equal length for both sides.
    tracks: dict[Side, bytes]


@dataclass(frozen=True)
class CallClosed(EngineEvent):
    """The call's last event. For a call that was still live, it means that the engine failed."""
