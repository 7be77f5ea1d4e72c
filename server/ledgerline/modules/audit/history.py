"""Reads the audit log. An action's category follows from its name."""

from uuid import UUID

from sqlalchemy import select

from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.audit.models import AuditEntry
from ledgerline.modules.audit.schemas import AuditCategory, AuditEntryResponse

EXPORT_PREFIX = "export."
READ_SUFFIX = ".read"

_IS_EXPORT = AuditEntry.action.startswith(EXPORT_PREFIX)
_IS_READ = AuditEntry.action.endswith(READ_SUFFIX)
CATEGORY_FILTERS = {
    AuditCategory.EXPORT: _IS_EXPORT,
    AuditCategory.READ: _IS_READ,
    AuditCategory.CHANGE: ~_IS_EXPORT & ~_IS_READ,
}


def list_entries(
    transaction: Transaction, team_id: UUID, category: AuditCategory | None, page: PageRequest
) -> Page[AuditEntryResponse]:
    statement = select(AuditEntry).filter_by(team_id=team_id)
    return fetch_page(
        transaction.session,
        statement.where(CATEGORY_FILTERS[category]) if category else statement,
        page,
        sort_columns=(AuditEntry.created_at, AuditEntry.id),
        descending=True,
        serialize=_serialize_entry,
    )


def _serialize_entry(entry: AuditEntry) -> AuditEntryResponse:
    return AuditEntryResponse(
        id=entry.id,
        actor_id=entry.actor_id,
        action=entry.action,
        category=_get_category(entry.action),
        description=entry.description,
        created_at=entry.created_at,
    )


def _get_category(action: str) -> AuditCategory:
    if action.startswith(EXPORT_PREFIX):
        return AuditCategory.EXPORT
    return AuditCategory.READ if action.endswith(READ_SUFFIX) else AuditCategory.CHANGE
