"""Each party sends a tone of its own, so the tones that a party hears show who is connected."""

from enum import IntEnum

import numpy as np

from ledgerline.providers.voice.audio import SAMPLE_RATE, decode_audio
from ledgerline.providers.voice.janus.sounds import read_speech
from tests.integration.support.processes import wait_until

TONE_AMPLITUDE = 5000
# Speech and hold music stay well below this at the tones' frequencies.
DETECTION_AMPLITUDE = 400
FRAME_LENGTH = 400


class Tone(IntEnum):
    ADVISOR = 1100
    CLIENT = 1700
    TEAMMATE = 2300
    CELL = 2900


def split_frames(samples, frame_length):
    return samples[: len(samples) // frame_length * frame_length].reshape(-1, frame_length)


def get_amplitudes(samples, low_hz, high_hz):
    """Return the peak amplitude within the band for each 50 ms of `samples`."""
    frames = split_frames(samples, FRAME_LENGTH)
    spectra = np.abs(np.fft.rfft(frames * np.hanning(FRAME_LENGTH))) * 4 / FRAME_LENGTH
    frequencies = np.fft.rfftfreq(FRAME_LENGTH, 1 / SAMPLE_RATE)
    return spectra[:, (frequencies >= low_hz) & (frequencies <= high_hz)].max(axis=1)


def detect_tones(samples):
    """Return the tones that are present in at least a quarter of `samples`."""
    return {
        tone
        for tone in Tone
        if np.mean(get_amplitudes(samples, tone - 30, tone + 30) > DETECTION_AMPLITUDE) > 0.25
    }


def has_music(samples):
    return np.mean(get_amplitudes(samples, 160, 540) > DETECTION_AMPLITUDE) > 0.4


def has_announcement(samples):
    """Whether the loudness below the tones' frequencies follows that of the announcement."""
    expected = get_amplitudes(decode_audio(read_speech("recording-announcement")), 100, 800)
    heard = get_amplitudes(samples, 100, 800)
    windows = [heard[start:][: len(expected)] for start in range(len(heard) - len(expected))]
    return any(
        window.max() > DETECTION_AMPLITUDE and np.corrcoef(window, expected)[0, 1] > 0.7
        for window in windows
    )


class Listener:
    """A party that hears audio. A subclass implements `get_samples`."""

    def get_samples(self):
        """Return everything heard in the current call so far."""
        raise NotImplementedError

    def listen(self, seconds=0.6):
        """Return the next `seconds` of audio. Times out if no audio arrives at all."""
        start = len(self.get_samples())
        end = start + int(seconds * SAMPLE_RATE)
        wait_until(lambda: len(self.get_samples()) >= end, timeout_seconds=20)
        return self.get_samples()[start:end]

    def wait_for_tones(self, *tones):
        """Wait until this party hears exactly `tones`."""
        history = []

        def hears_expected_tones():
            history.append(detect_tones(self.listen()))
            return history[-1] == set(tones)

        try:
            wait_until(hears_expected_tones, timeout_seconds=15)
        except TimeoutError as error:
            raise AssertionError(f"expected tones={tones}, heard {history[-3:]}") from error

    def wait_for_announcement(self):
        wait_until(lambda: has_announcement(self.get_samples()), timeout_seconds=15)
