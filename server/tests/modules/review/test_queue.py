from uuid import uuid4

import pytest

from ledgerline.modules.accounts.models import Role
from tests.support.accounts import create_member, get_json
from tests.support.automations import create_automation
from tests.support.compliance import (
    list_audit_descriptions,
    list_flagged_messages,
    post_decision,
    send_flagged_message,
)
from tests.support.messaging import (
    create_contact,
    receive_text,
    schedule_message,
    start_conversation,
)


@pytest.fixture
def flagged(advisor, admin):
    create_contact(advisor)
    return send_flagged_message(advisor, admin)


def fetch_review(admin, flagged):
    return get_json(admin.get(f"/admin/flagged-messages/{flagged['id']}"))


def test_approval_moves_the_message_out_of_the_queue(admin, flagged):
    post_decision(admin, flagged)

    assert list_flagged_messages(admin) == []
    assert [item["id"] for item in list_flagged_messages(admin, "approved")] == [flagged["id"]]


def test_decision_records_reviewer_time_action_and_note(admin, flagged):
    post_decision(admin, flagged, "escalated", "Promissory wording")

    [decision] = fetch_review(admin, flagged)["decisions"]
    assert (decision["reviewerId"], decision["createdAt"]) == (admin.id, "2027-01-13T15:00:00Z")
    assert (decision["action"], decision["note"]) == ("escalated", "Promissory wording")


def test_escalation_needs_a_note(admin, flagged):
    assert post_decision(admin, flagged, "escalated", " ").json()["field"] == "note"


def test_escalated_message_can_be_approved(admin, flagged, clock):
    post_decision(admin, flagged, "escalated", "Promissory wording")
    clock.advance(minutes=1)

    post_decision(admin, flagged, "approved", "Correction sent")

    decisions = fetch_review(admin, flagged)["decisions"]
    assert [decision["action"] for decision in decisions] == ["escalated", "approved"]


def test_approval_is_final(admin, flagged):
    post_decision(admin, flagged)

    assert post_decision(admin, flagged, "escalated", "Too late").status_code == 409


def test_repeated_decision_is_recorded_once(admin, flagged):
    decision_id = str(uuid4())

    for _ in range(2):
        get_json(post_decision(admin, flagged, decision_id=decision_id))

    assert len(fetch_review(admin, flagged)["decisions"]) == 1


def test_admin_cannot_review_their_own_message(client, team, admin):
    create_member(client, team, role=Role.ADMIN)

    response = post_decision(admin, send_flagged_message(admin, admin))

    assert response.json()["code"] == "own_message"


def test_only_admin_reviews_their_own_message_on_the_record(admin):
    decision = get_json(post_decision(admin, send_flagged_message(admin, admin)))

    assert decision["isSelfReview"]


def test_context_has_neighbors_and_no_unsent_message(advisor, admin, flagged, clock):
    clock.advance(minutes=1)
    receive_text(advisor, "Really?")
    schedule_message(advisor, start_conversation(advisor), "Not sent yet")

    context = fetch_review(admin, flagged)["context"]

    assert [item["body"] for item in context] == [flagged["body"], "Really?"]


def test_context_lists_an_auto_reply_after_the_text_that_it_answers(advisor, admin, clock):
    create_automation(advisor, "business_hours_reply", "We are closed")
    clock.advance(hours=10)
    receive_text(advisor, "This is a complaint")
    [flagged] = admin.list_all("/admin/flagged-messages")

    context = fetch_review(admin, flagged)["context"]

    assert [item["body"] for item in context] == ["This is a complaint", "We are closed"]


def test_opening_a_message_is_logged(admin, flagged):
    fetch_review(admin, flagged)

    expected = "Read a message from Alex Morgan to Margaret Okafor"
    assert expected in list_audit_descriptions(admin, "read")


def test_listing_the_queue_is_logged(admin, flagged):
    expected = ["Viewed the open flagged messages of Alex Morgan"]

    assert list_audit_descriptions(admin, "read") == expected


def test_audit_log_lists_changes_apart_from_reads(admin, flagged):
    post_decision(admin, flagged)

    expected = ["Approved a message from Alex Morgan to Margaret Okafor"]
    assert list_audit_descriptions(admin, "change") == expected
