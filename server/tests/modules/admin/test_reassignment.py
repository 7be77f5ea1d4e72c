from datetime import date

import pytest
from sqlalchemy import select

from ledgerline.core.jobs import Job
from ledgerline.modules.calls.models import Call
from ledgerline.modules.inbound.service import InboundMessage, receive_message
from ledgerline.modules.messaging.outbound import DISPATCH_JOB
from tests.support.accounts import sign_in_device
from tests.support.automations import create_automation
from tests.support.calls import receive_call
from tests.support.members import deactivate_member, put_member
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    get_message,
    get_only_contact,
    list_messages,
    receive_text,
    schedule_message,
    send_message,
    start_conversation,
)


@pytest.fixture
def deactivate_advisor(admin, advisor, teammate):
    """Returns a function that deactivates `advisor`, with `teammate` as the successor."""
    return lambda: deactivate_member(admin, advisor, teammate)


def list_inbox_bodies(member):
    return [
        sorted(message["body"] for message in list_messages(member, conversation))
        for conversation in member.list_all("/conversations")
    ]


def test_successor_gets_the_conversations(advisor, teammate, deactivate_advisor):
    receive_text(advisor, "Before")

    deactivate_advisor()

    assert list_inbox_bodies(teammate) == [["Before"]]


def test_text_to_the_reassigned_number_reaches_the_successor(advisor, teammate, deactivate_advisor):
    deactivate_advisor()

    receive_text(advisor, "After")

    assert list_inbox_bodies(teammate) == [["After"]]


def test_number_follows_a_second_deactivation(admin, advisor, teammate, deactivate_advisor):
    deactivate_advisor()
    deactivate_member(admin, teammate, admin)

    receive_text(advisor, "After")

    assert list_inbox_bodies(admin) == [["After"]]


@pytest.mark.parametrize("phones", [[CLIENT_PHONE], [CLIENT_PHONE, OTHER_CLIENT_PHONE]])
def test_conversations_with_the_same_clients_merge(advisor, teammate, deactivate_advisor, phones):
    send_message(advisor, start_conversation(advisor, *phones), "From Alex")
    send_message(teammate, start_conversation(teammate, *phones), "From Jordan")

    deactivate_advisor()

    assert list_inbox_bodies(teammate) == [["From Alex", "From Jordan"]]


def test_reply_joins_the_conversation_of_a_merged_contact(advisor, teammate, deactivate_advisor):
    receive_text(advisor, "Before")
    create_contact(teammate)
    deactivate_advisor()

    receive_text(teammate, "Reply")

    assert list_inbox_bodies(teammate) == [["Before", "Reply"]]


def test_merged_conversation_keeps_the_latest_inbound_time(
    advisor, teammate, deactivate_advisor, clock
):
    """The chat network's 24-hour window is counted from it."""
    receive_text(teammate, "Earlier")
    clock.advance(days=2)
    receive_text(advisor, "Later")

    deactivate_advisor()

    [conversation] = teammate.list_all("/conversations")
    assert conversation["lastInboundAt"] == "2027-01-15T15:00:00Z"


def test_merged_contact_keeps_its_details_and_gains_missing_ones(
    advisor, teammate, deactivate_advisor
):
    create_contact(advisor, name="Peggy Okafor", birthday=date(1958, 3, 7))
    create_contact(teammate, name="Margaret Okafor")

    deactivate_advisor()

    contact = get_only_contact(teammate)
    assert (contact["name"], contact["birthday"]) == ("Margaret Okafor", "1958-03-07")


def test_merged_opt_out_cancels_the_successors_scheduled_text(
    advisor, teammate, deactivate_advisor
):
    create_contact(advisor, opted_out_by_advisor=True)
    message = schedule_message(teammate, start_conversation(teammate))

    deactivate_advisor()

    assert get_message(teammate, message)["status"] == "canceled"


def test_merged_block_removes_the_conversation(advisor, teammate, deactivate_advisor):
    create_contact(advisor, blocked=True)
    receive_text(teammate, "Hello")

    deactivate_advisor()

    assert teammate.list_all("/conversations") == []


def test_merged_contact_keeps_the_consent_history(advisor, teammate, deactivate_advisor):
    advisor.post(f"/contacts/{create_contact(advisor).id}/opt-out").raise_for_status()
    kept_contact = create_contact(teammate)

    deactivate_advisor()

    assert len(teammate.list_all(f"/contacts/{kept_contact.id}/consent-changes")) == 1


def test_members_scheduled_text_is_canceled(advisor, teammate, deactivate_advisor):
    message = schedule_message(advisor, start_conversation(advisor))

    deactivate_advisor()

    assert get_message(teammate, message)["status"] == "canceled"


def test_contact_created_during_the_deactivation_is_reassigned_later(
    advisor, teammate, deactivate_advisor, clock, run_workers
):
    deactivate_advisor()
    create_contact(advisor)

    clock.advance(minutes=1)
    run_workers()

    assert get_only_contact(teammate)["phone"] == CLIENT_PHONE


def test_call_to_the_reassigned_number_rings_the_successor(advisor, teammate, deactivate_advisor):
    deactivate_advisor()

    call = receive_call(advisor).fetch(teammate)

    assert call["ownLeg"]["status"] == "ringing"


def test_earlier_call_survives_the_merge_of_its_contact(
    runtime, advisor, teammate, deactivate_advisor
):
    call = receive_call(advisor)
    kept_contact = create_contact(teammate)

    deactivate_advisor()

    with runtime.begin() as transaction:
        assert transaction.session.get_one(Call, call.id).contact_id == kept_contact.id


def test_reassigned_number_is_no_participant_of_a_group_text(
    runtime, advisor, teammate, deactivate_advisor
):
    deactivate_advisor()
    group_text = InboundMessage(
        provider_message_id="1",
        sender=CLIENT_PHONE,
        recipient=advisor.user.business_number,
        group_recipients=[advisor.user.business_number, OTHER_CLIENT_PHONE],
        body="Hello both",
    )

    with runtime.begin() as transaction:
        receive_message(transaction, group_text)

    phones = {contact["phone"] for contact in teammate.list_all("/contacts")}
    assert phones == {CLIENT_PHONE, OTHER_CLIENT_PHONE}


def test_automations_stay_paused_after_a_reactivation(admin, advisor, deactivate_advisor):
    create_automation(advisor, "birthday")
    deactivate_advisor()

    put_member(admin, advisor, reactivate=True)

    automations = sign_in_device(advisor).list_all("/automations")
    assert [automation["enabled"] for automation in automations] == [False]


@pytest.fixture
def merged_queued_message(advisor, teammate, deactivate_advisor):
    start_conversation(teammate)
    message = send_message(advisor, start_conversation(advisor), "Queued")
    deactivate_advisor()
    return message


def test_queued_text_of_a_merged_conversation_is_sent(merged_queued_message, carrier, run_workers):
    run_workers()

    assert [text.body for text in carrier.list_texts()] == ["Queued"]


def test_dispatch_job_of_a_merged_conversation_ends(merged_queued_message, runtime, run_workers):
    run_workers()

    with runtime.read() as transaction:
        job_names = transaction.session.scalars(select(Job.name)).all()
    assert DISPATCH_JOB.name not in job_names
