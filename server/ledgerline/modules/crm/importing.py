"""Applies the CRM's changes to contacts. Nothing here deletes a contact or clears an opt-out.

The conflict rule is per field: a value that changed in the CRM since the last sync replaces the
contact's, even if that changed too. Every other field keeps the contact's value.
"""

from contextlib import suppress

import structlog
from pydantic import ValidationError
from sqlalchemy import select

from ledgerline.core.errors import ConflictError
from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.consent import service as consent
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.contacts.schemas import ContactDetails
from ledgerline.modules.crm import links
from ledgerline.modules.crm.links import FieldValues
from ledgerline.modules.crm.models import CrmConnection, CrmLink
from ledgerline.providers.crm.protocol import CrmContact

logger = structlog.get_logger()


def import_contact(transaction: Transaction, connection: CrmConnection, record: CrmContact) -> None:
    linked_ids = select(CrmLink.contact_id).filter_by(
        connection_id=connection.id, external_id=record.id
    )
    matches = contacts.lock_contacts(transaction, Contact.id.in_(linked_ids))
    if record.is_deleted:
        for contact in matches:
            link = links.get_or_create_link(transaction, connection.id, contact)
            links.mark_deleted_in_crm(transaction, link, contact)
        return
    crm_fields = _normalize_fields(record)
    if crm_fields is None:
        logger.warning("crm_contact_invalid", external_id=record.id)
        return
    if not matches and "phone" in crm_fields:
        matches = _match_by_number(transaction, connection, record, crm_fields["phone"])
    for contact in matches:
        link = links.get_or_create_link(transaction, connection.id, contact)
        # Of two CRM records with one number, such as spouses, the first keeps the contact.
        if link.external_id in (None, record.id):
            _merge_fields(transaction, link, contact, crm_fields)
            links.set_external_id(transaction, link, contact, record.id)
            links.update_synced_version(link, contact)


def _normalize_fields(record: CrmContact) -> FieldValues | None:
    """Return None if a field is invalid. A missing or invalid number is only left out."""
    values = links.read_fields(record)
    try:
        fields = links.read_fields(ContactDetails.model_validate(values | {"phone": ""}))
    except ValidationError:
        return None
    del fields["phone"]
    with suppress(InvalidPhoneNumberError):
        fields["phone"] = normalize_phone_number(record.phone or "")
    return fields


def _match_by_number(
    transaction: Transaction, connection: CrmConnection, record: CrmContact, phone: str
) -> list[Contact]:
    """Only a record whose owner is a member of the team creates a contact."""
    owner = accounts.find_active_user_by_email(transaction, (record.owner_email or "").lower())
    if owner and owner.team_id == connection.team_id:
        contact = contacts.get_or_create_contact(transaction, owner, phone)
        return [contacts.lock_contact(transaction, contact.id)]
    return contacts.lock_contacts(
        transaction, Contact.team_id == connection.team_id, Contact.phone == phone
    )


def _merge_fields(
    transaction: Transaction, link: CrmLink, contact: Contact, crm_fields: FieldValues
) -> None:
    changes = links.get_changed_fields(crm_fields, link.crm_fields)
    if "name" in changes and changes["name"] != contact.name:
        # Otherwise the old first name would stay with the new name.
        changes["first_name"] = crm_fields["first_name"]
    if links.get_changed_fields(changes, links.read_fields(contact)):
        details = ContactDetails.model_validate(contact).model_dump(by_alias=False) | changes
        current_phone = contact.phone
        try:
            consent.edit_contact(transaction, contact, ContactDetails(**details))
        except ConflictError:
            # The number is another contact's, or the contact is opted out or blocked.
            details["phone"] = current_phone
            consent.edit_contact(transaction, contact, ContactDetails(**details))
    local_fields = links.read_fields(contact)
    link.crm_fields = link.crm_fields | crm_fields
    link.local_fields = link.local_fields | {name: local_fields[name] for name in changes}
