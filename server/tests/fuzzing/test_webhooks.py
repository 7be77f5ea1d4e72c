"""The parsers behind the Kannel, chat network and CRM webhooks."""

import json
from contextlib import suppress
from datetime import UTC, datetime
from types import SimpleNamespace
from urllib.parse import quote_from_bytes

import pytest
from fastapi.exceptions import RequestValidationError
from hypothesis import example, given
from hypothesis import strategies as st

from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from ledgerline.modules.inbound import chat_network, kannel
from ledgerline.providers.crm.json_api import JsonApiCrm
from ledgerline.providers.crm.protocol import CrmTarget
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.webhook_signatures import is_signature_valid
from tests.support.fuzzing import fuzz_settings, join_tokens, mutate_bytes, mutate_fields

NOW = datetime(2027, 1, 13, tzinfo=UTC)
DEEP_JSON = b"[" * 100_000
CHAT_MESSAGE = {
    "id": "1",
    "businessNumber": "+12125550100",
    "sender": {"phone": "+12125550134", "chatNetworkId": "margaret"},
    "text": "Thanks 😀",
    "files": [{"fileName": "a.txt", "contentType": "text/plain", "content": "SGVsbG8="}],
}
CHAT_REPORT = {"attemptId": "00000000-0000-4000-8000-000000000000", "status": "sent"}
CRM_CONTACT = {"id": "1", "name": "José 😀", "phone": "2125550134", "birthday": "1958-03-07"}


def mutate_json(objects):
    return mutate_bytes(objects.map(lambda value: json.dumps(value).encode()))


@fuzz_settings
@given(mutate_bytes(st.just(b"id=1&body=%D8%3D%DE%00+%FF%&coding=2")), st.integers(0, 3))
def test_any_kannel_query_yields_storable_text(query, coding):
    body = kannel.decode_body(query, coding)

    assert body.encode().decode() == body


@fuzz_settings
@given(st.text(), st.sampled_from([(0, "utf-8"), (kannel.UCS2_CODING, "utf-16-be")]))
def test_kannel_text_is_decoded_unchanged(text, coding_and_encoding):
    coding, encoding = coding_and_encoding
    query = f"body={quote_from_bytes(text.encode(encoding))}".encode()

    assert kannel.decode_body(query, coding) == text


@fuzz_settings
@given(join_tokens(["+", "1", "212", "5550134", "011", "44", "(0)", " ", "²", "٣"]))
def test_any_sender_is_refused_or_becomes_e164(sender):
    with suppress(InvalidPhoneNumberError):
        phone = normalize_phone_number(sender)

        assert phone == f"+{int(phone)}"
        assert len(phone) <= 16


@pytest.mark.parametrize(
    ("payload_type", "payload"),
    [
        (chat_network.ChatNetworkMessage, CHAT_MESSAGE),
        (chat_network.ChatNetworkReport, CHAT_REPORT),
    ],
    ids=["message", "report"],
)
@fuzz_settings
@given(data=st.data())
def test_any_chat_network_payload_is_parsed_or_refused(payload_type, payload, data):
    body = data.draw(mutate_json(mutate_fields(payload)))

    with suppress(RequestValidationError):
        assert isinstance(chat_network.parse_payload(payload_type, body), payload_type)


def test_deeply_nested_chat_network_payload_is_refused():
    with pytest.raises(RequestValidationError):
        chat_network.parse_payload(chat_network.ChatNetworkMessage, DEEP_JSON)


@fuzz_settings
@given(st.binary(), join_tokens([f"{NOW.timestamp():.0f}", "9" * 5000, "-", "²"]), st.text())
def test_arbitrary_signature_is_invalid(body, timestamp, signature):
    assert not is_signature_valid("secret", body, timestamp=timestamp, signature=signature, now=NOW)


@fuzz_settings
@given(
    mutate_json(mutate_fields(CRM_CONTACT).map(lambda item: {"items": [item], "hasMore": False}))
)
@example(DEEP_JSON)
def test_any_page_that_a_crm_webhook_announces_is_parsed_or_refused(content):
    response = SimpleNamespace(is_success=True, content=content)
    crm = JsonApiCrm(SimpleNamespace(send_request=lambda *arguments, **options: response))

    with suppress(ProviderError):
        page = crm.list_changed_contacts(CrmTarget("https://crm.example.com", "key"), None, 1)

        assert all(contact.id for contact in page.contacts)
