"""The voice engine moves audio; the calls module decides what should happen.

The module describes each call as a CallPlan, and the engine makes its legs match. Applying a
plan twice is harmless, so a lost request is repaired by sending the current plan again. The
engine reports what the outside world did as the events in `events`.
"""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from ledgerline.providers.errors import ProviderError


class RegionUnreachableError(ProviderError):
    """The region did not respond at all, so its other calls would fail too."""


class Side(StrEnum):
    """A track of the recording. In a call between teammates, REMOTE is the one who was called."""

    ADVISOR = "advisor"
    REMOTE = "remote"


class LegKind(StrEnum):
    APP = "app"
    PHONE = "phone"


class Room(StrEnum):
    CONVERSATION = "conversation"
    # Hears music and nobody else.
    HOLD = "hold"
    # Hears a request to press a key, which the engine reports as KeyPressed.
    SCREENING = "screening"


class RecordingMode(StrEnum):
    OFF = "off"
    # The engine plays the announcement to each leg that is in, or later enters, the conversation.
    ANNOUNCED = "announced"
    # The receptionist's first prompt is the announcement, so recording starts with it.
    RECEPTIONIST = "receptionist"


@dataclass(frozen=True)
class Dial:
    caller_number: str
    callee_number: str


@dataclass(frozen=True, kw_only=True)
class LegPlan:
    id: UUID
    kind: LegKind
    side: Side
    room: Room
    is_muted: bool
    # An inbound phone leg keeps ringing until this is true.
    is_connected: bool
    # Set for an outbound phone leg.
    dial: Dial | None


@dataclass(frozen=True, kw_only=True)
class CallPlan:
    """The engine ends every leg that is not in `legs`, and closes a call that has none."""

    call_id: UUID
    region: str
    # The engine ignores a plan that is older than one it has applied.
    version: int
    legs: tuple[LegPlan, ...] = ()
    recording_mode: RecordingMode = RecordingMode.OFF
    plays_ringback: bool = False


@dataclass(frozen=True, kw_only=True)
class Prompt:
    id: UUID
    # An audio file in any common format.
    audio: bytes
    # Whether PromptFinished waits for the end of what the caller says next.
    captures_reply: bool
    # A reply ends after this much silence, or at `max_reply_seconds`.
    end_silence_seconds: float
    max_reply_seconds: float


@dataclass(frozen=True, kw_only=True)
class IceServer:
    urls: list[str]
    username: str | None = None
    credential: str | None = None


@dataclass(frozen=True, kw_only=True)
class Region:
    id: str
    name: str
    # Absolute, or relative to the API's address.
    probe_url: str
    ice_servers: list[IceServer]


class VoiceEngine(Protocol):
    """Every method but `list_regions` raises ProviderError on failure."""

    def list_regions(self) -> list[Region]:
        """Return at least one region."""

    def apply_plan(self, plan: CallPlan) -> None:
        """Make the call match `plan`. Fails if `plan` has legs and the engine lacks the call."""

    def connect_app_leg(self, plan: CallPlan, leg_id: UUID, offer_sdp: str) -> str:
        """Connect or replace the leg's WebRTC connection, apply `plan`, and return the answer.

        A plan with version 1 opens the call.
        """

    def send_digits(self, region: str, call_id: UUID, digits: str) -> None:
        """Send `digits` to the remote party as DTMF."""

    def play_prompt(self, region: str, call_id: UUID, prompt: Prompt) -> None:
        """Start playing `prompt` to the caller. PromptFinished follows."""
