from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from ledgerline.core.jobs import handle_job, handle_job_batch, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive import service as archive
from ledgerline.modules.messaging import archiving, dispatch, messages, outbound, reports, scheduled


@handle_job(outbound.DISPATCH_JOB)
def dispatch_conversation(runtime: Runtime, conversation_id: UUID) -> None:
    dispatch.dispatch_conversation(runtime, conversation_id)


@handle_job_batch(outbound.SEND_SCHEDULED_JOB)
def send_scheduled_messages(runtime: Runtime, message_ids: Sequence[UUID]) -> None:
    scheduled.send_due_messages(runtime, message_ids)


@run_periodically(timedelta(seconds=5))
def expire_unreported_attempts(runtime: Runtime) -> None:
    with runtime.read() as transaction:
        attempts = reports.list_overdue_attempts(transaction)
    for attempt in attempts:
        with runtime.begin() as transaction:
            reports.mark_unconfirmed(transaction, attempt)


@archive.handle_acknowledgement(archiving.MESSAGE_SOURCE_TYPE)
def mark_message_archived(transaction: Transaction, message_id: UUID) -> None:
    conversation, message = messages.lock_message(transaction, message_id)
    message.archived_at = transaction.now
    messages.publish_message_change(transaction, conversation, message)
