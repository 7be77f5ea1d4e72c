"""The CRM contract, which docs/integrations/crm.md describes as HTTP."""

from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import Field

from ledgerline.core.schemas import ApiModel
from ledgerline.providers.errors import ProviderError

ExternalId = Annotated[str, Field(min_length=1, max_length=255)]


class CrmUnauthorizedError(ProviderError):
    pass


class CrmContactMissingError(ProviderError):
    """The request names a contact that the CRM no longer has."""


class CrmRejectedError(ProviderError):
    """The CRM refuses this record, so sending it again unchanged cannot succeed."""


@dataclass(frozen=True)
class CrmTarget:
    url: str
    api_key: str = field(repr=False)


class CrmContactFields(ApiModel):
    name: str | None = None
    first_name: str | None = None
    phone: str | None = None
    birthday: date | None = None
    anniversary: date | None = None


class CrmContact(CrmContactFields):
    id: ExternalId
    owner_email: str | None = None
    is_deleted: bool = False


@dataclass(frozen=True)
class CrmContactPage:
    contacts: list[CrmContact]
    # Resumes after this page, also in a later sync. None keeps the previous cursor.
    cursor: str | None
    has_more: bool


class CrmContactChange(ApiModel):
    # None for a contact that is not linked yet.
    id: str | None
    # The Ledgerline contact's id, by which the CRM recognizes a repeated creation.
    reference: UUID
    owner_email: str
    # Only the fields that were set are sent.
    fields: CrmContactFields


class CrmNoteContent(ApiModel):
    id: UUID
    contact_id: str
    author_email: str
    subject: str
    body: str
    occurred_at: datetime


class Crm(Protocol):
    """Every method is idempotent, and raises ProviderError on failure."""

    def list_changed_contacts(
        self, target: CrmTarget, cursor: str | None, limit: int
    ) -> CrmContactPage:
        """Return contacts in the order of their last change, from the beginning or `cursor`."""

    def save_contact(self, target: CrmTarget, change: CrmContactChange) -> str:
        """Return the contact's id in the CRM."""

    def save_note(self, target: CrmTarget, note: CrmNoteContent) -> None: ...
