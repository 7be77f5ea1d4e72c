"""Each count includes the one statement that authenticates the request."""

import pytest

from tests.support.accounts import create_member, get_json
from tests.support.chats import create_chat, send_chat_message
from tests.support.statements import record_statements


@pytest.mark.parametrize("teammate_count", [1, 20])
def test_send_takes_seven_statements(client, team, advisor, runtime, teammate_count):
    chat = create_chat(advisor, [create_member(client, team) for _ in range(teammate_count)])

    statements = record_statements(runtime, lambda: send_chat_message(advisor, chat))

    assert len(statements) == 7, statements


def test_dm_takes_one_more_statement_for_push_tokens(advisor, teammate, runtime):
    chat = create_chat(advisor, [teammate], chat_type="dm")

    statements = record_statements(runtime, lambda: send_chat_message(advisor, chat))

    assert len(statements) == 8, statements


def test_send_stores_one_event_for_all_members(advisor, teammate, group):
    event_count = len(teammate.list_events())

    send_chat_message(advisor, group)

    assert [event["type"] for event in teammate.list_events()[event_count:]] == ["chat.message"]


@pytest.mark.parametrize("message_count", [1, 51])
def test_message_page_takes_two_statements(advisor, group, runtime, message_count):
    for _ in range(message_count):
        send_chat_message(advisor, group)

    path = f"/chats/{group['id']}/messages"
    statements = record_statements(runtime, lambda: get_json(advisor.get(path)))

    assert len(statements) == 2, statements


@pytest.mark.parametrize("chat_count", [1, 10])
def test_chat_page_takes_three_statements(advisor, teammate, runtime, chat_count):
    for _ in range(chat_count):
        create_chat(advisor, [teammate])

    statements = record_statements(runtime, lambda: get_json(advisor.get("/chats")))

    assert len(statements) == 3, statements
