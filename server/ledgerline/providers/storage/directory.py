import os
import shutil
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.storage.protocol import CHUNK_SIZE_BYTES


class DirectoryStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_file(self, key: str, content: BinaryIO) -> None:
        path = self._root_directory / key
        with _convert_os_errors(key):
            path.parent.mkdir(parents=True, exist_ok=True)
            with tempfile.TemporaryDirectory(dir=path.parent) as staging_directory:
                staging_path = Path(staging_directory, path.name)
                with staging_path.open("wb") as file:
                    shutil.copyfileobj(content, file)
                    file.flush()
                    os.fsync(file.fileno())
                staging_path.replace(path)

    def read_file(self, key: str, *, start: int = 0, end: int | None = None) -> Iterator[bytes]:
        with _convert_os_errors(key), (self._root_directory / key).open("rb") as file:
            end_offset = os.fstat(file.fileno()).st_size if end is None else end
            file.seek(start)
            while chunk := file.read(min(CHUNK_SIZE_BYTES, end_offset - file.tell())):
                yield chunk

    def delete_file(self, key: str) -> None:
        with _convert_os_errors(key):
            (self._root_directory / key).unlink(missing_ok=True)


@contextmanager
def _convert_os_errors(key: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise ProviderError(f"storage key={key}: {error}") from error
