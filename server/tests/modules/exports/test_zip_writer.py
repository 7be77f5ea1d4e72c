import io
import tempfile
import tracemalloc
import zipfile
from datetime import UTC, datetime

from ledgerline.modules.exports.bundle import create_bundle
from ledgerline.modules.exports.zip_writer import MAX_UINT16, MAX_UINT32, ZipWriter

MODIFIED_AT = datetime(2027, 1, 13, 15, 30, 10, tzinfo=UTC)


def test_entry_has_its_content_and_time():
    file = io.BytesIO()
    writer = ZipWriter(file, io.BytesIO(), MODIFIED_AT)
    writer.write_entry("a/b.txt", [b"one", b"two"])
    writer.write_directory()

    with zipfile.ZipFile(file) as zip_file:
        assert zip_file.read("a/b.txt") == b"onetwo"
        assert zip_file.getinfo("a/b.txt").date_time == (2027, 1, 13, 15, 30, 10)


def test_entry_count_can_exceed_16_bits():
    file = io.BytesIO()
    writer = ZipWriter(file, io.BytesIO(), MODIFIED_AT)
    for index in range(MAX_UINT16 + 1):
        writer.write_entry(str(index), [])
    writer.write_directory()

    assert len(zipfile.ZipFile(file).namelist()) == MAX_UINT16 + 1


def test_offset_can_exceed_32_bits():
    with tempfile.TemporaryFile() as sparse_file:
        sparse_file.seek(MAX_UINT32 + 1)
        writer = ZipWriter(sparse_file, io.BytesIO(), MODIFIED_AT)
        writer.write_entry("last.txt", [b"content"])
        writer.write_directory()

        assert zipfile.ZipFile(sparse_file).read("last.txt") == b"content"


def test_bundle_retains_no_memory_per_file():
    with tempfile.TemporaryFile() as file, create_bundle(file, MODIFIED_AT) as bundle:
        tracemalloc.start()
        for index in range(5000):
            bundle.add_file(f"{index}.eml", [b"content"])
        snapshot = tracemalloc.take_snapshot()
        tracemalloc.stop()

    traces = snapshot.filter_traces([tracemalloc.Filter(True, "*/modules/exports/*")]).traces
    assert sum(trace.size for trace in traces) < 20_000
