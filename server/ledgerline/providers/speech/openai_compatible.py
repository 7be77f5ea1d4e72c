"""`POST /audio/speech`."""

from functools import lru_cache

from av import FFmpegError
from pydantic import Field
from pydantic_settings import SettingsConfigDict

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.model_server import ModelServerClient, ModelServerSettings
from ledgerline.providers.voice.audio import WAV, decode_audio, encode_audio

CACHED_TEXT_COUNT = 200


class SpeechSettings(ModelServerSettings):
    model_config = SettingsConfigDict(env_prefix="SPEECH_")

    voice: str = Field(min_length=1)
    timeout_seconds: float = Field(default=6, gt=0, le=30)


class OpenAiCompatibleSynthesizer:
    def __init__(self, settings: SpeechSettings) -> None:
        self._settings = settings
        self._client = ModelServerClient(settings, max_retry_count=0)
        # Every caller hears the same few sentences, and waits while one is synthesized.
        self._get_cached_speech = lru_cache(CACHED_TEXT_COUNT)(self._request_speech)

    def synthesize_speech(self, text: str) -> bytes:
        return self._get_cached_speech(text)

    def _request_speech(self, text: str) -> bytes:
        request = {
            "model": self._settings.model,
            "voice": self._settings.voice,
            "input": text,
            "response_format": "wav",
        }
        content = self._client.post("audio/speech", json=request)
        try:
            return encode_audio([decode_audio(content)], WAV)
        except (FFmpegError, ValueError, IndexError):
            raise ProviderError("audio/speech responded with content that is not audio") from None
