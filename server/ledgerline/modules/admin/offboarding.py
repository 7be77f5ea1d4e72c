"""Everything that deactivating a user ends or reassigns."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import numbers
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.admin.reassignment import reassign_clients
from ledgerline.modules.auth import sessions
from ledgerline.modules.automations.models import AutomationRule
from ledgerline.modules.receptionist.messages import reassign_unhandled_messages

REASSIGN_LATE_CLIENTS_JOB = JobType("admin.reassign_late_clients", lease=timedelta(minutes=5))
# Longer than any request that was in flight during the deactivation.
LATE_CLIENTS_DELAY = timedelta(minutes=1)


def offboard_user(transaction: Transaction, user: User, successor: User) -> None:
    """The caller holds the locks on both users."""
    reassign_clients(transaction, user, successor)
    reassign_unhandled_messages(transaction, user, successor)
    # Turned off, so that they stay paused if the user is reactivated.
    transaction.session.execute(
        update(AutomationRule)
        .filter_by(owner_id=user.id)
        .values(enabled_at=None, version=AutomationRule.version + 1)
    )
    numbers.forward_numbers(transaction, user, successor)
    user.deactivated_at = transaction.now
    user.successor_id = successor.id
    sessions.revoke_sessions(transaction, user)
    accounts.publish_user(transaction, user)
    run_at = transaction.now + LATE_CLIENTS_DELAY
    enqueue_job(transaction, REASSIGN_LATE_CLIENTS_JOB, user.id, run_at=run_at)


def reassign_late_clients(transaction: Transaction, user_id: UUID) -> None:
    """Reassign the contacts and messages that a concurrent text, call or import created."""
    user = successor = accounts.lock_user(transaction, user_id)
    while successor.successor_id:
        successor = accounts.lock_user(transaction, successor.successor_id)
    if successor is not user:
        reassign_clients(transaction, user, successor)
        reassign_unhandled_messages(transaction, user, successor)
