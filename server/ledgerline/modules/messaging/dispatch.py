"""The only path from a queued message to a provider.

An attempt is committed as `sending` before the provider call and is never claimed again, so a
crash can leave its outcome unknown but cannot send it twice.
"""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import select

from ledgerline.core.jobs import enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.messaging import cancellation, chat_window, conversations, outbound, reports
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


@dataclass(frozen=True)
class Claim:
    """`submission` is None if the attempt has already failed."""

    attempt_id: UUID
    conversation_id: UUID
    submission: Submission | None


def dispatch_conversation(runtime: Runtime, conversation_id: UUID) -> None:
    """Send the conversation's queued attempts one at a time, oldest first."""
    has_more = True
    while has_more:
        with runtime.begin() as transaction:
            # Empty if a reassignment has merged the conversation into another.
            locked_conversations = conversations.lock_conversations(transaction, [conversation_id])
            claims = claim_attempts(runtime, transaction, locked_conversations)
        has_more = submit_attempts(runtime, claims)


def claim_attempts(
    runtime: Runtime, transaction: Transaction, locked_conversations: Sequence[Conversation]
) -> list[Claim]:
    """Claim each conversation's next attempt, for `submit_attempts` after the commit."""
    open_attempts = transaction.session.scalars(
        select(DeliveryAttempt)
        .where(
            DeliveryAttempt.conversation_id.in_([each.id for each in locked_conversations]),
            DeliveryAttempt.status.in_([AttemptStatus.QUEUED, AttemptStatus.SENDING]),
        )
        .order_by(DeliveryAttempt.created_at, DeliveryAttempt.attempt_index)
    ).all()
    claims = []
    for conversation in locked_conversations:
        candidates = [each for each in open_attempts if each.conversation_id == conversation.id]
        if attempt := _claim_next_attempt(transaction, conversation, candidates):
            submission = _prepare_or_fail(runtime, transaction, conversation, attempt)
            claims.append(Claim(attempt.id, conversation.id, submission))
    return claims


def submit_attempts(runtime: Runtime, claims: Sequence[Claim]) -> bool:
    """Call the providers at once. Return whether these conversations have more to claim."""
    if not claims:
        return False
    with ThreadPoolExecutor(max_workers=len(claims)) as executor:
        list(executor.map(partial(_submit_attempt, runtime), claims))
    with runtime.begin() as transaction:
        reports.record_submissions(transaction, [claim.attempt_id for claim in claims])
    # After that commit, so that it finds every attempt that another worker left to this one.
    statement = select(DeliveryAttempt.id).where(
        DeliveryAttempt.conversation_id.in_([claim.conversation_id for claim in claims]),
        DeliveryAttempt.status == AttemptStatus.QUEUED,
    )
    with runtime.read() as transaction:
        return transaction.connection.scalar(statement.limit(1)) is not None


def _claim_next_attempt(
    transaction: Transaction, conversation: Conversation, open_attempts: Sequence[DeliveryAttempt]
) -> DeliveryAttempt | None:
    if not conversation.can_be_messaged:
        cancellation.cancel_unsent_messages(transaction, conversation)
        return None
    attempt = next((each for each in open_attempts if each.status is AttemptStatus.QUEUED), None)
    if attempt is None:
        return None
    has_attempt_in_flight = any(
        each.started_at and each.started_at > transaction.now - MAX_SENDING_DURATION
        for each in open_attempts
    )
    if has_attempt_in_flight:
        # The worker that is sending it continues with the rest, which keeps them in order. This
        # job covers the case that the worker has crashed or could not store the outcome.
        run_at = transaction.now + MAX_SENDING_DURATION
        enqueue_job(transaction, outbound.DISPATCH_JOB, conversation.id, run_at=run_at)
        return None
    attempt.status, attempt.started_at = AttemptStatus.SENDING, transaction.now
    return attempt


def _prepare_or_fail(
    runtime: Runtime, transaction: Transaction, conversation: Conversation, attempt: DeliveryAttempt
) -> Submission | None:
    message = transaction.session.get_one(Message, attempt.message_id)
    if not chat_window.is_message_allowed(transaction, conversation, message, transaction.now):
        _fail_attempt(transaction, attempt.id, StatusReason.WINDOW_CLOSED)
        return None
    submission = prepare_submission(runtime, transaction, conversation, message, attempt)
    if submission is None:
        _fail_attempt(transaction, attempt.id, StatusReason.NOT_CONNECTED)
    return submission


def _submit_attempt(runtime: Runtime, claim: Claim) -> None:
    """Call the provider, and record the outcome unless it is to come in a report."""
    if claim.submission is None:
        return
    attempt_id = claim.attempt_id
    carrier_message_id = failure_reason = None
    try:
        carrier_message_id = claim.submission()
    except UnknownOutcomeError as error:
        logger.warning("send_outcome_unknown", attempt_id=str(attempt_id), error=str(error))
    except ProviderError as error:
        logger.warning("send_failed", attempt_id=str(attempt_id), error=str(error))
        is_rejected = isinstance(error, MessageRejectedError)
        failure_reason = (
            StatusReason.CARRIER_REJECTED if is_rejected else StatusReason.GATEWAY_UNAVAILABLE
        )
    if failure_reason:
        with runtime.begin() as transaction:
            _fail_attempt(transaction, attempt_id, failure_reason)
    elif carrier_message_id:
        with runtime.begin() as transaction:
            reports.record_carrier_acceptance(transaction, attempt_id, carrier_message_id)


def _fail_attempt(transaction: Transaction, attempt_id: UUID, reason: StatusReason) -> None:
    reports.record_attempt_status(transaction, attempt_id, AttemptStatus.FAILED, reason)
