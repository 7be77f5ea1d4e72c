"""The files of an export: a ZIP with a manifest, and CSV tables that are safe in a spreadsheet."""

import csv
import hashlib
import io
import re
import tempfile
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from typing import IO, BinaryIO

from ledgerline.modules.exports.zip_writer import ZipWriter
from ledgerline.providers.storage.protocol import CHUNK_SIZE_BYTES

MANIFEST_PATH = "SHA256SUMS"
FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")

Cell = str | datetime | None
RowWriter = Callable[[Sequence[Cell]], object]


class Bundle:
    def __init__(self, zip_writer: ZipWriter, manifest_file: BinaryIO) -> None:
        self._zip_writer = zip_writer
        self._manifest_file = manifest_file

    def add_file(self, path: str, chunks: Iterable[bytes]) -> None:
        digest = self._write_entry(path, chunks)
        self._manifest_file.write(f"{digest}  {path}\n".encode())

    @contextmanager
    def open_table(self, path: str, column_names: Sequence[str]) -> Iterator[RowWriter]:
        """Yield a function that writes one row. Other files can be added in the meantime."""
        # Excel reads UTF-8 only after a byte order mark.
        with (
            tempfile.TemporaryFile() as file,
            io.TextIOWrapper(file, encoding="utf-8-sig", newline="") as text_file,
        ):
            writer = csv.writer(text_file, quoting=csv.QUOTE_ALL)
            writer.writerow(column_names)
            yield lambda cells: writer.writerow(map(format_cell, cells))
            text_file.flush()
            self.add_file(path, _read_chunks(file))

    def write_manifest(self) -> str:
        """Write the manifest, complete the ZIP, and return the manifest's own SHA-256."""
        digest = self._write_entry(MANIFEST_PATH, _read_chunks(self._manifest_file))
        self._zip_writer.write_directory()
        return digest

    def _write_entry(self, path: str, chunks: Iterable[bytes]) -> str:
        digest = hashlib.sha256()

        def hash_chunk(chunk: bytes) -> bytes:
            digest.update(chunk)
            return chunk

        self._zip_writer.write_entry(path, map(hash_chunk, chunks))
        return digest.hexdigest()


@contextmanager
def create_bundle(file: BinaryIO, modified_at: datetime) -> Iterator[Bundle]:
    with tempfile.TemporaryFile() as directory_file, tempfile.TemporaryFile() as manifest_file:
        yield Bundle(ZipWriter(file, directory_file, modified_at), manifest_file)


def format_cell(cell: Cell) -> str:
    """A leading apostrophe keeps a spreadsheet from evaluating the text as a formula."""
    if isinstance(cell, datetime):
        return f"{cell:%Y-%m-%d %H:%M:%S}"
    text = cell or ""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    file.seek(0)
    while chunk := file.read(CHUNK_SIZE_BYTES):
        yield chunk
