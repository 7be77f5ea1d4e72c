"""Gorush's `POST /api/push`, which forwards to APNs and FCM."""

import time
from collections.abc import Mapping
from datetime import timedelta

import httpx
from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.push.protocol import PushAlert, PushPlatform, PushTarget

TIMEOUT_SECONDS = 5
PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# The app creates this channel.
ANDROID_CHANNEL_ID = "default"


class GorushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GORUSH_")

    url: str
    ios_bundle_id: str


class GorushGateway:
    def __init__(self, settings: GorushSettings) -> None:
        self._bundle_id = settings.ios_bundle_id
        self._client = httpx.Client(base_url=settings.url, timeout=TIMEOUT_SECONDS)

    def send_alert(self, target: PushTarget, alert: PushAlert) -> None:
        fields: dict[str, object] = {"title": alert.title, "message": alert.body}
        # expo-notifications reads custom data from `body` on iOS, and from the top on Android.
        if target.platform is PushPlatform.IOS:
            fields |= {
                "topic": self._bundle_id,
                "push_type": "alert",
                "thread-id": alert.path,
                "data": {"body": {"path": alert.path}},
            }
        else:
            # No `topic` here: FCM would broadcast to the topic's subscribers.
            fields |= {
                "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID}},
                "data": {"path": alert.path},
            }
        self._post_notification(target, fields | {"sound": "default"})

    def send_voip_push(
        self, target: PushTarget, payload: Mapping[str, object], lifetime: timedelta
    ) -> None:
        lifetime_seconds = int(lifetime.total_seconds())
        # For FCM, Gorush encodes each value that is not a string as JSON.
        fields: dict[str, object] = {"data": dict(payload)}
        if target.platform is PushPlatform.IOS:
            fields |= {
                "topic": f"{self._bundle_id}.voip",
                "push_type": "voip",
                "expiration": int(time.time()) + lifetime_seconds,
            }
        else:
            fields |= {"android": {"priority": "high", "ttl": f"{lifetime_seconds}s"}}
        self._post_notification(target, fields)

    def _post_notification(self, target: PushTarget, fields: dict[str, object]) -> None:
        notification = {
            "tokens": [target.token],
            "platform": PLATFORM_CODES[target.platform],
            "priority": "high",
            **fields,
        }
        try:
            response = self._client.post("/api/push", json={"notifications": [notification]})
        except httpx.HTTPError as error:
            raise ProviderError(f"Gorush did not respond: {type(error).__name__}") from None
        if not response.is_success:
            raise ProviderError(f"Gorush responded with status_code={response.status_code}")
