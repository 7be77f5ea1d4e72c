"""Moves one user's contacts and conversations to another, merging those that both have."""

from uuid import UUID

from sqlalchemy import delete, select, update

from ledgerline.core.database import Base
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.admin.schemas import ClientsReassignedEvent
from ledgerline.modules.consent import service as consent
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging import conversations, outbound
from ledgerline.modules.messaging.models import Conversation, DeliveryAttempt


def reassign_clients(transaction: Transaction, owner: User, successor: User) -> None:
    both_contacts = contacts.lock_contacts(
        transaction, Contact.owner_id.in_([owner.id, successor.id])
    )
    moved_contacts = [contact for contact in both_contacts if contact.owner_id == owner.id]
    if not moved_contacts:
        return
    kept_by_phone = {each.phone: each for each in both_contacts if each.owner_id == successor.id}
    moved_conversations = _lock_conversations(transaction, owner)
    for conversation in moved_conversations:
        # They were written to go out under the previous owner's name and number.
        if conversation.next_scheduled_for:
            outbound.cancel_scheduled_messages(transaction, conversation)
        conversation.participant_key = conversations.compute_participant_key(
            [kept_by_phone.get(each.phone, each).id for each in conversation.contacts]
        )
    merged_contacts = []
    for contact in moved_contacts:
        if kept_contact := kept_by_phone.get(contact.phone):
            _merge_contact(transaction, contact, kept_contact)
            merged_contacts.append(kept_contact)
    _merge_duplicate_conversations(transaction, moved_conversations, successor)
    for model in (Contact, Conversation):
        transaction.session.execute(
            update(model).filter_by(owner_id=owner.id).values(owner_id=successor.id)
        )
    # The merges changed rows behind the loaded relationships.
    transaction.session.expire_all()
    for contact in merged_contacts:
        consent.apply_merged_consent(transaction, contact)
    transaction.publish(successor.team_id, ClientsReassignedEvent(), audience=[successor.id])


def _lock_conversations(transaction: Transaction, owner: User) -> list[Conversation]:
    statement = select(Conversation).filter_by(owner_id=owner.id).with_for_update()
    return list(transaction.session.scalars(statement))


def _merge_contact(transaction: Transaction, duplicate: Contact, kept: Contact) -> None:
    """The kept contact's details win, and the stricter consent does."""
    if kept.name is None:
        contacts.set_name(kept, duplicate.name, duplicate.first_name)
    kept.chat_network_id = kept.chat_network_id or duplicate.chat_network_id
    kept.birthday = kept.birthday or duplicate.birthday
    kept.anniversary = kept.anniversary or duplicate.anniversary
    kept.crm_external_id = kept.crm_external_id or duplicate.crm_external_id
    contact_times = filter(None, [kept.last_contact_at, duplicate.last_contact_at])
    kept.last_contact_at = max(contact_times, default=None)
    kept.opted_out_by_advisor |= duplicate.opted_out_by_advisor
    kept.blocked |= duplicate.blocked
    _replace_row(transaction, Contact, duplicate.id, kept.id)


def _merge_duplicate_conversations(
    transaction: Transaction, moved_conversations: list[Conversation], successor: User
) -> None:
    kept_by_key = {
        (each.channel, each.participant_key): each
        for each in _lock_conversations(transaction, successor)
    }
    for conversation in moved_conversations:
        if kept := kept_by_key.get((conversation.channel, conversation.participant_key)):
            _merge_conversation(transaction, conversation, kept)


def _merge_conversation(
    transaction: Transaction, duplicate: Conversation, kept: Conversation
) -> None:
    if duplicate.last_message_at and (
        kept.last_message_at is None or duplicate.last_message_at > kept.last_message_at
    ):
        kept.last_message_at = duplicate.last_message_at
        kept.last_message_preview = duplicate.last_message_preview
        kept.last_message_direction = duplicate.last_message_direction
    kept.unread_count += duplicate.unread_count
    if duplicate.deleted_at is None:
        kept.deleted_at = None
    transaction.session.execute(
        update(DeliveryAttempt)
        .filter_by(conversation_id=duplicate.id)
        .values(conversation_id=kept.id)
    )
    _replace_row(transaction, Conversation, duplicate.id, kept.id)


def _replace_row(
    transaction: Transaction, model: type[Base], duplicate_id: UUID, kept_id: UUID
) -> None:
    """Point every foreign key at the row `kept_id`, and delete the row `duplicate_id`.

    The keys come from the schema, so that a table added later is covered too. A referencing row
    that a unique key keeps from moving has its counterpart on the kept row, and is deleted.
    """
    session = transaction.session
    session.flush()
    target_table = Base.metadata.tables[model.__tablename__]
    for table in Base.metadata.tables.values():
        for column in [key.parent for key in table.foreign_keys if key.references(target_table)]:
            is_stale = column == duplicate_id
            session.execute(
                update(table).prefix_with("IGNORE").where(is_stale).values({column: kept_id})
            )
            session.execute(delete(table).where(is_stale))
    session.execute(delete(model).filter_by(id=duplicate_id))
