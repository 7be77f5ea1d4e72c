"""The CRM contract over HTTP, to an address that an admin has entered."""

from http import HTTPStatus
from typing import Any
from urllib.parse import urlencode

import structlog
from pydantic import Field, ValidationError

from ledgerline.core.schemas import ApiModel
from ledgerline.providers.crm.protocol import (
    CrmContact,
    CrmContactChange,
    CrmContactMissingError,
    CrmContactPage,
    CrmNoteContent,
    CrmRejectedError,
    CrmTarget,
    CrmUnauthorizedError,
    ExternalId,
)
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.guarded_http import GuardedHttpClient
from ledgerline.providers.json_responses import parse_response

# A 404 is absent, since a wrong address causes it too and must not unlink contacts.
ERRORS_BY_STATUS_CODE: dict[int, type[ProviderError]] = {
    HTTPStatus.BAD_REQUEST: CrmRejectedError,
    HTTPStatus.UNAUTHORIZED: CrmUnauthorizedError,
    HTTPStatus.FORBIDDEN: CrmUnauthorizedError,
    HTTPStatus.GONE: CrmContactMissingError,
    HTTPStatus.UNPROCESSABLE_ENTITY: CrmRejectedError,
}

logger = structlog.get_logger()


class ContactListResponse(ApiModel):
    # Validated one by one, so that one invalid contact does not stop the sync.
    items: list[Any]
    cursor: str | None = Field(default=None, max_length=2000)
    has_more: bool


class SavedContactResponse(ApiModel):
    id: ExternalId


class JsonApiCrm:
    def __init__(self, client: GuardedHttpClient) -> None:
        self._client = client

    def list_changed_contacts(
        self, target: CrmTarget, cursor: str | None, limit: int
    ) -> CrmContactPage:
        query = urlencode({"limit": limit} | ({"cursor": cursor} if cursor else {}))
        content = self._send_request(target, "GET", f"contacts?{query}")
        response = parse_response(ContactListResponse, content)
        if response.has_more and (not response.cursor or response.cursor == cursor):
            raise ProviderError("hasMore is true, but cursor did not advance")
        contacts = []
        for item in response.items:
            try:
                contacts.append(CrmContact.model_validate(item))
            except ValidationError as error:
                logger.warning("crm_contact_invalid", field=error.errors()[0]["loc"])
        return CrmContactPage(contacts, response.cursor, response.has_more)

    def save_contact(self, target: CrmTarget, change: CrmContactChange) -> str:
        body = change.model_dump_json(exclude_unset=True)
        content = self._send_request(target, "POST", "contacts", body)
        return parse_response(SavedContactResponse, content).id

    def save_note(self, target: CrmTarget, note: CrmNoteContent) -> None:
        self._send_request(target, "PUT", f"notes/{note.id}", note.model_dump_json())

    def _send_request(self, target: CrmTarget, method: str, path: str, body: str = "") -> bytes:
        response = self._client.send_request(
            method,
            f"{target.url}/{path}",
            headers={
                "Authorization": f"Bearer {target.api_key}",
                "Accept": "application/json",
                "Content-Type": "application/json",
            },
            content=body.encode() or None,
        )
        if not response.is_success:
            error_type = ERRORS_BY_STATUS_CODE.get(response.status_code, ProviderError)
            raise error_type(f"The CRM responded with status_code={response.status_code}")
        return response.content
