from email.message import EmailMessage
from functools import lru_cache

from ledgerline.providers.address_guard import AddressGuard
from ledgerline.providers.archiver.protocol import JournalTarget
from ledgerline.providers.smtp import connect_smtp, create_tls_context


class SmtpArchiver:
    """SMTP journaling: the 250 reply to DATA is the acknowledgement."""

    def __init__(self, guard: AddressGuard) -> None:
        self._guard = guard
        # Loading the trusted certificates costs more CPU than the rest of a delivery.
        self._get_tls_context = lru_cache(create_tls_context)

    def deliver_record(self, target: JournalTarget, message: EmailMessage) -> None:
        ip_address = self._guard.resolve_allowed_address(target.server.host)
        tls_context = self._get_tls_context(target.server.host)
        with connect_smtp(target.server, tls_context, ip_address=ip_address) as connection:
            # An explicit envelope keeps the record's participants from being mailed.
            connection.send_message(message, target.from_address, [target.journal_address])
