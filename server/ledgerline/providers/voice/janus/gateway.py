"""The voice process's core: it owns one region's Janus session and the calls in it."""

import asyncio
from collections import deque
from collections.abc import Coroutine
from uuid import UUID, uuid4

import structlog

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice import events
from ledgerline.providers.voice.janus.call import JanusCall
from ledgerline.providers.voice.janus.reporter import EventHandler, EventReporter
from ledgerline.providers.voice.janus.rooms import Rooms
from ledgerline.providers.voice.janus.session import AUDIOBRIDGE_PLUGIN, JanusSession, Message
from ledgerline.providers.voice.janus.settings import JanusSettings, SipSettings
from ledgerline.providers.voice.janus.sounds import Sounds
from ledgerline.providers.voice.janus.state import CallState, LegState, SessionState, StateStore
from ledgerline.providers.voice.janus.trunk import Trunk, get_uri_user
from ledgerline.providers.voice.protocol import CallPlan, LegKind

RECONNECT_DELAY_SECONDS = 1
SHUTDOWN_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class Gateway:
    def __init__(
        self, settings: JanusSettings, sip_settings: SipSettings, handle_event: EventHandler
    ) -> None:
        self._region = settings.region
        self._sip_settings = sip_settings
        self._store = StateStore(settings.state_directory)
        self._sounds = Sounds(settings.state_directory / "sounds")
        self._reporter = EventReporter(handle_event)
        self._session = JanusSession(settings, self._route_message)
        self._calls: dict[UUID, JanusCall] = {}
        # So that a request that arrives after its call has ended does not open it and dial.
        self._ended_call_ids: deque[UUID] = deque(maxlen=10_000)
        self._tasks: set[asyncio.Task[None]] = set()
        self._is_ready = False
        self._set_session_state(self._store.load_session())
        for call_state in self._store.load_calls():
            self._add_call(call_state)

    async def run(self) -> None:
        while True:
            try:
                await self._open_session()
                self._is_ready = True
                await self._session.keep_alive()
            except ProviderError as error:
                logger.error("janus_unavailable", error=str(error))
            except Exception:
                logger.exception("janus_session_failed")
            self._is_ready = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def suspend(self) -> None:
        """Store what has been recorded, and leave the calls to the next voice process."""
        for call in self._calls.values():
            call.audio.stop_capturing()
        await self._session.disconnect()
        await self._reporter.wait_until_idle(SHUTDOWN_TIMEOUT_SECONDS)

    def require_ready(self) -> None:
        if not self._is_ready:
            raise ProviderError("Janus is not connected")

    def get_call(self, call_id: UUID) -> JanusCall:
        self.require_ready()
        if call_id not in self._calls:
            raise ProviderError(f"call_id={call_id} is not in this region")
        return self._calls[call_id]

    async def apply_plan(self, plan: CallPlan) -> None:
        if plan.legs or plan.call_id in self._calls:
            await self.get_call(plan.call_id).apply_plan(plan)
        else:
            self._ended_call_ids.append(plan.call_id)

    async def connect_app_leg(self, plan: CallPlan, leg_id: UUID, offer_sdp: str) -> str:
        self.require_ready()
        is_known = plan.call_id in self._calls or plan.call_id in self._ended_call_ids
        if plan.version == 1 and not is_known:
            self._add_call(CallState(id=plan.call_id))
        return await self.get_call(plan.call_id).connect_app_leg(plan, leg_id, offer_sdp)

    async def _open_session(self) -> None:
        try:
            await self._session.connect()
        except ProviderError:
            # Janus is on this machine, so a refused connection means that its calls are gone.
            self._close_calls()
            raise
        session_id = self._state.session_id
        if session_id and await self._session.claim(session_id):
            await self._resume_calls()
        else:
            self._close_calls()
            session_id = await self._session.create()
            handle_id = await self._session.attach(AUDIOBRIDGE_PLUGIN)
            self._set_session_state(
                SessionState(session_id=session_id, control_handle_id=handle_id)
            )
            self._store.save_session(self._state)
        await self._trunk.register()

    async def _resume_calls(self) -> None:
        for call in list(self._calls.values()):
            if call.state.plan is None:
                # Its CallArrived may have been lost, and then no plan would ever arrive.
                await call.apply_plan(
                    CallPlan(call_id=call.state.id, region=self._region, version=0)
                )
            else:
                await call.resume()

    def _set_session_state(self, state: SessionState) -> None:
        self._state = state
        self._trunk = Trunk(self._sip_settings, self._session, state, self._store)

    def _add_call(self, state: CallState) -> None:
        rooms = Rooms(self._session, self._state.control_handle_id, state)
        self._calls[state.id] = JanusCall(
            state, rooms, self._trunk, self._sounds, self._store, self._report
        )

    def _close_calls(self) -> None:
        for call in list(self._calls.values()):
            call.close()

    def _report(self, event: events.EngineEvent) -> None:
        if isinstance(event, events.CallClosed):
            del self._calls[event.call_id]
            self._ended_call_ids.append(event.call_id)
        self._reporter.report(event)

    def _route_message(self, message: Message) -> None:
        result = message.data.get("result") if "sip" in message.data else None
        sip_event = result and result.get("event")
        if sip_event == "incomingcall":
            self._receive_call(message)
        elif sip_event == "missed_call":
            logger.warning("inbound_call_limit_reached")
        elif sip_event in ("registered", "registration_failed"):
            if result and [message.handle_id] == self._state.trunk_handle_ids[:1]:
                self._start_task(self._trunk.handle_registration_event(result))
        else:
            for call in self._calls.values():
                if leg_id := call.find_leg_id(message.handle_id):
                    leg = call.state.legs[leg_id]
                    if sip_event == "hangup" and leg.is_inbound:
                        # Released at once, because the next caller can get this handle.
                        leg.sip_handle_id = None
                    self._start_task(call.handle_message(leg_id, message))

    def _receive_call(self, message: Message) -> None:
        leg = LegState(
            kind=LegKind.PHONE,
            is_inbound=True,
            sip_handle_id=message.handle_id,
            offer_sdp=message.sdp,
        )
        if message.sdp is None:
            logger.warning("inbound_call_without_offer")
            self._start_task(self._trunk.hang_up(leg))
            return
        result = message.data["result"]
        caller_number, callee_number = map(get_uri_user, (result["username"], result["callee"]))
        event = events.CallArrived(uuid4(), uuid4(), self._region, caller_number, callee_number)
        state = CallState(id=event.call_id, legs={event.leg_id: leg})
        self._add_call(state)
        self._store.save_call(state)
        self._report(event)

    def _start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._finish_task)

    def _finish_task(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.error("janus_event_failed", exc_info=error)
