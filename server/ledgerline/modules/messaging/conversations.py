"""Conversations and the Inbox.

Every write locks the contacts first and then the conversation. That order avoids deadlocks, and
it serializes a send with a change of consent.
"""

import hashlib
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, exists, func, or_, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError, NotFoundError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.phone_numbers import normalize_phone_number
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging.models import (
    Channel,
    Conversation,
    ConversationParticipant,
    Message,
    MessageDirection,
    MessageStatus,
)
from ledgerline.modules.messaging.schemas import (
    ConversationResponse,
    ConversationUpdatedEvent,
    InboxFilter,
    StartConversationRequest,
)


def get_conversation(transaction: Transaction, actor: Actor, conversation_id: UUID) -> Conversation:
    return _require_owner(actor, transaction.session.get(Conversation, conversation_id))


def lock_own_conversation(
    transaction: Transaction, actor: Actor, conversation_id: UUID
) -> Conversation:
    # Checked before the lock too, so that nobody else can lock the owner's rows.
    statement = select(Conversation.id).filter_by(id=conversation_id, owner_id=actor.user_id)
    is_own = transaction.session.scalar(statement) is not None
    return _require_owner(
        actor, lock_conversation(transaction, conversation_id) if is_own else None
    )


def lock_conversation(transaction: Transaction, conversation_id: UUID) -> Conversation:
    return lock_conversations(transaction, [conversation_id])[0]


def lock_conversations(
    transaction: Transaction, conversation_ids: Collection[UUID]
) -> list[Conversation]:
    participant_ids = select(ConversationParticipant.contact_id).where(
        ConversationParticipant.conversation_id.in_(conversation_ids)
    )
    contacts.lock_contact_rows(transaction, transaction.session.scalars(participant_ids).all())
    return _lock_conversation_rows(transaction, conversation_ids)


def lock_conversations_of_contact(transaction: Transaction, contact: Contact) -> list[Conversation]:
    """The caller holds the lock on `contact`."""
    conversation_ids = transaction.session.scalars(
        select(ConversationParticipant.conversation_id).where(
            ConversationParticipant.contact_id == contact.id
        )
    ).all()
    return _lock_conversation_rows(transaction, conversation_ids)


def get_or_create_conversation(
    transaction: Transaction,
    channel: Channel,
    participants: Sequence[Contact],
    *,
    new_id: UUID | None = None,
) -> Conversation:
    """Return the locked conversation of exactly `participants`, who share one owner."""
    contact_ids = {contact.id for contact in participants}
    contacts.lock_contacts(transaction, Contact.id.in_(contact_ids))
    identity = {
        "team_id": participants[0].team_id,
        "owner_id": participants[0].owner_id,
        "channel": channel,
        "participant_key": compute_participant_key(contact_ids),
    }
    conversation_id = transaction.session.scalar(select(Conversation.id).filter_by(**identity))
    if conversation_id is None:
        conversation_id = transaction.insert(Conversation(id=new_id or uuid4(), **identity)).id
        transaction.session.add_all(
            ConversationParticipant(conversation_id=conversation_id, contact_id=contact_id)
            for contact_id in contact_ids
        )
    return lock_conversation(transaction, conversation_id)


def compute_participant_key(contact_ids: Collection[UUID]) -> str:
    return hashlib.sha256(
        b"".join(contact_id.bytes for contact_id in sorted(contact_ids))
    ).hexdigest()


def start_conversation(
    transaction: Transaction, actor: Actor, request: StartConversationRequest
) -> Conversation:
    """Return the existing conversation with these participants, or a new one with `request.id`."""
    is_repeated_write(transaction, request.id, actor.user_id, request)
    phones = sorted({normalize_phone_number(phone) for phone in request.phones})
    if len(phones) > 1 and request.channel is not Channel.SMS:
        raise InvalidInputError("group_requires_sms", "Everyone in a group must be on SMS.")
    owner = accounts.get_user(transaction, actor.user_id)
    participants = [contacts.get_or_create_contact(transaction, owner, phone) for phone in phones]
    for contact in participants:
        if contact.blocked:
            message = f"{contact.sort_name} is blocked. Unblock them in Settings to text them."
            raise ConflictError("contact_blocked", message)
        if request.channel is Channel.CHAT_NETWORK and not contact.chat_network_id:
            message = f"Add a chat network ID to {contact.sort_name}’s details first."
            raise ConflictError("no_chat_network_id", message)
    conversation = get_or_create_conversation(
        transaction, request.channel, participants, new_id=request.id
    )
    conversation.deleted_at = None
    publish_conversation(transaction, conversation)
    return conversation


