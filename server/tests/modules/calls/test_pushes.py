from tests.support.calls import CLIENT_NUMBER, place_call, receive_call, start_active_call
from tests.support.messaging import create_contact
from tests.support.notifications import list_alerts, register_push_token


def list_incoming_call_events(runtime):
    return [push.payload["incomingCall"] for push in runtime.providers.push.list_voip_pushes()]


def test_incoming_call_sends_a_voip_push(advisor, runtime, run_workers):
    register_push_token(advisor, push_type="voip")

    call = receive_call(advisor)
    run_workers()

    (event,) = list_incoming_call_events(runtime)
    assert (event["serverCallId"], event["caller"]["phoneNumber"]) == (str(call.id), CLIENT_NUMBER)


def test_push_for_a_named_contact_has_the_name_and_no_number(advisor, runtime, run_workers):
    register_push_token(advisor, push_type="voip")
    create_contact(advisor, name="Margaret Okafor", phone=CLIENT_NUMBER)

    receive_call(advisor)
    run_workers()

    (event,) = list_incoming_call_events(runtime)
    assert event["caller"] == {"id": CLIENT_NUMBER, "displayName": "Margaret Okafor"}


def test_teammate_call_push_names_the_teammate(advisor, teammate, runtime, run_workers):
    register_push_token(teammate, push_type="voip")

    place_call(advisor, teammateId=teammate.id)
    run_workers()

    (event,) = list_incoming_call_events(runtime)
    assert event["caller"] == {"id": advisor.id, "displayName": "Alex Morgan"}


def test_transfer_sends_a_voip_push_to_the_teammate(advisor, teammate, runtime, run_workers):
    register_push_token(teammate, push_type="voip")

    start_active_call(advisor).transfer(teammate, "cold")
    run_workers()

    assert len(list_incoming_call_events(runtime)) == 1


def test_call_that_has_stopped_ringing_sends_no_voip_push(advisor, runtime, run_workers):
    register_push_token(advisor, push_type="voip")

    receive_call(advisor).hang_up_as_client()
    run_workers()

    assert list_incoming_call_events(runtime) == []


def test_missed_call_sends_a_notification_that_opens_it(advisor, runtime, run_workers):
    register_push_token(advisor)
    call = receive_call(advisor)

    call.hang_up_as_client()
    run_workers()

    assert [(alert.body, alert.path) for alert in list_alerts(runtime)] == [
        ("Missed call", f"/calls/{call.id}")
    ]


def test_declined_call_sends_no_missed_call_notification(advisor, teammate, runtime, run_workers):
    register_push_token(teammate)

    place_call(advisor, teammateId=teammate.id).post("decline", teammate)
    run_workers()

    assert list_alerts(runtime) == []
