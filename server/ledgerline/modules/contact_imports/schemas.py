from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.contact_imports.cells import DateOrder
from ledgerline.modules.contact_imports.columns import ImportField
from ledgerline.modules.contact_imports.models import ImportStatus, RowOutcome
from ledgerline.modules.contact_imports.table import MAX_COLUMN_COUNT


class ImportColumn(ApiModel):
    header: str
    # The column's first value.
    example: str
    field: ImportField | None


class ImportOptionsRequest(ApiModel):
    # The field of each column, in the file's order.
    fields: list[ImportField | None] = Field(max_length=MAX_COLUMN_COUNT)
    # null leaves the order to the file's unambiguous dates.
    date_order: DateOrder | None = None


class OutcomeCounts(ApiModel):
    new: int = 0
    update: int = 0
    duplicate: int = 0
    rejected: int = 0


class ContactImportResponse(ApiModel):
    id: UUID
    file_name: str
    status: ImportStatus
    columns: list[ImportColumn]
    # A date such as 3/7/1958. If there is one, the import needs a `dateOrder`.
    ambiguous_date: str | None
    date_order: DateOrder | None
    row_count: int
    processed_count: int
    outcome_counts: OutcomeCounts = Field(default_factory=OutcomeCounts)
    version: int


class ImportRowResponse(ApiModel):
    id: str
    row_number: int
    outcome: RowOutcome
    problem: str | None
    name: str | None
    phone: str | None
    birthday: date | None
    anniversary: date | None
    opted_out: bool


class ContactImportUpdatedEvent(EventPayload):
    """Sent once per batch of rows. It replaces `contact.updated` for the imported contacts."""

    type: Literal["contact_import.updated"] = "contact_import.updated"
    contact_import: ContactImportResponse
