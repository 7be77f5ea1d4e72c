from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.core.settings import load_settings
from ledgerline.providers.storage.directory import DirectoryStorage
from ledgerline.providers.storage.protocol import FileStorage


class DirectorySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="STORAGE_")

    directory: Path


def create_storage() -> FileStorage:
    return DirectoryStorage(load_settings(DirectorySettings).directory)
