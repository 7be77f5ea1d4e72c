"""Approval, which is the only way for a summary's text to leave its row."""

from uuid import uuid4

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.calls import archiving
from ledgerline.modules.calls.models import Call
from ledgerline.modules.crm import notes
from ledgerline.modules.crm.models import CrmNote
from ledgerline.modules.messaging import conversations, outbound
from ledgerline.modules.messaging.models import Channel
from ledgerline.modules.summaries import service, tracking
from ledgerline.modules.summaries.models import (
    CallSummary,
    DeliveryStatus,
    Destination,
    SummaryDelivery,
    SummaryStatus,
)
from ledgerline.modules.summaries.schemas import (
    ApproveSummaryRequest,
    RetryDeliveryRequest,
    SummaryDestinationResponse,
    SummaryResponse,
)
from ledgerline.modules.templates.rendering import MAX_BODY_LENGTH

SUMMARY_SOURCE_TYPE = "call_summary"
SHAREABLE_STATUSES = (SummaryStatus.DRAFT, SummaryStatus.APPROVED, SummaryStatus.SHARED)


def approve_summary(
    transaction: Transaction, call: Call, summary: CallSummary, request: ApproveSummaryRequest
) -> None:
    """Share to each destination once. A later request can add destinations."""
    if summary.status not in SHAREABLE_STATUSES:
        raise ConflictError("not_a_draft", "This summary is no longer a draft.")
    service.require_current_body(summary, request.body)
    summary.approved_at = summary.approved_at or transaction.now
    for destination in Destination:
        is_requested = destination is Destination.ARCHIVE or destination in request.destinations
        if is_requested and summary.find_delivery(destination) is None:
            _require_available(transaction, call, summary, destination)
            delivery = SummaryDelivery(
                id=uuid4(), destination=destination, status=DeliveryStatus.PENDING
            )
            summary.deliveries.append(delivery)
            DELIVERY_HANDLERS[destination](transaction, call, summary, delivery)
    tracking.update_summary_status(transaction, call, summary)


def retry_delivery(
    transaction: Transaction,
    actor: Actor,
    call: Call,
    summary: CallSummary,
    request: RetryDeliveryRequest,
) -> None:
    """Send the same note or message again. Admins retry the archive, for all records at once."""
    delivery = summary.find_delivery(request.destination)
    is_retryable = request.destination is not Destination.ARCHIVE
    if delivery is None or delivery.status is not DeliveryStatus.FAILED or not is_retryable:
        return
    _require_available(transaction, call, summary, request.destination)
    if request.destination is Destination.CRM:
        _queue_note(transaction, call, summary, delivery)
    else:
        outbound.retry_message(transaction, actor, delivery.id, request.id)
    delivery.status = DeliveryStatus.PENDING
    tracking.update_summary_status(transaction, call, summary)


def build_response(transaction: Transaction, call: Call, summary: CallSummary) -> SummaryResponse:
    statuses = {delivery.destination: delivery.status for delivery in summary.deliveries}
    return SummaryResponse(
        id=summary.id,
        call_id=summary.call_id,
        status=summary.status,
        body=summary.body,
        edited_by=summary.edited_by,
        approved_at=summary.approved_at,
        shared_to=summary.shared_to,
        destinations=[
            SummaryDestinationResponse(
                destination=destination,
                status=statuses.get(destination),
                unavailable_reason=_get_unavailable_reason(transaction, call, summary, destination),
            )
            for destination in Destination
        ],
        version=summary.version,
    )


def _get_unavailable_reason(
    transaction: Transaction, call: Call, summary: CallSummary, destination: Destination
) -> str | None:
    if destination is Destination.ARCHIVE:
        return None
    if call.contact is None or call.contact.owner_id != summary.owner_id:
        return "This call isn’t with one of your contacts."
    if destination is Destination.CRM:
        is_connected = accounts.get_team(transaction, call.team_id).crm_connected
        return None if is_connected else "No CRM is connected. Ask your administrator."
    if not call.contact.can_be_messaged:
        return "Contact is blocked." if call.contact.blocked else "Contact opted out."
    if len(summary.body) > MAX_BODY_LENGTH:
        return f"A text can’t be longer than {MAX_BODY_LENGTH:,} characters."
    return None


def _require_available(
    transaction: Transaction, call: Call, summary: CallSummary, destination: Destination
) -> None:
    if reason := _get_unavailable_reason(transaction, call, summary, destination):
        raise ConflictError("destination_unavailable", reason)


def _queue_note(
    transaction: Transaction, call: Call, summary: CallSummary, delivery: SummaryDelivery
) -> None:
    note = CrmNote(
        id=delivery.id,
        team_id=call.team_id,
        contact_id=call.contact_id,
        author_id=summary.owner_id,
        subject="Call summary",
        body=summary.body,
        occurred_at=call.started_at,
    )
    notes.queue_note(transaction, note)


def _archive_summary(
    transaction: Transaction, call: Call, summary: CallSummary, delivery: SummaryDelivery
) -> None:
    owner = accounts.get_user(transaction, summary.owner_id)
    approval = f"Approved by {owner.name} at {transaction.now:%Y-%m-%d %H:%M:%S} UTC."
    archiving.archive_call_record(
        transaction,
        call,
        title="Summary",
        source_type=SUMMARY_SOURCE_TYPE,
        source_id=delivery.id,
        body=f"{summary.body}\n\n{approval}",
    )


def _queue_client_text(
    transaction: Transaction, call: Call, summary: CallSummary, delivery: SummaryDelivery
) -> None:
    assert call.contact is not None
    conversation = conversations.get_or_create_conversation(
        transaction, Channel.SMS, [call.contact]
    )
    conversation.deleted_at = None
    outbound.add_outbound_message(transaction, conversation, summary.body, message_id=delivery.id)


DELIVERY_HANDLERS = {
    Destination.CRM: _queue_note,
    Destination.ARCHIVE: _archive_summary,
    Destination.CONVERSATION: _queue_client_text,
}
