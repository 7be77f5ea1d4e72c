"""Derives what the advisor sees from a message's delivery attempts."""

from uuid import UUID

from ledgerline.modules.messaging.models import AttemptStatus, Message, MessageStatus
from ledgerline.modules.messaging.schemas import RecipientDelivery

_MESSAGE_STATUS_BY_ATTEMPT_STATUS = {
    AttemptStatus.QUEUED: MessageStatus.QUEUED,
    AttemptStatus.SENDING: MessageStatus.QUEUED,
    AttemptStatus.SUBMITTED: MessageStatus.QUEUED,
    AttemptStatus.SENT: MessageStatus.SENT,
    AttemptStatus.DELIVERED: MessageStatus.DELIVERED,
    AttemptStatus.FAILED: MessageStatus.FAILED,
    AttemptStatus.CANCELED: MessageStatus.CANCELED,
}
# A group message takes the first of these that any recipient has.
_STATUS_PRECEDENCE = (
    MessageStatus.FAILED,
    MessageStatus.QUEUED,
    MessageStatus.SENT,
    MessageStatus.DELIVERED,
    MessageStatus.CANCELED,
)


def get_recipient_deliveries(message: Message) -> list[RecipientDelivery]:
    """Return each recipient's latest attempt, or an earlier one that was delivered after all."""
    deliveries: dict[UUID, RecipientDelivery] = {}
    for attempt in message.attempts:
        previous = deliveries.get(attempt.contact_id)
        if previous is None or previous.status is not MessageStatus.DELIVERED:
            deliveries[attempt.contact_id] = RecipientDelivery(
                contact_id=attempt.contact_id,
                status=_MESSAGE_STATUS_BY_ATTEMPT_STATUS[attempt.status],
                status_reason=attempt.status_reason,
            )
    return list(deliveries.values())


def get_overall_delivery(message: Message) -> RecipientDelivery:
    return min(
        get_recipient_deliveries(message),
        key=lambda delivery: _STATUS_PRECEDENCE.index(delivery.status),
    )
