from uuid import uuid4

import pytest

from ledgerline.modules.accounts import service as accounts
from ledgerline.providers.voice import events
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import Dial
from tests.support.accounts import get_json
from tests.support.calls import (
    CLIENT_NUMBER,
    get_presence,
    place_call,
    request_call,
    start_active_call,
)
from tests.support.messaging import create_contact, receive_text


def test_call_is_dialed_from_the_business_number(advisor):
    call = place_call(advisor, phone="(212) 555-0134")

    assert call.get_client_leg().dial == Dial(advisor.user.business_number, CLIENT_NUMBER)


def test_call_is_active_once_the_client_answers(advisor):
    assert start_active_call(advisor).fetch()["state"] == "active"


def test_busy_client_ends_the_call_with_that_reason(advisor):
    call = place_call(advisor)

    call.report(events.PhoneEnded, call.get_client_leg(), EndReason.BUSY)

    assert call.fetch()["endReason"] == "busy"


def test_unanswered_call_ends_after_a_minute(advisor, clock, run_workers):
    call = place_call(advisor)

    clock.advance(seconds=60)
    run_workers()

    assert call.fetch()["endReason"] == "no_answer"


def test_repeated_request_places_one_call(advisor):
    call_id = str(uuid4())

    for _ in range(2):
        get_json(request_call(advisor, id=call_id, phone=CLIENT_NUMBER))

    assert len(advisor.list_all("/calls")) == 1


def test_answered_call_counts_as_contact_with_the_client(advisor, run_workers):
    call = start_active_call(advisor)

    call.hang_up_as_client()
    run_workers()

    assert advisor.list_all("/contacts")[0]["lastContactAt"] is not None


def test_unanswered_call_does_not_count_as_contact_with_the_client(advisor, run_workers):
    place_call(advisor).post("hang-up")
    run_workers()

    assert advisor.list_all("/contacts")[0]["lastContactAt"] is None


def test_opted_out_client_can_be_called(advisor):
    receive_text(advisor, "STOP")

    assert request_call(advisor, phone=CLIENT_NUMBER).is_success


def test_blocked_contact_cannot_be_called(advisor):
    create_contact(advisor, phone=CLIENT_NUMBER, blocked=True)

    assert request_call(advisor, phone=CLIENT_NUMBER).json()["code"] == "contact_blocked"


@pytest.mark.parametrize("phone", ["+44 20 7946 0958", "876-555-0134", "1-900-555-0134"])
def test_international_and_premium_numbers_are_refused_by_default(advisor, phone):
    assert request_call(advisor, phone=phone).json()["code"] == "country_not_allowed"


@pytest.mark.parametrize(("code", "phone"), [("44", "+442079460958"), ("1876", "+18765550134")])
def test_listed_country_can_be_called(advisor, settings, monkeypatch, code, phone):
    monkeypatch.setattr(settings, "call_country_codes", ["1", code])

    assert request_call(advisor, phone=phone).is_success


def test_calls_beyond_the_hourly_limit_are_refused(advisor, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_calls_per_hour", 1)
    place_call(advisor).post("hang-up")

    assert request_call(advisor, phone=CLIENT_NUMBER).status_code == 429


def test_region_with_the_lowest_latency_is_used(advisor):
    latencies = {"us-east": 80, "us-west": 20, "unknown": 1}

    call = place_call(advisor, phone=CLIENT_NUMBER, latenciesMs=latencies)

    assert call.fetch()["region"] == "us-west"


def test_team_default_region_is_used_without_measurements(advisor, runtime, team):
    with runtime.begin() as transaction:
        accounts.get_team(transaction, team.id).region_default = "eu-west"

    assert place_call(advisor).fetch()["region"] == "eu-west"


def test_unreachable_engine_fails_the_call_and_frees_the_user(advisor, runtime):
    runtime.providers.voice.set_reachable(False)

    response = request_call(advisor, phone=CLIENT_NUMBER)

    assert response.json()["code"] == "call_failed"
    assert get_presence(advisor) == "available"


def test_teammate_sees_who_is_calling(advisor, teammate):
    place_call(advisor, teammateId=teammate.id)

    (call,) = get_json(teammate.get("/calls/live"))["items"]

    assert (call["remoteName"], call["ownLeg"]["status"]) == ("Alex Morgan", "ringing")


def test_unanswered_teammate_call_is_missed_by_the_callee_only(
    advisor, teammate, clock, run_workers
):
    call = place_call(advisor, teammateId=teammate.id)

    clock.advance(seconds=30)
    run_workers()

    assert (call.fetch(advisor)["isMissed"], call.fetch(teammate)["isMissed"]) == (False, True)


def test_teammate_on_another_call_cannot_be_called(advisor, teammate):
    start_active_call(teammate)

    assert request_call(advisor, teammateId=teammate.id).json()["code"] == "teammate_on_call"


def test_member_of_another_firm_cannot_be_called(advisor, other_firm_admin):
    assert request_call(advisor, teammateId=other_firm_admin.id).status_code == 404
