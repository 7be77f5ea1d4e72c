"""Moves one user's contacts and conversations to another, merging those that both have.

An advisor can have tens of thousands of contacts, so only the rows that merge are loaded.
"""

from uuid import UUID

from sqlalchemy import Column, ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import aliased

from ledgerline.core.database import Base
from ledgerline.core.jobs import enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.admin.schemas import ClientsReassignedEvent
from ledgerline.modules.consent import service as consent
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging import cancellation, conversations, outbound
from ledgerline.modules.messaging.models import AttemptStatus, Conversation, DeliveryAttempt

# The id of each duplicate row, and the id of the row that replaces it.
Replacements = dict[UUID, UUID]


def lock_clients(transaction: Transaction, team_id: UUID, *owner_ids: UUID) -> None:
    """Every change to a conversation locks its contacts first, so these locks cover both."""
    statement = select(Contact.id).filter_by(team_id=team_id).where(Contact.owner_id.in_(owner_ids))
    contacts.lock_contact_rows(transaction, transaction.session.scalars(statement).all())


def reassign_clients(transaction: Transaction, owner: User, successor: User) -> None:
    session = transaction.session
    if session.scalar(select(Contact.id).filter_by(owner_id=owner.id).limit(1)) is None:
        return
    lock_clients(transaction, owner.team_id, owner.id, successor.id)
    # They were written to go out under the previous owner's name and number.
    has_scheduled = Conversation.next_scheduled_for.is_not(None)
    for conversation in _list_conversations(transaction, owner, has_scheduled):
        cancellation.cancel_scheduled_messages(transaction, conversation)

    contact_replacements, restricted_contacts = {}, []
    for duplicate, kept in _list_duplicate_contacts(transaction, owner, successor):
        _merge_contact(duplicate, kept)
        contact_replacements[duplicate.id] = kept.id
        if not kept.can_be_messaged:
            restricted_contacts.append(kept)
    _merge_conversations(transaction, owner, successor, contact_replacements)
    _replace_rows(transaction, Contact, contact_replacements)
    for model in (Contact, Conversation):
        transaction.connection.execute(
            update(model).filter_by(owner_id=owner.id).values(owner_id=successor.id)
        )
    # The statements above bypassed the ORM, so its objects are stale.
    session.expire_all()
    for contact in restricted_contacts:
        consent.apply_merged_consent(transaction, contact)
    transaction.publish(successor.team_id, ClientsReassignedEvent(), audience=[successor.id])


def _list_duplicate_contacts(
    transaction: Transaction, owner: User, successor: User
) -> list[tuple[Contact, Contact]]:
    kept = aliased(Contact)
    rows = transaction.session.execute(
        select(Contact, kept)
        .join(kept, kept.phone == Contact.phone)
        .where(Contact.owner_id == owner.id, kept.owner_id == successor.id)
        .execution_options(populate_existing=True)
    )
    return [(row[0], row[1]) for row in rows]


def _list_conversations(
    transaction: Transaction, owner: User, condition: ColumnElement[bool]
) -> list[Conversation]:
    statement = select(Conversation).where(Conversation.owner_id == owner.id, condition)
    return list(transaction.session.scalars(statement))


def _merge_contact(duplicate: Contact, kept: Contact) -> None:
    """The details of `kept` and the stricter consent take precedence."""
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
    kept.version += 1


def _merge_conversations(
    transaction: Transaction, owner: User, successor: User, contact_replacements: Replacements
) -> None:
    """Rekey the conversations of merged contacts, and merge those that the successor also has."""
    merged_ids = [*contact_replacements, *contact_replacements.values()]
    has_merged_contact = Conversation.contacts.any(Contact.id.in_(merged_ids))
    kept_by_key = {
        (each.channel, each.participant_key): each
        for each in _list_conversations(transaction, successor, has_merged_contact)
    }
    replacements = {}
    for conversation in _list_conversations(transaction, owner, has_merged_contact):
        participant_key = conversations.compute_participant_key(
            [contact_replacements.get(each, each) for each in conversation.participant_contact_ids]
        )
        if kept := kept_by_key.get((conversation.channel, participant_key)):
            _merge_conversation(conversation, kept)
            replacements[conversation.id] = kept.id
        else:
            conversation.participant_key = participant_key
    _replace_rows(transaction, Conversation, replacements)
    # This column has no foreign key.
    attempts_table = Base.metadata.tables[DeliveryAttempt.__tablename__]
    _replace_references(transaction, attempts_table.c.conversation_id, replacements)
    # The dispatch jobs of the moved attempts name the deleted conversations.
    statement = select(DeliveryAttempt.conversation_id).where(
        DeliveryAttempt.conversation_id.in_(replacements.values()),
        DeliveryAttempt.status == AttemptStatus.QUEUED,
    )
    for conversation_id in transaction.session.scalars(statement.distinct()).all():
        enqueue_job(transaction, outbound.DISPATCH_JOB, conversation_id)


def _merge_conversation(duplicate: Conversation, kept: Conversation) -> None:
    if duplicate.last_message_at and (
        kept.last_message_at is None or duplicate.last_message_at > kept.last_message_at
    ):
        kept.last_message_at = duplicate.last_message_at
        kept.last_message_id = duplicate.last_message_id
        kept.last_message_status_reason = duplicate.last_message_status_reason
        kept.last_message_preview = duplicate.last_message_preview
        kept.last_message_direction = duplicate.last_message_direction
    inbound_times = filter(None, [kept.last_inbound_at, duplicate.last_inbound_at])
    kept.last_inbound_at = max(inbound_times, default=None)
    kept.unread_count += duplicate.unread_count
    if duplicate.deleted_at is None:
        kept.deleted_at = None
    kept.version += 1


def _replace_rows(
    transaction: Transaction, model: type[Contact | Conversation], replacements: Replacements
) -> None:
    """Point every foreign key at the kept rows, and delete the duplicates.

    The keys come from the schema, so that a table added later is covered too.
    """
    transaction.session.flush()
    target_table = Base.metadata.tables[model.__tablename__]
    for table in Base.metadata.tables.values():
        for key in table.foreign_keys:
            if key.references(target_table):
                _replace_references(transaction, key.parent, replacements)
    transaction.connection.execute(delete(model).where(model.id.in_(replacements)))


def _replace_references(
    transaction: Transaction, column: Column[UUID], replacements: Replacements
) -> None:
    """A row that would violate a unique key duplicates one of the kept row's, and is deleted."""
    if not replacements:
        return
    connection = transaction.connection
    connection.execute(
        update(column.table)
        .prefix_with("IGNORE")
        .where(column == bindparam("duplicate_id"))
        .values({column: bindparam("kept_id")}),
        [{"duplicate_id": old_id, "kept_id": new_id} for old_id, new_id in replacements.items()],
    )
    connection.execute(delete(column.table).where(column.in_(replacements)))
