"""Sends scheduled messages when they are due, in batches, because many share one send time."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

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
            has_more = _queue_earliest_messages(transaction, conversation_ids, message_ids)
    # Even if nothing was queued, since an earlier run of the job may have crashed here.
    dispatch.dispatch_conversations(runtime, conversation_ids)


def _queue_earliest_messages(
    transaction: Transaction, conversation_ids: set[UUID], message_ids: Sequence[UUID]
) -> bool:
    """Queue one message per conversation, because `transaction.now` becomes its sort key.

    Return whether due messages remain.
    """
    locked_conversations = conversations.lock_conversations(transaction, conversation_ids)
    due_messages = transaction.session.scalars(
        select(Message)
        .where(
            Message.id.in_(message_ids),
            Message.status == MessageStatus.SCHEDULED,
            Message.occurred_at <= transaction.now,
        )
        .order_by(Message.occurred_at)
    ).all()
    accounts.preload_users(transaction, {each.owner_id for each in locked_conversations})
    earliest = {message.conversation_id: message for message in reversed(due_messages)}
    outbound.queue_due_messages(
        transaction,
        [(each, earliest[each.id]) for each in locked_conversations if each.id in earliest],
    )
    return len(due_messages) > len(earliest)
