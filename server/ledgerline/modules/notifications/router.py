from http import HTTPStatus

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.notifications import service
from ledgerline.modules.notifications.schemas import (
    NotificationPreferences,
    RegisterPushTokenRequest,
)

router = APIRouter(prefix="/me", tags=["notifications"])


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    runtime: CurrentRuntime, actor: CurrentActor, request: RegisterPushTokenRequest
) -> None:
    with runtime.begin() as transaction:
        service.register_push_token(transaction, actor, request)


@router.get("/notification-preferences")
def get_notification_preferences(
    runtime: CurrentRuntime, actor: CurrentActor
) -> NotificationPreferences:
    with runtime.read() as transaction:
        return service.get_preferences(transaction, actor.user_id)


@router.put("/notification-preferences")
def save_notification_preferences(
    runtime: CurrentRuntime, actor: CurrentActor, preferences: NotificationPreferences
) -> NotificationPreferences:
    with runtime.begin() as transaction:
        service.save_preferences(transaction, actor.user_id, preferences)
    return preferences
