from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import structlog
from fastapi import APIRouter, Depends

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.errors import UnavailableError
from ledgerline.core.one_time_codes import CodeCheck, build_code_error
from ledgerline.core.pagination import Page
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.auth import codes, devices, sessions
from ledgerline.modules.auth.dependencies import CurrentActor, limit_sign_in_requests
from ledgerline.modules.auth.schemas import (
    DeviceResponse,
    RequestCodeRequest,
    SignInResponse,
    VerifyCodeRequest,
)
from ledgerline.providers.errors import ProviderError

CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))

router = APIRouter(prefix="/auth", tags=["auth"])
logger = structlog.get_logger()


@router.post(
    "/request-code",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(limit_sign_in_requests)],
)
def request_code(runtime: CurrentRuntime, request: RequestCodeRequest) -> None:
    enforce_rate_limit(runtime, CODES_PER_EMAIL, request.email)
    with runtime.begin() as transaction:
        code = codes.issue_code(
            transaction, accounts.get_active_user_by_email(transaction, request.email)
        )
    try:
        runtime.providers.email.send_email(
            to=request.email,
            subject="Your Ledgerline sign-in code",
            text=f"Your Ledgerline code is {code}. It expires in 10 minutes.\n\n"
            "If you did not ask for it, you can ignore this email.\n",
        )
    except ProviderError as error:
        logger.error("sign_in_email_failed", error=str(error))
        raise UnavailableError("email_failed", "We couldn’t send the email. Try again.") from error


@router.post("/verify", dependencies=[Depends(limit_sign_in_requests)])
def verify_code(runtime: CurrentRuntime, request: VerifyCodeRequest) -> SignInResponse:
    with runtime.begin() as transaction:
        user = accounts.get_active_user_by_email(transaction, request.email)
        code_check = codes.consume_code(transaction, user, request.code)
        if code_check is CodeCheck.VALID:
            return sessions.create_session(transaction, user, request.device_name)
    raise build_code_error(code_check)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(runtime: CurrentRuntime, actor: CurrentActor) -> None:
    with runtime.begin() as transaction:
        user = accounts.get_user(transaction, actor.user_id)
        sessions.revoke_sessions(transaction, user, actor.session_id)


@router.get("/sessions")
def list_devices(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery
) -> Page[DeviceResponse]:
    with runtime.read() as transaction:
        return devices.list_devices(transaction, actor, page)


@router.delete("/sessions/{session_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_device(runtime: CurrentRuntime, actor: CurrentActor, session_id: UUID) -> None:
    with runtime.begin() as transaction:
        devices.revoke_device(transaction, actor, session_id)
