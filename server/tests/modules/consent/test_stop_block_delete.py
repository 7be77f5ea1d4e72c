import pytest

from tests.support.contacts import add_contact, post_consent
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    get_only_contact,
    receive_text,
    send_message,
    start_conversation,
)


def post_stop_block_delete(member, conversation, *contacts):
    request = {"contactIds": [contact["id"] for contact in contacts]} if contacts else None
    return member.post(f"/conversations/{conversation['id']}/stop-block-delete", json=request)


@pytest.fixture
def group(advisor):
    return start_conversation(advisor, CLIENT_PHONE, OTHER_CLIENT_PHONE)


@pytest.fixture
def blocked_conversation(advisor):
    receive_text(advisor, "Hello")
    [conversation] = advisor.list_all("/conversations")
    return post_stop_block_delete(advisor, conversation).json()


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


def test_opt_out_and_block_are_both_recorded(advisor, blocked_conversation):
    [contact] = blocked_conversation["contacts"]

    changes = advisor.list_all(f"/contacts/{contact['id']}/consent-changes")

    assert sorted(change["action"] for change in changes) == ["blocked", "opted_out"]


def test_group_requires_a_choice_of_participants(advisor, group):
    assert post_stop_block_delete(advisor, group).json()["code"] == "participants_required"


def test_contact_outside_the_group_cannot_be_chosen(advisor, group):
    response = post_stop_block_delete(advisor, group, add_contact(advisor, phone="+19145550121"))

    assert response.json()["code"] == "participants_required"


def test_only_the_chosen_group_participant_is_blocked(advisor, group):
    post_stop_block_delete(advisor, group, group["contacts"][0])

    assert get_only_contact(advisor, blocked=True)["id"] == group["contacts"][0]["id"]


def test_blocking_from_a_group_also_hides_the_participants_own_conversation(advisor, group):
    receive_text(advisor, "Hello")
    [conversation] = advisor.list_all("/conversations")

    post_stop_block_delete(advisor, group, *conversation["contacts"])

    assert advisor.list_all("/conversations") == []


def test_group_stays_deleted_while_another_participant_is_blocked(advisor, group):
    send_message(advisor, group)
    post_stop_block_delete(advisor, group, *group["contacts"])

    post_consent(advisor, group["contacts"][0], "unblock")

    assert advisor.list_all("/conversations") == []
