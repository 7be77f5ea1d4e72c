"""Requesting, listing and downloading examination exports. `building` produces them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError, NotFoundError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.jobs import enqueue_job
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.phone_numbers import normalize_phone_number
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.audit import service as audit
from ledgerline.modules.auth.signed_links import create_link_token, verify_link_token
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.exports.building import BUILD_JOB
from ledgerline.modules.exports.models import Export, ExportStatus
from ledgerline.modules.exports.schemas import (
    CreateExportRequest,
    ExportLinkResponse,
    ExportResponse,
    FirmClientResponse,
)

LINK_PURPOSE = "export-links"
LINK_LIFETIME = timedelta(minutes=10)
# Each build occupies a worker thread, which messages and calls also need.
MAX_BUILDING_COUNT = 2


def create_export(transaction: Transaction, admin: Actor, request: CreateExportRequest) -> Export:
    if is_repeated_write(transaction, request.id, admin.user_id, request):
        return get_export(transaction, admin, request.id)
    _validate_request(transaction, admin, request)
    phone = None if request.client_phone is None else normalize_phone_number(request.client_phone)
    export = Export(
        id=request.id,
        team_id=admin.team_id,
        requested_by_id=admin.user_id,
        client_phone=phone,
        client_name=phone and _find_client_name(transaction, admin.team_id, phone),
        advisor_id=request.advisor_id,
        start_date=request.start_date,
        end_date=request.end_date,
        timezone=accounts.get_team(transaction, admin.team_id).timezone,
        includes_team_chats=request.includes_team_chats and phone is None,
        created_at=transaction.now,
    )
    transaction.insert(export)
    enqueue_job(transaction, BUILD_JOB, export.id)
    description = f"Requested {_describe_export(transaction, export)}"
    audit.record_action(transaction, admin, "export.requested", description, subject_id=export.id)
    return export


def get_export(transaction: Transaction, admin: Actor, export_id: UUID) -> Export:
    export = transaction.session.get(Export, export_id)
    if export is None or export.team_id != admin.team_id or not admin.is_admin:
        raise NotFoundError("This export was not found.")
    return export


def list_exports(transaction: Transaction, admin: Actor, page: PageRequest) -> Page[ExportResponse]:
    return fetch_page(
        transaction.session,
        select(Export).filter_by(team_id=admin.team_id),
        page,
        sort_columns=(Export.created_at, Export.id),
        descending=True,
        serialize=ExportResponse.model_validate,
    )


def search_clients(
    transaction: Transaction, admin: Actor, search: str, page: PageRequest
) -> Page[FirmClientResponse]:
    """Search every member's contacts, which is a read of their records."""
    audit.record_action(
        transaction, admin, "contacts.read", f"Searched the firm’s clients for “{search}”"
    )
    return fetch_page(
        transaction.session,
        select(Contact)
        .filter_by(team_id=admin.team_id)
        .where(contacts.build_search_filter(search)),
        page,
        sort_columns=(Contact.sort_name, Contact.id),
        descending=False,
        serialize=FirmClientResponse.model_validate,
    )


def create_link(transaction: Transaction, admin: Actor, export_id: UUID) -> ExportLinkResponse:
    export = _get_ready_export(transaction, admin, export_id)
    token = create_link_token(transaction, admin, LINK_PURPOSE, export.id, LINK_LIFETIME)
    url = f"{transaction.settings.public_url}/export-files/{token}"
    return ExportLinkResponse(url=url, file_name=export.file_name)


def record_download(transaction: Transaction, token: str) -> Export:
    actor, export_id = verify_link_token(transaction, LINK_PURPOSE, token)
    export = _get_ready_export(transaction, actor, export_id)
    description = f"Downloaded {_describe_export(transaction, export)}"
    audit.record_action(transaction, actor, "export.downloaded", description, subject_id=export.id)
    return export


def _get_ready_export(transaction: Transaction, admin: Actor, export_id: UUID) -> Export:
    export = get_export(transaction, admin, export_id)
    if export.status is not ExportStatus.READY:
        raise ConflictError("export_not_ready", "This export has no file to download.")
    return export


def _validate_request(transaction: Transaction, admin: Actor, request: CreateExportRequest) -> None:
    if request.end_date < request.start_date:
        message = "Choose a date on or after the first day."
        raise InvalidInputError("invalid_date_range", message, field="endDate")
    if request.advisor_id:
        advisor = transaction.session.get(User, request.advisor_id)
        if advisor is None or advisor.team_id != admin.team_id:
            message = "Choose a current or former member of your firm."
            raise InvalidInputError("unknown_advisor", message, field="advisorId")
    building_count = transaction.session.scalars(
        select(func.count(Export.id)).filter_by(team_id=admin.team_id, status=ExportStatus.BUILDING)
    ).one()
    if building_count >= MAX_BUILDING_COUNT:
        message = "Other exports are being prepared. Try again when one is ready."
        raise ConflictError("too_many_exports", message)


def _find_client_name(transaction: Transaction, team_id: UUID, phone: str) -> str | None:
    statement = select(func.max(Contact.name)).filter_by(team_id=team_id, phone=phone)
    return transaction.session.scalar(statement)


def _describe_export(transaction: Transaction, export: Export) -> str:
    client = export.client_name or export.client_phone or "all clients"
    advisor_id = export.advisor_id
    advisor = accounts.get_user(transaction, advisor_id).name if advisor_id else "all advisors"
    team_chats = ", with team chats" if export.includes_team_chats else ""
    dates = " to ".join(
        f"{day:%b} {day.day}, {day.year}" for day in (export.start_date, export.end_date)
    )
    return f"an export of {client} and {advisor}, {dates}{team_chats}"
