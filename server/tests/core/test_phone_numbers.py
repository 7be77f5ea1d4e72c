import pytest

from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("(212) 555-0134", "+12125550134"),
        ("212.555.0134", "+12125550134"),
        ("1-212-555-0134", "+12125550134"),
        ("12125550134", "+12125550134"),
        ("\u202a+1 212\u2011555\u00a00134\u202c", "+12125550134"),
        ("+44 20 7946 0958", "+442079460958"),
        ("+44 (0)20 7946 0958", "+442079460958"),
        ("442079460958", "+442079460958"),
        ("011 44 20 7946 0958", "+442079460958"),
    ],
)
def test_number_is_normalized_to_e164(value, expected):
    assert normalize_phone_number(value) == expected


@pytest.mark.parametrize("value", ["", "555-0134", "12345", "212555013", "+1212555", "call me"])
def test_incomplete_number_is_refused(value):
    with pytest.raises(InvalidPhoneNumberError):
        normalize_phone_number(value)
