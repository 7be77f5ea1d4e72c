"""What a change of consent does to a message that has not reached the client."""

from uuid import uuid4

from sqlalchemy import update

from dev.fakes.carrier import CarrierMode
from ledgerline.modules.contacts.models import Contact
from tests.support.messaging import receive_text, schedule_message, send_message, start_conversation


def test_due_message_without_consent_is_never_queued(
    advisor, runtime, archiver, clock, run_workers
):
    schedule_message(advisor, start_conversation(advisor), minutes=10)
    # Written directly, because the consent service would cancel the message itself.
    with runtime.begin() as transaction:
        transaction.session.execute(update(Contact).values(opted_out_by_advisor=True))

    clock.advance(minutes=10)
    run_workers()

    assert archiver.list_records() == []


def test_failed_message_cannot_be_retried_after_stop(advisor, carrier, run_workers):
    carrier.set_mode(CarrierMode.REJECT)
    message = send_message(advisor, start_conversation(advisor))
    run_workers()
    receive_text(advisor, "STOP")

    response = advisor.post(f"/messages/{message['id']}/retry", json={"id": str(uuid4())})

    assert response.json()["code"] == "contact_opted_out"


def test_archive_notes_that_stop_canceled_a_queued_message(advisor, archiver, run_workers):
    send_message(advisor, start_conversation(advisor), "Hello")

    receive_text(advisor, "STOP")
    run_workers()

    records = [(record.record_type, record.body) for record in archiver.list_records()]
    assert ("client_message_canceled", "Hello") in records
