from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel, DisplayName
from ledgerline.modules.templates.models import TemplateScope
from ledgerline.modules.templates.rendering import MAX_BODY_LENGTH, validate_variables

TemplateBody = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_BODY_LENGTH),
    AfterValidator(validate_variables),
]


class UpdateTemplateRequest(ApiModel):
    name: DisplayName
    body: TemplateBody
    approved_name: DisplayName | None = None


class CreateTemplateRequest(UpdateTemplateRequest):
    id: UUID
    scope: TemplateScope


class TemplateResponse(ApiModel):
    id: UUID
    team_id: UUID
    owner_id: UUID | None
    scope: TemplateScope
    name: str
    body: str
    approved_name: str | None
    version: int


class TemplateUpdatedEvent(EventPayload):
    type: Literal["template.updated"] = "template.updated"
    template: TemplateResponse


class TemplateDeletedEvent(EventPayload):
    type: Literal["template.deleted"] = "template.deleted"
    template_id: UUID
