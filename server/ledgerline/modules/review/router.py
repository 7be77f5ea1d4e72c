from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentAdmin
from ledgerline.modules.flagging.models import ReviewStatus
from ledgerline.modules.media.schemas import MediaLinkResponse
from ledgerline.modules.review import service
from ledgerline.modules.review.schemas import (
    FlaggedMessageResponse,
    ReviewCountsResponse,
    ReviewDecisionRequest,
    ReviewDecisionResponse,
    ReviewLinkRequest,
    ReviewResponse,
)

router = APIRouter(prefix="/admin/flagged-messages", tags=["review"])


@router.get("")
def list_flagged_messages(
    runtime: CurrentRuntime,
    admin: CurrentAdmin,
    page: PageQuery,
    status: ReviewStatus = ReviewStatus.OPEN,
) -> Page[FlaggedMessageResponse]:
    with runtime.begin() as transaction:
        return service.list_flagged_messages(transaction, admin, status, page)


@router.get("/counts")
def get_review_counts(runtime: CurrentRuntime, admin: CurrentAdmin) -> ReviewCountsResponse:
    with runtime.read() as transaction:
        return service.count_flagged_messages(transaction, admin)


@router.get("/{flagged_message_id}")
def get_review(
    runtime: CurrentRuntime, admin: CurrentAdmin, flagged_message_id: UUID
) -> ReviewResponse:
    with runtime.begin() as transaction:
        return service.read_review(transaction, admin, flagged_message_id)


@router.post("/{flagged_message_id}/attachment-links")
def create_review_attachment_link(
    runtime: CurrentRuntime,
    admin: CurrentAdmin,
    flagged_message_id: UUID,
    request: ReviewLinkRequest,
) -> MediaLinkResponse:
    with runtime.begin() as transaction:
        return service.create_attachment_link(
            transaction, admin, flagged_message_id, request.media_id
        )


@router.post("/{flagged_message_id}/decisions")
def create_review_decision(
    runtime: CurrentRuntime,
    admin: CurrentAdmin,
    flagged_message_id: UUID,
    request: ReviewDecisionRequest,
) -> ReviewDecisionResponse:
    with runtime.begin() as transaction:
        decision = service.record_decision(transaction, admin, flagged_message_id, request)
        return ReviewDecisionResponse.model_validate(decision)
