"""A user's signed-in devices, each of which is a session."""

from uuid import UUID

from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import NotFoundError
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.auth import sessions
from ledgerline.modules.auth.models import UserSession
from ledgerline.modules.auth.schemas import DeviceResponse


def list_devices(transaction: Transaction, actor: Actor, page: PageRequest) -> Page[DeviceResponse]:
    return fetch_page(
        transaction.session,
        select(UserSession).where(
            UserSession.user_id == actor.user_id,
            sessions.build_valid_session_filter(transaction.now),
        ),
        page,
        sort_columns=(UserSession.created_at, UserSession.id),
        descending=True,
        serialize=lambda session: DeviceResponse(
            id=session.id,
            name=session.device_name,
            signed_in_at=session.created_at,
            is_current=session.id == actor.session_id,
        ),
    )


def revoke_device(transaction: Transaction, actor: Actor, session_id: UUID) -> None:
    session = transaction.session.get(UserSession, session_id)
    if session is None or session.user_id != actor.user_id:
        raise NotFoundError("This device was not found.")
    sessions.revoke_sessions(transaction, accounts.get_user(transaction, actor.user_id), session_id)
