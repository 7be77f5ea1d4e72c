import pytest

from ledgerline.modules.accounts import service as accounts
from ledgerline.providers.voice import events
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import RecordingMode, Room
from tests.support.accounts import get_json
from tests.support.calls import (
    CELL_NUMBER,
    OFFER,
    get_presence,
    place_call,
    set_cell_number,
    start_active_call,
)


def start_move_to_cell(advisor):
    set_cell_number(advisor)
    call = start_active_call(advisor)
    get_json(call.post("move-to-cell"))
    return call


def test_mute_reaches_the_engine(advisor):
    call = start_active_call(advisor)

    call.toggle("mute")

    assert call.get_app_leg().is_muted


def test_hold_moves_the_client_out_of_the_conversation_and_back(advisor):
    call = start_active_call(advisor)

    call.toggle("hold")
    assert call.get_client_leg().room is Room.HOLD
    call.toggle("hold", False)

    assert call.get_client_leg().room is Room.CONVERSATION


def test_held_teammate_cannot_end_the_hold(advisor, teammate):
    call = place_call(advisor, teammateId=teammate.id)
    call.answer(teammate)
    call.toggle("hold")

    assert call.toggle("hold", False, teammate).json()["code"] == "held_by_other_party"


def test_ringing_call_cannot_be_recorded(advisor):
    assert place_call(advisor).toggle("record").json()["code"] == "call_not_connected"


@pytest.mark.parametrize(
    ("toggles", "expected_mode"),
    [([True], RecordingMode.ANNOUNCED), ([True, False], RecordingMode.OFF)],
)
def test_record_toggle_reaches_the_engine(advisor, toggles, expected_mode):
    call = start_active_call(advisor)

    for is_on in toggles:
        call.toggle("record", is_on)

    assert call.get_plan().recording_mode is expected_mode


def test_digits_reach_the_engine(advisor):
    call = start_active_call(advisor)

    call.post("digits", digits="12#")

    assert call.engine.get_digits(call.id) == "12#"


def test_app_that_reconnects_keeps_the_call(advisor, clock, run_workers):
    call = start_active_call(advisor)
    call.report(events.AppDisconnected, call.get_app_leg())

    get_json(call.post("reconnect", **OFFER))
    clock.advance(seconds=31)
    run_workers()

    assert call.fetch()["state"] == "active"


def test_call_ends_if_the_app_does_not_reconnect(advisor, clock, run_workers):
    call = start_active_call(advisor)
    call.report(events.AppDisconnected, call.get_app_leg())

    clock.advance(seconds=30)
    run_workers()

    assert (call.fetch()["endReason"], get_presence(advisor)) == ("connection_lost", "available")


def test_presence_follows_the_call(advisor):
    call = start_active_call(advisor)
    assert get_presence(advisor) == "on_call"

    call.post("hang-up")

    assert get_presence(advisor) == "available"


def test_presence_recovers_from_an_engine_that_stays_unreachable(advisor, clock, run_workers):
    start_active_call(advisor).engine.set_reachable(False)

    clock.advance(seconds=61)
    run_workers()

    assert get_presence(advisor) == "available"


def test_hang_up_during_an_engine_outage_reaches_the_engine_later(advisor, run_workers):
    call = start_active_call(advisor)
    call.engine.set_reachable(False)
    call.post("hang-up")

    call.engine.set_reachable(True)
    run_workers()

    assert call.get_plan().legs == ()


def test_deactivating_a_member_ends_their_call(advisor, runtime, run_workers):
    call = start_active_call(advisor)

    with runtime.begin() as transaction:
        accounts.lock_user(transaction, advisor.user.id).deactivated_at = transaction.now
    run_workers()

    assert call.get_plan().legs == ()


def test_move_to_cell_requires_a_verified_number(advisor):
    assert start_active_call(advisor).post("move-to-cell").json()["code"] == "cell_not_verified"


def test_move_to_cell_refuses_a_country_that_is_no_longer_allowed(advisor):
    set_cell_number(advisor, "+442079460958")

    assert start_active_call(advisor).post("move-to-cell").json()["code"] == "country_not_allowed"


def test_move_to_cell_dials_the_cell(advisor):
    assert start_move_to_cell(advisor).get_cell_leg().dial.callee_number == CELL_NUMBER


def test_key_press_on_the_cell_replaces_the_app_leg(advisor):
    call = start_move_to_cell(advisor)

    call.report(events.KeyPressed, call.get_cell_leg())

    assert call.fetch()["movedToCell"]
    assert [leg.kind for leg in call.get_plan().legs] == ["phone", "phone"]


def test_voicemail_on_the_cell_leaves_the_app_connected(advisor, clock, run_workers):
    call = start_move_to_cell(advisor)

    call.report(events.PhoneAnswered, call.get_cell_leg())
    clock.advance(seconds=40)
    run_workers()

    response = call.fetch()
    assert (response["movedToCell"], response["ownLeg"]["status"]) == (False, "connected")


def test_call_survives_the_phone_ending_the_app_leg_to_answer_the_cell(advisor):
    call = start_move_to_cell(advisor)

    call.post("hang-up")
    call.report(events.KeyPressed, call.get_cell_leg())

    assert call.fetch()["state"] == "active"


def test_late_hang_up_from_the_app_leaves_the_cell_connected(advisor):
    call = start_move_to_cell(advisor)
    call.report(events.KeyPressed, call.get_cell_leg())

    get_json(call.post("hang-up"))

    assert call.fetch()["state"] == "active"


def test_move_to_cell_resumes_a_held_client(advisor):
    call = start_move_to_cell(advisor)
    get_json(call.toggle("hold"))

    call.report(events.KeyPressed, call.get_cell_leg())

    assert call.get_client_leg().room is Room.CONVERSATION


def test_late_hold_from_the_app_leaves_the_client_with_the_cell(advisor):
    call = start_move_to_cell(advisor)
    call.report(events.KeyPressed, call.get_cell_leg())

    get_json(call.toggle("hold"))

    assert call.get_client_leg().room is Room.CONVERSATION


def test_late_mute_from_the_app_leaves_the_cell_audible(advisor):
    call = start_move_to_cell(advisor)
    call.report(events.KeyPressed, call.get_cell_leg())

    get_json(call.toggle("mute"))

    assert [leg.is_muted for leg in call.get_plan().legs] == [False, False]


def test_call_ends_if_neither_the_app_nor_the_cell_stays(advisor):
    call = start_move_to_cell(advisor)

    call.post("hang-up")
    call.report(events.PhoneEnded, call.get_cell_leg(), EndReason.BUSY)

    assert call.fetch()["state"] == "ended"
