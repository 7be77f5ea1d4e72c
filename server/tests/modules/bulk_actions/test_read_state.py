from tests.support.accounts import get_json
from tests.support.messaging import (
    OTHER_CLIENT_PHONE,
    receive_text,
    send_message,
    start_conversation,
)


def post_read_state(member, conversations, *, is_unread):
    request = {"conversationIds": [item["id"] for item in conversations], "isUnread": is_unread}
    return member.post("/conversations/read-state", json=request)


def list_unread_counts(member):
    return [conversation["unreadCount"] for conversation in member.list_all("/conversations")]


def test_several_conversations_are_marked_read(advisor):
    receive_text(advisor, "Hello")
    receive_text(advisor, "Hello", sender=OTHER_CLIENT_PHONE)

    get_json(post_read_state(advisor, advisor.list_all("/conversations"), is_unread=False))

    assert list_unread_counts(advisor) == [0, 0]


def test_read_conversation_is_marked_unread(advisor):
    conversation = start_conversation(advisor)
    send_message(advisor, conversation)

    get_json(post_read_state(advisor, [conversation], is_unread=True))

    assert list_unread_counts(advisor) == [1]


def test_unread_conversation_keeps_its_count(advisor):
    receive_text(advisor, "First")
    receive_text(advisor, "Second")

    get_json(post_read_state(advisor, advisor.list_all("/conversations"), is_unread=True))

    assert list_unread_counts(advisor) == [2]


def test_selection_with_a_teammates_conversation_changes_nothing(advisor, teammate):
    receive_text(advisor, "Hello")
    receive_text(teammate, "Hello")
    selection = advisor.list_all("/conversations") + teammate.list_all("/conversations")

    response = post_read_state(advisor, selection, is_unread=False)

    assert response.status_code == 404
    assert list_unread_counts(advisor) + list_unread_counts(teammate) == [1, 1]
