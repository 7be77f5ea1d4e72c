"""Rings a locked phone, and tells a user about a call that they missed."""

from uuid import UUID, uuid5

from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import views
from ledgerline.modules.calls.models import Call, CallLeg, LegStatus
from ledgerline.modules.notifications import service as notifications
from ledgerline.modules.notifications.models import NotificationKind


def send_incoming_call_push(transaction: Transaction, leg_id: UUID) -> None:
    """The payload is expo-callkit-telecom's IncomingCallEvent, which it parses natively."""
    leg = transaction.session.get_one(CallLeg, leg_id)
    # iOS shows every VoIP push as a ringing call, so none is sent for a call that is over.
    if leg.status is not LegStatus.RINGING or leg.user_id is None:
        return
    if is_repeated_write(transaction, uuid5(leg_id, "incoming-call-push")):
        return
    call = views.build_response(transaction.session.get_one(Call, leg.call_id), leg.user_id)
    caller = {
        "id": str(call.teammate_id or call.remote_number or call.id),
        "displayName": call.remote_label,
    }
    # Given a number, iOS ignores displayName and looks in the phone's own contacts.
    if call.remote_number and not call.remote_name:
        caller["phoneNumber"] = call.remote_number
    event = {
        # The leg's id, because one call can ring a user twice when a transfer returns.
        "eventId": str(leg_id),
        "serverCallId": str(call.id),
        "hasVideo": False,
        "caller": caller,
    }
    payload = {"messageType": "incomingCall", "incomingCall": event}
    notifications.send_voip_push(transaction, leg.user_id, payload)


def notify_of_missed_call(transaction: Transaction, call_id: UUID) -> None:
    call = transaction.session.get_one(Call, call_id)
    # The receptionist's message has its own notification.
    excluded_user_id = call.user_id if call.receptionist_answered_at else None
    user_ids = [
        participant.user_id
        for participant in call.participants
        if participant.is_unseen and participant.user_id != excluded_user_id
    ]
    if not user_ids or is_repeated_write(transaction, uuid5(call_id, "missed-call-push")):
        return
    for user_id in user_ids:
        notifications.notify_user(
            transaction,
            user_id,
            NotificationKind.MISSED_CALL,
            title=views.build_response(call, user_id).remote_label,
            path=f"/calls/{call_id}",
        )
