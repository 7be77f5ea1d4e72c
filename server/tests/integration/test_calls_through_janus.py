"""Real audio through Janus, checked by the tone that each party sends."""

import pytest

from ledgerline.providers.voice.audio import decode_audio
from ledgerline.providers.voice.janus.detectors import find_dtmf_frequencies
from ledgerline.providers.voice.janus.sounds import synthesize_digit
from tests.integration.support.baresip import Phone
from tests.integration.support.processes import wait_until
from tests.integration.support.production import BUSINESS_NUMBER, JOURNAL_ADDRESS
from tests.integration.support.telephony import start_telephony
from tests.integration.support.tones import Tone, detect_tones, has_music, split_frames


@pytest.fixture(scope="module")
def started_telephony(tmp_path_factory):
    with start_telephony(tmp_path_factory.mktemp("telephony")) as telephony:
        yield telephony


@pytest.fixture
def telephony(started_telephony):
    started_telephony.reset()
    return started_telephony


@pytest.fixture
def advisor(telephony):
    return telephony.advisor


@pytest.fixture
def teammate(telephony):
    return telephony.teammate


@pytest.fixture
def client(telephony):
    return telephony.client


@pytest.fixture
def active_call(advisor, client):
    advisor.place_call(phone=client.number)
    client.answer()
    advisor.wait_for_call(state="active")
    client.wait_for_tones(Tone.ADVISOR)


def test_outbound_call_has_audio_both_ways(active_call, advisor, client):
    advisor.wait_for_tones(Tone.CLIENT)
    client.wait_for_tones(Tone.ADVISOR)


def test_client_sees_the_business_number(advisor, client):
    advisor.place_call(phone=client.number)

    assert BUSINESS_NUMBER in client.wait_for_ring()


def test_early_media_session_continues_after_the_answer(telephony, advisor):
    phone = Phone(telephony.network, "+12125550188", Tone.CLIENT, has_early_media=True)
    advisor.place_call(phone=phone.number)
    # Before it answers, baresip neither sends nor records audio.
    wait_until(phone.has_received_rtp)
    assert advisor.fetch_call()["state"] == "ringing"

    phone.answer()

    advisor.wait_for_call(state="active")
    advisor.wait_for_tones(Tone.CLIENT)
    phone.wait_for_tones(Tone.ADVISOR)


def test_call_to_an_unassigned_number_is_rejected(client):
    client.dial("+12125550109")

    wait_until(client.is_idle, timeout_seconds=10)


def test_client_who_rejects_the_call_is_reported_as_busy(advisor, client):
    advisor.place_call(phone=client.number)
    client.wait_for_ring()

    client.hang_up()

    advisor.wait_for_call(endReason="busy")


def test_hanging_up_stops_the_clients_phone_ringing(advisor, client):
    advisor.place_call(phone=client.number)
    client.wait_for_ring()

    advisor.post("hang-up")

    wait_until(client.is_idle, timeout_seconds=10)


def test_hanging_up_ends_the_clients_call(active_call, advisor, client):
    advisor.post("hang-up")

    wait_until(client.is_idle, timeout_seconds=10)


def test_inbound_call_has_audio_both_ways(advisor, client):
    client.dial(BUSINESS_NUMBER)

    advisor.answer()

    advisor.wait_for_tones(Tone.CLIENT)
    client.wait_for_tones(Tone.ADVISOR)


def test_abandoned_inbound_call_is_missed(advisor, client):
    client.dial(BUSINESS_NUMBER)
    advisor.wait_for_ring()

    client.hang_up()

    advisor.wait_for_call(state="missed")


def test_two_inbound_calls_stay_apart(telephony, advisor, teammate, client):
    client.dial(BUSINESS_NUMBER)
    advisor.answer()

    telephony.cell.dial(teammate.user["businessNumber"])
    teammate.answer()

    telephony.cell.wait_for_tones(Tone.TEAMMATE)
    client.wait_for_tones(Tone.ADVISOR)


def test_call_between_teammates_has_audio_both_ways(advisor, teammate):
    advisor.place_call(teammateId=teammate.user["id"])

    teammate.answer()

    advisor.wait_for_tones(Tone.TEAMMATE)
    teammate.wait_for_tones(Tone.ADVISOR)


def test_mute_silences_the_advisor_until_it_is_turned_off(active_call, advisor, client):
    advisor.toggle("mute")
    client.wait_for_tones()
    advisor.wait_for_tones(Tone.CLIENT)

    advisor.toggle("mute", False)

    client.wait_for_tones(Tone.ADVISOR)


def test_hold_separates_the_parties_until_it_is_turned_off(active_call, advisor, client):
    advisor.toggle("hold")
    advisor.wait_for_tones()
    client.wait_for_tones()
    assert has_music(client.listen(1.2))

    advisor.toggle("hold", False)

    advisor.wait_for_tones(Tone.CLIENT)
    client.wait_for_tones(Tone.ADVISOR)


