"""What a user does during a call. Each function checks access and is idempotent."""

from uuid import UUID

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Presence
from ledgerline.modules.calls import dialing, legs, state_machine
from ledgerline.modules.calls.connections import find_live_leg, get_live_leg
from ledgerline.modules.calls.models import (
    Call,
    CallDirection,
    CallLeg,
    CallState,
    LegRole,
    LegStatus,
    TransferKind,
)
from ledgerline.modules.calls.views import get_participant
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import LegKind, RecordingMode, Side


def decline_call(transaction: Transaction, call: Call, actor: Actor) -> None:
    """Does nothing once another device has answered."""
    leg = find_live_leg(call, actor.user_id)
    if leg and leg.status is LegStatus.RINGING:
        hang_up_call(transaction, call, actor)


def hang_up_call(transaction: Transaction, call: Call, actor: Actor) -> None:
    """Does nothing once the cell or another device has taken the call."""
    leg = find_live_leg(call, actor.user_id)
    if leg and not leg.is_on_other_device(actor.session_id):
        reason = EndReason.HUNG_UP if leg.is_answered else EndReason.DECLINED
        state_machine.end_leg(transaction, call, leg, reason)


def set_muted(call: Call, user_id: UUID, is_muted: bool) -> None:
    leg = get_live_leg(call, user_id)
    # A cell leg has no Unmute control, so a request that arrives after the move is ignored.
    leg.is_muted = is_muted and leg.kind is LegKind.APP


def set_held(call: Call, user_id: UUID, is_held: bool) -> None:
    leg = get_party_leg(call, user_id)
    if call.held_side is leg.side:
        raise ConflictError("held_by_other_party", "The other person has put you on hold.")
    # A cell leg has no Resume control, so a request that arrives after the move is ignored.
    if is_held and call.state is CallState.ACTIVE and leg.kind is LegKind.APP:
        state_machine.hold_call(call, leg)
    elif not is_held and call.state is CallState.ON_HOLD:
        state_machine.resume_call(call)


def set_recording(call: Call, user_id: UUID, is_recording: bool) -> None:
    get_party_leg(call, user_id)
    if is_recording:
        state_machine.start_recording(call, RecordingMode.ANNOUNCED)
        get_participant(call, user_id).has_recorded = True
    else:
        call.recording_mode = RecordingMode.OFF


def start_transfer(
    transaction: Transaction, call: Call, user_id: UUID, teammate_id: UUID, kind: TransferKind
) -> None:
    get_live_leg(call, user_id)
    pending_leg = call.find_live_leg(LegRole.TRANSFER_TARGET, Side.ADVISOR)
    if pending_leg and (pending_leg.user_id, pending_leg.transfer_kind) == (teammate_id, kind):
        return
    leg = get_party_leg(call, user_id)
    if call.direction is CallDirection.INTERNAL:
        raise ConflictError("internal_call", "Only calls with clients can be transferred.")
    if call.find_live_leg(LegRole.CELL, leg.side):
        raise ConflictError("moving_to_cell", "This call is moving to your cell.")
    teammate = accounts.get_active_teammate(transaction, call.team_id, teammate_id)
    if teammate.chosen_presence is Presence.AWAY:
        raise ConflictError("teammate_away", f"{teammate.name} is away.")
    if legs.list_live_legs(transaction, teammate.id):
        raise ConflictError("teammate_on_call", f"{teammate.name} is on another call.")
    state_machine.start_transfer(transaction, call, leg, teammate, kind)


def complete_transfer(call: Call, user_id: UUID) -> None:
    if find_live_leg(call, user_id) is None and call.transferred_to_user_id:
        return
    target_leg = _find_own_transfer(call, user_id)
    if target_leg is None or not target_leg.is_answered:
        raise ConflictError("transfer_not_answered", "Your teammate isn’t on the line.")
    state_machine.complete_transfer(call, target_leg)


def cancel_transfer(transaction: Transaction, call: Call, user_id: UUID) -> None:
    if target_leg := _find_own_transfer(call, user_id):
        state_machine.end_leg(transaction, call, target_leg, EndReason.HUNG_UP)


def move_to_cell(transaction: Transaction, call: Call, user_id: UUID) -> None:
    leg = get_party_leg(call, user_id)
    if leg.kind is LegKind.PHONE or call.find_live_leg(LegRole.CELL, leg.side):
        return
    user = get_participant(call, user_id).user
    if user.cell_number is None:
        raise ConflictError("cell_not_verified", "Verify your cell number in Settings first.")
    dialing.require_allowed_number(transaction.settings, user.cell_number)
    legs.add_leg(
        transaction,
        call,
        LegKind.PHONE,
        leg.side,
        legs.CELL_TIMEOUT,
        role=LegRole.CELL,
        user=user,
        dialed_number=user.cell_number,
    )


def cancel_move_to_cell(transaction: Transaction, call: Call, user_id: UUID) -> None:
    side = get_live_leg(call, user_id).side
    cell_leg = call.find_live_leg(LegRole.CELL, side)
    if cell_leg and cell_leg.user_id == user_id:
        state_machine.end_leg(transaction, call, cell_leg, EndReason.HUNG_UP)


def get_party_leg(call: Call, user_id: UUID) -> CallLeg:
    """Return the user's leg of a call that is connected and is not being transferred."""
    leg = get_live_leg(call, user_id)
    if call.state is CallState.TRANSFERRING:
        raise ConflictError("transfer_in_progress", "Finish or cancel the transfer first.")
    if call.state is CallState.RINGING:
        raise ConflictError("call_not_connected", "Wait until the call connects.")
    return leg


def _find_own_transfer(call: Call, user_id: UUID) -> CallLeg | None:
    target_leg = call.find_live_leg(LegRole.TRANSFER_TARGET, get_live_leg(call, user_id).side)
    return target_leg if target_leg and target_leg.transferred_by_id == user_id else None
