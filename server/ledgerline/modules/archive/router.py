from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.modules.archive import connections, service
from ledgerline.modules.archive.schemas import (
    ArchiveHealthResponse,
    ArchiverStatusResponse,
    SaveArchiverConnectionRequest,
)
from ledgerline.modules.audit import service as audit
from ledgerline.modules.auth.dependencies import CurrentAdmin

TESTS_PER_TEAM = RateLimit("archiver_tests_per_team", 20, timedelta(minutes=15))

router = APIRouter(prefix="/admin/archive", tags=["archive"])


@router.get("/connection")
def get_archiver_connection(runtime: CurrentRuntime, admin: CurrentAdmin) -> ArchiverStatusResponse:
    with runtime.read() as transaction:
        connection = connections.find_connection(transaction, admin.team_id)
        return ArchiverStatusResponse.model_validate({"connection": connection})


@router.put("/connection")
def save_archiver_connection(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: SaveArchiverConnectionRequest
) -> ArchiverStatusResponse:
    with runtime.begin() as transaction:
        # Records first, in the order in which delivery locks the two tables.
        service.retry_records(transaction, admin.team_id)
        connection = connections.save_connection(transaction, admin.team_id, request)
        description = f"Connected the archiver: {request.journal_address} on {request.host}"
        audit.record_action(transaction, admin, "archiver.connected", description)
        return ArchiverStatusResponse.model_validate({"connection": connection})


@router.delete("/connection", status_code=HTTPStatus.NO_CONTENT)
def delete_archiver_connection(runtime: CurrentRuntime, admin: CurrentAdmin) -> None:
    with runtime.begin() as transaction:
        connections.delete_connection(transaction, admin.team_id)
        audit.record_action(
            transaction, admin, "archiver.disconnected", "Disconnected the archiver"
        )


@router.post("/connection/test", status_code=HTTPStatus.NO_CONTENT)
def check_archiver_connection(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: SaveArchiverConnectionRequest
) -> None:
    enforce_rate_limit(runtime, TESTS_PER_TEAM, str(admin.team_id))
    connections.send_test_message(runtime, admin.team_id, request)


@router.get("/health")
def get_archive_health(runtime: CurrentRuntime, admin: CurrentAdmin) -> ArchiveHealthResponse:
    with runtime.read() as transaction:
        return service.get_health(transaction, admin.team_id)


@router.post("/retry")
def retry_archive_records(runtime: CurrentRuntime, admin: CurrentAdmin) -> ArchiveHealthResponse:
    with runtime.begin() as transaction:
        service.retry_records(transaction, admin.team_id)
        audit.record_action(transaction, admin, "archive.retried", "Retried unarchived records")
        return service.get_health(transaction, admin.team_id)
