import pytest

from tests.support.chats import create_chat, send_chat_message
from tests.support.notifications import list_alerts, register_push_token


@pytest.fixture
def deliver_alerts(runtime, run_workers, advisor, teammate):
    """Returns a function that runs the workers and lists the (title, path) of every alert."""
    register_push_token(advisor, "advisor-device")
    register_push_token(teammate, "teammate-device")

    def list_delivered_alerts():
        run_workers()
        return [(alert.title, alert.path) for alert in list_alerts(runtime)]

    return list_delivered_alerts


def test_dm_notifies_the_recipient_once(advisor, teammate, deliver_alerts):
    chat = create_chat(advisor, [teammate], chat_type="dm")

    send_chat_message(advisor, chat, "@Jordan are you in?")

    assert deliver_alerts() == [("Alex Morgan", f"/chats/{chat['id']}")]


def test_group_message_without_a_mention_notifies_nobody(advisor, group, deliver_alerts):
    send_chat_message(advisor, group)

    assert deliver_alerts() == []


def test_mention_in_a_reply_links_to_the_thread(advisor, group, deliver_alerts):
    root = send_chat_message(advisor, group)

    send_chat_message(advisor, group, "@Jordan see this", parentId=root["id"])

    expected_path = f"/chats/{group['id']}/threads/{root['id']}"
    assert deliver_alerts() == [("Alex Morgan in Okafor estate plan", expected_path)]


def test_mention_added_by_an_edit_notifies_once(advisor, group, deliver_alerts):
    message = send_chat_message(advisor, group)

    for body in ("Hello @Jordan", "Hello again @Jordan"):
        advisor.patch(f"/chat-messages/{message['id']}", json={"body": body})

    assert len(deliver_alerts()) == 1
