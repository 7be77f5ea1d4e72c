from dataclasses import replace

from dev.fakes.model_servers import ModelServerBehavior, set_behavior
from ledgerline.providers.voice.protocol import Side
from tests.support.accounts import get_json
from tests.support.calls import place_call, start_active_call
from tests.support.summaries import DIALOGUE, fetch_transcript, make_summarized_call


def test_lines_alternate_between_the_tracks_in_spoken_order(advisor):
    dialogue = [(Side.ADVISOR, "Hello"), (Side.REMOTE, "Hi there"), (Side.ADVISOR, "Goodbye")]

    segments = fetch_transcript(make_summarized_call(advisor, dialogue))["segments"]

    assert [(each["speakerName"], each["text"]) for each in segments] == [
        ("You", "Hello"),
        ("Client", "Hi there"),
        ("You", "Goodbye"),
    ]


def test_call_without_a_recording_has_no_transcript(advisor, run_workers):
    call = start_active_call(advisor)
    call.hang_up_as_client()
    run_workers()

    assert advisor.get(f"{call.path}/transcript").status_code == 404


def test_teammate_who_may_not_play_the_recording_cannot_read_it(advisor, teammate, run_workers):
    call = place_call(advisor, teammateId=teammate.id)
    call.answer(teammate)
    call.toggle("record")
    call.post("hang-up")
    run_workers()

    assert fetch_transcript(call)["status"] == "ready"
    assert teammate.get(f"{call.path}/transcript").status_code == 404


def test_transcript_is_archived_once(advisor, archiver, run_workers):
    make_summarized_call(advisor)
    run_workers()

    [record] = [each for each in archiver.list_records() if each.record_type == "call_transcript"]
    assert f"Alex Morgan: {DIALOGUE[1][1]}" in record.body


def test_short_outage_is_retried_automatically(advisor, store, clock, run_workers):
    set_behavior(store, ModelServerBehavior(is_transcription_failing=True))
    call = make_summarized_call(advisor)

    set_behavior(store, ModelServerBehavior())
    clock.advance(seconds=10)
    run_workers()

    assert fetch_transcript(call)["status"] == "ready"


def test_without_a_transcriber_it_is_not_connected_until_retried(advisor, runtime, run_workers):
    providers, runtime.providers = runtime.providers, replace(runtime.providers, transcriber=None)
    call = make_summarized_call(advisor)
    assert fetch_transcript(call)["status"] == "not_connected"

    runtime.providers = providers
    get_json(call.post("transcript/retry"))
    run_workers()

    assert fetch_transcript(call)["status"] == "ready"
