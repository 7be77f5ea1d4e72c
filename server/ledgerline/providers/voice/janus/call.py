"""Makes one call in Janus match its plan, and turns Janus's events into the engine's."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from uuid import UUID

import structlog

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice import events
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.janus.call_audio import CallAudio
from ledgerline.providers.voice.janus.rooms import Rooms
from ledgerline.providers.voice.janus.session import JanusError, Message
from ledgerline.providers.voice.janus.sounds import DTMF_GAP_SECONDS, DTMF_TONE_SECONDS, Sounds
from ledgerline.providers.voice.janus.state import CallState, LegState, StateStore
from ledgerline.providers.voice.janus.trunk import Trunk, get_end_reason
from ledgerline.providers.voice.protocol import CallPlan, LegKind, LegPlan, Prompt

logger = structlog.get_logger()


class JanusCall:
    def __init__(
        self,
        state: CallState,
        rooms: Rooms,
        trunk: Trunk,
        sounds: Sounds,
        store: StateStore,
        report: Callable[[events.EngineEvent], None],
    ) -> None:
        self.state = state
        self.is_closed = False
        self.audio = CallAudio(state, rooms, sounds, report)
        self._rooms = rooms
        self._trunk = trunk
        self._sounds = sounds
        self._store = store
        self._report = report
        self._lock = asyncio.Lock()
        self._digits_lock = asyncio.Lock()

    def find_leg_id(self, handle_id: int | None) -> UUID | None:
        for leg_id, leg in self.state.legs.items():
            if handle_id in (leg.bridge_handle_id, leg.sip_handle_id):
                return leg_id
        return None

    async def apply_plan(self, plan: CallPlan) -> None:
        async with self._apply_change():
            self._accept_plan(plan)

    async def connect_app_leg(self, plan: CallPlan, leg_id: UUID, offer_sdp: str) -> str:
        async with self._apply_change():
            current_plan = self._accept_plan(plan)
            leg_plan = next((leg for leg in current_plan.legs if leg.id == leg_id), None)
            if leg_plan is None or self.is_closed:
                raise ProviderError(f"leg_id={leg_id} has ended")
            leg = self.state.legs.setdefault(leg_id, LegState(kind=LegKind.APP))
            return await self._rooms.join(leg, leg_plan, offer_sdp=offer_sdp)

    async def play_prompt(self, prompt: Prompt) -> None:
        async with self._apply_change():
            await self.audio.add_prompt(prompt)

    async def send_digits(self, digits: str) -> None:
        """In-band, since the SIP leg does not negotiate RFC 4733 and many trunks drop INFO."""
        async with self._digits_lock:
            for digit in digits:
                await self._rooms.play_file(self._sounds.digit_paths[digit])
                await asyncio.sleep(DTMF_TONE_SECONDS + DTMF_GAP_SECONDS)

    async def handle_message(self, leg_id: UUID, message: Message) -> None:
        async with self._apply_change():
            if leg := self.state.legs.get(leg_id):
                if "sip" in message.data:
                    await self._handle_sip_event(leg_id, leg, message)
                elif message.handle_id == leg.bridge_handle_id:
                    await self._handle_bridge_event(leg_id, leg, message)

    async def resume(self) -> None:
        """Report what happened while no process received Janus's events."""
        async with self._apply_change():
            connected_ids = await self._rooms.list_connected_leg_ids()
            for leg_id, leg in self.state.legs.items():
                leg.has_media = str(leg_id) in connected_ids
                if leg.kind is LegKind.APP:
                    if not leg.has_media:
                        await self._disconnect_app(leg_id, leg)
                elif not leg.is_listening:
                    # A ringing leg ends too, because its answer or its cancellation may be lost.
                    reason = EndReason.HUNG_UP if leg.is_answered else EndReason.FAILED
                    await self._end_phone(leg_id, leg, leg.end_reason or reason)
                elif not leg.is_inbound:
                    self._report(events.PhoneAnswered(self.state.id, leg_id))

    def close(self) -> None:
        if not self.is_closed:
            self.is_closed = True
            self.audio.close()
            self._store.delete_call(self.state.id)
            self._report(events.CallClosed(self.state.id))

    @asynccontextmanager
    async def _apply_change(self) -> AsyncIterator[None]:
        """Run the block under the lock, then reconcile Janus with the plan and save the state."""
        async with self._lock:
            try:
                yield
                if self.state.plan and not self.is_closed:
                    await self._reconcile(self.state.plan)
            finally:
                if not self.is_closed:
                    self._store.save_call(self.state)

    def _accept_plan(self, plan: CallPlan) -> CallPlan:
        if self.state.plan is None or plan.version >= self.state.plan.version:
            self.state.plan = plan
        return self.state.plan

    async def _reconcile(self, plan: CallPlan) -> None:
        # Legs leave first, so that a transferred client never hears the previous advisor.
        for leg_id in self.state.legs.keys() - {leg.id for leg in plan.legs}:
            await self._disconnect_leg(self.state.legs[leg_id])
            del self.state.legs[leg_id]
        if not plan.legs:
            await self._rooms.destroy()
            self.close()
            return
        for leg_plan in plan.legs:
            leg = self.state.legs.setdefault(leg_plan.id, LegState(kind=leg_plan.kind))
            try:
                if leg.kind is LegKind.PHONE and leg.room is None and leg.end_reason is None:
                    await self._start_phone(leg, leg_plan)
                await self._rooms.update(leg, leg_plan)
            except JanusError as error:
                await self._fail_leg(leg_plan.id, leg, error)
        await self.audio.apply_plan(plan)

    async def _start_phone(self, leg: LegState, plan: LegPlan) -> None:
        if plan.dial:
            await self._trunk.dial(leg, plan.dial, await self._rooms.join(leg, plan))
        elif plan.is_connected:
            answer_sdp = await self._rooms.join(leg, plan, offer_sdp=leg.offer_sdp)
            await self._trunk.accept(leg, answer_sdp)
            leg.is_answered, leg.offer_sdp = True, None

    async def _handle_sip_event(self, leg_id: UUID, leg: LegState, message: Message) -> None:
        result = message.data.get("result", {})
        match result.get("event"):
            case "progress" | "accepted" if not leg.is_inbound:
                # After a 183 with early media, "accepted" has no SDP.
                if message.sdp and not leg.has_early_media:
                    try:
                        await self._rooms.set_answer(leg, message.sdp)
                    except JanusError as error:
                        await self._fail_leg(leg_id, leg, error)
                        return
                    leg.has_early_media = result["event"] == "progress"
                if result["event"] == "accepted":
                    leg.is_answered = True
                    self._report(events.PhoneAnswered(self.state.id, leg_id))
            case "info" if result.get("type", "").startswith("application/dtmf"):
                self._report(events.KeyPressed(self.state.id, leg_id))
            case "hangup":
                await self._end_phone(leg_id, leg, get_end_reason(leg, result["code"]))

    async def _handle_bridge_event(self, leg_id: UUID, leg: LegState, message: Message) -> None:
        if message.kind == "webrtcup":
            leg.has_media = True
        elif message.data.get("audiobridge") == "announcement-stopped":
            self.audio.handle_file_end(message.data["file_id"])
        elif leg.kind is LegKind.APP and message.kind == "hangup":
            await self._disconnect_app(leg_id, leg)
        elif leg.kind is LegKind.APP and message.kind == "media":
            is_receiving = message.frame["receiving"]
            event_type = events.AppReconnected if is_receiving else events.AppDisconnected
            self._report(event_type(self.state.id, leg_id))

    async def _fail_leg(self, leg_id: UUID, leg: LegState, error: JanusError) -> None:
        logger.warning("leg_failed", call_id=str(self.state.id), error=str(error))
        if leg.kind is LegKind.APP:
            await self._disconnect_app(leg_id, leg)
        else:
            await self._end_phone(leg_id, leg, EndReason.FAILED)

    async def _disconnect_app(self, leg_id: UUID, leg: LegState) -> None:
        self._report(events.AppDisconnected(self.state.id, leg_id))
        await self._rooms.leave(leg)

    async def _end_phone(self, leg_id: UUID, leg: LegState, reason: EndReason) -> None:
        leg.end_reason = reason
        self._report(events.PhoneEnded(self.state.id, leg_id, reason))
        await self._disconnect_leg(leg)

    async def _disconnect_leg(self, leg: LegState) -> None:
        await self._trunk.hang_up(leg)
        await self._rooms.leave(leg)
