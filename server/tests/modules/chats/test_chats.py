from uuid import uuid4

from tests.support.accounts import get_json
from tests.support.chats import (
    create_chat,
    find_chat,
    post_chat,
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


def test_channel_name_is_unique_ignoring_case_and_hash(advisor, teammate):
    create_chat(advisor, chat_type="channel", name="compliance")

    response = post_chat(teammate, chat_type="channel", name="#Compliance")

    assert response.json()["code"] == "name_taken"


def test_channels_are_listed_to_non_members_by_name(advisor, admin, group):
    for name in ("trading", "compliance", "operations"):
        create_chat(advisor, chat_type="channel", name=name)

    names = [channel["name"] for channel in admin.list_all("/channels", limit=2)]

    assert names == ["compliance", "operations", "trading"]


def test_rename_reaches_the_other_members(advisor, teammate, group):
    advisor.patch(f"/chats/{group['id']}", json={"name": "Becker rollover"})

    assert teammate.list_events("chat.updated")[-1]["chat"]["name"] == "Becker rollover"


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
