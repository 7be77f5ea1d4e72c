"""The real adapter and webhooks, against a local gateway."""

import base64
import hashlib
import hmac
import json
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.sample_media import PDF
from ledgerline.providers.chat_network.http import ChatNetworkSettings, HttpChatNetworkGateway
from tests.support.local_gateway import serve_gateway
from tests.support.media import upload_file
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    get_message,
    get_only_contact,
    list_messages,
    post_message,
    receive_text,
    schedule_message,
    send_message,
    start_conversation,
)
from tests.support.templates import create_template

SECRET = "chat-network-webhook-secret-32-chars"


class LocalNetwork:
    def __init__(self, advisor):
        self.advisor = advisor
        self.messages = []
        self.status_code = 202

    def handle_request(self, request):
        if (request.path, request.headers["Authorization"]) != ("/messages", "Bearer key"):
            return 401, ""
        self.messages.append(json.loads(request.body))
        return self.status_code, ""

    def post_webhook(self, name, payload, *, secret=SECRET, age_seconds=0):
        body = json.dumps(payload)
        timestamp = str(int(self.advisor.runtime.clock.time.timestamp()) - age_seconds)
        signature = hmac.new(secret.encode(), f"{timestamp}.{body}".encode(), hashlib.sha256)
        headers = {
            "X-Ledgerline-Timestamp": timestamp,
            "X-Ledgerline-Signature": signature.hexdigest(),
        }
        path = f"/webhooks/chat-network/{name}"
        return self.advisor.client.post(path, content=body, headers=headers)

    def deliver(self, text, **fields):
        payload = {
            "id": str(uuid4()),
            "businessNumber": self.advisor.user.business_number,
            "sender": {"phone": CLIENT_PHONE[1:], "chatNetworkId": "margaret.o"},
            "text": text,
        }
        return self.post_webhook("messages", payload | fields)

    def report(self, status):
        payload = {"attemptId": self.messages[-1]["attemptId"], "status": status}
        return self.post_webhook("reports", payload)


@pytest.fixture
def network(runtime, advisor):
    network = LocalNetwork(advisor)
    with serve_gateway(network.handle_request) as url:
        settings = ChatNetworkSettings(url=url, api_key="key", webhook_secret=SECRET)
        gateway = HttpChatNetworkGateway(settings)
        runtime.providers = replace(runtime.providers, chat_network=gateway)
        yield network


@pytest.fixture
def conversation(advisor, network):
    """Its window has just opened."""
    create_contact(advisor)
    network.deliver("Hello")
    return advisor.list_all("/conversations")[0]


@pytest.fixture
def approved_template(admin):
    return create_template(admin, "Hi {first_name}", scope="team", approvedName="greeting")


def test_inbound_message_records_the_senders_id(advisor, conversation):
    assert get_only_contact(advisor)["chatNetworkId"] == "margaret.o"


def test_each_channel_has_its_own_conversation(advisor, conversation):
    receive_text(advisor, "Hello")

    channels = {item["channel"] for item in advisor.list_all("/conversations")}
    assert channels == {"sms", "chat_network"}


def test_repeated_webhook_adds_one_message(advisor, conversation, network):
    network.deliver("Again", id="chat-1")
    network.deliver("Again", id="chat-1")

    assert len(list_messages(advisor, conversation)) == 2


def test_inbound_file_is_attached(advisor, conversation, network, clock):
    content = base64.b64encode(PDF).decode()
    clock.advance(seconds=1)

    network.deliver("", files=[{"fileName": "W-2.pdf", "contentType": "", "content": content}])

    [media] = list_messages(advisor, conversation)[0]["attachments"]
    assert (media["fileName"], media["sizeBytes"]) == ("W-2.pdf", len(PDF))


def test_stop_also_covers_sms(advisor, conversation, network):
    network.deliver("STOP")

    assert send_message(advisor, start_conversation(advisor))["status"] == "canceled"


def test_stop_from_a_new_number_covers_the_contact_with_that_id(advisor, conversation, network):
    network.deliver("STOP", sender={"phone": OTHER_CLIENT_PHONE, "chatNetworkId": "margaret.o"})

    assert send_message(advisor, conversation)["status"] == "canceled"


