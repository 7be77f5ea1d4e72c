from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, NotFoundError
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.audit import service as audit
from ledgerline.modules.callback_checks.detection import detect_request
from ledgerline.modules.callback_checks.models import CallbackCheck, CheckStatus
from ledgerline.modules.callback_checks.schemas import (
    CallbackCheckResponse,
    CallbackChecksChangedEvent,
)
from ledgerline.modules.calls.models import Call, CallDirection
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging.models import Message


def open_check_if_needed(transaction: Transaction, sender: Contact, message: Message) -> None:
    if kind := detect_request(message.body):
        transaction.insert(
            CallbackCheck(
                team_id=sender.team_id,
                conversation_id=message.conversation_id,
                contact_id=sender.id,
                message_id=message.id,
                kind=kind,
                phone_on_file=sender.phone if sender.name else None,
                created_at=transaction.now,
            )
        )
        _publish_change(transaction, sender.team_id, sender.owner_id)


def list_open_checks(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[CallbackCheckResponse]:
    return fetch_page(
        transaction.session,
        _select_open_checks(actor.team_id, actor.user_id),
        page,
        sort_columns=(CallbackCheck.created_at, CallbackCheck.id),
        descending=True,
        serialize=CallbackCheckResponse.model_validate,
    )


def record_callback(transaction: Transaction, call_id: UUID) -> None:
    """Only an answered outbound call counts, because an inbound caller id can be forged."""
    call = transaction.session.get_one(Call, call_id)
    if call.direction is not CallDirection.OUT or call.answered_at is None:
        return
    statement = _select_open_checks(call.team_id, call.user_id).where(
        CallbackCheck.phone_on_file == call.remote_number,
        CallbackCheck.created_at <= call.started_at,
    )
    checks = transaction.session.scalars(statement.with_for_update()).all()
    for check in checks:
        check.call_id = call.id
    if checks:
        _publish_change(transaction, call.team_id, call.user_id)


def confirm_check(transaction: Transaction, actor: Actor, check_id: UUID) -> None:
    """A call alone verifies nothing, because the network reports voicemail as an answer."""
    check = _get_own_check(transaction, actor, check_id)
    if not check.is_called_back:
        raise ConflictError("callback_required", "Call the number on file first.")
    _resolve_checks(transaction, check, CheckStatus.VERIFIED, CallbackCheck.call_id.is_not(None))


def dismiss_check(transaction: Transaction, actor: Actor, check_id: UUID, reason: str) -> None:
    check = _get_own_check(transaction, actor, check_id)
    dismissed_checks = _resolve_checks(transaction, check, CheckStatus.DISMISSED)
    for dismissed_check in dismissed_checks:
        dismissed_check.dismissal_reason = reason
    if dismissed_checks:
        description = f"Dismissed “Verify by phone” for {check.contact.sort_name}: {reason}"
        action = "callback_check.dismissed"
        audit.record_action(transaction, actor, action, description, subject_id=check.id)


def _get_own_check(transaction: Transaction, actor: Actor, check_id: UUID) -> CallbackCheck:
    check = transaction.session.get(CallbackCheck, check_id)
    if check is None or check.contact.owner_id != actor.user_id:
        raise NotFoundError("This request was not found.")
    return check


def _select_open_checks(team_id: UUID, owner_id: UUID) -> Select[CallbackCheck]:
    return select(CallbackCheck).where(
        CallbackCheck.team_id == team_id,
        CallbackCheck.status == CheckStatus.OPEN,
        CallbackCheck.contact.has(Contact.owner_id == owner_id),
    )


def _resolve_checks(
    transaction: Transaction,
    last_check: CallbackCheck,
    status: CheckStatus,
    *conditions: ColumnElement[bool],
) -> Sequence[CallbackCheck]:
    """Resolve `last_check` and the sender's earlier requests in its conversation."""
    team_id, owner_id = last_check.team_id, last_check.contact.owner_id
    statement = _select_open_checks(team_id, owner_id).where(
        CallbackCheck.conversation_id == last_check.conversation_id,
        CallbackCheck.contact_id == last_check.contact_id,
        CallbackCheck.created_at <= last_check.created_at,
        *conditions,
    )
    checks = transaction.session.scalars(statement.with_for_update()).all()
    for check in checks:
        check.status, check.resolved_at, check.resolved_by_id = status, transaction.now, owner_id
    if checks:
        _publish_change(transaction, team_id, owner_id)
    return checks


def _publish_change(transaction: Transaction, team_id: UUID, owner_id: UUID) -> None:
    transaction.publish(team_id, CallbackChecksChangedEvent(), audience=[owner_id])
