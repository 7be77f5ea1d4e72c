from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.flagging.models import ReviewStatus
from ledgerline.modules.media.schemas import MediaResponse
from ledgerline.modules.review.models import ReviewAction


class ReviewPermission(StrEnum):
    ALLOWED = "allowed"
    # Allowed, and recorded as a self-review.
    ONLY_ADMIN = "only_admin"
    OWN_MESSAGE = "own_message"


class FlaggedMessageResponse(ApiModel):
    id: UUID
    advisor_id: UUID
    is_inbound: bool
    client_labels: list[str]
    body: str
    terms: list[str]
    status: ReviewStatus
    created_at: datetime


class ReviewDecisionRequest(ApiModel):
    id: UUID
    action: ReviewAction
    note: Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)] = ""


class ReviewDecisionResponse(ApiModel):
    id: UUID
    reviewer_id: UUID
    action: ReviewAction
    note: str
    is_self_review: bool
    created_at: datetime


class ContextMessageResponse(ApiModel):
    id: UUID
    is_inbound: bool
    is_flagged: bool
    body: str
    attachments: list[MediaResponse]
    occurred_at: datetime


class ReviewResponse(ApiModel):
    flagged_message: FlaggedMessageResponse
    # The flagged message among its neighbors, oldest first.
    context: list[ContextMessageResponse]
    decisions: list[ReviewDecisionResponse]
    permission: ReviewPermission


class ReviewLinkRequest(ApiModel):
    media_id: UUID


class ReviewCountsResponse(ApiModel):
    open_count: int
    escalated_count: int
