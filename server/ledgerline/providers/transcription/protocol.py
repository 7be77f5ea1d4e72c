from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Utterance:
    start_ms: int
    text: str


@dataclass(frozen=True)
class Transcription:
    # As the model names it. None if the audio has no speech.
    language: str | None
    utterances: list[Utterance]


class Transcriber(Protocol):
    def transcribe_audio(self, audio: bytes) -> Transcription:
        """`audio` is a file of any length with one speaker. Raises ProviderError on failure."""
