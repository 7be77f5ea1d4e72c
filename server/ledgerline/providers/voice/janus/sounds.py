"""The audio files that Janus plays. It reads only Ogg Opus, from its own disk."""

from importlib.resources import files
from pathlib import Path

import numpy as np

from ledgerline.providers.voice.audio import OGG_OPUS, SAMPLE_RATE, Samples, encode_audio
from ledgerline.providers.voice.protocol import Room

DTMF_ROW_FREQUENCIES = (697, 770, 852, 941)
DTMF_COLUMN_FREQUENCIES = (1209, 1336, 1477)
DTMF_KEYS = "123456789*0#"
DTMF_TONE_SECONDS = 0.16
DTMF_GAP_SECONDS = 0.08
# Arpeggios of C major, A minor, F major and G major, as MIDI notes.
HOLD_MELODY = (60, 64, 67, 72, 57, 60, 64, 69, 53, 57, 60, 65, 55, 59, 62, 67)


class Sounds:
    def __init__(self, directory: Path) -> None:
        self._directory = directory.resolve()
        self._directory.mkdir(parents=True, exist_ok=True)
        self.announcement_path = self._copy_speech("recording-announcement")
        self.loop_paths = {
            Room.CONVERSATION: self.write_samples("ringback", _synthesize_ringback()),
            Room.HOLD: self.write_samples("hold-music", _synthesize_hold_music()),
            Room.SCREENING: self._copy_speech("press-a-key"),
        }
        self.digit_paths = {
            key: self.write_samples(f"digit-{index}", synthesize_digit(key))
            for index, key in enumerate(DTMF_KEYS)
        }

    def get_path(self, name: str) -> Path:
        return self._directory / f"{name}.{OGG_OPUS.extension}"

    def write_samples(self, name: str, samples: Samples) -> Path:
        return self._write_file(name, encode_audio([samples], OGG_OPUS))

    def _copy_speech(self, name: str) -> Path:
        return self._write_file(name, read_speech(name))

    def _write_file(self, name: str, audio: bytes) -> Path:
        # Replaced and not overwritten, because Janus may be playing it across our restart.
        staging_path = self._directory / f"{name}.tmp"
        staging_path.write_bytes(audio)
        return staging_path.replace(self.get_path(name))


def read_speech(name: str) -> bytes:
    return (files("ledgerline.providers.voice.janus") / "speech" / f"{name}.opus").read_bytes()


def synthesize_tone(frequencies: tuple[float, ...], seconds: float, amplitude: float) -> Samples:
    times = np.arange(int(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    waves = np.sin(2 * np.pi * np.outer(frequencies, times))
    samples: Samples = (amplitude * waves.sum(axis=0)).astype(np.int16)
    return samples


def synthesize_digit(key: str) -> Samples:
    row, column = divmod(DTMF_KEYS.index(key), len(DTMF_COLUMN_FREQUENCIES))
    frequencies = (DTMF_ROW_FREQUENCIES[row], DTMF_COLUMN_FREQUENCIES[column])
    tone = synthesize_tone(frequencies, DTMF_TONE_SECONDS, 6000)
    return np.pad(tone, (0, int(DTMF_GAP_SECONDS * SAMPLE_RATE)))


def _synthesize_ringback() -> Samples:
    return np.pad(synthesize_tone((440, 480), 2, 2500), (0, 4 * SAMPLE_RATE))


def _synthesize_hold_music() -> Samples:
    notes = [synthesize_tone((440 * 2 ** ((note - 69) / 12),), 0.6, 4000) for note in HOLD_MELODY]
    progress = np.linspace(0, 1, len(notes[0]))
    envelope = np.minimum(progress * 30, 1) * (1 - progress) ** 1.5
    return np.concatenate([note * envelope for note in notes]).astype(np.int16)
