"""The context manager for every change to a call: locks, presence, the event and the engine's plan.

Locks are taken in the order contact, call, users by id.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.errors import NotFoundError
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.calls import engine, legs, views
from ledgerline.modules.calls.models import Call


class CallNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This call was not found.")


@contextmanager
def change_call(
    runtime: Runtime, call_id: UUID, *, new_user_id: UUID | None = None, sends_plan: bool = True
) -> Iterator[tuple[Transaction, Call]]:
    """Yield the locked call; then publish it and send its plan, if the block changed it.

    `new_user_id` is a user whom the block may add to the call.
    """
    with runtime.begin() as transaction:
        call = lock_call(transaction, call_id)
        user_ids = [participant.user_id for participant in call.participants]
        lock_users(transaction, [*user_ids, new_user_id] if new_user_id else user_ids)
        views_before = [views.build_response(call, user_id) for user_id in user_ids]
        plan_before = engine.build_plan(call)
        yield transaction, call
        transaction.session.flush()
        is_changed = plan_before != engine.build_plan(call) or views_before != [
            views.build_response(call, participant.user_id) for participant in call.participants
        ]
        if is_changed:
            publish_change(transaction, call)
    if is_changed and sends_plan:
        engine.send_plan(runtime, engine.build_plan(call))


def lock_call(transaction: Transaction, call_id: UUID) -> Call:
    statement = select(Call.id).where(Call.id == call_id).with_for_update()
    if transaction.session.scalar(statement) is None:
        raise CallNotFoundError
    return transaction.session.get_one(Call, call_id, populate_existing=True)


def lock_users(transaction: Transaction, user_ids: Iterable[UUID]) -> None:
    for user_id in sorted(set(user_ids)):
        accounts.lock_user(transaction, user_id)


def publish_change(transaction: Transaction, call: Call) -> None:
    """Presence is derived from the legs at every change, so it cannot outlast a call."""
    views.publish_call(transaction, call)
    for participant in call.participants:
        user = participant.user
        is_on_call = any(leg.is_answered for leg in legs.list_live_legs(transaction, user.id))
        if user.is_on_call != is_on_call:
            user.is_on_call = is_on_call
            accounts.publish_user(transaction, user)
