import pytest
from sqlalchemy import select

from dev.fakes.archiver import ArchiverBehavior
from ledgerline.modules.archive.models import ArchiverConnection
from ledgerline.providers.submission import MessageFile
from tests.support.accounts import get_json
from tests.support.inbound import receive_message
from tests.support.messaging import receive_text

CONNECTION_PATH = "/admin/archive/connection"
CONNECTION = {
    "host": "journal.example.com",
    "port": 465,
    "security": "tls",
    "username": "ledgerline",
    "fromAddress": "app@example.com",
    "journalAddress": "journal@example.com",
}
PASSWORD = "s3cret-value"


@pytest.fixture
def saved_connection(admin):
    get_json(admin.put(CONNECTION_PATH, json=CONNECTION | {"password": PASSWORD}))


@pytest.fixture
def refused_text(admin, archiver, run_workers):
    archiver.set_behavior(ArchiverBehavior(is_refusing=True))
    receive_text(admin, "Hello")
    run_workers()


def get_health(admin):
    return get_json(admin.get("/admin/archive/health"))


def test_password_is_never_returned(admin, saved_connection):
    assert "password" not in admin.get(CONNECTION_PATH).text.lower()


def test_password_is_encrypted_at_rest(runtime, saved_connection):
    with runtime.read() as transaction:
        stored_value = transaction.session.scalar(select(ArchiverConnection.encrypted_password))

    assert PASSWORD not in stored_value


def test_omitted_password_keeps_the_stored_one(admin, archiver, saved_connection):
    passwords = []
    archiver.deliver_record = lambda target, message: passwords.append(target.server.password)
    admin.put(CONNECTION_PATH, json=CONNECTION | {"journalAddress": "other@example.com"})

    admin.post(f"{CONNECTION_PATH}/test", json=CONNECTION)

    assert passwords == [PASSWORD]


def test_stored_password_is_not_sent_to_another_host(admin, saved_connection):
    response = admin.post(f"{CONNECTION_PATH}/test", json=CONNECTION | {"host": "new.example.com"})

    assert response.json()["code"] == "password_required"


def test_connection_test_saves_nothing(admin):
    stored_connection = admin.get(CONNECTION_PATH).json()

    admin.post(f"{CONNECTION_PATH}/test", json=CONNECTION | {"password": PASSWORD})

    assert admin.get(CONNECTION_PATH).json() == stored_connection


def test_failed_connection_test_gives_the_servers_reply(admin, archiver, saved_connection):
    archiver.set_behavior(ArchiverBehavior(is_refusing=True))

    assert "451" in admin.post(f"{CONNECTION_PATH}/test", json=CONNECTION).json()["message"]


def test_records_wait_while_disconnected(admin, run_workers):
    admin.delete(CONNECTION_PATH)
    receive_text(admin, "Hello")

    run_workers()

    health = get_health(admin)
    assert (health["isConnected"], health["pendingCount"]) == (False, 1)


def test_recovery_clears_the_alert(admin, archiver, refused_text, clock, run_workers):
    clock.advance(minutes=61)
    assert get_health(admin)["overdueCount"] == 1

    archiver.set_behavior(ArchiverBehavior())
    run_workers()

    assert get_health(admin)["overdueCount"] == 0


def test_retry_delivers_a_failed_record(admin, archiver, refused_text, clock, run_workers):
    clock.advance(hours=24)
    run_workers()
    archiver.set_behavior(ArchiverBehavior())

    admin.post("/admin/archive/retry")
    run_workers()

    assert [record.body for record in archiver.list_records()] == ["Hello"]


def test_members_learn_of_connecting_and_disconnecting(admin, advisor):
    admin.delete(CONNECTION_PATH)

    events = advisor.list_events("team.updated")
    assert [event["team"]["archiverConnected"] for event in events] == [True, False]


def test_health_omits_another_firms_records(other_firm_admin, refused_text):
    assert get_health(other_firm_admin)["pendingCount"] == 0


def test_retry_leaves_another_firms_failed_record(
    admin, other_firm_admin, refused_text, clock, run_workers
):
    clock.advance(hours=24)
    run_workers()

    other_firm_admin.post("/admin/archive/retry")

    assert get_health(admin)["failedCount"] == 1


def test_record_never_reaches_another_firms_archiver(
    admin, other_firm_admin, archiver, run_workers
):
    other_firm_admin.delete(CONNECTION_PATH)
    receive_text(other_firm_admin, "For the other firm")
    receive_text(admin, "Hello")

    run_workers()

    assert [record.body for record in archiver.list_records()] == ["Hello"]


def test_record_above_the_size_limit_is_delivered_in_parts(admin, archiver, run_workers):
    admin.put(CONNECTION_PATH, json=CONNECTION | {"password": PASSWORD, "maxMessageMegabytes": 1})
    receive_message(admin, files=[MessageFile("Scan.bin", "", bytes(1_000_000))])

    run_workers()

    file_names = [record.attachment_names for record in archiver.list_records()]
    assert file_names == [["Scan.bin.001"], ["Scan.bin.002"]]
