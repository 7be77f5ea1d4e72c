import pytest

from ledgerline.modules.archive.journal import render_record
from ledgerline.providers.storage.directory import DirectoryStorage
from tests.support.archive import build_record

MAX_BYTES = 100_000


@pytest.fixture
def render_parts(tmp_path):
    storage = DirectoryStorage(tmp_path)
    return lambda **content: render_record(build_record(storage, **content), storage, MAX_BYTES)


def list_file_names(messages):
    return [[part.get_filename() for part in message.iter_attachments()] for message in messages]


def test_small_record_is_one_unnumbered_message(render_parts):
    assert [message["Subject"] for message in render_parts(files={"a": b"x"})] == ["Call"]


def test_parts_are_numbered(render_parts):
    messages = render_parts(files={"a": b"x" * 50_000, "b": b"x" * 50_000})

    subjects = [message["Subject"] for message in messages]
    assert subjects == ["Call (part 1 of 2)", "Call (part 2 of 2)"]


def test_each_part_has_its_own_message_id(render_parts):
    messages = render_parts(files={"a": b"x" * 100_000})

    assert len({message["Message-ID"] for message in messages}) == 2


def test_only_a_file_above_the_limit_is_cut(render_parts):
    messages = render_parts(files={"small": b"x" * 50_000, "large": b"x" * 100_000})

    assert list_file_names(messages) == [["small"], ["large.001"], ["large.002"]]


@pytest.mark.parametrize(
    "content",
    [
        {"files": {"a": b"x" * 500_000}},
        {"files": {f"{'😀' * 200}{index}": b"x" * 500 for index in range(60)}},
        {"body": "😀" * 100_000},
    ],
    ids=["large file", "long file names", "long body"],
)
def test_no_part_exceeds_the_limit(render_parts, content):
    assert max(len(message.as_bytes()) for message in render_parts(**content)) <= MAX_BYTES
