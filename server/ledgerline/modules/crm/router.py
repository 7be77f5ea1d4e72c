from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import UnauthorizedError
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.modules.auth.dependencies import CurrentAdmin
from ledgerline.modules.crm import connections, sync
from ledgerline.modules.crm.models import CrmConnection
from ledgerline.modules.crm.schemas import (
    CrmConnectionRequest,
    CrmSettingsResponse,
)
from ledgerline.providers.webhook_signatures import (
    SignatureHeader,
    TimestampHeader,
    is_signature_valid,
)

CHECK_LIMIT = RateLimit("crm-check", 30, timedelta(minutes=10))

router = APIRouter(tags=["crm"])


@router.get("/admin/crm")
def get_crm_settings(runtime: CurrentRuntime, admin: CurrentAdmin) -> CrmSettingsResponse:
    with runtime.read() as transaction:
        return connections.get_settings(transaction, admin.team_id)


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
        return connections.get_settings(transaction, admin.team_id)


@router.delete("/admin/crm")
def disconnect_crm(runtime: CurrentRuntime, admin: CurrentAdmin) -> CrmSettingsResponse:
    with runtime.begin() as transaction:
        connections.disconnect_crm(transaction, admin)
        return connections.get_settings(transaction, admin.team_id)


@router.post("/admin/crm/sync")
def start_crm_sync(runtime: CurrentRuntime, admin: CurrentAdmin) -> CrmSettingsResponse:
    with runtime.begin() as transaction:
        if connection := connections.find_connection(transaction, admin.team_id):
            sync.request_sync(transaction, connection)
        return connections.get_settings(transaction, admin.team_id)


async def read_body(request: Request) -> bytes:
    return await request.body()


@router.post("/webhooks/crm/{connection_id}", status_code=HTTPStatus.NO_CONTENT)
def receive_crm_webhook(
    runtime: CurrentRuntime,
    connection_id: UUID,
    body: Annotated[bytes, Depends(read_body)],
    timestamp: TimestampHeader = "",
    signature: SignatureHeader = "",
) -> None:
    """Only starts a sync sooner. The changes themselves are read from the CRM."""
    with runtime.begin() as transaction:
        connection = transaction.session.get(CrmConnection, connection_id)
        if connection is None:
            raise UnauthorizedError
        secret = connections.build_target(runtime.settings, connection).api_key
        if not is_signature_valid(
            secret, body, timestamp=timestamp, signature=signature, now=transaction.now
        ):
            raise UnauthorizedError
        sync.request_sync(transaction, connection)
