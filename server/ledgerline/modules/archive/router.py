from http import HTTPStatus

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.archive import service
from ledgerline.modules.archive.schemas import ArchiveHealthResponse, SaveArchiverConnectionRequest
from ledgerline.modules.auth.dependencies import CurrentAdmin

router = APIRouter(prefix="/admin/archive", tags=["archive"])


@router.put("/connection", status_code=HTTPStatus.NO_CONTENT)
def save_archiver_connection(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: SaveArchiverConnectionRequest
) -> None:
    with runtime.begin() as transaction:
        service.save_connection(transaction, admin.team_id, request)


@router.get("/health")
def get_archive_health(runtime: CurrentRuntime, admin: CurrentAdmin) -> ArchiveHealthResponse:
    with runtime.begin() as transaction:
        return service.get_health(transaction, admin.team_id)
