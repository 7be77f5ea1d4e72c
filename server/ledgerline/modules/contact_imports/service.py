"""An import's preview. `batches` applies it."""

import zlib
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, insert, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError, NotFoundError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.contact_imports import cells, chat_network_ids, merging, parsing
from ledgerline.modules.contact_imports.cells import DateOrder
from ledgerline.modules.contact_imports.columns import ColumnMapping, ImportField
from ledgerline.modules.contact_imports.models import (
    ContactImport,
    ContactImportRow,
    ImportStatus,
    RowOutcome,
)
from ledgerline.modules.contact_imports.parsing import ParsedRow
from ledgerline.modules.contact_imports.schemas import (
    ContactImportResponse,
    ContactImportUpdatedEvent,
    ImportColumn,
    ImportOptionsRequest,
    ImportRowResponse,
    OutcomeCounts,
)
from ledgerline.modules.contact_imports.table import Table, read_table
from ledgerline.modules.contacts.models import Contact

IMPORT_JOB = JobType("import_contacts", lease=timedelta(minutes=2))
RETENTION = timedelta(days=1)
MAX_LABEL_LENGTH = 60


def create_import(
    transaction: Transaction, actor: Actor, import_id: UUID, file_name: str, content: bytes
) -> ContactImport:
    if is_repeated_write(transaction, import_id, actor.user_id, file_name, zlib.crc32(content)):
        return get_import(transaction, actor, import_id)
    table = read_table(content)
    contact_import = ContactImport(
        id=import_id,
        team_id=actor.team_id,
        owner_id=actor.user_id,
        file_name=file_name,
        content=zlib.compress(content),
        columns=[],
        status=ImportStatus.PREVIEW,
        row_count=len(table.rows),
        created_at=transaction.now,
    )
    transaction.insert(contact_import)
    _store_preview(transaction, contact_import, table, parsing.suggest_mapping(table), None)
    return contact_import


def get_import(
    transaction: Transaction, actor: Actor, import_id: UUID, *, is_locking: bool = False
) -> ContactImport:
    contact_import = transaction.session.get(ContactImport, import_id, with_for_update=is_locking)
    if contact_import is None or contact_import.owner_id != actor.user_id:
        raise NotFoundError("This import has expired. Choose the file again.")
    return contact_import


def set_options(
    transaction: Transaction, actor: Actor, import_id: UUID, request: ImportOptionsRequest
) -> ContactImport:
    contact_import = get_import(transaction, actor, import_id, is_locking=True)
    if contact_import.status is not ImportStatus.PREVIEW:
        raise ConflictError("import_started", "This import has already started.")
    mapping = {field: index for index, field in enumerate(request.fields) if field}
    has_repeated_field = len(mapping) + request.fields.count(None) < len(request.fields)
    if has_repeated_field or len(request.fields) != len(contact_import.columns):
        raise InvalidInputError("invalid_mapping", "Choose one column for each field.")
    table = read_table(zlib.decompress(contact_import.content))
    _store_preview(transaction, contact_import, table, mapping, request.date_order)
    return contact_import


def start_import(transaction: Transaction, actor: Actor, import_id: UUID) -> ContactImport:
    contact_import = get_import(transaction, actor, import_id, is_locking=True)
    if contact_import.status is not ImportStatus.PREVIEW:
        return contact_import
    if all(column["field"] != ImportField.PHONE for column in contact_import.columns):
        raise InvalidInputError("phone_column_required", "Choose the column with phone numbers.")
    if contact_import.ambiguous_date and contact_import.date_order is None:
        raise InvalidInputError("date_order_required", "Choose how to read this file’s dates.")
    contact_import.status = ImportStatus.IMPORTING
    contact_import.content = b""
    contact_import.columns = []
    enqueue_job(transaction, IMPORT_JOB, contact_import.id)
    publish_import(transaction, contact_import)
    return contact_import


def list_rows(
    transaction: Transaction, contact_import: ContactImport, outcome: RowOutcome, page: PageRequest
) -> Page[ImportRowResponse]:
    return fetch_page(
        transaction.session,
        select(ContactImportRow).filter_by(import_id=contact_import.id, outcome=outcome),
        page,
        sort_columns=(ContactImportRow.row_index,),
        descending=False,
        serialize=ImportRowResponse.model_validate,
    )


