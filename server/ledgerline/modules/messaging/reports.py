"""Outcomes of delivery attempts, which can arrive repeated, late and out of order."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert

from ledgerline.core.jobs import enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.messaging import messages, outbound
from ledgerline.modules.messaging.models import (
    AttemptStatus,
    CarrierMessage,
    DeliveryAttempt,
    StatusReason,
)

# Longer than a text's validity in the gateway's queue.
REPORT_TIMEOUT = timedelta(minutes=5)

_AWAITING_REPORT = (AttemptStatus.SENDING, AttemptStatus.SUBMITTED)


def record_attempt_status(
    transaction: Transaction,
    attempt_id: UUID,
    status: AttemptStatus,
    reason: StatusReason | None = None,
) -> None:
    """Advance the attempt to `status`. An unknown `attempt_id` or an older status is ignored."""
    message_id = transaction.session.scalar(
        select(DeliveryAttempt.message_id).where(DeliveryAttempt.id == attempt_id)
    )
    if message_id is None:
        return
    conversation, message = messages.lock_message(transaction, message_id)
    attempt = next(attempt for attempt in message.attempts if attempt.id == attempt_id)
    if _get_progress(status, reason) <= _get_progress(attempt.status, attempt.status_reason):
        return
    attempt.status, attempt.status_reason = status, reason
    messages.update_delivery_status(transaction, conversation, message)


def record_submissions(transaction: Transaction, attempt_ids: Collection[UUID]) -> None:
    """Mark the attempts that have no outcome yet as submitted.

    This changes no message, so it needs no lock on the conversations.
    """
    transaction.connection.execute(
        update(DeliveryAttempt)
        # Otherwise MySQL may choose the index on `status`, and lock other workers' attempts.
        .with_hint("FORCE INDEX (PRIMARY)")
        .where(DeliveryAttempt.id.in_(attempt_ids), DeliveryAttempt.status == AttemptStatus.SENDING)
        .values(status=AttemptStatus.SUBMITTED)
    )


def record_report(transaction: Transaction, attempt_id: UUID, status: AttemptStatus) -> None:
    reason = StatusReason.CARRIER_REJECTED if status is AttemptStatus.FAILED else None
    record_attempt_status(transaction, attempt_id, status, reason)


def record_carrier_acceptance(
    transaction: Transaction, attempt_id: UUID, carrier_message_id: str
) -> None:
    carrier_message = _lock_carrier_message(transaction, carrier_message_id)
    carrier_message.attempt_id = attempt_id
    record_report(transaction, attempt_id, carrier_message.reported_status or AttemptStatus.SENT)


def record_carrier_report(
    transaction: Transaction, carrier_message_id: str, status: AttemptStatus
) -> None:
    carrier_message = _lock_carrier_message(transaction, carrier_message_id)
    if carrier_message.attempt_id:
        record_report(transaction, carrier_message.attempt_id, status)
    elif carrier_message.reported_status is not AttemptStatus.DELIVERED:
        carrier_message.reported_status = status


def list_overdue_attempts(transaction: Transaction) -> list[DeliveryAttempt]:
    return list(
        transaction.session.scalars(
            select(DeliveryAttempt).where(
                DeliveryAttempt.status.in_(_AWAITING_REPORT),
                DeliveryAttempt.started_at <= transaction.now - REPORT_TIMEOUT,
            )
        )
    )


def mark_unconfirmed(transaction: Transaction, attempt: DeliveryAttempt) -> None:
    record_attempt_status(transaction, attempt.id, AttemptStatus.FAILED, StatusReason.UNCONFIRMED)
    # If its worker crashed, later messages of the conversation may still be queued.
    enqueue_job(transaction, outbound.DISPATCH_JOB, attempt.conversation_id)


def _lock_carrier_message(transaction: Transaction, carrier_message_id: str) -> CarrierMessage:
    statement = insert(CarrierMessage).values(id=carrier_message_id)
    transaction.session.execute(statement.on_duplicate_key_update(id=carrier_message_id))
    return transaction.session.get_one(CarrierMessage, carrier_message_id)


def _get_progress(status: AttemptStatus, reason: StatusReason | None) -> int:
    """Rank outcomes so that any report overrides "unconfirmed" and nothing overrides delivery."""
    if reason is StatusReason.UNCONFIRMED:
        return 2
    return {
        AttemptStatus.QUEUED: 0,
        AttemptStatus.SENDING: 0,
        AttemptStatus.SUBMITTED: 1,
        AttemptStatus.SENT: 3,
        AttemptStatus.FAILED: 4,
        AttemptStatus.CANCELED: 4,
        AttemptStatus.DELIVERED: 5,
    }[status]
