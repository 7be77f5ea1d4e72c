"""The JSON contract in docs/integrations/chat-network.md."""

from datetime import datetime

import httpx
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.providers.chat_network.protocol import OutboundChatMessage
from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.submission import MessageRejectedError, translate_transport_errors
from ledgerline.providers.webhook_signatures import is_signature_valid

TIMEOUT_SECONDS = 10


class ChatNetworkSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="CHAT_NETWORK_")

    url: str
    api_key: SecretStr
    webhook_secret: SecretStr = Field(min_length=32)


class HttpChatNetworkGateway:
    def __init__(self, settings: ChatNetworkSettings) -> None:
        self._webhook_secret = settings.webhook_secret
        self._client = httpx.Client(
            base_url=settings.url,
            headers={"Authorization": f"Bearer {settings.api_key.get_secret_value()}"},
            timeout=TIMEOUT_SECONDS,
        )

    def send_message(self, message: OutboundChatMessage) -> None:
        with translate_transport_errors("The chat network gateway"):
            response = self._client.post("/messages", json=message.model_dump(mode="json"))
        if response.is_success:
            return
        description = f"The chat network gateway responded with status_code={response.status_code}"
        if response.status_code == httpx.codes.UNPROCESSABLE_ENTITY:
            raise MessageRejectedError(description)
        if response.is_server_error and response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
            raise UnknownOutcomeError(description)
        raise ProviderError(description)

    def is_webhook_authentic(
        self, body: bytes, *, timestamp: str, signature: str, now: datetime
    ) -> bool:
        secret = self._webhook_secret.get_secret_value()
        return is_signature_valid(secret, body, timestamp=timestamp, signature=signature, now=now)