def serialize_import(
    transaction: Transaction, contact_import: ContactImport
) -> ContactImportResponse:
    counts = transaction.session.execute(
        select(ContactImportRow.outcome, func.count())
        .filter_by(import_id=contact_import.id)
        .group_by(ContactImportRow.outcome)
    )
    response = ContactImportResponse.model_validate(contact_import)
    response.outcome_counts = OutcomeCounts(**{outcome.value: count for outcome, count in counts})
    return response


def publish_import(transaction: Transaction, contact_import: ContactImport) -> None:
    contact_import.version += 1
    event = ContactImportUpdatedEvent(contact_import=serialize_import(transaction, contact_import))
    transaction.publish(contact_import.team_id, event, audience=[contact_import.owner_id])


def delete_expired_imports(transaction: Transaction) -> None:
    transaction.session.execute(
        delete(ContactImport).where(
            ContactImport.created_at < transaction.now - RETENTION,
            ContactImport.status != ImportStatus.IMPORTING,
        )
    )


def _store_preview(
    transaction: Transaction,
    contact_import: ContactImport,
    table: Table,
    mapping: ColumnMapping,
    chosen_order: DateOrder | None,
) -> None:
    date_cells = parsing.list_date_cells(table, mapping)
    ambiguous_date = next(filter(cells.is_ambiguous_date, date_cells), None)
    contact_import.ambiguous_date = ambiguous_date and ambiguous_date[:MAX_LABEL_LENGTH]
    contact_import.date_order = chosen_order or cells.infer_date_order(date_cells)
    contact_import.columns = [column.model_dump() for column in _describe_columns(table, mapping)]
    contact_import.version += 1
    rows = parsing.parse_rows(table, mapping, contact_import.date_order, transaction.now.date())
    chat_network_ids.flag_conflicts(transaction, contact_import.team_id, rows)
    outcomes = _classify_rows(transaction, contact_import.owner_id, rows)
    connection = transaction.connection
    connection.execute(delete(ContactImportRow).filter_by(import_id=contact_import.id))
    connection.execute(
        insert(ContactImportRow),
        [
            vars(row) | {"import_id": contact_import.id, "row_index": index, "outcome": outcome}
            for index, (row, outcome) in enumerate(zip(rows, outcomes, strict=True))
        ],
    )


def _describe_columns(table: Table, mapping: ColumnMapping) -> list[ImportColumn]:
    fields_by_index = {index: field for field, index in mapping.items()}
    sample_rows = table.rows[: parsing.SAMPLE_ROW_COUNT]
    columns = []
    for index, header in enumerate(table.headers):
        example = next(filter(None, (row.get_cell(index) for row in sample_rows)), "")
        columns.append(
            ImportColumn(
                header=header[:MAX_LABEL_LENGTH] or f"Column {index + 1}",
                example=example[:MAX_LABEL_LENGTH],
                field=fields_by_index.get(index),
            )
        )
    return columns


def _classify_rows(
    transaction: Transaction, owner_id: UUID, rows: Sequence[ParsedRow]
) -> list[RowOutcome]:
    """Return each row's outcome, and set the `problem` of each duplicate."""
    owner_contacts = transaction.session.scalars(select(Contact).filter_by(owner_id=owner_id))
    contacts_by_phone = {contact.phone: contact for contact in owner_contacts}
    # The stricter consent wins among rows with one number.
    opted_out_phones = {row.phone for row in rows if row.opted_out}
    first_row_numbers: dict[str, int] = {}
    outcomes = []
    for row in rows:
        row.opted_out = row.phone in opted_out_phones
        if row.problem or row.phone is None:
            outcome = RowOutcome.REJECTED
        elif first_row_numbers.setdefault(row.phone, row.row_number) != row.row_number:
            outcome = RowOutcome.DUPLICATE
            row.problem = f"Row {first_row_numbers[row.phone]} has the same number."
        elif (contact := contacts_by_phone.get(row.phone)) is None:
            outcome = RowOutcome.NEW
        elif merging.has_additions(row, contact):
            outcome = RowOutcome.UPDATE
        else:
            outcome, row.problem = RowOutcome.DUPLICATE, merging.describe_duplicate(row, contact)
        outcomes.append(outcome)
    return outcomes
