"""Sessions and their bearer tokens. A token names a session row, so revocation is immediate."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, select, update

from ledgerline.core.actor import Actor
from ledgerline.core.encryption import derive_key
from ledgerline.core.errors import UnauthorizedError
from ledgerline.core.settings import Settings
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import Role, User
from ledgerline.modules.accounts.schemas import UserResponse
from ledgerline.modules.auth.models import UserSession
from ledgerline.modules.auth.schemas import SessionRevokedEvent, SignInResponse

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


def build_valid_session_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return and_(UserSession.revoked_at.is_(None), UserSession.expires_at > now)


_SELECT_ACTOR = (
    select(User.id, User.team_id, User.role)
    .join(UserSession, UserSession.user_id == User.id)
    .where(
        UserSession.id == bindparam("session_id"),
        build_valid_session_filter(bindparam("now")),
        User.deactivated_at.is_(None),
    )
)


def create_session(transaction: Transaction, user: User, device_name: str | None) -> SignInResponse:
    session = transaction.insert(
        UserSession(
            user_id=user.id,
            device_name=device_name,
            created_at=transaction.now,
            expires_at=transaction.now + SESSION_LIFETIME,
        )
    )
    claims = {"sub": str(user.id), "sid": str(session.id)}
    token = jwt.encode(claims, _get_signing_key(transaction.settings), TOKEN_ALGORITHM)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


def authenticate_token(transaction: Transaction, token: str) -> Actor:
    session_id = _decode_session_id(token, _get_signing_key(transaction.settings))
    return authenticate_session(transaction, session_id)


def authenticate_session(transaction: Transaction, session_id: UUID) -> Actor:
    parameters = {"session_id": session_id, "now": transaction.now}
    row = transaction.connection.execute(_SELECT_ACTOR, parameters).first()
    if row is None:
        raise UnauthorizedError
    return Actor(row.id, row.team_id, session_id, is_admin=row.role is Role.ADMIN)


def revoke_sessions(transaction: Transaction, user: User, session_id: UUID | None = None) -> None:
    """Revoke the session `session_id`, or all of the user's, and close their sockets."""
    statement = update(UserSession).where(
        UserSession.user_id == user.id, UserSession.revoked_at.is_(None)
    )
    if session_id is not None:
        statement = statement.where(UserSession.id == session_id)
    transaction.session.execute(statement.values(revoked_at=transaction.now))
    transaction.publish(user.team_id, SessionRevokedEvent(), audience=[user.id])


# Only the signature check is cached. The session's row is read on every request.
@lru_cache(maxsize=10_000)
def _decode_session_id(token: str, signing_key: bytes) -> UUID:
    try:
        return UUID(jwt.decode(token, signing_key, [TOKEN_ALGORITHM])["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error


def _get_signing_key(settings: Settings) -> bytes:
    return derive_key(settings, "session-tokens")
