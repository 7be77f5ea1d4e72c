"""Who is in a chat, and each member's pin and read position."""

from collections.abc import Collection, Set
from uuid import UUID

from sqlalchemy import func, or_, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import User
from ledgerline.modules.chats.models import (
    NO_ROOT_SEQUENCE,
    Chat,
    ChatMember,
    ChatMessage,
    ChatType,
)
from ledgerline.modules.chats.schemas import (
    ChatMembershipEvent,
    ChatReadEvent,
    ChatReadState,
    ChatRemovedEvent,
    ChatResponse,
    ChatUpdatedEvent,
)
from ledgerline.modules.chats.views import describe_chat, list_member_ids, serialize_chat


class ChatNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("You’re not in this chat.")


def get_member(transaction: Transaction, actor: Actor, chat_id: UUID) -> ChatMember:
    member = transaction.session.get(ChatMember, (chat_id, actor.user_id), populate_existing=True)
    if member is None:
        raise ChatNotFoundError
    return member


def lock_team_chat(transaction: Transaction, actor: Actor, chat_id: UUID) -> Chat:
    chat = transaction.session.get(Chat, chat_id, with_for_update=True, populate_existing=True)
    if chat is None or chat.team_id != actor.team_id:
        raise ChatNotFoundError
    return chat


def lock_own_chat(transaction: Transaction, actor: Actor, chat_id: UUID) -> tuple[Chat, ChatMember]:
    return lock_team_chat(transaction, actor, chat_id), get_member(transaction, actor, chat_id)


def publish_chat_change(
    transaction: Transaction, chat: Chat, new_member_ids: Set[UUID] = frozenset()
) -> None:
    """Tell every member but `new_member_ids`, whose apps do not have the chat yet."""
    chat.version += 1
    member_ids = list_member_ids(transaction, [chat.id])[chat.id]
    event = ChatUpdatedEvent(chat=describe_chat(chat, member_ids))
    transaction.publish(chat.team_id, event, audience=set(member_ids) - new_member_ids)


def require_group_or_channel(chat: Chat) -> None:
    if chat.type is ChatType.DM:
        raise ConflictError("direct_message", "A direct message can’t be changed. Start a group.")


def require_active_teammates(
    transaction: Transaction, team_id: UUID, user_ids: Collection[UUID]
) -> None:
    teammate_count = transaction.session.scalar(
        select(func.count()).where(
            User.id.in_(user_ids), User.team_id == team_id, User.deactivated_at.is_(None)
        )
    )
    if teammate_count != len(user_ids):
        raise InvalidInputError(
            "unknown_teammate", "Choose people who are on your team.", field="memberIds"
        )


def insert_members(transaction: Transaction, chat: Chat, user_ids: Collection[UUID]) -> None:
    """Add the users who are not members yet. They can read earlier messages, none as unread."""
    new_member_ids = set(user_ids).difference(list_member_ids(transaction, [chat.id])[chat.id])
    if not new_member_ids:
        return
    require_active_teammates(transaction, chat.team_id, new_member_ids)
    new_members = [
        ChatMember(
            chat_id=chat.id,
            user_id=user_id,
            is_pinned=False,
            read_sequence=chat.last_sequence,
            read_count=chat.last_sequence,
        )
        for user_id in new_member_ids
    ]
    transaction.session.add_all(new_members)
    chat.member_count += len(new_members)
    publish_chat_change(transaction, chat, new_member_ids)
    event = ChatMembershipEvent(chat=serialize_chat(transaction, chat, new_members[0]))
    transaction.publish(chat.team_id, event, audience=new_member_ids)


def add_members(
    transaction: Transaction, actor: Actor, chat_id: UUID, user_ids: Collection[UUID]
) -> ChatResponse:
    chat, member = lock_own_chat(transaction, actor, chat_id)
    require_group_or_channel(chat)
    insert_members(transaction, chat, user_ids)
    return serialize_chat(transaction, chat, member)


def join_channel(transaction: Transaction, actor: Actor, chat_id: UUID) -> ChatResponse:
    chat = lock_team_chat(transaction, actor, chat_id)
    if chat.type is not ChatType.CHANNEL:
        raise ChatNotFoundError
    insert_members(transaction, chat, [actor.user_id])
    return serialize_chat(transaction, chat, get_member(transaction, actor, chat_id))


def remove_member(transaction: Transaction, actor: Actor, chat_id: UUID, user_id: UUID) -> None:
    chat, _ = lock_own_chat(transaction, actor, chat_id)
    require_group_or_channel(chat)
    if actor.user_id not in (user_id, chat.created_by_id) and not actor.is_admin:
        message = f"Only an admin or this {chat.type}’s creator can remove someone."
        raise ForbiddenError("not_creator", message)
    member = transaction.session.get(ChatMember, (chat_id, user_id))
    if member is None:
        return
    transaction.session.delete(member)
    chat.member_count -= 1
    publish_chat_change(transaction, chat)
    event = ChatRemovedEvent(chat_id=chat_id, version=chat.version)
    transaction.publish(chat.team_id, event, audience=[user_id])


def set_pinned(
    transaction: Transaction, actor: Actor, chat_id: UUID, *, is_pinned: bool
) -> ChatResponse:
    chat, member = lock_own_chat(transaction, actor, chat_id)
    member.is_pinned = is_pinned
    chat.version += 1
    response = serialize_chat(transaction, chat, member)
    transaction.publish(chat.team_id, ChatMembershipEvent(chat=response), audience=[member.user_id])
    return response


def mark_read(transaction: Transaction, actor: Actor, chat_id: UUID, sequence: int) -> ChatResponse:
    chat, member = lock_own_chat(transaction, actor, chat_id)
    sequence = min(sequence, chat.last_sequence)
    if sequence <= member.read_sequence:
        return serialize_chat(transaction, chat, member)
    if sequence == chat.last_sequence:
        member.read_count = sequence
    else:
        member.read_count += _count_newly_read_messages(transaction, member, sequence)
    member.read_sequence = sequence
    chat.version += 1
    response = serialize_chat(transaction, chat, member)
    event = ChatReadEvent(chat=ChatReadState.model_validate(response))
    transaction.publish(chat.team_id, event, audience=[member.user_id])
    return response


def _count_newly_read_messages(transaction: Transaction, member: ChatMember, sequence: int) -> int:
    """The member's own messages were counted as read when they were sent."""
    is_in_range = ChatMessage.sequence.between(member.read_sequence + 1, sequence)
    return transaction.session.scalars(
        select(func.count()).where(
            ChatMessage.chat_id == member.chat_id,
            # Two ranges of the primary key: the new part of the timeline, and the earlier threads.
            or_(
                (ChatMessage.root_sequence == NO_ROOT_SEQUENCE) & is_in_range,
                ChatMessage.root_sequence.between(1, sequence) & is_in_range,
            ),
            ChatMessage.author_id != member.user_id,
        )
    ).one()
