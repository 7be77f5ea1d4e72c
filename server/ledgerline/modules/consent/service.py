"""Changes of consent. Each one is recorded, and cancels unsent messages in its own transaction."""

from uuid import UUID

from sqlalchemy import and_, delete, insert, or_, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.consent.models import ConsentAction, ConsentChange, ConsentSource
from ledgerline.modules.consent.schemas import ConsentChangeResponse
from ledgerline.modules.contacts import editing
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import ClientOptOut, Contact
from ledgerline.modules.contacts.schemas import ContactDetails
from ledgerline.modules.messaging import cancellation, conversations
from ledgerline.modules.messaging.models import Conversation, ConversationParticipant


def record_client_stop(transaction: Transaction, team_id: UUID, phone: str, text: str) -> None:
    team_contacts = _lock_team_contacts(transaction, team_id, phone)
    transaction.session.execute(
        insert(ClientOptOut).prefix_with("IGNORE").values(team_id=team_id, phone=phone)
    )
    _record_client_change(transaction, team_id, phone, ConsentAction.OPTED_OUT, text)
    for contact in team_contacts:
        _apply_consent(transaction, contact)


def record_client_start(transaction: Transaction, team_id: UUID, phone: str, text: str) -> None:
    """Clear the client's and the advisors' opt-outs. A block stays."""
    team_contacts = _lock_team_contacts(transaction, team_id, phone)
    transaction.session.execute(delete(ClientOptOut).filter_by(team_id=team_id, phone=phone))
    _record_client_change(transaction, team_id, phone, ConsentAction.OPTED_IN, text)
    for contact in team_contacts:
        contact.opted_out_by_advisor = False
        _apply_consent(transaction, contact)


def stop_block_delete(
    transaction: Transaction, actor: Actor, conversation_id: UUID, contact_ids: list[UUID] | None
) -> Conversation:
    conversation = conversations.lock_own_conversation(transaction, actor, conversation_id)
    participant_ids = conversation.participant_contact_ids
    if contact_ids is None and len(participant_ids) == 1:
        contact_ids = participant_ids
    if not contact_ids or not set(contact_ids) <= set(participant_ids):
        raise InvalidInputError(
            "participants_required", "Choose who to stop and block.", field="contactIds"
        )
    _delete_conversation(transaction, conversation)
    for contact in [contact for contact in conversation.contacts if contact.id in contact_ids]:
        if not contact.opted_out_by_advisor:
            _record_advisor_change(transaction, contact, ConsentAction.OPTED_OUT)
        if not contact.blocked:
            _record_advisor_change(transaction, contact, ConsentAction.BLOCKED)
        contact.opted_out_by_advisor = contact.blocked = True
        _apply_consent(transaction, contact)
    return conversation


def opt_out_contact(transaction: Transaction, actor: Actor, contact_id: UUID) -> Contact:
    contact = contacts.lock_own_contact(transaction, actor, contact_id)
    if not contact.opted_out_by_advisor:
        contact.opted_out_by_advisor = True
        _record_advisor_change(transaction, contact, ConsentAction.OPTED_OUT)
        _apply_consent(transaction, contact)
    return contact


def opt_out_in_bulk(transaction: Transaction, locked_contacts: list[Contact], reason: str) -> None:
    """Publish only the contacts that have a conversation; the caller announces the rest."""
    for contact in locked_contacts:
        contact.opted_out_by_advisor = True
        contact.version += 1
        _record_advisor_change(transaction, contact, ConsentAction.OPTED_OUT, reason)
    participant_ids = set(
        transaction.session.scalars(
            select(ConversationParticipant.contact_id).where(
                ConversationParticipant.contact_id.in_([contact.id for contact in locked_contacts])
            )
        )
    )
    for contact in locked_contacts:
        if contact.id in participant_ids:
            _apply_consent(transaction, contact)


def opt_in_contact(
    transaction: Transaction, actor: Actor, contact_id: UUID, reason: str
) -> Contact:
    contact = contacts.lock_own_contact(transaction, actor, contact_id)
    if contact.opted_out_by_client:
        raise ConflictError(
            "client_opted_out", "This client texted STOP. Only they can opt back in, with START."
        )
    if contact.opted_out_by_advisor:
        contact.opted_out_by_advisor = False
        _record_advisor_change(transaction, contact, ConsentAction.OPTED_IN, reason)
        _apply_consent(transaction, contact)
    return contact


