from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushTarget:
    platform: PushPlatform
    token: str


@dataclass(frozen=True)
class PushAlert:
    title: str
    body: str
    # The app's route that a tap opens, such as /conversations/<id>.
    path: str


class PushGateway(Protocol):
    """Both methods raise ProviderError unless the gateway accepted the push."""

    def send_alert(self, target: PushTarget, alert: PushAlert) -> None: ...

    def send_voip_push(
        self, target: PushTarget, payload: Mapping[str, object], lifetime: timedelta
    ) -> None:
        """Wake the app with `payload` and show nothing. It is dropped after `lifetime`."""
