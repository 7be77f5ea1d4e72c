from tests.support.concurrency import run_concurrently
from tests.support.messaging import (
    CLIENT_PHONE,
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


def test_concurrent_first_texts_share_one_conversation(advisor):
    run_concurrently(*[lambda: receive_text(advisor, "Hello")] * 4)

    assert [item["unreadCount"] for item in advisor.list_all("/conversations")] == [4]


def test_text_from_a_short_code_is_archived(advisor, archiver, run_workers):
    receive_text(advisor, "Your package shipped", sender="69877")
    run_workers()

    assert [record.body for record in archiver.list_records()] == ["Your package shipped"]