def test_keypad_digit_reaches_the_client_as_dtmf(active_call, advisor, client):
    advisor.toggle("mute")

    advisor.post("digits", digits="5")

    def has_heard_digit():
        frames = split_frames(client.get_samples(), 160)
        return (770, 1336) in map(find_dtmf_frequencies, frames)

    wait_until(has_heard_digit, timeout_seconds=10)


def test_both_sides_hear_the_recording_announcement(active_call, advisor, client):
    advisor.wait_for_tones(Tone.CLIENT)

    advisor.toggle("record")

    advisor.wait_for_announcement()
    client.wait_for_announcement()


def test_archived_recording_has_each_side_on_its_own_track(active_call, telephony, advisor, client):
    telephony.deployment.connect_archiver(advisor.api)
    advisor.toggle("record")
    client.listen(2)

    client.hang_up()

    assert detect_tones(advisor.fetch_recorded_audio()) == {Tone.ADVISOR, Tone.CLIENT}

    def find_archived_email():
        emails = telephony.deployment.mailpit.list_emails(JOURNAL_ADDRESS)
        return next((email for email in emails if advisor.call_id in str(email.items())), None)

    tracks = {
        part.get_filename(): detect_tones(decode_audio(part.get_content()))
        for part in wait_until(find_archived_email).iter_attachments()
    }
    assert (tracks["advisor.mp3"], tracks["remote.mp3"]) == ({Tone.ADVISOR}, {Tone.CLIENT})


def test_cold_transfer_connects_the_client_to_the_teammate(active_call, advisor, teammate, client):
    advisor.post("transfer", teammateId=teammate.user["id"], kind="cold")

    teammate.answer()

    client.wait_for_tones(Tone.TEAMMATE)
    teammate.wait_for_tones(Tone.CLIENT)
    advisor.wait_for_tones()


def test_warm_transfer_is_private_until_it_completes(active_call, advisor, teammate, client):
    advisor.post("transfer", teammateId=teammate.user["id"], kind="warm")
    teammate.answer()
    advisor.wait_for_tones(Tone.TEAMMATE)
    teammate.wait_for_tones(Tone.ADVISOR)
    assert detect_tones(client.listen()) == set()

    advisor.post("transfer/complete")

    client.wait_for_tones(Tone.TEAMMATE)
    teammate.wait_for_tones(Tone.CLIENT)


def test_teammate_who_joins_a_recorded_call_hears_the_announcement(active_call, advisor, teammate):
    advisor.toggle("record")
    advisor.wait_for_announcement()

    advisor.post("transfer", teammateId=teammate.user["id"], kind="cold")
    teammate.answer()

    teammate.wait_for_announcement()


def test_cell_takes_the_call_only_after_a_key_press(active_call, telephony, advisor, client):
    advisor.post("move-to-cell")
    telephony.cell.answer()
    assert detect_tones(telephony.cell.listen(1)) == set()
    client.wait_for_tones(Tone.ADVISOR)

    telephony.cell.play(synthesize_digit("1"), then_tone=True)

    client.wait_for_tones(Tone.CELL)
    telephony.cell.wait_for_tones(Tone.CLIENT)
    assert advisor.fetch_call()["movedToCell"]


def test_app_reconnects_after_losing_its_connection(active_call, advisor, client):
    advisor.close_connection()
    wait_until(lambda: advisor.fetch_call()["ownLeg"]["status"] == "reconnecting")

    advisor.reconnect()

    client.wait_for_tones(Tone.ADVISOR)
    advisor.wait_for_tones(Tone.CLIENT)


def test_call_survives_a_crash_of_the_voice_process(active_call, telephony, advisor, client):
    telephony.processes.kill(telephony.voice)
    client.wait_for_tones(Tone.ADVISOR)

    telephony.restart_voice()
    advisor.toggle("record")
    advisor.toggle("mute")

    client.wait_for_announcement()
    client.wait_for_tones()


def test_hang_up_during_a_voice_outage_is_noticed(active_call, telephony, advisor, client):
    telephony.processes.kill(telephony.voice)
    client.hang_up()

    telephony.restart_voice()

    advisor.wait_for_call(endReason="hung_up")


def test_janus_crash_ends_the_call_and_keeps_its_recording(active_call, telephony, advisor, client):
    advisor.toggle("record")
    client.listen(1)

    telephony.restart_janus()

    advisor.wait_for_call(endReason="failed")
    assert advisor.api.get("/me").json()["presence"] == "available"
    assert detect_tones(advisor.fetch_recorded_audio()) == {Tone.ADVISOR, Tone.CLIENT}


def test_inbound_calls_work_again_after_a_janus_crash(telephony, advisor, client):
    telephony.restart_janus()

    client.dial(BUSINESS_NUMBER)
    advisor.answer()

    client.wait_for_tones(Tone.ADVISOR)
