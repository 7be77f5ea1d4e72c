"""Tokens for URLs that a player or downloader opens without headers. They end with the session."""

from datetime import timedelta
from uuid import UUID

import jwt

from ledgerline.core.actor import Actor
from ledgerline.core.encryption import derive_key
from ledgerline.core.errors import NotFoundError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.auth.sessions import authenticate_session


def create_link_token(
    transaction: Transaction, actor: Actor, purpose: str, subject_id: UUID, lifetime: timedelta
) -> str:
    claims = {
        "sub": str(subject_id),
        "sid": str(actor.session_id),
        "exp": transaction.now + lifetime,
    }
    return jwt.encode(claims, derive_key(transaction.settings, purpose))


def verify_link_token(transaction: Transaction, purpose: str, token: str) -> tuple[Actor, UUID]:
    """Return the link's user, with their current role, and its `subject_id`."""
    key = derive_key(transaction.settings, purpose)
    try:
        claims = jwt.decode(token, key, ["HS256"], options={"verify_exp": False})
    except jwt.InvalidTokenError:
        raise NotFoundError("This link has expired.") from None
    if claims["exp"] < transaction.now.timestamp():
        raise NotFoundError("This link has expired.")
    return authenticate_session(transaction, UUID(claims["sid"])), UUID(claims["sub"])
