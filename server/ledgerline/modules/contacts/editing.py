"""Creating and changing contacts. None of it changes consent."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, NotFoundError
from ledgerline.core.phone_numbers import normalize_phone_number
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.contacts import service
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.contacts.schemas import ContactDetails, CreateContactRequest


def create_contact(
    transaction: Transaction, owner: User, details: ContactDetails, *, new_id: UUID | None = None
) -> Contact:
    """Create a contact, or complete the unnamed one that a text or call from the number made."""
    phone = normalize_phone_number(details.phone)
    contact = service.get_or_create_contact(transaction, owner, phone, new_id=new_id)
    contact = service.lock_contact(transaction, contact.id)
    if contact.name:
        raise _build_duplicate_error(contact)
    known_details = ContactDetails.model_validate(contact).model_dump()
    merged_details = ContactDetails(**known_details | details.model_dump(exclude_none=True))
    update_contact(transaction, contact, merged_details)
    return contact


def get_created_contact(
    transaction: Transaction, actor: Actor, request: CreateContactRequest
) -> Contact:
    """Find it by number too, because an unnamed contact that `request` completed kept its id."""
    for key in ({"id": request.id}, {"phone": normalize_phone_number(request.phone)}):
        statement = select(Contact).filter_by(owner_id=actor.user_id, **key)
        if contact := transaction.session.scalar(statement):
            return contact
    raise NotFoundError("This contact was not found.")


def update_contact(transaction: Transaction, contact: Contact, details: ContactDetails) -> None:
    """Replace the details of the locked `contact`, and publish it."""
    _set_phone(transaction, contact, normalize_phone_number(details.phone))
    _set_chat_network_id(transaction, contact, details.chat_network_id)
    service.set_name(contact, details.name, details.first_name)
    contact.birthday = details.birthday
    contact.anniversary = details.anniversary
    service.publish_contact(transaction, contact)


def _set_phone(transaction: Transaction, contact: Contact, phone: str) -> None:
    if phone == contact.phone:
        return
    _require_consent(contact, field="phone")
    statement = select(Contact).filter_by(owner_id=contact.owner_id, phone=phone)
    try:
        with transaction.session.begin_nested():
            contact.phone = phone
    except IntegrityError:
        raise _build_duplicate_error(transaction.session.scalars(statement).one()) from None
    # A STOP from the new number applies from here on.
    transaction.session.refresh(contact)


def _set_chat_network_id(
    transaction: Transaction, contact: Contact, chat_network_id: str | None
) -> None:
    if chat_network_id == contact.chat_network_id:
        return
    if contact.chat_network_id:
        _require_consent(contact, field="chatNetworkId")
    if chat_network_id:
        # Consent is stored by number, so an id with two numbers could bypass a STOP.
        other_number = transaction.session.scalar(
            select(Contact.phone).where(
                Contact.team_id == contact.team_id,
                Contact.chat_network_id == chat_network_id,
                Contact.phone != contact.phone,
            )
        )
        if other_number:
            message = "A contact with another number already has this chat network ID."
            raise ConflictError("chat_network_id_taken", message, field="chatNetworkId")
    contact.chat_network_id = chat_network_id


def _require_consent(contact: Contact, *, field: str) -> None:
    """Moving an opted-out or blocked contact to another address would release the old one."""
    if not contact.can_be_messaged:
        state = "blocked" if contact.blocked else "opted out"
        message = f"This can’t change while the contact is {state}. Add a new contact instead."
        raise ConflictError("consent_locked", message, field=field)


def _build_duplicate_error(existing_contact: Contact) -> ConflictError:
    holder = existing_contact.name or "Another contact"
    note = " and is blocked" if existing_contact.blocked else ""
    return ConflictError("phone_taken", f"{holder} already has this number{note}.", field="phone")
