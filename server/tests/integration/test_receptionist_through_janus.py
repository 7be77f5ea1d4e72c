"""baresip calls in through real Janus. Every word reaches the other side only as audio."""

import numpy as np
import pytest

from ledgerline.providers.voice.audio import SAMPLE_RATE, decode_audio
from tests.integration.support.model_server import (
    recognize_speech,
    start_model_server,
    synthesize_speech,
)
from tests.integration.support.processes import ProcessGroup, wait_until
from tests.integration.support.production import ADMIN_EMAIL, BUSINESS_NUMBER
from tests.integration.support.telephony import start_telephony
from tests.support.accounts import get_json

SCRIPT = {"greeting": "Welcome to our office.", "questions": ["Why?", "Your number?"]}
REASON = "i have a question about the tax form that you sent me in the mail last week"
SPOKEN_NUMBER = "nine one four five five five zero one seven nine"
SPEECH_PEAK_LEVEL = 1000
# Longer than a pause between the sentences of one prompt.
PROMPT_END_SAMPLE_COUNT = SAMPLE_RATE

pytestmark = pytest.mark.timeout(300)


def wait_for_prompt(phone):
    """Return what `phone` hears from now until the receptionist has finished speaking."""
    start_index = len(phone.get_samples())

    def has_prompt_ended():
        samples = phone.get_samples()[start_index:]
        loud_indexes = np.flatnonzero(samples > SPEECH_PEAK_LEVEL)
        return len(loud_indexes) and len(samples) - loud_indexes[-1] > PROMPT_END_SAMPLE_COUNT

    wait_until(has_prompt_ended, timeout_seconds=60)
    return phone.get_samples()[start_index:]


@pytest.fixture(scope="module")
def finished_call(tmp_path_factory):
    """Returns the first prompt as the caller heard it, and the advisor's card."""
    reason_samples = decode_audio(synthesize_speech(REASON))
    number_samples = decode_audio(synthesize_speech(SPOKEN_NUMBER))
    with (
        ProcessGroup(tmp_path_factory.mktemp("models")) as processes,
        start_telephony(tmp_path_factory.mktemp("calls"), start_model_server(processes)) as system,
    ):
        api, phone = system.deployment.sign_in(ADMIN_EMAIL), system.client
        get_json(api.put("/admin/receptionist", json=SCRIPT))
        get_json(api.patch("/me", json={"chosenPresence": "away"}))
        phone.play(np.zeros(1, np.int16))

        phone.dial(BUSINESS_NUMBER)
        first_prompt = wait_for_prompt(phone)
        phone.play(reason_samples)
        wait_for_prompt(phone)
        phone.play(number_samples)
        wait_until(phone.is_idle, timeout_seconds=60)

        def find_finished_message():
            messages = get_json(api.get("/receptionist-messages"))["items"]
            return next((each for each in messages if each["status"] != "processing"), None)

        return first_prompt, wait_until(find_finished_message, timeout_seconds=60)


def test_caller_hears_the_teams_greeting(finished_call):
    first_prompt, _ = finished_call
    greeting_sample_count = len(decode_audio(synthesize_speech(SCRIPT["greeting"])))
    end_index = np.flatnonzero(first_prompt > SPEECH_PEAK_LEVEL)[0] + greeting_sample_count

    # The grammar does not have the disclosure that follows the greeting.
    segments = recognize_speech(first_prompt[: end_index - SAMPLE_RATE // 4])

    assert [segment["text"] for segment in segments] == ["welcome to our office"]


def test_card_has_the_reason_and_the_number_that_the_caller_spoke(finished_call):
    _, message = finished_call

    assert (message["reason"], message["callbackNumber"]) == (REASON, "+19145550179")
