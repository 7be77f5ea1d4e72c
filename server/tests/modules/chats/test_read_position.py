from tests.support.chats import (
    find_chat,
    mark_chat_read,
    send_chat_message,
)


def test_sending_neither_adds_to_nor_clears_the_senders_unread_count(advisor, teammate, group):
    send_chat_message(teammate, group)

    send_chat_message(advisor, group)

    assert find_chat(advisor, group)["unreadCount"] == 1


def test_messages_after_the_read_position_stay_unread(advisor, teammate, group):
    for author in (teammate, advisor, teammate):
        send_chat_message(author, group)

    assert mark_chat_read(advisor, group, 1)["unreadCount"] == 1


def test_replies_before_the_read_position_count_as_read(advisor, teammate, group):
    root = send_chat_message(teammate, group)
    for author in (advisor, teammate, teammate):
        send_chat_message(author, group, parentId=root["id"])

    assert mark_chat_read(advisor, group, 3)["unreadCount"] == 1


def test_read_position_never_moves_back(advisor, teammate, group):
    send_chat_message(teammate, group)
    send_chat_message(teammate, group)
    mark_chat_read(advisor, group, 2)

    assert mark_chat_read(advisor, group, 1)["unreadCount"] == 0


def test_read_position_never_passes_the_last_message(advisor, teammate, group):
    mark_chat_read(advisor, group, 10**12)

    send_chat_message(teammate, group)

    assert find_chat(advisor, group)["unreadCount"] == 1


def test_reading_reaches_the_readers_other_devices_without_the_member_list(
    advisor, teammate, group
):
    message = send_chat_message(advisor, group)

    mark_chat_read(teammate, group, message["sequence"])

    chat = teammate.list_events()[-1]["chat"]
    assert (chat["readSequence"], chat["unreadCount"], "memberIds" in chat) == (1, 0, False)
