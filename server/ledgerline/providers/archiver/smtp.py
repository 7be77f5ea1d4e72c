from email.message import EmailMessage

from ledgerline.providers.archiver.protocol import JournalTarget
from ledgerline.providers.smtp import connect_smtp


class SmtpArchiver:
    """SMTP journaling: the 250 reply to DATA is the acknowledgement."""

    def deliver_record(self, target: JournalTarget, message: EmailMessage) -> None:
        with connect_smtp(target.server) as connection:
            # An explicit envelope keeps the record's participants from being mailed.
            connection.send_message(message, target.from_address, [target.journal_address])
