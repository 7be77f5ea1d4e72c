from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.schemas import UserResponse
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.cell_numbers import service
from ledgerline.modules.cell_numbers.schemas import (
    CellCodeResponse,
    RequestCellCodeRequest,
    VerifyCellNumberRequest,
)

router = APIRouter(prefix="/me/cell-number", tags=["profile"])


@router.post("/request-code")
def request_cell_code(
    runtime: CurrentRuntime, actor: CurrentActor, request: RequestCellCodeRequest
) -> CellCodeResponse:
    """The current cell number stays in use until the new one is verified."""
    return CellCodeResponse.model_validate(service.send_code(runtime, actor.user_id, request.phone))


@router.post("/verify")
def verify_cell_number(
    runtime: CurrentRuntime, actor: CurrentActor, request: VerifyCellNumberRequest
) -> UserResponse:
    return UserResponse.model_validate(service.verify_code(runtime, actor.user_id, request.code))


@router.delete("")
def remove_cell_number(runtime: CurrentRuntime, actor: CurrentActor) -> UserResponse:
    with runtime.begin() as transaction:
        user = accounts.lock_user(transaction, actor.user_id)
        service.set_cell_number(transaction, user, None)
        return UserResponse.model_validate(user)
