from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.chats.models import ChatType
from ledgerline.modules.media.schemas import MediaIds, MediaResponse

MAX_BODY_LENGTH = 4000
MAX_ADDED_MEMBER_COUNT = 1000

ChatName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
ChatMessageBody = Annotated[str, Field(max_length=MAX_BODY_LENGTH, examples=["Hello"])]
MemberIds = Annotated[list[UUID], Field(max_length=MAX_ADDED_MEMBER_COUNT)]
ReactionEmoji = Literal["👍", "❤️", "😂", "🎉", "👀", "✅"]


class CreateChatRequest(ApiModel):
    id: UUID
    type: ChatType
    # Required for a group or channel.
    name: ChatName | None = None
    # The creator is always a member.
    member_ids: MemberIds = Field(default_factory=list)


class RenameChatRequest(ApiModel):
    name: ChatName


class AddChatMembersRequest(ApiModel):
    member_ids: MemberIds


class PinChatRequest(ApiModel):
    is_pinned: bool


class MarkChatReadRequest(ApiModel):
    # The newest message that the user saw; later ones stay unread.
    sequence: int = Field(ge=0)


class LastChatMessage(ApiModel):
    author_id: UUID
    parent_id: UUID | None
    preview: str


class ChatSummary(ApiModel):
    """What is the same for every member of a chat."""

    id: UUID
    type: ChatType
    name: str | None
    # The two members of a DM. Empty for a group or channel, whose members are a separate list.
    direct_member_ids: list[UUID]
    member_count: int
    last_sequence: int
    last_activity_at: datetime
    last_message: LastChatMessage | None
    version: int


class ChatResponse(ChatSummary):
    """A chat as one member sees it."""

    is_pinned: bool
    read_sequence: int
    unread_count: int


class ChatMembersResponse(ApiModel):
    member_ids: list[UUID]


class ChannelResponse(ApiModel):
    id: UUID
    name: str
    member_count: int


class SendChatMessageRequest(ApiModel):
    id: UUID
    body: ChatMessageBody
    parent_id: UUID | None = None
    media_ids: MediaIds = Field(default_factory=list)


class EditChatMessageRequest(ApiModel):
    body: ChatMessageBody


class SetReactionRequest(ApiModel):
    emoji: ReactionEmoji
    is_selected: bool


class Mention(ApiModel):
    user_id: UUID
    # As written in the body, with its "@".
    text: str


class Reaction(ApiModel):
    emoji: ReactionEmoji
    user_ids: list[UUID]


class ChatMessageResponse(ApiModel):
    """Stored as `chat_messages.document`, so changing a field needs a data migration."""

    id: UUID
    chat_id: UUID
    author_id: UUID
    parent_id: UUID | None
    sequence: int
    body: str
    mentions: list[Mention]
    attachments: list[MediaResponse]
    created_at: datetime
    reactions: list[Reaction] = Field(default_factory=list)
    reply_count: int = 0
    last_reply_sequence: int = 0
    edited_at: datetime | None = None
    deleted_at: datetime | None = None
    version: int = 1


class ChatMessageEvent(EventPayload):
    """One event for all members. Each client adds to its own unread count, once per version."""

    type: Literal["chat.message"] = "chat.message"
    chat: ChatSummary
    message: ChatMessageResponse


class ChatMessageUpdatedEvent(EventPayload):
    type: Literal["chat.message_updated"] = "chat.message_updated"
    message: ChatMessageResponse


class ChatUpdatedEvent(EventPayload):
    type: Literal["chat.updated"] = "chat.updated"
    chat: ChatSummary


class ChatMembershipEvent(EventPayload):
    """Sent to a user who joined, pinned or read the chat."""

    type: Literal["chat.membership"] = "chat.membership"
    chat: ChatResponse


class ChatRemovedEvent(EventPayload):
    """Sent to a user who is no longer a member."""

    type: Literal["chat.removed"] = "chat.removed"
    chat_id: UUID
    version: int
