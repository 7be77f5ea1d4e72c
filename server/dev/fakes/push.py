from collections.abc import Mapping
from datetime import timedelta

from dev.fakes.store import FakeStore
from ledgerline.core.schemas import ApiModel
from ledgerline.providers.push.protocol import PushAlert, PushTarget


class SentAlert(ApiModel):
    token: str
    title: str
    body: str
    path: str


class SentVoipPush(ApiModel):
    token: str
    payload: dict[str, object]


class FakePushGateway:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def send_alert(self, target: PushTarget, alert: PushAlert) -> None:
        sent = SentAlert(token=target.token, title=alert.title, body=alert.body, path=alert.path)
        self._store.append_item("push-alerts", sent)

    def send_voip_push(
        self, target: PushTarget, payload: Mapping[str, object], lifetime: timedelta
    ) -> None:
        sent = SentVoipPush(token=target.token, payload=dict(payload))
        self._store.append_item("voip-pushes", sent)

    def list_alerts(self) -> list[SentAlert]:
        return [SentAlert(**item) for item in self._store.list_items("push-alerts")]

    def list_voip_pushes(self) -> list[SentVoipPush]:
        return [SentVoipPush(**item) for item in self._store.list_items("voip-pushes")]
