"""A voice engine without audio transport. The simulator and tests play the phones."""

from datetime import timedelta
from uuid import UUID, uuid4

import numpy as np
from pydantic import TypeAdapter

from dev.fakes import speech
from dev.fakes.store import FakeStore
from ledgerline.core.jobs import run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.providers.voice import events
from ledgerline.providers.voice.audio import SAMPLE_RATE, Samples
from ledgerline.providers.voice.protocol import (
    CallPlan,
    Prompt,
    RecordingMode,
    Region,
    RegionUnreachableError,
    Side,
)

REGION_NAMES = {"us-east": "US East", "us-west": "US West", "eu-west": "Europe West"}
ANSWER_SDP = "v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=Fake voice engine\r\nt=0 0\r\n"
PITCH_HZ_BY_SIDE = {Side.ADVISOR: 150, Side.REMOTE: 220}

_plan_adapter = TypeAdapter(CallPlan)


class FakeVoiceEngine:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def list_regions(self) -> list[Region]:
        return [
            Region(id=region_id, name=name, probe_url=f"/dev/regions/{region_id}", ice_servers=[])
            for region_id, name in REGION_NAMES.items()
        ]

    def apply_plan(self, plan: CallPlan) -> None:
        self._require_reachable()
        previous_plan = self.find_plan(plan.call_id)
        if previous_plan and previous_plan.version >= plan.version:
            return
        self._store.set_value(f"voice-plan:{plan.call_id}", plan)
        if previous_plan is None:
            self._store.append_item("voice-calls", plan.call_id)
        previous_mode = previous_plan.recording_mode if previous_plan else RecordingMode.OFF
        if previous_mode is RecordingMode.OFF and plan.recording_mode is not RecordingMode.OFF:
            self._store.append_item(f"voice-unrecorded:{plan.call_id}", True)
        if not plan.legs:
            self._store.append_item("voice-closed-calls", plan.call_id)

    def connect_app_leg(self, plan: CallPlan, leg_id: UUID, offer_sdp: str) -> str:
        self.apply_plan(plan)
        return ANSWER_SDP

    def send_digits(self, region: str, call_id: UUID, digits: str) -> None:
        self._require_reachable()
        self._store.append_item(f"voice-digits:{call_id}", digits)

    def play_prompt(self, region: str, call_id: UUID, prompt: Prompt) -> None:
        self._require_reachable()
        if str(prompt.id) in self._store.list_items(f"voice-prompt-ids:{call_id}"):
            return
        self._store.append_item(f"voice-prompt-ids:{call_id}", prompt.id)
        text = " ".join(line.text for line in speech.list_spoken_lines(self._store, prompt.audio))
        self._store.append_item(f"voice-heard:{call_id}", text)
        self._store.append_item(
            f"voice-prompts:{call_id}", [prompt.id, text, prompt.captures_reply]
        )

    def set_reachable(self, is_reachable: bool) -> None:
        self._store.set_value("voice-reachable", is_reachable)

    def find_plan(self, call_id: UUID) -> CallPlan | None:
        plan = self._store.get_value(f"voice-plan:{call_id}")
        return _plan_adapter.validate_python(plan) if plan else None

    def list_live_plans(self) -> list[CallPlan]:
        """Oldest first."""
        call_ids = dict.fromkeys(self._store.list_items("voice-calls"))
        plans = [self.find_plan(UUID(call_id)) for call_id in call_ids]
        return [plan for plan in plans if plan and plan.legs]

    def get_digits(self, call_id: UUID) -> str:
        return "".join(self._store.list_items(f"voice-digits:{call_id}"))

    def list_heard_prompts(self, call_id: UUID) -> list[str]:
        """The text of each prompt; empty for audio that is not from `speech`."""
        return self._store.list_items(f"voice-heard:{call_id}")

    def start_inbound_call(
        self, runtime: Runtime, caller_number: str, callee_number: str
    ) -> events.CallArrived:
        region = next(iter(REGION_NAMES))
        event = events.CallArrived(uuid4(), uuid4(), region, caller_number, callee_number)
        handle_event(runtime, event)
        return event

    def queue_reply(self, call_id: UUID, text: str) -> None:
        """Have the caller answer the receptionist's next question. An empty `text` is silence."""
        self._store.append_item(f"voice-replies:{call_id}", text)

    def speak(
        self, runtime: Runtime, call_id: UUID, side: Side, text: str, samples: Samples | None = None
    ) -> None:
        """Add `text` to the recording, if recording is on."""
        plan = self.find_plan(call_id)
        if plan is None or plan.recording_mode is RecordingMode.OFF:
            return
        if samples is None:
            samples = speech.synthesize_placeholder_speech(text, PITCH_HZ_BY_SIDE[side])
        start_ms, end_ms = self._record_samples(runtime, call_id, side, samples)
        if text:
            line = speech.SpokenLine(start_ms=start_ms, end_ms=end_ms, text=text)
            speech.add_spoken_line(self._store, f"{call_id} {side}", line)

    def deliver_events(self, runtime: Runtime) -> None:
        for plan in self.list_live_plans():
            self._finish_prompt(runtime, plan.call_id)
        while closed_id := self._store.pop_item("voice-closed-calls"):
            call_id = UUID(closed_id)
            # A real recording has audio even if nobody speaks.
            while self._store.pop_item(f"voice-unrecorded:{call_id}"):
                silence = np.zeros(SAMPLE_RATE, np.int16)
                self._record_samples(runtime, call_id, Side.ADVISOR, silence)
            handle_event(runtime, events.CallClosed(call_id))

    def _finish_prompt(self, runtime: Runtime, call_id: UUID) -> None:
        prompt = self._store.pop_item(f"voice-prompts:{call_id}")
        if prompt is None:
            return
        prompt_id, text, captures_reply = prompt
        reply = self._store.pop_item(f"voice-replies:{call_id}") if captures_reply else ""
        if reply is None:
            self._store.append_item(f"voice-prompts:{call_id}", prompt)
            return
        self.speak(runtime, call_id, Side.ADVISOR, text)
        self.speak(runtime, call_id, Side.REMOTE, reply)
        handle_event(runtime, events.PromptFinished(call_id, UUID(prompt_id)))

    def _record_samples(
        self, runtime: Runtime, call_id: UUID, side: Side, samples: Samples
    ) -> tuple[int, int]:
        """Return the start and end of `samples` in the recording, in milliseconds."""
        start = self._store.get_value(f"voice-sample-count:{call_id}", 0)
        end = start + len(samples)
        self._store.set_value(f"voice-sample-count:{call_id}", end)
        tracks = dict.fromkeys(Side, bytes(samples.nbytes)) | {side: samples.tobytes()}
        handle_event(runtime, events.AudioRecorded(call_id, start, tracks))
        return start * 1000 // SAMPLE_RATE, end * 1000 // SAMPLE_RATE

    def _require_reachable(self) -> None:
        if not self._store.get_value("voice-reachable", True):
            raise RegionUnreachableError("the voice engine is unreachable")


@run_periodically(timedelta(seconds=0.5))
def deliver_voice_events(runtime: Runtime) -> None:
    if isinstance(runtime.providers.voice, FakeVoiceEngine):
        runtime.providers.voice.deliver_events(runtime)
