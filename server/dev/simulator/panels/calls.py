"""Plays the phones. A route without `callId` acts on the newest live call."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from dev.fakes.store import FakeStore
from dev.fakes.voice import FakeVoiceEngine
from dev.simulator.dependencies import CurrentStore
from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import NotFoundError
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.providers.voice import events
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import CallPlan, LegKind, RecordingMode, Room, Side

router = APIRouter(tags=["Calls"])


class InboundCallRequest(ApiModel):
    caller: str = Field(alias="from", examples=["+12125550134"])
    to: str = Field(examples=["+12125550100"])
    replies: list[str] = Field(default_factory=list)


class CallReference(ApiModel):
    call_id: UUID | None = None


class SpeechRequest(CallReference):
    side: Side = Side.REMOTE
    text: str = Field(examples=["I would like to move ten thousand dollars to my Roth IRA."])


class EngineRequest(ApiModel):
    is_reachable: bool = True


class SimulatedLeg(ApiModel):
    kind: LegKind
    side: Side
    room: Room
    is_connected: bool
    is_muted: bool
    dialed_number: str | None


class SimulatedCall(ApiModel):
    call_id: UUID
    region: str
    recording_mode: RecordingMode
    legs: list[SimulatedLeg]
    digits: str
    heard_prompts: list[str]


@router.post("/inbound-calls")
def call_advisor(
    runtime: CurrentRuntime, store: CurrentStore, request: InboundCallRequest
) -> CallReference:
    """Call as a client. Outside business hours the receptionist answers, and gets the replies."""
    engine = FakeVoiceEngine(store)
    call_id = engine.start_inbound_call(runtime, request.caller, request.to).call_id
    for reply in request.replies:
        engine.queue_reply(call_id, reply)
    return CallReference(call_id=call_id)


@router.get("/calls")
def list_live_calls(store: CurrentStore) -> list[SimulatedCall]:
    engine = FakeVoiceEngine(store)
    return [
        SimulatedCall(
            call_id=plan.call_id,
            region=plan.region,
            recording_mode=plan.recording_mode,
            legs=[
                SimulatedLeg(**vars(leg), dialed_number=leg.dial and leg.dial.callee_number)
                for leg in plan.legs
            ],
            digits=engine.get_digits(plan.call_id),
            heard_prompts=engine.list_heard_prompts(plan.call_id),
        )
        for plan in engine.list_live_plans()
    ]


@router.post("/calls/client-answers", status_code=HTTPStatus.NO_CONTENT)
def answer_as_client(runtime: CurrentRuntime, store: CurrentStore, request: CallReference) -> None:
    """Here and below, an empty call id means the newest live call."""
    handle_event(runtime, events.PhoneAnswered(*_get_client_leg(store, request)))


@router.post("/calls/client-is-busy", status_code=HTTPStatus.NO_CONTENT)
def report_client_busy(
    runtime: CurrentRuntime, store: CurrentStore, request: CallReference
) -> None:
    handle_event(runtime, events.PhoneEnded(*_get_client_leg(store, request), EndReason.BUSY))


@router.post("/calls/client-hangs-up", status_code=HTTPStatus.NO_CONTENT)
def hang_up_as_client(runtime: CurrentRuntime, store: CurrentStore, request: CallReference) -> None:
    handle_event(runtime, events.PhoneEnded(*_get_client_leg(store, request), EndReason.HUNG_UP))


@router.post("/calls/speech", status_code=HTTPStatus.NO_CONTENT)
def say_something(runtime: CurrentRuntime, store: CurrentStore, request: SpeechRequest) -> None:
    """Goes into the recording if it is on, or answers the receptionist's question."""
    engine, plan = FakeVoiceEngine(store), _get_plan(store, request)
    if plan.recording_mode is RecordingMode.RECEPTIONIST:
        engine.queue_reply(plan.call_id, request.text)
    else:
        engine.speak(runtime, plan.call_id, request.side, request.text)


@router.post("/calls/cell-answers", status_code=HTTPStatus.NO_CONTENT)
def answer_cell_and_press_key(
    runtime: CurrentRuntime, store: CurrentStore, request: CallReference
) -> None:
    leg = _get_cell_leg(store, request)
    handle_event(runtime, events.PhoneAnswered(*leg))
    handle_event(runtime, events.KeyPressed(*leg))


@router.post("/calls/cell-hangs-up", status_code=HTTPStatus.NO_CONTENT)
def hang_up_cell(runtime: CurrentRuntime, store: CurrentStore, request: CallReference) -> None:
    handle_event(runtime, events.PhoneEnded(*_get_cell_leg(store, request), EndReason.HUNG_UP))


@router.post("/calls/app-loses-connection", status_code=HTTPStatus.NO_CONTENT)
def disconnect_app(runtime: CurrentRuntime, store: CurrentStore, request: CallReference) -> None:
    leg = _get_leg(_get_plan(store, request), LegKind.APP, Side.ADVISOR)
    handle_event(runtime, events.AppDisconnected(*leg))


@router.put("/voice-engine", status_code=HTTPStatus.NO_CONTENT)
def set_voice_engine(store: CurrentStore, request: EngineRequest) -> None:
    FakeVoiceEngine(store).set_reachable(request.is_reachable)


@router.get("/regions/{region_id}", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
def respond_to_probe(region_id: str) -> None:
    pass


def _get_plan(store: FakeStore, reference: CallReference) -> CallPlan:
    for plan in reversed(FakeVoiceEngine(store).list_live_plans()):
        if reference.call_id in (None, plan.call_id):
            return plan
    raise NotFoundError("There is no such live call.")


def _get_client_leg(store: FakeStore, reference: CallReference) -> tuple[UUID, UUID]:
    return _get_leg(_get_plan(store, reference), LegKind.PHONE, Side.REMOTE)


def _get_cell_leg(store: FakeStore, reference: CallReference) -> tuple[UUID, UUID]:
    plan = _get_plan(store, reference)
    side = next((leg.side for leg in plan.legs if leg.room is Room.SCREENING), Side.ADVISOR)
    return _get_leg(plan, LegKind.PHONE, side)


def _get_leg(plan: CallPlan, kind: LegKind, side: Side) -> tuple[UUID, UUID]:
    """Return the ids of the call and of its matching leg."""
    for leg in plan.legs:
        if (leg.kind, leg.side) == (kind, side):
            return plan.call_id, leg.id
    raise NotFoundError(f"The call has no {kind} leg on the {side} side.")