@pytest.mark.parametrize("options", [{"secret": "wrong"}, {"age_seconds": 301}], ids=str)
def test_forged_or_stale_webhook_is_refused(network, options):
    assert network.post_webhook("messages", {}, **options).status_code == 401


def test_malformed_webhook_names_the_field(network):
    assert network.deliver("Hello", sender={"phone": "1"}).json()["field"] == "sender.chatNetworkId"


def test_conversation_needs_a_chat_network_id(advisor):
    request = {"id": str(uuid4()), "phones": [CLIENT_PHONE], "channel": "chat_network"}

    assert advisor.post("/conversations", json=request).json()["code"] == "no_chat_network_id"


def test_free_text_goes_out_inside_the_window(advisor, conversation, network, clock, run_workers):
    clock.advance(hours=23, minutes=59)
    send_message(advisor, conversation, "Thanks 😀")

    run_workers()

    assert [(item["text"], item["template"]) for item in network.messages] == [("Thanks 😀", None)]


def test_gateway_can_download_an_attachment(advisor, client, conversation, network, run_workers):
    send_message(advisor, conversation, mediaIds=[upload_file(advisor)["id"]])
    run_workers()

    assert client.get(network.messages[0]["files"][0]["url"]).content == PDF


def test_late_sent_report_does_not_undo_delivery(advisor, conversation, network, run_workers):
    message = send_message(advisor, conversation)
    run_workers()

    network.report("delivered")
    network.report("sent")

    assert get_message(advisor, message)["status"] == "delivered"


@pytest.mark.parametrize(
    ("status_code", "expected_reason"),
    [(422, "carrier_rejected"), (503, "gateway_unavailable"), (504, None)],
)
def test_gateway_status_decides_the_outcome(
    advisor, conversation, network, run_workers, status_code, expected_reason
):
    network.status_code = status_code
    message = send_message(advisor, conversation)

    run_workers()

    assert get_message(advisor, message)["statusReason"] == expected_reason


def test_free_text_is_refused_outside_the_window(advisor, conversation, clock):
    clock.advance(hours=24)

    assert post_message(advisor, conversation).json()["code"] == "window_closed"


def test_free_text_cannot_be_scheduled_past_the_window(advisor, conversation, clock):
    send_time = (clock.time + timedelta(hours=25)).isoformat()

    response = post_message(advisor, conversation, scheduledFor=send_time)

    assert response.json()["code"] == "window_closed"


def test_free_text_cannot_be_postponed_past_the_window(advisor, conversation, clock):
    message = schedule_message(advisor, conversation)
    request = {"body": "Hello", "scheduledFor": (clock.time + timedelta(hours=25)).isoformat()}

    response = advisor.put(f"/messages/{message['id']}", json=request)

    assert response.json()["code"] == "window_closed"


def test_window_is_checked_again_at_dispatch(advisor, conversation, network, clock, run_workers):
    message = send_message(advisor, conversation)

    clock.advance(hours=24)
    run_workers()

    assert network.messages == []
    assert get_message(advisor, message)["statusReason"] == "window_closed"


def test_approved_template_goes_out_outside_the_window(
    advisor, conversation, approved_template, network, clock, run_workers
):
    clock.advance(days=3)
    send_message(advisor, conversation, "Hi Margaret", templateId=approved_template["id"])

    run_workers()

    expected_template = {"name": "greeting", "variables": {"first_name": "Margaret"}}
    assert network.messages[0]["template"] == expected_template


def test_edited_template_is_not_approved(advisor, conversation, approved_template, clock):
    clock.advance(days=3)

    response = post_message(advisor, conversation, "Hi you", templateId=approved_template["id"])

    assert response.json()["code"] == "window_closed"


def test_ordinary_template_is_not_approved(advisor, conversation, clock):
    template = create_template(advisor, "Hello")
    clock.advance(days=3)

    response = post_message(advisor, conversation, "Hello", templateId=template["id"])

    assert response.json()["code"] == "window_closed"
