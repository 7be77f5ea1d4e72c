from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.bulk_actions import read_state, sending
from ledgerline.modules.bulk_actions.schemas import (
    BulkPreviewRequest,
    BulkSendRequest,
    BulkSendResponse,
    ReadStateResponse,
    SetReadStateRequest,
)

router = APIRouter(tags=["bulk actions"])


@router.post("/conversations/read-state")
def set_read_state(
    runtime: CurrentRuntime, actor: CurrentActor, request: SetReadStateRequest
) -> ReadStateResponse:
    with runtime.begin() as transaction:
        conversations = read_state.set_read_state(transaction, actor, request)
        return ReadStateResponse.model_validate({"conversations": conversations})


@router.post("/bulk-sends/preview")
def preview_bulk_send(
    runtime: CurrentRuntime, actor: CurrentActor, request: BulkPreviewRequest
) -> BulkSendResponse:
    with runtime.read() as transaction:
        return sending.preview_texts(transaction, actor, request)


@router.post("/bulk-sends")
def create_bulk_send(
    runtime: CurrentRuntime, actor: CurrentActor, request: BulkSendRequest
) -> BulkSendResponse:
    with runtime.begin() as transaction:
        return sending.send_texts(transaction, actor, request)
