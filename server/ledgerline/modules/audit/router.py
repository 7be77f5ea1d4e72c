from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.audit import history
from ledgerline.modules.audit.schemas import AuditCategory, AuditEntryResponse
from ledgerline.modules.auth.dependencies import CurrentAdmin

router = APIRouter(tags=["audit"])


@router.get("/admin/audit-entries")
def list_audit_entries(
    runtime: CurrentRuntime,
    admin: CurrentAdmin,
    page: PageQuery,
    category: AuditCategory | None = None,
) -> Page[AuditEntryResponse]:
    with runtime.read() as transaction:
        return history.list_entries(transaction, admin.team_id, category, page)
