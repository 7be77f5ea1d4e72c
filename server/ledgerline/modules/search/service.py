"""Literal search in client messages and transcripts. Contacts and team chats have their own.

Each statement starts from the actor's conversations or calls, so its cost depends on the actor's
history and not on the size of the table. A full-text index would drop stop words and punctuation.
"""

from sqlalchemy import exists, func, or_, select, tuple_
from sqlalchemy.orm import load_only, raiseload

from ledgerline.core.actor import Actor
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import history
from ledgerline.modules.calls.models import Call, CallParticipant
from ledgerline.modules.messaging.models import Conversation, Message
from ledgerline.modules.messaging.schemas import ConversationResponse
from ledgerline.modules.search.schemas import MessageMatch, TranscriptMatch
from ledgerline.modules.transcripts.models import SearchableLine


def search_messages(
    transaction: Transaction, actor: Actor, page: PageRequest, search: str
) -> Page[MessageMatch]:
    id_page = fetch_page(
        transaction.session,
        select(Message)
        .join(Conversation)
        .where(
            Conversation.owner_id == actor.user_id,
            Conversation.deleted_at.is_(None),
            Message.body.contains(search, autoescape=True),
        )
        # With the body, MySQL would sort every match in a temporary table on disk.
        .options(load_only(Message.occurred_at), raiseload("*")),
        page,
        sort_columns=(Message.occurred_at, Message.id),
        descending=True,
        serialize=lambda message: message.id,
    )
    rows = transaction.session.execute(
        select(Message.id, Message.direction, Message.body, Message.occurred_at, Conversation)
        .join(Conversation)
        .where(Message.id.in_(id_page.items))
        .order_by(Message.occurred_at.desc(), Message.id.desc())
    )
    matches = [
        MessageMatch(
            id=row.id,
            conversation=ConversationResponse.model_validate(row.Conversation),
            direction=row.direction,
            body=row.body,
            occurred_at=row.occurred_at,
        )
        for row in rows
    ]
    return Page(items=matches, next_cursor=id_page.next_cursor)


def search_transcripts(
    transaction: Transaction, actor: Actor, page: PageRequest, search: str
) -> Page[TranscriptMatch]:
    is_match = SearchableLine.text.contains(search, autoescape=True)
    # The rule of `views.get_recording_status`, in SQL.
    may_play_recording = or_(Call.user_id == actor.user_id, CallParticipant.has_recorded)
    has_matching_line = exists().where(SearchableLine.call_id == Call.id, is_match)
    call_page = history.list_calls(transaction, actor, page, may_play_recording, has_matching_line)
    is_in_page = SearchableLine.call_id.in_([call.id for call in call_page.items])
    first_match_keys = (
        select(SearchableLine.call_id, func.min(SearchableLine.line_index))
        .where(is_in_page, is_match)
        .group_by(SearchableLine.call_id)
        .correlate(None)
    )
    statement = select(SearchableLine).where(
        is_in_page, tuple_(SearchableLine.call_id, SearchableLine.line_index).in_(first_match_keys)
    )
    lines_by_call_id = {line.call_id: line for line in transaction.session.scalars(statement)}
    matches = [
        TranscriptMatch(
            id=call.id,
            call=call,
            line_index=lines_by_call_id[call.id].line_index,
            text=lines_by_call_id[call.id].text,
        )
        for call in call_page.items
    ]
    return Page(items=matches, next_cursor=call_page.next_cursor)
