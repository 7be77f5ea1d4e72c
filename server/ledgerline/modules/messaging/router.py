from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ledgerline.core.dependencies import CurrentRuntime, PageQuery, SearchQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.messaging import cancellation, conversations, messages, outbound
from ledgerline.modules.messaging.schemas import (
    ConversationResponse,
    EditScheduledMessageRequest,
    InboxFilter,
    MarkReadRequest,
    MessageResponse,
    RetryMessageRequest,
    SendMessageRequest,
    StartConversationRequest,
    UnreadCountResponse,
)

router = APIRouter(tags=["messaging"])


@router.get("/conversations")
def list_conversations(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    page: PageQuery,
    search: SearchQuery = "",
    inbox_filter: Annotated[InboxFilter, Query(alias="filter")] = InboxFilter.ALL,
    contact_id: Annotated[UUID | None, Query(alias="contactId")] = None,
) -> Page[ConversationResponse]:
    with runtime.read() as transaction:
        return conversations.list_conversations(
            transaction,
            actor,
            page,
            search=search.strip(),
            inbox_filter=inbox_filter,
            contact_id=contact_id,
        )


@router.post("/conversations")
def start_conversation(
    runtime: CurrentRuntime, actor: CurrentActor, request: StartConversationRequest
) -> ConversationResponse:
    with runtime.begin() as transaction:
        conversation = conversations.start_conversation(transaction, actor, request)
        return ConversationResponse.model_validate(conversation)


@router.get("/conversations/unread-count")
def get_unread_conversation_count(
    runtime: CurrentRuntime, actor: CurrentActor
) -> UnreadCountResponse:
    with runtime.read() as transaction:
        unread_count = conversations.count_unread_conversations(transaction, actor)
        return UnreadCountResponse(unread_count=unread_count)


@router.get("/conversations/{conversation_id}")
def get_conversation(
    runtime: CurrentRuntime, actor: CurrentActor, conversation_id: UUID
) -> ConversationResponse:
    with runtime.read() as transaction:
        conversation = conversations.get_conversation(transaction, actor, conversation_id)
        return ConversationResponse.model_validate(conversation)


@router.post("/conversations/{conversation_id}/read")
def mark_conversation_read(
    runtime: CurrentRuntime, actor: CurrentActor, conversation_id: UUID, request: MarkReadRequest
) -> ConversationResponse:
    with runtime.begin() as transaction:
        conversation = conversations.lock_own_conversation(transaction, actor, conversation_id)
        conversations.mark_read(transaction, conversation, request.read_through)
        return ConversationResponse.model_validate(conversation)


@router.get("/conversations/{conversation_id}/messages")
def list_messages(
    runtime: CurrentRuntime, actor: CurrentActor, conversation_id: UUID, page: PageQuery
) -> Page[MessageResponse]:
    with runtime.read() as transaction:
        conversation = conversations.get_conversation(transaction, actor, conversation_id)
        return messages.list_messages(transaction, conversation, page)


@router.post("/conversations/{conversation_id}/messages")
def send_message(
    runtime: CurrentRuntime, actor: CurrentActor, conversation_id: UUID, request: SendMessageRequest
) -> MessageResponse:
    with runtime.begin() as transaction:
        message = outbound.send_message(transaction, actor, conversation_id, request)
        return messages.serialize_message(message)


@router.put("/messages/{message_id}")
def edit_scheduled_message(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    message_id: UUID,
    request: EditScheduledMessageRequest,
) -> MessageResponse:
    with runtime.begin() as transaction:
        message = outbound.edit_scheduled_message(transaction, actor, message_id, request)
        return messages.serialize_message(message)


@router.post("/messages/{message_id}/cancel")
def cancel_scheduled_message(
    runtime: CurrentRuntime, actor: CurrentActor, message_id: UUID
) -> MessageResponse:
    with runtime.begin() as transaction:
        message = cancellation.cancel_scheduled_message(transaction, actor, message_id)
        return messages.serialize_message(message)


@router.post("/messages/{message_id}/retry")
def retry_message(
    runtime: CurrentRuntime, actor: CurrentActor, message_id: UUID, request: RetryMessageRequest
) -> MessageResponse:
    with runtime.begin() as transaction:
        message = outbound.retry_message(transaction, actor, message_id, request.id)
        return messages.serialize_message(message)
