"""OpenID Connect's authorization code flow with PKCE, as a confidential client."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from urllib.parse import quote_plus

import httpx
import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.sso.protocol import AuthorizationRequest, Identity

TIMEOUT_SECONDS = 5
CLOCK_LEEWAY_SECONDS = 60
SIGNATURE_ALGORITHMS = ["RS256", "PS256", "ES256", "EdDSA"]


class OidcSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="OIDC_")

    issuer: str
    client_id: str
    client_secret: SecretStr
    # A JSON array. Without it, one firm's provider could sign in another firm's members.
    email_domains: list[str] = Field(min_length=1)


class _ProviderMetadata(BaseModel):
    issuer: str
    authorization_endpoint: str
    token_endpoint: str
    jwks_uri: str
    userinfo_endpoint: str | None = None


class OidcProvider:
    """Fetches the metadata and keys for each sign-in, so a key rotation needs no restart."""

    def __init__(self, settings: OidcSettings) -> None:
        self._settings = settings

    def create_authorization_url(self, request: AuthorizationRequest) -> str:
        with _translate_errors():
            endpoint = httpx.URL(self._fetch_metadata().authorization_endpoint)
        parameters = {
            "response_type": "code",
            "client_id": self._settings.client_id,
            "redirect_uri": request.redirect_uri,
            "scope": "openid email",
            "state": request.state,
            "nonce": request.nonce,
            "code_challenge": create_s256_code_challenge(request.code_verifier),
            "code_challenge_method": "S256",
        }
        return str(endpoint.copy_merge_params(parameters))

    def exchange_code(self, request: AuthorizationRequest, code: str) -> Identity:
        with _translate_errors():
            metadata = self._fetch_metadata()
            tokens = self._fetch_tokens(metadata, request, code)
            claims = self._verify_id_token(metadata, tokens["id_token"], request.nonce)
            if "email_verified" not in claims and metadata.userinfo_endpoint:
                headers = {"Authorization": f"Bearer {tokens['access_token']}"}
                user_info = _fetch_json(metadata.userinfo_endpoint, headers)
                if user_info["sub"] != claims["sub"]:
                    raise ProviderError("sub differs between the ID token and UserInfo")
                claims = user_info
            return Identity(str(claims["email"]), claims.get("email_verified") is True)

    def is_trusted_for(self, email: str) -> bool:
        domain = email.rpartition("@")[2].lower()
        return domain in map(str.lower, self._settings.email_domains)

    def _fetch_tokens(
        self, metadata: _ProviderMetadata, request: AuthorizationRequest, code: str
    ) -> Any:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "redirect_uri": request.redirect_uri,
            "code_verifier": request.code_verifier,
        }
        # RFC 6749, section 2.3.1, form-encodes both values before the Basic scheme.
        credentials = (
            quote_plus(self._settings.client_id),
            quote_plus(self._settings.client_secret.get_secret_value()),
        )
        response = httpx.post(
            metadata.token_endpoint, data=form, auth=credentials, timeout=TIMEOUT_SECONDS
        )
        return response.raise_for_status().json()

    def _fetch_metadata(self) -> _ProviderMetadata:
        issuer = self._settings.issuer
        document = _fetch_json(f"{issuer.rstrip('/')}/.well-known/openid-configuration")
        metadata = _ProviderMetadata.model_validate(document)
        if metadata.issuer != issuer:
            raise ProviderError(f"The provider's issuer={metadata.issuer}, expected {issuer}")
        return metadata

    def _verify_id_token(
        self, metadata: _ProviderMetadata, id_token: str, nonce: str
    ) -> dict[str, Any]:
        key_set = jwt.PyJWKSet.from_dict(_fetch_json(metadata.jwks_uri))
        # A provider with a single key may omit `kid`.
        key_id = jwt.get_unverified_header(id_token).get("kid")
        claims = jwt.decode(
            id_token,
            key_set[key_id] if key_id else key_set.keys[0],
            SIGNATURE_ALGORITHMS,
            audience=self._settings.client_id,
            issuer=metadata.issuer,
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "iat", "sub"]},
        )
        if claims.get("nonce") != nonce:
            raise ProviderError("The ID token's nonce belongs to another sign-in")
        if claims.get("azp", self._settings.client_id) != self._settings.client_id:
            raise ProviderError("The ID token's azp names another client")
        return claims


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    # KeyError and ValueError come from a response that lacks a field or is not JSON.
    except (httpx.HTTPError, jwt.PyJWTError, KeyError, ValueError) as error:
        raise ProviderError(f"OpenID Connect failed: {error!r}") from error


def _fetch_json(url: str, headers: dict[str, str] | None = None) -> Any:
    return httpx.get(url, headers=headers, timeout=TIMEOUT_SECONDS).raise_for_status().json()
