"""Canceling outbound messages that no provider has been given yet."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.messaging import archiving, conversations, messages, validation
from ledgerline.modules.messaging.models import (
    AttemptStatus,
    Conversation,
    DeliveryAttempt,
    Message,
    MessageStatus,
    StatusReason,
)


def cancel_scheduled_message(transaction: Transaction, actor: Actor, message_id: UUID) -> Message:
    conversation, message = messages.lock_own_message(transaction, actor, message_id)
    if message.status is not MessageStatus.CANCELED:
        validation.require_scheduled(message)
        _cancel_and_publish(transaction, conversation, message, StatusReason.CANCELED_BY_ADVISOR)
    return message


def cancel_scheduled_messages(transaction: Transaction, conversation: Conversation) -> None:
    """Cancel every scheduled message in the locked `conversation`."""
    for message in list_scheduled_messages(transaction, conversation):
        _cancel_and_publish(transaction, conversation, message, StatusReason.CANCELED_BY_ADVISOR)


def list_scheduled_messages(
    transaction: Transaction, conversation: Conversation
) -> Sequence[Message]:
    statement = select(Message).filter_by(
        conversation_id=conversation.id, status=MessageStatus.SCHEDULED
    )
    return transaction.session.scalars(statement).all()


def cancel_on_reply(
    transaction: Transaction, conversation: Conversation, candidates: Iterable[Message]
) -> None:
    """Cancel those of `candidates` that were scheduled to go only if the client does not reply."""
    for message in candidates:
        if message.status is MessageStatus.SCHEDULED and message.cancels_on_reply:
            _cancel_and_publish(transaction, conversation, message, StatusReason.CLIENT_REPLIED)


def cancel_unsent_messages(transaction: Transaction, conversation: Conversation) -> None:
    """Cancel everything scheduled or queued in the locked `conversation`, for lack of consent."""
    for message in list_scheduled_messages(transaction, conversation):
        mark_canceled(transaction, message, StatusReason.OPTED_OUT)
        messages.publish_message_change(transaction, conversation, message)
    statement = select(Message).where(
        Message.conversation_id == conversation.id,
        # A group message has failed if one recipient has, while the others can still be queued.
        Message.status.in_([MessageStatus.QUEUED, MessageStatus.FAILED]),
        Message.attempts.any(DeliveryAttempt.status == AttemptStatus.QUEUED),
    )
    for message in transaction.session.scalars(statement).all():
        _cancel_queued_attempts(transaction, conversation, message)
    conversations.publish_with_next_send_times(transaction, [conversation])


def mark_canceled(transaction: Transaction, message: Message, reason: StatusReason) -> None:
    """For a message that has no delivery attempt. The caller publishes the change."""
    message.status, message.status_reason = MessageStatus.CANCELED, reason
    message.occurred_at = transaction.now


def _cancel_and_publish(
    transaction: Transaction, conversation: Conversation, message: Message, reason: StatusReason
) -> None:
    mark_canceled(transaction, message, reason)
    messages.publish_message_change(transaction, conversation, message)
    conversations.publish_with_next_send_times(transaction, [conversation])


def _cancel_queued_attempts(
    transaction: Transaction, conversation: Conversation, message: Message
) -> None:
    for attempt in message.attempts:
        if attempt.status is AttemptStatus.QUEUED:
            attempt.status, attempt.status_reason = AttemptStatus.CANCELED, StatusReason.OPTED_OUT
    archiving.archive_cancellation(transaction, conversation, message)
    messages.update_delivery_status(transaction, conversation, message)
