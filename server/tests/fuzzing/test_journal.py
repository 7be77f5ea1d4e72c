"""Names and subjects come from clients and providers, and end up in a record's headers."""

from email import message_from_bytes

from hypothesis import given
from hypothesis import strategies as st

from ledgerline.modules.archive.journal import render_record
from ledgerline.modules.archive.schemas import RecordAttachment, RecordContent
from tests.support.archive import build_record
from tests.support.fuzzing import fuzz_settings, join_tokens

HEADER_TOKENS = [
    "=?utf-8?q?=0ABcc:_x?=",
    "=?utf-8?q?",
    "?=",
    "é" * 40,
    "x" * 90,
    *'"(\\,:;<@. \n\0',
]


class SingleByteStorage:
    def read_file(self, key):
        return [b"x"]


@fuzz_settings
@given(st.sampled_from(["name", "subject", "file_name"]), join_tokens(HEADER_TOKENS))
def test_any_text_in_a_header_renders_a_deliverable_record(field_name, text):
    fields = {"name": "Alex", "subject": "Call", "file_name": "a.txt", field_name: text}
    record = build_record(storage=None)
    content = RecordContent.model_validate_json(record.content)
    content.subject = fields["subject"]
    content.sender.name = content.recipients[0].name = fields["name"]
    content.attachments = [
        RecordAttachment(storage_key="a", file_name=fields["file_name"], content_type="text/plain")
    ]
    record.content = content.model_dump_json()

    [message] = render_record(record, SingleByteStorage(), 1_000_000)

    parts = list(message_from_bytes(message.as_bytes()).walk())
    assert [part.get_payload(decode=True) for part in parts] == [None, b"Hello", b"x"]
    assert not any("Bcc" in part for part in parts)
