from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.messaging import get_message, post_message, schedule_message, start_conversation


@pytest.fixture
def message(advisor):
    return schedule_message(advisor, start_conversation(advisor), "Draft", minutes=10)


@pytest.mark.parametrize("delay", [timedelta(minutes=1), timedelta(days=366)], ids=str)
def test_send_time_outside_the_limits_is_refused(advisor, clock, delay):
    send_time = (clock.time + delay).isoformat()

    response = post_message(advisor, start_conversation(advisor), scheduledFor=send_time)

    assert response.json()["code"] == "invalid_send_time"


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(599, 0), (600, 1)])
def test_message_goes_out_at_its_time(
    message, clock, carrier, run_workers, elapsed_seconds, expected_count
):
    clock.advance(seconds=elapsed_seconds)
    run_workers()

    assert len(carrier.list_texts()) == expected_count


def test_only_the_final_wording_is_archived(advisor, message, clock, archiver, run_workers):
    edit = {"body": "Final", "scheduledFor": message["scheduledFor"]}
    advisor.put(f"/messages/{message['id']}", json=edit)

    clock.advance(minutes=10)
    run_workers()

    assert [record.body for record in archiver.list_records()] == ["Final"]


def test_postponed_message_stays_scheduled_at_its_first_time(advisor, message, clock, run_workers):
    edit = {"body": "Draft", "scheduledFor": (clock.time + timedelta(hours=1)).isoformat()}
    advisor.put(f"/messages/{message['id']}", json=edit)

    clock.advance(minutes=10)
    run_workers()

    assert get_message(advisor, message)["status"] == "scheduled"


def test_exactly_one_of_cancel_and_dispatch_wins(advisor, message, clock, carrier, run_workers):
    clock.advance(minutes=10)

    response, _ = run_concurrently(
        lambda: advisor.post(f"/messages/{message['id']}/cancel"), run_workers
    )
    run_workers()

    assert (response.status_code, len(carrier.list_texts())) in [(200, 0), (409, 1)]
