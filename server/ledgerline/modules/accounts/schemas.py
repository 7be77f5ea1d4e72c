from datetime import datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field

from ledgerline.core.business_hours import BusinessHours
from ledgerline.core.events import EventPayload
from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel, DisplayName
from ledgerline.modules.accounts.models import Presence, Role

get_timezone_names = cache(available_timezones)


def _validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("Choose a time zone such as America/New_York.")
    return name


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
TimezoneName = Annotated[
    str, AfterValidator(_validate_timezone), Field(examples=["America/New_York"])
]


class NewUser(ApiModel):
    name: DisplayName
    email: EmailAddress
    role: Role
    business_number: TypedPhoneNumber


class TeammateResponse(ApiModel):
    """What any member of the team may see of a user."""

    id: UUID
    role: Role
    name: str
    email: str
    business_number: str | None
    presence: Presence
    is_active: bool


class UserResponse(TeammateResponse):
    team_id: UUID
    cell_number: str | None
    timezone: str
    business_hours: BusinessHours | None
    booking_link: str | None
    chosen_presence: Presence
    created_at: datetime


class TeamResponse(ApiModel):
    id: UUID
    name: str
    timezone: str
    business_hours: BusinessHours
    region_default: str | None
    crm_connected: bool
    archiver_connected: bool


class UserUpdatedEvent(EventPayload):
    """Sent to the user's own devices."""

    type: Literal["user.updated"] = "user.updated"
    user: UserResponse


class PresenceChangedEvent(EventPayload):
    """Sent to the team when a teammate's presence or any other shared field changes."""

    type: Literal["presence.changed"] = "presence.changed"
    teammate: TeammateResponse


class TeamUpdatedEvent(EventPayload):
    type: Literal["team.updated"] = "team.updated"
    team: TeamResponse
