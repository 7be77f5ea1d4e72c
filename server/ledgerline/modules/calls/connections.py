"""Connects the app's audio: the device's SDP offer goes in, and the engine's answer comes out."""

from uuid import UUID

import structlog

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, UnavailableError
from ledgerline.core.runtime import Runtime
from ledgerline.modules.calls import engine, state_machine, views
from ledgerline.modules.calls.changes import CallNotFoundError, change_call
from ledgerline.modules.calls.models import Call, CallLeg
from ledgerline.modules.calls.schemas import CallConnectionResponse
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice.events import EndReason

logger = structlog.get_logger()


def find_live_leg(call: Call, user_id: UUID) -> CallLeg | None:
    if call.find_participant(user_id) is None:
        raise CallNotFoundError
    leg = call.find_user_leg(user_id)
    return leg if leg and leg.is_live else None


def get_live_leg(call: Call, user_id: UUID) -> CallLeg:
    leg = find_live_leg(call, user_id)
    if leg is None:
        raise ConflictError("call_ended", "This call has ended.")
    return leg


def answer_call(
    runtime: Runtime, actor: Actor, call_id: UUID, offer_sdp: str
) -> CallConnectionResponse:
    """The leg rings until its audio is set up, so that a failure counts as an unanswered call."""
    with change_call(runtime, call_id) as (transaction, call):
        leg = get_live_leg(call, actor.user_id)
        _require_own_device(leg, actor)
        state_machine.claim_leg(transaction, leg, actor.session_id)
    answer_sdp = connect_new_leg(runtime, call, actor.user_id, offer_sdp).answer_sdp
    with change_call(runtime, call_id) as (transaction, call):
        leg = get_live_leg(call, actor.user_id)
        state_machine.answer_leg(transaction, call, leg)
        state_machine.mark_reconnected(transaction, leg)
    return _build_connection(call, actor.user_id, answer_sdp)


def reconnect_call(
    runtime: Runtime, actor: Actor, call_id: UUID, offer_sdp: str
) -> CallConnectionResponse:
    """A failure leaves the leg as it is, so the app can try again until the leg's deadline."""
    with change_call(runtime, call_id) as (_, call):
        leg = get_live_leg(call, actor.user_id)
        _require_own_device(leg, actor)
        if not leg.is_answered:
            raise ConflictError("call_not_connected", "Answer the call first.")
    answer_sdp = _exchange_sdp(runtime, call, actor.user_id, offer_sdp)
    with change_call(runtime, call_id) as (transaction, call):
        state_machine.mark_reconnected(transaction, get_live_leg(call, actor.user_id))
    return _build_connection(call, actor.user_id, answer_sdp)


def connect_new_leg(
    runtime: Runtime, call: Call, user_id: UUID, offer_sdp: str
) -> CallConnectionResponse:
    try:
        return _build_connection(call, user_id, _exchange_sdp(runtime, call, user_id, offer_sdp))
    except UnavailableError:
        with change_call(runtime, call.id) as (transaction, current_call):
            if leg := find_live_leg(current_call, user_id):
                state_machine.end_leg(transaction, current_call, leg, EndReason.FAILED)
        raise


def _require_own_device(leg: CallLeg, actor: Actor) -> None:
    if leg.is_on_other_device(actor.session_id):
        raise ConflictError("answered_elsewhere", "This call is on another device.")


def _exchange_sdp(runtime: Runtime, call: Call, user_id: UUID, offer_sdp: str) -> str:
    leg = get_live_leg(call, user_id)
    try:
        return engine.get_engine(runtime).connect_app_leg(
            engine.build_plan(call), leg.id, offer_sdp
        )
    except ProviderError as error:
        logger.warning("app_leg_failed", call_id=str(call.id), error=str(error))
        raise UnavailableError("call_failed", "The call couldn’t connect. Try again.") from error


def _build_connection(call: Call, user_id: UUID, answer_sdp: str) -> CallConnectionResponse:
    return CallConnectionResponse(call=views.build_response(call, user_id), answer_sdp=answer_sdp)
