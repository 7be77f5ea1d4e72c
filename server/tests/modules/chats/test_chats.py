from uuid import uuid4

from tests.support.accounts import get_json
from tests.support.chats import (
    create_chat,
    find_chat,
    list_chat_messages,
    mark_chat_read,
    post_chat,
    post_chat_message,
    remove_chat_member,
    send_chat_message,
)
from tests.support.concurrency import run_concurrently


def test_two_people_who_start_a_dm_at_once_share_one(advisor, teammate):
    first, second = run_concurrently(
        lambda: create_chat(advisor, [teammate], chat_type="dm"),
        lambda: create_chat(teammate, [advisor], chat_type="dm"),
    )

    assert first["id"] == second["id"]


def test_repeated_creation_makes_one_group(advisor, teammate):
    chat_id = str(uuid4())
    create_chat(advisor, [teammate], chat_id=chat_id)

    create_chat(advisor, [teammate], chat_id=chat_id)

    assert len(advisor.list_all("/chats")) == 1


def test_member_of_another_firm_cannot_be_added(advisor, other_firm_admin):
    assert post_chat(advisor, [other_firm_admin]).json()["code"] == "unknown_teammate"


def test_channel_name_is_unique_ignoring_case_and_hash(advisor, teammate):
    create_chat(advisor, chat_type="channel", name="compliance")

    response = post_chat(teammate, chat_type="channel", name="#Compliance")

    assert response.json()["code"] == "name_taken"


def test_dm_refuses_a_third_member(advisor, teammate, admin):
    chat = create_chat(advisor, [teammate], chat_type="dm")

    response = advisor.post(f"/chats/{chat['id']}/members", json={"memberIds": [admin.id]})

    assert response.status_code == 409


def test_channels_are_listed_to_non_members_by_name(advisor, admin, group):
    for name in ("trading", "compliance", "operations"):
        create_chat(advisor, chat_type="channel", name=name)

    names = [channel["name"] for channel in admin.list_all("/channels", limit=2)]

    assert names == ["compliance", "operations", "trading"]


def test_joining_a_channel_shows_its_history_as_read(advisor, teammate):
    channel = create_chat(advisor, chat_type="channel")
    send_chat_message(advisor, channel)

    joined_channel = get_json(teammate.post(f"/channels/{channel['id']}/join"))

    assert (joined_channel["unreadCount"], len(list_chat_messages(teammate, channel))) == (0, 1)


def test_group_cannot_be_joined(admin, group):
    assert admin.post(f"/channels/{group['id']}/join").status_code == 404


def test_rename_reaches_the_other_members(advisor, teammate, group):
    advisor.patch(f"/chats/{group['id']}", json={"name": "Becker rollover"})

    assert teammate.list_events("chat.updated")[-1]["chat"]["name"] == "Becker rollover"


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


def test_pin_is_personal(advisor, teammate, group):
    advisor.put(f"/chats/{group['id']}/pin", json={"isPinned": True})

    pins = [find_chat(member, group)["pinnedBy"] for member in (advisor, teammate)]
    assert pins == [[advisor.id], []]


def test_messages_during_paging_skip_and_repeat_no_chat(advisor, teammate):
    chats = [create_chat(advisor, [teammate]) for _ in range(6)]
    first_page = get_json(advisor.get("/chats", params={"limit": 3}))

    for chat in reversed(chats):
        send_chat_message(teammate, chat)
    second_page = get_json(advisor.get("/chats", params={"cursor": first_page["nextCursor"]}))

    listed_ids = [chat["id"] for chat in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(chat["id"] for chat in chats)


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
