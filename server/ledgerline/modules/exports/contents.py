"""Writes an export's records, index and summary. `logs` writes the other tables."""

import re
from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.runtime import Runtime
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.archive.journal import render_record_text
from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.archive.schemas import RecordContent, RecordParticipant
from ledgerline.modules.calls.recordings import RECORDING_SOURCE_TYPE
from ledgerline.modules.exports import logs, selection
from ledgerline.modules.exports.bundle import MANIFEST_PATH, Bundle, Cell
from ledgerline.modules.exports.models import Export
from ledgerline.modules.messaging.models import Message

INDEX_COLUMNS = (
    "Time (UTC)",
    "Type",
    "Advisor",
    "From",
    "To",
    "Text",
    "Delivery",
    "Acknowledged by archiver (UTC)",
    "File",
    "Attachments",
    "Message id",
)
# Holds any text message. A longer transcript is complete in its EML file.
MAX_INDEX_TEXT_LENGTH = 2000
MAX_FILE_NAME_LENGTH = 60
SUMMARY_TEMPLATE = """Ledgerline examination export

Firm: {firm}
Requested by: {requester}, {export.created_at:%Y-%m-%d %H:%M} UTC
Dates: {export.start_date} to {export.end_date}, inclusive, in {export.timezone}
Client: {client}
Advisor: {advisor}
Team chats: {team_chats}

Records captured: {export.written_count}
Records acknowledged by the archiver: {export.acknowledged_count}

Deleted conversations, blocked numbers and reassigned clients are included.

index.csv            One row per record
messages/            Each record as an EML file, by month
media/, recordings/  The files that the index and the EML headers name
consent-history.csv  Opt-outs, opt-ins and blocks up to the last date
review-log.csv       Flagged messages and each review decision
callback-checks.csv  Requests to move money or change bank details, and their outcome

In the CSV files, an apostrophe precedes text that a spreadsheet would read as a formula.

To verify every file, run this in the extracted directory:

    sha256sum -c {manifest}

The SHA-256 of {manifest} itself is shown with this export in Ledgerline.
"""


class ContentWriter:
    """Counts what it writes in the detached `export`, and calls `report_progress` as it goes."""

    def __init__(
        self, runtime: Runtime, export: Export, bundle: Bundle, report_progress: Callable[[], None]
    ) -> None:
        self._runtime = runtime
        self._export = export
        self._bundle = bundle
        self._report_progress = report_progress
        self._addresses: set[str] = set()
        with runtime.read() as transaction:
            self._records_statement = selection.select_records(transaction, export)
            self._firm_name = accounts.get_team(transaction, export.team_id).name
            users = transaction.session.scalars(select(User).filter_by(team_id=export.team_id))
            self._member_names: logs.MemberNames = {user.id: user.name for user in users}

    def write_contents(self) -> None:
        self._write_records()
        runtime, bundle, names = self._runtime, self._bundle, self._member_names
        logs.write_consent_history(runtime, bundle, names, self._export, self._addresses)
        logs.write_review_log(runtime, bundle, names, self._records_statement)
        logs.write_callback_checks(runtime, bundle, names, self._records_statement)
        bundle.add_file("README.txt", [self._render_summary().encode()])

    def _write_records(self) -> None:
        sort_columns = (ArchiveRecord.created_at, ArchiveRecord.id)
        with self._bundle.open_table("index.csv", INDEX_COLUMNS) as write_row:
            for records in selection.iterate_batches(
                self._runtime, self._records_statement, sort_columns
            ):
                delivery_statuses = self._get_delivery_statuses(records)
                for record in records:
                    write_row(self._write_record(record, delivery_statuses.get(record.source_id)))
                    self._export.written_count += 1
                    self._export.acknowledged_count += record.archived_at is not None
                self._report_progress()

    def _write_record(self, record: ArchiveRecord, delivery_status: str | None) -> list[Cell]:
        """Return the record's row of the index."""
        content = RecordContent.model_validate_json(record.content)
        self._addresses.update(party.address for party in [content.sender, *content.recipients])
        stem = f"{record.created_at:%Y-%m/%Y%m%d-%H%M%S}-{record.id.hex}"
        directory = "recordings" if record.source_type == RECORDING_SOURCE_TYPE else "media"
        message = render_record_text(record, content)
        attachment_paths = []
        for number, attachment in enumerate(content.attachments, start=1):
            path = f"{directory}/{stem}-{number}-{_sanitize_file_name(attachment.file_name)}"
            chunks = self._runtime.providers.storage.read_file(attachment.storage_key)
            self._bundle.add_file(path, chunks)
            message["X-Ledgerline-Attachment"] = path
            attachment_paths.append(path)
            # A batch of long recordings could otherwise outlast the lease.
            self._report_progress()
        message_path = f"messages/{stem}.eml"
        self._bundle.add_file(message_path, [message.as_bytes()])
        return [
            record.created_at,
            record.source_type,
            self._member_names[record.user_id],
            _describe_participant(content.sender),
            ", ".join(map(_describe_participant, content.recipients)),
            content.body[:MAX_INDEX_TEXT_LENGTH],
            delivery_status,
            record.archived_at,
            message_path,
            " ".join(attachment_paths),
            str(record.source_id),
        ]

    def _get_delivery_statuses(self, records: Sequence[ArchiveRecord]) -> dict[UUID, str]:
        statement = select(Message.id, Message.status).where(
            Message.id.in_([record.source_id for record in records])
        )
        with self._runtime.read() as transaction:
            return {row.id: row.status for row in transaction.session.execute(statement)}

    def _render_summary(self) -> str:
        export = self._export
        return SUMMARY_TEMPLATE.format(
            export=export,
            firm=self._firm_name,
            requester=self._member_names[export.requested_by_id],
            client=" ".join(filter(None, [export.client_name, export.client_phone])) or "all",
            advisor=self._member_names.get(export.advisor_id, "all"),
            team_chats="included" if export.includes_team_chats else "not included",
            manifest=MANIFEST_PATH,
        )


def _describe_participant(participant: RecordParticipant) -> str:
    name, address = participant.name, participant.address
    return f"{name} <{address}>" if name else address


def _sanitize_file_name(file_name: str) -> str:
    """Keep the end, with the extension, in characters that every file system accepts."""
    return re.sub(r"[^A-Za-z0-9._-]+", "_", file_name)[-MAX_FILE_NAME_LENGTH:].rstrip(".")
