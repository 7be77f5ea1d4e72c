"""The firm's term list, and the flagging of client messages that match it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.mysql import insert

from ledgerline.core.actor import Actor
from ledgerline.core.errors import InvalidInputError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.audit import service as audit
from ledgerline.modules.flagging.matching import find_terms, normalize_text
from ledgerline.modules.flagging.models import FlaggedMessage, TermList
from ledgerline.modules.flagging.schemas import TermListResponse, TermListUpdatedEvent

MAX_TERM_COUNT = 200
DEFAULT_TERMS = (
    "can’t lose",
    "complaint",
    "FINRA",
    "fraud",
    "guarantee",
    "inside information",
    "lawsuit",
    "misled",
    "no risk",
    "off the record",
    "personal email",
    "risk-free",
    "sure thing",
    "unauthorized",
)


def get_term_list(transaction: Transaction, team_id: UUID) -> TermListResponse:
    term_list = transaction.session.get(TermList, team_id)
    if term_list is None:
        return TermListResponse(terms=list(DEFAULT_TERMS), version=0)
    return TermListResponse.model_validate(term_list)


def flag_message(
    transaction: Transaction,
    *,
    team_id: UUID,
    advisor_id: UUID,
    message_id: UUID,
    is_inbound: bool,
    client_labels: Sequence[str],
    body: str,
) -> None:
    """Queue the message for review if it has a listed term. Call this where it is archived."""
    # A transaction can queue many messages of one team.
    terms_by_team_id = transaction.session.info.setdefault("terms_by_team_id", {})
    if team_id not in terms_by_team_id:
        terms_by_team_id[team_id] = get_term_list(transaction, team_id).terms
    if terms := find_terms(body, terms_by_team_id[team_id]):
        transaction.session.add(
            FlaggedMessage(
                team_id=team_id,
                advisor_id=advisor_id,
                message_id=message_id,
                is_inbound=is_inbound,
                client_labels=list(client_labels),
                body=body,
                terms=terms,
                created_at=transaction.now,
            )
        )


def add_term(transaction: Transaction, admin: Actor, term: str) -> TermListResponse:
    words = normalize_text(term)
    if not words:
        raise InvalidInputError("term_without_words", "Enter a word or phrase.", field="term")
    term_list = _lock_term_list(transaction, admin.team_id)
    if words not in map(normalize_text, term_list.terms):
        if len(term_list.terms) >= MAX_TERM_COUNT:
            message = f"The list holds up to {MAX_TERM_COUNT} terms. Remove one first."
            raise InvalidInputError("too_many_terms", message, field="term")
        _save_terms(transaction, term_list, [*term_list.terms, term])
        audit.record_action(transaction, admin, "term.added", f"Added the review term “{term}”")
    return TermListResponse.model_validate(term_list)


def remove_term(transaction: Transaction, admin: Actor, term: str) -> TermListResponse:
    term_list = _lock_term_list(transaction, admin.team_id)
    if term in term_list.terms:
        _save_terms(transaction, term_list, [each for each in term_list.terms if each != term])
        description = f"Removed the review term “{term}”"
        audit.record_action(transaction, admin, "term.removed", description)
    return TermListResponse.model_validate(term_list)


def _lock_term_list(transaction: Transaction, team_id: UUID) -> TermList:
    transaction.session.execute(
        insert(TermList)
        .values(team_id=team_id, terms=list(DEFAULT_TERMS), version=0)
        .on_duplicate_key_update(team_id=team_id)
    )
    return transaction.session.get_one(TermList, team_id, with_for_update=True)


def _save_terms(transaction: Transaction, term_list: TermList, terms: list[str]) -> None:
    term_list.terms = sorted(terms, key=normalize_text)
    term_list.version += 1
    event = TermListUpdatedEvent(term_list=TermListResponse.model_validate(term_list))
    transaction.publish(term_list.team_id, event, audience=None)
