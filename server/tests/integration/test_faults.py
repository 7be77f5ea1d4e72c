"""Each test injects one fault under traffic. `Traffic.list_violations` checks the guarantees."""

import json
import socket
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from uuid import UUID, uuid4

import httpx
import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed

from dev.sample_media import PDF
from ledgerline.core.events import PendingEvent, append_events
from ledgerline.modules.realtime.hub import MAX_QUEUED_EVENTS
from tests.integration.support.cluster import run_in_background, start_cluster, wait_until
from tests.integration.support.faulty_providers import Fault
from tests.integration.support.socket_client import SocketClient, connect_socket
from tests.integration.support.traffic import Traffic

pytestmark = pytest.mark.timeout(600)

each_fault = pytest.mark.parametrize("fault", Fault, ids=lambda fault: fault.name.lower())


@pytest.fixture(scope="module")
def cluster(tmp_path_factory):
    with start_cluster(tmp_path_factory.mktemp("faults")) as cluster:
        yield cluster


@pytest.fixture(scope="module")
def traffic(cluster):
    return Traffic(cluster)


@contextmanager
def expect_log_entry(cluster, process_name, event_name):
    """Wait at the end of the block until the process has logged `event_name` once more."""
    entry_count = cluster.count_log_entries(process_name, event_name)
    yield
    wait_until(lambda: cluster.count_log_entries(process_name, event_name) > entry_count)


@contextmanager
def open_request(cluster, path, body, sent_size):
    """POST the first `sent_size` bytes of `body`, and disconnect without reading a response."""
    head = (
        f"POST {path} HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
        f"Authorization: {cluster.headers['Authorization']}\r\nContent-Length: {len(body)}\r\n\r\n"
    )
    with socket.create_connection(("127.0.0.1", cluster.deployment.port)) as connection:
        connection.sendall(head.encode() + body[:sent_size])
        yield


def get_upload_path(media_id):
    return f"/media?id={media_id}&fileName=Statement.pdf"


def download_media(cluster, media_id):
    link = cluster.fetch_json("POST", f"/media/{media_id}/links")
    return cluster.send_request("GET", httpx.URL(link["url"]).path).content


def count_consuming_workers(cluster):
    with Redis.from_url(cluster.redis_url) as redis:
        return sum(client["cmd"] == "brpop" for client in redis.client_list())


def test_killed_api_process_loses_nothing(cluster, traffic):
    with traffic.run():
        cluster.apis[0].kill()
        traffic.wait_for_requests()
        cluster.apis[0].start()

    assert traffic.list_violations() == []


def test_text_of_a_killed_worker_is_not_sent_again(cluster, traffic):
    text_count = len(cluster.carrier.texts)
    with traffic.run():
        with cluster.carrier.inject_fault(Fault.TIMEOUT):
            wait_until(
                lambda: any(not text.is_reported for text in cluster.carrier.texts[text_count:])
            )
            # Either one may be the sender.
            for worker in cluster.workers:
                worker.kill()
        for worker in cluster.workers:
            worker.start()

    assert traffic.list_violations() == []


def test_mysql_crash_loses_nothing(cluster, traffic):
    with traffic.run():
        with expect_log_entry(cluster, "api", "database_unavailable"):
            cluster.mysql.kill()
        cluster.mysql.start()

    assert traffic.list_violations() == []


def test_work_resumes_after_a_redis_restart(cluster, traffic):
    with traffic.run():
        cluster.redis.kill()
        traffic.wait_for_requests()
        cluster.redis.start()

    wait_until(lambda: count_consuming_workers(cluster) == len(cluster.workers))
    assert traffic.list_violations() == []


def test_work_resumes_after_a_redis_flush(cluster, traffic):
    with traffic.run(), Redis.from_url(cluster.redis_url) as redis:
        redis.flushall()

    assert traffic.list_violations() == []


@pytest.mark.parametrize(
    ("fault", "event_name"),
    [(Fault.REFUSAL, "send_failed"), (Fault.TIMEOUT, "send_outcome_unknown")],
    ids=["refusal", "timeout"],
)
def test_texts_show_their_true_state_after_a_carrier_fault(cluster, traffic, fault, event_name):
    with (
        traffic.run(),
        cluster.carrier.inject_fault(fault),
        expect_log_entry(cluster, "worker", event_name),
    ):
        traffic.send_text()

    assert traffic.list_violations() == []


