import re
from dataclasses import replace

import jwt
import pytest
from sqlalchemy import select

from ledgerline.modules.auth import dependencies
from ledgerline.modules.auth.models import SignInCode
from tests.support.members import put_member


@pytest.fixture
def request_code(client, runtime, advisor):
    def request():
        client.post("/auth/request-code", json={"email": advisor.user.email})
        return re.search(r"\d{6}", runtime.providers.email.list_emails()[0].text)[0]

    return request


@pytest.fixture
def verify_code(client, advisor):
    return lambda code: client.post(
        "/auth/verify", json={"email": advisor.user.email, "code": code}
    )


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_yields_a_working_token(client, advisor, request_code, verify_code):
    token = verify_code(request_code()).json()["token"]

    assert (
        client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["id"] == advisor.id
    )


def test_unknown_email_is_told_to_ask_the_administrator(client):
    response = client.post("/auth/request-code", json={"email": "nobody@example.com"})

    assert response.status_code == 404
    assert response.json()["message"] == "No account found; ask your administrator."


def test_email_matching_ignores_case_and_surrounding_whitespace(client, advisor):
    response = client.post("/auth/request-code", json={"email": f" {advisor.user.email.upper()} "})

    assert response.status_code == 204


def test_wrong_code_is_refused(request_code, verify_code):
    assert verify_code(get_wrong_code(request_code())).json()["code"] == "wrong_code"


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "expired_code"


def test_code_expires_after_ten_minutes(clock, request_code, verify_code):
    code = request_code()
    clock.advance(minutes=10)

    assert verify_code(code).json()["code"] == "expired_code"


def test_code_is_void_after_five_wrong_attempts(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert verify_code(code).json()["code"] == "expired_code"


def test_code_sent_to_a_previous_email_is_refused(client, admin, advisor, request_code):
    code = request_code()
    put_member(admin, advisor, email="new@example.com")

    response = client.post("/auth/verify", json={"email": "new@example.com", "code": code})

    assert response.status_code == 422


def test_code_is_not_stored_in_plain_text(runtime, request_code):
    code = request_code()

    with runtime.begin() as transaction:
        assert code not in transaction.session.scalar(select(SignInCode.code_hash))


def test_sixth_code_request_for_one_email_is_rate_limited(client, advisor):
    body = {"email": advisor.user.email}

    statuses = [client.post("/auth/request-code", json=body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_requests_from_one_address_are_rate_limited_across_emails(client, monkeypatch):
    limit = replace(dependencies.REQUESTS_PER_ADDRESS, max_count=1)
    monkeypatch.setattr(dependencies, "REQUESTS_PER_ADDRESS", limit)

    statuses = [
        client.post("/auth/request-code", json={"email": email}).status_code
        for email in ("first@example.com", "second@example.com")
    ]

    assert statuses == [404, 429]


def test_token_signed_with_another_key_is_refused(client, advisor):
    token = advisor.headers["Authorization"].removeprefix("Bearer ")
    other_token = jwt.encode(jwt.decode(token, options={"verify_signature": False}), "k" * 32)

    assert client.get("/me", headers={"Authorization": f"Bearer {other_token}"}).status_code == 401


def test_signing_out_revokes_the_token(advisor):
    advisor.post("/auth/sign-out")

    assert advisor.get("/me").status_code == 401


def test_session_expires_after_ninety_days(advisor, clock):
    clock.advance(days=90)

    assert advisor.get("/me").status_code == 401
