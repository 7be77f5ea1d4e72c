from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.exports.models import ExportStatus

ExportDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]


class CreateExportRequest(ApiModel):
    id: UUID
    client_phone: TypedPhoneNumber | None = None
    advisor_id: UUID | None = None
    start_date: ExportDate
    end_date: ExportDate
    includes_team_chats: bool = False


class ExportResponse(ApiModel):
    id: UUID
    requested_by_id: UUID
    client_phone: str | None
    client_name: str | None
    advisor_id: UUID | None
    start_date: date
    end_date: date
    includes_team_chats: bool
    status: ExportStatus
    record_count: int
    written_count: int
    acknowledged_count: int
    size_bytes: int
    manifest_sha256: str | None
    created_at: datetime
    expires_at: datetime | None


class ExportLinkResponse(ApiModel):
    url: str
    file_name: str


class FirmClientResponse(ApiModel):
    id: UUID
    owner_id: UUID
    name: str | None
    phone: str
