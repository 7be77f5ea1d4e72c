"""Applies an import's rows. Each batch commits with the progress, so a crash repeats nothing."""

from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from ledgerline.core.transaction import Transaction
from ledgerline.modules.consent import service as consent
from ledgerline.modules.contact_imports import chat_network_ids, merging, service
from ledgerline.modules.contact_imports.models import (
    ContactImport,
    ContactImportRow,
    ImportStatus,
    RowOutcome,
)
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact

BATCH_SIZE = 500
OPT_OUT_REASON = "Marked as do not text in an imported file"


def import_next_batch(transaction: Transaction, import_id: UUID) -> bool:
    """Return whether rows remain."""
    contact_import = transaction.session.get(ContactImport, import_id, with_for_update=True)
    if contact_import is None or contact_import.status is not ImportStatus.IMPORTING:
        return False
    end_index = min(contact_import.processed_count + BATCH_SIZE, contact_import.row_count)
    rows = transaction.session.scalars(
        select(ContactImportRow).where(
            ContactImportRow.import_id == import_id,
            ContactImportRow.row_index.between(contact_import.processed_count, end_index - 1),
            ContactImportRow.outcome != RowOutcome.DUPLICATE,
        )
    ).all()
    chat_network_ids.flag_conflicts(transaction, contact_import.team_id, rows)
    for row in rows:
        if row.problem:
            row.outcome = RowOutcome.REJECTED
    _apply_rows(transaction, contact_import, rows)
    contact_import.processed_count = end_index
    if end_index == contact_import.row_count:
        contact_import.status = ImportStatus.COMPLETED
    service.publish_import(transaction, contact_import)
    return contact_import.status is ImportStatus.IMPORTING


def _apply_rows(
    transaction: Transaction, contact_import: ContactImport, rows: Sequence[ContactImportRow]
) -> None:
    """Classify the rows again, because contacts can have changed since the preview."""
    valid_rows = {row.phone: row for row in rows if not row.problem}
    # A rejected row changes no details, but its opt-out still counts.
    opted_out_phones = {row.phone for row in rows if row.opted_out}
    new_ids = _insert_missing_contacts(transaction, contact_import, valid_rows.values())
    locked_contacts = contacts.lock_contacts(
        transaction,
        Contact.owner_id == contact_import.owner_id,
        Contact.phone.in_(valid_rows.keys() | opted_out_phones),
    )
    for contact in locked_contacts:
        if row := valid_rows.get(contact.phone):
            _merge_row(row, contact, is_new=contact.id in new_ids)
    opted_out_contacts = [
        contact
        for contact in locked_contacts
        if contact.phone in opted_out_phones and not contact.opted_out_by_advisor
    ]
    consent.opt_out_in_bulk(transaction, opted_out_contacts, OPT_OUT_REASON)


def _merge_row(row: ContactImportRow, contact: Contact, *, is_new: bool) -> None:
    if is_new:
        row.outcome = RowOutcome.NEW
    elif merging.has_additions(row, contact):
        row.outcome = RowOutcome.UPDATE
        merging.fill_contact(row, contact)
        contact.version += 1
    else:
        row.outcome = RowOutcome.DUPLICATE
        row.problem = merging.describe_duplicate(row, contact)


def _insert_missing_contacts(
    transaction: Transaction, contact_import: ContactImport, rows: Collection[ContactImportRow]
) -> set[UUID]:
    """Return the ids offered to the rows. A row whose number exists leaves its id unused."""
    if not rows:
        return set()
    rows_by_id = {uuid4(): row for row in rows}
    transaction.connection.execute(
        insert(Contact).prefix_with("IGNORE"),
        [
            {
                "id": contact_id,
                "team_id": contact_import.team_id,
                "owner_id": contact_import.owner_id,
                "phone": row.phone,
                "name": row.name,
                "first_name": row.first_name,
                "sort_name": row.name or row.phone,
                "birthday": row.birthday,
                "anniversary": row.anniversary,
                "chat_network_id": row.chat_network_id,
                "created_at": transaction.now,
            }
            for contact_id, row in rows_by_id.items()
        ],
    )
    return set(rows_by_id)
