"""What other modules and admins do with the archive. Delivery is in `delivery`."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import case, func, insert, select, update

from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive.models import ArchiverConnection, ArchiveRecord, RecordStatus
from ledgerline.modules.archive.schemas import (
    ArchiveHealthResponse,
    RecordContent,
)

AcknowledgementHandler = Callable[[Transaction, UUID], None]

OVERDUE_AGE = timedelta(hours=1)

_INSERT_RECORD = insert(ArchiveRecord)

acknowledgement_handlers: dict[str, AcknowledgementHandler] = {}


def add_record(
    transaction: Transaction,
    *,
    team_id: UUID,
    user_id: UUID,
    source_type: str,
    source_id: UUID,
    content: RecordContent,
) -> None:
    """Call this in the transaction that writes the source, so that neither exists alone."""
    transaction.connection.execute(
        _INSERT_RECORD,
        {
            "id": uuid4(),
            "team_id": team_id,
            "user_id": user_id,
            "source_type": source_type,
            "source_id": source_id,
            "content": content.model_dump_json(),
            "created_at": transaction.now,
            "next_attempt_at": transaction.now,
        },
    )


def handle_acknowledgement(
    source_type: str,
) -> Callable[[AcknowledgementHandler], AcknowledgementHandler]:
    """Call the handler with `source_id` when the archiver acknowledges a `source_type` record."""

    def register_handler(handler: AcknowledgementHandler) -> AcknowledgementHandler:
        acknowledgement_handlers[source_type] = handler
        return handler

    return register_handler


def retry_records(transaction: Transaction, team_id: UUID) -> None:
    """Make every record whose delivery has failed due now, with a new retry period."""
    transaction.session.execute(
        update(ArchiveRecord)
        .where(
            ArchiveRecord.team_id == team_id,
            ArchiveRecord.status.in_([RecordStatus.PENDING, RecordStatus.FAILED]),
            ArchiveRecord.first_failed_at.is_not(None),
        )
        .values(
            status=RecordStatus.PENDING,
            attempt_count=0,
            next_attempt_at=transaction.now,
            first_failed_at=None,
        )
    )


def get_health(transaction: Transaction, team_id: UUID) -> ArchiveHealthResponse:
    connection = transaction.session.get(ArchiverConnection, team_id)
    pending_count, failed_count, overdue_count = transaction.session.execute(
        select(
            func.count(case((ArchiveRecord.status == RecordStatus.PENDING, 1))),
            func.count(case((ArchiveRecord.status == RecordStatus.FAILED, 1))),
            func.count(case((ArchiveRecord.created_at < transaction.now - OVERDUE_AGE, 1))),
        ).where(
            ArchiveRecord.team_id == team_id,
            ArchiveRecord.status.in_([RecordStatus.PENDING, RecordStatus.FAILED]),
        )
    ).one()
    return ArchiveHealthResponse(
        is_connected=connection is not None,
        pending_count=pending_count,
        failed_count=failed_count,
        overdue_count=overdue_count,
        last_success_at=connection.last_success_at if connection else None,
        last_error=connection.last_error if connection else None,
    )
