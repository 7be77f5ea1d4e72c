"""The VoiceEngine of production: it forwards each request to the region's voice process."""

import base64
import hmac
import time
from uuid import UUID

import httpx
from pydantic import BaseModel, ConfigDict

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice.janus.settings import RegionSettings, VoiceSettings
from ledgerline.providers.voice.protocol import (
    CallPlan,
    IceServer,
    Prompt,
    Region,
    RegionUnreachableError,
)

TIMEOUT = httpx.Timeout(10, connect=2)
TURN_CREDENTIAL_LIFETIME_SECONDS = 24 * 3600


class PlanRequest(BaseModel):
    plan: CallPlan


class AppLegRequest(PlanRequest):
    leg_id: UUID
    offer_sdp: str


class DigitsRequest(BaseModel):
    call_id: UUID
    digits: str


class PromptRequest(BaseModel):
    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    call_id: UUID
    prompt: Prompt


class JanusVoiceEngine:
    def __init__(self, settings: VoiceSettings) -> None:
        self._settings = settings
        self._control_urls = {region.id: region.control_url for region in settings.regions}
        headers = {
            "Authorization": f"Bearer {settings.control_secret.get_secret_value()}",
            "Content-Type": "application/json",
        }
        self._client = httpx.Client(headers=headers, timeout=TIMEOUT)

    def list_regions(self) -> list[Region]:
        return [
            Region(
                id=region.id,
                name=region.name,
                probe_url=region.probe_url,
                ice_servers=self._list_ice_servers(region),
            )
            for region in self._settings.regions
        ]

    def apply_plan(self, plan: CallPlan) -> None:
        self._post(plan.region, "/plans", PlanRequest(plan=plan))

    def connect_app_leg(self, plan: CallPlan, leg_id: UUID, offer_sdp: str) -> str:
        request = AppLegRequest(plan=plan, leg_id=leg_id, offer_sdp=offer_sdp)
        return self._post(plan.region, "/app-legs", request).text

    def send_digits(self, region: str, call_id: UUID, digits: str) -> None:
        self._post(region, "/digits", DigitsRequest(call_id=call_id, digits=digits))

    def play_prompt(self, region: str, call_id: UUID, prompt: Prompt) -> None:
        self._post(region, "/prompts", PromptRequest(call_id=call_id, prompt=prompt))

    def _post(self, region: str, path: str, request: BaseModel) -> httpx.Response:
        if region not in self._control_urls:
            raise ProviderError(f"region={region} is not in VOICE_REGIONS")
        try:
            response = self._client.post(
                self._control_urls[region] + path, content=request.model_dump_json()
            )
        except httpx.HTTPError as error:
            raise RegionUnreachableError(f"region={region}: {error!r}") from None
        if not response.is_success:
            raise ProviderError(
                f"region={region} responded with status_code={response.status_code}: "
                f"{response.text[:200]}"
            )
        return response

    def _list_ice_servers(self, region: RegionSettings) -> list[IceServer]:
        servers = [IceServer(urls=region.stun_urls)] if region.stun_urls else []
        if region.turn_urls and self._settings.turn_secret:
            # The TURN REST API's scheme: the username is the expiry, and the password its HMAC.
            username = f"{int(time.time()) + TURN_CREDENTIAL_LIFETIME_SECONDS}:ledgerline"
            key = self._settings.turn_secret.get_secret_value().encode()
            credential = base64.b64encode(hmac.digest(key, username.encode(), "sha1")).decode()
            servers.append(
                IceServer(urls=region.turn_urls, username=username, credential=credential)
            )
        return servers
