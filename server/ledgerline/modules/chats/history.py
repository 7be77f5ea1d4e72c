"""Reading messages. A page of a timeline is benchmarked: one statement, and no row is parsed."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import bindparam, exists, select

from ledgerline.core.actor import Actor
from ledgerline.core.pagination import InvalidCursorError, Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.chats import membership, messages
from ledgerline.modules.chats.models import NO_ROOT_SEQUENCE, ChatMember, ChatMessage
from ledgerline.modules.chats.schemas import ChatMessageResponse

MAX_SEQUENCE = 2**31 - 1

_CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=1, le=MAX_SEQUENCE)])
_SELECT_PAGE = (
    select(ChatMessage.sequence, ChatMessage.document)
    .where(
        ChatMessage.chat_id == bindparam("chat_id"),
        ChatMessage.root_sequence == bindparam("root_sequence"),
        ChatMessage.sequence < bindparam("before_sequence"),
        exists().where(
            ChatMember.chat_id == bindparam("chat_id"), ChatMember.user_id == bindparam("user_id")
        ),
    )
    .order_by(ChatMessage.sequence.desc())
    .limit(bindparam("row_count"))
)


def render_message_page(
    transaction: Transaction,
    actor: Actor,
    chat_id: UUID,
    page: PageRequest,
    root_sequence: int = NO_ROOT_SEQUENCE,
) -> str:
    """Return Page[ChatMessageResponse] as JSON, newest first."""
    parameters = {
        "chat_id": chat_id,
        "user_id": actor.user_id,
        "root_sequence": root_sequence,
        "before_sequence": _decode_cursor(page.cursor),
        "row_count": page.limit + 1,
    }
    rows = transaction.connection.execute(_SELECT_PAGE, parameters).all()
    if not rows:
        # Raises for a non-member, for whom the statement also returns no row.
        membership.get_member(transaction, actor, chat_id)
    documents = ",".join(document for _, document in rows[: page.limit])
    next_cursor = f'"{rows[page.limit - 1].sequence}"' if len(rows) > page.limit else "null"
    return f'{{"items":[{documents}],"nextCursor":{next_cursor}}}'


def render_reply_page(
    transaction: Transaction, actor: Actor, message_id: UUID, page: PageRequest
) -> str:
    root = messages.get_message_row(transaction, actor, message_id)
    return render_message_page(transaction, actor, root.chat_id, page, root.sequence)


def search_messages(
    transaction: Transaction, actor: Actor, page: PageRequest, search: str
) -> Page[ChatMessageResponse]:
    return fetch_page(
        transaction.session,
        messages.select_visible_messages(actor).where(
            ChatMessage.body.contains(search, autoescape=True)
        ),
        page,
        sort_columns=(ChatMessage.created_at, ChatMessage.id),
        descending=True,
        serialize=messages.parse_message,
    )


def _decode_cursor(cursor: str | None) -> int:
    try:
        return _CURSOR_ADAPTER.validate_python(cursor or MAX_SEQUENCE)
    except ValidationError as error:
        raise InvalidCursorError from error
