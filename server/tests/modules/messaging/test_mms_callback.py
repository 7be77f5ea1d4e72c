import pytest

from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
)


def test_delivery_is_acknowledged_with_its_transaction_id(advisor, mms_center):
    response = mms_center.deliver(CLIENT_PHONE, [advisor.user.business_number], "Hello")

    assert all(text in response.text for text in ["<DeliverRsp", ">t-1<", ">1000<"])


def test_delivery_to_an_unknown_number_is_an_address_error(mms_center):
    assert ">2002<" in mms_center.deliver(CLIENT_PHONE, [OTHER_CLIENT_PHONE], "Hello").text


@pytest.mark.parametrize("content", ["", "not xml", "<a/>", "<!DOCTYPE a><a/>"])
def test_malformed_request_is_a_validation_error(mms_center, content):
    assert ">4004<" in mms_center.post(content).text


def test_wrong_callback_password_is_refused(mms_center):
    assert mms_center.post("", password="wrong").status_code == 401
