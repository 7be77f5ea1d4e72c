"""Expiring links to one file each, for players that send no headers and for clients."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from ledgerline.core.actor import Actor
from ledgerline.core.errors import NotFoundError, UnauthorizedError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.auth.sessions import authenticate_session
from ledgerline.modules.media.models import Media, MediaLink
from ledgerline.modules.media.schemas import MediaLinkResponse
from ledgerline.modules.media.service import get_readable_media

SESSION_LINK_LIFETIME = timedelta(hours=6)
CLIENT_LINK_LIFETIME = timedelta(days=30)
TOKEN_SIZE_BYTES = 16


def create_session_link(
    transaction: Transaction, actor: Actor, media_id: UUID
) -> MediaLinkResponse:
    """The link stops working when the session ends or its user can no longer read the file."""
    media = get_readable_media(transaction, actor, media_id)
    url = _create_link(transaction, media, actor.session_id, SESSION_LINK_LIFETIME)
    return MediaLinkResponse(
        url=url,
        thumbnail_url=f"{url}?thumbnail=true" if media.thumbnail_size_bytes else None,
        expires_at=transaction.now + SESSION_LINK_LIFETIME,
    )


def create_client_link(transaction: Transaction, media: Media) -> str:
    """Return a URL, short enough for a text, that anyone who has it can open until it expires."""
    return _create_link(transaction, media, None, CLIENT_LINK_LIFETIME)


def find_linked_media(transaction: Transaction, token: str) -> Media | None:
    link = transaction.session.get(MediaLink, _hash_token(token))
    if link is None or link.expires_at <= transaction.now:
        return None
    if link.session_id is None:
        return transaction.session.get(Media, link.media_id)
    try:
        actor = authenticate_session(transaction, link.session_id)
        return get_readable_media(transaction, actor, link.media_id)
    except (UnauthorizedError, NotFoundError):
        return None


def _create_link(
    transaction: Transaction, media: Media, session_id: UUID | None, lifetime: timedelta
) -> str:
    # Hexadecimal, because phones leave a trailing "-" or "_" out of a detected link.
    token = secrets.token_hex(TOKEN_SIZE_BYTES)
    transaction.insert(
        MediaLink(
            token_hash=_hash_token(token),
            media_id=media.id,
            session_id=session_id,
            expires_at=transaction.now + lifetime,
        )
    )
    return f"{transaction.settings.public_url}/files/{token}"


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