@each_fault
def test_records_are_delivered_after_an_archiver_fault(cluster, traffic, fault):
    with traffic.run(), cluster.archiver.inject_fault(fault):
        wait_until(lambda: cluster.fetch_json("GET", "/admin/archive/health")["lastError"])

    assert traffic.list_violations() == []


@each_fault
def test_contact_reaches_the_crm_after_a_fault(cluster, traffic, fault):
    contact = {"id": str(uuid4()), "name": "Margaret Okafor", "phone": f"+1646555010{fault.value}"}

    def synchronize_crm():
        return cluster.fetch_json("POST", "/admin/crm/sync")["connection"]

    with traffic.run(), cluster.crm.inject_fault(fault):
        cluster.fetch_json("POST", "/contacts", json=contact)
        wait_until(lambda: synchronize_crm()["lastError"])
    wait_until(lambda: not synchronize_crm()["lastError"])

    assert cluster.crm.names_by_reference[contact["id"]] == contact["name"]
    assert cluster.fetch_json("GET", f"/contacts/{contact['id']}")["crmExternalId"]
    assert traffic.list_violations() == []


def test_send_that_lost_its_response_is_stored_once(cluster, traffic):
    request = {"id": str(uuid4()), "body": f"Repeated {uuid4()}"}
    body = json.dumps(request).encode()
    with open_request(cluster, traffic.get_messages_path(), body, len(body)):
        wait_until(lambda: cluster.count_rows("messages", f"body = '{request['body']}'"))

    traffic.send_text(**request)

    assert traffic.list_violations() == []


def test_send_that_was_cut_short_can_be_repeated(cluster, traffic):
    request = {"id": str(uuid4()), "body": f"Repeated {uuid4()}"}
    body = json.dumps(request).encode()
    with open_request(cluster, traffic.get_messages_path(), body, len(body) // 2):
        pass

    traffic.send_text(**request)

    assert traffic.list_violations() == []


def test_upload_that_was_cut_short_can_be_repeated(cluster):
    media_id = uuid4()
    with (
        expect_log_entry(cluster, "api", "upload_media"),
        open_request(cluster, get_upload_path(media_id), PDF, len(PDF) // 2),
    ):
        pass

    cluster.fetch_json("POST", get_upload_path(media_id), content=PDF)

    assert download_media(cluster, media_id) == PDF


def test_upload_is_refused_until_storage_is_writable(cluster):
    media_id, directory = uuid4(), cluster.storage_directory
    # A file at the directory's path stops root too, which permissions would not.
    directory.mkdir(exist_ok=True)
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    url = cluster.api_urls[0] + get_upload_path(media_id)
    refusal = httpx.post(url, content=PDF, headers=cluster.headers, timeout=60)
    directory.unlink()
    moved_directory.rename(directory)
    lookup = cluster.send_request("GET", f"/media/{media_id}")

    cluster.fetch_json("POST", get_upload_path(media_id), content=PDF)

    assert (refusal.status_code, lookup.status_code) == (503, 404)
    assert download_media(cluster, media_id) == PDF


def test_client_that_stops_reading_is_dropped_while_another_gets_every_event(cluster):
    team_id = UUID(cluster.fetch_json("GET", "/team")["id"])
    # Far more than the queue and the kernel's socket buffers hold together.
    event_count = 5 * MAX_QUEUED_EVENTS
    event = PendingEvent(json.dumps({"type": "padding", "text": "x" * 10_000}), None)
    reader = SocketClient(cluster.api_urls[:1], cluster.headers)
    buffered_count = 0

    with (
        run_in_background(reader.follow_events),
        connect_socket(cluster.api_urls[0], cluster.headers) as stalled_socket,
    ):
        stalled_socket.recv(60)
        wait_until(lambda: reader.reset_count)
        with cluster.engine.begin() as connection:
            append_events(connection, team_id, [event] * event_count, datetime.now(UTC))
        wait_until(lambda: len(reader.event_ids) >= event_count)
        with suppress(ConnectionClosed):
            while buffered_count < event_count:
                stalled_socket.recv(60)
                buffered_count += 1

    assert buffered_count < event_count
