from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import Team
from ledgerline.modules.archive import connections
from ledgerline.modules.archive.schemas import SaveArchiverConnectionRequest
from ledgerline.providers.smtp import SmtpSecurity


def connect_archiver(transaction: Transaction, team: Team) -> None:
    request = SaveArchiverConnectionRequest(
        host="journal.example.com",
        port=587,
        security=SmtpSecurity.STARTTLS,
        from_address="ledgerline@example.com",
        journal_address="journal@example.com",
    )
    connections.save_connection(transaction, team.id, request)
