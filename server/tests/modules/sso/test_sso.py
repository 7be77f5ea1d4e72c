from urllib.parse import parse_qs, urlsplit

import pytest

from ledgerline.providers.sso.protocol import Identity


@pytest.fixture
def authorize(client, runtime):
    """Returns a function that signs in at the provider and returns the app's next request."""

    def build_completion(email, *, is_email_verified=True):
        attempt = client.post("/auth/sso/start").json()
        [state] = parse_qs(urlsplit(attempt["authorizationUrl"]).query)["state"]
        code = runtime.providers.sso.issue_code(state, Identity(email, is_email_verified))
        return {"attemptToken": attempt["attemptToken"], "state": state, "code": code}

    return build_completion


def complete_sign_in(client, completion):
    return client.post("/auth/sso/complete", json=completion).json()


def test_verified_email_signs_in_whatever_its_case(client, advisor, authorize):
    token = complete_sign_in(client, authorize(advisor.user.email.upper()))["token"]

    user = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    assert user["id"] == advisor.id


def test_unknown_email_gets_no_account(client, authorize):
    error = complete_sign_in(client, authorize("nobody@example.com"))

    assert error["message"] == "No account found; ask your administrator."


def test_unverified_email_is_refused(client, advisor, authorize):
    completion = authorize(advisor.user.email, is_email_verified=False)

    assert complete_sign_in(client, completion)["code"] == "email_unverified"


def test_email_outside_the_providers_domains_is_refused(client, authorize):
    assert complete_sign_in(client, authorize("alex@example.org"))["code"] == "sso_not_allowed"


@pytest.mark.parametrize("field", ["state", "attemptToken"])
def test_value_from_another_attempt_is_refused(client, advisor, authorize, field):
    completion = authorize(advisor.user.email) | {field: authorize(advisor.user.email)[field]}

    assert complete_sign_in(client, completion)["code"] == "sso_expired"


def test_attempt_expires_after_ten_minutes(client, advisor, authorize, clock):
    completion = authorize(advisor.user.email)
    clock.advance(minutes=10)

    assert complete_sign_in(client, completion)["code"] == "sso_expired"
