from typing import Literal
from uuid import UUID

from pydantic import Field

from ledgerline.core.business_hours import BusinessHours
from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.accounts.schemas import NewUser, TeammateResponse, TimezoneName


class AddMemberRequest(NewUser):
    id: UUID


class UpdateMemberRequest(NewUser):
    # Explicit, so that an edit begun earlier cannot undo another admin's deactivation.
    reactivate: bool = False


class DeactivateMemberRequest(ApiModel):
    successor_id: UUID = Field(description="The teammate who takes the number and the clients.")


class MemberResponse(TeammateResponse):
    contact_count: int
    forwarded_numbers: list[str]


class TeamHoursRequest(ApiModel):
    business_hours: BusinessHours
    timezone: TimezoneName


class SetDefaultRegionRequest(ApiModel):
    region_id: str = Field(max_length=255)


class ClientsReassignedEvent(EventPayload):
    """Sent to a successor, whose app refetches: there can be too many changes to list."""

    type: Literal["clients.reassigned"] = "clients.reassigned"
