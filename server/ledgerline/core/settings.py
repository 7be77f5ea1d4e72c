"""Settings that every process needs. A provider declares its own beside its adapter."""

import os
from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsError

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    # Prefix of every Redis key and channel, so that deployments can share one Redis.
    redis_namespace: str = "ledgerline"
    # Root of the keys that sign tokens and encrypt stored secrets.
    secret_key: SecretStr = Field(min_length=32)
    # Address at which phones and providers reach the API.
    public_url: str
    log_level: Literal["info", "warning", "error"] = "info"
    # Bearer token for /metrics, which is closed without one.
    metrics_token: SecretStr | None = Field(default=None, min_length=32)
    # Limits on outbound calls, against toll fraud. The codes are a JSON array, such as ["1","44"].
    call_country_codes: list[Annotated[str, Field(pattern=r"^[1-9]\d{0,3}$")]] = ["1"]
    max_calls_per_hour: int = Field(default=60, ge=1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with a line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        lines = [
            f"{prefix}{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
    except SettingsError as error:
        raise SystemExit(f"{error}: the value must be JSON") from None


def load_optional_settings(settings_class: type[SettingsT]) -> SettingsT | None:
    """Return None if none of the class's variables is set. A partial configuration is an error."""
    prefix = settings_class.model_config.get("env_prefix", "")
    is_configured = any(
        f"{prefix}{name}".upper() in os.environ for name in settings_class.model_fields
    )
    return load_settings(settings_class) if is_configured else None
