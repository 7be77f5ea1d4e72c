import pytest

from tests.support.accounts import get_json
from tests.support.calls import start_active_call
from tests.support.members import deactivate_member
from tests.support.receptionist import REASON, REPLIES, reach_receptionist
from tests.support.summaries import fetch_transcript


def list_reasons(member):
    return [message["reason"] for message in member.list_all("/receptionist-messages")]


def test_successor_gets_an_unhandled_message(admin, advisor, teammate):
    reach_receptionist(advisor, *REPLIES)

    deactivate_member(admin, advisor, teammate)

    assert list_reasons(teammate) == [REASON]


def test_successor_can_read_the_transcript_of_the_message(admin, advisor, teammate):
    call = reach_receptionist(advisor, *REPLIES)

    deactivate_member(admin, advisor, teammate)

    assert REASON in [line["text"] for line in fetch_transcript(call, teammate)["segments"]]


def test_successor_cannot_play_a_call_that_the_member_took_part_in(
    admin, advisor, teammate, run_workers
):
    call = start_active_call(advisor)
    call.toggle("record")
    call.transfer(admin, "cold")
    for action, member in (("hang-up", advisor), ("decline", admin), ("decline", advisor)):
        call.post(action, member)
    call.hang_up_as_client()
    run_workers()

    deactivate_member(admin, advisor, teammate)

    assert call.fetch(teammate)["recordingStatus"] is None


def test_handled_message_is_not_reassigned(admin, advisor, teammate):
    reach_receptionist(advisor, *REPLIES)
    [message] = advisor.list_all("/receptionist-messages")
    get_json(advisor.put(f"/receptionist-messages/{message['id']}/handled", json={"handled": True}))

    deactivate_member(admin, advisor, teammate)

    assert list_reasons(teammate) == []


@pytest.mark.parametrize("elapsed_minutes", [0, 2])
def test_successor_gets_the_message_of_a_call_that_ends_after_the_deactivation(
    admin, advisor, teammate, clock, run_workers, elapsed_minutes
):
    call = reach_receptionist(advisor, REASON)
    deactivate_member(admin, advisor, teammate)
    clock.advance(minutes=elapsed_minutes)
    run_workers()

    call.hang_up_as_client()
    run_workers()

    assert list_reasons(teammate) == [REASON]
