"""Queuing outbound messages: at once, at a scheduled time or again. `dispatch` sends them."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.messaging import (
    archiving,
    attachments,
    cancellation,
    chat_window,
    conversations,
    delivery_state,
    messages,
    validation,
)
from ledgerline.modules.messaging.models import (
    AttemptStatus,
    Conversation,
    DeliveryAttempt,
    Message,
    MessageDirection,
    MessageKind,
    MessageStatus,
    StatusReason,
)
from ledgerline.modules.messaging.schemas import EditScheduledMessageRequest, SendMessageRequest

DISPATCH_JOB = JobType("dispatch_conversation")
# A batch is also the number of provider calls at once, whose outcomes a crash leaves unknown.
SEND_SCHEDULED_JOB = JobType("send_scheduled_message", batch_size=20)


def send_message(
    transaction: Transaction, actor: Actor, conversation_id: UUID, request: SendMessageRequest
) -> Message:
    conversation = conversations.lock_own_conversation(transaction, actor, conversation_id)
    if is_repeated_write(transaction, request.id, actor.user_id, conversation_id, request):
        return transaction.session.get_one(Message, request.id)
    validation.check_group_size(conversation)
    message = add_outbound_message(
        transaction,
        conversation,
        validation.prepare_body(
            transaction, conversation, request.body, has_attachments=bool(request.media_ids)
        ),
        message_id=request.id,
        media_ids=request.media_ids,
        template_id=request.template_id,
        scheduled_for=request.scheduled_for,
        cancels_on_reply=request.cancels_on_reply,
    )
    if message.status is not MessageStatus.CANCELED:
        chat_window.check_window(transaction, conversation, message)
    has_missed_reply = (
        "last_inbound_at" in request.model_fields_set
        and request.last_inbound_at != conversation.last_inbound_at
    )
    if has_missed_reply:
        cancellation.cancel_on_reply(transaction, conversation, [message])
    return message


def add_outbound_message(
    transaction: Transaction,
    conversation: Conversation,
    body: str,
    *,
    kind: MessageKind = MessageKind.TEXT,
    message_id: UUID | None = None,
    media_ids: Sequence[UUID] = (),
    template_id: UUID | None = None,
    scheduled_for: datetime | None = None,
    cancels_on_reply: bool = False,
) -> Message:
    """Queue or schedule a message in the locked `conversation`. Every origin calls this.

    Without consent the message is stored as canceled, so that its author sees what happened.
    """
    message = Message(
        id=message_id or uuid4(),
        conversation_id=conversation.id,
        direction=MessageDirection.OUT,
        author_id=conversation.owner_id,
        body=body,
        kind=kind,
        status=MessageStatus.SCHEDULED,
        template_id=template_id,
        cancels_on_reply=cancels_on_reply,
        occurred_at=transaction.now,
        attempts=[],
    )
    attachments.attach_to_message(transaction, transaction.insert(message), media_ids)
    if not conversation.can_be_messaged:
        cancellation.mark_canceled(transaction, message, StatusReason.OPTED_OUT)
    elif scheduled_for:
        _schedule_message(transaction, message, scheduled_for)
    else:
        _queue_message(transaction, conversation, message)
        enqueue_job(transaction, DISPATCH_JOB, conversation.id)
    if conversation.last_message_at is None:
        messages.set_last_message(transaction, conversation, message)
    messages.publish_new_message(transaction, conversation, message)
    conversations.publish_with_next_send_times(transaction, [conversation])
    return message


def edit_scheduled_message(
    transaction: Transaction, actor: Actor, message_id: UUID, request: EditScheduledMessageRequest
) -> Message:
    conversation, message = messages.lock_own_message(transaction, actor, message_id)
    validation.require_scheduled(message)
    message.body = validation.prepare_body(
        transaction, conversation, request.body, has_attachments=bool(message.attachments)
    )
    message.cancels_on_reply = request.cancels_on_reply
    if request.scheduled_for != message.scheduled_for:
        _schedule_message(transaction, message, request.scheduled_for)
    chat_window.check_window(transaction, conversation, message)
    messages.publish_message_change(transaction, conversation, message)
    conversations.publish_with_next_send_times(transaction, [conversation])
    return message


def queue_due_messages(
    transaction: Transaction, due_messages: Sequence[tuple[Conversation, Message]]
) -> None:
    """Queue one scheduled message in each locked conversation. The caller dispatches them."""
    # One flush at the end groups the statements of all messages.
    with transaction.session.no_autoflush:
        for conversation, message in due_messages:
            if conversation.can_be_messaged:
                _queue_message(transaction, conversation, message)
            else:
                cancellation.mark_canceled(transaction, message, StatusReason.OPTED_OUT)
            messages.publish_message_change(transaction, conversation, message)
    conversations.publish_with_next_send_times(
        transaction, [conversation for conversation, _ in due_messages]
    )


def retry_message(
    transaction: Transaction, actor: Actor, message_id: UUID, retry_id: UUID
) -> Message:
    """Add an attempt for each recipient whose last one failed."""
    conversation, message = messages.lock_own_message(transaction, actor, message_id)
    is_repeat = is_repeated_write(transaction, retry_id, actor.user_id, message_id)
    if is_repeat or message.status is not MessageStatus.FAILED:
        return message
    if not conversation.can_be_messaged:
        raise ConflictError("contact_opted_out", "Contact opted out.")
    chat_window.check_window(transaction, conversation, message)
    failed_contact_ids = [
        delivery.contact_id
        for delivery in delivery_state.get_recipient_deliveries(message)
        if delivery.status is MessageStatus.FAILED
    ]
    _add_attempts(transaction, message, failed_contact_ids)
    enqueue_job(transaction, DISPATCH_JOB, conversation.id)
    messages.update_delivery_status(transaction, conversation, message)
    return message


def _schedule_message(transaction: Transaction, message: Message, send_time: datetime) -> None:
    validation.check_send_time(send_time, transaction.now)
    message.scheduled_for = message.occurred_at = send_time.astimezone(transaction.now.tzinfo)
    enqueue_job(transaction, SEND_SCHEDULED_JOB, message.id, run_at=send_time)


def _queue_message(transaction: Transaction, conversation: Conversation, message: Message) -> None:
    message.status = MessageStatus.QUEUED
    message.occurred_at = transaction.now
    _add_attempts(transaction, message, conversation.participant_contact_ids)
    archiving.archive_message(transaction, conversation, message)
    messages.set_last_message(transaction, conversation, message)
    if message.kind is not MessageKind.AUTO_REPLY:
        for contact in conversation.contacts:
            contacts.record_contact_time(transaction, contact)


def _add_attempts(transaction: Transaction, message: Message, contact_ids: Iterable[UUID]) -> None:
    for contact_id in contact_ids:
        attempt = DeliveryAttempt(
            # With their ids set, the ORM inserts a batch's attempts in one statement.
            id=uuid4(),
            conversation_id=message.conversation_id,
            contact_id=contact_id,
            attempt_index=len(message.attempts),
            status=AttemptStatus.QUEUED,
            created_at=transaction.now,
        )
        message.attempts.append(attempt)
