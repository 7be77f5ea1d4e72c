from datetime import datetime
from enum import StrEnum
from uuid import UUID

from ledgerline.core.schemas import ApiModel


class AuditCategory(StrEnum):
    CHANGE = "change"
    READ = "read"
    EXPORT = "export"


class AuditEntryResponse(ApiModel):
    id: UUID
    actor_id: UUID
    action: str
    category: AuditCategory
    description: str
    created_at: datetime
