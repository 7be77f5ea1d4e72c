from urllib.parse import parse_qs, urlsplit
from uuid import uuid4

import pytest

from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.sms.kannel import KannelGateway, KannelSettings
from ledgerline.providers.sms.protocol import OutboundText
from tests.support.local_gateway import serve_gateway


def send_text(body="Hello", response=(202, "")):
    """Return the query parameters that the gateway received."""
    queries = []

    def handle_request(request):
        queries.append(parse_qs(urlsplit(request.path).query))
        return response

    with serve_gateway(handle_request) as url:
        settings = KannelSettings(url=url, username="u", password="p", callback_secret="s" * 32)
        text = OutboundText(uuid4(), "+12125550100", "+12125550134", body)
        KannelGateway(settings, "https://example.com").send_text(text)
    return queries[0]


def test_body_cannot_add_a_parameter():
    query = send_text("100% + more&to=+16465550119")

    assert (query["text"], query["to"]) == (["100% + more&to=+16465550119"], ["+12125550134"])


@pytest.mark.parametrize(("body", "expected_coding"), [("José: €5", "0"), ("José’s", "2")])
def test_only_text_outside_the_gsm_alphabet_is_sent_as_ucs2(body, expected_coding):
    assert send_text(body)["coding"] == [expected_coding]


@pytest.mark.parametrize(
    ("response", "expected_type"),
    [
        ((403, ""), ProviderError),
        ((503, ""), ProviderError),
        ((502, ""), UnknownOutcomeError),
        ((504, ""), UnknownOutcomeError),
        (None, UnknownOutcomeError),
    ],
    ids=str,
)
def test_response_decides_whether_the_text_may_have_left(response, expected_type):
    with pytest.raises(ProviderError) as error_info:
        send_text(response=response)

    assert error_info.type is expected_type
