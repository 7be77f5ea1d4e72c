import pytest

from dev.fakes.archiver import ArchiverBehavior
from dev.seed.firms import connect_archiver
from ledgerline.modules.archive.delivery import deliver_due_records
from ledgerline.providers.errors import ProviderError
from ledgerline.worker import load_handlers
from tests.support.accounts import create_member, create_team
from tests.support.messaging import (
    get_message,
    receive_text,
    send_message,
    start_conversation,
)


@pytest.fixture
def refused_message(advisor, archiver, run_workers):
    archiver.set_behavior(ArchiverBehavior(is_refusing=True))
    message = send_message(advisor, start_conversation(advisor))
    run_workers()
    return message


def test_acknowledgement_sets_archived_at(advisor, run_workers):
    message = send_message(advisor, start_conversation(advisor))

    run_workers()

    assert get_message(advisor, message)["archivedAt"] is not None


def test_refused_message_is_not_marked_archived(advisor, refused_message):
    assert get_message(advisor, refused_message)["archivedAt"] is None


def test_refused_record_is_delivered_after_recovery(refused_message, archiver, clock, run_workers):
    archiver.set_behavior(ArchiverBehavior())
    clock.advance(seconds=2)

    run_workers()

    assert len(archiver.list_records()) == 1


def test_every_attempt_has_the_same_message_id(advisor, archiver, clock, run_workers):
    message_ids = []

    def refuse_record(target, message):
        message_ids.append(message["Message-ID"])
        raise ProviderError

    archiver.deliver_record = refuse_record
    receive_text(advisor, "Hello")
    for _ in range(2):
        run_workers()
        clock.advance(minutes=1)

    assert message_ids == [message_ids[0]] * 2


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(60, 0), (61, 1)])
def test_record_is_overdue_after_an_hour(
    admin, refused_message, clock, elapsed_minutes, expected_count
):
    clock.advance(minutes=elapsed_minutes)

    assert admin.get("/admin/archive/health").json()["overdueCount"] == expected_count


def test_record_is_kept_as_failed_after_24_hours(admin, refused_message, clock, run_workers):
    clock.advance(hours=24)
    run_workers()

    health = admin.get("/admin/archive/health").json()
    assert (health["pendingCount"], health["failedCount"]) == (0, 1)


def test_record_made_before_connecting_is_delivered_afterwards(
    client, runtime, archiver, clock, run_workers
):
    team = create_team(runtime, is_archiver_connected=False)
    receive_text(create_member(client, team), "Hello")
    clock.advance(days=3)
    run_workers()

    with runtime.begin() as transaction:
        connect_archiver(transaction, team)
    run_workers()

    assert [record.body for record in archiver.list_records()] == ["Hello"]


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
def test_record_yields_to_a_job_backlog_for_a_limited_time(
    advisor, runtime, archiver, clock, elapsed_seconds, expected_count
):
    load_handlers()
    send_message(advisor, start_conversation(advisor))
    clock.advance(seconds=elapsed_seconds)

    deliver_due_records(runtime)

    assert len(archiver.list_records()) == expected_count
