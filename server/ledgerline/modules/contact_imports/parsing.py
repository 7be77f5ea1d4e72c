"""Reads contacts from a table's rows, without the database."""

from dataclasses import dataclass
from datetime import date

from ledgerline.modules.contact_imports import cells
from ledgerline.modules.contact_imports.cells import DateOrder, InvalidCellError
from ledgerline.modules.contact_imports.columns import ColumnMapping, ImportField, detect_mapping
from ledgerline.modules.contact_imports.table import Table, TableRow
from ledgerline.modules.contacts.names import derive_first_name
from ledgerline.modules.contacts.schemas import MAX_TEXT_LENGTH

SAMPLE_ROW_COUNT = 50


@dataclass
class ParsedRow:
    row_number: int
    name: str | None = None
    first_name: str | None = None
    phone: str | None = None
    birthday: date | None = None
    anniversary: date | None = None
    chat_network_id: str | None = None
    opted_out: bool = False
    # Why the row cannot be imported.
    problem: str | None = None


def suggest_mapping(table: Table) -> ColumnMapping:
    """Map by header. Without a known phone header, take a column of mostly phone numbers."""
    mapping = detect_mapping(table.headers)
    sample_rows = table.rows[:SAMPLE_ROW_COUNT]
    for index in range(len(table.headers)):
        phone_count = sum(cells.is_phone_number(row.get_cell(index)) for row in sample_rows)
        if phone_count > len(sample_rows) / 2 and index not in mapping.values():
            mapping.setdefault(ImportField.PHONE, index)
    return mapping


def list_date_cells(table: Table, mapping: ColumnMapping) -> list[str]:
    indexes = [mapping.get(field) for field in (ImportField.BIRTHDAY, ImportField.ANNIVERSARY)]
    return [row.get_cell(index) for row in table.rows for index in indexes]


def parse_rows(
    table: Table, mapping: ColumnMapping, date_order: DateOrder | None, today: date
) -> list[ParsedRow]:
    return [_parse_row(row, len(table.headers), mapping, date_order, today) for row in table.rows]


def _parse_row(
    row: TableRow,
    column_count: int,
    mapping: ColumnMapping,
    date_order: DateOrder | None,
    today: date,
) -> ParsedRow:
    values = {field: cells.parse_text(row.get_cell(mapping.get(field))) for field in ImportField}
    first_name, last_name = values[ImportField.FIRST_NAME], values[ImportField.LAST_NAME]
    name = values[ImportField.NAME] or f"{first_name} {last_name}".strip()
    if not first_name and values[ImportField.NAME]:
        first_name = derive_first_name(name) or ""
    parsed = ParsedRow(row.number, name=name[:MAX_TEXT_LENGTH] or None)
    if any(row.cells[column_count:]):
        parsed.problem = "It has more values than the header has columns. Check for a stray comma."
    elif max(len(name), len(first_name)) > MAX_TEXT_LENGTH:
        parsed.problem = f"The name is over {MAX_TEXT_LENGTH} characters long."
    elif len(values[ImportField.CHAT_NETWORK_ID]) > MAX_TEXT_LENGTH:
        parsed.problem = f"The chat network ID is over {MAX_TEXT_LENGTH} characters long."
    elif not values[ImportField.PHONE]:
        parsed.problem = "It has no phone number."
    else:
        parsed.first_name = first_name or None
        parsed.chat_network_id = values[ImportField.CHAT_NETWORK_ID] or None
        try:
            parsed.phone = cells.parse_phone(values[ImportField.PHONE])
            parsed.opted_out = cells.parse_flag(values[ImportField.OPTED_OUT])
            parsed.birthday = cells.parse_date(values[ImportField.BIRTHDAY], date_order, today)
            parsed.anniversary = cells.parse_date(
                values[ImportField.ANNIVERSARY], date_order, today
            )
        except InvalidCellError as error:
            parsed.problem = str(error)
    return parsed
