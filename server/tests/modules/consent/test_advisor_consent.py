import pytest

from tests.support.accounts import get_json
from tests.support.contacts import add_contact, post_consent
from tests.support.messaging import (
    get_message,
    get_only_contact,
    receive_text,
    schedule_message,
    start_conversation,
)


@pytest.fixture
def contact(advisor):
    return add_contact(advisor)


def list_history(member, contact):
    return member.list_all(f"/contacts/{contact['id']}/consent-changes")


def test_marking_opted_out_cancels_the_scheduled_message(advisor, contact):
    message = schedule_message(advisor, start_conversation(advisor))

    post_consent(advisor, contact, "opt-out")

    assert get_message(advisor, message)["status"] == "canceled"


def test_marking_opted_out_leaves_a_teammates_contact_alone(advisor, teammate, contact):
    post_consent(advisor, contact, "opt-out")

    assert not add_contact(teammate)["optedOut"]


def test_repeated_opt_out_is_recorded_once(advisor, contact):
    post_consent(advisor, contact, "opt-out")
    post_consent(advisor, contact, "opt-out")

    assert len(list_history(advisor, contact)) == 1


def test_advisor_clears_their_own_opt_out(advisor, contact):
    post_consent(advisor, contact, "opt-out")

    assert not get_json(post_consent(advisor, contact, "opt-in", reason="Asked today"))["optedOut"]


def test_opt_in_records_its_reason_and_author(advisor, contact, clock):
    post_consent(advisor, contact, "opt-out")
    clock.advance(days=1)

    post_consent(advisor, contact, "opt-in", reason="Asked at the review")

    latest = list_history(advisor, contact)[0]
    assert (latest["reason"], latest["advisorId"]) == ("Asked at the review", advisor.id)


def test_opt_in_requires_a_reason(advisor, contact):
    post_consent(advisor, contact, "opt-out")

    assert post_consent(advisor, contact, "opt-in", reason=" ").status_code == 422


def test_advisor_cannot_clear_the_clients_stop(advisor, contact):
    receive_text(advisor, "STOP")

    response = post_consent(advisor, contact, "opt-in", reason="Asked today")

    assert response.json()["code"] == "client_opted_out"


def test_unblocking_keeps_the_clients_stop(advisor, contact):
    receive_text(advisor, "STOP")
    post_consent(advisor, contact, "block")

    post_consent(advisor, contact, "unblock")

    assert get_only_contact(advisor)["optedOut"]


def test_blocking_hides_the_conversation(advisor, contact):
    receive_text(advisor, "Hello")

    post_consent(advisor, contact, "block")

    assert advisor.list_all("/conversations") == []


def test_unblocking_restores_the_deleted_conversation(advisor, contact):
    receive_text(advisor, "Hello")
    [conversation] = advisor.list_all("/conversations")
    advisor.post(f"/conversations/{conversation['id']}/stop-block-delete")

    post_consent(advisor, contact, "unblock")

    assert [item["id"] for item in advisor.list_all("/conversations")] == [conversation["id"]]


def test_history_shows_a_stop_sent_to_a_teammate_without_its_text(advisor, teammate, contact):
    receive_text(teammate, "Please stop texting me")

    [change] = list_history(advisor, contact)

    assert (change["source"], change["reason"]) == ("client", None)


def test_history_omits_a_teammates_changes(advisor, teammate, contact):
    post_consent(teammate, add_contact(teammate), "opt-out")

    assert list_history(advisor, contact) == []
