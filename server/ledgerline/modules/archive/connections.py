"""A team's connection to its archiver."""

from email.message import EmailMessage
from email.utils import make_msgid
from uuid import UUID

from sqlalchemy import delete

from ledgerline.core.encryption import decrypt_secret, encrypt_secret
from ledgerline.core.errors import InvalidInputError
from ledgerline.core.runtime import Runtime
from ledgerline.core.settings import Settings
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.archive.journal import RECORD_DOMAIN
from ledgerline.modules.archive.models import ArchiverConnection
from ledgerline.modules.archive.schemas import SaveArchiverConnectionRequest
from ledgerline.providers.address_guard import ForbiddenAddressError
from ledgerline.providers.archiver.protocol import JournalTarget
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.smtp import SmtpServer


def find_connection(transaction: Transaction, team_id: UUID) -> ArchiverConnection | None:
    return transaction.session.get(ArchiverConnection, team_id)


def save_connection(
    transaction: Transaction, team_id: UUID, request: SaveArchiverConnectionRequest
) -> ArchiverConnection:
    connection = transaction.session.merge(_build_connection(transaction, team_id, request))
    _set_connected(transaction, team_id, is_connected=True)
    return connection


def delete_connection(transaction: Transaction, team_id: UUID) -> None:
    """Records keep accumulating, and are delivered once an archiver is connected again."""
    transaction.session.execute(delete(ArchiverConnection).filter_by(team_id=team_id))
    _set_connected(transaction, team_id, is_connected=False)


def send_test_message(
    runtime: Runtime, team_id: UUID, request: SaveArchiverConnectionRequest
) -> None:
    """Deliver a message with the settings in `request`, without saving them."""
    with runtime.read() as transaction:
        connection = _build_connection(transaction, team_id, request)
    message = EmailMessage()
    message["Message-ID"] = make_msgid(domain=RECORD_DOMAIN)
    message["Date"] = transaction.now
    message["From"] = connection.from_address
    message["To"] = connection.journal_address
    message["Subject"] = "Ledgerline connection test"
    message["X-Ledgerline-Record-Type"] = "connection_test"
    message.set_content("An admin tested this connection. No action is needed.")
    try:
        target = build_journal_target(runtime.settings, connection)
        runtime.providers.archiver.deliver_record(target, message)
    except ForbiddenAddressError as error:
        raise InvalidInputError(
            "address_not_allowed",
            "This server is on a private network. Ask whoever hosts Ledgerline to allow it.",
            field="host",
        ) from error
    except ProviderError as error:
        raise InvalidInputError("connection_failed", str(error)) from error


def build_journal_target(settings: Settings, connection: ArchiverConnection) -> JournalTarget:
    password = connection.encrypted_password and decrypt_secret(
        settings, connection.encrypted_password
    )
    server = SmtpServer(
        connection.host, connection.port, connection.security, connection.username, password
    )
    return JournalTarget(server, connection.from_address, connection.journal_address)


def _set_connected(transaction: Transaction, team_id: UUID, *, is_connected: bool) -> None:
    team = accounts.get_team(transaction, team_id)
    team.archiver_connected = is_connected
    accounts.publish_team(transaction, team)


def _build_connection(
    transaction: Transaction, team_id: UUID, request: SaveArchiverConnectionRequest
) -> ArchiverConnection:
    return ArchiverConnection(
        team_id=team_id,
        encrypted_password=_get_encrypted_password(transaction, team_id, request),
        last_error=None,
        **request.model_dump(exclude={"password"}, by_alias=False),
    )


def _get_encrypted_password(
    transaction: Transaction, team_id: UUID, request: SaveArchiverConnectionRequest
) -> str | None:
    if request.password:
        return encrypt_secret(transaction.settings, request.password)
    if not request.username:
        return None
    # Sending the stored password to another server would reveal it to whoever runs that server.
    stored = find_connection(transaction, team_id)
    account = (request.host, request.port, request.username)
    if stored is None or (stored.host, stored.port, stored.username) != account:
        raise InvalidInputError(
            "password_required",
            "Enter the password for this server and username.",
            field="password",
        )
    return stored.encrypted_password
