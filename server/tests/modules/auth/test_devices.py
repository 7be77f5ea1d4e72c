import pytest

from tests.support.accounts import sign_in_device


@pytest.fixture
def tablet(advisor, clock):
    clock.advance(minutes=1)
    return sign_in_device(advisor, "iPad")


def test_list_marks_the_current_device(tablet):
    devices = tablet.list_all("/auth/sessions")

    assert [(device["name"], device["isCurrent"]) for device in devices] == [
        ("iPad", True),
        (None, False),
    ]


def test_only_the_revoked_device_is_signed_out(advisor, tablet):
    tablet_id = advisor.list_all("/auth/sessions")[0]["id"]

    advisor.delete(f"/auth/sessions/{tablet_id}")

    assert (advisor.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_signed_out_device_is_not_listed(advisor, tablet):
    tablet.post("/auth/sign-out")

    assert len(advisor.list_all("/auth/sessions")) == 1
