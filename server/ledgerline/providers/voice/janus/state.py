"""What the voice process must know to resume its calls after a restart."""

from pathlib import Path
from uuid import UUID

from pydantic import BaseModel

from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import CallPlan, LegKind, Room


class LegState(BaseModel):
    kind: LegKind
    bridge_handle_id: int | None = None
    # The room that the bridge handle has joined.
    room: Room | None = None
    is_muted: bool = False
    has_media: bool = False
    has_heard_announcement: bool = False

    # The rest is for phone legs.
    sip_handle_id: int | None = None
    is_inbound: bool = False
    # An inbound call's offer, until the call is accepted.
    offer_sdp: str | None = None
    has_early_media: bool = False
    is_answered: bool = False
    end_reason: EndReason | None = None

    @property
    def is_listening(self) -> bool:
        return self.has_media and (self.kind is LegKind.APP or self.is_answered)


class PromptState(BaseModel):
    id: UUID
    captures_reply: bool
    end_silence_seconds: float
    max_reply_seconds: float


class CallState(BaseModel):
    id: UUID
    # None for an inbound call that the calls module has not decided on yet.
    plan: CallPlan | None = None
    legs: dict[UUID, LegState] = {}
    rooms: set[Room] = set()
    looping_rooms: set[Room] = set()
    # Oldest first.
    pending_prompts: list[PromptState] = []
    accepted_prompt_ids: set[UUID] = set()


class SessionState(BaseModel):
    # The ids are 0 before the first session.
    session_id: int = 0
    # Carries the requests that concern a room and no participant.
    control_handle_id: int = 0
    # The trunk's registration, then its helpers. Each takes one inbound call at a time.
    trunk_handle_ids: list[int] = []


class StateStore:
    """One JSON file for the session and one for each call. They need not outlive Janus."""

    def __init__(self, state_directory: Path) -> None:
        self._session_path = state_directory / "session.json"
        self._calls_directory = state_directory / "calls"
        self._calls_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    def load_session(self) -> SessionState:
        if not self._session_path.exists():
            return SessionState()
        return SessionState.model_validate_json(self._session_path.read_bytes())

    def load_calls(self) -> list[CallState]:
        paths = self._calls_directory.glob("*.json")
        return [CallState.model_validate_json(path.read_bytes()) for path in paths]

    def save_session(self, session: SessionState) -> None:
        _write_atomically(self._session_path, session)

    def save_call(self, call: CallState) -> None:
        _write_atomically(self._calls_directory / f"{call.id}.json", call)

    def delete_call(self, call_id: UUID) -> None:
        (self._calls_directory / f"{call_id}.json").unlink(missing_ok=True)


def _write_atomically(path: Path, state: BaseModel) -> None:
    staging_path = path.with_suffix(".tmp")
    staging_path.write_text(state.model_dump_json())
    staging_path.replace(path)
