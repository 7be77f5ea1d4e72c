"""Reading, publishing and receiving messages. Sending is in `outbound`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import NotFoundError
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.media import service as media
from ledgerline.modules.messaging import archiving, attachments, conversations, delivery_state
from ledgerline.modules.messaging.models import (
    PREVIEW_LENGTH,
    Conversation,
    Message,
    MessageDirection,
    MessageKind,
    MessageStatus,
)
from ledgerline.modules.messaging.schemas import (
    MessageNewEvent,
    MessageResponse,
    MessageStatusEvent,
)


def serialize_message(message: Message) -> MessageResponse:
    response = MessageResponse.model_validate(message)
    response.deliveries = delivery_state.get_recipient_deliveries(message)
    return response


def list_messages(
    transaction: Transaction, conversation: Conversation, page: PageRequest
) -> Page[MessageResponse]:
    return fetch_page(
        transaction.session,
        select(Message).where(Message.conversation_id == conversation.id),
        page,
        sort_columns=(Message.occurred_at, Message.id),
        descending=True,
        serialize=serialize_message,
    )


def lock_message(transaction: Transaction, message_id: UUID) -> tuple[Conversation, Message]:
    """Lock the message's conversation, which guards all of its messages and attempts."""
    conversation_id = transaction.session.scalar(
        select(Message.conversation_id).where(Message.id == message_id)
    )
    if conversation_id is None:
        raise NotFoundError("This message was not found.")
    conversation = conversations.lock_conversation(transaction, conversation_id)
    return conversation, transaction.session.get_one(Message, message_id, populate_existing=True)


def lock_own_message(
    transaction: Transaction, actor: Actor, message_id: UUID
) -> tuple[Conversation, Message]:
    conversation, message = lock_message(transaction, message_id)
    if conversation.owner_id != actor.user_id:
        raise NotFoundError("This message was not found.")
    return conversation, message


def add_inbound_message(
    transaction: Transaction,
    conversation: Conversation,
    sender: Contact,
    *,
    message_id: UUID,
    body: str,
    media_ids: Sequence[UUID] = (),
) -> Message:
    message = transaction.insert(
        Message(
            id=message_id,
            conversation_id=conversation.id,
            direction=MessageDirection.IN,
            sender_contact_id=sender.id,
            body=body,
            kind=MessageKind.TEXT,
            status=MessageStatus.RECEIVED,
            occurred_at=transaction.now,
            attempts=[],
        )
    )
    attachments.attach_to_message(transaction, message, media_ids)
    archiving.archive_message(transaction, conversation, message)
    contacts.record_contact_time(transaction, sender)
    set_last_message(transaction, conversation, message)
    conversation.last_inbound_at = transaction.now
    conversation.unread_count += 1
    conversation.deleted_at = None
    publish_new_message(transaction, conversation, message)
    conversations.publish_conversation(transaction, conversation)
    return message


def set_last_message(
    transaction: Transaction, conversation: Conversation, message: Message
) -> None:
    conversation.last_message_at = transaction.now
    conversation.last_message_id = message.id
    conversation.last_message_direction = message.direction
    _update_preview(conversation, message)


def update_delivery_status(
    transaction: Transaction, conversation: Conversation, message: Message
) -> None:
    """Recompute and publish the message's status after one of its attempts changed."""
    delivery = delivery_state.get_overall_delivery(message)
    message.status, message.status_reason = delivery.status, delivery.status_reason
    if message.status in (MessageStatus.SENT, MessageStatus.DELIVERED):
        message.sent_at = message.sent_at or transaction.now
    publish_message_change(transaction, conversation, message)


def publish_new_message(
    transaction: Transaction, conversation: Conversation, message: Message
) -> None:
    event = MessageNewEvent(message=serialize_message(message))
    transaction.publish(conversation.team_id, event, audience=[conversation.owner_id])


def publish_message_change(
    transaction: Transaction, conversation: Conversation, message: Message
) -> None:
    message.version += 1
    event = MessageStatusEvent(message=serialize_message(message))
    transaction.publish(conversation.team_id, event, audience=[conversation.owner_id])
    if message.id == conversation.last_message_id and _update_preview(conversation, message):
        conversations.publish_conversation(transaction, conversation)


def _update_preview(conversation: Conversation, message: Message) -> bool:
    """Copy what the Inbox shows of the last message, and return whether that changed."""
    text = " ".join(message.body.split()) or media.describe_attachments(message.attachments)
    previous_values = (conversation.last_message_preview, conversation.last_message_status_reason)
    values = (text[:PREVIEW_LENGTH], message.status_reason)
    conversation.last_message_preview, conversation.last_message_status_reason = values
    return values != previous_values
