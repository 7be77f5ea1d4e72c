"""The part of a conversation that a reviewer sees around a flagged message."""

from sqlalchemy import select

from ledgerline.core.transaction import Transaction
from ledgerline.modules.flagging.models import FlaggedMessage
from ledgerline.modules.media import service as media
from ledgerline.modules.media.schemas import MediaResponse
from ledgerline.modules.messaging.models import Message, MessageDirection, MessageStatus
from ledgerline.modules.review.schemas import ContextMessageResponse

NEIGHBOR_COUNT = 3


def list_context(transaction: Transaction, flagged: FlaggedMessage) -> list[ContextMessageResponse]:
    message = transaction.session.get(Message, flagged.message_id)
    if message is None:
        attachments = media.list_attachments(transaction, [flagged.message_id])[flagged.message_id]
        return [
            ContextMessageResponse(
                id=flagged.message_id,
                is_inbound=flagged.is_inbound,
                is_flagged=True,
                body=flagged.body,
                attachments=[MediaResponse.model_validate(item) for item in attachments],
                occurred_at=flagged.created_at,
            )
        ]
    neighbors = select(Message).where(
        Message.conversation_id == message.conversation_id,
        Message.id != message.id,
        Message.status.not_in([MessageStatus.SCHEDULED, MessageStatus.CANCELED]),
    )
    earlier = neighbors.where(Message.occurred_at <= message.occurred_at)
    later = neighbors.where(Message.occurred_at > message.occurred_at)
    earlier_messages = transaction.session.scalars(
        earlier.order_by(Message.occurred_at.desc()).limit(NEIGHBOR_COUNT)
    ).all()
    later_messages = transaction.session.scalars(
        later.order_by(Message.occurred_at).limit(NEIGHBOR_COUNT)
    ).all()
    context_messages = sorted(
        [*earlier_messages, message, *later_messages],
        # An auto reply has the timestamp of the message that it answers.
        key=lambda each: (each.occurred_at, each.direction is MessageDirection.OUT),
    )
    return [
        ContextMessageResponse(
            id=each.id,
            is_inbound=each.direction is MessageDirection.IN,
            is_flagged=each is message,
            body=each.body,
            attachments=[MediaResponse.model_validate(item) for item in each.attachments],
            occurred_at=each.occurred_at,
        )
        for each in context_messages
    ]
