"""Which rows belong to an export, and reading them in bounded batches."""

import json
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, func, select

from ledgerline.core.pagination import PageRequest, SortColumns, fetch_page
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.chats.archiving import RecordType as ChatRecordType
from ledgerline.modules.exports.models import Export

BATCH_SIZE = 500

RowT = TypeVar("RowT")


def select_records(transaction: Transaction, export: Export) -> Select[ArchiveRecord]:
    """Archive records are immutable, so deleting, blocking and reassigning hide nothing."""
    statement = select(ArchiveRecord).where(
        ArchiveRecord.team_id == export.team_id,
        ArchiveRecord.created_at >= _get_day_start(export, export.start_date),
        ArchiveRecord.created_at < get_end_time(export),
        ArchiveRecord.created_at <= export.created_at,
    )
    if export.client_phone:
        statement = statement.where(_has_participant(export.client_phone))
    if export.advisor_id:
        advisor = accounts.get_user(transaction, export.advisor_id)
        # A teammate in a chat or a transferred call is listed by email address.
        is_involved = (ArchiveRecord.user_id == advisor.id) | _has_participant(advisor.email)
        statement = statement.where(is_involved)
    if not export.includes_team_chats:
        chat_types = [record_type.value for record_type in ChatRecordType]
        statement = statement.where(ArchiveRecord.source_type.not_in(chat_types))
    return statement


def select_source_ids(records: Select[ArchiveRecord]) -> Select[UUID]:
    return records.with_only_columns(ArchiveRecord.source_id)


def get_end_time(export: Export) -> datetime:
    """Return the exclusive end of the date range."""
    return _get_day_start(export, export.end_date + timedelta(days=1))


def iterate_batches(
    runtime: Runtime, statement: Select[RowT], sort_columns: SortColumns
) -> Iterator[list[RowT]]:
    """Yield detached rows, holding no connection between batches."""
    cursor: str | None = ""
    while cursor is not None:
        with runtime.read() as transaction:
            page = fetch_page(
                transaction.session,
                statement,
                PageRequest(cursor, BATCH_SIZE),
                sort_columns=sort_columns,
                descending=False,
                serialize=lambda row: row,
            )
        yield page.items
        cursor = page.next_cursor


def _get_day_start(export: Export, day: date) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(export.timezone))


def _has_participant(address: str) -> ColumnElement[bool]:
    addresses = func.json_extract(
        ArchiveRecord.content, "$.sender.address", "$.recipients[*].address"
    )
    return func.json_contains(addresses, json.dumps(address)) == 1
