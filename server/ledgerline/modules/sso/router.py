from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Query
from fastapi.responses import RedirectResponse

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.auth.dependencies import limit_sign_in_requests
from ledgerline.modules.auth.schemas import SignInResponse
from ledgerline.modules.sso import service
from ledgerline.modules.sso.schemas import CompleteSsoRequest, SsoStatusResponse, StartSsoResponse

CallbackParameter = Annotated[str, Query(max_length=4000)]

router = APIRouter(prefix="/auth/sso", tags=["auth"])


@router.get("")
def get_sso_status(runtime: CurrentRuntime) -> SsoStatusResponse:
    return SsoStatusResponse(is_available=runtime.providers.sso is not None)


@router.post("/start", dependencies=[Depends(limit_sign_in_requests)])
def start_sso(runtime: CurrentRuntime) -> StartSsoResponse:
    return service.start_sign_in(runtime)


@router.get("/callback", include_in_schema=False)
def redirect_to_app(
    code: CallbackParameter = "", state: CallbackParameter = ""
) -> RedirectResponse:
    """The provider's redirect URI. `code` is empty if the provider refused the sign-in."""
    query = urlencode({"code": code, "state": state})
    return RedirectResponse(f"{service.APP_RETURN_URL}?{query}", HTTPStatus.SEE_OTHER)


@router.post("/complete", dependencies=[Depends(limit_sign_in_requests)])
def complete_sso(runtime: CurrentRuntime, request: CompleteSsoRequest) -> SignInResponse:
    return service.complete_sign_in(runtime, request)
