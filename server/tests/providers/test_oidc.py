import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.sso.oidc import OidcProvider, OidcSettings
from ledgerline.providers.sso.protocol import AuthorizationRequest, Identity

ISSUER = "https://127.0.0.1:8443"
SIGNING_KEY = ec.generate_private_key(ec.SECP256R1())
REQUEST = AuthorizationRequest("https://127.0.0.1/callback", "state", "nonce", "verifier")
SETTINGS = OidcSettings(
    issuer=ISSUER, client_id="app", client_secret="secret", email_domains=["Example.com"]
)


@pytest.fixture
def exchange_code(respx_mock):
    """Returns a function that redeems a code at a mocked provider with the given ID token.

    An override of None omits the claim.
    """
    endpoints = {"authorization_endpoint": "auth", "token_endpoint": "token", "jwks_uri": "keys"}
    metadata = {name: f"{ISSUER}/{path}" for name, path in endpoints.items()} | {"issuer": ISSUER}
    metadata["userinfo_endpoint"] = f"{ISSUER}/userinfo"
    public_key = jwt.algorithms.ECAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    respx_mock.get(f"{ISSUER}/.well-known/openid-configuration").respond(json=metadata)
    respx_mock.get(f"{ISSUER}/keys").respond(json={"keys": [public_key]})

    def redeem_code(signing_key=SIGNING_KEY, **overrides):
        claims = {"iss": ISSUER, "aud": "app", "sub": "1", "nonce": "nonce", "iat": 0}
        claims |= {"exp": time.time() + 60, "email": "alex@example.com", "email_verified": True}
        claims = {name: value for name, value in (claims | overrides).items() if value is not None}
        id_token = jwt.encode(claims, signing_key, "ES256")
        tokens = {"access_token": "access", "token_type": "Bearer", "id_token": id_token}
        respx_mock.post(f"{ISSUER}/token").respond(json=tokens)
        return OidcProvider(SETTINGS).exchange_code(REQUEST, "code")

    return redeem_code


def test_valid_id_token_yields_its_email(exchange_code):
    assert exchange_code() == Identity("alex@example.com", is_email_verified=True)


@pytest.mark.parametrize(
    "overrides",
    [
        {"nonce": "other"},
        {"aud": "other"},
        {"azp": "other"},
        {"iss": "https://127.0.0.1:9443"},
        {"exp": 1},
        {"signing_key": ec.generate_private_key(ec.SECP256R1())},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_invalid_id_token_is_refused(exchange_code, overrides):
    with pytest.raises(ProviderError):
        exchange_code(**overrides)


@pytest.mark.parametrize("claim", [False, "false"])
def test_email_is_verified_only_if_the_claim_is_true(exchange_code, claim):
    assert not exchange_code(email_verified=claim).is_email_verified


@pytest.mark.parametrize(
    ("email", "expected"),
    [("Alex@EXAMPLE.com", True), ("alex@notexample.com", False), ("example.com@other.org", False)],
)
def test_provider_is_trusted_only_for_its_domains(email, expected):
    assert OidcProvider(SETTINGS).is_trusted_for(email) is expected


def test_omitted_claim_is_read_from_user_info(exchange_code, respx_mock):
    user_info = {"sub": "1", "email": "alex@example.com", "email_verified": True}
    respx_mock.get(f"{ISSUER}/userinfo").respond(json=user_info)

    assert exchange_code(email_verified=None).is_email_verified


def test_user_info_of_another_subject_is_refused(exchange_code, respx_mock):
    user_info = {"sub": "2", "email": "alex@example.com", "email_verified": True}
    respx_mock.get(f"{ISSUER}/userinfo").respond(json=user_info)

    with pytest.raises(ProviderError, match="sub differs"):
        exchange_code(email_verified=None)
