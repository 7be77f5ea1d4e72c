from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from ledgerline.core.events import EventPayload
from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel

MAX_TEXT_LENGTH = 120
MIN_YEAR = 1900


def _collapse_whitespace(text: str) -> str | None:
    return " ".join(text.split()) or None


def _validate_year(value: date) -> date:
    if value.year < MIN_YEAR:
        raise ValueError(f"Enter a date in {MIN_YEAR} or later.")
    return value


# Blank text becomes None.
ContactText = Annotated[
    str, StringConstraints(max_length=MAX_TEXT_LENGTH), AfterValidator(_collapse_whitespace)
]
ContactDate = Annotated[date, AfterValidator(_validate_year)]


class ContactDetails(ApiModel):
    """Everything that a user can edit. Without `firstName`, the name's first word is used."""

    phone: TypedPhoneNumber
    name: ContactText | None = None
    first_name: ContactText | None = None
    chat_network_id: ContactText | None = None
    birthday: ContactDate | None = None
    anniversary: ContactDate | None = None


class CreateContactRequest(ContactDetails):
    id: UUID


class ContactResponse(ApiModel):
    id: UUID
    team_id: UUID
    owner_id: UUID
    name: str | None
    first_name: str | None
    phone: str
    chat_network_id: str | None
    birthday: date | None
    anniversary: date | None
    last_contact_at: datetime | None
    opted_out: bool
    opted_out_by_client: bool
    blocked: bool
    crm_external_id: str | None
    version: int


class ContactCountResponse(ApiModel):
    # Excludes blocked contacts.
    contact_count: int
    blocked_count: int


class ContactUpdatedEvent(EventPayload):
    type: Literal["contact.updated"] = "contact.updated"
    contact: ContactResponse
