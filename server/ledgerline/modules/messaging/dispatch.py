"""The only path from a queued message to a provider.

An attempt is committed as `sending` before the provider call and is never claimed again, so a
crash can leave its outcome unknown but cannot send it twice.
"""

from collections.abc import Collection, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import select

from ledgerline.core.jobs import enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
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


def dispatch_conversations(runtime: Runtime, conversation_ids: Collection[UUID]) -> None:
    """Send each conversation's queued attempts one at a time, oldest first.

    The conversations advance together: a round claims one attempt in each and submits them at once.
    """
    while conversation_ids:
        with runtime.begin() as transaction:
            attempts = _claim_next_attempts(transaction, conversation_ids)
            if not attempts:
                return
            submissions = _prepare_submissions(runtime, transaction, attempts)
        with ThreadPoolExecutor(max_workers=len(attempts)) as executor:
            submit_attempt = partial(_submit_attempt, runtime)
            list(executor.map(submit_attempt, submissions, submissions.values()))
        with runtime.begin() as transaction:
            reports.record_submissions(transaction, submissions.keys())
        # After that commit, so that it finds every attempt that another worker left to this one.
        conversation_ids = _filter_queued(runtime, [each.conversation_id for each in attempts])


def _claim_next_attempts(
    transaction: Transaction, conversation_ids: Collection[UUID]
) -> dict[DeliveryAttempt, Conversation]:
    locked_conversations = conversations.lock_conversations(transaction, conversation_ids)
    open_attempts = transaction.session.scalars(
        select(DeliveryAttempt)
        .where(
            DeliveryAttempt.conversation_id.in_(conversation_ids),
            DeliveryAttempt.status.in_([AttemptStatus.QUEUED, AttemptStatus.SENDING]),
        )
        .order_by(DeliveryAttempt.created_at, DeliveryAttempt.attempt_index)
    ).all()
    claimed_attempts = {}
    for conversation in locked_conversations:
        candidates = [each for each in open_attempts if each.conversation_id == conversation.id]
        if attempt := _claim_next_attempt(transaction, conversation, candidates):
            claimed_attempts[attempt] = conversation
    return claimed_attempts


def _claim_next_attempt(
    transaction: Transaction, conversation: Conversation, open_attempts: Sequence[DeliveryAttempt]
) -> DeliveryAttempt | None:
    if not conversation.can_be_messaged:
        outbound.cancel_unsent_messages(transaction, conversation)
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


def _prepare_submissions(
    runtime: Runtime, transaction: Transaction, attempts: Mapping[DeliveryAttempt, Conversation]
) -> dict[UUID, Submission]:
    """Return the submissions by attempt id, and fail each attempt that cannot have one."""
    statement = select(Message).where(Message.id.in_([each.message_id for each in attempts]))
    messages_by_id = {message.id: message for message in transaction.session.scalars(statement)}
    accounts.preload_users(transaction, {each.owner_id for each in attempts.values()})
    submissions = {}
    for attempt, conversation in attempts.items():
        message = messages_by_id[attempt.message_id]
        if not chat_window.is_message_allowed(transaction, conversation, message, transaction.now):
            _fail_attempt(transaction, attempt.id, StatusReason.WINDOW_CLOSED)
        elif submission := prepare_submission(runtime, transaction, conversation, message, attempt):
            submissions[attempt.id] = submission
        else:
            _fail_attempt(transaction, attempt.id, StatusReason.NOT_CONNECTED)
    return submissions


def _filter_queued(runtime: Runtime, conversation_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `conversation_ids` that have a queued attempt."""
    statement = select(DeliveryAttempt.conversation_id).where(
        DeliveryAttempt.conversation_id.in_(conversation_ids),
        DeliveryAttempt.status == AttemptStatus.QUEUED,
    )
    with runtime.read() as transaction:
        return set(transaction.session.scalars(statement))


def _submit_attempt(runtime: Runtime, attempt_id: UUID, submission: Submission) -> None:
    """Call the provider, and record the outcome unless it is to come in a report."""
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
    if failure_reason:
        with runtime.begin() as transaction:
            _fail_attempt(transaction, attempt_id, failure_reason)
    elif carrier_message_id:
        with runtime.begin() as transaction:
            reports.record_carrier_acceptance(transaction, attempt_id, carrier_message_id)


def _fail_attempt(transaction: Transaction, attempt_id: UUID, reason: StatusReason) -> None:
    reports.record_attempt_status(transaction, attempt_id, AttemptStatus.FAILED, reason)
