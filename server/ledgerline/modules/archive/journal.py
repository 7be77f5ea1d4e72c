"""Renders an archive record as an RFC 5322 message."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP

from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.archive.schemas import RecordContent, RecordParticipant
from ledgerline.providers.storage.protocol import FileStorage

# Reserved by RFC 2606, so a reply to a record can never reach anyone.
RECORD_DOMAIN = "ledgerline.invalid"


def render_record(record: ArchiveRecord, storage: FileStorage) -> EmailMessage:
    content = RecordContent.model_validate_json(record.content)
    message = EmailMessage(policy=SMTP)
    # Derived from the record, so that the archiver can drop a repeated delivery.
    message["Message-ID"] = f"<{record.id}@{RECORD_DOMAIN}>"
    message["References"] = f"<{content.thread_id}@{RECORD_DOMAIN}>"
    message["Date"] = record.created_at
    message["From"] = _format_address(content.sender)
    message["To"] = [_format_address(recipient) for recipient in content.recipients]
    message["Subject"] = _collapse_whitespace(content.subject)
    message["X-Ledgerline-Record-Type"] = record.source_type
    message["X-Ledgerline-Source-Id"] = str(record.source_id)
    # Bytes, because set_content(str) normalizes line endings and appends one.
    message.set_content(content.body.encode(), "text", "plain", params={"charset": "utf-8"})
    for attachment in content.attachments:
        maintype, _, subtype = attachment.content_type.partition("/")
        message.add_attachment(
            b"".join(storage.read_file(attachment.storage_key)),
            maintype,
            subtype,
            filename=_collapse_whitespace(attachment.file_name),
        )
    return message


def _format_address(participant: RecordParticipant) -> Address:
    username, _, domain = participant.address.partition("@")
    return Address(_collapse_whitespace(participant.name or ""), username, domain or RECORD_DOMAIN)


def _collapse_whitespace(text: str) -> str:
    """Make user text safe for a header, which cannot contain line breaks."""
    return " ".join(text.split())
