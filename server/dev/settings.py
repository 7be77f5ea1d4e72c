from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from ledgerline.core.settings import Settings


class DevelopmentSettings(Settings):
    database_url: str = "mysql://ledgerline:ledgerline@127.0.0.1:3306/ledgerline_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_namespace: str = "ledgerline-dev"
    secret_key: SecretStr = SecretStr("development-only-key-development-only-key")
    public_url: str = "http://127.0.0.1:8000"
    log_level: Literal["info", "warning", "error"] = "warning"
    storage_directory: Path = Path(__file__).parents[1] / ".data"
