"""Builds each participant's own view of a call."""

from uuid import UUID

from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.calls.models import Call, CallDirection, CallParticipant, LegRole
from ledgerline.modules.calls.schemas import (
    CallLegResponse,
    CallResponse,
    CallStateEvent,
    CallTransferResponse,
    RecordingStatus,
)
from ledgerline.providers.voice.protocol import RecordingMode


def publish_call(transaction: Transaction, call: Call) -> None:
    call.version += 1
    transaction.session.flush()
    for participant in call.participants:
        can_play = get_recording_status(call, participant.user_id) is not None
        participant.is_listed_as_recorded = can_play and call.answered_at is not None
        event = CallStateEvent(call=build_response(call, participant.user_id))
        transaction.publish(call.team_id, event, audience=[participant.user_id])


def build_response(call: Call, user_id: UUID) -> CallResponse:
    participant = get_participant(call, user_id)
    is_owner = user_id == call.user_id
    own_leg = call.find_user_leg(user_id)
    last_own_leg = next((leg for leg in reversed(call.legs) if leg.user_id == user_id), None)
    cell_leg = last_own_leg if last_own_leg and last_own_leg.role is LegRole.CELL else None
    teammate = _find_other_teammate(call, user_id)
    transferred_to = call.find_participant(call.transferred_to_user_id)
    recording_status = get_recording_status(call, user_id)
    is_playable = recording_status is RecordingStatus.READY
    return CallResponse(
        id=call.id,
        team_id=call.team_id,
        user_id=call.user_id,
        direction=call.direction,
        state=call.state,
        region=call.region,
        started_at=call.started_at,
        answered_at=call.answered_at,
        ended_at=call.ended_at,
        end_reason=call.end_reason,
        contact_id=call.contact.id if call.contact and call.contact.owner_id == user_id else None,
        teammate_id=teammate.id if teammate else None,
        remote_name=teammate.name if teammate else call.contact.name if call.contact else None,
        remote_number=call.remote_number,
        is_incoming=call.direction is CallDirection.IN or not is_owner,
        is_missed=participant.is_missed,
        is_unseen=participant.is_unseen,
        is_answered_by_receptionist=call.receptionist_answered_at is not None,
        own_leg=CallLegResponse.model_validate(own_leg) if own_leg else None,
        is_held_by_other_party=own_leg is not None and own_leg.side is call.held_side,
        transfer=_build_transfer(call),
        transferred_to_user_id=call.transferred_to_user_id,
        transferred_to_name=transferred_to.user.name if transferred_to else None,
        cell_leg=CallLegResponse.model_validate(cell_leg) if cell_leg else None,
        moved_to_cell=call.moved_to_cell,
        is_recording=call.recording_mode is not RecordingMode.OFF,
        recording_url=f"/calls/{call.id}/recording" if is_playable else None,
        recording_status=recording_status,
        summary_badge=participant.summary_badge,
        version=call.version,
    )


def get_participant(call: Call, user_id: UUID | None) -> CallParticipant:
    participant = call.find_participant(user_id)
    if participant is None:
        raise ValueError(f"user_id={user_id} is not a participant of call_id={call.id}")
    return participant


def get_recording_status(call: Call, user_id: UUID) -> RecordingStatus | None:
    """The recording is for the call's owner and for anyone who turned recording on."""
    may_play = user_id == call.user_id or get_participant(call, user_id).has_recorded
    if call.recording is None or not may_play:
        return None
    if call.recording.stored_at is None:
        return RecordingStatus.PROCESSING
    return RecordingStatus.EMPTY if call.recording.is_empty else RecordingStatus.READY


def _find_other_teammate(call: Call, user_id: UUID) -> User | None:
    if call.direction is not CallDirection.INTERNAL:
        return None
    return next(each.user for each in call.participants if each.user_id != user_id)


def _build_transfer(call: Call) -> CallTransferResponse | None:
    leg = next((leg for leg in reversed(call.legs) if leg.transfer_kind), None)
    if leg is None or leg.transfer_kind is None or leg.role is not LegRole.TRANSFER_TARGET:
        return None
    sender = get_participant(call, leg.transferred_by_id).user
    target = get_participant(call, leg.user_id).user
    return CallTransferResponse(
        kind=leg.transfer_kind,
        status=leg.status,
        end_reason=leg.end_reason,
        from_user_id=sender.id,
        from_name=sender.name,
        to_user_id=target.id,
        to_name=target.name,
    )
