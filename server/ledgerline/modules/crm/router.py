import hmac
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import UnauthorizedError
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.modules.auth.dependencies import CurrentActor, CurrentAdmin
from ledgerline.modules.crm import connections, sync
from ledgerline.modules.crm.models import CrmConnection
from ledgerline.modules.crm.schemas import (
    CrmConnectionRequest,
    CrmSettingsResponse,
    CrmStatusResponse,
)

CHECK_LIMIT = RateLimit("crm-check", 30, timedelta(minutes=10))
MAX_SIGNATURE_AGE_SECONDS = 300

router = APIRouter(tags=["crm"])


@router.get("/crm/status")
def get_crm_status(runtime: CurrentRuntime, actor: CurrentActor) -> CrmStatusResponse:
    with runtime.begin() as transaction:
        return CrmStatusResponse(is_connected=connections.is_connected(transaction, actor.team_id))


@router.get("/admin/crm")
def get_crm_settings(runtime: CurrentRuntime, admin: CurrentAdmin) -> CrmSettingsResponse:
    with runtime.begin() as transaction:
        return connections.describe_settings(transaction, admin.team_id)


@router.post("/admin/crm/test", status_code=HTTPStatus.NO_CONTENT)
def check_crm_connection(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: CrmConnectionRequest
) -> None:
    enforce_rate_limit(runtime, CHECK_LIMIT, str(admin.team_id))
    connections.verify_target(runtime, admin.team_id, request)


@router.put("/admin/crm")
def save_crm_connection(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: CrmConnectionRequest
) -> CrmSettingsResponse:
    """Saves only a connection that works."""
    enforce_rate_limit(runtime, CHECK_LIMIT, str(admin.team_id))
    target = connections.verify_target(runtime, admin.team_id, request)
    with runtime.begin() as transaction:
        connections.save_connection(transaction, admin, target)
        return connections.describe_settings(transaction, admin.team_id)


@router.delete("/admin/crm")
def disconnect_crm(runtime: CurrentRuntime, admin: CurrentAdmin) -> CrmSettingsResponse:
    with runtime.begin() as transaction:
        connections.disconnect(transaction, admin)
        return connections.describe_settings(transaction, admin.team_id)


@router.post("/admin/crm/sync")
def start_crm_sync(runtime: CurrentRuntime, admin: CurrentAdmin) -> CrmSettingsResponse:
    with runtime.begin() as transaction:
        if connection := connections.find_connection(transaction, admin.team_id):
            sync.request_sync(transaction, connection)
        return connections.describe_settings(transaction, admin.team_id)


@router.post("/webhooks/crm/{connection_id}", status_code=HTTPStatus.NO_CONTENT)
def receive_crm_webhook(
    runtime: CurrentRuntime,
    connection_id: UUID,
    x_ledgerline_timestamp: Annotated[int, Header(ge=0, le=2**40)] = 0,
    x_ledgerline_signature: Annotated[str, Header()] = "",
) -> None:
    """Only starts a sync sooner. The changes themselves are read from the CRM."""
    with runtime.begin() as transaction:
        connection = transaction.session.get(CrmConnection, connection_id)
        age_seconds = abs(transaction.now.timestamp() - x_ledgerline_timestamp)
        if connection is None or age_seconds > MAX_SIGNATURE_AGE_SECONDS:
            raise UnauthorizedError
        api_key = connections.build_target(runtime.settings, connection).api_key
        expected = hmac.new(api_key.encode(), f"{x_ledgerline_timestamp}.".encode(), "sha256")
        if not hmac.compare_digest(expected.hexdigest().encode(), x_ledgerline_signature.encode()):
            raise UnauthorizedError
        sync.request_sync(transaction, connection)
