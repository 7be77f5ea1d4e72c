from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol

from ledgerline.providers.smtp import SmtpServer


@dataclass(frozen=True)
class JournalTarget:
    server: SmtpServer
    from_address: str
    journal_address: str


class Archiver(Protocol):
    def deliver_record(self, target: JournalTarget, message: EmailMessage) -> None:
        """Return once the archiver acknowledges `message`; raise ProviderError otherwise."""
