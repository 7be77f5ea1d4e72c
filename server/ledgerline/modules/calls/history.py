"""Reads a user's calls."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true

from ledgerline.core.actor import Actor
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import legs, views
from ledgerline.modules.calls.changes import CallNotFoundError, lock_call
from ledgerline.modules.calls.models import Call, CallDirection, CallParticipant, SummaryBadge
from ledgerline.modules.calls.schemas import CallFilter, CallResponse

_IS_OWNER = Call.user_id == CallParticipant.user_id
_IS_OUTGOING = and_(_IS_OWNER, Call.direction != CallDirection.IN)
FILTER_CONDITIONS: dict[CallFilter, ColumnElement[bool]] = {
    CallFilter.ALL: true(),
    # MySQL uses no index for IS TRUE.
    CallFilter.MISSED: CallParticipant.is_missed == true(),
    CallFilter.INCOMING: ~_IS_OUTGOING,
    CallFilter.OUTGOING: _IS_OUTGOING,
    CallFilter.RECORDED: CallParticipant.is_listed_as_recorded == true(),
    CallFilter.RECEPTIONIST: and_(_IS_OWNER, Call.receptionist_answered_at.is_not(None)),
    CallFilter.TO_REVIEW: CallParticipant.summary_badge == SummaryBadge.DRAFT,
}


def get_call(transaction: Transaction, actor: Actor, call_id: UUID) -> Call:
    """Return a call that the actor took part in. Only `call.user_id` owns it."""
    call = transaction.session.get(Call, call_id)
    if call is None or call.find_participant(actor.user_id) is None:
        raise CallNotFoundError
    return call


def list_calls(
    transaction: Transaction, actor: Actor, page: PageRequest, *conditions: ColumnElement[bool]
) -> Page[CallResponse]:
    """List the actor's calls, newest first. `conditions` can use Call and CallParticipant."""
    id_page = fetch_page(
        transaction.session,
        select(CallParticipant)
        .join(Call)
        .where(CallParticipant.user_id == actor.user_id, *conditions),
        page,
        sort_columns=(CallParticipant.started_at, CallParticipant.call_id),
        descending=True,
        serialize=lambda participant: participant.call_id,
    )
    items = _build_responses(transaction, actor, id_page.items)
    return Page(items=items, next_cursor=id_page.next_cursor)


def list_live_calls(transaction: Transaction, actor: Actor) -> list[CallResponse]:
    call_ids = {leg.call_id for leg in legs.list_live_legs(transaction, actor.user_id)}
    return _build_responses(transaction, actor, list(call_ids))


def count_unseen_calls(transaction: Transaction, actor: Actor) -> int:
    statement = select(func.count()).where(
        CallParticipant.user_id == actor.user_id, CallParticipant.is_unseen
    )
    return transaction.session.scalars(statement).one()


def mark_calls_seen(transaction: Transaction, actor: Actor, up_to: datetime | None) -> None:
    call_ids = transaction.session.scalars(
        select(CallParticipant.call_id)
        .where(
            CallParticipant.user_id == actor.user_id,
            CallParticipant.is_unseen,
            CallParticipant.started_at <= (up_to or transaction.now),
        )
        .order_by(CallParticipant.call_id)
    ).all()
    for call_id in call_ids:
        call = lock_call(transaction, call_id)
        views.get_participant(call, actor.user_id).is_unseen = False
        views.publish_call(transaction, call)


def _build_responses(
    transaction: Transaction, actor: Actor, call_ids: list[UUID]
) -> list[CallResponse]:
    statement = select(Call).where(Call.id.in_(call_ids))
    calls = {call.id: call for call in transaction.session.scalars(statement)}
    return [views.build_response(calls[call_id], actor.user_id) for call_id in call_ids]
