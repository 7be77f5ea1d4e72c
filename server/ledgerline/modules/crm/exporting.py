"""Sends new contacts and changed fields to the CRM."""

from uuid import UUID

from sqlalchemy import and_, or_, select

from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.crm import connections, links
from ledgerline.modules.crm.models import CrmConnection, CrmLink
from ledgerline.providers.crm.protocol import (
    CrmContactChange,
    CrmContactFields,
    CrmContactMissingError,
    CrmRejectedError,
)


def list_changed_contact_ids(
    transaction: Transaction, connection: CrmConnection, limit: int
) -> list[UUID]:
    """Unknown callers and blocked numbers are not added to the CRM."""
    is_eligible = or_(
        CrmLink.external_id.is_not(None),
        and_(Contact.name.is_not(None), ~Contact.blocked, CrmLink.is_deleted_in_crm.is_not(True)),
    )
    statement = (
        select(Contact.id)
        .outerjoin(
            CrmLink, and_(CrmLink.contact_id == Contact.id, CrmLink.connection_id == connection.id)
        )
        .where(
            Contact.team_id == connection.team_id,
            CrmLink.synced_version.is_distinct_from(Contact.version),
            is_eligible,
        )
        # NULL sorts first.
        .order_by(CrmLink.export_failed_at)
        .limit(limit)
    )
    return list(transaction.session.scalars(statement))


def export_contact(runtime: Runtime, connection: CrmConnection, contact_id: UUID) -> str | None:
    """Return the contact's id in the CRM, or None if the CRM refuses it or it is gone."""
    with runtime.begin() as transaction:
        locked = _lock_link(transaction, connection, contact_id)
        if locked is None:
            return None
        link, contact = locked
        sent_version = contact.version
        changes = links.get_changed_fields(links.read_fields(contact), link.local_fields)
        if link.external_id and not changes:
            links.update_synced_version(link, contact)
            return link.external_id
        change = CrmContactChange(
            id=link.external_id,
            reference=contact.id,
            owner_email=accounts.get_user(transaction, contact.owner_id).email,
            fields=CrmContactFields(**changes),
        )
    target = connections.build_target(runtime.settings, connection)
    try:
        external_id = runtime.providers.crm.save_contact(target, change)
    except CrmContactMissingError:
        unlink_contact(runtime, connection, contact_id)
        return None
    except CrmRejectedError:
        external_id = None

    with runtime.begin() as transaction:
        if locked := _lock_link(transaction, connection, contact_id):
            link, contact = locked
            link.export_failed_at = None
            if external_id:
                link.crm_fields = link.crm_fields | changes
                link.local_fields = link.local_fields | changes
                links.set_external_id(transaction, link, contact, external_id)
                links.update_synced_version(link, contact)
            else:
                # A refused contact is sent again after its next change.
                links.set_external_id(transaction, link, contact, link.external_id)
                link.synced_version = sent_version
    return external_id or change.id


def record_export_failure(runtime: Runtime, connection: CrmConnection, contact_id: UUID) -> None:
    with runtime.begin() as transaction:
        if locked := _lock_link(transaction, connection, contact_id):
            link, _ = locked
            link.export_failed_at = transaction.now


def unlink_contact(runtime: Runtime, connection: CrmConnection, contact_id: UUID) -> None:
    with runtime.begin() as transaction:
        if locked := _lock_link(transaction, connection, contact_id):
            links.mark_deleted_in_crm(transaction, *locked)


def _lock_link(
    transaction: Transaction, connection: CrmConnection, contact_id: UUID
) -> tuple[CrmLink, Contact] | None:
    for contact in contacts.lock_contacts(transaction, Contact.id == contact_id):
        return links.get_or_create_link(transaction, connection.id, contact), contact
    return None
