from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.contact_imports import service
from ledgerline.modules.contact_imports.models import RowOutcome
from ledgerline.modules.contact_imports.schemas import (
    ContactImportResponse,
    ImportOptionsRequest,
    ImportRowResponse,
)
from ledgerline.modules.contact_imports.table import MAX_FILE_BYTES, InvalidFileError

UPLOAD_LIMIT = RateLimit("contact-imports", max_count=30, window=timedelta(minutes=10))
CSV_BODY = {"required": True, "content": {"text/csv": {"schema": {"type": "string"}}}}

router = APIRouter(prefix="/contact-imports", tags=["contact imports"])


async def receive_file(request: Request) -> bytes:
    content = bytearray()
    async for chunk in request.stream():
        content += chunk
        if len(content) > MAX_FILE_BYTES:
            message = f"This file is over {MAX_FILE_BYTES // 1_000_000} MB. Split it into parts."
            raise InvalidFileError(message)
    return bytes(content)


@router.post("", openapi_extra={"requestBody": CSV_BODY})
def create_contact_import(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    content: Annotated[bytes, Depends(receive_file)],
    import_id: Annotated[UUID, Query(alias="id")],
    file_name: Annotated[str, Query(alias="fileName", min_length=1, max_length=255)],
) -> ContactImportResponse:
    """The body is the file itself. No contact changes until the import is started."""
    enforce_rate_limit(runtime, UPLOAD_LIMIT, str(actor.user_id))
    with runtime.begin() as transaction:
        contact_import = service.create_import(transaction, actor, import_id, file_name, content)
        return service.serialize_import(transaction, contact_import)


@router.get("/{import_id}")
def get_contact_import(
    runtime: CurrentRuntime, actor: CurrentActor, import_id: UUID
) -> ContactImportResponse:
    with runtime.read() as transaction:
        contact_import = service.get_import(transaction, actor, import_id)
        return service.serialize_import(transaction, contact_import)


@router.put("/{import_id}/options")
def set_contact_import_options(
    runtime: CurrentRuntime, actor: CurrentActor, import_id: UUID, request: ImportOptionsRequest
) -> ContactImportResponse:
    with runtime.begin() as transaction:
        contact_import = service.set_options(transaction, actor, import_id, request)
        return service.serialize_import(transaction, contact_import)


@router.post("/{import_id}/start")
def start_contact_import(
    runtime: CurrentRuntime, actor: CurrentActor, import_id: UUID
) -> ContactImportResponse:
    with runtime.begin() as transaction:
        contact_import = service.start_import(transaction, actor, import_id)
        return service.serialize_import(transaction, contact_import)


@router.get("/{import_id}/rows")
def list_contact_import_rows(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    import_id: UUID,
    outcome: RowOutcome,
    page: PageQuery,
) -> Page[ImportRowResponse]:
    with runtime.read() as transaction:
        contact_import = service.get_import(transaction, actor, import_id)
        return service.list_rows(transaction, contact_import, outcome, page)
