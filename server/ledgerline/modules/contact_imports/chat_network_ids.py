"""Consent is stored by number, so within a firm a chat network id belongs to one number."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.transaction import Transaction
from ledgerline.modules.contact_imports.models import ContactImportRow
from ledgerline.modules.contact_imports.parsing import ParsedRow
from ledgerline.modules.contacts.models import Contact


def flag_conflicts(
    transaction: Transaction, team_id: UUID, rows: Sequence[ParsedRow | ContactImportRow]
) -> None:
    """Set the `problem` of each row whose id a contact or an earlier row has for another number."""
    chat_network_ids = [row.chat_network_id for row in rows if row.chat_network_id]
    if not chat_network_ids:
        return
    stored_ids = transaction.session.execute(
        select(Contact.chat_network_id, Contact.phone).where(
            Contact.team_id == team_id, Contact.chat_network_id.in_(chat_network_ids)
        )
    )
    phones_by_id = {str(stored_id).casefold(): phone for stored_id, phone in stored_ids}
    for row in rows:
        if row.problem or not (row.chat_network_id and row.phone):
            continue
        if phones_by_id.setdefault(row.chat_network_id.casefold(), row.phone) != row.phone:
            row.problem = "Another number already has this chat network ID."
