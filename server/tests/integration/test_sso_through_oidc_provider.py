"""The production entry point, with npm's oidc-provider as the firm's identity provider."""

from pathlib import Path
from urllib.parse import parse_qsl, urlsplit

import httpx

from tests.integration.support.processes import get_free_port
from tests.integration.support.production import ADMIN_EMAIL

PROVIDER_SCRIPT_PATH = Path(__file__).parent / "support" / "oidc_provider.mjs"


def start_oidc_provider(deployment):
    port = get_free_port()
    arguments = [port, f"{deployment.url}/auth/sso/callback", "ledgerline", "client-secret"]
    deployment.processes.start("oidc", ["node", PROVIDER_SCRIPT_PATH, *arguments], port=port)
    deployment.environment |= {
        "OIDC_ISSUER": f"http://127.0.0.1:{port}",
        "OIDC_CLIENT_ID": "ledgerline",
        "OIDC_CLIENT_SECRET": "client-secret",
        "OIDC_EMAIL_DOMAINS": '["example.com"]',
    }


def sign_in_with_browser(authorization_url, email):
    """Fill in the provider's login and consent pages, and return the URL that opens the app."""
    forms = [{"prompt": "login", "login": email, "password": "any"}, {"prompt": "consent"}]
    with httpx.Client() as browser:
        response = browser.get(authorization_url)
        while not response.headers.get("Location", "").startswith("ledgerline:"):
            if response.is_redirect:
                response = browser.send(response.next_request)
            else:
                response = browser.post(response.raise_for_status().url, data=forms.pop(0))
        return response.headers["Location"]


def test_member_signs_in_once_with_the_providers_code(deployment):
    start_oidc_provider(deployment)
    deployment.start()
    api = httpx.Client(base_url=deployment.url, timeout=30)
    attempt = api.post("/auth/sso/start").raise_for_status().json()
    return_url = sign_in_with_browser(attempt["authorizationUrl"], ADMIN_EMAIL)
    completion = dict(parse_qsl(urlsplit(return_url).query), attemptToken=attempt["attemptToken"])

    token = api.post("/auth/sso/complete", json=completion).raise_for_status().json()["token"]

    user = api.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    assert user["email"] == ADMIN_EMAIL
    assert api.post("/auth/sso/complete", json=completion).json()["code"] == "sso_failed"
