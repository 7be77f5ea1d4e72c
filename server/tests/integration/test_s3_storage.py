import dataclasses
import io
import json
import os

import boto3
import httpx
import pytest
from pydantic import SecretStr

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.storage.factory import create_storage
from ledgerline.providers.storage.s3 import S3Settings, S3Storage
from tests.integration.support.processes import ProcessGroup, get_free_port, wait_until
from tests.support.media import create_link, upload_file

ACCESS_KEY_ID, SECRET_ACCESS_KEY = "ledgerline", "integration-test-secret"


@pytest.fixture(scope="module")
def s3_settings(tmp_path_factory):
    directory = tmp_path_factory.mktemp("seaweedfs")
    credentials = [{"accessKey": ACCESS_KEY_ID, "secretKey": SECRET_ACCESS_KEY}]
    identity = {"name": "ledgerline", "credentials": credentials, "actions": ["Admin"]}
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    ports = {name: get_free_port() for name in ("master", "volume", "filer", "s3")}
    command = ["weed", "server", "-s3", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", f"-dir={directory}"]
    command += ["-master.telemetry=false", "-master.peers=none", "-master.volumeSizeLimitMB=32"]
    command += ["-volume.max=20", "-s3.port.iceberg=0", "-s3.config=s3.json"]
    command += ["-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"]
    for name, port in ports.items():
        command += [f"-{name}.port={port}", f"-{name}.port.grpc={get_free_port()}"]
    settings = S3Settings(
        endpoint_url=f"http://127.0.0.1:{ports['s3']}",
        bucket="ledgerline",
        access_key_id=ACCESS_KEY_ID,
        secret_access_key=SECRET_ACCESS_KEY,
    )
    with ProcessGroup(directory) as processes:
        processes.start("seaweedfs", command, port=ports["s3"])
        assign_url = f"http://127.0.0.1:{ports['master']}/dir/assign"
        wait_until(lambda: httpx.get(assign_url, timeout=30).is_success)
        boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=ACCESS_KEY_ID,
            aws_secret_access_key=SECRET_ACCESS_KEY,
        ).create_bucket(Bucket=settings.bucket)
        yield settings


@pytest.fixture
def storage(s3_settings, monkeypatch):
    """The storage that production builds from the environment."""
    monkeypatch.setenv("S3_ENDPOINT_URL", s3_settings.endpoint_url)
    monkeypatch.setenv("S3_BUCKET", s3_settings.bucket)
    monkeypatch.setenv("S3_ACCESS_KEY_ID", ACCESS_KEY_ID)
    monkeypatch.setenv("S3_SECRET_ACCESS_KEY", SECRET_ACCESS_KEY)
    return create_storage()


@pytest.mark.parametrize("size_bytes", [0, 25_000_000])
def test_file_is_read_back_unchanged(storage, size_bytes):
    content = os.urandom(size_bytes)

    storage.write_file("media/whole", io.BytesIO(content))

    assert b"".join(storage.read_file("media/whole")) == content


@pytest.mark.parametrize(("start", "end"), [(0, 1), (2, 5), (7, None), (4, 4)])
def test_range_excludes_its_end(storage, start, end):
    storage.write_file("media/digits", io.BytesIO(b"0123456789"))

    content = b"".join(storage.read_file("media/digits", start=start, end=end))

    assert content == b"0123456789"[start:end]


def test_deleted_file_cannot_be_read(storage):
    storage.write_file("media/deleted", io.BytesIO(b"content"))

    storage.delete_file("media/deleted")

    with pytest.raises(ProviderError):
        next(storage.read_file("media/deleted"))


def test_wrong_secret_is_a_provider_error(s3_settings):
    storage = S3Storage(s3_settings.model_copy(update={"secret_access_key": SecretStr("wrong")}))

    with pytest.raises(ProviderError):
        storage.write_file("media/refused", io.BytesIO(b"content"))


def test_upload_is_served_from_the_bucket_by_range(storage, runtime, advisor, client):
    runtime.providers = dataclasses.replace(runtime.providers, storage=storage)
    url = create_link(advisor, upload_file(advisor, b"0123456789", "Digits.txt"))["url"]

    assert client.get(url, headers={"Range": "bytes=3-5"}).content == b"345"
