"""The only path from a queued message to a provider.

An attempt is committed as `sending` before the provider call and is never claimed again, so a
crash can leave its outcome unknown but cannot send it twice.
"""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.messaging import conversations, outbound, reports
from ledgerline.modules.messaging.models import (
    AttemptStatus,
    DeliveryAttempt,
    Message,
    StatusReason,
)
from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.sms.protocol import OutboundText

# Longer than any provider's timeout, and shorter than the dispatch job's lease.
MAX_SENDING_DURATION = timedelta(seconds=45)

logger = structlog.get_logger()


def dispatch_conversation(runtime: Runtime, conversation_id: UUID) -> None:
    """Send the conversation's queued attempts one at a time, oldest first."""
    while True:
        with runtime.begin() as transaction:
            text = _claim_next_attempt(transaction, conversation_id)
        if text is None:
            return
        failure_reason = _call_provider(runtime, text)
        status = AttemptStatus.FAILED if failure_reason else AttemptStatus.SUBMITTED
        with runtime.begin() as transaction:
            reports.record_attempt_status(transaction, text.attempt_id, status, failure_reason)


def _claim_next_attempt(transaction: Transaction, conversation_id: UUID) -> OutboundText | None:
    conversation = conversations.lock_conversation(transaction, conversation_id)
    if not conversation.can_be_messaged:
        outbound.cancel_unsent_messages(transaction, conversation)
        return None
    in_conversation = select(DeliveryAttempt).filter_by(conversation_id=conversation_id).limit(1)
    attempt_in_flight = transaction.session.scalar(
        in_conversation.where(
            DeliveryAttempt.status == AttemptStatus.SENDING,
            DeliveryAttempt.started_at > transaction.now - MAX_SENDING_DURATION,
        )
    )
    if attempt_in_flight:
        # The worker that is sending it continues with the rest, which keeps them in order.
        return None
    attempt = transaction.session.scalar(
        in_conversation.where(DeliveryAttempt.status == AttemptStatus.QUEUED).order_by(
            DeliveryAttempt.created_at, DeliveryAttempt.attempt_index
        )
    )
    if attempt is None:
        return None
    attempt.status, attempt.started_at = AttemptStatus.SENDING, transaction.now
    owner = accounts.get_user(transaction, conversation.owner_id)
    recipient = next(
        contact for contact in conversation.contacts if contact.id == attempt.contact_id
    )
    message = transaction.session.get_one(Message, attempt.message_id)
    return OutboundText(attempt.id, owner.get_business_number(), recipient.phone, message.body)


def _call_provider(runtime: Runtime, text: OutboundText) -> StatusReason | None:
    """Return why `text` was certainly not sent, or None if a delivery report should follow."""
    if runtime.providers.sms is None:
        return StatusReason.NOT_CONNECTED
    try:
        runtime.providers.sms.send_text(text)
    except UnknownOutcomeError as error:
        logger.warning("send_outcome_unknown", attempt_id=str(text.attempt_id), error=str(error))
    except ProviderError as error:
        logger.warning("send_failed", attempt_id=str(text.attempt_id), error=str(error))
        return StatusReason.GATEWAY_UNAVAILABLE
    return None
