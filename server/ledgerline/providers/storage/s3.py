from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import BinaryIO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.storage.protocol import CHUNK_SIZE_BYTES


class S3Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="S3_")

    endpoint_url: str
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
    region: str = "us-east-1"


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=Config(
                connect_timeout=3,
                read_timeout=20,
                retries={"mode": "standard", "total_max_attempts": 2},
                s3={"addressing_style": "path"},
                # Many compatible servers reject the trailing checksums that boto3 adds by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )

    def write_file(self, key: str, content: BinaryIO) -> None:
        with _convert_boto_errors(key):
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def read_file(self, key: str, *, start: int = 0, end: int | None = None) -> Iterator[bytes]:
        # A Range header cannot express an empty range.
        if start == end:
            return
        last_offset = "" if end is None else end - 1
        options = {"Range": f"bytes={start}-{last_offset}"} if start or end else {}
        with _convert_boto_errors(key):
            response = self._client.get_object(Bucket=self._bucket, Key=key, **options)
            with closing(response["Body"]) as body:
                yield from body.iter_chunks(CHUNK_SIZE_BYTES)

    def delete_file(self, key: str) -> None:
        with _convert_boto_errors(key):
            self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def _convert_boto_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise ProviderError(f"storage key={key}: {error}") from error
