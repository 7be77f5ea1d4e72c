from dataclasses import replace

import pytest

from dev.fakes.model_servers import ModelServerBehavior, set_behavior
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.modules.receptionist.scripts import DISCLOSURE
from ledgerline.providers.voice import events
from ledgerline.providers.voice.protocol import Side
from tests.support.accounts import get_json
from tests.support.calls import CLIENT_NUMBER, receive_call, start_active_call
from tests.support.notifications import list_alerts, register_push_token
from tests.support.receptionist import REASON, REPLIES, reach_receptionist
from tests.support.summaries import fetch_transcript

SCRIPT = {"greeting": "Welcome to {firm_name}.", "questions": ["Who is calling?", "Why?"]}


def get_message(member):
    [message] = member.list_all("/receptionist-messages")
    return message


def list_heard_prompts(call):
    return call.engine.list_heard_prompts(call.id)


def test_card_has_the_name_reason_callback_number_and_urgency(advisor):
    reach_receptionist(advisor, *REPLIES)

    assert get_message(advisor).items() >= {
        ("status", "ready"),
        ("callerName", "Helen Brandt"),
        ("callerNumber", CLIENT_NUMBER),
        ("reason", REASON),
        ("callbackNumber", "+12125550174"),
        ("urgency", "high"),
    }


def test_receptionist_starts_speaking_after_twenty_seconds(advisor, clock, run_workers):
    call = receive_call(advisor)
    clock.advance(seconds=19)
    run_workers()
    assert list_heard_prompts(call) == []

    clock.advance(seconds=1)
    run_workers()

    assert DISCLOSURE in list_heard_prompts(call)[0]


def test_caller_hears_the_teams_script(advisor, admin):
    get_json(admin.put("/admin/receptionist", json=SCRIPT))

    call = reach_receptionist(advisor, "Pat", "Taxes")

    assert list_heard_prompts(call) == [
        f"Welcome to Harbor Point Wealth. {DISCLOSURE} Who is calling?",
        "Why?",
        "Thank you. I’ll pass your message to Alex Morgan. Goodbye.",
    ]


def test_call_ends_after_the_last_question(advisor):
    assert reach_receptionist(advisor, *REPLIES).fetch()["state"] == "ended"


def test_remaining_questions_are_skipped_near_the_time_limit(advisor, clock, run_workers):
    call = reach_receptionist(advisor)
    clock.advance(seconds=165)

    call.engine.queue_reply(call.id, REASON)
    run_workers()

    assert list_heard_prompts(call)[1].endswith("Goodbye.")


def test_call_cut_off_at_three_minutes_keeps_what_was_said(advisor, clock, run_workers):
    reach_receptionist(advisor, REASON)

    clock.advance(minutes=3)
    run_workers()

    assert get_message(advisor)["reason"] == REASON


def test_caller_who_hangs_up_at_once_leaves_a_card_with_their_number(advisor, run_workers):
    reach_receptionist(advisor).hang_up_as_client()
    run_workers()

    message = get_message(advisor)
    assert (message["status"], message["callbackNumber"]) == ("empty", CLIENT_NUMBER)


def test_call_that_ends_before_any_audio_leaves_an_empty_card(advisor, runtime, run_workers):
    call = receive_call(advisor)
    call.engine.set_reachable(False)
    call.post("decline")

    handle_event(runtime, events.CallClosed(call.id))
    run_workers()

    assert get_message(advisor)["status"] == "empty"


def test_withheld_caller_is_called_back_on_the_number_they_give(advisor):
    reach_receptionist(advisor, *REPLIES, caller_number="anonymous")

    message = get_message(advisor)
    assert (message["callerNumber"], message["callbackNumber"]) == (None, "+12125550174")


def test_invalid_callback_number_falls_back_to_the_callers_own(advisor):
    reach_receptionist(advisor, "Pat", REASON, "000-000-0000", "No")

    assert get_message(advisor)["callbackNumber"] == CLIENT_NUMBER


