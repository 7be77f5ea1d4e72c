"""At-least-once delivery of notes. The CRM stores a note under its id, so there is never a copy."""

from datetime import timedelta
from uuid import UUID

import structlog

from ledgerline.core.jobs import JobType, enqueue_job, get_retry_delay
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.crm import connections, exporting
from ledgerline.modules.crm.models import CrmConnection, CrmNote, NoteStatus
from ledgerline.providers.crm.protocol import (
    CrmContactMissingError,
    CrmNoteContent,
    CrmRejectedError,
)
from ledgerline.providers.errors import ProviderError

DELIVER_NOTE_JOB = JobType("crm.deliver_note")
RETRY_PERIOD = timedelta(hours=24)

logger = structlog.get_logger()


def queue_note(transaction: Transaction, note: CrmNote) -> None:
    """Add `note`, or replace the failed note with the same id."""
    note.status, note.queued_at, note.failure_count = NoteStatus.PENDING, transaction.now, 0
    transaction.session.merge(note)
    enqueue_job(transaction, DELIVER_NOTE_JOB, note.id)


def deliver_note(runtime: Runtime, note_id: UUID) -> None:
    with runtime.read() as transaction:
        note = transaction.session.get_one(CrmNote, note_id)
        connection = connections.find_connection(transaction, note.team_id)
        author_email = accounts.get_user(transaction, note.author_id).email
    if note.status is not NoteStatus.PENDING:
        return
    status = NoteStatus.FAILED
    if connection:
        status = _send_note(runtime, connection, note, author_email)

    with runtime.begin() as transaction:
        note = transaction.session.get_one(CrmNote, note_id, with_for_update=True)
        if status is not NoteStatus.PENDING:
            note.status = status
        elif transaction.now - note.queued_at >= RETRY_PERIOD:
            note.status = NoteStatus.FAILED
        else:
            note.failure_count += 1
            run_at = transaction.now + get_retry_delay(note.failure_count)
            enqueue_job(transaction, DELIVER_NOTE_JOB, note_id, run_at=run_at)


def _send_note(
    runtime: Runtime, connection: CrmConnection, note: CrmNote, author_email: str
) -> NoteStatus:
    """Return PENDING if another attempt can succeed."""
    try:
        external_id = exporting.export_contact(runtime, connection, note.contact_id)
        if external_id is None:
            return NoteStatus.FAILED
        content = CrmNoteContent(
            id=note.id,
            contact_id=external_id,
            author_email=author_email,
            subject=note.subject,
            body=note.body,
            occurred_at=note.occurred_at,
        )
        target = connections.build_target(runtime.settings, connection)
        runtime.providers.crm.save_note(target, content)
    except ProviderError as error:
        logger.warning("crm_note_failed", note_id=str(note.id), error=str(error))
        if isinstance(error, CrmContactMissingError):
            exporting.unlink_contact(runtime, connection, note.contact_id)
        return NoteStatus.FAILED if isinstance(error, CrmRejectedError) else NoteStatus.PENDING
    return NoteStatus.DELIVERED
