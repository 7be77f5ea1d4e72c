"""Chats as the API returns them."""

from collections.abc import Sequence
from uuid import UUID

from ledgerline.modules.chats.models import PREVIEW_LENGTH, Chat, ChatMember, ChatType
from ledgerline.modules.chats.schemas import ChatResponse, ChatSummary, LastChatMessage
from ledgerline.modules.media import service as media
from ledgerline.modules.media.models import Media

DELETED_PREVIEW = "Message deleted"


def build_preview(body: str, attachments: Sequence[Media] = ()) -> str:
    return (" ".join(body.split()) or media.describe_attachments(attachments))[:PREVIEW_LENGTH]


def _list_direct_member_ids(chat: Chat) -> list[UUID]:
    if chat.type is not ChatType.DM or chat.unique_key is None:
        return []
    return [UUID(user_id) for user_id in chat.unique_key.split()]


def summarize_chat(chat: Chat) -> ChatSummary:
    last_message = None
    if chat.last_author_id:
        last_message = LastChatMessage(
            author_id=chat.last_author_id, parent_id=chat.last_parent_id, preview=chat.last_preview
        )
    return ChatSummary(
        id=chat.id,
        type=chat.type,
        name=chat.name,
        direct_member_ids=_list_direct_member_ids(chat),
        member_count=chat.member_count,
        last_sequence=chat.last_sequence,
        last_activity_at=chat.last_activity_at,
        last_message=last_message,
        version=chat.version,
    )


def serialize_chat(chat: Chat, member: ChatMember) -> ChatResponse:
    return ChatResponse(
        **dict(summarize_chat(chat)),
        is_pinned=member.is_pinned,
        read_sequence=member.read_sequence,
        unread_count=chat.last_sequence - member.read_count,
    )
