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
    return _create_app_link(transaction, actor, media, is_for_review=False)


def create_review_link(transaction: Transaction, admin: Actor, media: Media) -> MediaLinkResponse:
    """The caller authorizes and logs the read. The link works while the session is an admin's."""
    return _create_app_link(transaction, admin, media, is_for_review=True)


def create_client_link(transaction: Transaction, media: Media) -> str:
    """Return a URL, short enough for a text, that anyone who has it can open until it expires."""
    link = MediaLink(media_id=media.id, expires_at=transaction.now + CLIENT_LINK_LIFETIME)
    return _save_link(transaction, link)


def find_linked_media(transaction: Transaction, token: str) -> Media | None:
    link = transaction.session.get(MediaLink, _hash_token(token))
    if link is None or link.expires_at <= transaction.now:
        return None
    if link.session_id is None:
        return transaction.session.get(Media, link.media_id)
    try:
        actor = authenticate_session(transaction, link.session_id)
        if link.is_for_review:
            return transaction.session.get(Media, link.media_id) if actor.is_admin else None
        return get_readable_media(transaction, actor, link.media_id)
    except (UnauthorizedError, NotFoundError):
        return None


def _create_app_link(
    transaction: Transaction, actor: Actor, media: Media, *, is_for_review: bool
) -> MediaLinkResponse:
    link = MediaLink(
        media_id=media.id,
        session_id=actor.session_id,
        is_for_review=is_for_review,
        expires_at=transaction.now + SESSION_LINK_LIFETIME,
    )
    url = _save_link(transaction, link)
    return MediaLinkResponse(
        url=url,
        thumbnail_url=f"{url}?thumbnail=true" if media.thumbnail_size_bytes else None,
        expires_at=link.expires_at,
    )


def _save_link(transaction: Transaction, link: MediaLink) -> str:
    """Give `link` a new token, and return its URL."""
    # Hexadecimal, because phones leave a trailing "-" or "_" out of a detected link.
    token = secrets.token_hex(TOKEN_SIZE_BYTES)
    link.token_hash = _hash_token(token)
    transaction.insert(link)
    return f"{transaction.settings.public_url}/files/{token}"


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
