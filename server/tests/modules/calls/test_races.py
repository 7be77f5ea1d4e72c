from functools import partial

from ledgerline.modules.calls.changes import change_call
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.modules.calls.models import Call
from ledgerline.providers.voice import events
from ledgerline.providers.voice.events import EndReason
from tests.support.accounts import get_json, sign_in_device
from tests.support.calls import (
    CLIENT_NUMBER,
    get_presence,
    receive_call,
    request_call,
    start_active_call,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import can_lock_row


def prepare_client_hang_up(call):
    return partial(call.report, events.PhoneEnded, call.get_client_leg(), EndReason.HUNG_UP)


def run_during_audio_setup(call, monkeypatch, action):
    connect_app_leg = call.engine.connect_app_leg

    def connect_after_action(*arguments):
        action()
        return connect_app_leg(*arguments)

    monkeypatch.setattr(call.engine, "connect_app_leg", connect_after_action)


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_call_is_locked_while_it_changes(advisor, runtime):
    call = start_active_call(advisor)

    with change_call(runtime, call.id), runtime.begin() as other_transaction:
        assert not can_lock_row(other_transaction, Call, call.id)


def test_both_sides_hanging_up_ends_the_call_once(advisor):
    call = start_active_call(advisor)

    run_concurrently(lambda: get_json(call.post("hang-up")), prepare_client_hang_up(call))

    states = [event["call"]["state"] for event in advisor.list_events("call.state")]
    assert states == ["ringing", "active", "ended"]


def test_one_of_two_devices_answers(advisor):
    tablet = sign_in_device(advisor)
    call = receive_call(advisor)

    responses = run_concurrently(call.answer, partial(call.answer, tablet))

    assert list_status_codes(responses) == [200, 409]


def test_late_decline_on_another_device_leaves_the_call_connected(advisor):
    call = receive_call(advisor)
    call.answer()

    response = get_json(call.post("decline", sign_in_device(advisor)))

    assert response["state"] == "active"


def test_hang_up_on_another_device_leaves_the_call_connected(advisor):
    call = receive_call(advisor)
    call.answer()

    response = get_json(call.post("hang-up", sign_in_device(advisor)))

    assert response["state"] == "active"


def test_decline_on_another_device_during_the_audio_setup_is_ignored(advisor, monkeypatch):
    call = receive_call(advisor)
    tablet = sign_in_device(advisor)
    run_during_audio_setup(call, monkeypatch, partial(call.post, "decline", tablet))

    assert get_json(call.answer())["call"]["state"] == "active"


def test_ring_timeout_during_the_audio_setup_is_ignored(advisor, clock, run_workers, monkeypatch):
    call = receive_call(advisor)
    clock.advance(seconds=19)

    def pass_ring_timeout():
        clock.advance(seconds=2)
        run_workers()

    run_during_audio_setup(call, monkeypatch, pass_ring_timeout)

    assert get_json(call.answer())["call"]["state"] == "active"


def test_answer_racing_the_callers_hang_up_leaves_nobody_on_a_call(advisor):
    call = receive_call(advisor)

    run_concurrently(call.answer, prepare_client_hang_up(call))

    assert (call.get_plan().legs, get_presence(advisor)) == ((), "available")


def test_answer_racing_the_receptionist_has_one_winner(advisor, clock, run_workers):
    call = receive_call(advisor)
    clock.advance(seconds=20)

    response, _ = run_concurrently(call.answer, run_workers)

    assert call.fetch()["state"] == ("active" if response.is_success else "receptionist")


def test_caller_leaving_during_a_transfer_frees_both_users(advisor, teammate):
    call = start_active_call(advisor)
    call.transfer(teammate, "warm")

    run_concurrently(partial(call.answer, teammate), prepare_client_hang_up(call))

    assert (get_presence(advisor), get_presence(teammate)) == ("available", "available")


def test_one_of_two_simultaneous_callers_rings(advisor):
    calls = run_concurrently(
        partial(receive_call, advisor), partial(receive_call, advisor, "+12125550199")
    )

    assert sorted(call.fetch()["state"] for call in calls) == ["receptionist", "ringing"]


def test_two_devices_cannot_place_calls_at_once(advisor):
    devices = [advisor, sign_in_device(advisor)]

    responses = run_concurrently(
        *(partial(request_call, device, phone=CLIENT_NUMBER) for device in devices)
    )

    assert list_status_codes(responses) == [200, 409]


def test_teammates_calling_each_other_make_one_call(advisor, teammate):
    responses = run_concurrently(
        partial(request_call, advisor, teammateId=teammate.id),
        partial(request_call, teammate, teammateId=advisor.id),
    )

    assert list_status_codes(responses) == [200, 409]


def test_one_of_two_transfers_to_a_teammate_rings(advisor, admin, teammate):
    calls = [start_active_call(advisor), start_active_call(admin)]

    responses = run_concurrently(*(partial(call.transfer, teammate, "cold") for call in calls))

    assert list_status_codes(responses) == [200, 409]


def test_repeated_arrival_event_makes_one_call(advisor, runtime):
    engine = runtime.providers.voice
    event = engine.start_inbound_call(runtime, CLIENT_NUMBER, advisor.user.business_number)

    handle_event(runtime, event)

    assert [call["state"] for call in advisor.list_all("/calls")] == ["ringing"]
