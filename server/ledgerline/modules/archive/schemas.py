from datetime import datetime

from pydantic import Field

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.accounts.schemas import EmailAddress
from ledgerline.providers.smtp import SmtpSecurity


class RecordParticipant(ApiModel):
    name: str | None
    # An E.164 number or an email address.
    address: str


class RecordAttachment(ApiModel):
    storage_key: str
    file_name: str
    content_type: str


class RecordContent(ApiModel):
    """Stored as JSON for as long as the record exists, so a new field needs a default."""

    subject: str
    sender: RecordParticipant
    recipients: list[RecordParticipant]
    # The same for every record of one conversation, chat or call.
    thread_id: str
    body: str
    attachments: list[RecordAttachment] = Field(default_factory=list)


class ArchiverSettings(ApiModel):
    host: str = Field(
        max_length=253, pattern=r"^[A-Za-z0-9._:-]+$", examples=["journal.example.com"]
    )
    port: int = Field(ge=1, le=65535)
    security: SmtpSecurity
    username: str | None = Field(default=None, max_length=255)
    from_address: EmailAddress
    journal_address: EmailAddress
    max_message_megabytes: int = Field(default=20, ge=1, le=150)


class SaveArchiverConnectionRequest(ArchiverSettings):
    password: str | None = Field(
        default=None,
        max_length=1000,
        description="Omit it to keep the stored one for the same host, port and username.",
    )


class ArchiverStatusResponse(ApiModel):
    connection: ArchiverSettings | None


class ArchiveHealthResponse(ApiModel):
    is_connected: bool
    pending_count: int
    failed_count: int
    # Records, pending or failed, that were created over an hour ago.
    overdue_count: int
    last_success_at: datetime | None
    # Set while the latest delivery attempt is a failure.
    last_error: str | None
