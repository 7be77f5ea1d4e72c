"""Sending a team message. This path is benchmarked, so its statements are few and prebuilt."""

import hashlib
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.exc import IntegrityError

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.chats import archiving, messages, notifying
from ledgerline.modules.chats.membership import ChatNotFoundError
from ledgerline.modules.chats.models import (
    NO_ROOT_SEQUENCE,
    Chat,
    ChatMember,
    ChatMessage,
    ChatType,
)
from ledgerline.modules.chats.roster import Roster, find_mentions, load_roster
from ledgerline.modules.chats.schemas import (
    ChatMessageEvent,
    ChatMessageResponse,
    ChatSummary,
    LastChatMessage,
    SendChatMessageRequest,
)
from ledgerline.modules.chats.views import build_preview
from ledgerline.modules.media import service as media
from ledgerline.modules.media.models import Media
from ledgerline.modules.media.schemas import MediaResponse

# Checks membership, locks the chat and allocates the message's sequence in one round trip.
_ADVANCE_CHAT = (
    update(Chat)
    .where(
        Chat.id == bindparam("target_id"),
        ChatMember.chat_id == Chat.id,
        ChatMember.user_id == bindparam("author_id"),
    )
    .values(
        {
            Chat.last_sequence: Chat.last_sequence + 1,
            Chat.version: Chat.version + 1,
            Chat.last_activity_at: bindparam("now"),
            Chat.last_author_id: bindparam("author_id"),
            Chat.last_parent_id: bindparam("parent_id"),
            Chat.last_preview: bindparam("preview"),
            ChatMember.read_count: ChatMember.read_count + 1,
        }
    )
)
_INSERT_MESSAGE = insert(ChatMessage)


class DuplicateMessageError(Exception):
    """The request's id is already stored. Roll back, then call `get_repeated_message`."""


def send_message(
    transaction: Transaction, actor: Actor, chat_id: UUID, request: SendChatMessageRequest
) -> ChatMessageResponse:
    messages.require_content(request.body, len(request.media_ids))
    last_message = LastChatMessage(
        author_id=actor.user_id, parent_id=request.parent_id, preview=build_preview(request.body)
    )
    roster = _advance_chat(transaction, chat_id, last_message)
    attachments: list[Media] = []
    if request.media_ids:
        attachments = _attach_files(transaction, actor, request)
        last_message.preview = build_preview(request.body, attachments)
        transaction.session.get_one(Chat, chat_id).last_preview = last_message.preview
    message = ChatMessageResponse(
        id=request.id,
        chat_id=chat_id,
        author_id=actor.user_id,
        parent_id=request.parent_id,
        sequence=roster.last_sequence,
        body=request.body,
        mentions=find_mentions(request.body, roster),
        attachments=[MediaResponse.model_validate(attachment) for attachment in attachments],
        created_at=transaction.now,
    )
    root_sequence = NO_ROOT_SEQUENCE
    if request.parent_id:
        root_sequence = _add_reply_to_root(transaction, actor, roster, message)
    _insert_message(transaction, message, root_sequence, _hash_request(actor, chat_id, request))
    if roster.chat_type is ChatType.DM and len(roster.members) < 2:
        raise ConflictError("teammate_deactivated", "This teammate is no longer on your team.")
    archiving.archive_message(
        transaction, actor, roster, message, archiving.RecordType.MESSAGE, attachments
    )
    notifying.notify_recipients(transaction, roster, message, last_message.preview)
    event = ChatMessageEvent(chat=_summarize_chat(roster, message, last_message), message=message)
    transaction.publish(actor.team_id, event, audience=roster.members.keys())
    return message


def get_repeated_message(
    transaction: Transaction, actor: Actor, chat_id: UUID, request: SendChatMessageRequest
) -> ChatMessageResponse:
    row = transaction.session.scalars(select(ChatMessage).filter_by(id=request.id)).one()
    if row.request_hash != _hash_request(actor, chat_id, request):
        raise ConflictError("id_reused", "This was already sent with different content.")
    return messages.parse_message(row)


def _advance_chat(transaction: Transaction, chat_id: UUID, last_message: LastChatMessage) -> Roster:
    parameters = {"target_id": chat_id, "now": transaction.now, **dict(last_message)}
    if transaction.connection.execute(_ADVANCE_CHAT, parameters).rowcount == 0:
        raise ChatNotFoundError
    return load_roster(transaction, chat_id)


def _attach_files(
    transaction: Transaction, actor: Actor, request: SendChatMessageRequest
) -> list[Media]:
    # The files of a repeated request are attached already, which `attach_media` refuses.
    if transaction.session.scalar(select(ChatMessage.id).filter_by(id=request.id)):
        raise DuplicateMessageError
    return media.attach_media(
        transaction,
        request.media_ids,
        uploader_id=actor.user_id,
        parent_type=messages.MEDIA_PARENT_TYPE,
        parent_id=request.id,
    )


def _add_reply_to_root(
    transaction: Transaction, actor: Actor, roster: Roster, reply: ChatMessageResponse
) -> int:
    """Return the root's sequence."""
    row = transaction.session.scalar(
        select(ChatMessage).filter_by(
            id=reply.parent_id, chat_id=reply.chat_id, root_sequence=NO_ROOT_SEQUENCE
        )
    )
    if row is None:
        raise InvalidInputError("invalid_parent", "This thread was not found.", field="parentId")
    root = messages.parse_message(row)
    root.reply_count += 1
    root.last_reply_sequence = reply.sequence
    messages.save_message(transaction, actor, roster, row, root)
    return row.sequence


def _insert_message(
    transaction: Transaction, message: ChatMessageResponse, root_sequence: int, request_hash: str
) -> None:
    values = {
        "chat_id": message.chat_id,
        "root_sequence": root_sequence,
        "sequence": message.sequence,
        "id": message.id,
        "author_id": message.author_id,
        "created_at": message.created_at,
        "request_hash": request_hash,
        "body": message.body,
        "document": message.model_dump_json(),
    }
    try:
        transaction.connection.execute(_INSERT_MESSAGE, values)
    except IntegrityError as error:
        raise DuplicateMessageError from error


def _summarize_chat(
    roster: Roster, message: ChatMessageResponse, last_message: LastChatMessage
) -> ChatSummary:
    return ChatSummary(
        id=message.chat_id,
        last_sequence=message.sequence,
        last_activity_at=message.created_at,
        last_message=last_message,
        version=roster.version,
    )


def _hash_request(actor: Actor, chat_id: UUID, request: SendChatMessageRequest) -> str:
    return hashlib.sha256(to_json((actor.user_id, chat_id, request))).hexdigest()
