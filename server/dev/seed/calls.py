"""Makes calls in the past through the real state machine and the fake engine."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from dev.fakes.voice import FakeVoiceEngine
from dev.seed.context import SeedContext
from ledgerline.modules.calls import connections, controls, starting
from ledgerline.modules.calls.changes import change_call
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.modules.calls.schemas import PlaceCallRequest
from ledgerline.providers.voice import events
from ledgerline.providers.voice.audio import decode_audio
from ledgerline.providers.voice.protocol import Side

OFFER_SDP = "v=0"
# Synthesized with CMU Flite, from the lines in the seed step.
AUDIO_DIRECTORY = Path(__file__).with_name("call_audio")


class SeededCall:
    """A call of the user `first_name`, which starts at the context clock's time."""

    def __init__(self, context: SeedContext, first_name: str) -> None:
        self.context = context
        self.runtime = context.runtime
        self.engine = FakeVoiceEngine(context.store)
        self.user = context.get_user(first_name)
        self.actor = context.get_actor(first_name)
        self.id = uuid4()

    def receive(self, caller_number: str) -> None:
        business_number = self.user.get_business_number()
        event = self.engine.start_inbound_call(self.runtime, caller_number, business_number)
        self.id = event.call_id

    def place(self, *, phone: str | None = None, teammate_id: UUID | None = None) -> None:
        request = PlaceCallRequest(
            id=self.id, phone=phone, teammate_id=teammate_id, offer_sdp=OFFER_SDP
        )
        starting.place_call(self.runtime, self.actor, request)

    def answer_in_app(self, first_name: str) -> None:
        self.context.clock.advance(seconds=6)
        actor = self.context.get_actor(first_name)
        connections.answer_call(self.runtime, actor, self.id, OFFER_SDP)

    def answer_as_client(self) -> None:
        self.context.clock.advance(seconds=9)
        handle_event(self.runtime, events.PhoneAnswered(self.id, self._get_remote_leg_id()))

    def record(self, dialogue: list[tuple[Side, str]], audio_name: str | None = None) -> None:
        """`audio_name` names the spoken lines in AUDIO_DIRECTORY; without it, they are hummed."""
        with change_call(self.runtime, self.id) as (_, call):
            controls.set_recording(call, self.user.id, True)
        for index, (side, text) in enumerate(dialogue):
            audio_path = AUDIO_DIRECTORY / f"{audio_name}-{index}.opus"
            samples = decode_audio(audio_path.read_bytes()) if audio_name else None
            self.engine.speak(self.runtime, self.id, side, text, samples)

    def end_after(self, duration: timedelta) -> None:
        """The remote party hangs up."""
        self.context.clock.time += duration
        leg_id = self._get_remote_leg_id()
        handle_event(self.runtime, events.PhoneEnded(self.id, leg_id, events.EndReason.HUNG_UP))
        self.engine.deliver_events(self.runtime)
        self.context.deliver_messages()

    def _get_remote_leg_id(self) -> UUID:
        plan = self.engine.find_plan(self.id)
        assert plan is not None
        return next(leg.id for leg in plan.legs if leg.side is Side.REMOTE)
