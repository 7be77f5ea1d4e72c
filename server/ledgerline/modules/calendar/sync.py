"""Connects a feed and keeps its stored occurrences current."""

import hashlib
from datetime import datetime, timedelta
from urllib.parse import urlsplit
from uuid import UUID, uuid5

from cryptography.fernet import InvalidToken
from pydantic_core import to_json
from sqlalchemy import delete, insert

from ledgerline.core.encryption import decrypt_secret, encrypt_secret
from ledgerline.core.errors import InvalidInputError
from ledgerline.core.jobs import JobType
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.calendar.feed import FeedContent, read_feed
from ledgerline.modules.calendar.models import CalendarConnection, CalendarEvent
from ledgerline.modules.calendar.schemas import CalendarChangedEvent, Period
from ledgerline.providers.calendar.protocol import CalendarFeedError

REFRESH_JOB = JobType("refresh_calendar")
REFRESH_INTERVAL = timedelta(minutes=15)
PAST_DURATION = timedelta(days=90)
FUTURE_DURATION = timedelta(days=365)


def get_known_period(synced_at: datetime) -> Period:
    """Counted from midnight, so that an unchanged feed gives the same occurrences all day."""
    midnight = synced_at.replace(hour=0, minute=0, second=0, microsecond=0)
    return Period(start=midnight - PAST_DURATION, end=midnight + FUTURE_DURATION)


def connect_calendar(runtime: Runtime, user_id: UUID, url: str) -> None:
    """Reads the feed first, so that a wrong `url` never replaces a working connection."""
    with runtime.read() as transaction:
        user = accounts.get_user(transaction, user_id)
    fetched_at = transaction.now
    try:
        content = _fetch_content(runtime, user, url, fetched_at)
    except CalendarFeedError as error:
        raise InvalidInputError("calendar_unreadable", str(error), field="url") from None
    with runtime.begin() as transaction:
        accounts.lock_user(transaction, user_id)
        _delete_connection(transaction, user_id)
        connection = transaction.insert(
            CalendarConnection(
                user_id=user_id,
                encrypted_url=encrypt_secret(transaction.settings, url),
                host=urlsplit(url).hostname,
                synced_at=fetched_at,
                next_refresh_at=fetched_at + REFRESH_INTERVAL,
            )
        )
        _store_content(transaction, connection, content)
        _publish_change(transaction, user)


def disconnect_calendar(transaction: Transaction, user_id: UUID) -> None:
    user = accounts.lock_user(transaction, user_id)
    _delete_connection(transaction, user_id)
    _publish_change(transaction, user)


def refresh_calendar(runtime: Runtime, user_id: UUID) -> None:
    """A failure is recorded on the connection, and the last good occurrences stay."""
    with runtime.read() as transaction:
        user = accounts.get_user(transaction, user_id)
        connection = transaction.session.get(CalendarConnection, user_id)
    if connection is None:
        return
    fetched_at, encrypted_url = transaction.now, connection.encrypted_url
    content, error_message = None, None
    try:
        url = decrypt_secret(runtime.settings, encrypted_url)
        content = _fetch_content(runtime, user, url, fetched_at)
    except CalendarFeedError as error:
        error_message = str(error)
    except InvalidToken:
        # SECRET_KEY has changed since the URL was stored.
        error_message = "Connect your calendar again."
    with runtime.begin() as transaction:
        connection = transaction.session.get(CalendarConnection, user_id, with_for_update=True)
        # During the fetch, the user may have changed the URL or a later refresh may have ended.
        if connection is None or connection.encrypted_url != encrypted_url:
            return
        if connection.synced_at > fetched_at:
            return
        previous_state = (connection.content_hash, connection.error_message)
        connection.error_message = error_message
        if content is not None:
            connection.synced_at = fetched_at
            _store_content(transaction, connection, content)
        if (connection.content_hash, connection.error_message) != previous_state:
            _publish_change(transaction, user)


def _fetch_content(runtime: Runtime, user: User, url: str, now: datetime) -> FeedContent:
    period = get_known_period(now)
    feed = runtime.providers.calendar_feeds.fetch_feed(url)
    return read_feed(feed, user.timezone, period.start, period.end)


def _store_content(
    transaction: Transaction, connection: CalendarConnection, content: FeedContent
) -> None:
    content_hash = hashlib.sha256(to_json(content)).hexdigest()
    if content_hash == connection.content_hash:
        return
    connection.content_hash = content_hash
    connection.skipped_event_count = content.skipped_event_count
    user_id = connection.user_id
    transaction.session.execute(delete(CalendarEvent).where(CalendarEvent.user_id == user_id))
    # An id comes from the content, so that it survives a refresh and exact duplicates collapse.
    occurrences = {uuid5(user_id, repr(item)): item for item in content.occurrences}
    if occurrences:
        transaction.connection.execute(
            insert(CalendarEvent),
            [{"id": key, "user_id": user_id, **vars(item)} for key, item in occurrences.items()],
        )


def _delete_connection(transaction: Transaction, user_id: UUID) -> None:
    transaction.session.execute(
        delete(CalendarConnection).where(CalendarConnection.user_id == user_id)
    )


def _publish_change(transaction: Transaction, user: User) -> None:
    transaction.publish(user.team_id, CalendarChangedEvent(user_id=user.id), audience=None)
