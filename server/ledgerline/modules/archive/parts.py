"""Distributes a record's body and files over messages that fit a mail server's size limit.

Each part is an ordinary message, because many mail gateways refuse MIME's `message/partial`.
"""

from dataclasses import dataclass, field

# Base64 turns each 57 bytes into a line of 76 characters and CRLF.
BASE64_EFFICIENCY = 57 / 78
# For a file's MIME boundary and headers, which hold its percent-encoded name.
FILE_OVERHEAD_BYTES = 4000
CONTINUATION_BODY = (
    b"This record is split into numbered parts. To restore a file whose name ends in .001, "
    b".002 and so on, concatenate those files in order.\n"
)


@dataclass(frozen=True)
class RecordFile:
    name: str
    content_type: str
    content: bytes


@dataclass
class RecordPart:
    body: bytes
    files: list[RecordFile] = field(default_factory=list)

    @property
    def size(self) -> int:
        return len(self.body) + sum(_get_size(file) for file in self.files)


def split_into_parts(
    body: bytes, files: list[RecordFile], max_encoded_bytes: int
) -> list[RecordPart]:
    """A file is cut only if it does not fit a part of its own."""
    capacity = int(max_encoded_bytes * BASE64_EFFICIENCY)
    if len(body) > capacity:
        files = [RecordFile("message.txt", "text/plain", body), *files]
        body = CONTINUATION_BODY
    max_chunk_bytes = capacity - len(CONTINUATION_BODY) - FILE_OVERHEAD_BYTES
    parts = [RecordPart(body)]
    for file in files:
        for chunk in _split_file(file, max_chunk_bytes):
            if parts[-1].size + _get_size(chunk) > capacity:
                parts.append(RecordPart(CONTINUATION_BODY))
            parts[-1].files.append(chunk)
    return parts


def _split_file(file: RecordFile, max_bytes: int) -> list[RecordFile]:
    if len(file.content) <= max_bytes:
        return [file]
    return [
        RecordFile(
            f"{file.name}.{chunk_number:03d}",
            "application/octet-stream",
            file.content[offset : offset + max_bytes],
        )
        for chunk_number, offset in enumerate(range(0, len(file.content), max_bytes), start=1)
    ]


def _get_size(file: RecordFile) -> int:
    return len(file.content) + FILE_OVERHEAD_BYTES
