from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ledgerline.core.business_hours import TimeOfDay
from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.automations.models import AutomationType
from ledgerline.modules.contacts.schemas import ContactResponse
from ledgerline.modules.templates.rendering import TemplateVariable

MIN_INTERVAL_DAYS = 7
MAX_INTERVAL_DAYS = 365


class AutomationSettings(ApiModel):
    template_id: UUID
    send_time: TimeOfDay = "09:00"
    # Required for a check-in, and ignored otherwise.
    interval_days: int | None = Field(default=None, ge=MIN_INTERVAL_DAYS, le=MAX_INTERVAL_DAYS)
    enabled: bool = True


class AutomationDraft(AutomationSettings):
    type: AutomationType


class CreateAutomationRequest(AutomationDraft):
    id: UUID


class AutomationResponse(ApiModel):
    id: UUID
    owner_id: UUID
    type: AutomationType
    template_id: UUID
    send_time: str
    interval_days: int | None
    enabled: bool
    # Contacts who were recently skipped for a variable without a value or a text over the limit.
    skipped_count: int = 0
    version: int


class UpcomingRecipient(ApiModel):
    contact: ContactResponse
    # In the owner's timezone.
    send_on: date
    missing_variables: list[TemplateVariable]
    is_too_long: bool


class AutomationPreview(ApiModel):
    recipient_count: int
    # Recipients on the date of the first one.
    first_date_count: int
    next_recipients: list[UpcomingRecipient]
    # Contacts who would be skipped for a variable without a value or a text over the limit.
    incomplete_count: int
    next_incomplete: list[UpcomingRecipient]


class SkippedContact(ApiModel):
    id: UUID
    contact: ContactResponse
    skipped_at: datetime
    missing_variables: list[TemplateVariable]
    is_too_long: bool


class AutomationUpdatedEvent(EventPayload):
    type: Literal["automation.updated"] = "automation.updated"
    automation: AutomationResponse


class AutomationDeletedEvent(EventPayload):
    type: Literal["automation.deleted"] = "automation.deleted"
    automation_id: UUID
