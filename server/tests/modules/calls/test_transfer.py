from ledgerline.providers.voice.protocol import Room
from tests.support.accounts import get_json
from tests.support.calls import get_presence, start_active_call


def start_transfer(advisor, teammate, kind):
    call = start_active_call(advisor)
    get_json(call.transfer(teammate, kind))
    return call


def test_transfer_to_an_away_teammate_is_refused(advisor, teammate):
    teammate.patch("/me", json={"chosenPresence": "away"})

    assert start_active_call(advisor).transfer(teammate, "cold").json()["code"] == "teammate_away"


def test_cold_transfer_completes_when_the_teammate_answers(advisor, teammate):
    call = start_transfer(advisor, teammate, "cold")

    call.answer(teammate)

    assert call.fetch()["transferredToUserId"] == teammate.id
    assert (get_presence(advisor), get_presence(teammate)) == ("available", "on_call")


def test_unanswered_cold_transfer_returns_after_30_seconds(advisor, teammate, clock, run_workers):
    call = start_transfer(advisor, teammate, "cold")
    clock.advance(seconds=29)
    run_workers()
    assert call.fetch()["state"] == "transferring"

    clock.advance(seconds=1)
    run_workers()

    response = call.fetch()
    assert (response["state"], response["transfer"]["endReason"]) == ("active", "no_answer")


def test_returned_transfer_rings_a_user_who_has_hung_up(advisor, teammate):
    call = start_transfer(advisor, teammate, "cold")
    call.post("hang-up")

    call.post("decline", teammate)

    assert get_json(call.answer())["call"]["state"] == "active"


def test_returned_transfer_that_nobody_answers_reaches_the_receptionist(advisor, teammate):
    call = start_transfer(advisor, teammate, "cold")
    call.post("hang-up")

    call.post("decline", teammate)
    call.post("decline")

    assert call.fetch()["state"] == "receptionist"


def test_returned_transfer_does_not_ring_a_user_on_another_call(advisor, teammate):
    call = start_transfer(advisor, teammate, "cold")
    call.post("hang-up")
    start_active_call(advisor, "+12125550199")

    call.post("decline", teammate)

    assert call.fetch()["state"] == "receptionist"


def test_client_stays_on_hold_during_a_consultation(advisor, teammate):
    call = start_transfer(advisor, teammate, "warm")

    call.answer(teammate)

    rooms = [leg.room for leg in call.get_plan().legs]
    assert rooms == [Room.CONVERSATION, Room.HOLD, Room.CONVERSATION]


def test_completed_warm_transfer_leaves_the_teammate_with_the_client(advisor, teammate):
    call = start_transfer(advisor, teammate, "warm")
    call.answer(teammate)

    response = get_json(call.post("transfer/complete"))

    assert response["ownLeg"]["endReason"] == "transferred"
    assert [leg.room for leg in call.get_plan().legs] == [Room.CONVERSATION] * 2


def test_warm_transfer_cannot_complete_before_the_teammate_answers(advisor, teammate):
    response = start_transfer(advisor, teammate, "warm").post("transfer/complete")

    assert response.json()["code"] == "transfer_not_answered"


def test_only_the_sender_completes_a_transfer(advisor, teammate):
    call = start_transfer(advisor, teammate, "warm")
    call.answer(teammate)

    assert call.post("transfer/complete", teammate).status_code == 409


def test_canceled_transfer_frees_the_teammate(advisor, teammate):
    call = start_transfer(advisor, teammate, "warm")
    call.answer(teammate)

    response = get_json(call.post("transfer/cancel"))

    assert (response["state"], get_presence(teammate)) == ("active", "available")


def test_hanging_up_during_a_consultation_completes_the_transfer(advisor, teammate):
    call = start_transfer(advisor, teammate, "warm")
    call.answer(teammate)

    call.post("hang-up")

    assert call.fetch(teammate)["state"] == "active"


def test_teammate_is_not_given_the_contact_id(advisor, teammate):
    assert start_transfer(advisor, teammate, "cold").fetch(teammate)["contactId"] is None


def test_former_party_cannot_end_a_transferred_call(advisor, teammate):
    call = start_transfer(advisor, teammate, "cold")
    call.answer(teammate)

    call.post("hang-up")

    assert call.fetch(teammate)["state"] == "active"


def test_cold_transfer_returns_when_the_teammates_audio_fails(advisor, teammate):
    call = start_transfer(advisor, teammate, "cold")

    call.answer_without_audio(teammate)

    response = call.fetch()
    assert (response["state"], response["ownLeg"]["status"]) == ("active", "connected")
