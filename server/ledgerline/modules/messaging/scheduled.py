"""Sends scheduled messages when they are due, in batches, because many share one send time."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.jobs import enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.messaging import conversations, dispatch, outbound
from ledgerline.modules.messaging.models import Message, MessageStatus


def send_due_messages(runtime: Runtime, message_ids: Sequence[UUID]) -> None:
    """Skip a message that was canceled, or moved to a later time that has its own job."""
    with runtime.read() as transaction:
        statement = select(Message.conversation_id).where(Message.id.in_(message_ids))
        conversation_ids = set(transaction.session.scalars(statement))
    has_more = True
    while has_more:
        with runtime.begin() as transaction:
            locked_conversations = conversations.lock_conversations(transaction, conversation_ids)
            accounts.preload_users(transaction, {each.owner_id for each in locked_conversations})
            due_messages = _list_due_messages(transaction, message_ids)
            # One per conversation and transaction, because `transaction.now` becomes its sort key.
            earliest = {message.conversation_id: message for message in reversed(due_messages)}
            # If a reassignment just merged a conversation, this raises and the job is retried.
            locked_by_id = {each.id: each for each in locked_conversations}
            pairs = [(locked_by_id[each.conversation_id], each) for each in earliest.values()]
            outbound.queue_due_messages(transaction, pairs)
            # Also where nothing was due, since an earlier run of the job may have crashed.
            claims = dispatch.claim_attempts(runtime, transaction, locked_conversations)
            # A worker that is sending in such a conversation can finish before this commit.
            for conversation_id in earliest.keys() - {claim.conversation_id for claim in claims}:
                enqueue_job(transaction, outbound.DISPATCH_JOB, conversation_id)
        has_more = dispatch.submit_attempts(runtime, claims) or len(due_messages) > len(earliest)


def _list_due_messages(transaction: Transaction, message_ids: Sequence[UUID]) -> Sequence[Message]:
    statement = select(Message).where(
        Message.id.in_(message_ids),
        Message.status == MessageStatus.SCHEDULED,
        Message.occurred_at <= transaction.now,
    )
    return transaction.session.scalars(statement.order_by(Message.occurred_at)).all()
