from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    get_message,
    list_messages,
    post_message,
    receive_text,
    send_message,
    start_conversation,
)


@pytest.fixture
def group(advisor, mms_center):
    return start_conversation(advisor, CLIENT_PHONE, OTHER_CLIENT_PHONE)


@pytest.fixture
def write_to_group(advisor, mms_center):
    def deliver(text, sender=CLIENT_PHONE, **options):
        recipients = {advisor.user.business_number, CLIENT_PHONE, OTHER_CLIENT_PHONE} - {sender}
        return mms_center.deliver(sender, recipients, text, **options)

    return deliver


def get_statuses_by_phone(advisor, group, message):
    phones = {contact["id"]: contact["phone"] for contact in group["contacts"]}
    deliveries = get_message(advisor, message)["deliveries"]
    return {phones[delivery["contactId"]]: delivery["status"] for delivery in deliveries}


def test_each_recipient_sees_the_rest_of_the_group(advisor, group, mms_center, run_workers):
    send_message(advisor, group)
    run_workers()

    assert {item.recipient: item.displayed_recipients for item in mms_center.submissions} == {
        CLIENT_PHONE: [OTHER_CLIENT_PHONE],
        OTHER_CLIENT_PHONE: [CLIENT_PHONE],
    }


@pytest.mark.parametrize("body", ["Thanks 😀", "José’s 401(k)", "a<b>&\n" * 266], ids=len)
def test_text_reaches_the_carrier_unchanged(advisor, group, mms_center, run_workers, body):
    send_message(advisor, group, body)
    run_workers()

    assert mms_center.submissions[0].content_by_type["text/plain"].decode() == body


def test_group_of_eleven_is_refused(advisor):
    phones = [f"+121255501{index:02d}" for index in range(11)]

    response = advisor.post("/conversations", json={"id": str(uuid4()), "phones": phones})

    assert response.status_code == 422


def test_group_on_the_chat_network_is_refused(advisor):
    phones = [CLIENT_PHONE, OTHER_CLIENT_PHONE]
    request = {"id": str(uuid4()), "phones": phones, "channel": "chat_network"}

    assert advisor.post("/conversations", json=request).json()["code"] == "group_requires_sms"


def test_each_recipient_has_a_delivery_state(advisor, group, mms_center, run_workers):
    mms_center.status_codes_by_recipient[OTHER_CLIENT_PHONE] = 2002
    message = send_message(advisor, group)
    run_workers()

    mms_center.report(mms_center.submissions[0], "Retrieved")

    assert get_statuses_by_phone(advisor, group, message) == {
        CLIENT_PHONE: "delivered",
        OTHER_CLIENT_PHONE: "failed",
    }


def test_retry_covers_only_the_failed_recipient(advisor, group, mms_center, run_workers):
    mms_center.status_codes_by_recipient[OTHER_CLIENT_PHONE] = 4006
    message = send_message(advisor, group)
    run_workers()
    mms_center.status_codes_by_recipient.clear()

    advisor.post(f"/messages/{message['id']}/retry", json={"id": str(uuid4())})
    run_workers()

    assert [item.recipient for item in mms_center.submissions] == [CLIENT_PHONE, OTHER_CLIENT_PHONE]


@pytest.mark.parametrize(
    ("mm_status", "expected_status"),
    [("Retrieved", "delivered"), ("Expired", "failed"), ("Deferred", "sent")],
)
def test_report_that_precedes_the_response_counts(
    advisor, group, mms_center, run_workers, mm_status, expected_status
):
    mms_center.before_response = lambda submission: mms_center.report(submission, mm_status)
    message = send_message(advisor, group)

    run_workers()

    assert get_message(advisor, message)["status"] == expected_status


def test_lost_response_is_unconfirmed_and_not_sent_again(
    advisor, group, mms_center, clock, run_workers
):
    mms_center.before_response = lambda submission: True
    message = send_message(advisor, group)
    run_workers()

    clock.advance(minutes=5)
    run_workers()

    assert get_message(advisor, message)["statusReason"] == "unconfirmed"
    assert len(mms_center.submissions) == 2


def test_group_text_fails_without_an_mms_center(advisor, group, runtime, run_workers):
    runtime.providers = replace(runtime.providers, mms=None)
    message = send_message(advisor, group)

    run_workers()

    assert get_message(advisor, message)["statusReason"] == "not_connected"


def test_nobody_is_texted_once_a_participant_opts_out(advisor, group, mms_center, run_workers):
    receive_text(advisor, "STOP", sender=OTHER_CLIENT_PHONE)

    send_message(advisor, group)
    run_workers()

    assert mms_center.submissions == []


def test_reply_joins_the_group_with_its_sender(advisor, group, write_to_group):
    write_to_group("José’s in 😀", sender=OTHER_CLIENT_PHONE)

    [message] = list_messages(advisor, group)
    [sender] = [item for item in group["contacts"] if item["id"] == message["senderContactId"]]
    assert (sender["phone"], message["body"]) == (OTHER_CLIENT_PHONE, "José’s in 😀")


def test_simultaneous_replies_share_one_new_group(advisor, write_to_group):
    run_concurrently(
        lambda: write_to_group("First"), lambda: write_to_group("Second", OTHER_CLIENT_PHONE)
    )

    assert [item["unreadCount"] for item in advisor.list_all("/conversations")] == [2]


def test_repeated_delivery_adds_one_message(advisor, group, write_to_group):
    write_to_group("Hello", linked_id="mms-1")
    write_to_group("Hello", linked_id="mms-1")

    assert len(list_messages(advisor, group)) == 1


@pytest.mark.parametrize(
    ("subject", "expected_body"), [("NoSubject", "Hello"), ("Our 529", "Our 529\nHello")]
)
def test_written_subject_is_kept(advisor, group, write_to_group, subject, expected_body):
    write_to_group("Hello", subject=subject)

    assert list_messages(advisor, group)[0]["body"] == expected_body


def test_stop_in_a_group_opts_out_only_its_sender(advisor, write_to_group):
    write_to_group("STOP")

    opted_out = [item["phone"] for item in advisor.list_all("/contacts") if item["optedOut"]]
    assert opted_out == [CLIENT_PHONE]


def test_stop_in_a_group_covers_a_teammates_chat_network_conversation(teammate, write_to_group):
    create_contact(teammate, chat_network_id="margaret.o")
    request = {"id": str(uuid4()), "phones": [CLIENT_PHONE], "channel": "chat_network"}
    conversation = teammate.post("/conversations", json=request).json()

    write_to_group("STOP")

    assert send_message(teammate, conversation)["status"] == "canceled"


def test_help_in_a_group_is_answered_privately(write_to_group, carrier, run_workers):
    write_to_group("HELP")
    run_workers()

    assert [text.to for text in carrier.list_texts()] == [CLIENT_PHONE]


def test_two_advisors_in_a_group_both_receive_it(advisor, teammate, mms_center):
    members = [advisor, teammate]

    mms_center.deliver(CLIENT_PHONE, [member.user.business_number for member in members], "Hello")

    assert [len(member.list_all("/conversations")) for member in members] == [1, 1]


def test_larger_group_that_a_client_started_cannot_be_sent_to(advisor, mms_center):
    phones = [f"+121255501{index:02d}" for index in range(10)]
    mms_center.deliver(CLIENT_PHONE, [advisor.user.business_number, *phones], "Hello all")

    [group] = advisor.list_all("/conversations")

    assert post_message(advisor, group).json()["code"] == "group_too_large"
