from dataclasses import replace

import pytest

from dev.fakes.model_servers import ModelServerBehavior, set_behavior
from ledgerline.providers.voice.protocol import Side
from tests.support.accounts import get_json
from tests.support.calls import start_active_call
from tests.support.receptionist import reach_receptionist
from tests.support.summaries import (
    approve_summary,
    edit_summary,
    fetch_summary,
    make_summarized_call,
    post_summary_action,
)


def test_recorded_call_gets_a_draft_with_key_points_and_next_steps(advisor):
    summary = fetch_summary(make_summarized_call(advisor))

    assert summary["status"] == "draft"
    assert summary["body"] == (
        "Client plans to retire in June on six thousand a month.\n\n"
        "Next steps\n• Send a conversion estimate by Friday"
    )


def test_ready_draft_is_announced_once(advisor):
    call = make_summarized_call(advisor)

    assert [event["callId"] for event in advisor.list_events("summary.ready")] == [str(call.id)]


def test_silent_recording_gives_a_draft_without_asking_the_model(advisor, runtime):
    summary = fetch_summary(make_summarized_call(advisor, dialogue=()))

    assert summary["body"] == "No speech was detected in the recording."
    assert runtime.providers.language_model.list_inputs() == []


def test_long_transcript_is_summarized_in_parts(advisor, runtime):
    runtime.providers.language_model.max_input_length = 100
    dialogue = [(Side.ADVISOR, f"I will mail form {number} to you tomorrow.") for number in "ABC"]

    body = fetch_summary(make_summarized_call(advisor, dialogue))["body"]

    assert len(runtime.providers.language_model.list_inputs()) == 3
    assert body.count("• Mail form") == 3


def test_receptionist_call_has_no_summary(advisor):
    call = reach_receptionist(advisor, "Pat", "A question", "The same", "No")

    assert fetch_summary(call) is None


def test_teammate_who_records_a_transferred_call_gets_the_draft(advisor, teammate, run_workers):
    call = start_active_call(advisor)
    call.transfer(teammate, "cold")
    call.answer(teammate)
    call.toggle("record", member=teammate)
    call.hang_up_as_client()
    run_workers()

    assert fetch_summary(call, teammate)["status"] == "draft"
    assert fetch_summary(call, advisor) is None


@pytest.mark.parametrize("failure", ["is_transcription_failing", "is_language_model_failing"])
def test_failed_summary_is_generated_on_retry(advisor, store, clock, run_workers, failure):
    set_behavior(store, ModelServerBehavior(**{failure: True}))
    call = make_summarized_call(advisor)
    for _ in range(2):
        clock.advance(minutes=1)
        run_workers()
    assert fetch_summary(call)["status"] == "failed"

    set_behavior(store, ModelServerBehavior())
    get_json(post_summary_action(call, "retry"))
    run_workers()

    assert fetch_summary(call)["status"] == "draft"


@pytest.mark.parametrize("provider_name", ["transcriber", "language_model"])
def test_missing_provider_shows_as_not_connected(advisor, runtime, provider_name):
    runtime.providers = replace(runtime.providers, **{provider_name: None})

    assert fetch_summary(make_summarized_call(advisor))["status"] == "not_connected"


def test_edit_replaces_the_text_and_names_the_editor(advisor):
    summary = get_json(edit_summary(make_summarized_call(advisor), "José’s 401(k) 😀"))

    assert (summary["body"], summary["editedBy"]) == ("José’s 401(k) 😀", advisor.id)


def test_edit_of_an_outdated_text_is_refused(advisor):
    call = make_summarized_call(advisor)

    assert edit_summary(call, "Mine", previous_body="Outdated").json()["code"] == "summary_changed"


def test_approved_summary_cannot_be_edited(advisor):
    call = make_summarized_call(advisor)
    approve_summary(call)

    assert edit_summary(call, "Changed").json()["code"] == "not_a_draft"


def test_approved_summary_cannot_be_discarded(advisor):
    call = make_summarized_call(advisor)
    approve_summary(call)

    assert post_summary_action(call, "discard").json()["code"] == "not_a_draft"


def test_to_review_filter_lists_only_calls_with_a_draft(advisor):
    approve_summary(make_summarized_call(advisor))
    draft_call = make_summarized_call(advisor)

    calls = advisor.list_all("/calls", filter="to_review")

    assert [(call["id"], call["summaryBadge"]) for call in calls] == [(str(draft_call.id), "draft")]
