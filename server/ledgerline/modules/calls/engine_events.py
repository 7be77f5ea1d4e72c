"""Applies what the voice engine reports."""

from contextlib import suppress

from ledgerline.core.jobs import enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import prompts, recordings, starting, state_machine
from ledgerline.modules.calls.changes import CallNotFoundError, change_call
from ledgerline.modules.calls.models import Call, LegRole
from ledgerline.providers.voice import events
from ledgerline.providers.voice.events import EndReason

LegEvent = (
    events.PhoneAnswered
    | events.PhoneEnded
    | events.KeyPressed
    | events.AppDisconnected
    | events.AppReconnected
)


def handle_event(runtime: Runtime, event: events.EngineEvent) -> None:
    # A rejected call has events but no row.
    with suppress(CallNotFoundError):
        match event:
            case events.CallArrived():
                starting.receive_call(runtime, event)
            case events.AudioRecorded():
                recordings.store_segment(runtime, event)
            case events.PromptFinished():
                prompts.finish_prompt(runtime, event)
            case events.CallClosed():
                with change_call(runtime, event.call_id) as (transaction, call):
                    state_machine.end_call(transaction, call, EndReason.FAILED)
                    if call.recording:
                        enqueue_job(transaction, recordings.FINISH_RECORDING_JOB, call.id)
            case _ if isinstance(event, LegEvent):
                with change_call(runtime, event.call_id) as (transaction, call):
                    _apply_leg_event(transaction, call, event)


def _apply_leg_event(transaction: Transaction, call: Call, event: LegEvent) -> None:
    leg = next((leg for leg in call.live_legs if leg.id == event.leg_id), None)
    if leg is None:
        return
    match event:
        # Voicemail also answers, so a cell takes the call only with a key press.
        case events.PhoneAnswered() if leg.role is not LegRole.CELL:
            state_machine.answer_leg(transaction, call, leg)
        case events.KeyPressed() if leg.role is LegRole.CELL:
            state_machine.answer_leg(transaction, call, leg)
        case events.PhoneEnded():
            state_machine.end_leg(transaction, call, leg, event.reason)
        case events.AppDisconnected():
            state_machine.mark_disconnected(transaction, leg)
        case events.AppReconnected():
            state_machine.mark_reconnected(transaction, leg)
