from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import NotFoundError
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


def dismiss_check(transaction: Transaction, actor: Actor, check_id: UUID, reason: str) -> None:
    """Also dismiss the sender's earlier requests in the conversation, but none that came later."""
    check = transaction.session.get(CallbackCheck, check_id)
    if check is None or check.contact.owner_id != actor.user_id:
        raise NotFoundError("This request was not found.")
    dismissed_checks = _resolve_checks(
        transaction,
        actor.team_id,
        actor.user_id,
        CheckStatus.DISMISSED,
        CallbackCheck.conversation_id == check.conversation_id,
        CallbackCheck.contact_id == check.contact_id,
        CallbackCheck.created_at <= check.created_at,
    )
    for dismissed_check in dismissed_checks:
        dismissed_check.dismissal_reason = reason
    if dismissed_checks:
        description = f"Dismissed “Verify by phone” for {check.contact.sort_name}: {reason}"
        action = "callback_check.dismissed"
        audit.record_action(transaction, actor, action, description, subject_id=check.id)


def verify_checks(transaction: Transaction, call_id: UUID) -> None:
    """Only an answered outbound call counts, because an inbound caller id can be forged."""
    call = transaction.session.get_one(Call, call_id)
    if call.direction is not CallDirection.OUT or call.answered_at is None:
        return
    verified_checks = _resolve_checks(
        transaction,
        call.team_id,
        call.user_id,
        CheckStatus.VERIFIED,
        CallbackCheck.phone_on_file == call.remote_number,
        CallbackCheck.created_at <= call.started_at,
    )
    for check in verified_checks:
        check.call_id = call.id


def _select_open_checks(team_id: UUID, owner_id: UUID) -> Select[CallbackCheck]:
    return select(CallbackCheck).where(
        CallbackCheck.team_id == team_id,
        CallbackCheck.status == CheckStatus.OPEN,
        CallbackCheck.contact.has(Contact.owner_id == owner_id),
    )


def _resolve_checks(
    transaction: Transaction,
    team_id: UUID,
    owner_id: UUID,
    status: CheckStatus,
    *conditions: ColumnElement[bool],
) -> Sequence[CallbackCheck]:
    statement = _select_open_checks(team_id, owner_id).where(*conditions).with_for_update()
    checks = transaction.session.scalars(statement).all()
    for check in checks:
        check.status, check.resolved_at, check.resolved_by_id = status, transaction.now, owner_id
    if checks:
        _publish_change(transaction, team_id, owner_id)
    return checks


def _publish_change(transaction: Transaction, team_id: UUID, owner_id: UUID) -> None:
    transaction.publish(team_id, CallbackChecksChangedEvent(), audience=[owner_id])
