from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.archive.schemas import RecordContent
from tests.support.accounts import create_member, get_json
from tests.support.chats import (
    create_chat,
    find_chat,
    list_chat_messages,
    mark_chat_read,
    post_chat_message,
    send_chat_message,
)
from tests.support.concurrency import run_concurrently


def list_archived_versions(runtime):
    with runtime.begin() as transaction:
        records = transaction.session.scalars(select(ArchiveRecord))
        return {
            record.source_type: RecordContent.model_validate_json(record.content).body
            for record in records
        }


def set_reaction(member, message, *, is_selected=True):
    request = {"emoji": "👍", "isSelected": is_selected}
    return get_json(member.put(f"/chat-messages/{message['id']}/reaction", json=request))


@pytest.mark.parametrize("body", ["Thanks 😀", 'José’s "401(k)" \\ </script>\n', "x" * 4000])
def test_body_is_stored_unchanged(advisor, teammate, group, body):
    send_chat_message(advisor, group, body)

    assert list_chat_messages(teammate, group)[0]["body"] == body


@pytest.mark.parametrize("body", ["", " \n", "x" * 4001])
def test_blank_or_oversized_body_is_refused(advisor, group, body):
    assert post_chat_message(advisor, group, body).status_code == 422


def test_concurrent_repeats_make_one_message(advisor, teammate, group):
    send = partial(send_chat_message, advisor, group, id=str(uuid4()))

    first, second = run_concurrently(send, send)

    assert first == second
    assert find_chat(teammate, group)["unreadCount"] == 1


def test_reused_id_with_other_content_is_a_conflict(advisor, group):
    message = send_chat_message(advisor, group)

    assert post_chat_message(advisor, group, "Other", id=message["id"]).status_code == 409


def test_concurrent_sends_and_reads_number_messages_without_gaps(advisor, teammate, group):
    def send_messages(member):
        for _ in range(15):
            send_chat_message(member, group)

    def read_messages(member):
        for sequence in range(15):
            mark_chat_read(member, group, sequence)

    members = (advisor, teammate)
    run_concurrently(
        *(partial(work, member) for work in (send_messages, read_messages) for member in members)
    )

    sequences = [message["sequence"] for message in list_chat_messages(advisor, group, limit=7)]
    assert sequences == list(range(30, 0, -1))


@pytest.mark.parametrize("cursor", ["x", "-1", "9" * 100])
def test_invalid_cursor_is_refused(advisor, group, cursor):
    response = advisor.get(f"/chats/{group['id']}/messages", params={"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


def test_dm_to_a_deactivated_teammate_is_refused(runtime, advisor, teammate):
    chat = create_chat(advisor, [teammate], chat_type="dm")
    with runtime.begin() as transaction:
        accounts.get_user(transaction, teammate.user.id).deactivated_at = transaction.now

    assert post_chat_message(advisor, chat).json()["code"] == "teammate_deactivated"


def test_reply_is_listed_in_its_thread_and_counted_on_the_root(advisor, teammate, group):
    root = send_chat_message(advisor, group)

    reply = send_chat_message(teammate, group, parentId=root["id"])

    assert advisor.list_all(f"/chat-messages/{root['id']}/replies") == [reply]
    assert [message["replyCount"] for message in list_chat_messages(advisor, group)] == [1]


def test_repeated_reply_is_counted_once(advisor, group):
    root = send_chat_message(advisor, group)
    reply = send_chat_message(advisor, group, parentId=root["id"])

    send_chat_message(advisor, group, parentId=root["id"], id=reply["id"])

    assert list_chat_messages(advisor, group)[0]["replyCount"] == 1


def test_reply_to_a_message_of_another_chat_is_refused(advisor, teammate, group):
    root = send_chat_message(advisor, create_chat(advisor, [teammate]))

    assert post_chat_message(advisor, group, parentId=root["id"]).json()["code"] == "invalid_parent"


@pytest.mark.parametrize(
    ("body", "expected_texts"),
    [
        ("@Jordan Park can you call?", ["@Jordan Park"]),
        ("thanks, @jordan!", ["@jordan"]),
        ("Write to desk@jordan.example.com", []),
        ("@Jordana is a client", []),
        ("@Sofia Alvarez is not a member", []),
    ],
)
def test_mentions_name_members(advisor, admin, group, body, expected_texts):
    message = send_chat_message(advisor, group, body)

    assert [mention["text"] for mention in message["mentions"]] == expected_texts


def test_shared_first_name_mentions_only_the_full_name(client, team, advisor, teammate):
    chat = create_chat(advisor, [teammate, create_member(client, team, name="Jordan Lee")])

    message = send_chat_message(advisor, chat, "@Jordan Park hello")

    assert [mention["userId"] for mention in message["mentions"]] == [teammate.id]


def test_archive_keeps_every_version(runtime, advisor, group):
    message = send_chat_message(advisor, group, "Sell 100")

    advisor.patch(f"/chat-messages/{message['id']}", json={"body": "Sell 10"})
    set_reaction(advisor, message)
    advisor.delete(f"/chat-messages/{message['id']}")

    assert list_archived_versions(runtime) == {
        "team_message": "Sell 100",
        "team_message_edited": "Sell 10",
        "team_message_reaction": "Reacted with 👍\n\n> Sell 10",
        "team_message_deleted": "Sell 10",
    }


def test_deleted_text_leaves_history_preview_and_search(advisor, teammate, group):
    message = send_chat_message(advisor, group, "Wrong chat")

    advisor.delete(f"/chat-messages/{message['id']}")

    search_results = teammate.list_all("/chat-messages", search="Wrong")
    visible = [list_chat_messages(teammate, group), find_chat(teammate, group), search_results]
    assert "Wrong chat" not in str(visible)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_author_changes_a_message(advisor, teammate, group, method):
    message = send_chat_message(advisor, group)

    response = teammate.request(method, f"/chat-messages/{message['id']}", json={"body": "Mine"})

    assert response.status_code == 403


def test_deleted_message_cannot_be_edited(advisor, group):
    path = f"/chat-messages/{send_chat_message(advisor, group)['id']}"
    advisor.delete(path)

    assert advisor.patch(path, json={"body": "Back"}).status_code == 409


def test_concurrent_reactions_count_each_member_once(advisor, teammate, group):
    message = send_chat_message(advisor, group)

    run_concurrently(
        *(partial(set_reaction, member, message) for member in (advisor, teammate, teammate))
    )

    [reaction] = list_chat_messages(advisor, group)[0]["reactions"]
    assert sorted(reaction["userIds"]) == sorted([advisor.id, teammate.id])


def test_removing_the_last_reaction_removes_its_emoji(advisor, group):
    message = set_reaction(advisor, send_chat_message(advisor, group))

    assert set_reaction(advisor, message, is_selected=False)["reactions"] == []


@pytest.mark.parametrize(("search", "expected_body"), [("100%", "100% done"), ("jose", "José")])
def test_search_is_literal_and_ignores_accents(advisor, group, search, expected_body):
    for body in ("100% done", "100 shares", "José"):
        send_chat_message(advisor, group, body)

    results = advisor.list_all("/chat-messages", search=search)

    assert [message["body"] for message in results] == [expected_body]
