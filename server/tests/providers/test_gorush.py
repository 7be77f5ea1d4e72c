import json
from datetime import timedelta

import pytest

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.push.gorush import GorushGateway, GorushSettings
from ledgerline.providers.push.protocol import PushAlert, PushPlatform, PushTarget

IPHONE = PushTarget(PushPlatform.IOS, "apns-token")
ANDROID_PHONE = PushTarget(PushPlatform.ANDROID, "fcm-token")
ALERT = PushAlert("Margaret Okafor", "New message", "/conversations/1")
CALL_PAYLOAD = {"incomingCall": {"serverCallId": "1"}}


@pytest.fixture
def push_route(respx_mock):
    return respx_mock.post("http://127.0.0.1:8088/api/push").respond(json={"success": "ok"})


@pytest.fixture
def gateway(push_route):
    return GorushGateway(GorushSettings(url="http://127.0.0.1:8088", ios_bundle_id="com.example"))


def get_notification(push_route):
    [notification] = json.loads(push_route.calls.last.request.content)["notifications"]
    return notification


def test_ios_alert_nests_its_path_under_body(gateway, push_route):
    gateway.send_alert(IPHONE, ALERT)

    assert get_notification(push_route)["data"] == {"body": {"path": ALERT.path}}


def test_android_alert_is_addressed_to_the_token_and_no_topic(gateway, push_route):
    gateway.send_alert(ANDROID_PHONE, ALERT)

    notification = get_notification(push_route)
    assert (notification["tokens"], notification.get("topic")) == (["fcm-token"], None)


def test_ios_voip_push_uses_the_voip_topic(gateway, push_route):
    gateway.send_voip_push(IPHONE, CALL_PAYLOAD, timedelta(seconds=20))

    notification = get_notification(push_route)
    assert (notification["topic"], notification["push_type"]) == ("com.example.voip", "voip")


def test_android_voip_push_is_a_data_message_that_expires(gateway, push_route):
    gateway.send_voip_push(ANDROID_PHONE, CALL_PAYLOAD, timedelta(seconds=20))

    assert get_notification(push_route) == {
        "tokens": ["fcm-token"],
        "platform": 2,
        "priority": "high",
        "data": CALL_PAYLOAD,
        "android": {"priority": "high", "ttl": "20s"},
    }


def test_error_status_is_a_provider_error(gateway, push_route):
    push_route.respond(503)

    with pytest.raises(ProviderError, match="503"):
        gateway.send_alert(IPHONE, ALERT)
