from email.message import EmailMessage

from ledgerline.providers.address_guard import AddressGuard
from ledgerline.providers.archiver.protocol import JournalTarget
from ledgerline.providers.smtp import connect_smtp


class SmtpArchiver:
    """SMTP journaling: the 250 reply to DATA is the acknowledgement."""

    def __init__(self, guard: AddressGuard) -> None:
        self._guard = guard

    def deliver_record(self, target: JournalTarget, message: EmailMessage) -> None:
        ip_address = self._guard.resolve_allowed_address(target.server.host)
        with connect_smtp(target.server, ip_address=ip_address) as connection:
            # An explicit envelope keeps the record's participants from being mailed.
            connection.send_message(message, target.from_address, [target.journal_address])
