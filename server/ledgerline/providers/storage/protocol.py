from collections.abc import Iterator
from typing import BinaryIO, Protocol

CHUNK_SIZE_BYTES = 256 * 1024


class FileStorage(Protocol):
    """Files by server-generated key. Every method raises ProviderError on failure."""

    def write_file(self, key: str, content: BinaryIO) -> None:
        """Store `content` durably and atomically, replacing any file at `key`."""

    def read_file(self, key: str, *, start: int = 0, end: int | None = None) -> Iterator[bytes]:
        """Yield the bytes from offset `start` up to, and excluding, offset `end`."""

    def delete_file(self, key: str) -> None:
        """Delete the file at `key` if it exists."""
