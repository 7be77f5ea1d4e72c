"""The cards that the receptionist leaves for a call's owner."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import NotFoundError
from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.calls import archiving, legs, views
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.models import Call
from ledgerline.modules.calls.schemas import WITHHELD_CALLER_NAME
from ledgerline.modules.notifications import service as notifications
from ledgerline.modules.notifications.models import NotificationKind
from ledgerline.modules.receptionist.models import ReceptionistMessage, ReceptionistMessageStatus
from ledgerline.modules.receptionist.schemas import (
    ReceptionistMessageEvent,
    ReceptionistMessageResponse,
)

MESSAGE_SOURCE_TYPE = "receptionist_message"
COMPLETE_MESSAGE_JOB = JobType("receptionist.complete_message", lease=timedelta(minutes=10))
# The user is told of the message after this long, even if its transcript is still missing.
PROCESSING_TIMEOUT = timedelta(minutes=3)


def get_or_create_message(transaction: Transaction, call: Call) -> ReceptionistMessage:
    """The caller holds the lock on `call`."""
    statement = select(ReceptionistMessage).filter_by(call_id=call.id)
    if message := transaction.session.scalar(statement):
        return message
    message = transaction.insert(
        ReceptionistMessage(
            call_id=call.id,
            owner_id=call.user_id,
            status=ReceptionistMessageStatus.PROCESSING,
            caller_number=call.remote_number,
            caller_name=call.contact.name if call.contact else None,
            callback_number=call.remote_number,
            received_at=call.started_at,
        )
    )
    # The call can outlast its owner's membership.
    owner = accounts.get_user(transaction, call.user_id)
    while owner.successor_id:
        owner = accounts.get_user(transaction, owner.successor_id)
    if owner.id != call.user_id:
        _reassign_message(transaction, call, message, owner)
    _publish_message(transaction, call, message)
    deadline = transaction.now + PROCESSING_TIMEOUT
    enqueue_job(transaction, COMPLETE_MESSAGE_JOB, call.id, run_at=deadline)
    return message


def finish_message(
    transaction: Transaction,
    call: Call,
    message: ReceptionistMessage,
    status: ReceptionistMessageStatus,
) -> None:
    if message.status is ReceptionistMessageStatus.PROCESSING:
        notifications.notify_user(
            transaction,
            message.owner_id,
            NotificationKind.RECEPTIONIST_MESSAGE,
            title=message.caller_name or message.caller_number or WITHHELD_CALLER_NAME,
            path=f"/calls/{call.id}",
            message_text=message.reason,
        )
    message.status = status
    _publish_message(transaction, call, message)
    lines = [
        f"Caller: {message.caller_name or 'Unknown'}",
        f"Callback number: {message.callback_number or 'Unknown'}",
        f"Urgency: {message.urgency}",
        f"Reason: {message.reason or 'None was transcribed.'}",
    ]
    archiving.archive_call_record(
        transaction,
        call,
        title="Receptionist message",
        source_type=MESSAGE_SOURCE_TYPE,
        source_id=message.id,
        body="\n".join(lines),
    )


def list_messages(
    transaction: Transaction,
    actor: Actor,
    page: PageRequest,
    *,
    handled: bool | None,
    call_id: UUID | None,
) -> Page[ReceptionistMessageResponse]:
    statement = select(ReceptionistMessage).filter_by(owner_id=actor.user_id)
    if handled is not None:
        statement = statement.filter_by(handled=handled)
    if call_id:
        statement = statement.filter_by(call_id=call_id)
    return fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=(ReceptionistMessage.received_at, ReceptionistMessage.id),
        descending=True,
        serialize=ReceptionistMessageResponse.model_validate,
    )


def set_handled(
    transaction: Transaction, actor: Actor, message_id: UUID, handled: bool
) -> ReceptionistMessage:
    message = transaction.session.get(ReceptionistMessage, message_id)
    if message is None or message.owner_id != actor.user_id:
        raise NotFoundError("This message was not found.")
    call = lock_call(transaction, message.call_id)
    transaction.session.refresh(message)
    if message.handled != handled:
        message.handled = handled
        _publish_message(transaction, call, message)
    return message


def reassign_unhandled_messages(transaction: Transaction, owner: User, successor: User) -> None:
    statement = select(ReceptionistMessage).filter_by(owner_id=owner.id, handled=False)
    for message in transaction.session.scalars(statement.order_by("call_id")).all():
        call = lock_call(transaction, message.call_id)
        transaction.session.refresh(message)
        _reassign_message(transaction, call, message, successor)
        _publish_message(transaction, call, message)


def _reassign_message(
    transaction: Transaction, call: Call, message: ReceptionistMessage, successor: User
) -> None:
    """The call joins the successor's history, because the card opens it."""
    message.owner_id = successor.id
    legs.add_participant(call, successor)
    # The recording of an answered call holds the owner's own speech, so it stays theirs.
    if call.answered_at is None:
        call.user_id = successor.id
    views.publish_call(transaction, call)


def _publish_message(transaction: Transaction, call: Call, message: ReceptionistMessage) -> None:
    message.version += 1
    event = ReceptionistMessageEvent(message=ReceptionistMessageResponse.model_validate(message))
    transaction.publish(call.team_id, event, audience=[message.owner_id])
