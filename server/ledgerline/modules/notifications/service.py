"""Push notifications. Any module calls these in the transaction that causes the notification."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select

from ledgerline.core.actor import Actor
from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.auth.models import UserSession
from ledgerline.modules.auth.sessions import build_valid_session_filter
from ledgerline.modules.notifications.models import (
    NotificationKind,
    PendingPush,
    PushToken,
    PushType,
    StoredPreferences,
)
from ledgerline.modules.notifications.schemas import (
    NotificationPreferences,
    RegisterPushTokenRequest,
)
from ledgerline.providers.push.protocol import PushAlert

SEND_PUSH_JOB = JobType("send_push")

ALERT_LIFETIME = timedelta(hours=1)
VOIP_LIFETIME = timedelta(seconds=20)
# APNs and FCM refuse a payload above 4 KB.
MAX_TEXT_LENGTH = 200

DEFAULT_BODIES = {
    NotificationKind.CLIENT_MESSAGE: "New message",
    NotificationKind.DIRECT_MESSAGE: "New direct message",
    NotificationKind.MENTION: "You were mentioned",
    NotificationKind.MISSED_CALL: "Missed call",
    NotificationKind.RECEPTIONIST_MESSAGE: "Left a message with the receptionist",
    NotificationKind.SUMMARY_READY: "Call summary ready to review",
}

SELECT_VALID_PUSH_TOKENS = (
    select(PushToken).join(UserSession).where(build_valid_session_filter(bindparam("now")))
)
_SELECT_USER_TOKEN_IDS = SELECT_VALID_PUSH_TOKENS.with_only_columns(PushToken.id).where(
    UserSession.user_id == bindparam("user_id"), PushToken.type == bindparam("push_type")
)


def notify_user(
    transaction: Transaction,
    user_id: UUID,
    kind: NotificationKind,
    *,
    title: str,
    path: str,
    message_text: str | None = None,
) -> None:
    """Notify each of the user's devices after the commit, unless they muted `kind`.

    `title` names the sender, chat or caller. `path` is the app's route that a tap opens.
    `message_text` leaves the server only for a user who turned message text on.
    """
    token_ids = _list_token_ids(transaction, user_id, PushType.ALERT)
    if not token_ids:
        return
    preferences = get_preferences(transaction, user_id)
    if kind in preferences.muted_kinds:
        return
    body = message_text if preferences.shows_message_text and message_text else DEFAULT_BODIES[kind]
    alert = PushAlert(title[:MAX_TEXT_LENGTH], body[:MAX_TEXT_LENGTH], path)
    _enqueue_pushes(transaction, token_ids, asdict(alert), ALERT_LIFETIME)


def send_voip_push(transaction: Transaction, user_id: UUID, payload: Mapping[str, object]) -> None:
    """Wake the user's devices for a call with `payload`, which holds JSON values only."""
    token_ids = _list_token_ids(transaction, user_id, PushType.VOIP)
    _enqueue_pushes(transaction, token_ids, payload, VOIP_LIFETIME)


def register_push_token(
    transaction: Transaction, actor: Actor, request: RegisterPushTokenRequest
) -> None:
    """Also takes the token from any earlier session, whose user no longer holds the device."""
    transaction.session.execute(
        delete(PushToken).where(
            PushToken.type == request.type,
            or_(PushToken.session_id == actor.session_id, PushToken.token == request.token),
        )
    )
    transaction.insert(PushToken(session_id=actor.session_id, **request.model_dump(by_alias=False)))


def get_preferences(transaction: Transaction, user_id: UUID) -> NotificationPreferences:
    stored_preferences = transaction.session.get(StoredPreferences, user_id)
    if stored_preferences is None:
        return NotificationPreferences(muted_kinds=[], shows_message_text=False)
    return NotificationPreferences.model_validate(stored_preferences)


def save_preferences(
    transaction: Transaction, user_id: UUID, preferences: NotificationPreferences
) -> None:
    transaction.session.merge(
        StoredPreferences(user_id=user_id, **preferences.model_dump(by_alias=False))
    )


def _list_token_ids(transaction: Transaction, user_id: UUID, push_type: PushType) -> Sequence[UUID]:
    parameters = {"user_id": user_id, "push_type": push_type, "now": transaction.now}
    return transaction.connection.scalars(_SELECT_USER_TOKEN_IDS, parameters).all()


def _enqueue_pushes(
    transaction: Transaction,
    token_ids: Sequence[UUID],
    payload: Mapping[str, object],
    lifetime: timedelta,
) -> None:
    for token_id in token_ids:
        push = PendingPush(
            push_token_id=token_id,
            payload=dict(payload),
            expires_at=transaction.now + lifetime,
        )
        enqueue_job(transaction, SEND_PUSH_JOB, transaction.insert(push).id)
