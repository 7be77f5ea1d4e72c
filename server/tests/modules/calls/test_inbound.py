import pytest

from ledgerline.core.business_hours import WEEKDAYS
from tests.support.accounts import get_json
from tests.support.calls import CLIENT_NUMBER, get_missed_count, receive_call, start_active_call
from tests.support.messaging import create_contact


def test_incoming_call_rings_the_owner_of_the_number(advisor):
    receive_call(advisor, "12125550134")

    call = advisor.list_events("call.state")[-1]["call"]
    assert (call["remoteNumber"], call["ownLeg"]["status"]) == (CLIENT_NUMBER, "ringing")


def test_caller_is_connected_only_once_the_advisor_answers(advisor):
    call = receive_call(advisor)
    assert not call.get_client_leg().is_connected

    get_json(call.answer())

    assert call.get_client_leg().is_connected


def test_withheld_number_rings_without_a_contact(advisor):
    call = receive_call(advisor, "anonymous").fetch()

    assert (call["state"], call["contactId"]) == ("ringing", None)


def test_blocked_caller_is_rejected_without_a_call_or_event(advisor):
    create_contact(advisor, phone=CLIENT_NUMBER, blocked=True)

    call = receive_call(advisor)

    assert call.get_plan().legs == ()
    assert advisor.list_all("/calls") == advisor.list_events("call.state") == []


def test_call_that_the_caller_abandons_counts_as_missed(advisor):
    call = receive_call(advisor)

    call.hang_up_as_client()

    assert (call.fetch()["state"], get_missed_count(advisor)) == ("missed", 1)


def test_receptionist_answers_after_20_seconds_and_not_before(advisor, clock, run_workers):
    call = receive_call(advisor)
    clock.advance(seconds=19)
    run_workers()
    assert call.fetch()["state"] == "ringing"

    clock.advance(seconds=1)
    run_workers()

    assert call.fetch()["state"] == "receptionist"


def test_declined_call_goes_to_the_receptionist(advisor):
    assert get_json(receive_call(advisor).post("decline"))["state"] == "receptionist"


def test_call_goes_to_the_receptionist_when_the_audio_fails_while_answering(advisor):
    call = receive_call(advisor)

    call.answer_without_audio()

    assert call.fetch()["state"] == "receptionist"


def test_call_whose_audio_failed_while_answering_counts_as_missed(advisor):
    receive_call(advisor).answer_without_audio()

    assert get_missed_count(advisor) == 1


def test_receptionist_answers_at_once_for_a_user_who_is_away(advisor):
    advisor.patch("/me", json={"chosenPresence": "away"})

    assert receive_call(advisor).fetch()["state"] == "receptionist"


def test_receptionist_answers_at_once_outside_the_team_hours(advisor, clock):
    clock.advance(hours=10)

    assert receive_call(advisor).fetch()["state"] == "receptionist"


def test_own_hours_replace_the_team_hours(advisor, clock):
    evenings = {day: [{"start": "18:00", "end": "22:00"}] for day in WEEKDAYS}
    advisor.patch("/me", json={"businessHours": evenings})
    clock.advance(hours=10)

    assert receive_call(advisor).fetch()["state"] == "ringing"


def test_own_hours_are_in_the_users_timezone(advisor):
    hours = {day: [{"start": "09:00", "end": "17:00"}] for day in WEEKDAYS}
    # The clock is at 10:00 in the team's timezone, and at 07:00 in this one.
    advisor.patch("/me", json={"businessHours": hours, "timezone": "America/Los_Angeles"})

    assert receive_call(advisor).fetch()["state"] == "receptionist"


def test_second_call_goes_to_the_receptionist_and_leaves_the_first_alone(advisor):
    first_call = start_active_call(advisor)

    second_call = receive_call(advisor, "+12125550199")

    assert (first_call.fetch()["state"], second_call.fetch()["state"]) == ("active", "receptionist")


@pytest.mark.parametrize(("elapsed_seconds", "expected_leg_count"), [(179, 1), (180, 0)])
def test_receptionist_ends_the_call_after_3_minutes(
    advisor, clock, run_workers, elapsed_seconds, expected_leg_count
):
    call = receive_call(advisor)
    call.post("decline")

    clock.advance(seconds=elapsed_seconds)
    run_workers()

    assert len(call.get_plan().legs) == expected_leg_count
