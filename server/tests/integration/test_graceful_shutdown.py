"""SIGTERM, as a supervisor sends it, while a process is in the middle of its work."""

import json
import socket
import threading
from http import HTTPStatus
from uuid import uuid4

import pytest
from sqlalchemy import select

from ledgerline.core.database import create_database_engine
from ledgerline.modules.messaging.models import AttemptStatus, DeliveryAttempt
from tests.integration.support.processes import is_port_open, wait_until
from tests.support.accounts import get_json
from tests.support.local_gateway import serve_gateway

EXIT_TIMEOUT_SECONDS = 120


@pytest.fixture
def held_carrier(deployment):
    """Yields two events: a text has reached the gateway, and the gateway may respond."""
    has_text, may_respond = threading.Event(), threading.Event()

    def handle_request(request):
        has_text.set()
        may_respond.wait()
        return HTTPStatus.ACCEPTED, "0: Accepted for delivery"

    with serve_gateway(handle_request) as url:
        deployment.environment |= {
            "KANNEL_URL": url,
            "KANNEL_USERNAME": "ledgerline",
            "KANNEL_PASSWORD": uuid4().hex,
            "KANNEL_CALLBACK_SECRET": uuid4().hex,
        }
        yield has_text, may_respond
        may_respond.set()


def start_api(deployment):
    deployment.initialize_database()
    return deployment.start_process("api", "api", "--port", deployment.port, port=deployment.port)


def list_attempt_statuses(deployment):
    engine = create_database_engine(deployment.environment["DATABASE_URL"])
    with engine.connect() as connection:
        statuses = connection.scalars(select(DeliveryAttempt.__table__.c.status)).all()
    engine.dispose()
    return statuses


def test_api_finishes_a_request_in_progress(deployment):
    api = start_api(deployment)
    body = json.dumps({"email": "nobody@example.com"}).encode()
    head = (
        "POST /auth/request-code HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n"
    )
    with socket.create_connection(("127.0.0.1", deployment.port)) as connection:
        connection.sendall(head.encode())
        # "100 Continue" shows that the application has started to read the request.
        connection.recv(1024)

        api.terminate()
        wait_until(lambda: not is_port_open(deployment.port))
        connection.sendall(body)

        assert b"account_not_found" in connection.makefile("rb").read()
    api.wait(EXIT_TIMEOUT_SECONDS)


def test_worker_stores_the_outcome_of_a_text_in_progress(deployment, held_carrier):
    has_text, may_respond = held_carrier
    start_api(deployment)
    worker = deployment.start_process("worker", "worker")
    deployment.start_process("beat", "beat")
    client = deployment.sign_in()
    request = {"id": str(uuid4()), "phones": ["+12125550134"]}
    conversation = get_json(client.post("/conversations", json=request))
    message = {"id": str(uuid4()), "body": "Hello"}
    get_json(client.post(f"/conversations/{conversation['id']}/messages", json=message))
    wait_until(has_text.is_set)

    worker.terminate()
    may_respond.set()
    worker.wait(EXIT_TIMEOUT_SECONDS)

    assert list_attempt_statuses(deployment) == [AttemptStatus.SUBMITTED]
