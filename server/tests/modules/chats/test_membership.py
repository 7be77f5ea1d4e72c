from tests.support.accounts import get_json
from tests.support.chats import (
    create_chat,
    find_chat,
    list_chat_messages,
    post_chat,
    post_chat_message,
    remove_chat_member,
    send_chat_message,
)


def test_member_of_another_firm_cannot_be_added(advisor, other_firm_admin):
    assert post_chat(advisor, [other_firm_admin]).json()["code"] == "unknown_teammate"


def test_dm_refuses_a_third_member(advisor, teammate, admin):
    chat = create_chat(advisor, [teammate], chat_type="dm")

    response = advisor.post(f"/chats/{chat['id']}/members", json={"memberIds": [admin.id]})

    assert response.status_code == 409


def test_joining_a_channel_shows_its_history_as_read(advisor, teammate):
    channel = create_chat(advisor, chat_type="channel")
    send_chat_message(advisor, channel)

    joined_channel = get_json(teammate.post(f"/channels/{channel['id']}/join"))

    assert (joined_channel["unreadCount"], len(list_chat_messages(teammate, channel))) == (0, 1)


def test_group_cannot_be_joined(admin, group):
    assert admin.post(f"/channels/{group['id']}/join").status_code == 404


def test_added_member_is_announced_to_the_others(advisor, teammate, admin, group):
    advisor.post(f"/chats/{group['id']}/members", json={"memberIds": [admin.id]})

    member_ids = teammate.list_events("chat.updated")[-1]["chat"]["memberIds"]
    assert sorted(member_ids) == sorted([advisor.id, teammate.id, admin.id])


def test_member_cannot_remove_another(advisor, teammate, group):
    assert remove_chat_member(teammate, group, advisor).status_code == 403


def test_member_can_leave(advisor, teammate, group):
    remove_chat_member(teammate, group, teammate)

    assert find_chat(advisor, group)["memberIds"] == [advisor.id]


def test_admin_in_the_chat_can_remove_its_creator(advisor, admin):
    chat = create_chat(advisor, [admin])

    remove_chat_member(admin, chat, advisor)

    assert find_chat(admin, chat)["memberIds"] == [admin.id]


def test_removed_member_receives_no_later_event(advisor, teammate, group):
    remove_chat_member(advisor, group, teammate)

    send_chat_message(advisor, group)

    assert teammate.list_events()[-1]["type"] == "chat.removed"


def test_removed_member_cannot_send(advisor, teammate, group):
    remove_chat_member(advisor, group, teammate)

    assert post_chat_message(teammate, group).status_code == 404


def test_removed_member_cannot_read_the_history(advisor, teammate, group):
    send_chat_message(advisor, group)

    remove_chat_member(advisor, group, teammate)

    assert teammate.get(f"/chats/{group['id']}/messages").status_code == 404
