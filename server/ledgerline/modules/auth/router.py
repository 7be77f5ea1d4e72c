from datetime import timedelta
from http import HTTPStatus

import structlog
from fastapi import APIRouter, Request

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import InvalidInputError, NotFoundError, UnavailableError
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.auth import codes, sessions
from ledgerline.modules.auth.codes import CodeCheck
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.auth.schemas import RequestCodeRequest, SignInResponse, VerifyCodeRequest
from ledgerline.providers.errors import ProviderError

CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
# A whole office can share one address.
REQUESTS_PER_ADDRESS = RateLimit("sign_in_requests_per_address", 300, timedelta(minutes=15))

router = APIRouter(prefix="/auth", tags=["auth"])
logger = structlog.get_logger()


@router.post("/request-code", status_code=HTTPStatus.NO_CONTENT)
def request_code(
    runtime: CurrentRuntime, http_request: Request, request: RequestCodeRequest
) -> None:
    enforce_rate_limit(runtime, REQUESTS_PER_ADDRESS, _get_client_address(http_request))
    enforce_rate_limit(runtime, CODES_PER_EMAIL, request.email)
    with runtime.begin() as transaction:
        code = codes.issue_code(transaction, _get_user_by_email(transaction, request.email))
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


@router.post("/verify")
def verify_code(
    runtime: CurrentRuntime, http_request: Request, request: VerifyCodeRequest
) -> SignInResponse:
    enforce_rate_limit(runtime, REQUESTS_PER_ADDRESS, _get_client_address(http_request))
    with runtime.begin() as transaction:
        user = _get_user_by_email(transaction, request.email)
        code_check = codes.consume_code(transaction, user, request.code)
        if code_check is CodeCheck.VALID:
            return sessions.create_session(transaction, user, request.device_name)
    if code_check is CodeCheck.WRONG:
        raise InvalidInputError("wrong_code", "That code isn’t right. Try again.", field="code")
    raise InvalidInputError("expired_code", "That code has expired. Send a new one.", field="code")


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(runtime: CurrentRuntime, actor: CurrentActor) -> None:
    with runtime.begin() as transaction:
        user = accounts.get_user(transaction, actor.user_id)
        sessions.revoke_sessions(transaction, user, actor.session_id)


def _get_user_by_email(transaction: Transaction, email: str) -> User:
    user = accounts.find_active_user_by_email(transaction, email)
    if user is None:
        raise NotFoundError("No account found; ask your administrator.", code="account_not_found")
    return user


def _get_client_address(http_request: Request) -> str:
    return http_request.client.host if http_request.client else "unknown"
