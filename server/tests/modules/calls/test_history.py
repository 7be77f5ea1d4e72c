import pytest

from tests.support.calls import get_missed_count, make_recorded_call, receive_call


@pytest.fixture
def call_names(advisor, clock):
    """Three ended calls, a minute apart: their names by id."""
    recorded_call = make_recorded_call(advisor)
    clock.advance(minutes=1)
    missed_call = receive_call(advisor)
    missed_call.hang_up_as_client()
    clock.advance(minutes=1)
    declined_call = receive_call(advisor, "+12125550199")
    declined_call.post("decline")
    declined_call.hang_up_as_client()
    return {
        str(recorded_call.id): "recorded",
        str(missed_call.id): "missed",
        str(declined_call.id): "declined",
    }


@pytest.mark.parametrize(
    ("call_filter", "expected_names"),
    [
        ("all", ["declined", "missed", "recorded"]),
        ("missed", ["declined", "missed"]),
        ("incoming", ["declined", "missed"]),
        ("outgoing", ["recorded"]),
        ("recorded", ["recorded"]),
        ("receptionist", ["declined"]),
    ],
)
def test_filter_lists_its_calls_newest_first(advisor, call_names, call_filter, expected_names):
    calls = advisor.list_all("/calls", filter=call_filter, limit=1)

    assert [call_names[call["id"]] for call in calls] == expected_names


def test_contact_filter_lists_only_that_contacts_calls(advisor, call_names):
    [contact] = advisor.list_all("/contacts", search="0199")

    calls = advisor.list_all("/calls", contactId=contact["id"])

    assert [call_names[call["id"]] for call in calls] == ["declined"]


def test_marking_calls_seen_leaves_later_ones_unseen(advisor, clock):
    first_call = receive_call(advisor)
    first_call.hang_up_as_client()
    clock.advance(minutes=1)
    receive_call(advisor).hang_up_as_client()

    advisor.post("/calls/seen", json={"upTo": first_call.fetch()["startedAt"]})

    assert get_missed_count(advisor) == 1
