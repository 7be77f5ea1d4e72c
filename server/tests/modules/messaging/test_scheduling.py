from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete

from ledgerline.core.jobs import Job
from ledgerline.modules.messaging import conversations, dispatch, reports, scheduled
from ledgerline.modules.messaging.outbound import SEND_SCHEDULED_JOB
from tests.support.concurrency import run_concurrently
from tests.support.messaging import (
    get_message,
    post_message,
    receive_text,
    schedule_message,
    send_message,
    start_conversation,
)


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


def test_texts_due_together_go_out_once_each(advisor, clock, carrier, run_workers):
    phones = [f"+164655501{index:02d}" for index in range(SEND_SCHEDULED_JOB.batch_size + 1)]
    for phone in phones:
        schedule_message(advisor, start_conversation(advisor, phone), minutes=10)
    clock.advance(minutes=10)

    run_concurrently(run_workers, run_workers)

    assert sorted(text.to for text in carrier.list_texts()) == phones


def test_overdue_texts_of_a_conversation_go_out_in_order(
    advisor, clock, carrier, run_workers, monkeypatch
):
    conversation = start_conversation(advisor)
    for minutes in (13, 10, 12, 11):
        schedule_message(advisor, conversation, str(minutes), minutes=minutes)
    clock.advance(minutes=15)

    def get_advancing_time():
        clock.advance(microseconds=1)
        return clock.time

    monkeypatch.setattr(clock, "get_time", get_advancing_time)
    run_workers()

    assert [text.body for text in carrier.list_texts()] == ["10", "11", "12", "13"]


def test_message_queued_while_an_earlier_send_ends_is_not_delayed(
    advisor, message, runtime, clock, carrier, run_workers
):
    clock.advance(minutes=10)
    send_message(advisor, start_conversation(advisor), "Earlier")
    with runtime.begin() as transaction:
        conversation = conversations.lock_conversation(transaction, UUID(message["conversationId"]))
        [claim] = dispatch.claim_attempts(runtime, transaction, [conversation])
    # The earlier send's own job is the one in progress, so no worker runs it again.
    with runtime.begin() as transaction:
        transaction.connection.execute(delete(Job))

    scheduled.send_due_messages(runtime, [UUID(message["id"])])
    # Its worker looked for queued attempts just before the scheduled one was committed.
    with runtime.begin() as transaction:
        reports.record_submissions(transaction, [claim.attempt_id])
    run_workers()

    assert [text.body for text in carrier.list_texts()] == ["Draft"]


def test_crash_after_the_provider_call_never_resends(
    message, clock, carrier, run_workers, monkeypatch
):
    def crash(transaction, attempt_ids):
        raise SystemExit

    clock.advance(minutes=10)
    with monkeypatch.context() as patch:
        patch.setattr(reports, "record_submissions", crash)
        with pytest.raises(SystemExit):
            run_workers()

    clock.advance(minutes=1)
    run_workers()

    assert len(carrier.list_texts()) == 1


def test_message_that_was_scheduled_offline_is_never_sent_late(advisor):
    conversation = start_conversation(advisor)

    response = post_message(advisor, conversation, scheduledFor="2027-01-13T14:00:00Z")

    assert response.json()["code"] == "send_time_passed"


@pytest.mark.parametrize(
    ("cancels_on_reply", "expected_status"), [(True, "canceled"), (False, "scheduled")]
)
def test_reply_cancels_only_a_message_that_asks_for_it(advisor, cancels_on_reply, expected_status):
    conversation = start_conversation(advisor)
    message = schedule_message(advisor, conversation, cancelsOnReply=cancels_on_reply)

    receive_text(advisor, "Already signed")

    assert get_message(advisor, message)["status"] == expected_status


def test_reply_that_the_offline_phone_missed_cancels_the_message(advisor):
    conversation = start_conversation(advisor)
    receive_text(advisor, "Already signed")

    message = schedule_message(advisor, conversation, cancelsOnReply=True, lastInboundAt=None)

    assert message["statusReason"] == "client_replied"


def test_reply_that_the_advisor_saw_does_not_cancel_the_message(advisor):
    receive_text(advisor, "I will sign tonight")
    conversation = start_conversation(advisor)

    message = schedule_message(
        advisor, conversation, cancelsOnReply=True, lastInboundAt=conversation["lastInboundAt"]
    )

    assert message["status"] == "scheduled"
