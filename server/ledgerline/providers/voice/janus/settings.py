from pathlib import Path

from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class RegionSettings(BaseModel):
    id: str = Field(min_length=1, max_length=64)
    name: str
    # The private address of the region's voice process.
    control_url: str
    # The public address of that process's /probe route.
    probe_url: str
    stun_urls: list[str] = []
    turn_urls: list[str] = []


class VoiceSettings(BaseSettings):
    """What every process knows about the regions."""

    model_config = SettingsConfigDict(env_prefix="VOICE_")

    regions: list[RegionSettings] = Field(min_length=1)
    control_secret: SecretStr = Field(min_length=32)
    # The TURN servers' shared secret (coturn's static-auth-secret).
    turn_secret: SecretStr | None = None


class JanusSettings(BaseSettings):
    """Only for the voice process, which runs on Janus's machine."""

    model_config = SettingsConfigDict(env_prefix="JANUS_")

    region: str
    url: str = "ws://127.0.0.1:8188"
    api_secret: SecretStr
    # Holds the live calls' state, and the audio files that Janus reads.
    state_directory: Path


class SipSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SIP_")

    # The trunk's host, with an optional port.
    domain: str
    username: str
    password: SecretStr
    max_inbound_calls: int = Field(default=50, ge=1)
