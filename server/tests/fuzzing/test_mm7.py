from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ledgerline.providers.mms.delivery import parse_delivery
from ledgerline.providers.mms.soap import Mm7FormatError, parse_envelope
from tests.support.fuzzing import fuzz_settings, join_tokens, mutate_bytes
from tests.support.mms_center import build_envelope, join_parts

CONTENT_TYPE = 'multipart/related; boundary=outer; start="<soap>"'
NUMBER = "<Number>12125550100</Number>"
CHARSETS = ["utf-8", "utf-16", "utf-7", "unicode_escape", "idna", "hex", "iso-10646-ucs-2"]
HEADER_TOKENS = [
    *("text/plain", "image/jpeg", "multipart/mixed", "message/rfc822", "attachment", "base64"),
    *("; name", "; filename", "; charset", "; boundary", "*", "*0*", "=", "utf-8''", "%ff"),
    *('"', "(", ")", "<", ";", "\\", "=?utf-8?q?=0A?=", "=?x?b?", "?="),
]


def build_body(*parts, subject="", sender="12125550134", recipients=NUMBER, encoding="UTF-8"):
    envelope = build_envelope(
        "DeliverReq",
        f"<Sender><Number>{sender}</Number></Sender><Recipients><To>{recipients}</To></Recipients>"
        f"<Subject>{subject}</Subject>",
    ).replace("UTF-8", encoding)
    return join_parts(b"outer", [b"Content-ID: <soap>\r\n\r\n" + envelope.encode(), *parts])


def build_text_part(charset, content):
    return f"Content-Type: text/plain; charset={charset}\r\n\r\n".encode() + content


def parse_body(body, content_type=CONTENT_TYPE):
    return parse_delivery(parse_envelope(content_type, body))


contents = st.binary(max_size=20) | st.sampled_from([b"Hello", b"+2AA-", rb"\ud800"])
header_names = st.sampled_from(["Type", "Disposition", "Location", "ID", "Transfer-Encoding"])
parts = st.builds(build_text_part, st.sampled_from(CHARSETS), contents) | st.builds(
    lambda name, value, content: f"Content-{name}: {value}\r\n\r\n".encode() + content,
    header_names,
    join_tokens(HEADER_TOKENS),
    contents,
)
bodies = st.builds(build_body, parts, parts, encoding=st.sampled_from(["UTF-8"] * 20 + CHARSETS))


# The unicode_escape codec warns about the random bytes that it is given.
@pytest.mark.filterwarnings("ignore:invalid .*escape sequence:DeprecationWarning")
@fuzz_settings
@given(mutate_bytes(bodies), st.just("") | join_tokens(HEADER_TOKENS))
def test_any_request_is_refused_or_has_storable_text(body, content_type_suffix):
    with suppress(Mm7FormatError):
        mms = parse_body(body, CONTENT_TYPE + content_type_suffix)

        assert mms.body.encode().decode() == mms.body


def test_text_in_an_unknown_charset_is_kept_as_a_file():
    mms = parse_body(build_body(build_text_part("x-unknown", b"\x00H\x00i")))

    assert [file.content for file in mms.files] == [b"\x00H\x00i"]


def test_long_subject_is_read_without_a_hang():
    subject = "-" * 60_000 + "a"

    assert parse_body(build_body(subject=subject)).body == subject


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_body(b"Content-Type: message/rfc822\r\n\r\n" * 5000), id="nesting"),
        pytest.param(build_body(b"Content-Type: a/b" + b";a=b" * 10_000), id="header"),
        pytest.param(build_body(*[b"\r\nHello"] * 1000), id="parts"),
        pytest.param(build_body(build_text_part("utf-8", b"x" * 100_000)), id="text"),
        pytest.param(build_body(recipients=NUMBER * 1000), id="recipients"),
        pytest.param(build_body(sender="1" * 1000), id="address"),
    ],
)
def test_request_past_a_limit_is_refused(body):
    with pytest.raises(Mm7FormatError):
        parse_body(body)
