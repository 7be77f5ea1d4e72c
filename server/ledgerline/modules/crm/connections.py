"""A team's CRM connection, as admins manage it."""

from uuid import UUID

from sqlalchemy import delete, func, select, update

from ledgerline.core.actor import Actor
from ledgerline.core.encryption import decrypt_secret, encrypt_secret
from ledgerline.core.errors import InvalidInputError
from ledgerline.core.runtime import Runtime
from ledgerline.core.settings import Settings
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Team
from ledgerline.modules.audit import service as audit
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.crm.models import CrmConnection, CrmLink, CrmNote, NoteStatus
from ledgerline.modules.crm.schemas import (
    CrmConnectionRequest,
    CrmConnectionResponse,
    CrmSettingsResponse,
)
from ledgerline.providers.address_guard import ForbiddenAddressError
from ledgerline.providers.crm.protocol import CrmTarget, CrmUnauthorizedError
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.json_responses import InvalidResponseError


class UnsavedContactsError(ProviderError):
    """The CRM lists its contacts, but failed to save some of ours."""


def find_connection(transaction: Transaction, team_id: UUID) -> CrmConnection | None:
    return transaction.session.scalar(select(CrmConnection).filter_by(team_id=team_id))


def build_target(settings: Settings, connection: CrmConnection) -> CrmTarget:
    return CrmTarget(connection.url, decrypt_secret(settings, connection.encrypted_api_key))


def verify_target(runtime: Runtime, team_id: UUID, request: CrmConnectionRequest) -> CrmTarget:
    """Read one contact from the CRM in `request`, and raise the reason if that fails."""
    with runtime.read() as transaction:
        connection = find_connection(transaction, team_id)
    if request.api_key:
        target = CrmTarget(request.url, request.api_key)
    # The stored key goes only to the address for which it was entered.
    elif connection and connection.url == request.url:
        target = build_target(runtime.settings, connection)
    else:
        raise InvalidInputError("api_key_required", "Enter the API key.", field="apiKey")
    try:
        runtime.providers.crm.list_changed_contacts(target, None, 1)
    except ProviderError as error:
        field = "apiKey" if isinstance(error, CrmUnauthorizedError) else "url"
        raise InvalidInputError("crm_check_failed", describe_error(error), field=field) from None
    return target


def describe_error(error: ProviderError) -> str:
    match error:
        case CrmUnauthorizedError():
            return "The CRM didn’t accept the API key."
        case ForbiddenAddressError():
            return "Use a public address that starts with https://."
        case InvalidResponseError():
            return "This address answered, but not with a list of contacts."
        case UnsavedContactsError():
            return "The CRM couldn’t save some contacts. They’re sent again every minute."
        case _:
            return "The CRM isn’t responding at this address."


def save_connection(transaction: Transaction, admin: Actor, target: CrmTarget) -> None:
    connection = _lock_team_connection(transaction, admin.team_id)
    if connection and connection.url != target.url:
        _delete_connection(transaction, connection)
        connection = None
    if connection is None:
        _clear_external_ids(transaction, admin.team_id)
        connection = CrmConnection(team_id=admin.team_id, url=target.url)
    connection.encrypted_api_key = encrypt_secret(transaction.settings, target.api_key)
    connection.next_sync_at, connection.last_error = transaction.now, None
    transaction.insert(connection)
    audit.record_action(transaction, admin, "crm.connected", f"Connected the CRM at {target.url}")
    _set_connected(transaction, admin.team_id, is_connected=True)


def disconnect_crm(transaction: Transaction, admin: Actor) -> None:
    """Contacts stay as they are."""
    if connection := _lock_team_connection(transaction, admin.team_id):
        _delete_connection(transaction, connection)
        audit.record_action(transaction, admin, "crm.disconnected", "Disconnected the CRM")
        _set_connected(transaction, admin.team_id, is_connected=False)


def get_settings(transaction: Transaction, team_id: UUID) -> CrmSettingsResponse:
    connection = find_connection(transaction, team_id)
    if connection is None:
        return CrmSettingsResponse(connection=None)

    def count_notes(status: NoteStatus) -> int:
        statement = select(func.count()).where(CrmNote.team_id == team_id, CrmNote.status == status)
        return transaction.session.scalars(statement).one()

    synced_contact_count = transaction.session.scalars(
        select(func.count(CrmLink.external_id)).where(CrmLink.connection_id == connection.id)
    ).one()
    return CrmSettingsResponse(
        connection=CrmConnectionResponse(
            url=connection.url,
            webhook_url=f"{transaction.settings.public_url}/webhooks/crm/{connection.id}",
            is_syncing=connection.is_syncing or connection.next_sync_at <= transaction.now,
            last_success_at=connection.last_success_at,
            last_error=connection.last_error,
            synced_contact_count=synced_contact_count,
            pending_note_count=count_notes(NoteStatus.PENDING),
            failed_note_count=count_notes(NoteStatus.FAILED),
        )
    )


def _lock_team_connection(transaction: Transaction, team_id: UUID) -> CrmConnection | None:
    # The team's row, because the connection's own may not exist yet.
    transaction.session.get_one(Team, team_id, with_for_update=True)
    return find_connection(transaction, team_id)


def _delete_connection(transaction: Transaction, connection: CrmConnection) -> None:
    transaction.session.execute(delete(CrmLink).filter_by(connection_id=connection.id))
    transaction.session.execute(delete(CrmConnection).filter_by(id=connection.id))


def _clear_external_ids(transaction: Transaction, team_id: UUID) -> None:
    """The previous CRM's ids would show contacts as synced with the new one."""
    transaction.session.execute(
        update(Contact)
        .where(Contact.team_id == team_id, Contact.crm_external_id.is_not(None))
        .values(crm_external_id=None, version=Contact.version + 1)
    )


def _set_connected(transaction: Transaction, team_id: UUID, *, is_connected: bool) -> None:
    team = accounts.get_team(transaction, team_id)
    team.crm_connected = is_connected
    accounts.publish_team(transaction, team)
