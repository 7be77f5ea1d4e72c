"""Chats as the API returns them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.transaction import Transaction
from ledgerline.modules.chats.models import PREVIEW_LENGTH, Chat, ChatMember
from ledgerline.modules.chats.schemas import ChatDetails, ChatResponse, LastChatMessage
from ledgerline.modules.media import service as media
from ledgerline.modules.media.models import Media

DELETED_PREVIEW = "Message deleted"


def build_preview(body: str, attachments: Sequence[Media] = ()) -> str:
    return (" ".join(body.split()) or media.describe_attachments(attachments))[:PREVIEW_LENGTH]


def list_member_ids(transaction: Transaction, chat_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Return the members of each chat, by chat id."""
    rows = transaction.session.execute(
        select(ChatMember.chat_id, ChatMember.user_id)
        .where(ChatMember.chat_id.in_(chat_ids))
        .order_by(ChatMember.user_id)
    )
    member_ids: dict[UUID, list[UUID]] = {chat_id: [] for chat_id in chat_ids}
    for chat_id, user_id in rows:
        member_ids[chat_id].append(user_id)
    return member_ids


def describe_chat(chat: Chat, member_ids: list[UUID]) -> ChatDetails:
    last_message = None
    if chat.last_author_id:
        last_message = LastChatMessage(
            author_id=chat.last_author_id, parent_id=chat.last_parent_id, preview=chat.last_preview
        )
    return ChatDetails(
        id=chat.id,
        team_id=chat.team_id,
        type=chat.type,
        name=chat.name,
        created_by_id=chat.created_by_id,
        member_ids=member_ids,
        last_sequence=chat.last_sequence,
        last_activity_at=chat.last_activity_at,
        last_message=last_message,
        version=chat.version,
    )


def serialize_chat(transaction: Transaction, chat: Chat, member: ChatMember) -> ChatResponse:
    return build_response(chat, member, list_member_ids(transaction, [chat.id])[chat.id])


def build_response(chat: Chat, member: ChatMember, member_ids: list[UUID]) -> ChatResponse:
    return ChatResponse(
        **dict(describe_chat(chat, member_ids)),
        pinned_by=[member.user_id] if member.is_pinned else [],
        read_sequence=member.read_sequence,
        unread_count=chat.last_sequence - member.read_count,
    )
