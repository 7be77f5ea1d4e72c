"""The link between a contact and its CRM record. Callers hold the contact's lock."""

from typing import Any
from uuid import UUID

from ledgerline.core.transaction import Transaction
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.crm.models import CrmLink
from ledgerline.providers.crm.protocol import CrmContactFields

FieldValues = dict[str, Any]


def get_or_create_link(transaction: Transaction, connection_id: UUID, contact: Contact) -> CrmLink:
    key = {"contact_id": contact.id, "connection_id": connection_id}
    link = transaction.session.get(CrmLink, key, populate_existing=True)
    return link or transaction.insert(CrmLink(**key))


def read_fields(source: object) -> FieldValues:
    """Return the synced fields of a contact of either side, as JSON values."""
    values = {name: getattr(source, name) for name in CrmContactFields.model_fields}
    return CrmContactFields(**values).model_dump(mode="json", by_alias=False)


def get_changed_fields(current: FieldValues, previous: FieldValues) -> FieldValues:
    return {name: value for name, value in current.items() if value != previous.get(name)}


def set_external_id(
    transaction: Transaction, link: CrmLink, contact: Contact, external_id: str | None
) -> None:
    link.external_id = external_id
    if external_id:
        link.is_deleted_in_crm = False
    if contact.crm_external_id != external_id:
        contact.crm_external_id = external_id
        contacts.publish_contact(transaction, contact)


def mark_deleted_in_crm(transaction: Transaction, link: CrmLink, contact: Contact) -> None:
    """The contact stays. Only a note adds it to the CRM again."""
    link.is_deleted_in_crm, link.crm_fields, link.local_fields = True, {}, {}
    set_external_id(transaction, link, contact, None)


def update_synced_version(link: CrmLink, contact: Contact) -> None:
    has_unsent_changes = bool(get_changed_fields(read_fields(contact), link.local_fields))
    link.synced_version = None if has_unsent_changes else contact.version
