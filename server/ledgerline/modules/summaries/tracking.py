"""Copies the state of each note, archive record and text onto the summary that it carries.

Polling keeps the three modules unaware of summaries, and also notices a retry made elsewhere.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive.models import ArchiveRecord, RecordStatus
from ledgerline.modules.calls.models import Call
from ledgerline.modules.crm.models import CrmNote, NoteStatus
from ledgerline.modules.messaging.models import Message, MessageStatus
from ledgerline.modules.summaries import service
from ledgerline.modules.summaries.models import (
    CallSummary,
    DeliveryStatus,
    Destination,
    SummaryDelivery,
    SummaryStatus,
)

OPEN_STATUSES = (DeliveryStatus.PENDING, DeliveryStatus.SENT, DeliveryStatus.FAILED)


@dataclass(frozen=True)
class StatusSource:
    id_column: InstrumentedAttribute[UUID]
    status_column: InstrumentedAttribute[Any]
    delivery_statuses: Mapping[StrEnum, DeliveryStatus]


STATUS_SOURCES = {
    Destination.CRM: StatusSource(
        CrmNote.id,
        CrmNote.status,
        {
            NoteStatus.PENDING: DeliveryStatus.PENDING,
            NoteStatus.DELIVERED: DeliveryStatus.DELIVERED,
            NoteStatus.FAILED: DeliveryStatus.FAILED,
        },
    ),
    Destination.ARCHIVE: StatusSource(
        ArchiveRecord.source_id,
        ArchiveRecord.status,
        {
            RecordStatus.PENDING: DeliveryStatus.PENDING,
            RecordStatus.ARCHIVED: DeliveryStatus.DELIVERED,
            RecordStatus.FAILED: DeliveryStatus.FAILED,
        },
    ),
    Destination.CONVERSATION: StatusSource(
        Message.id,
        Message.status,
        {
            MessageStatus.QUEUED: DeliveryStatus.PENDING,
            MessageStatus.SENT: DeliveryStatus.SENT,
            MessageStatus.DELIVERED: DeliveryStatus.DELIVERED,
            MessageStatus.FAILED: DeliveryStatus.FAILED,
            MessageStatus.CANCELED: DeliveryStatus.CANCELED,
        },
    ),
}


def track_deliveries(runtime: Runtime) -> None:
    for destination, source in STATUS_SOURCES.items():
        statement = _select_changes(destination)
        with runtime.read() as transaction:
            summary_ids = transaction.session.scalars(statement).all()
        for summary_id in summary_ids:
            with runtime.begin() as transaction:
                call, summary = service.lock_summary(transaction, summary_id)
                # Read again under the lock, since a retry may have changed the source.
                change = transaction.session.execute(
                    statement.where(SummaryDelivery.summary_id == summary_id)
                ).first()
                if change and (delivery := summary.find_delivery(destination)):
                    delivery.status = source.delivery_statuses[change.status]
                    update_summary_status(transaction, call, summary)


def update_summary_status(transaction: Transaction, call: Call, summary: CallSummary) -> None:
    """It is shared once it has reached what the user chose; the archive counts if nothing else."""
    chosen = [each for each in summary.deliveries if each.destination is not Destination.ARCHIVE]
    is_shared = all(delivery.is_accepted for delivery in chosen or summary.deliveries)
    summary.status = SummaryStatus.SHARED if is_shared else SummaryStatus.APPROVED
    service.publish_summary(transaction, call, summary)


@cache
def _select_changes(destination: Destination) -> Select[UUID, Any]:
    source = STATUS_SOURCES[destination]
    differences = [
        and_(source.status_column == source_status, SummaryDelivery.status != delivery_status)
        for source_status, delivery_status in source.delivery_statuses.items()
    ]
    return select(SummaryDelivery.summary_id, source.status_column).where(
        SummaryDelivery.destination == destination,
        SummaryDelivery.status.in_(OPEN_STATUSES),
        source.id_column == SummaryDelivery.id,
        or_(*differences),
    )
