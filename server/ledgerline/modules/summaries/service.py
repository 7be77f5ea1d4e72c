"""Finding, locking and publishing a summary, and what its owner does with a draft."""

from uuid import UUID

from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, NotFoundError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.calls import archiving, views
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.models import Call, SummaryBadge
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.summaries.models import (
    CallSummary,
    DeliveryStatus,
    Destination,
    SummaryStatus,
)
from ledgerline.modules.summaries.schemas import (
    EditSummaryRequest,
    SummaryReadyEvent,
    SummaryUpdatedEvent,
)

DISCARD_SOURCE_TYPE = "summary_discarded"


def find_call_summary(transaction: Transaction, call_id: UUID) -> CallSummary | None:
    statement = select(CallSummary).filter_by(call_id=call_id)
    return transaction.session.scalar(statement.execution_options(populate_existing=True))


def lock_summary(transaction: Transaction, summary_id: UUID) -> tuple[Call, CallSummary]:
    call = lock_call(transaction, transaction.session.get_one(CallSummary, summary_id).call_id)
    return call, transaction.session.get_one(CallSummary, summary_id, populate_existing=True)


def lock_own_summary(
    transaction: Transaction, actor: Actor, summary_id: UUID
) -> tuple[Call, CallSummary]:
    summary = transaction.session.get(CallSummary, summary_id)
    if summary is None or summary.owner_id != actor.user_id:
        raise NotFoundError("This summary was not found.")
    # Sharing needs the contact's lock, which comes before the call's.
    if contact_id := transaction.session.get_one(Call, summary.call_id).contact_id:
        contacts.lock_contact(transaction, contact_id)
    return lock_summary(transaction, summary_id)


def edit_draft(
    transaction: Transaction, call: Call, summary: CallSummary, request: EditSummaryRequest
) -> None:
    _require_draft(summary)
    if summary.body == request.body:
        return
    require_current_body(summary, request.previous_body)
    summary.body, summary.edited_by = request.body, summary.owner_id
    publish_summary(transaction, call, summary)


def discard_draft(transaction: Transaction, call: Call, summary: CallSummary) -> None:
    if summary.status is SummaryStatus.DISCARDED:
        return
    _require_draft(summary)
    summary.status, summary.body = SummaryStatus.DISCARDED, ""
    owner = accounts.get_user(transaction, summary.owner_id)
    archiving.archive_call_record(
        transaction,
        call,
        title="Discarded summary",
        source_type=DISCARD_SOURCE_TYPE,
        source_id=summary.id,
        body=f"{owner.name} discarded the draft at {transaction.now:%Y-%m-%d %H:%M:%S} UTC.",
    )
    publish_summary(transaction, call, summary)


def require_current_body(summary: CallSummary, seen_body: str) -> None:
    if summary.body != seen_body:
        message = "This summary was changed on another device. Review the latest text."
        raise ConflictError("summary_changed", message)


def publish_summary(
    transaction: Transaction,
    call: Call,
    summary: CallSummary,
    event_type: type[SummaryReadyEvent | SummaryUpdatedEvent] = SummaryUpdatedEvent,
) -> None:
    summary.version += 1
    event = event_type(summary_id=summary.id, call_id=call.id)
    transaction.publish(call.team_id, event, audience=[summary.owner_id])
    participant, badge = views.get_participant(call, summary.owner_id), _get_badge(summary)
    if participant.summary_badge != badge:
        participant.summary_badge = badge
        views.publish_call(transaction, call)


def _require_draft(summary: CallSummary) -> None:
    if summary.status is not SummaryStatus.DRAFT:
        raise ConflictError("not_a_draft", "This summary is no longer a draft.")


def _get_badge(summary: CallSummary) -> SummaryBadge | None:
    if any(delivery.status is DeliveryStatus.FAILED for delivery in summary.deliveries):
        return SummaryBadge.SHARING_FAILED
    if Destination.CRM in summary.shared_to:
        return SummaryBadge.SHARED_TO_CRM
    return {
        SummaryStatus.FAILED: SummaryBadge.FAILED,
        SummaryStatus.DRAFT: SummaryBadge.DRAFT,
        SummaryStatus.APPROVED: SummaryBadge.APPROVED,
        SummaryStatus.SHARED: SummaryBadge.SHARED,
    }.get(summary.status)
