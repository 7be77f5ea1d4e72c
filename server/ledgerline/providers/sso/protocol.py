from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class AuthorizationRequest:
    """The values that tie one authorization code to the sign-in that asked for it."""

    redirect_uri: str
    state: str
    nonce: str
    code_verifier: str


@dataclass(frozen=True)
class Identity:
    email: str
    is_email_verified: bool


class IdentityProvider(Protocol):
    """The methods that contact the provider raise ProviderError on failure."""

    def create_authorization_url(self, request: AuthorizationRequest) -> str: ...

    def exchange_code(self, request: AuthorizationRequest, code: str) -> Identity: ...

    def is_trusted_for(self, email: str) -> bool:
        """Return whether the operator lets this provider sign in `email`."""
