from dataclasses import replace
from uuid import uuid4

import pytest

from dev.fakes.crm import CrmBehavior
from tests.support.accounts import get_json
from tests.support.calls import SimulatedCall, start_active_call
from tests.support.concurrency import run_concurrently
from tests.support.messaging import receive_text
from tests.support.summaries import (
    approve_summary,
    connect_crm,
    edit_summary,
    fetch_summary,
    get_delivery_statuses,
    make_summarized_call,
    post_summary_action,
)


@pytest.fixture
def crm(runtime, admin):
    connect_crm(admin)
    return runtime.providers.crm


@pytest.fixture
def call(advisor):
    return make_summarized_call(advisor)


def retry_delivery(call, destination):
    return post_summary_action(call, "deliveries/retry", id=str(uuid4()), destination=destination)


def test_edited_text_becomes_a_crm_note(call, crm, run_workers):
    edit_summary(call, "Retires in July.")

    approve_summary(call, "crm")
    run_workers()

    assert [note.body for note in crm.list_notes()] == ["Retires in July."]


def test_summary_is_shared_once_the_crm_has_its_note(call, crm, run_workers):
    approve_summary(call, "crm")
    run_workers()

    assert fetch_summary(call)["status"] == "shared"
    assert call.fetch()["summaryBadge"] == "shared_to_crm"


def test_approved_summary_is_always_archived(call, archiver, run_workers):
    approve_summary(call)
    run_workers()

    [record] = [each for each in archiver.list_records() if each.record_type == "call_summary"]
    assert "retire in June" in record.body


def test_conversation_destination_texts_the_exact_text(call, carrier, run_workers):
    summary = get_json(approve_summary(call, "conversation"))
    run_workers()

    assert [text.body for text in carrier.list_texts()] == [summary["body"]]


def test_approval_of_text_that_has_since_changed_is_refused(call, crm):
    seen_body = fetch_summary(call)["body"]
    edit_summary(call, "Changed on another device.")

    assert approve_summary(call, "crm", body=seen_body).json()["code"] == "summary_changed"
    assert fetch_summary(call)["status"] == "draft"


def test_summary_without_a_draft_cannot_be_approved(advisor, runtime):
    runtime.providers = replace(runtime.providers, language_model=None)

    response = approve_summary(make_summarized_call(advisor), body="Written by the advisor")

    assert response.json()["code"] == "not_a_draft"


def test_concurrent_approvals_share_once(call, crm, carrier, run_workers):
    run_concurrently(*[lambda: get_json(approve_summary(call, "crm", "conversation"))] * 2)
    run_workers()

    assert (len(crm.list_notes()), len(carrier.list_texts())) == (1, 1)


def test_opted_out_client_is_not_texted_and_nothing_is_shared(advisor, call, crm, run_workers):
    receive_text(advisor, "STOP")

    response = approve_summary(call, "crm", "conversation")
    run_workers()

    assert response.json()["message"] == "Contact opted out."
    assert (fetch_summary(call)["status"], crm.list_notes()) == ("draft", [])


def test_teammate_cannot_text_the_owners_contact(advisor, teammate, run_workers):
    call = start_active_call(advisor)
    call.transfer(teammate, "cold")
    call.answer(teammate)
    call.toggle("record", member=teammate)
    call.hang_up_as_client()
    run_workers()

    response = approve_summary(SimulatedCall(teammate, call.id), "conversation")

    assert response.json()["code"] == "destination_unavailable"


def test_summary_above_the_text_limit_cannot_be_texted(call):
    edit_summary(call, "x" * 1601)

    assert approve_summary(call, "conversation").json()["code"] == "destination_unavailable"


def test_crm_is_unavailable_until_it_is_connected(call):
    assert approve_summary(call, "crm").json()["code"] == "destination_unavailable"


def test_each_destination_has_its_own_state(call, crm, run_workers):
    crm.set_behavior(CrmBehavior(is_down=True))

    approve_summary(call, "crm")
    run_workers()

    assert get_delivery_statuses(call) == {
        "crm": "pending",
        "archive": "delivered",
        "conversation": None,
    }
    assert fetch_summary(call)["status"] == "approved"


def test_lost_response_creates_no_second_note(call, crm, clock, run_workers):
    crm.set_behavior(CrmBehavior(is_losing_responses=True))
    approve_summary(call, "crm")
    run_workers()

    crm.set_behavior(CrmBehavior())
    clock.advance(minutes=1)
    run_workers()

    assert (len(crm.list_notes()), get_delivery_statuses(call)["crm"]) == (1, "delivered")


def test_note_fails_after_a_day_and_is_delivered_on_retry(call, crm, clock, run_workers):
    crm.set_behavior(CrmBehavior(is_down=True))
    approve_summary(call, "crm")
    clock.advance(hours=24)
    run_workers()
    assert call.fetch()["summaryBadge"] == "sharing_failed"

    crm.set_behavior(CrmBehavior())
    get_json(retry_delivery(call, "crm"))
    run_workers()

    assert (len(crm.list_notes()), fetch_summary(call)["status"]) == (1, "shared")


def test_retry_of_a_delivered_text_sends_nothing(call, carrier, run_workers):
    approve_summary(call, "conversation")
    run_workers()

    get_json(retry_delivery(call, "conversation"))
    run_workers()

    assert len(carrier.list_texts()) == 1


def test_destination_can_be_added_after_approval(call, crm, run_workers):
    approve_summary(call)

    approve_summary(call, "crm")
    run_workers()

    assert fetch_summary(call)["sharedTo"] == ["archive", "crm"]
