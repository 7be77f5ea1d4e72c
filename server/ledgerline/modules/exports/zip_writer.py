"""Writes a ZIP file (PKWARE APPNOTE, section 4.3) in constant memory.

`zipfile.ZipFile` keeps an object per entry until it closes. This writer spools the central
directory to a file instead. An entry is smaller than 4 GiB; the file has no such limit.
"""

import shutil
import struct
import zlib
from collections.abc import Iterable
from datetime import datetime
from typing import BinaryIO

LOCAL_HEADER_SIGNATURE = b"PK\x03\x04"
LOCAL_HEADER_SIZE = 30
DEFLATE_VERSION = 20
ZIP64_VERSION = 45
UTF8_NAME_FLAG = 0x800
DEFLATE_METHOD = 8
# In a field of this width, the maximum defers to the ZIP64 record.
MAX_UINT16 = 0xFFFF
MAX_UINT32 = 0xFFFFFFFF


class ZipWriter:
    def __init__(self, file: BinaryIO, directory_file: BinaryIO, modified_at: datetime) -> None:
        self._file = file
        self._directory_file = directory_file
        self._entry_count = 0
        self._dos_date = (modified_at.year - 1980) << 9 | modified_at.month << 5 | modified_at.day
        self._dos_time = modified_at.hour << 11 | modified_at.minute << 5 | modified_at.second // 2

    def write_entry(self, path: str, chunks: Iterable[bytes]) -> None:
        name = path.encode()
        header_offset = self._file.tell()
        # The header holds the checksum and sizes, so it is filled in after the content.
        self._file.write(bytes(LOCAL_HEADER_SIZE) + name)
        checksum, compressed_size, size = self._write_content(chunks)
        end_offset = self._file.tell()
        has_large_offset = header_offset >= MAX_UINT32
        common_fields = struct.pack(
            "<5H3LH",
            ZIP64_VERSION if has_large_offset else DEFLATE_VERSION,
            UTF8_NAME_FLAG,
            DEFLATE_METHOD,
            self._dos_time,
            self._dos_date,
            checksum,
            compressed_size,
            size,
            len(name),
        )
        self._file.seek(header_offset)
        self._file.write(LOCAL_HEADER_SIGNATURE + common_fields)
        self._file.seek(end_offset)

        zip64_field = struct.pack("<2HQ", 1, 8, header_offset) if has_large_offset else b""
        self._directory_file.write(
            struct.pack("<4sH", b"PK\x01\x02", ZIP64_VERSION)
            + common_fields
            # The padding is the comment length, disk number and attributes, all zero.
            + struct.pack("<H10xL", len(zip64_field), min(header_offset, MAX_UINT32))
            + name
            + zip64_field
        )
        self._entry_count += 1

    def write_directory(self) -> None:
        """Complete the file."""
        offset, size, count = self._file.tell(), self._directory_file.tell(), self._entry_count
        self._directory_file.seek(0)
        shutil.copyfileobj(self._directory_file, self._file)
        if count >= MAX_UINT16 or offset + size >= MAX_UINT32:
            # The ZIP64 end record, whose remainder is 44 bytes long, and its locator.
            versions = (ZIP64_VERSION, ZIP64_VERSION)
            self._file.write(
                struct.pack("<4sQ2H8x4Q", b"PK\x06\x06", 44, *versions, count, count, size, offset)
                + struct.pack("<4s4xQL", b"PK\x06\x07", offset + size, 1)
            )
        count, size, offset = min(count, MAX_UINT16), min(size, MAX_UINT32), min(offset, MAX_UINT32)
        self._file.write(struct.pack("<4s4x2H2L2x", b"PK\x05\x06", count, count, size, offset))

    def _write_content(self, chunks: Iterable[bytes]) -> tuple[int, int, int]:
        """Return the CRC-32, the compressed size and the original size."""
        compressor = zlib.compressobj(wbits=-zlib.MAX_WBITS)
        checksum = compressed_size = size = 0
        for chunk in chunks:
            checksum = zlib.crc32(chunk, checksum)
            size += len(chunk)
            compressed_size += self._file.write(compressor.compress(chunk))
        compressed_size += self._file.write(compressor.flush())
        return checksum, compressed_size, size
