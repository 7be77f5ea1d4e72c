"""Changes to a message that was sent: edits, deletion and reactions."""

from uuid import UUID

from sqlalchemy import Select, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.chats import membership
from ledgerline.modules.chats.archiving import RecordType, archive_message
from ledgerline.modules.chats.models import Chat, ChatMember, ChatMessage
from ledgerline.modules.chats.notifying import notify_mentioned_members
from ledgerline.modules.chats.roster import Roster, find_mentions, load_roster
from ledgerline.modules.chats.schemas import (
    ChatMessageResponse,
    ChatMessageUpdatedEvent,
    Reaction,
    SetReactionRequest,
)
from ledgerline.modules.chats.views import DELETED_PREVIEW, build_preview
from ledgerline.modules.media import service as media

MEDIA_PARENT_TYPE = "team_message"


def parse_message(row: ChatMessage) -> ChatMessageResponse:
    return ChatMessageResponse.model_validate_json(row.document)


def require_content(body: str, attachment_count: int) -> None:
    if not body.strip() and attachment_count == 0:
        raise InvalidInputError("empty_message", "Write a message first.", field="body")


def select_visible_messages(actor: Actor) -> Select[ChatMessage]:
    return (
        select(ChatMessage)
        .join(ChatMember, ChatMember.chat_id == ChatMessage.chat_id)
        .where(ChatMember.user_id == actor.user_id)
    )


def get_message_row(transaction: Transaction, actor: Actor, message_id: UUID) -> ChatMessage:
    statement = select_visible_messages(actor).where(ChatMessage.id == message_id)
    row = transaction.session.scalar(statement)
    if row is None:
        raise NotFoundError("This message was not found.")
    return row


@media.register_read_check(MEDIA_PARENT_TYPE)
def can_read_attachments(transaction: Transaction, actor: Actor, message_id: UUID) -> bool:
    statement = select_visible_messages(actor).where(ChatMessage.id == message_id)
    row = transaction.session.scalar(statement)
    return row is not None and parse_message(row).deleted_at is None


def save_message(
    transaction: Transaction,
    actor: Actor,
    roster: Roster,
    row: ChatMessage,
    message: ChatMessageResponse,
) -> None:
    message.version += 1
    row.body, row.document = message.body, message.model_dump_json()
    event = ChatMessageUpdatedEvent(message=message)
    transaction.publish(actor.team_id, event, audience=roster.members.keys())


def edit_message(
    transaction: Transaction, actor: Actor, message_id: UUID, body: str
) -> ChatMessageResponse:
    chat, row, message = _lock_message(transaction, actor, message_id)
    _require_author(actor, message)
    _require_not_deleted(message)
    require_content(body, len(message.attachments))
    if body == message.body:
        return message
    roster = load_roster(transaction, chat.id)
    notified_user_ids = {mention.user_id for mention in message.mentions}
    message.body, message.mentions = body, find_mentions(body, roster)
    message.edited_at = transaction.now
    archive_message(transaction, actor, roster, message, RecordType.EDIT)
    save_message(transaction, actor, roster, row, message)
    attachments = media.list_attachments(transaction, [message.id])[message.id]
    preview = build_preview(body, attachments)
    _update_preview(transaction, chat, message, preview)
    notify_mentioned_members(transaction, roster, message, preview, notified_user_ids)
    return message


def delete_message(transaction: Transaction, actor: Actor, message_id: UUID) -> ChatMessageResponse:
    """Leave a tombstone, which keeps the message's thread reachable."""
    chat, row, message = _lock_message(transaction, actor, message_id)
    _require_author(actor, message)
    if message.deleted_at:
        return message
    roster = load_roster(transaction, chat.id)
    archive_message(transaction, actor, roster, message, RecordType.DELETION)
    message.body = ""
    message.mentions, message.attachments, message.reactions = [], [], []
    message.deleted_at = transaction.now
    save_message(transaction, actor, roster, row, message)
    _update_preview(transaction, chat, message, DELETED_PREVIEW)
    return message


def set_reaction(
    transaction: Transaction, actor: Actor, message_id: UUID, request: SetReactionRequest
) -> ChatMessageResponse:
    chat, row, message = _lock_message(transaction, actor, message_id)
    _require_not_deleted(message)
    user_ids_by_emoji = {reaction.emoji: reaction.user_ids for reaction in message.reactions}
    user_ids = user_ids_by_emoji.setdefault(request.emoji, [])
    if (actor.user_id in user_ids) == request.is_selected:
        return message
    if request.is_selected:
        user_ids.append(actor.user_id)
    else:
        user_ids.remove(actor.user_id)
    message.reactions = [
        Reaction(emoji=emoji, user_ids=ids) for emoji, ids in user_ids_by_emoji.items() if ids
    ]
    roster = load_roster(transaction, chat.id)
    action = "Reacted with" if request.is_selected else "Removed the reaction"
    note = message.model_copy(update={"body": f"{action} {request.emoji}\n\n> {message.body}"})
    archive_message(transaction, actor, roster, note, RecordType.REACTION)
    save_message(transaction, actor, roster, row, message)
    return message


def _lock_message(
    transaction: Transaction, actor: Actor, message_id: UUID
) -> tuple[Chat, ChatMessage, ChatMessageResponse]:
    row = get_message_row(transaction, actor, message_id)
    chat, _ = membership.lock_own_chat(transaction, actor, row.chat_id)
    transaction.session.refresh(row)
    return chat, row, parse_message(row)


def _require_author(actor: Actor, message: ChatMessageResponse) -> None:
    if message.author_id != actor.user_id:
        raise ForbiddenError("not_author", "You can only change your own messages.")


def _require_not_deleted(message: ChatMessageResponse) -> None:
    if message.deleted_at:
        raise ConflictError("message_deleted", "This message was deleted.")


def _update_preview(
    transaction: Transaction, chat: Chat, message: ChatMessageResponse, preview: str
) -> None:
    if message.sequence == chat.last_sequence:
        chat.last_preview = preview
        membership.publish_chat_change(transaction, chat)