def test_without_a_speech_service_one_fixed_prompt_takes_a_voicemail(advisor, runtime):
    runtime.providers = replace(runtime.providers, speech=None)

    call = reach_receptionist(advisor, REASON)

    assert len(list_heard_prompts(call)) == 1
    assert get_message(advisor)["reason"] == REASON


def test_speech_failure_in_the_dialogue_switches_to_voicemail(advisor, store, run_workers):
    call = reach_receptionist(advisor)
    set_behavior(store, ModelServerBehavior(is_speech_failing=True))

    for reply in ("Pat", REASON):
        call.engine.queue_reply(call.id, reply)
    run_workers()

    assert get_message(advisor)["reason"] == REASON


def test_failing_language_model_leaves_the_callers_own_words(advisor, store):
    set_behavior(store, ModelServerBehavior(is_language_model_failing=True))

    reach_receptionist(advisor, *REPLIES)

    assert get_message(advisor)["reason"] == " ".join(REPLIES)


def test_card_without_a_transcript_is_filled_in_on_retry(advisor, runtime, run_workers):
    providers, runtime.providers = runtime.providers, replace(runtime.providers, transcriber=None)
    call = reach_receptionist(advisor, *REPLIES)
    assert get_message(advisor)["status"] == "audio_only"

    runtime.providers = providers
    call.post("transcript/retry")
    run_workers()

    assert get_message(advisor)["reason"] == REASON


def test_card_after_a_returned_transfer_leaves_out_the_earlier_conversation(
    advisor, teammate, clock, run_workers
):
    call = start_active_call(advisor)
    call.toggle("record")
    call.speak(Side.REMOTE, "Let us first go over each of the positions in my brokerage account.")
    call.transfer(teammate, "cold")
    for action, member in (("hang-up", advisor), ("decline", teammate), ("decline", advisor)):
        call.post(action, member)

    call.speak(Side.REMOTE, "Call me back.")
    clock.advance(seconds=3)
    call.hang_up_as_client()
    run_workers()

    assert get_message(advisor)["reason"] == "Call me back."


def test_transcript_names_the_receptionist(advisor):
    segments = fetch_transcript(reach_receptionist(advisor, *REPLIES))["segments"]

    assert [each["speaker"] for each in segments[:2]] == ["receptionist", "remote"]


def test_message_is_archived_once(advisor, archiver, clock, run_workers):
    reach_receptionist(advisor, *REPLIES)
    clock.advance(minutes=5)
    run_workers()

    record_types = [record.record_type for record in archiver.list_records()]
    assert record_types.count("receptionist_message") == 1


def test_owner_is_notified_of_the_message_once(advisor, runtime, clock, run_workers):
    register_push_token(advisor)
    reach_receptionist(advisor, *REPLIES)
    clock.advance(minutes=5)
    run_workers()

    assert [alert.body for alert in list_alerts(runtime)] == [
        "Left a message with the receptionist"
    ]


def test_handled_card_leaves_the_open_list(advisor):
    reach_receptionist(advisor, *REPLIES)

    path = f"/receptionist-messages/{get_message(advisor)['id']}/handled"
    get_json(advisor.put(path, json={"handled": True}))

    assert advisor.list_all("/receptionist-messages", handled=False) == []


@pytest.mark.parametrize(
    "change", [{"greeting": " "}, {"greeting": "Hi {name}"}, {"questions": []}, {"questions": [""]}]
)
def test_invalid_script_is_refused(admin, change):
    assert admin.put("/admin/receptionist", json=SCRIPT | change).status_code == 422


def test_preview_has_audio(admin):
    preview = get_json(admin.post("/admin/receptionist/preview", json=SCRIPT))

    assert preview["audioUrl"].startswith("data:audio/mpeg;base64,")


def test_preview_does_not_save_the_script(admin):
    get_json(admin.post("/admin/receptionist/preview", json=SCRIPT))

    assert get_json(admin.get("/admin/receptionist"))["greeting"] != SCRIPT["greeting"]
