"""What a row changes in an existing contact: it fills empty fields and can add an opt-out."""

from ledgerline.modules.contact_imports.models import ContactImportRow
from ledgerline.modules.contact_imports.parsing import ParsedRow
from ledgerline.modules.contacts.models import Contact

ALREADY_A_CONTACT = "Already in your contacts."

_FILLED_ATTRIBUTES = ("name", "first_name", "birthday", "anniversary", "chat_network_id")


def has_additions(row: ParsedRow | ContactImportRow, contact: Contact) -> bool:
    adds_opt_out = row.opted_out and not contact.opted_out_by_advisor
    return adds_opt_out or bool(_list_empty_attributes(row, contact))


def fill_contact(row: ContactImportRow, contact: Contact) -> None:
    for attribute in _list_empty_attributes(row, contact):
        setattr(contact, attribute, getattr(row, attribute))
    contact.sort_name = contact.name or contact.phone


def is_other_person(row: ParsedRow | ContactImportRow, contact: Contact) -> bool:
    """A household can share a number, and one spouse must not get the other's birthday."""
    first_names = {(name or "").casefold() for name in (row.first_name, contact.first_name)}
    full_names = {(name or "").casefold() for name in (row.name, contact.name)}
    has_same_first_name = len(first_names) == 1 and first_names != {""}
    return not has_same_first_name and len(full_names - {""}) > 1


def describe_duplicate(row: ParsedRow | ContactImportRow, contact: Contact) -> str:
    if is_other_person(row, contact):
        return f"{contact.name} already has this number."
    return ALREADY_A_CONTACT


def _list_empty_attributes(row: ParsedRow | ContactImportRow, contact: Contact) -> list[str]:
    if is_other_person(row, contact):
        return []
    return [
        attribute
        for attribute in _FILLED_ATTRIBUTES
        if getattr(row, attribute) and not getattr(contact, attribute)
    ]