def block_contact(transaction: Transaction, actor: Actor, contact_id: UUID) -> Contact:
    contact = contacts.lock_own_contact(transaction, actor, contact_id)
    if not contact.blocked:
        contact.blocked = True
        _record_advisor_change(transaction, contact, ConsentAction.BLOCKED)
        _apply_consent(transaction, contact)
    return contact


def unblock_contact(transaction: Transaction, actor: Actor, contact_id: UUID) -> Contact:
    """Restore each conversation that has no other blocked participant. An opt-out stays."""
    contact = contacts.lock_own_contact(transaction, actor, contact_id)
    if contact.blocked:
        contact.blocked = False
        _record_advisor_change(transaction, contact, ConsentAction.UNBLOCKED)
        for conversation in conversations.lock_conversations_of_contact(transaction, contact):
            if not any(participant.blocked for participant in conversation.contacts):
                conversation.deleted_at = None
        _apply_consent(transaction, contact)
    return contact


def edit_contact(transaction: Transaction, contact: Contact, details: ContactDetails) -> None:
    """Update the locked `contact`, and apply the consent of its new number if that changed."""
    previous_phone = contact.phone
    editing.update_contact(transaction, contact, details)
    if contact.phone != previous_phone:
        _apply_consent(transaction, contact)


def apply_merged_consent(transaction: Transaction, contact: Contact) -> None:
    """Apply the consent that the locked `contact` took over from its duplicate."""
    _apply_consent(transaction, contact)


def list_consent_changes(
    transaction: Transaction, contact: Contact, page: PageRequest
) -> Page[ConsentChangeResponse]:
    is_client_change = and_(
        ConsentChange.team_id == contact.team_id,
        ConsentChange.phone == contact.phone,
        ConsentChange.source == ConsentSource.CLIENT,
    )
    return fetch_page(
        transaction.session,
        select(ConsentChange).where(or_(ConsentChange.contact_id == contact.id, is_client_change)),
        page,
        sort_columns=(ConsentChange.created_at, ConsentChange.id),
        descending=True,
        serialize=ConsentChangeResponse.model_validate,
    )


def _delete_conversation(transaction: Transaction, conversation: Conversation) -> None:
    conversation.deleted_at = conversation.deleted_at or transaction.now
    conversation.unread_count = 0


def _lock_team_contacts(transaction: Transaction, team_id: UUID, phone: str) -> list[Contact]:
    return contacts.lock_contacts(transaction, Contact.team_id == team_id, Contact.phone == phone)


def _apply_consent(transaction: Transaction, contact: Contact) -> None:
    """Publish the locked contact's new consent, and cancel what it no longer allows.

    A block also removes the contact's one-to-one conversations from the Inbox.
    """
    transaction.session.flush()
    transaction.session.refresh(contact)
    contacts.publish_contact(transaction, contact)
    for conversation in conversations.lock_conversations_of_contact(transaction, contact):
        if contact.blocked and len(conversation.contacts) == 1:
            _delete_conversation(transaction, conversation)
        if contact.can_be_messaged:
            conversations.publish_conversation(transaction, conversation)
        else:
            cancellation.cancel_unsent_messages(transaction, conversation)


def _record_client_change(
    transaction: Transaction, team_id: UUID, phone: str, action: ConsentAction, text: str
) -> None:
    transaction.insert(
        ConsentChange(
            team_id=team_id,
            phone=phone,
            action=action,
            source=ConsentSource.CLIENT,
            note=text,
            created_at=transaction.now,
        )
    )


def _record_advisor_change(
    transaction: Transaction, contact: Contact, action: ConsentAction, reason: str | None = None
) -> None:
    transaction.session.add(
        ConsentChange(
            team_id=contact.team_id,
            phone=contact.phone,
            action=action,
            source=ConsentSource.ADVISOR,
            contact_id=contact.id,
            advisor_id=contact.owner_id,
            note=reason,
            created_at=transaction.now,
        )
    )
