from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from ledgerline.core.dependencies import CurrentRuntime, PageQuery, RequiredSearchQuery, SearchQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import (
    BearerCredentials,
    CurrentActor,
    authenticate_request,
)
from ledgerline.modules.chats import history, membership, messages, sending, service
from ledgerline.modules.chats.schemas import (
    AddChatMembersRequest,
    ChannelResponse,
    ChatMessageResponse,
    ChatResponse,
    CreateChatRequest,
    EditChatMessageRequest,
    MarkChatReadRequest,
    PinChatRequest,
    RenameChatRequest,
    SendChatMessageRequest,
    SetReactionRequest,
)

JSON_MEDIA_TYPE = "application/json"

router = APIRouter(tags=["chats"])


# The two busiest routes authenticate in their own transaction, which saves a thread switch.
@router.get("/chats/{chat_id}/messages", response_model=Page[ChatMessageResponse])
def list_chat_messages(
    runtime: CurrentRuntime, credentials: BearerCredentials, chat_id: UUID, page: PageQuery
) -> Response:
    with runtime.read() as transaction:
        actor = authenticate_request(transaction, credentials)
        content = history.render_message_page(transaction, actor, chat_id, page)
    return Response(content, media_type=JSON_MEDIA_TYPE)


@router.post("/chats/{chat_id}/messages", response_model=ChatMessageResponse)
def send_chat_message(
    runtime: CurrentRuntime,
    credentials: BearerCredentials,
    chat_id: UUID,
    request: SendChatMessageRequest,
) -> Response:
    try:
        with runtime.begin() as transaction:
            actor = authenticate_request(transaction, credentials)
            message = sending.send_message(transaction, actor, chat_id, request)
    except sending.DuplicateMessageError:
        with runtime.begin() as transaction:
            message = sending.get_repeated_message(transaction, actor, chat_id, request)
    # FastAPI would validate a returned model again, in another thread.
    return Response(message.model_dump_json(), media_type=JSON_MEDIA_TYPE)


@router.get("/chats")
def list_chats(runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery) -> Page[ChatResponse]:
    with runtime.read() as transaction:
        return service.list_chats(transaction, actor, page)


@router.post("/chats")
def create_chat(
    runtime: CurrentRuntime, actor: CurrentActor, request: CreateChatRequest
) -> ChatResponse:
    with runtime.begin() as transaction:
        return service.create_chat(transaction, actor, request)


@router.patch("/chats/{chat_id}")
def rename_chat(
    runtime: CurrentRuntime, actor: CurrentActor, chat_id: UUID, request: RenameChatRequest
) -> ChatResponse:
    with runtime.begin() as transaction:
        return service.rename_chat(transaction, actor, chat_id, request.name)


@router.put("/chats/{chat_id}/pin")
def pin_chat(
    runtime: CurrentRuntime, actor: CurrentActor, chat_id: UUID, request: PinChatRequest
) -> ChatResponse:
    with runtime.begin() as transaction:
        return membership.set_pinned(transaction, actor, chat_id, is_pinned=request.is_pinned)


@router.post("/chats/{chat_id}/read")
def mark_chat_read(
    runtime: CurrentRuntime, actor: CurrentActor, chat_id: UUID, request: MarkChatReadRequest
) -> ChatResponse:
    with runtime.begin() as transaction:
        return membership.mark_read(transaction, actor, chat_id, request.sequence)


@router.post("/chats/{chat_id}/members")
def add_chat_members(
    runtime: CurrentRuntime, actor: CurrentActor, chat_id: UUID, request: AddChatMembersRequest
) -> ChatResponse:
    with runtime.begin() as transaction:
        return membership.add_members(transaction, actor, chat_id, request.member_ids)


@router.delete("/chats/{chat_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_chat_member(
    runtime: CurrentRuntime, actor: CurrentActor, chat_id: UUID, user_id: UUID
) -> None:
    """With the caller's own id, this leaves the chat."""
    with runtime.begin() as transaction:
        membership.remove_member(transaction, actor, chat_id, user_id)


@router.get("/channels")
def list_channels(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery, search: SearchQuery = ""
) -> Page[ChannelResponse]:
    with runtime.read() as transaction:
        return service.list_channels(transaction, actor, page, search.strip().removeprefix("#"))


@router.post("/channels/{channel_id}/join")
def join_channel(runtime: CurrentRuntime, actor: CurrentActor, channel_id: UUID) -> ChatResponse:
    with runtime.begin() as transaction:
        return membership.join_channel(transaction, actor, channel_id)


@router.get("/chat-messages")
def search_chat_messages(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    page: PageQuery,
    search: RequiredSearchQuery,
) -> Page[ChatMessageResponse]:
    with runtime.read() as transaction:
        return history.search_messages(transaction, actor, page, search)


@router.get("/chat-messages/{chat_message_id}")
def get_chat_message(
    runtime: CurrentRuntime, actor: CurrentActor, chat_message_id: UUID
) -> ChatMessageResponse:
    with runtime.read() as transaction:
        return messages.parse_message(messages.get_message_row(transaction, actor, chat_message_id))


@router.get("/chat-messages/{chat_message_id}/replies", response_model=Page[ChatMessageResponse])
def list_chat_replies(
    runtime: CurrentRuntime, actor: CurrentActor, chat_message_id: UUID, page: PageQuery
) -> Response:
    with runtime.read() as transaction:
        content = history.render_reply_page(transaction, actor, chat_message_id, page)
    return Response(content, media_type=JSON_MEDIA_TYPE)


@router.patch("/chat-messages/{chat_message_id}")
def edit_chat_message(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    chat_message_id: UUID,
    request: EditChatMessageRequest,
) -> ChatMessageResponse:
    with runtime.begin() as transaction:
        return messages.edit_message(transaction, actor, chat_message_id, request.body)


@router.delete("/chat-messages/{chat_message_id}")
def delete_chat_message(
    runtime: CurrentRuntime, actor: CurrentActor, chat_message_id: UUID
) -> ChatMessageResponse:
    with runtime.begin() as transaction:
        return messages.delete_message(transaction, actor, chat_message_id)


@router.put("/chat-messages/{chat_message_id}/reaction")
def set_chat_reaction(
    runtime: CurrentRuntime, actor: CurrentActor, chat_message_id: UUID, request: SetReactionRequest
) -> ChatMessageResponse:
    with runtime.begin() as transaction:
        return messages.set_reaction(transaction, actor, chat_message_id, request)
