import pytest
from pydantic import SecretStr
from redis import RedisError
from structlog.testing import capture_logs

from tests.support.messaging import receive_text

METRICS_HEADERS = {"Authorization": f"Bearer {'m' * 32}"}


@pytest.fixture
def metrics_token(runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "metrics_token", SecretStr("m" * 32))


def test_api_stays_ready_without_redis(client, runtime, monkeypatch):
    def refuse_connection():
        raise RedisError

    monkeypatch.setattr(runtime.redis, "ping", refuse_connection)

    assert client.get("/health/ready").json() == {"isRedisReachable": False}


def test_metrics_count_pending_archive_records(client, advisor, metrics_token):
    receive_text(advisor, "Hello")

    assert (
        "ledgerline_pending_archive_records 1.0"
        in client.get("/metrics", headers=METRICS_HEADERS).text
    )


def test_session_token_does_not_open_the_metrics(admin, metrics_token):
    assert admin.get("/metrics").status_code == 401


def test_metrics_are_closed_without_a_configured_token(client):
    assert client.get("/metrics", headers=METRICS_HEADERS).status_code == 401


def test_request_log_names_the_operation_and_no_content(advisor):
    with capture_logs() as logs:
        receive_text(advisor, "My account number")

    assert [log["operation"] for log in logs] == ["receive_kannel_message"]
    assert "account number" not in str(logs)


def test_each_response_has_its_own_request_id(client):
    assert len({client.get("/health/live").headers["x-request-id"] for _ in range(2)}) == 2
