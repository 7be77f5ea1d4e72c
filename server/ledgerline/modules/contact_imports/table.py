"""Turns an uploaded file into a header and rows."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

import charset_normalizer

from ledgerline.core.errors import InvalidInputError
from ledgerline.modules.contact_imports.cells import is_phone_number
from ledgerline.modules.contact_imports.columns import detect_mapping

MAX_FILE_BYTES = 10_000_000
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 300
# Titles and notes can precede the header.
MAX_HEADER_INDEX = 20
# A workbook or other binary file has a NUL among this many leading characters.
SIGNATURE_LENGTH = 16

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\ufeff]")
_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
_DELIMITERS = ",;\t|"


class InvalidFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_file", message)


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet numbers it, counting titles and empty rows.
    number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[TableRow]


def read_table(content: bytes) -> Table:
    text = str(charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS).best() or "")
    if "\0" in text[:SIGNATURE_LENGTH] or not text.strip():
        raise InvalidFileError("This file is empty or isn’t a CSV file. Save it as CSV first.")
    delimiter, first_row = _find_first_row(text)
    later_rows = (row for row in _read_rows(text, delimiter) if row.number > first_row.number)
    if _is_data_row(first_row):
        data_rows = [first_row, *islice(later_rows, MAX_ROW_COUNT)]
        headers = [""] * max(len(row.cells) for row in data_rows)
    else:
        headers = first_row.cells
        # A file that joins several exports repeats its header.
        other_rows = (row for row in later_rows if row.cells != headers)
        data_rows = list(islice(other_rows, MAX_ROW_COUNT + 1))
    _validate_size(len(headers), len(data_rows))
    return Table(headers, data_rows)


def _validate_size(column_count: int, row_count: int) -> None:
    if row_count == 0:
        raise InvalidFileError("This file has no rows below its header.")
    if row_count > MAX_ROW_COUNT:
        raise InvalidFileError(f"This file has over {MAX_ROW_COUNT:,} rows. Split it into parts.")
    if column_count > MAX_COLUMN_COUNT:
        raise InvalidFileError(f"This file has over {MAX_COLUMN_COUNT} columns. Remove some.")


def _find_first_row(text: str) -> tuple[str, TableRow]:
    """Return the delimiter and row with the most known headers, or else with the most values."""
    candidates = []
    for delimiter in _DELIMITERS:
        # A quoted cell is a syntax error under any delimiter but the file's own.
        with suppress(InvalidFileError):
            for row in islice(_read_rows(text, delimiter), MAX_HEADER_INDEX):
                candidates.append((delimiter, row))
    if not candidates:
        raise InvalidFileError("The first row of this file is empty or has an unmatched quote.")
    delimiter, best_row = max(candidates, key=lambda candidate: _score_header(candidate[1]))
    if _is_data_row(best_row):
        # The file has no header, and its widest row need not be its first.
        return delimiter, next(filter(_is_data_row, _read_rows(text, delimiter)))
    return delimiter, best_row


def _is_data_row(row: TableRow) -> bool:
    return any(is_phone_number(cell) for cell in row.cells[:MAX_COLUMN_COUNT])


def _score_header(row: TableRow) -> tuple[int, int]:
    cells = row.cells[:MAX_COLUMN_COUNT]
    known_header_count = 0 if _is_data_row(row) else len(detect_mapping(cells))
    return known_header_count, len(cells) - cells.count("")


def _read_rows(text: str, delimiter: str) -> Iterator[TableRow]:
    """Yield the rows that have a value."""
    # Without `strict`, an unmatched quote would silently swallow the rest of the file.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, raw_cells in enumerate(reader, start=1):
            if "".join(raw_cells).strip():
                yield TableRow(number, [_normalize_cell(cell) for cell in raw_cells])
    except csv.Error as error:
        message = f"Row {number + 1} has an unmatched quote. Fix it and choose the file again."
        raise InvalidFileError(message) from error


def _normalize_cell(cell: str) -> str:
    return " ".join(unicodedata.normalize("NFC", _CONTROL_CHARACTERS.sub("", cell)).split())