def list_conversations(
    transaction: Transaction,
    actor: Actor,
    page: PageRequest,
    *,
    search: str,
    inbox_filter: InboxFilter,
    contact_id: UUID | None,
) -> Page[ConversationResponse]:
    statement = _select_inbox(actor)
    if inbox_filter is InboxFilter.UNREAD:
        statement = statement.where(Conversation.unread_count > 0)
    elif inbox_filter is InboxFilter.SCHEDULED:
        statement = statement.where(Conversation.next_scheduled_for.is_not(None))
    elif inbox_filter is InboxFilter.OPTED_OUT:
        is_opted_out = or_(Contact.opted_out_by_advisor, Contact.opted_out_by_client)
        statement = statement.where(_has_participant(is_opted_out))
    if contact_id:
        statement = statement.where(_has_participant(Contact.id == contact_id))
    if search:
        has_matching_message = exists().where(
            Message.conversation_id == Conversation.id,
            Message.body.contains(search, autoescape=True),
        )
        has_matching_contact = _has_participant(contacts.build_search_filter(search))
        statement = statement.where(or_(has_matching_contact, has_matching_message))
    return fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=(Conversation.last_message_at, Conversation.id),
        descending=True,
        serialize=ConversationResponse.model_validate,
    )


def count_unread_conversations(transaction: Transaction, actor: Actor) -> int:
    statement = _select_inbox(actor).where(Conversation.unread_count > 0)
    return transaction.session.scalars(statement.with_only_columns(func.count())).one()


def mark_read(transaction: Transaction, conversation: Conversation, read_through: datetime) -> None:
    later_message_count = transaction.session.scalars(
        select(func.count()).where(
            Message.conversation_id == conversation.id,
            Message.direction == MessageDirection.IN,
            Message.occurred_at > read_through,
        )
    ).one()
    if later_message_count < conversation.unread_count:
        conversation.unread_count = later_message_count
        publish_conversation(transaction, conversation)


def publish_conversation(transaction: Transaction, conversation: Conversation) -> None:
    conversation.version += 1
    event = ConversationUpdatedEvent(conversation=ConversationResponse.model_validate(conversation))
    transaction.publish(conversation.team_id, event, audience=[conversation.owner_id])


def publish_with_next_send_times(transaction: Transaction, changed: Sequence[Conversation]) -> None:
    """Recompute each conversation's `next_scheduled_for` from its messages, and publish it."""
    rows = transaction.session.execute(
        select(Message.conversation_id, func.min(Message.scheduled_for))
        .where(
            Message.conversation_id.in_([conversation.id for conversation in changed]),
            Message.status == MessageStatus.SCHEDULED,
        )
        .group_by(Message.conversation_id)
    )
    next_send_times = dict(rows.all())
    for conversation in changed:
        conversation.next_scheduled_for = next_send_times.get(conversation.id)
        publish_conversation(transaction, conversation)


def _lock_conversation_rows(
    transaction: Transaction, conversation_ids: Collection[UUID]
) -> list[Conversation]:
    """Also refreshes their contacts, with the current consent."""
    statement = select(Conversation).where(Conversation.id.in_(conversation_ids))
    statement = statement.order_by(Conversation.id).with_for_update()
    return list(transaction.session.scalars(statement.execution_options(populate_existing=True)))


def _require_owner(actor: Actor, conversation: Conversation | None) -> Conversation:
    if conversation is None or conversation.owner_id != actor.user_id:
        raise NotFoundError("This conversation was not found.")
    return conversation


def _select_inbox(actor: Actor) -> Select[Conversation]:
    return select(Conversation).where(
        Conversation.owner_id == actor.user_id,
        Conversation.deleted_at.is_(None),
        Conversation.last_message_at.is_not(None),
    )


def _has_participant(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return Conversation.contacts.any(condition)
