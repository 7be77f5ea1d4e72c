from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, PhoneColumn, UuidPrimaryKey
from ledgerline.modules.contact_imports.cells import DateOrder


class ImportStatus(StrEnum):
    PREVIEW = "preview"
    IMPORTING = "importing"
    COMPLETED = "completed"


class RowOutcome(StrEnum):
    NEW = "new"
    # Adds something that an existing contact lacks.
    UPDATE = "update"
    DUPLICATE = "duplicate"
    REJECTED = "rejected"


class ContactImport(Base):
    __tablename__ = "contact_imports"

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    file_name: Mapped[str]
    # The zlib-compressed file. Erased at the start, because unmapped columns can be sensitive.
    content: Mapped[bytes] = mapped_column(MEDIUMBLOB, deferred=True)
    # ImportColumn objects.
    columns: Mapped[list[dict[str, object]]] = mapped_column(JSON)
    ambiguous_date: Mapped[str | None]
    date_order: Mapped[DateOrder | None]
    status: Mapped[ImportStatus]
    row_count: Mapped[int]
    processed_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(index=True)
    version: Mapped[int] = mapped_column(default=0)


class ContactImportRow(Base):
    """A parsed row. `outcome` is a forecast until the row is processed."""

    __tablename__ = "contact_import_rows"
    __table_args__ = (Index(None, "import_id", "outcome", "row_index"), TABLE_OPTIONS)

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("contact_imports.id", ondelete="CASCADE"), primary_key=True
    )
    # Position among the file's data rows, starting at 0.
    row_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    row_number: Mapped[int]
    outcome: Mapped[RowOutcome]
    # Why the row is a duplicate or rejected.
    problem: Mapped[str | None]
    name: Mapped[str | None]
    first_name: Mapped[str | None]
    phone: Mapped[PhoneColumn | None]
    birthday: Mapped[date | None]
    anniversary: Mapped[date | None]
    chat_network_id: Mapped[str | None]
    opted_out: Mapped[bool]

    @property
    def id(self) -> str:
        return str(self.row_index)
