"""The review queue. Whatever shows an admin another member's message also logs the read."""

from uuid import UUID

from sqlalchemy import case, exists, func, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Role, User
from ledgerline.modules.audit import service as audit
from ledgerline.modules.flagging.models import FlaggedMessage, ReviewStatus
from ledgerline.modules.media import links
from ledgerline.modules.media.models import Media
from ledgerline.modules.media.schemas import MediaLinkResponse
from ledgerline.modules.review.context import list_context
from ledgerline.modules.review.models import ReviewAction, ReviewDecision
from ledgerline.modules.review.schemas import (
    FlaggedMessageResponse,
    ReviewCountsResponse,
    ReviewDecisionRequest,
    ReviewDecisionResponse,
    ReviewPermission,
    ReviewResponse,
)


def count_flagged_messages(transaction: Transaction, admin: Actor) -> ReviewCountsResponse:
    open_count, escalated_count = transaction.session.execute(
        select(
            func.count(case((FlaggedMessage.status == ReviewStatus.OPEN, 1))),
            func.count(case((FlaggedMessage.status == ReviewStatus.ESCALATED, 1))),
        ).where(FlaggedMessage.team_id == admin.team_id)
    ).one()
    return ReviewCountsResponse(open_count=open_count, escalated_count=escalated_count)


def list_flagged_messages(
    transaction: Transaction, admin: Actor, status: ReviewStatus, page: PageRequest
) -> Page[FlaggedMessageResponse]:
    result = fetch_page(
        transaction.session,
        select(FlaggedMessage).filter_by(team_id=admin.team_id, status=status),
        page,
        sort_columns=(FlaggedMessage.created_at, FlaggedMessage.id),
        descending=True,
        serialize=FlaggedMessageResponse.model_validate,
    )
    if advisor_ids := {item.advisor_id for item in result.items} - {admin.user_id}:
        names = transaction.session.scalars(
            select(User.name).where(User.id.in_(advisor_ids)).order_by(User.name)
        )
        description = f"Viewed the {status} flagged messages of {', '.join(names)}"
        audit.record_action(transaction, admin, "review_queue.read", description)
    return result


def read_review(transaction: Transaction, admin: Actor, flagged_message_id: UUID) -> ReviewResponse:
    flagged = _get_flagged_message(transaction, admin, flagged_message_id)
    # Also for the admin's own message, whose conversation may since have been reassigned.
    description = f"Read {_describe_message(transaction, flagged)}"
    audit.record_action(transaction, admin, "message.read", description, subject_id=flagged.id)
    decisions = transaction.session.scalars(
        select(ReviewDecision)
        .filter_by(flagged_message_id=flagged.id)
        .order_by(ReviewDecision.created_at)
    ).all()
    return ReviewResponse(
        flagged_message=FlaggedMessageResponse.model_validate(flagged),
        context=list_context(transaction, flagged),
        decisions=[ReviewDecisionResponse.model_validate(decision) for decision in decisions],
        permission=_get_permission(transaction, admin, flagged),
    )


def create_attachment_link(
    transaction: Transaction, admin: Actor, flagged_message_id: UUID, media_id: UUID
) -> MediaLinkResponse:
    """`media_id` is an attachment of the flagged message, or of a neighbor shown with it."""
    flagged = _get_flagged_message(transaction, admin, flagged_message_id)
    context = list_context(transaction, flagged)
    if not any(item.id == media_id for message in context for item in message.attachments):
        raise NotFoundError("This attachment is no longer available.")
    media = transaction.session.get_one(Media, media_id)
    description = f"Opened “{media.file_name}” to review {_describe_message(transaction, flagged)}"
    audit.record_action(transaction, admin, "attachment.read", description, subject_id=media.id)
    return links.create_review_link(transaction, admin, media)


def record_decision(
    transaction: Transaction, admin: Actor, flagged_message_id: UUID, request: ReviewDecisionRequest
) -> ReviewDecision:
    """An escalated message can be approved later. Approval is final."""
    flagged = _get_flagged_message(transaction, admin, flagged_message_id, is_locking=True)
    if is_repeated_write(transaction, request.id, admin.user_id, flagged.id, request):
        return transaction.session.get_one(ReviewDecision, request.id)
    permission = _get_permission(transaction, admin, flagged)
    if permission is ReviewPermission.OWN_MESSAGE:
        raise ForbiddenError("own_message", "Another admin has to review your own messages.")
    new_status = ReviewStatus(request.action)
    if flagged.status in (ReviewStatus.APPROVED, new_status):
        raise ConflictError("already_reviewed", f"This message was already {flagged.status}.")
    involves_escalation = ReviewStatus.ESCALATED in (flagged.status, new_status)
    if involves_escalation and not request.note:
        raise InvalidInputError("note_required", "Add a note that says why.", field="note")

    flagged.status = new_status
    decision = ReviewDecision(
        id=request.id,
        flagged_message_id=flagged.id,
        reviewer_id=admin.user_id,
        action=request.action,
        note=request.note,
        is_self_review=permission is ReviewPermission.ONLY_ADMIN,
        created_at=transaction.now,
    )
    verb = "Approved" if request.action is ReviewAction.APPROVED else "Escalated"
    suffix = " (self-review as the only admin)" if decision.is_self_review else ""
    description = f"{verb} {_describe_message(transaction, flagged)}{suffix}"
    action = f"message.{request.action}"
    audit.record_action(transaction, admin, action, description, subject_id=flagged.id)
    return transaction.insert(decision)


def _get_flagged_message(
    transaction: Transaction, admin: Actor, flagged_message_id: UUID, *, is_locking: bool = False
) -> FlaggedMessage:
    flagged = transaction.session.get(
        FlaggedMessage, flagged_message_id, with_for_update=is_locking
    )
    if flagged is None or flagged.team_id != admin.team_id:
        raise NotFoundError("This message was not found.")
    return flagged


def _get_permission(
    transaction: Transaction, admin: Actor, flagged: FlaggedMessage
) -> ReviewPermission:
    if flagged.advisor_id != admin.user_id:
        return ReviewPermission.ALLOWED
    other_admin = exists().where(
        User.team_id == admin.team_id,
        User.id != admin.user_id,
        User.role == Role.ADMIN,
        User.deactivated_at.is_(None),
    )
    has_other_admin = transaction.session.scalar(select(other_admin))
    return ReviewPermission.OWN_MESSAGE if has_other_admin else ReviewPermission.ONLY_ADMIN


def _describe_message(transaction: Transaction, flagged: FlaggedMessage) -> str:
    advisor = accounts.get_user(transaction, flagged.advisor_id).name
    clients = ", ".join(flagged.client_labels)
    sender, recipient = (clients, advisor) if flagged.is_inbound else (advisor, clients)
    return f"a message from {sender} to {recipient}"
