from datetime import date, datetime
from typing import Literal
from uuid import UUID

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel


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


class ContactUpdatedEvent(EventPayload):
    type: Literal["contact.updated"] = "contact.updated"
    contact: ContactResponse
