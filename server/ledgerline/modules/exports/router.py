from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header
from fastapi.responses import Response

from ledgerline.core.dependencies import CurrentRuntime, PageQuery, SearchQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentAdmin
from ledgerline.modules.exports import service
from ledgerline.modules.exports.schemas import (
    CreateExportRequest,
    ExportLinkResponse,
    ExportResponse,
    FirmClientResponse,
)
from ledgerline.modules.media.streaming import BINARY_CONTENT, stream_stored_file

router = APIRouter(tags=["exports"])


@router.get("/admin/clients")
def search_firm_clients(
    runtime: CurrentRuntime, admin: CurrentAdmin, page: PageQuery, search: SearchQuery = ""
) -> Page[FirmClientResponse]:
    with runtime.begin() as transaction:
        return service.search_clients(transaction, admin, search.strip(), page)


@router.get("/admin/exports")
def list_exports(
    runtime: CurrentRuntime, admin: CurrentAdmin, page: PageQuery
) -> Page[ExportResponse]:
    with runtime.read() as transaction:
        return service.list_exports(transaction, admin, page)


@router.post("/admin/exports")
def create_export(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: CreateExportRequest
) -> ExportResponse:
    with runtime.begin() as transaction:
        return ExportResponse.model_validate(service.create_export(transaction, admin, request))


@router.get("/admin/exports/{export_id}")
def get_export(runtime: CurrentRuntime, admin: CurrentAdmin, export_id: UUID) -> ExportResponse:
    with runtime.read() as transaction:
        return ExportResponse.model_validate(service.get_export(transaction, admin, export_id))


@router.post("/admin/exports/{export_id}/links")
def create_export_link(
    runtime: CurrentRuntime, admin: CurrentAdmin, export_id: UUID
) -> ExportLinkResponse:
    with runtime.read() as transaction:
        return service.create_link(transaction, admin, export_id)


@router.get(
    "/export-files/{token}", response_class=Response, responses={200: {"content": BINARY_CONTENT}}
)
def download_export(
    runtime: CurrentRuntime, token: str, range_header: Annotated[str, Header(alias="Range")] = ""
) -> Response:
    with runtime.begin() as transaction:
        export = service.record_download(transaction, token)
    return stream_stored_file(
        runtime.providers.storage,
        export.storage_key,
        size_bytes=export.size_bytes,
        content_type="application/zip",
        file_name=export.file_name,
        range_header=range_header,
    )
