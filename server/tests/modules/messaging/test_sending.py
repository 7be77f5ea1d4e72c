from uuid import UUID, uuid4

import pytest
from sqlalchemy import select, update

from dev.fakes.carrier import CALLBACK_SECRET, CarrierMode
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging.conversations import lock_conversation
from ledgerline.modules.messaging.dispatch import dispatch_conversation
from ledgerline.modules.messaging.models import Conversation, DeliveryAttempt
from tests.support.concurrency import run_concurrently
from tests.support.messaging import (
    get_message,
    post_message,
    receive_text,
    send_message,
    start_conversation,
)

DELIVERED_REPORT, ACCEPTED_REPORT = 1, 8


@pytest.fixture
def conversation(advisor):
    return start_conversation(advisor)


@pytest.fixture
def send_report(client, runtime):
    def send(report_type):
        with runtime.begin() as transaction:
            attempt_id = transaction.session.scalars(select(DeliveryAttempt.id)).one()
        parameters = {"secret": CALLBACK_SECRET, "attemptId": str(attempt_id), "type": report_type}
        client.get("/webhooks/kannel/reports", params=parameters)

    return send


@pytest.fixture
def failed_message(advisor, conversation, carrier, run_workers):
    carrier.set_mode(CarrierMode.REJECT)
    message = send_message(advisor, conversation)
    run_workers()
    carrier.set_mode(CarrierMode.DELIVER)
    return message


@pytest.fixture
def unreported_message(advisor, conversation, carrier, run_workers):
    carrier.set_mode(CarrierMode.TIME_OUT)
    message = send_message(advisor, conversation)
    run_workers()
    return message


@pytest.mark.parametrize("body", ["Thanks 😀", "José’s 401(k)", " two\r\nlines ", "é" * 1600])
def test_body_is_stored_sent_and_archived_unchanged(
    advisor, conversation, carrier, archiver, run_workers, body
):
    message = send_message(advisor, conversation, body)
    run_workers()

    assert get_message(advisor, message)["body"] == body
    assert [text.body for text in carrier.list_texts()] == [body]
    assert [record.body for record in archiver.list_records()] == [body]


@pytest.mark.parametrize("body", ["", " \n", "x" * 1601], ids=["empty", "blank", "too long"])
def test_invalid_body_is_refused(advisor, conversation, body):
    assert post_message(advisor, conversation, body).status_code == 422


def test_concurrent_posts_of_one_id_send_one_text(advisor, conversation, carrier, run_workers):
    message_id = str(uuid4())

    run_concurrently(*[lambda: send_message(advisor, conversation, id=message_id)] * 4)
    run_workers()

    assert len(carrier.list_texts()) == 1


def test_reused_id_with_other_content_is_a_conflict(advisor, conversation):
    message = send_message(advisor, conversation, "First")

    assert post_message(advisor, conversation, "Second", id=message["id"]).status_code == 409


def test_concurrent_workers_send_each_message_once_in_order(
    advisor, conversation, runtime, carrier, clock, run_workers
):
    bodies = [str(index) for index in range(6)]
    for body in bodies:
        send_message(advisor, conversation, body)
        clock.advance(seconds=1)

    run_concurrently(run_workers, run_workers, run_workers)

    assert [text.body for text in carrier.list_texts()] == bodies


def test_dispatch_checks_consent_again(advisor, conversation, runtime, carrier, run_workers):
    send_message(advisor, conversation)
    with runtime.begin() as transaction:
        transaction.session.execute(update(Contact).values(opted_out_by_advisor=True))

    run_workers()

    assert carrier.list_texts() == []


def test_sent_report_after_delivered_leaves_delivered(advisor, unreported_message, send_report):
    send_report(DELIVERED_REPORT)
    send_report(ACCEPTED_REPORT)

    assert get_message(advisor, unreported_message)["status"] == "delivered"


def test_report_before_the_providers_response_is_kept(
    advisor, conversation, carrier, send_report, run_workers
):
    carrier.send_text = lambda text: send_report(DELIVERED_REPORT)
    message = send_message(advisor, conversation)

    run_workers()

    assert get_message(advisor, message)["status"] == "delivered"


def test_unreachable_gateway_fails_the_message(advisor, conversation, carrier, run_workers):
    carrier.set_mode(CarrierMode.UNREACHABLE)
    message = send_message(advisor, conversation)

    run_workers()

    assert get_message(advisor, message)["status"] == "failed"


def test_missing_report_becomes_unconfirmed(advisor, unreported_message, clock, run_workers):
    clock.advance(minutes=5)
    run_workers()

    assert get_message(advisor, unreported_message)["statusReason"] == "unconfirmed"


def test_late_report_replaces_unconfirmed(
    advisor, unreported_message, clock, run_workers, send_report
):
    clock.advance(minutes=5)
    run_workers()

    send_report(ACCEPTED_REPORT)

    assert get_message(advisor, unreported_message)["status"] == "sent"


def test_crash_during_the_provider_call_never_resends(
    advisor, conversation, runtime, carrier, clock, run_workers, monkeypatch
):
    def crash(text):
        raise SystemExit

    message = send_message(advisor, conversation)
    with monkeypatch.context() as patch:
        patch.setattr(carrier, "send_text", crash)
        with pytest.raises(SystemExit):
            dispatch_conversation(runtime, UUID(conversation["id"]))

    clock.advance(minutes=5)
    run_workers()

    assert carrier.list_texts() == []
    assert get_message(advisor, message)["statusReason"] == "unconfirmed"


def test_retry_delivers_the_same_message(advisor, failed_message, run_workers):
    advisor.post(f"/messages/{failed_message['id']}/retry", json={"id": str(uuid4())})
    run_workers()

    assert get_message(advisor, failed_message)["status"] == "delivered"


def test_repeated_retry_adds_one_attempt(advisor, failed_message, carrier, run_workers):
    carrier.set_mode(CarrierMode.REJECT)
    request = {"id": str(uuid4())}

    for _ in range(2):
        advisor.post(f"/messages/{failed_message['id']}/retry", json=request)
        run_workers()

    assert len(carrier.list_texts()) == 2


def test_locking_a_conversation_reads_consent_again(advisor, conversation, runtime):
    conversation_id = UUID(conversation["id"])
    with runtime.begin() as transaction:
        loaded_conversation = transaction.session.get_one(Conversation, conversation_id)
        receive_text(advisor, "STOP")

        lock_conversation(transaction, conversation_id)

        assert not loaded_conversation.can_be_messaged
