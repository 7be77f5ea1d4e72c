"""A request runs the same number of SQL statements however many rows it lists or follows."""

from uuid import UUID

import pytest

from ledgerline.modules.messaging.dispatch import dispatch_conversation
from tests.support.accounts import create_member, get_json
from tests.support.calls import start_active_call
from tests.support.chats import create_chat, send_chat_message
from tests.support.media import upload_file
from tests.support.messaging import (
    create_contact,
    receive_text,
    schedule_message,
    send_message,
    start_conversation,
)
from tests.support.receptionist import reach_receptionist
from tests.support.statements import record_statements
from tests.support.templates import create_template

ADDED_ROW_COUNT = 4


def count_statements(runtime, action):
    return len(record_statements(runtime, action))


def get_phone(index):
    return f"+164655501{index:02d}"


@pytest.fixture
def row_factories(client, team, advisor, run_workers):
    """Maps each list's path to a function that adds its row number `index`."""
    conversation = start_conversation(advisor)
    channel = create_chat(advisor, chat_type="channel", name="general")

    def add_conversation(index):
        send_message(advisor, start_conversation(advisor, get_phone(index), get_phone(index + 50)))

    def add_message(index):
        send_message(advisor, conversation, mediaIds=[upload_file(advisor)["id"]])

    def add_receptionist_message(index):
        reach_receptionist(advisor, caller_number=get_phone(index)).hang_up_as_client()
        run_workers()

    return {
        "/calls": lambda index: start_active_call(advisor, get_phone(index)).hang_up_as_client(),
        "/channels": lambda index: create_chat(advisor, chat_type="channel", name=f"c{index}"),
        "/chat-messages?search=Hello": lambda index: send_chat_message(advisor, channel),
        "/contacts": lambda index: create_contact(advisor, phone=get_phone(index)),
        "/conversations": add_conversation,
        "/conversations?search=Hello": add_conversation,
        "/conversations/{id}/messages": add_message,
        "/receptionist-messages": add_receptionist_message,
        "/teammates": lambda index: create_member(client, team),
        "/templates": lambda index: create_template(advisor, name=f"Greeting {index}"),
    }


@pytest.mark.parametrize(
    "path",
    [
        "/calls",
        "/channels",
        "/chat-messages?search=Hello",
        "/contacts",
        "/conversations",
        "/conversations?search=Hello",
        "/conversations/{id}/messages",
        "/receptionist-messages",
        "/teammates",
        "/templates",
    ],
)
def test_list_takes_no_statement_per_row(runtime, advisor, row_factories, path):
    url = path.format(id=start_conversation(advisor)["id"])
    pages = []

    def fetch_page():
        pages.append(get_json(advisor.get(url))["items"])

    row_factories[path](0)
    first_count = count_statements(runtime, fetch_page)
    for index in range(1, ADDED_ROW_COUNT + 1):
        row_factories[path](index)

    assert count_statements(runtime, fetch_page) == first_count
    assert len(pages[1]) == len(pages[0]) + ADDED_ROW_COUNT


def test_texts_take_no_statement_per_earlier_message(runtime, advisor):
    conversation = start_conversation(advisor)
    actions = [
        lambda: schedule_message(advisor, conversation),
        lambda: send_message(advisor, conversation),
        lambda: dispatch_conversation(runtime, UUID(conversation["id"])),
        lambda: receive_text(advisor, "Hello"),
    ]

    counts = [
        [count_statements(runtime, action) for action in actions]
        for _ in range(ADDED_ROW_COUNT + 1)
    ]

    # The first exchange also creates rows that later ones reuse.
    assert counts[1:] == [counts[1]] * ADDED_ROW_COUNT
