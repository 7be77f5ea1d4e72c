"""`POST /audio/transcriptions` with the `verbose_json` response format."""

from collections.abc import Iterator

import numpy as np
from pydantic import BaseModel, Field
from pydantic_settings import SettingsConfigDict

from ledgerline.providers.json_responses import parse_response
from ledgerline.providers.model_server import ModelServerClient, ModelServerSettings
from ledgerline.providers.transcription.protocol import Transcription, Utterance
from ledgerline.providers.voice.audio import SAMPLE_RATE, WAV, Samples, decode_audio, encode_audio

# 4.8 MB as WAV. Servers commonly refuse a file above 25 MB.
MAX_CHUNK_SECONDS = 300
# A chunk ends in the quietest of its last seconds, so that no word is split.
SPLIT_WINDOW_SECONDS = 30
SILENCE_PEAK_LEVEL = 300


class TranscriptionSettings(ModelServerSettings):
    model_config = SettingsConfigDict(env_prefix="TRANSCRIPTION_")

    # An ISO 639-1 code. Without it the model detects the language.
    language: str | None = None


class ResponseSegment(BaseModel):
    start: float = Field(ge=0, allow_inf_nan=False)
    end: float = Field(ge=0, allow_inf_nan=False)
    text: str


class TranscriptionResponse(BaseModel):
    language: str | None = Field(default=None, max_length=64)
    segments: list[ResponseSegment]


class OpenAiCompatibleTranscriber:
    def __init__(self, settings: TranscriptionSettings) -> None:
        self._client = ModelServerClient(settings, max_retry_count=2)
        self._form_fields = {"model": settings.model, "response_format": "verbose_json"}
        if settings.language:
            self._form_fields["language"] = settings.language

    def transcribe_audio(self, audio: bytes) -> Transcription:
        language, utterances = None, []
        for start_index, chunk in _split_samples(decode_audio(audio)):
            if _is_silent(chunk):
                continue
            response = self._transcribe_chunk(chunk)
            language = language or response.language
            chunk_start_ms = start_index * 1000 // SAMPLE_RATE
            utterances += [
                Utterance(chunk_start_ms + round(segment.start * 1000), segment.text.strip())
                for segment in response.segments
                if _is_spoken(segment, chunk)
            ]
        return Transcription(language, utterances)

    def _transcribe_chunk(self, chunk: Samples) -> TranscriptionResponse:
        file = ("audio.wav", encode_audio([chunk], WAV), WAV.content_type)
        content = self._client.post(
            "audio/transcriptions", data=self._form_fields, files={"file": file}
        )
        return parse_response(TranscriptionResponse, content)


def _split_samples(samples: Samples) -> Iterator[tuple[int, Samples]]:
    """Yield each chunk with the index of its first sample."""
    start_index = 0
    while len(samples) - start_index > MAX_CHUNK_SECONDS * SAMPLE_RATE:
        window_index = start_index + (MAX_CHUNK_SECONDS - SPLIT_WINDOW_SECONDS) * SAMPLE_RATE
        window = samples[window_index : window_index + SPLIT_WINDOW_SECONDS * SAMPLE_RATE]
        levels = np.abs(window.astype(np.int32)).reshape(-1, SAMPLE_RATE).sum(axis=1)
        end_index = window_index + int(levels.argmin()) * SAMPLE_RATE + SAMPLE_RATE // 2
        yield start_index, samples[start_index:end_index]
        start_index = end_index
    yield start_index, samples[start_index:]


def _is_spoken(segment: ResponseSegment, chunk: Samples) -> bool:
    """Models invent text for silence, and a track is silent while the other side speaks."""
    start_index = max(int((segment.start - 1) * SAMPLE_RATE), 0)
    end_index = int((segment.end + 1) * SAMPLE_RATE)
    return bool(segment.text.strip()) and not _is_silent(chunk[start_index:end_index])


def _is_silent(samples: Samples) -> bool:
    return bool(samples.max(initial=0) < SILENCE_PEAK_LEVEL)
