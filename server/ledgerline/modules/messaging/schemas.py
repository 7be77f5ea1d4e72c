from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ledgerline.core.events import EventPayload
from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel, Instant
from ledgerline.modules.contacts.schemas import ContactResponse
from ledgerline.modules.media.schemas import MediaIds, MediaResponse
from ledgerline.modules.messaging.models import (
    Channel,
    MessageDirection,
    MessageKind,
    MessageStatus,
    StatusReason,
)
from ledgerline.modules.templates.rendering import MAX_BODY_LENGTH

MAX_GROUP_SIZE = 10

MessageBody = Annotated[str, Field(max_length=MAX_BODY_LENGTH)]


class InboxFilter(StrEnum):
    ALL = "all"
    UNREAD = "unread"
    SCHEDULED = "scheduled"
    OPTED_OUT = "opted_out"


class StartConversationRequest(ApiModel):
    id: UUID
    channel: Channel = Channel.SMS
    phones: list[TypedPhoneNumber] = Field(min_length=1, max_length=MAX_GROUP_SIZE)


class MarkReadRequest(ApiModel):
    # `occurredAt` of the newest message that the user saw; later ones stay unread.
    read_through: Instant


class ConversationResponse(ApiModel):
    id: UUID
    team_id: UUID
    owner_id: UUID
    channel: Channel
    participant_contact_ids: list[UUID]
    contacts: list[ContactResponse]
    last_message_at: datetime | None
    last_message_preview: str
    last_message_direction: MessageDirection | None
    # Not null while the last message is failed or canceled.
    last_message_status_reason: StatusReason | None
    last_inbound_at: datetime | None
    next_scheduled_for: datetime | None
    unread_count: int
    deleted_at: datetime | None
    version: int


class UnreadCountResponse(ApiModel):
    unread_count: int


class SendMessageRequest(ApiModel):
    id: UUID
    body: MessageBody
    media_ids: MediaIds = Field(default_factory=list)
    template_id: UUID | None = None
    scheduled_for: Instant | None = None
    cancels_on_reply: bool = False
    # The conversation's `lastInboundAt` when the message was written. With it, `cancelsOnReply`
    # also covers a reply that arrived while the phone was offline.
    last_inbound_at: Instant | None = None


class EditScheduledMessageRequest(ApiModel):
    body: MessageBody
    scheduled_for: Instant
    cancels_on_reply: bool = False


class RetryMessageRequest(ApiModel):
    id: UUID


class RecipientDelivery(ApiModel):
    contact_id: UUID
    status: MessageStatus
    status_reason: StatusReason | None


class MessageResponse(ApiModel):
    id: UUID
    conversation_id: UUID
    direction: MessageDirection
    sender_contact_id: UUID | None
    body: str
    attachments: list[MediaResponse]
    # The attachments' paths in this API.
    media_urls: list[str]
    kind: MessageKind
    status: MessageStatus
    status_reason: StatusReason | None
    deliveries: list[RecipientDelivery] = Field(default_factory=list)
    template_id: UUID | None
    occurred_at: datetime
    scheduled_for: datetime | None
    cancels_on_reply: bool
    sent_at: datetime | None
    archived_at: datetime | None
    version: int


class ConversationUpdatedEvent(EventPayload):
    type: Literal["conversation.updated"] = "conversation.updated"
    conversation: ConversationResponse


class MessageNewEvent(EventPayload):
    type: Literal["message.new"] = "message.new"
    message: MessageResponse


class MessageStatusEvent(EventPayload):
    type: Literal["message.status"] = "message.status"
    message: MessageResponse
