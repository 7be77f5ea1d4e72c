"""Kannel's HTTP `sendsms` interface."""

import hmac
import re
from urllib.parse import urlencode

import httpx
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.sms.protocol import OutboundText
from ledgerline.providers.submission import translate_transport_errors

TIMEOUT_SECONDS = 10
ALL_REPORTS_MASK = 31
# A text that waits out a carrier outage in Kannel's queue could otherwise leave after a STOP.
VALIDITY_MINUTES = 2
# A proxy in front of Kannel sends these also after it has passed the text on.
PROXY_ERROR_CODES = (httpx.codes.BAD_GATEWAY, httpx.codes.GATEWAY_TIMEOUT)
GSM7_CODING = 0
UCS2_CODING = 2
_GSM7_TEXT = re.compile(r"[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*")


class KannelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    url: str
    username: str
    password: SecretStr
    callback_secret: SecretStr = Field(min_length=32)


class KannelGateway:
    def __init__(self, settings: KannelSettings, public_url: str) -> None:
        self._settings = settings
        self._report_url = f"{public_url}/webhooks/kannel/reports"
        self._client = httpx.Client(base_url=settings.url, timeout=TIMEOUT_SECONDS)

    def send_text(self, text: OutboundText) -> None:
        with translate_transport_errors("Kannel"):
            response = self._client.get("/cgi-bin/sendsms", params=self._build_parameters(text))
        if response.status_code != httpx.codes.ACCEPTED:
            is_unknown = response.status_code in PROXY_ERROR_CODES
            error_type = UnknownOutcomeError if is_unknown else ProviderError
            raise error_type(f"Kannel responded with status_code={response.status_code}")

    def is_callback_authentic(self, secret: str) -> bool:
        expected_secret = self._settings.callback_secret.get_secret_value()
        return hmac.compare_digest(secret.encode(), expected_secret.encode())

    def _build_parameters(self, text: OutboundText) -> dict[str, str | int]:
        report_query = urlencode(
            {
                "secret": self._settings.callback_secret.get_secret_value(),
                "attemptId": text.attempt_id,
            }
        )
        return {
            "username": self._settings.username,
            "password": self._settings.password.get_secret_value(),
            "from": text.sender,
            "to": text.recipient,
            "text": text.body,
            "charset": "UTF-8",
            # Kannel replaces characters outside GSM-7 with "?" unless the coding is UCS-2.
            "coding": GSM7_CODING if _GSM7_TEXT.fullmatch(text.body) else UCS2_CODING,
            "validity": VALIDITY_MINUTES,
            "dlr-mask": ALL_REPORTS_MASK,
            "dlr-url": f"{self._report_url}?{report_query}&type=%d",
        }
