"""Finds key presses and the end of speech in a stream of 20 ms frames."""

import numpy as np

from ledgerline.providers.voice.audio import SAMPLE_RATE, Samples
from ledgerline.providers.voice.janus.sounds import DTMF_COLUMN_FREQUENCIES, DTMF_ROW_FREQUENCIES

FRAME_SECONDS = 0.02
SPEECH_LEVEL = 300
# Fewer loud frames than this are a click or a cough.
MIN_SPEECH_FRAME_COUNT = 6
NO_SPEECH_TIMEOUT_SECONDS = 7
# A key lasts at least 40 ms by ITU-T Q.24.
MIN_KEY_FRAME_COUNT = 2


def get_level(samples: Samples) -> float:
    return float(np.sqrt(np.mean(samples.astype(float) ** 2)))


def find_dtmf_frequencies(frame: Samples) -> tuple[int, int] | None:
    """Return the row and column frequencies if they hold nearly all of the frame's energy."""
    level = get_level(frame)
    if level < SPEECH_LEVEL:
        return None
    times = np.arange(len(frame)) / SAMPLE_RATE

    def get_energy_share(frequency: int) -> float:
        amplitude = 2 * abs(np.mean(frame * np.exp(-2j * np.pi * frequency * times)))
        return float(amplitude**2 / 2 / level**2)

    row = max(DTMF_ROW_FREQUENCIES, key=get_energy_share)
    column = max(DTMF_COLUMN_FREQUENCIES, key=get_energy_share)
    shares = (get_energy_share(row), get_energy_share(column))
    return (row, column) if sum(shares) > 0.75 and min(shares) > 0.1 else None


class KeyDetector:
    def __init__(self) -> None:
        self._frequencies: tuple[int, int] | None = None
        self._frame_count = 0

    def add_frame(self, frame: Samples) -> bool:
        """Return True once for each key press."""
        frequencies = find_dtmf_frequencies(frame)
        self._frame_count = self._frame_count + 1 if frequencies == self._frequencies else 1
        self._frequencies = frequencies
        return frequencies is not None and self._frame_count == MIN_KEY_FRAME_COUNT


class ReplyDetector:
    def __init__(self, end_silence_seconds: float, max_seconds: float) -> None:
        self._end_silence_seconds = end_silence_seconds
        self._max_seconds = max_seconds
        self._frame_count = 0
        self._loud_frame_count = 0
        self._silent_frame_count = 0

    def add_frame(self, frame: Samples) -> bool:
        """Return whether the reply is complete."""
        is_loud = get_level(frame) > SPEECH_LEVEL
        self._frame_count += 1
        self._loud_frame_count += is_loud
        self._silent_frame_count = 0 if is_loud else self._silent_frame_count + 1
        has_speech = self._loud_frame_count >= MIN_SPEECH_FRAME_COUNT
        timeout = self._end_silence_seconds if has_speech else NO_SPEECH_TIMEOUT_SECONDS
        return (
            self._silent_frame_count * FRAME_SECONDS >= timeout
            or self._frame_count * FRAME_SECONDS >= self._max_seconds
        )
