"""Every change of a call's state. Callers hold the locks that `changes.change_call` takes.

An input that arrives too late, such as the second of two hang-ups, changes nothing.
"""

from datetime import timedelta
from uuid import UUID

from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.calls import legs
from ledgerline.modules.calls.milestones import Milestone, report_milestone
from ledgerline.modules.calls.models import (
    Call,
    CallDirection,
    CallLeg,
    CallState,
    LegRole,
    LegStatus,
    Recording,
    TransferKind,
)
from ledgerline.modules.calls.views import get_participant
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import LegKind, RecordingMode, Side

TRANSITIONS = {
    CallState.RINGING: {
        CallState.ACTIVE,
        CallState.RECEPTIONIST,
        CallState.MISSED,
        CallState.ENDED,
    },
    CallState.ACTIVE: {CallState.ON_HOLD, CallState.TRANSFERRING, CallState.ENDED},
    CallState.ON_HOLD: {CallState.ACTIVE, CallState.TRANSFERRING, CallState.ENDED},
    CallState.TRANSFERRING: {CallState.ACTIVE, CallState.RECEPTIONIST, CallState.ENDED},
    CallState.RECEPTIONIST: {CallState.ENDED},
    CallState.ENDED: set(),
    CallState.MISSED: set(),
}
EXPIRY_REASONS = {
    LegStatus.RINGING: EndReason.NO_ANSWER,
    LegStatus.CONNECTED: EndReason.TIME_LIMIT,
    LegStatus.RECONNECTING: EndReason.CONNECTION_LOST,
}

ASSEMBLE_RECORDING_JOB = JobType("calls.assemble_recording", lease=timedelta(minutes=15))
LAST_SEGMENT_TIMEOUT = timedelta(minutes=15)


def claim_leg(transaction: Transaction, leg: CallLeg, session_id: UUID) -> None:
    """Reserve a ringing app leg for one device, with time to set up its audio."""
    if leg.session_id is None:
        leg.session_id = session_id
        legs.set_status(transaction, leg, LegStatus.RINGING, legs.ANSWER_TIMEOUT)


def answer_leg(transaction: Transaction, call: Call, leg: CallLeg) -> None:
    """A person has taken the call on `leg`. For a cell, that is the key press."""
    if leg.status is not LegStatus.RINGING:
        return
    legs.set_status(transaction, leg, LegStatus.CONNECTED, legs.CALL_TIME_LIMIT)
    if participant := call.find_participant(leg.user_id):
        participant.is_missed = participant.is_unseen = False
    if leg.role is LegRole.CELL:
        call.moved_to_cell = True
        _replace_party(call, leg, EndReason.MOVED_TO_CELL)
        # The phone can hold the app's call to answer the cell, which has no Resume control.
        if call.state is CallState.ON_HOLD and call.held_side is not leg.side:
            resume_call(call)
    elif leg.role is LegRole.PARTY:
        call.answered_at = call.answered_at or transaction.now
        _connect_remote_party(transaction, call)
        _set_state(call, CallState.ACTIVE)
    elif leg.transfer_kind is TransferKind.COLD:
        complete_transfer(call, leg)


def end_leg(transaction: Transaction, call: Call, leg: CallLeg, reason: EndReason) -> None:
    if not leg.is_live:
        return
    was_ringing = leg.status is LegStatus.RINGING
    _close_leg(call, leg, reason)
    if leg.role is LegRole.TRANSFER_TARGET:
        _return_transfer(transaction, call, leg)
    elif leg.role is LegRole.CELL:
        if call.find_live_leg(LegRole.PARTY, leg.side) is None:
            end_call(transaction, call, EndReason.HUNG_UP)
    elif call.find_live_leg(LegRole.CELL, leg.side):
        # Answering the cell can make the phone end the app's call, so the cell leg keeps it open.
        pass
    elif target := call.find_live_leg(LegRole.TRANSFER_TARGET, leg.side):
        target.transfer_kind = TransferKind.COLD
        if target.is_answered:
            complete_transfer(call, target)
    elif was_ringing and leg.side is Side.ADVISOR:
        start_receptionist(transaction, call)
    else:
        end_call(transaction, call, reason)


def expire_legs(transaction: Transaction, call: Call) -> None:
    for leg in call.live_legs:
        if leg.is_live and leg.expires_at <= transaction.now:
            end_leg(transaction, call, leg, EXPIRY_REASONS[leg.status])


def mark_disconnected(transaction: Transaction, leg: CallLeg) -> None:
    if leg.status is LegStatus.CONNECTED:
        legs.set_status(transaction, leg, LegStatus.RECONNECTING, legs.RECONNECT_TIMEOUT)


def mark_reconnected(transaction: Transaction, leg: CallLeg) -> None:
    if leg.status is LegStatus.RECONNECTING:
        legs.set_status(transaction, leg, LegStatus.CONNECTED, legs.CALL_TIME_LIMIT)


