"""Sends and receives texts during a fault, and checks afterwards what must hold for each one."""

import itertools
from collections import Counter
from contextlib import contextmanager, suppress
from uuid import uuid4

from tests.integration.support.cluster import run_in_background, wait_until
from tests.integration.support.production import BUSINESS_NUMBER
from tests.integration.support.socket_client import normalize_object

CLIENT_PHONES = ["+12125550134", "+12125550135"]
OPTED_OUT_PHONE = "+12125550136"
REQUEST_INTERVAL_SECONDS = 0.25


class Traffic:
    def __init__(self, cluster):
        self._cluster = cluster
        # Each body is unique, so it identifies its message at the carrier and the archiver.
        self.acknowledged_bodies = []
        self._conversation_ids = {
            phone: cluster.fetch_json(
                "POST", "/conversations", json={"id": str(uuid4()), "phones": [phone]}
            )["id"]
            for phone in [*CLIENT_PHONES, OPTED_OUT_PHONE]
        }
        self.receive_text(OPTED_OUT_PHONE, "STOP")

    def get_messages_path(self, phone=CLIENT_PHONES[0]):
        return f"/conversations/{self._conversation_ids[phone]}/messages"

    def send_text(self, phone=CLIENT_PHONES[0], **fields):
        request = {"id": str(uuid4()), "body": f"Outbound {uuid4()}"} | fields
        message = self._cluster.fetch_json("POST", self.get_messages_path(phone), json=request)
        self.acknowledged_bodies.append(message["body"])
        return message

    def receive_text(self, phone, body=None):
        body = body or f"Inbound {uuid4()}"
        parameters = {"id": str(uuid4()), "from": phone, "to": BUSINESS_NUMBER, "body": body}
        parameters["secret"] = self._cluster.callback_secret
        response = self._cluster.send_request("GET", "/webhooks/kannel/messages", params=parameters)
        assert response.is_success, response.text
        self.acknowledged_bodies.append(body)

    def wait_for_requests(self, request_count=4):
        expected_count = len(self.acknowledged_bodies) + request_count
        wait_until(lambda: len(self.acknowledged_bodies) >= expected_count)

    def list_messages(self, phone=CLIENT_PHONES[0]):
        return self._cluster.list_all(self.get_messages_path(phone))

    def wait_for_status(self, message, status):
        def find_message():
            items = self._cluster.fetch_json("GET", self.get_messages_path())["items"]
            matches = (item for item in items if item["id"] == message["id"])
            return next((item for item in matches if item["status"] == status), None)

        return wait_until(find_message)

    @contextmanager
    def run(self):
        """Make requests before, during and after the block."""
        with run_in_background(self._make_requests):
            self.wait_for_requests()
            yield
            self.wait_for_requests()

    def list_violations(self):
        """Let the backlog drain, and return a description of each broken guarantee."""
        wait_until(self._drain_backlog)
        probe = self.send_text()
        wait_until(self._drain_backlog)
        self.wait_for_status(probe, "delivered")
        # The last events may still be on their way to the socket.
        with suppress(TimeoutError):
            wait_until(lambda: not self._find_violations(), timeout_seconds=60)
            return []
        return self._find_violations()

    def _make_requests(self, should_stop):
        requests = [
            (self.send_text, CLIENT_PHONES[0]),
            (self.send_text, CLIENT_PHONES[1]),
            (self.receive_text, CLIENT_PHONES[0]),
            (self.send_text, OPTED_OUT_PHONE),
        ]
        for make_request, phone in itertools.cycle(requests):
            if should_stop.wait(REQUEST_INTERVAL_SECONDS):
                return
            make_request(phone)

    def _drain_backlog(self):
        cluster = self._cluster
        cluster.expire_timeouts()
        return not (
            cluster.count_rows("delivery_attempts", "status IN ('queued', 'sending', 'submitted')")
            or cluster.count_rows("archive_records", "status != 'archived'")
            or cluster.carrier.has_pending_reports()
        )

    def _find_violations(self):
        messages = [item for phone in self._conversation_ids for item in self.list_messages(phone)]
        return [
            *self._find_count_violations(messages),
            *self._find_status_violations(messages),
            *self._find_archive_violations(messages),
            *self._find_socket_violations(messages),
        ]

    def _find_count_violations(self, messages):
        stored_counts = Counter(message["body"] for message in messages)
        carrier_counts = Counter(text.body for text in self._cluster.carrier.texts)
        for body in self.acknowledged_bodies:
            if stored_counts[body] != 1:
                yield f"body={body} has stored_count={stored_counts[body]}"
        for text in self._cluster.carrier.texts:
            if carrier_counts[text.body] > 1 or text.recipient == OPTED_OUT_PHONE:
                yield f"{text} has carrier_count={carrier_counts[text.body]}"

    def _find_status_violations(self, messages):
        texts_by_body = {text.body: text for text in self._cluster.carrier.texts}
        for message in messages:
            state = (message["status"], message["statusReason"])
            if state not in self._list_true_states(message, texts_by_body.get(message["body"])):
                yield f"body={message['body']} has state={state}"

    def _list_true_states(self, message, carrier_text):
        if message["direction"] == "in":
            return [("received", None)]
        if message["conversationId"] == self._conversation_ids[OPTED_OUT_PHONE]:
            return [("canceled", "opted_out")]
        if carrier_text is None:
            return [("failed", "gateway_unavailable"), ("failed", "unconfirmed")]
        return [("delivered", None) if carrier_text.is_reported else ("failed", "unconfirmed")]

    def _find_archive_violations(self, messages):
        """A record may be delivered again, but only under the same Message-ID."""
        records = {
            (email["X-Ledgerline-Source-Id"].strip(), email["Message-ID"])
            for email in self._cluster.archiver.emails
        }
        record_counts = Counter(source_id for source_id, _ in records)
        for message in messages:
            is_archived = message["archivedAt"] and record_counts[message["id"]] == 1
            if message["status"] != "canceled" and not is_archived:
                yield f"body={message['body']} has record_count={record_counts[message['id']]}"

    def _find_socket_violations(self, messages):
        client = self._cluster.socket_client
        event_ids = list(client.event_ids)
        if client.reset_count != 1 or event_ids != sorted(set(event_ids)):
            yield f"the socket has reset_count={client.reset_count} and event_ids={event_ids}"
        for fetched_object in messages + self._cluster.list_all("/conversations"):
            for item in normalize_object(fetched_object):
                if client.objects_by_id.get(item["id"]) != item:
                    yield f"fetched={item} differs from {client.objects_by_id.get(item['id'])}"
