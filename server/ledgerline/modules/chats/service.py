"""Creating, renaming and listing chats."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import contains_eager

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.chats import membership
from ledgerline.modules.chats.models import Chat, ChatMember, ChatType
from ledgerline.modules.chats.schemas import ChannelResponse, ChatResponse, CreateChatRequest
from ledgerline.modules.chats.views import build_response, list_member_ids, serialize_chat


def list_chats(transaction: Transaction, actor: Actor, page: PageRequest) -> Page[ChatResponse]:
    """List by id, which never changes, so that activity during paging skips and repeats none."""
    members = fetch_page(
        transaction.session,
        select(ChatMember)
        .join(ChatMember.chat)
        .options(contains_eager(ChatMember.chat))
        .where(ChatMember.user_id == actor.user_id),
        page,
        sort_columns=(ChatMember.chat_id,),
        descending=False,
        serialize=lambda member: member,
    )
    member_ids = list_member_ids(transaction, [member.chat_id for member in members.items])
    items = [build_response(each.chat, each, member_ids[each.chat_id]) for each in members.items]
    return Page(items=items, next_cursor=members.next_cursor)


def list_channels(
    transaction: Transaction, actor: Actor, page: PageRequest, search: str
) -> Page[ChannelResponse]:
    return fetch_page(
        transaction.session,
        select(Chat).where(
            Chat.team_id == actor.team_id,
            Chat.type == ChatType.CHANNEL,
            Chat.name.contains(search, autoescape=True),
        ),
        page,
        sort_columns=(Chat.unique_key,),
        descending=False,
        serialize=ChannelResponse.model_validate,
    )


def create_chat(transaction: Transaction, actor: Actor, request: CreateChatRequest) -> ChatResponse:
    """For a DM that already exists, return that one."""
    member_ids = {actor.user_id, *request.member_ids}
    is_repeat = is_repeated_write(transaction, request.id, actor.user_id, request)
    if request.type is ChatType.DM:
        chat = _lock_or_insert_direct_chat(transaction, actor, request.id, member_ids)
    elif is_repeat:
        return serialize_chat(
            transaction, *membership.lock_own_chat(transaction, actor, request.id)
        )
    else:
        if request.type is ChatType.GROUP and len(member_ids) < 2:
            raise InvalidInputError("no_members", "Add at least one teammate.", field="memberIds")
        chat = Chat(
            id=request.id,
            team_id=actor.team_id,
            type=request.type,
            created_by_id=actor.user_id,
            last_activity_at=transaction.now,
        )
        _save_name(transaction, chat, request.name or "")
    membership.insert_members(transaction, chat, member_ids)
    return serialize_chat(transaction, chat, membership.get_member(transaction, actor, chat.id))


def rename_chat(transaction: Transaction, actor: Actor, chat_id: UUID, name: str) -> ChatResponse:
    chat, member = membership.lock_own_chat(transaction, actor, chat_id)
    membership.require_group_or_channel(chat)
    _save_name(transaction, chat, name)
    membership.publish_chat_change(transaction, chat)
    return serialize_chat(transaction, chat, member)


def _lock_or_insert_direct_chat(
    transaction: Transaction, actor: Actor, chat_id: UUID, member_ids: set[UUID]
) -> Chat:
    if len(member_ids) != 2:
        raise InvalidInputError("not_one_teammate", "Choose one teammate.", field="memberIds")
    identity = {
        "team_id": actor.team_id,
        "type": ChatType.DM,
        "unique_key": " ".join(sorted(user_id.hex for user_id in member_ids)),
    }
    # Unlike INSERT IGNORE, this locks an existing row exclusively, so two callers cannot deadlock.
    transaction.session.execute(
        insert(Chat)
        .values(id=chat_id, last_activity_at=transaction.now, **identity)
        .on_duplicate_key_update(version=Chat.version)
    )
    return transaction.session.scalars(select(Chat).filter_by(**identity)).one()


def _save_name(transaction: Transaction, chat: Chat, name: str) -> None:
    is_channel = chat.type is ChatType.CHANNEL
    chat.name = " ".join((name.removeprefix("#") if is_channel else name).split())
    if not chat.name:
        raise InvalidInputError("name_required", "Enter a name.", field="name")
    chat.unique_key = chat.name if is_channel else None
    try:
        transaction.insert(chat)
    except IntegrityError as error:
        raise ConflictError(
            "name_taken", "A channel with this name already exists.", field="name"
        ) from error
