from dev.background_work import run_background_work
from tests.support.accounts import get_json
from tests.support.calls import CLIENT_NUMBER, receive_call

REASON = "I need to confirm the withdrawal date for my closing."
# One for each of the default questions.
REPLIES = ("My name is Helen Brandt.", REASON, "Call 212-555-0174.", "Yes, it is urgent.")


def reach_receptionist(member, *replies, caller_number=CLIENT_NUMBER):
    """Call `member` while they are away. The call goes on if the replies run out."""
    get_json(member.patch("/me", json={"chosenPresence": "away"}))
    call = receive_call(member, caller_number)
    for reply in replies:
        call.engine.queue_reply(call.id, reply)
    run_background_work(member.runtime)
    return call
