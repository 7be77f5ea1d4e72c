import re

from tests.support.accounts import get_json
from tests.support.calls import CELL_NUMBER, set_cell_number


def request_code(member, phone="(917) 555-0199"):
    get_json(member.post("/me/cell-number/request-code", json={"phone": phone}))
    return re.search(r"\d{6}", member.runtime.providers.sms.list_texts()[-1].body)[0]


def submit_code(member, code):
    return member.post("/me/cell-number/verify", json={"code": code})


def test_texted_code_verifies_the_number(advisor):
    assert get_json(submit_code(advisor, request_code(advisor)))["cellNumber"] == CELL_NUMBER


def test_changed_number_is_not_used_before_it_is_verified(advisor):
    set_cell_number(advisor)

    request_code(advisor, "+19175550188")

    assert get_json(advisor.get("/me"))["cellNumber"] == CELL_NUMBER


def test_code_is_void_after_five_wrong_attempts(advisor):
    code = request_code(advisor)

    for _ in range(5):
        submit_code(advisor, f"{(int(code) + 1) % 1_000_000:06d}")

    assert submit_code(advisor, code).json()["code"] == "expired_code"


def test_code_expires_after_ten_minutes(advisor, clock):
    code = request_code(advisor)

    clock.advance(minutes=10)

    assert submit_code(advisor, code).json()["code"] == "expired_code"


def test_number_in_a_country_that_cannot_be_called_is_refused(advisor):
    response = advisor.post("/me/cell-number/request-code", json={"phone": "+442079460958"})

    assert response.json()["code"] == "country_not_allowed"


def test_business_number_is_refused(advisor, teammate):
    request = {"phone": teammate.user.business_number}

    assert (
        advisor.post("/me/cell-number/request-code", json=request).json()["code"]
        == "business_number"
    )


def test_removed_number_is_cleared(advisor):
    set_cell_number(advisor)

    advisor.delete("/me/cell-number")

    assert get_json(advisor.get("/me"))["cellNumber"] is None
