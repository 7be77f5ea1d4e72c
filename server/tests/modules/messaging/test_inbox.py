from uuid import uuid4

import pytest

from dev.fakes.carrier import CarrierMode
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    list_messages,
    receive_text,
    schedule_message,
    send_message,
    start_conversation,
)


def list_inbox_phones(member, **parameters):
    return [
        item["contacts"][0]["phone"] for item in member.list_all("/conversations", **parameters)
    ]


def get_only_conversation(member):
    [conversation] = member.list_all("/conversations")
    return conversation


@pytest.fixture
def failed_message(advisor, carrier, run_workers):
    carrier.set_mode(CarrierMode.UNREACHABLE)
    message = send_message(advisor, start_conversation(advisor))
    run_workers()
    return message


def test_messages_with_one_timestamp_page_without_gaps_or_repeats(advisor):
    conversation = start_conversation(advisor)
    sent_ids = [send_message(advisor, conversation)["id"] for _ in range(45)]

    messages = advisor.list_all(f"/conversations/{conversation['id']}/messages", limit=20)

    assert [message["id"] for message in messages] == sorted(sent_ids, reverse=True)


def test_malformed_cursor_is_refused(advisor):
    response = advisor.get("/conversations", params={"cursor": "abc"})

    assert response.json()["code"] == "invalid_cursor"


def test_newest_conversation_is_first(advisor, clock):
    receive_text(advisor, "Earlier")
    clock.advance(minutes=1)
    receive_text(advisor, "Later", sender=OTHER_CLIENT_PHONE)

    assert list_inbox_phones(advisor, limit=1) == [OTHER_CLIENT_PHONE, CLIENT_PHONE]


def test_participant_order_does_not_create_a_second_group(advisor):
    first = start_conversation(advisor, CLIENT_PHONE, OTHER_CLIENT_PHONE)

    assert start_conversation(advisor, OTHER_CLIENT_PHONE, CLIENT_PHONE)["id"] == first["id"]


@pytest.mark.parametrize(
    ("search", "matching_body", "other_body"),
    [
        ("100%", "Up 100% today", "Up 1000 today"),
        ("a_b", "file a_b", "file a-b"),
        ("will", "Update my WILL", "Update my trust"),
        ("@", "me@example.com", "no address"),
        ("jose", "Ask José", "Ask Jorge"),
    ],
)
def test_search_matches_literally_ignoring_case_and_accents(
    advisor, search, matching_body, other_body
):
    receive_text(advisor, matching_body)
    receive_text(advisor, other_body, sender=OTHER_CLIENT_PHONE)

    assert list_inbox_phones(advisor, search=search) == [CLIENT_PHONE]


@pytest.mark.parametrize("search", ["okafor", "(212) 555"])
def test_search_matches_the_contact(advisor, search):
    create_contact(advisor, name="Margaret Okafor")
    receive_text(advisor, "Hello")
    receive_text(advisor, "Hello", sender=OTHER_CLIENT_PHONE)

    assert list_inbox_phones(advisor, search=search) == [CLIENT_PHONE]


@pytest.mark.parametrize(
    ("inbox_filter", "add_matching_conversation"),
    [
        ("unread", lambda advisor: receive_text(advisor, "Hello")),
        ("scheduled", lambda advisor: schedule_message(advisor, start_conversation(advisor))),
        ("opted_out", lambda advisor: receive_text(advisor, "STOP")),
    ],
)
def test_filter_lists_only_matching_conversations(advisor, inbox_filter, add_matching_conversation):
    send_message(advisor, start_conversation(advisor, OTHER_CLIENT_PHONE))
    add_matching_conversation(advisor)

    assert list_inbox_phones(advisor, filter=inbox_filter) == [CLIENT_PHONE]


def test_message_newer_than_the_read_mark_stays_unread(advisor, clock):
    receive_text(advisor, "Seen")
    conversation = start_conversation(advisor)
    [seen] = list_messages(advisor, conversation)
    clock.advance(seconds=1)
    receive_text(advisor, "Not seen")

    response = advisor.post(
        f"/conversations/{conversation['id']}/read", json={"readThrough": seen["occurredAt"]}
    )

    assert response.json()["unreadCount"] == 1


@pytest.mark.usefixtures("failed_message")
def test_failure_of_the_last_message_is_published_with_its_conversation(advisor):
    conversation = advisor.list_events("conversation.updated")[-1]["conversation"]

    assert conversation["lastMessageStatusReason"] == "gateway_unavailable"


def test_retry_clears_the_conversations_failure(advisor, failed_message):
    advisor.post(f"/messages/{failed_message['id']}/retry", json={"id": str(uuid4())})

    assert get_only_conversation(advisor)["lastMessageStatusReason"] is None


def test_failure_of_an_earlier_message_leaves_the_preview(advisor, carrier, run_workers):
    carrier.set_mode(CarrierMode.UNREACHABLE)
    send_message(advisor, start_conversation(advisor))
    receive_text(advisor, "Later")

    run_workers()

    conversation = get_only_conversation(advisor)
    assert conversation["lastMessagePreview"] == "Later"
    assert conversation["lastMessageStatusReason"] is None


def test_canceled_first_message_is_marked_in_the_inbox(advisor):
    message = schedule_message(advisor, start_conversation(advisor))

    advisor.post(f"/messages/{message['id']}/cancel")

    assert get_only_conversation(advisor)["lastMessageStatusReason"] == "canceled_by_advisor"


def test_edit_of_a_scheduled_first_message_changes_the_preview(advisor):
    message = schedule_message(advisor, start_conversation(advisor), "Draft")

    advisor.put(f"/messages/{message['id']}", json=message | {"body": "Final"})

    assert get_only_conversation(advisor)["lastMessagePreview"] == "Final"
