"""Faults whose timing the integration tests cannot control."""

import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import exc, update

from ledgerline.core.jobs import run_next_job
from ledgerline.modules.archive import delivery
from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.messaging import reports
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.mms.mm7 import Mm7Gateway, Mm7Settings
from ledgerline.worker import load_handlers
from tests.support.accounts import get_json
from tests.support.messaging import get_message, send_message, start_conversation
from tests.support.mms_center import SETTINGS, MmsCenter

DATABASE_ERRORS = [
    exc.OperationalError(None, None, Exception(1213, "Deadlock found")),
    exc.InterfaceError(None, None, Exception(0, "")),
    exc.TimeoutError("QueuePool limit reached"),
]
each_database_error = pytest.mark.parametrize(
    "error", DATABASE_ERRORS, ids=lambda error: type(error).__name__
)


def raise_error(error):
    def fail_call(*arguments, **options):
        raise error

    return fail_call


@pytest.fixture
def unrenderable_message(advisor, runtime):
    message = send_message(advisor, start_conversation(advisor))
    with runtime.begin() as transaction:
        transaction.session.execute(update(ArchiveRecord).values(content="{}"))
    return message


@each_database_error
def test_database_fault_is_reported_as_temporary(advisor, runtime, monkeypatch, error):
    monkeypatch.setattr(runtime, "begin", raise_error(error))

    response = advisor.patch("/me", json={"chosenPresence": "away"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_socket_is_told_to_reconnect_during_a_database_fault(advisor, runtime, monkeypatch):
    monkeypatch.setattr(runtime, "read", raise_error(DATABASE_ERRORS[0]))

    with advisor.connect_socket() as socket:
        assert socket.receive()["code"] == 1013


def test_inbound_file_is_refused_as_temporary_without_storage(
    client, advisor, runtime, monkeypatch
):
    gateway = Mm7Gateway(Mm7Settings(url="http://127.0.0.1", **SETTINGS))
    runtime.providers = replace(runtime.providers, mms=gateway)
    monkeypatch.setattr(runtime.providers.storage, "write_file", raise_error(ProviderError()))

    response = MmsCenter(client).deliver("+12125550134", [advisor.user.business_number], photo=b"x")

    assert response.status_code == 503


def test_queued_text_leaves_after_the_previous_outcome_was_not_stored(
    advisor, runtime, carrier, clock, run_workers, monkeypatch
):
    conversation = start_conversation(advisor)
    for body in ("First", "Second"):
        send_message(advisor, conversation, body)
        clock.advance(seconds=1)
    load_handlers()
    with monkeypatch.context() as patch:
        patch.setattr(reports, "record_submissions", raise_error(DATABASE_ERRORS[0]))
        run_next_job(runtime)
    # The job is retried before the first text's report arrives.
    clock.advance(seconds=2)
    run_workers()

    clock.advance(minutes=1)
    run_workers()

    assert [text.body for text in carrier.list_texts()] == ["First", "Second"]


def test_unrenderable_record_delays_no_other(advisor, clock, run_workers, unrenderable_message):
    clock.advance(seconds=1)
    message = send_message(advisor, start_conversation(advisor))

    # Twice, because a run ends after POLL_DURATION_SECONDS even if more records are due.
    run_workers()
    run_workers()

    assert get_message(advisor, message)["archivedAt"] is not None


def test_unrenderable_record_is_marked_failed(admin, clock, run_workers, unrenderable_message):
    run_workers()
    clock.advance(hours=24)

    run_workers()

    assert get_json(admin.get("/admin/archive/health"))["failedCount"] == 1


def test_unresponsive_archiver_occupies_a_bounded_number_of_threads(advisor, runtime, monkeypatch):
    conversation = start_conversation(advisor)
    for _ in range(delivery.MAX_CONCURRENT_RUNS + 1):
        send_message(advisor, conversation)
    started_deliveries, has_recovered = threading.Semaphore(0), threading.Event()

    def wait_for_recovery(target, message):
        started_deliveries.release()
        has_recovered.wait(60)

    monkeypatch.setattr(runtime.providers.archiver, "deliver_record", wait_for_recovery)
    with ThreadPoolExecutor(delivery.MAX_CONCURRENT_RUNS) as executor:
        for _ in range(delivery.MAX_CONCURRENT_RUNS):
            executor.submit(delivery.deliver_due_records, runtime)
            started_deliveries.acquire()

        delivery.deliver_due_records(runtime)

        has_started_another = started_deliveries.acquire(blocking=False)
        has_recovered.set()
    assert not has_started_another
