import time
from email.message import EmailMessage

from pydantic import Field

from dev.fakes.store import FakeStore
from ledgerline.core.schemas import ApiModel
from ledgerline.providers.archiver.protocol import JournalTarget
from ledgerline.providers.errors import ProviderError


class ArchiverBehavior(ApiModel):
    is_refusing: bool = False
    delay_seconds: float = Field(default=0, ge=0, le=60)


class ArchivedRecord(ApiModel):
    message_id: str
    journal_address: str
    record_type: str
    subject: str
    body: str
    attachment_names: list[str]


class FakeArchiver:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def deliver_record(self, target: JournalTarget, message: EmailMessage) -> None:
        behavior = ArchiverBehavior(**self._store.get_value("archiver-behavior", {}))
        time.sleep(behavior.delay_seconds)
        if behavior.is_refusing:
            raise ProviderError("451 The archiver is not accepting mail")
        body_part = message.get_body(("plain",))
        record = ArchivedRecord(
            message_id=message["Message-ID"],
            journal_address=target.journal_address,
            record_type=message.get("X-Ledgerline-Record-Type", ""),
            subject=message["Subject"],
            body=body_part.get_content() if body_part else "",
            attachment_names=[part.get_filename("") for part in message.iter_attachments()],
        )
        self._store.append_item("archived-records", record)

    def set_behavior(self, behavior: ArchiverBehavior) -> None:
        self._store.set_value("archiver-behavior", behavior)

    def list_records(self) -> list[ArchivedRecord]:
        return [ArchivedRecord(**item) for item in self._store.list_items("archived-records")]
