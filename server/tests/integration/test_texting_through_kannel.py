"""The production entry point, with real Kannel, an SMPP carrier and Mailpit."""

from uuid import uuid4

import pytest

from tests.integration.support.kannel import start_kannel
from tests.integration.support.processes import wait_until
from tests.integration.support.production import BUSINESS_NUMBER, JOURNAL_ADDRESS

CLIENT_PHONE = "+12125550134"
# The first emoji falls on the boundary between two parts.
UNICODE_BODY = "x" * 66 + "😀 José’s 401(k) is up 100% + more &  less.\n" * 30
GSM_BODY = "Fee: €5 [net] @ 1.5% + tax_é {ok}. " * 12


@pytest.mark.parametrize("body", [UNICODE_BODY, GSM_BODY], ids=["unicode", "gsm"])
def test_long_text_and_its_reply_are_delivered_and_archived_intact(deployment, mailpit, body):
    carrier = start_kannel(deployment)
    deployment.start()
    api = deployment.sign_in()
    deployment.connect_archiver(api)
    conversation = api.post("/conversations", json={"id": str(uuid4()), "phones": [CLIENT_PHONE]})
    messages_path = f"/conversations/{conversation.json()['id']}/messages"
    reply = f"Re: {body}"

    def list_archived_statuses():
        messages = api.get(messages_path).json()["items"]
        return [message["status"] for message in messages if message["archivedAt"]]

    api.post(messages_path, json={"id": str(uuid4()), "body": body})
    wait_until(lambda: list_archived_statuses() == ["delivered"])
    carrier.send_client_text(sender=CLIENT_PHONE[1:], recipient=BUSINESS_NUMBER[1:], body=reply)
    wait_until(lambda: list_archived_statuses() == ["received", "delivered"])

    assert carrier.get_received_text() == body
    assert [email.get_content() for email in mailpit.list_emails(JOURNAL_ADDRESS)] == [reply, body]
