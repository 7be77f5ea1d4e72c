"""Renders an archive record as RFC 5322 messages: one, or numbered parts if it is too large."""

import re
from email.header import Header
from email.headerregistry import Address, BaseHeader, HeaderRegistry
from email.message import EmailMessage
from email.policy import EmailPolicy
from email.utils import format_datetime
from functools import lru_cache
from string import punctuation
from typing import Any
from urllib.parse import quote

from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.archive.parts import RecordFile, split_into_parts
from ledgerline.modules.archive.schemas import RecordContent, RecordParticipant
from ledgerline.providers.storage.protocol import FileStorage

# Reserved by RFC 2606, so a reply to a record can never reach anyone.
RECORD_DOMAIN = "ledgerline.invalid"
# For the headers that numbering and relaying servers add.
HEADER_MARGIN_BYTES = 10_000
MAX_LINE_LENGTH = 78
# Even with every character escaped, such a name fits the 998 characters of an SMTP line.
MAX_UNFOLDED_NAME_LENGTH = 255
_ADDRESS_HEADERS = ("From", "To")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f]")


class _CachingHeaderRegistry(HeaderRegistry):
    """The base class creates a class at each lookup, and parses a header at each read."""

    def __init__(self) -> None:
        super().__init__()
        self._get_header_class = lru_cache(super().__getitem__)
        self._parse_header = lru_cache(maxsize=1024)(super().__call__)

    def __getitem__(self, name: str) -> type[BaseHeader]:
        return self._get_header_class(name)

    def __call__(self, name: str, value: Any) -> BaseHeader:
        return self._parse_header(name, value)


class _RecordPolicy(EmailPolicy):
    """Parses a header only to encode or fold it, since parsing is most of an export's CPU time.

    Address headers arrive folded. `email` drops the quotes of a display name that is longer than
    a line, which turns a comma in the name into a second recipient.
    """

    def header_store_parse(self, name: str, value: Any) -> tuple[str, Any]:
        if not isinstance(value, str):
            return super().header_store_parse(name, value)
        if name in _ADDRESS_HEADERS:
            return name, value
        is_one_line = value.isprintable() and len(f"{name}: {value}") <= MAX_LINE_LENGTH
        if value.isascii() and is_one_line:
            return name, value
        return super().header_store_parse(name, value)


_POLICY = _RecordPolicy(
    linesep="\r\n",
    max_line_length=MAX_LINE_LENGTH,
    refold_source="none",
    header_factory=_CachingHeaderRegistry(),
)


def render_record(
    record: ArchiveRecord, storage: FileStorage, max_message_bytes: int
) -> list[EmailMessage]:
    content = RecordContent.model_validate_json(record.content)
    files = [
        RecordFile(
            _sanitize_header_text(attachment.file_name),
            attachment.content_type,
            b"".join(storage.read_file(attachment.storage_key)),
        )
        for attachment in content.attachments
    ]
    header_bytes = len(_create_message(record, content).as_bytes()) + HEADER_MARGIN_BYTES
    parts = split_into_parts(content.body.encode(), files, max_message_bytes - header_bytes)
    messages = []
    for part_number, part in enumerate(parts, start=1):
        message = _create_message(record, content, part_number, len(parts))
        _set_body(message, part.body)
        for file in part.files:
            maintype, _, subtype = file.content_type.partition("/")
            message.add_attachment(file.content, maintype, subtype, filename=file.name)
        messages.append(message)
    return messages


def render_record_text(record: ArchiveRecord, content: RecordContent) -> EmailMessage:
    """Return the record as one message of any size, without its attachments."""
    message = _create_message(record, content)
    _set_body(message, content.body.encode())
    return message


def _set_body(message: EmailMessage, body: bytes) -> None:
    # Bytes, because set_content(str) normalizes line endings and appends one.
    message.set_content(body, "text", "plain", params={"charset": "utf-8"})


def _create_message(
    record: ArchiveRecord, content: RecordContent, part_number: int = 1, part_count: int = 1
) -> EmailMessage:
    message = EmailMessage(policy=_POLICY)
    # Derived from the record, so that the archiver can drop a repeated delivery.
    message_id = str(record.id)
    subject = _sanitize_header_text(content.subject)
    if part_count > 1:
        message_id += f".{part_number}-{part_count}"
        subject += f" (part {part_number} of {part_count})"
        message["X-Ledgerline-Part"] = f"{part_number}/{part_count}"
    message["Message-ID"] = f"<{message_id}@{RECORD_DOMAIN}>"
    message["References"] = f"<{content.thread_id}@{RECORD_DOMAIN}>"
    message["Date"] = format_datetime(record.created_at)
    message["From"] = _format_address(content.sender)
    message["To"] = ",\n ".join(map(_format_address, content.recipients))
    message["Subject"] = subject
    message["X-Ledgerline-Record-Type"] = record.source_type
    message["X-Ledgerline-Source-Id"] = str(record.source_id)
    return message


def _format_address(participant: RecordParticipant) -> str:
    # A header's address must be ASCII, so an internationalized one is percent-encoded.
    username, _, domain = quote(participant.address, safe=punctuation).partition("@")
    display_name = _sanitize_header_text(participant.name or "")
    address = Address(display_name, username, domain or RECORD_DOMAIN)
    if display_name.isascii() and len(display_name) <= MAX_UNFOLDED_NAME_LENGTH:
        return str(address)
    encoded_name = Header(display_name, "utf-8", header_name="From").encode()
    return f"{encoded_name}\n <{address.addr_spec}>"


def _sanitize_header_text(text: str) -> str:
    """Remove line breaks and other control characters, which a header cannot contain.

    "=?" is split too: `email` would decode it as an RFC 2047 encoded word, line breaks included.
    """
    return " ".join(_CONTROL_CHARACTER.sub(" ", text).replace("=?", "= ?").split())
