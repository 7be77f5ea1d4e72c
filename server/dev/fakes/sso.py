import secrets
from urllib.parse import urlencode, urljoin

from dev.fakes.store import FakeStore
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.sso.protocol import AuthorizationRequest, Identity


class FakeIdentityProvider:
    """Its sign-in page is in the simulator, and asks for no password."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def create_authorization_url(self, request: AuthorizationRequest) -> str:
        query = urlencode({"state": request.state})
        return urljoin(request.redirect_uri, f"/dev/sso/authorize?{query}")

    def issue_code(self, state: str, identity: Identity) -> str:
        code = secrets.token_urlsafe()
        self._store.append_item(f"sso-code:{state}:{code}", identity)
        return code

    def exchange_code(self, request: AuthorizationRequest, code: str) -> Identity:
        identity = self._store.pop_item(f"sso-code:{request.state}:{code}")
        if identity is None:
            raise ProviderError("invalid_grant")
        return Identity(**identity)

    def is_trusted_for(self, email: str) -> bool:
        return email.lower().endswith("@example.com")
