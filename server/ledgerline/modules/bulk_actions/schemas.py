from enum import StrEnum
from uuid import UUID

from pydantic import Field

from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel, Instant
from ledgerline.modules.messaging.schemas import ConversationResponse
from ledgerline.modules.templates.rendering import TemplateVariable

MAX_RECIPIENT_COUNT = 25
MAX_SELECTION_SIZE = 100


class SetReadStateRequest(ApiModel):
    conversation_ids: list[UUID] = Field(min_length=1, max_length=MAX_SELECTION_SIZE)
    is_unread: bool


class ReadStateResponse(ApiModel):
    conversations: list[ConversationResponse]


class BulkSkipReason(StrEnum):
    NOT_A_CONTACT = "not_a_contact"
    BLOCKED = "blocked"
    OPTED_OUT = "opted_out"
    MISSING_VARIABLE = "missing_variable"
    TOO_LONG = "too_long"


class BulkPreviewRequest(ApiModel):
    template_id: UUID
    phones: list[TypedPhoneNumber] = Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)


class BulkSendRequest(BulkPreviewRequest):
    id: UUID
    # The version that the preview showed. Any other is refused.
    template_version: int
    scheduled_for: Instant | None = None
    cancels_on_reply: bool = False


class BulkText(ApiModel):
    phone: str
    name: str | None
    body: str


class BulkSkip(ApiModel):
    phone: str
    name: str | None
    reason: BulkSkipReason
    missing_variables: list[TemplateVariable] = Field(default_factory=list)


class BulkSendResponse(ApiModel):
    template_version: int
    texts: list[BulkText]
    skips: list[BulkSkip]
