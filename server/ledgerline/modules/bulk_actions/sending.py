"""One template, sent to several contacts as separate texts."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement, and_, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.phone_numbers import normalize_phone_number
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.bulk_actions.models import BulkSend
from ledgerline.modules.bulk_actions.schemas import (
    BulkPreviewRequest,
    BulkSendRequest,
    BulkSendResponse,
    BulkSkip,
    BulkSkipReason,
    BulkText,
)
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging import conversations, outbound
from ledgerline.modules.messaging.models import Channel
from ledgerline.modules.templates import rendering
from ledgerline.modules.templates import service as templates


def preview_texts(
    transaction: Transaction, actor: Actor, request: BulkPreviewRequest
) -> BulkSendResponse:
    statement = select(Contact).where(_build_recipient_filter(actor, request))
    recipients = {contact.phone: contact for contact in transaction.session.scalars(statement)}
    return _plan_texts(transaction, actor, request, recipients)


def send_texts(
    transaction: Transaction, actor: Actor, request: BulkSendRequest
) -> BulkSendResponse:
    """Queue or schedule every text or none. Consent is read again, under the contacts' locks."""
    if is_repeated_write(transaction, request.id, actor.user_id, request):
        document = transaction.session.get_one(BulkSend, request.id).document
        return BulkSendResponse.model_validate_json(document)
    locked_contacts = contacts.lock_contacts(transaction, _build_recipient_filter(actor, request))
    # A contact can be reassigned during the wait for its lock.
    recipients = {
        contact.phone: contact for contact in locked_contacts if contact.owner_id == actor.user_id
    }
    plan = _plan_texts(transaction, actor, request, recipients)
    if plan.template_version != request.template_version:
        raise ConflictError("template_changed", "This template was just edited. Check it again.")
    for text in plan.texts:
        conversation = conversations.get_or_create_conversation(
            transaction, Channel.SMS, [recipients[text.phone]]
        )
        conversation.deleted_at = None
        outbound.add_outbound_message(
            transaction,
            conversation,
            text.body,
            template_id=request.template_id,
            scheduled_for=request.scheduled_for,
            cancels_on_reply=request.cancels_on_reply,
        )
    transaction.insert(BulkSend(id=request.id, document=plan.model_dump_json()))
    return plan


def _list_phones(request: BulkPreviewRequest) -> list[str]:
    return list(dict.fromkeys(normalize_phone_number(phone) for phone in request.phones))


def _build_recipient_filter(actor: Actor, request: BulkPreviewRequest) -> ColumnElement[bool]:
    return and_(Contact.owner_id == actor.user_id, Contact.phone.in_(_list_phones(request)))


def _plan_texts(
    transaction: Transaction,
    actor: Actor,
    request: BulkPreviewRequest,
    recipients: Mapping[str, Contact],
) -> BulkSendResponse:
    template = templates.get_template(transaction, actor, request.template_id)
    advisor = accounts.get_user(transaction, actor.user_id)
    outcomes = [
        _personalize_text(template.body, advisor, recipients[phone])
        if phone in recipients
        else BulkSkip(phone=phone, name=None, reason=BulkSkipReason.NOT_A_CONTACT)
        for phone in _list_phones(request)
    ]
    return BulkSendResponse(
        template_version=template.version,
        texts=[outcome for outcome in outcomes if isinstance(outcome, BulkText)],
        skips=[outcome for outcome in outcomes if isinstance(outcome, BulkSkip)],
    )


def _personalize_text(template_body: str, advisor: User, contact: Contact) -> BulkText | BulkSkip:
    phone, name = contact.phone, contact.name
    if not contact.can_be_messaged:
        reason = BulkSkipReason.BLOCKED if contact.blocked else BulkSkipReason.OPTED_OUT
        return BulkSkip(phone=phone, name=name, reason=reason)
    values = rendering.get_variable_values(advisor, [contact])
    if variables := rendering.list_missing_variables(template_body, values):
        reason = BulkSkipReason.MISSING_VARIABLE
        return BulkSkip(phone=phone, name=name, reason=reason, missing_variables=variables)
    if rendering.is_too_long(template_body, values):
        return BulkSkip(phone=phone, name=name, reason=BulkSkipReason.TOO_LONG)
    return BulkText(phone=phone, name=name, body=rendering.render_body(template_body, values))
