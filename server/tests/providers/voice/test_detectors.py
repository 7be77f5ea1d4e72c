import numpy as np
import pytest

from ledgerline.providers.voice.audio import SAMPLE_RATE, decode_audio
from ledgerline.providers.voice.janus.detectors import (
    NO_SPEECH_TIMEOUT_SECONDS,
    KeyDetector,
    ReplyDetector,
)
from ledgerline.providers.voice.janus.sounds import (
    DTMF_KEYS,
    read_speech,
    synthesize_digit,
    synthesize_tone,
)

FRAME_LENGTH = 160


def split_frames(*parts):
    samples = np.concatenate(parts)
    return samples[: len(samples) // FRAME_LENGTH * FRAME_LENGTH].reshape(-1, FRAME_LENGTH)


def create_silence(seconds):
    return np.zeros(int(seconds * SAMPLE_RATE), np.int16)


def create_sound(seconds):
    return synthesize_tone((200,), seconds, 4000)


def count_key_presses(samples):
    return sum(map(KeyDetector().add_frame, split_frames(samples)))


def get_reply_seconds(detector, *parts):
    """Return the time at which `detector` considers the reply complete."""
    frames = enumerate(split_frames(*parts), start=1)
    frame_count = next(count for count, frame in frames if detector.add_frame(frame))
    return frame_count * FRAME_LENGTH / SAMPLE_RATE


@pytest.mark.parametrize("key", DTMF_KEYS)
def test_each_key_is_detected_once(key):
    assert count_key_presses(np.concatenate([create_silence(0.013), synthesize_digit(key)])) == 1


def test_speech_is_not_a_key_press():
    assert count_key_presses(decode_audio(read_speech("press-a-key"))) == 0


@pytest.mark.parametrize("frequency", [850, 1000, 1400])
def test_voicemail_beep_is_not_a_key_press(frequency):
    assert count_key_presses(synthesize_tone((frequency,), 0.5, 8000)) == 0


def test_short_pause_does_not_end_a_reply():
    parts = [create_sound(1), create_silence(0.8), create_sound(1), create_silence(3)]

    assert get_reply_seconds(ReplyDetector(1.2, 45), *parts) == pytest.approx(4)


def test_click_is_not_a_reply():
    parts = (create_sound(0.04), create_silence(10))

    assert get_reply_seconds(ReplyDetector(1.2, 45), *parts) > NO_SPEECH_TIMEOUT_SECONDS


def test_reply_ends_at_its_time_limit():
    assert get_reply_seconds(ReplyDetector(1.2, 5), create_sound(10)) == pytest.approx(5)
