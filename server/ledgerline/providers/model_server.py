"""The HTTP client that the transcription, language model and speech adapters share.

Requests and responses hold what clients said, so no error message quotes either.
"""

import time
from typing import Any

import httpx
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings

from ledgerline.providers.errors import ProviderError

CONNECT_TIMEOUT_SECONDS = 3
MAX_RETRY_DELAY_SECONDS = 30
RETRYABLE_STATUS_CODES = {408, 429, 500, 502, 503, 504}


class ModelServerSettings(BaseSettings):
    # The base of the OpenAI-compatible routes, which usually ends with /v1.
    url: HttpUrl
    model: str = Field(min_length=1)
    api_key: SecretStr | None = None
    timeout_seconds: float = Field(default=120, gt=0, le=600)


class ModelServerClient:
    def __init__(self, settings: ModelServerSettings, *, max_retry_count: int) -> None:
        api_key = settings.api_key.get_secret_value() if settings.api_key else None
        self._max_retry_count = max_retry_count
        self._client = httpx.Client(
            base_url=str(settings.url),
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            timeout=httpx.Timeout(settings.timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
        )

    def post(self, path: str, **options: Any) -> bytes:
        """Return the response body. An overloaded server is retried as its Retry-After asks."""
        response = self._send_request(path, options)
        for retry_index in range(self._max_retry_count):
            if response.status_code not in RETRYABLE_STATUS_CODES:
                break
            retry_after = response.headers.get("Retry-After", "")
            delay_seconds = int(retry_after) if retry_after.isdecimal() else 2**retry_index
            time.sleep(min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
            response = self._send_request(path, options)
        if not response.is_success:
            raise ProviderError(f"{path} responded with status_code={response.status_code}")
        return response.content

    def _send_request(self, path: str, options: dict[str, Any]) -> httpx.Response:
        try:
            return self._client.post(path, **options)
        except httpx.HTTPError as error:
            raise ProviderError(f"{path} did not respond: {type(error).__name__}") from None
