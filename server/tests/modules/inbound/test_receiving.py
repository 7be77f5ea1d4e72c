from functools import partial

from ledgerline.modules.messaging.models import Channel
from tests.support.concurrency import run_concurrently
from tests.support.inbound import receive_message
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    get_only_contact,
    list_messages,
    receive_text,
    start_conversation,
)


def test_unknown_sender_becomes_a_contact(advisor):
    receive_text(advisor, "Hello")

    assert get_only_contact(advisor)["phone"] == CLIENT_PHONE


def test_repeated_webhook_stores_one_message(advisor):
    run_concurrently(*[lambda: receive_text(advisor, "Hello", provider_message_id="a1")] * 3)

    assert len(list_messages(advisor, start_conversation(advisor))) == 1


def test_one_provider_id_reaches_each_business_number(advisor, teammate):
    for member in (advisor, teammate):
        receive_text(member, "Hello", provider_message_id="a1")

    assert [len(member.list_all("/conversations")) for member in (advisor, teammate)] == [1, 1]


def test_concurrent_first_texts_share_one_conversation(advisor):
    run_concurrently(*[lambda: receive_text(advisor, "Hello")] * 4)

    assert [item["unreadCount"] for item in advisor.list_all("/conversations")] == [4]


def test_concurrent_stops_in_a_group_with_two_advisors_do_not_deadlock(advisor, teammate):
    phones = [CLIENT_PHONE, OTHER_CLIENT_PHONE]
    deliveries = [
        partial(receive_message, member, "STOP", sender=phone, group_recipients=phones)
        for member in (advisor, teammate)
        for phone in phones
    ]
    conversations = [start_conversation(member, *phones) for member in (advisor, teammate)]

    for _ in range(3):
        run_concurrently(*deliveries)

    assert len(list_messages(advisor, conversations[0])) == 6
    assert len(list_messages(teammate, conversations[1])) == 6


def test_concurrent_first_stops_to_two_advisors_do_not_deadlock(advisor, teammate):
    members = (advisor, teammate)

    run_concurrently(*(partial(receive_text, member, "STOP") for member in members))

    assert [get_only_contact(member)["optedOut"] for member in members] == [True, True]


def test_text_from_a_short_code_is_archived(advisor, archiver, run_workers):
    receive_text(advisor, "Your package shipped", sender="69877")
    run_workers()

    assert [record.body for record in archiver.list_records()] == ["Your package shipped"]


def test_record_of_a_blocked_numbers_group_text_names_the_group(advisor, archiver, run_workers):
    create_contact(advisor, blocked=True)
    headers = []
    archiver.deliver_record = lambda target, message: headers.append(message["To"])

    receive_message(advisor, group_recipients=[OTHER_CLIENT_PHONE])
    run_workers()

    assert OTHER_CLIENT_PHONE in headers[0]


def test_stop_without_a_valid_number_covers_the_contact_with_its_chat_network_id(advisor):
    create_contact(advisor, chat_network_id="margaret.o")

    receive_message(
        advisor,
        channel=Channel.CHAT_NETWORK,
        sender="",
        sender_chat_network_id="margaret.o",
        body="STOP",
    )

    assert get_only_contact(advisor)["optedOut"]