def hold_call(call: Call, holding_leg: CallLeg) -> None:
    held_side = Side.REMOTE if holding_leg.side is Side.ADVISOR else Side.ADVISOR
    _set_state(call, CallState.ON_HOLD, held_side=held_side)


def resume_call(call: Call) -> None:
    _set_state(call, CallState.ACTIVE)


def start_transfer(
    transaction: Transaction, call: Call, leg: CallLeg, target: User, kind: TransferKind
) -> None:
    _set_state(call, CallState.TRANSFERRING, held_side=Side.REMOTE)
    target_leg = legs.add_leg(
        transaction,
        call,
        LegKind.APP,
        Side.ADVISOR,
        legs.TEAMMATE_RING_TIMEOUT,
        role=LegRole.TRANSFER_TARGET,
        user=target,
    )
    target_leg.transfer_kind, target_leg.transferred_by_id = kind, leg.user_id


def complete_transfer(call: Call, target_leg: CallLeg) -> None:
    call.transferred_to_user_id = target_leg.user_id
    _replace_party(call, target_leg, EndReason.TRANSFERRED)
    _set_state(call, CallState.ACTIVE)


def start_receptionist(transaction: Transaction, call: Call) -> None:
    _set_state(call, CallState.RECEPTIONIST)
    call.receptionist_answered_at = transaction.now
    for leg in call.live_legs:
        legs.set_status(transaction, leg, LegStatus.CONNECTED, legs.RECEPTIONIST_TIME_LIMIT)
    start_recording(call, RecordingMode.RECEPTIONIST)
    report_milestone(transaction, Milestone.RECEPTIONIST_ANSWERED, call.id)


def start_recording(call: Call, mode: RecordingMode) -> None:
    call.recording_mode = mode
    call.recording = call.recording or Recording()


def end_call(transaction: Transaction, call: Call, reason: EndReason) -> None:
    if not call.is_live:
        return
    for leg in call.live_legs:
        _close_leg(call, leg, reason)
    is_missed = call.state is CallState.RINGING and call.direction is not CallDirection.OUT
    _set_state(call, CallState.MISSED if is_missed else CallState.ENDED)
    call.ended_at, call.end_reason = transaction.now, reason
    call.recording_mode = RecordingMode.OFF
    report_milestone(transaction, Milestone.CALL_ENDED, call.id)
    if call.recording:
        # Archives the audio so far if the engine's CallClosed is late or never arrives.
        run_at = transaction.now + LAST_SEGMENT_TIMEOUT
        enqueue_job(transaction, ASSEMBLE_RECORDING_JOB, call.id, run_at=run_at)


def _set_state(call: Call, state: CallState, *, held_side: Side | None = None) -> None:
    if state not in TRANSITIONS[call.state]:
        raise ValueError(f"call_id={call.id} cannot change from state={call.state} to {state}")
    call.state, call.held_side = state, held_side


def _close_leg(call: Call, leg: CallLeg, reason: EndReason) -> None:
    if leg.kind is LegKind.APP and leg.status is LegStatus.RINGING:
        # The device may have claimed the leg, but it never connected.
        leg.session_id = None
        participant = get_participant(call, leg.user_id)
        has_spoken = any(each.user_id == leg.user_id and each.session_id for each in call.legs)
        participant.is_missed = not has_spoken
        participant.is_unseen = participant.is_missed and reason is not EndReason.DECLINED
    leg.status, leg.end_reason = LegStatus.ENDED, reason


def _connect_remote_party(transaction: Transaction, call: Call) -> None:
    remote_leg = call.find_live_leg(LegRole.PARTY, Side.REMOTE)
    if remote_leg and remote_leg.status is LegStatus.RINGING:
        legs.set_status(transaction, remote_leg, LegStatus.CONNECTED, legs.CALL_TIME_LIMIT)


def _replace_party(call: Call, new_leg: CallLeg, reason: EndReason) -> None:
    if previous_leg := call.find_live_leg(LegRole.PARTY, new_leg.side):
        _close_leg(call, previous_leg, reason)
    new_leg.role = LegRole.PARTY


def _return_transfer(transaction: Transaction, call: Call, target_leg: CallLeg) -> None:
    """Give the call back to the user who transferred it, ringing them if they have hung up."""
    sender = get_participant(call, target_leg.transferred_by_id).user
    if call.find_live_leg(LegRole.PARTY, Side.ADVISOR):
        _set_state(call, CallState.ACTIVE)
    elif legs.list_live_legs(transaction, sender.id):
        start_receptionist(transaction, call)
    else:
        timeout = legs.ADVISOR_RING_TIMEOUT
        legs.add_leg(transaction, call, LegKind.APP, Side.ADVISOR, timeout, user=sender)
