"""Stands in for speech: audio that has the rhythm of a text, and the text behind that audio.

The text is stored under the audio file's title tag, which survives storage and upload.
"""

import io
from uuid import uuid4

import av
import numpy as np

from dev.fakes.store import FakeStore
from ledgerline.core.schemas import ApiModel
from ledgerline.providers.voice.audio import SAMPLE_RATE, WAV, Samples, encode_audio

SECONDS_PER_LETTER = 0.06
PAUSE_SECONDS = 0.5


class SpokenLine(ApiModel):
    start_ms: int
    end_ms: int
    text: str


def synthesize_placeholder_speech(text: str, pitch_hz: float = 180) -> Samples:
    """Return a hummed note for each word of `text`, and a pause."""
    notes = []
    for word in text.split():
        times = np.arange(int(SAMPLE_RATE * SECONDS_PER_LETTER * (len(word) + 1))) / SAMPLE_RATE
        phases = 2 * np.pi * pitch_hz * (1 + len(word) % 4 / 12) * times
        volume = 2500 + 900 * (sum(word.encode()) % 6)
        notes.append(volume * np.hanning(len(times)) * (np.sin(phases) + np.sin(2 * phases) / 2))
    return np.concatenate([*notes, np.zeros(int(SAMPLE_RATE * PAUSE_SECONDS))]).astype(np.int16)


def add_spoken_line(store: FakeStore, title: str, line: SpokenLine) -> None:
    store.append_item(f"speech:{title}", line)


def create_speech_audio(store: FakeStore, text: str) -> bytes:
    """Return a WAV file for which `list_spoken_lines` gives `text`."""
    title, samples = str(uuid4()), synthesize_placeholder_speech(text)
    duration_ms = len(samples) * 1000 // SAMPLE_RATE
    add_spoken_line(store, title, SpokenLine(start_ms=0, end_ms=duration_ms, text=text))
    return encode_audio([samples], WAV, title=title)


def list_spoken_lines(store: FakeStore, audio: bytes) -> list[SpokenLine]:
    """Return what is said in a recording's track or `create_speech_audio`."""
    with av.open(io.BytesIO(audio), "r") as container:
        title = container.metadata.get("title")
    return [SpokenLine.model_validate(item) for item in store.list_items(f"speech:{title}")]
