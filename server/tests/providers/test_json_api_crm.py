import json
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from ledgerline.providers.address_guard import ForbiddenAddressError
from ledgerline.providers.crm import protocol
from ledgerline.providers.crm.json_api import JsonApiCrm
from ledgerline.providers.errors import ProviderError
from tests.providers.test_address_guard import create_client

TARGET = protocol.CrmTarget("https://public.example.com/api", "key")
NOTE = protocol.CrmNoteContent(
    id=uuid4(),
    contact_id="C1",
    author_email="alex@example.com",
    subject="Call summary",
    body="José’s 401(k)",
    occurred_at=datetime(2027, 1, 13, tzinfo=UTC),
)


def create_crm(status_code=200, **response_options):
    """Return the adapter, on a transport that opens no connection, and its requests."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(status_code, **response_options)

    return JsonApiCrm(create_client(handle_request)), requests


def test_page_request_carries_the_key_and_the_cursor():
    crm, requests = create_crm(json={"items": [], "hasMore": False})

    crm.list_changed_contacts(TARGET, "a&b=c", 200)

    assert requests[0].headers["Authorization"] == "Bearer key"
    assert dict(requests[0].url.params) == {"limit": "200", "cursor": "a&b=c"}


def test_invalid_contact_is_left_out_of_its_page():
    items = [{"id": "C1", "birthday": "soon"}, None, {"id": "C2"}]
    crm, _ = create_crm(json={"items": items, "cursor": "2", "hasMore": False})

    assert [each.id for each in crm.list_changed_contacts(TARGET, None, 9).contacts] == ["C2"]


@pytest.mark.parametrize(
    "content", ["<html>Sign in</html>", "{}", '{"items": [], "cursor": "1", "hasMore": true}']
)
def test_malformed_page_is_an_error(content):
    crm, _ = create_crm(content=content)

    with pytest.raises(ProviderError):
        crm.list_changed_contacts(TARGET, "1", 9)


def test_change_holds_only_the_changed_fields():
    crm, requests = create_crm(json={"id": "C1"})
    fields = protocol.CrmContactFields(first_name="Peggy", birthday=None)

    crm.save_contact(
        TARGET,
        protocol.CrmContactChange(id="C1", reference=uuid4(), owner_email="a@b.c", fields=fields),
    )

    assert json.loads(requests[0].read())["fields"] == {"firstName": "Peggy", "birthday": None}


def test_note_is_put_under_its_id():
    crm, requests = create_crm(204)

    crm.save_note(TARGET, NOTE)

    assert (requests[0].method, requests[0].url.path) == ("PUT", f"/api/notes/{NOTE.id}")
    assert json.loads(requests[0].read())["body"] == NOTE.body


@pytest.mark.parametrize(
    ("status_code", "expected_type"),
    [
        (401, protocol.CrmUnauthorizedError),
        (410, protocol.CrmContactMissingError),
        (400, protocol.CrmRejectedError),
        (422, protocol.CrmRejectedError),
        (404, ProviderError),
        (429, ProviderError),
    ],
)
def test_status_code_decides_the_error(status_code, expected_type):
    crm, _ = create_crm(status_code)

    with pytest.raises(ProviderError) as raised:
        crm.save_note(TARGET, NOTE)

    assert raised.type is expected_type


def test_internal_address_is_refused():
    crm, _ = create_crm()

    with pytest.raises(ForbiddenAddressError):
        crm.save_note(protocol.CrmTarget("https://internal.example.com", "key"), NOTE)
