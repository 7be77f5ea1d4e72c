from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.core.settings import load_optional_settings, load_settings
from ledgerline.providers.storage.directory import DirectoryStorage
from ledgerline.providers.storage.protocol import FileStorage
from ledgerline.providers.storage.s3 import S3Settings, S3Storage


class DirectorySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="STORAGE_")

    directory: Path


def create_storage() -> FileStorage:
    if s3_settings := load_optional_settings(S3Settings):
        return S3Storage(s3_settings)
    return DirectoryStorage(load_settings(DirectorySettings).directory)
