"""At-least-once delivery of archive records. The records table is its own queue."""

import threading
import time
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, exists, select

from ledgerline.core.jobs import POLL_DURATION_SECONDS, get_retry_delay, has_job_backlog
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive.connections import build_journal_target
from ledgerline.modules.archive.journal import render_record
from ledgerline.modules.archive.models import ArchiverConnection, ArchiveRecord, RecordStatus
from ledgerline.modules.archive.service import acknowledgement_handlers
from ledgerline.providers.errors import ProviderError

LEASE = timedelta(minutes=2)
RETRY_PERIOD = timedelta(hours=24)
# Per process. A run starts each second and blocks for as long as an archiver takes to time out,
# so without a limit the runs would occupy the threads that send messages.
MAX_CONCURRENT_RUNS = 4
# For this long a due record yields the CPU to a backlog of jobs, such as a burst of texts.
MAX_DEFERRAL = timedelta(seconds=30)

_IS_DUE = (ArchiveRecord.status == RecordStatus.PENDING) & (
    ArchiveRecord.next_attempt_at <= bindparam("due_by")
)
_SELECT_CONNECTIONS_WITH_DUE_RECORDS = select(ArchiverConnection).where(
    exists().where(ArchiveRecord.team_id == ArchiverConnection.team_id, _IS_DUE)
)

_run_semaphore = threading.BoundedSemaphore(MAX_CONCURRENT_RUNS)

logger = structlog.get_logger()


def deliver_due_records(runtime: Runtime) -> None:
    if _run_semaphore.acquire(blocking=False):
        try:
            _deliver_records_round_robin(runtime)
        finally:
            _run_semaphore.release()


def _deliver_records_round_robin(runtime: Runtime) -> None:
    """Deliver one record per team in turn, so that one team's backlog delays no other."""
    deadline = time.monotonic() + POLL_DURATION_SECONDS
    with runtime.read() as transaction:
        connections = transaction.session.scalars(
            _SELECT_CONNECTIONS_WITH_DUE_RECORDS, {"due_by": transaction.now}
        ).all()
    while connections and time.monotonic() < deadline:
        due_by = runtime.clock.get_time()
        if has_job_backlog(runtime):
            due_by -= MAX_DEFERRAL
        connections = [each for each in connections if _deliver_next_record(runtime, each, due_by)]


def _deliver_next_record(
    runtime: Runtime, connection: ArchiverConnection, due_by: datetime
) -> bool:
    """Return whether a record was claimed."""
    record = _claim_record(runtime, connection.team_id, due_by)
    if record is None:
        return False
    try:
        max_message_bytes = connection.max_message_megabytes * 1_000_000
        target = build_journal_target(runtime.settings, connection)
        for message in render_record(record, runtime.providers.storage, max_message_bytes):
            runtime.providers.archiver.deliver_record(target, message)
    except ProviderError as error:
        logger.warning("archive_delivery_failed", record_id=str(record.id), error=str(error))
        with runtime.begin() as transaction:
            _record_failure(transaction, record.id, str(error))
    except Exception:
        # Recorded like a refusal, so that the record reaches the admin's alert and blocks no other.
        logger.exception("archive_record_failed", record_id=str(record.id))
        with runtime.begin() as transaction:
            _record_failure(transaction, record.id, "A record could not be prepared for delivery.")
    else:
        with runtime.begin() as transaction:
            _record_acknowledgement(transaction, record.id)
    return True


def _claim_record(runtime: Runtime, team_id: UUID, due_by: datetime) -> ArchiveRecord | None:
    with runtime.begin() as transaction:
        record = transaction.session.scalar(
            select(ArchiveRecord)
            .where(ArchiveRecord.team_id == team_id, _IS_DUE)
            .order_by(ArchiveRecord.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True),
            {"due_by": due_by},
        )
        if record is not None:
            record.next_attempt_at = transaction.now + LEASE
            record.attempt_count += 1
        return record


def _record_acknowledgement(transaction: Transaction, record_id: UUID) -> None:
    record = transaction.session.get_one(ArchiveRecord, record_id, with_for_update=True)
    record.status = RecordStatus.ARCHIVED
    record.archived_at = transaction.now
    if handler := acknowledgement_handlers.get(record.source_type):
        handler(transaction, record.source_id)
    if connection := transaction.session.get(ArchiverConnection, record.team_id):
        connection.last_success_at = transaction.now
        connection.last_error = None


def _record_failure(transaction: Transaction, record_id: UUID, error_text: str) -> None:
    record = transaction.session.get_one(ArchiveRecord, record_id, with_for_update=True)
    if record.status is not RecordStatus.PENDING:
        return
    record.first_failed_at = record.first_failed_at or transaction.now
    record.next_attempt_at = transaction.now + get_retry_delay(record.attempt_count)
    if transaction.now - record.first_failed_at >= RETRY_PERIOD:
        record.status = RecordStatus.FAILED
    if connection := transaction.session.get(ArchiverConnection, record.team_id):
        connection.last_error = error_text
