"""The only path from a queued message to a provider.

An attempt is committed as `sending` before the provider call and is never claimed again, so a
crash can leave its outcome unknown but cannot send it twice.
"""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from ledgerline.core.jobs import enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.messaging import chat_window, conversations, outbound, reports
from ledgerline.modules.messaging.models import (
    AttemptStatus,
    Conversation,
    DeliveryAttempt,
    Message,
    StatusReason,
)
from ledgerline.modules.messaging.submissions import Submission, prepare_submission
from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.submission import MessageRejectedError

# Longer than any provider's timeout, and shorter than the dispatch job's lease.
MAX_SENDING_DURATION = timedelta(seconds=45)

logger = structlog.get_logger()


def dispatch_conversation(runtime: Runtime, conversation_id: UUID) -> None:
    """Send the conversation's queued attempts one at a time, oldest first."""
    while True:
        with runtime.begin() as transaction:
            conversation = conversations.lock_conversation(transaction, conversation_id)
            attempt = _claim_next_attempt(transaction, conversation)
            if attempt is None:
                return
            message = transaction.session.get_one(Message, attempt.message_id)
            if not chat_window.is_message_allowed(
                transaction, conversation, message, transaction.now
            ):
                _fail_attempt(transaction, attempt.id, StatusReason.WINDOW_CLOSED)
                continue
            submission = prepare_submission(runtime, transaction, conversation, message, attempt)
            if submission is None:
                _fail_attempt(transaction, attempt.id, StatusReason.NOT_CONNECTED)
                continue
        _submit_attempt(runtime, attempt.id, submission)


def _claim_next_attempt(
    transaction: Transaction, conversation: Conversation
) -> DeliveryAttempt | None:
    if not conversation.can_be_messaged:
        outbound.cancel_unsent_messages(transaction, conversation)
        return None
    in_conversation = select(DeliveryAttempt).filter_by(conversation_id=conversation.id).limit(1)
    attempt = transaction.session.scalar(
        in_conversation.where(DeliveryAttempt.status == AttemptStatus.QUEUED).order_by(
            DeliveryAttempt.created_at, DeliveryAttempt.attempt_index
        )
    )
    if attempt is None:
        return None
    attempt_in_flight = transaction.session.scalar(
        in_conversation.where(
            DeliveryAttempt.status == AttemptStatus.SENDING,
            DeliveryAttempt.started_at > transaction.now - MAX_SENDING_DURATION,
        )
    )
    if attempt_in_flight:
        # The worker that is sending it continues with the rest, which keeps them in order. This
        # job covers the case that the worker has crashed or could not store the outcome.
        run_at = transaction.now + MAX_SENDING_DURATION
        enqueue_job(transaction, outbound.DISPATCH_JOB, conversation.id, run_at=run_at)
        return None
    attempt.status, attempt.started_at = AttemptStatus.SENDING, transaction.now
    return attempt


def _submit_attempt(runtime: Runtime, attempt_id: UUID, submission: Submission) -> None:
    carrier_message_id = failure_reason = None
    try:
        carrier_message_id = submission()
    except UnknownOutcomeError as error:
        logger.warning("send_outcome_unknown", attempt_id=str(attempt_id), error=str(error))
    except ProviderError as error:
        logger.warning("send_failed", attempt_id=str(attempt_id), error=str(error))
        is_rejected = isinstance(error, MessageRejectedError)
        failure_reason = (
            StatusReason.CARRIER_REJECTED if is_rejected else StatusReason.GATEWAY_UNAVAILABLE
        )
    with runtime.begin() as transaction:
        if failure_reason:
            _fail_attempt(transaction, attempt_id, failure_reason)
        elif carrier_message_id:
            reports.record_carrier_acceptance(transaction, attempt_id, carrier_message_id)
        else:
            reports.record_attempt_status(transaction, attempt_id, AttemptStatus.SUBMITTED)


def _fail_attempt(transaction: Transaction, attempt_id: UUID, reason: StatusReason) -> None:
    reports.record_attempt_status(transaction, attempt_id, AttemptStatus.FAILED, reason)
