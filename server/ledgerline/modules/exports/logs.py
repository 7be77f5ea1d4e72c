"""An export's consent history, review log and callback checks."""

from collections import defaultdict
from collections.abc import Mapping, Sequence, Set
from itertools import chain
from uuid import UUID

from sqlalchemy import Select, select

from ledgerline.core.runtime import Runtime
from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.callback_checks.models import CallbackCheck
from ledgerline.modules.consent.models import ConsentChange
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.exports.bundle import Bundle, Cell
from ledgerline.modules.exports.models import Export
from ledgerline.modules.exports.selection import get_end_time, iterate_batches, select_source_ids
from ledgerline.modules.flagging.models import FlaggedMessage
from ledgerline.modules.review.models import ReviewDecision

MemberNames = Mapping[UUID | None, str]

CONSENT_COLUMNS = ("Time (UTC)", "Number", "Change", "Source", "Advisor", "Note")
REVIEW_COLUMNS = (
    "Message time (UTC)",
    "Message id",
    "Advisor",
    "Clients",
    "Terms",
    "Action",
    "Reviewer",
    "Review time (UTC)",
    "Self-review as only admin",
    "Note",
)
CALLBACK_COLUMNS = (
    "Message time (UTC)",
    "Message id",
    "Client",
    "Request",
    "Number on file",
    "Outcome",
    "Resolved by",
    "Resolved (UTC)",
    "Dismissal reason",
)


def write_consent_history(
    runtime: Runtime, bundle: Bundle, names: MemberNames, export: Export, addresses: Set[str]
) -> None:
    """Include changes before the date range, because they decide the consent within it.

    An advisor's clients are their contacts and the `addresses` in their exported records.
    """
    statement = select(ConsentChange).where(
        ConsentChange.team_id == export.team_id, ConsentChange.created_at < get_end_time(export)
    )
    if export.client_phone:
        statement = statement.where(ConsentChange.phone == export.client_phone)
    elif export.advisor_id:
        statement = statement.where(
            (ConsentChange.advisor_id == export.advisor_id)
            | ConsentChange.phone.in_(addresses)
            | ConsentChange.phone.in_(select(Contact.phone).filter_by(owner_id=export.advisor_id))
        )
    batches = iterate_batches(runtime, statement, (ConsentChange.created_at, ConsentChange.id))
    with bundle.open_table("consent-history.csv", CONSENT_COLUMNS) as write_row:
        for change in chain.from_iterable(batches):
            advisor = names.get(change.advisor_id)
            write_row(
                [
                    change.created_at,
                    change.phone,
                    change.action,
                    change.source,
                    advisor,
                    change.note,
                ]
            )


def write_review_log(
    runtime: Runtime, bundle: Bundle, names: MemberNames, records: Select[ArchiveRecord]
) -> None:
    """Write a row per decision, and one for each flagged message that has none."""
    statement = select(FlaggedMessage).where(
        FlaggedMessage.message_id.in_(select_source_ids(records))
    )
    sort_columns = (FlaggedMessage.created_at, FlaggedMessage.id)
    with bundle.open_table("review-log.csv", REVIEW_COLUMNS) as write_row:
        for batch in iterate_batches(runtime, statement, sort_columns):
            decision_cells = _get_decision_cells(runtime, names, batch)
            for flagged in batch:
                message_cells: list[Cell] = [
                    flagged.created_at,
                    str(flagged.message_id),
                    names[flagged.advisor_id],
                    ", ".join(flagged.client_labels),
                    ", ".join(flagged.terms),
                ]
                for cells in decision_cells[flagged.id] or [["not reviewed", "", "", "", ""]]:
                    write_row([*message_cells, *cells])


def write_callback_checks(
    runtime: Runtime, bundle: Bundle, names: MemberNames, records: Select[ArchiveRecord]
) -> None:
    statement = select(CallbackCheck).where(
        CallbackCheck.message_id.in_(select_source_ids(records))
    )
    batches = iterate_batches(runtime, statement, (CallbackCheck.created_at, CallbackCheck.id))
    with bundle.open_table("callback-checks.csv", CALLBACK_COLUMNS) as write_row:
        for check in chain.from_iterable(batches):
            write_row(
                [
                    check.created_at,
                    str(check.message_id),
                    check.contact.sort_name,
                    check.kind,
                    check.phone_on_file,
                    check.status,
                    names.get(check.resolved_by_id),
                    check.resolved_at,
                    check.dismissal_reason,
                ]
            )


def _get_decision_cells(
    runtime: Runtime, names: MemberNames, flagged_messages: Sequence[FlaggedMessage]
) -> defaultdict[UUID, list[list[Cell]]]:
    statement = (
        select(ReviewDecision)
        .where(ReviewDecision.flagged_message_id.in_([each.id for each in flagged_messages]))
        .order_by(ReviewDecision.created_at)
    )
    cells: defaultdict[UUID, list[list[Cell]]] = defaultdict(list)
    with runtime.read() as transaction:
        for decision in transaction.session.scalars(statement):
            cells[decision.flagged_message_id].append(
                [
                    decision.action,
                    names[decision.reviewer_id],
                    decision.created_at,
                    "yes" if decision.is_self_review else "no",
                    decision.note,
                ]
            )
    return cells
