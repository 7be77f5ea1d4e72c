"""A list takes the same number of statements however many rows its page has."""

import pytest

from tests.support.accounts import get_json
from tests.support.calls import start_active_call
from tests.support.messaging import create_contact, send_message, start_conversation
from tests.support.statements import record_statements


def list_statements(member, path):
    with record_statements(member.runtime) as statements:
        get_json(member.get(path))
    # The event hub polls in the background.
    return [sql for sql in statements if not sql.startswith("SELECT event_counters")]


def add_contact(member, phone):
    create_contact(member, phone=phone)


def add_conversation(member, phone):
    send_message(member, start_conversation(member, phone))


def add_call(member, phone):
    start_active_call(member, phone).hang_up_as_client()


@pytest.mark.parametrize(
    ("path", "add_row"),
    [
        ("/contacts", add_contact),
        ("/conversations", add_conversation),
        ("/conversations?search=Hello", add_conversation),
        ("/calls", add_call),
    ],
)
def test_list_statement_count_is_constant(advisor, path, add_row):
    add_row(advisor, "+12125550150")
    expected_count = len(list_statements(advisor, path))

    for index in range(1, 5):
        add_row(advisor, f"+1212555015{index}")

    assert len(list_statements(advisor, path)) == expected_count


def test_history_statement_count_is_constant(advisor):
    conversation = start_conversation(advisor)
    path = f"/conversations/{conversation['id']}/messages"
    send_message(advisor, conversation)
    expected_count = len(list_statements(advisor, path))

    for _ in range(5):
        send_message(advisor, conversation)

    assert len(list_statements(advisor, path)) == expected_count
