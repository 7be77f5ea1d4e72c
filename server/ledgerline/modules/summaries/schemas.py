from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.summaries.models import DeliveryStatus, Destination, SummaryStatus

MAX_SUMMARY_LENGTH = 6000

SummaryBody = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SUMMARY_LENGTH)
]


class SummaryDestinationResponse(ApiModel):
    destination: Destination
    status: DeliveryStatus | None = Field(description="Null if it has not been shared there.")
    unavailable_reason: str | None = Field(description="Why it cannot be shared there now.")


class SummaryResponse(ApiModel):
    id: UUID
    call_id: UUID
    status: SummaryStatus
    body: str
    edited_by: UUID | None
    approved_at: datetime | None
    shared_to: list[Destination]
    destinations: list[SummaryDestinationResponse]
    version: int


class CallSummaryResponse(ApiModel):
    summary: SummaryResponse | None = Field(description="Null if this user has none for the call.")


class EditSummaryRequest(ApiModel):
    body: SummaryBody
    previous_body: SummaryBody = Field(description="The text from which the user started.")


class ApproveSummaryRequest(ApiModel):
    body: SummaryBody = Field(description="The text that the user saw, which must be current.")
    destinations: list[Destination] = Field(
        max_length=len(Destination), description="The archive is always included."
    )


class RetryDeliveryRequest(ApiModel):
    id: UUID
    destination: Destination


# Events are stored, so these two name the summary and never hold its text.
class SummaryReadyEvent(EventPayload):
    type: Literal["summary.ready"] = "summary.ready"
    summary_id: UUID
    call_id: UUID


class SummaryUpdatedEvent(EventPayload):
    type: Literal["summary.updated"] = "summary.updated"
    summary_id: UUID
    call_id: UUID
