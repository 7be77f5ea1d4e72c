"""Sign-in through the firm's identity provider.

The browser carries only the authorization code. Redeeming it takes the attempt token, which holds
the encrypted state, nonce and PKCE verifier and which only the app that started the sign-in has.
"""

import secrets
from datetime import datetime, timedelta

import structlog
from cryptography.fernet import InvalidToken
from pydantic import BaseModel, ValidationError

from ledgerline.core.encryption import decrypt_secret, encrypt_secret
from ledgerline.core.errors import ForbiddenError, InvalidInputError, UnavailableError
from ledgerline.core.runtime import Runtime
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.auth import sessions
from ledgerline.modules.auth.schemas import SignInResponse
from ledgerline.modules.sso.schemas import CompleteSsoRequest, StartSsoResponse
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.sso.protocol import AuthorizationRequest, IdentityProvider

ATTEMPT_LIFETIME = timedelta(minutes=10)
APP_RETURN_URL = "ledgerline://sign-in"

logger = structlog.get_logger()


class _Attempt(BaseModel):
    request: AuthorizationRequest
    expires_at: datetime


def start_sign_in(runtime: Runtime) -> StartSsoResponse:
    request = AuthorizationRequest(
        redirect_uri=f"{runtime.settings.public_url}/auth/sso/callback",
        state=secrets.token_urlsafe(),
        nonce=secrets.token_urlsafe(),
        code_verifier=secrets.token_urlsafe(48),
    )
    try:
        authorization_url = _get_provider(runtime).create_authorization_url(request)
    except ProviderError as error:
        raise _report_failure(error) from error
    attempt = _Attempt(request=request, expires_at=runtime.clock.get_time() + ATTEMPT_LIFETIME)
    return StartSsoResponse(
        authorization_url=authorization_url,
        return_url=APP_RETURN_URL,
        attempt_token=encrypt_secret(runtime.settings, attempt.model_dump_json()),
    )


def complete_sign_in(runtime: Runtime, request: CompleteSsoRequest) -> SignInResponse:
    provider = _get_provider(runtime)
    try:
        identity = provider.exchange_code(_read_attempt(runtime, request), request.code)
    except ProviderError as error:
        raise _report_failure(error) from error
    if not identity.is_email_verified:
        raise ForbiddenError(
            "email_unverified", "Your firm’s sign-in hasn’t verified your email. Use a code."
        )
    if not provider.is_trusted_for(identity.email):
        raise ForbiddenError("sso_not_allowed", "SSO isn’t set up for this email. Use a code.")
    with runtime.begin() as transaction:
        user = accounts.get_active_user_by_email(transaction, identity.email.lower())
        return sessions.create_session(transaction, user, request.device_name)


def _read_attempt(runtime: Runtime, request: CompleteSsoRequest) -> AuthorizationRequest:
    invalid_attempt = InvalidInputError("sso_expired", "This sign-in has expired. Try again.")
    try:
        attempt_json = decrypt_secret(runtime.settings, request.attempt_token)
        attempt = _Attempt.model_validate_json(attempt_json)
    except (InvalidToken, ValidationError):
        raise invalid_attempt from None
    if attempt.request.state != request.state or attempt.expires_at <= runtime.clock.get_time():
        raise invalid_attempt
    return attempt.request


def _get_provider(runtime: Runtime) -> IdentityProvider:
    if runtime.providers.sso is None:
        raise UnavailableError("sso_not_connected", "SSO isn’t set up for your firm. Use a code.")
    return runtime.providers.sso


def _report_failure(error: ProviderError) -> UnavailableError:
    logger.warning("sso_failed", error=str(error))
    return UnavailableError("sso_failed", "SSO didn’t work. Try again, or use a code.")
