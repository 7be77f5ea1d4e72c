from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.callback_checks import service
from ledgerline.modules.callback_checks.schemas import (
    CallbackCheckResponse,
    DismissCallbackCheckRequest,
)

router = APIRouter(prefix="/callback-checks", tags=["callback checks"])


@router.get("")
def list_callback_checks(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery
) -> Page[CallbackCheckResponse]:
    """The user's open checks, newest first."""
    with runtime.read() as transaction:
        return service.list_open_checks(transaction, actor, page)


@router.post("/{callback_check_id}/confirm", status_code=HTTPStatus.NO_CONTENT)
def confirm_callback_check(
    runtime: CurrentRuntime, actor: CurrentActor, callback_check_id: UUID
) -> None:
    with runtime.begin() as transaction:
        service.confirm_check(transaction, actor, callback_check_id)


@router.post("/{callback_check_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
def dismiss_callback_check(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    callback_check_id: UUID,
    request: DismissCallbackCheckRequest,
) -> None:
    with runtime.begin() as transaction:
        service.dismiss_check(transaction, actor, callback_check_id, request.reason)
