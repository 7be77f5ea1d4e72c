import pytest

from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    get_only_contact,
    receive_text,
    start_conversation,
)


@pytest.fixture
def blocked_conversation(advisor):
    receive_text(advisor, "Hello")
    [conversation] = advisor.list_all("/conversations")
    return advisor.post(f"/conversations/{conversation['id']}/stop-block-delete").json()


def test_contact_is_opted_out_and_blocked(blocked_conversation):
    [contact] = blocked_conversation["contacts"]

    assert (contact["optedOut"], contact["blocked"]) == (True, True)


def test_later_text_creates_no_conversation(advisor, blocked_conversation):
    receive_text(advisor, "Are you there?")

    assert advisor.list_all("/conversations") == []


def test_earlier_and_later_texts_are_archived(advisor, blocked_conversation, archiver, run_workers):
    receive_text(advisor, "Are you there?")
    run_workers()

    assert {record.body for record in archiver.list_records()} == {"Hello", "Are you there?"}


def test_start_clears_the_opt_out_and_keeps_the_block(advisor, blocked_conversation):
    receive_text(advisor, "START")

    assert not get_only_contact(advisor, blocked=True)["optedOut"]


def test_teammate_can_still_text_the_number(teammate, blocked_conversation):
    assert not start_conversation(teammate)["contacts"][0]["optedOut"]


def test_group_requires_a_choice_of_participants(advisor):
    group = start_conversation(advisor, CLIENT_PHONE, OTHER_CLIENT_PHONE)

    response = advisor.post(f"/conversations/{group['id']}/stop-block-delete")

    assert response.json()["code"] == "participants_required"


def test_only_the_chosen_group_participant_is_blocked(advisor):
    group = start_conversation(advisor, CLIENT_PHONE, OTHER_CLIENT_PHONE)
    chosen_id = group["contacts"][0]["id"]

    advisor.post(
        f"/conversations/{group['id']}/stop-block-delete", json={"contactIds": [chosen_id]}
    )

    assert get_only_contact(advisor, blocked=True)["id"] == chosen_id


def test_blocking_from_a_group_also_hides_the_participants_own_conversation(advisor):
    receive_text(advisor, "Hello")
    request = {"contactIds": [get_only_contact(advisor)["id"]]}
    group = start_conversation(advisor, CLIENT_PHONE, OTHER_CLIENT_PHONE)

    advisor.post(f"/conversations/{group['id']}/stop-block-delete", json=request)

    assert advisor.list_all("/conversations") == []
