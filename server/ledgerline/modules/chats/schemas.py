from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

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
    """What a message changes in its chat. Its size does not depend on the member count."""

    id: UUID
    last_sequence: int
    last_activity_at: datetime
    last_message: LastChatMessage | None
    version: int


class ChatDetails(ChatSummary):
    """What is the same for every member of a chat."""

    team_id: UUID
    type: ChatType
    name: str | None
    created_by_id: UUID | None
    member_ids: list[UUID]


class ChatResponse(ChatDetails):
    """A chat as one member sees it."""

    pinned_by: list[UUID] = Field(description="A pin is private, so this has only the reader's id.")
    read_sequence: int
    unread_count: int


class ChatReadState(ChatSummary):
    """What reading changes for one member. Its size does not depend on the member count."""

    read_sequence: int
    unread_count: int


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

    @computed_field  # type: ignore[prop-decorator]
    @property
    def media_urls(self) -> list[str]:
        """The attachments' paths in this API."""
        return [f"/media/{attachment.id}" for attachment in self.attachments]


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
    chat: ChatDetails


class ChatMembershipEvent(EventPayload):
    """Sent to a user who joined or pinned the chat."""

    type: Literal["chat.membership"] = "chat.membership"
    chat: ChatResponse


class ChatReadEvent(EventPayload):
    """Sent to a user who read the chat. Every member can cause one for each message."""

    type: Literal["chat.read"] = "chat.read"
    chat: ChatReadState


class ChatRemovedEvent(EventPayload):
    """Sent to a user who is no longer a member."""

    type: Literal["chat.removed"] = "chat.removed"
    chat_id: UUID
    version: int
