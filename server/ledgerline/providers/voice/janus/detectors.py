"""Finds key presses and the end of speech in a stream of 20 ms frames."""

import numpy as np

from ledgerline.providers.voice.audio import SAMPLE_RATE, Samples
from ledgerline.providers.voice.janus.sounds import DTMF_COLUMN_FREQUENCIES, DTMF_ROW_FREQUENCIES

FRAME_SECONDS = 0.02
SPEECH_LEVEL = 300
# Fewer loud frames than this are a click or a cough.
MIN_SPEECH_FRAME_COUNT = 6
NO_SPEECH_TIMEOUT_SECONDS = 7
LEAD_IN_FRAME_COUNT = 15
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
        self._frames: list[Samples] = []
        self._loud_indexes: list[int] = []

    def add_frame(self, frame: Samples) -> bool:
        """Return whether the reply is complete."""
        if get_level(frame) > SPEECH_LEVEL:
            self._loud_indexes.append(len(self._frames))
        self._frames.append(frame)
        last_loud_index = self._loud_indexes[-1] if self._loud_indexes else -1
        silence_seconds = (len(self._frames) - 1 - last_loud_index) * FRAME_SECONDS
        timeout = self._end_silence_seconds if self._has_speech() else NO_SPEECH_TIMEOUT_SECONDS
        return silence_seconds >= timeout or len(self._frames) * FRAME_SECONDS >= self._max_seconds

    def get_speech(self) -> Samples | None:
        if not self._has_speech():
            return None
        return np.concatenate(self._frames[max(self._loud_indexes[0] - LEAD_IN_FRAME_COUNT, 0) :])

    def _has_speech(self) -> bool:
        return len(self._loud_indexes) >= MIN_SPEECH_FRAME_COUNT
