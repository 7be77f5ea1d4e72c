import re
from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.dialects.mysql import insert

from ledgerline.core.actor import Actor
from ledgerline.core.errors import IdReusedError, NotFoundError
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.contacts.names import derive_first_name
from ledgerline.modules.contacts.schemas import (
    ContactCountResponse,
    ContactResponse,
    ContactUpdatedEvent,
)

_PARTIAL_PHONE_NUMBER = re.compile(r"[\s().+-]*\d[\d\s().+-]*")


def get_contact(transaction: Transaction, actor: Actor, contact_id: UUID) -> Contact:
    contact = transaction.session.get(Contact, contact_id)
    if contact is None or contact.owner_id != actor.user_id:
        raise NotFoundError("This contact was not found.")
    return contact


def lock_contacts(transaction: Transaction, *conditions: ColumnElement[bool]) -> list[Contact]:
    """Lock the matching contacts in id order, and read their current consent."""
    contact_ids = transaction.session.scalars(select(Contact.id).where(*conditions)).all()
    # Two statements, because a subquery of a locking read predates the wait for the lock.
    lock_contact_rows(transaction, contact_ids)
    statement = select(Contact).where(Contact.id.in_(contact_ids)).order_by(Contact.id)
    return list(transaction.session.scalars(statement.execution_options(populate_existing=True)))


def lock_contact_rows(transaction: Transaction, contact_ids: Collection[UUID]) -> None:
    """Lock in id order. The caller reads the contacts again before it relies on their consent."""
    # For only `id`, MySQL can choose a full index scan, which waits for every other contact's lock.
    statement = select(Contact.version).where(Contact.id.in_(contact_ids))
    transaction.session.execute(statement.order_by(Contact.id).with_for_update())


def lock_contact(transaction: Transaction, contact_id: UUID) -> Contact:
    return lock_contacts(transaction, Contact.id == contact_id)[0]


def lock_own_contact(transaction: Transaction, actor: Actor, contact_id: UUID) -> Contact:
    get_contact(transaction, actor, contact_id)
    lock_contact(transaction, contact_id)
    # Checked again, because the contact can be reassigned during the wait for the lock.
    return get_contact(transaction, actor, contact_id)


def get_or_create_contact(
    transaction: Transaction, owner: User, phone: str, *, new_id: UUID | None = None
) -> Contact:
    """Return the owner's contact for the E.164 number `phone`, creating an unnamed one."""
    statement = select(Contact).where(Contact.owner_id == owner.id, Contact.phone == phone)
    if contact := transaction.session.scalar(statement):
        return contact
    transaction.session.execute(
        insert(Contact)
        .values(
            id=new_id or uuid4(),
            team_id=owner.team_id,
            owner_id=owner.id,
            phone=phone,
            sort_name=phone,
            created_at=transaction.now,
        )
        .on_duplicate_key_update(id=Contact.id)
    )
    contact = transaction.session.scalar(statement)
    if contact is None:
        # `new_id` is the id of a contact with another owner or number.
        raise IdReusedError
    publish_contact(transaction, contact)
    return contact


def set_name(contact: Contact, name: str | None, first_name: str | None = None) -> None:
    contact.name = name
    contact.first_name = first_name or derive_first_name(name)
    contact.sort_name = name or contact.phone


def record_contact_time(transaction: Transaction, contact: Contact) -> None:
    contact.last_contact_at = transaction.now
    publish_contact(transaction, contact)


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match a literal part of the name, or a part of the number however it is punctuated."""
    name_filter = Contact.name.contains(search, autoescape=True)
    if not _PARTIAL_PHONE_NUMBER.fullmatch(search):
        return name_filter
    return or_(name_filter, Contact.phone.contains(re.sub(r"\D", "", search)))


def list_contacts(
    transaction: Transaction, actor: Actor, page: PageRequest, *, search: str, blocked: bool
) -> Page[ContactResponse]:
    statement = select(Contact).where(Contact.owner_id == actor.user_id, Contact.blocked == blocked)
    if search:
        statement = statement.where(build_search_filter(search))
    return fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=(Contact.sort_name, Contact.id),
        descending=False,
        serialize=ContactResponse.model_validate,
    )


def count_contacts(transaction: Transaction, actor: Actor) -> ContactCountResponse:
    statement = select(func.count()).where(Contact.owner_id == actor.user_id)
    return ContactCountResponse(
        contact_count=transaction.session.scalars(statement.where(~Contact.blocked)).one(),
        blocked_count=transaction.session.scalars(statement.where(Contact.blocked)).one(),
    )


def publish_contact(transaction: Transaction, contact: Contact) -> None:
    contact.version += 1
    event = ContactUpdatedEvent(contact=ContactResponse.model_validate(contact))
    transaction.publish(contact.team_id, event, audience=[contact.owner_id])
