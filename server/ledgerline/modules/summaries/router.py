from uuid import UUID

from fastapi import APIRouter, Depends, Response

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.calls import history
from ledgerline.modules.summaries import generation, service, sharing
from ledgerline.modules.summaries.schemas import (
    ApproveSummaryRequest,
    CallSummaryResponse,
    EditSummaryRequest,
    RetryDeliveryRequest,
    SummaryResponse,
)


async def disable_caching(response: Response) -> None:
    """A phone's HTTP cache would keep a draft's text after Discard."""
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(tags=["summaries"], dependencies=[Depends(disable_caching)])


@router.get("/calls/{call_id}/summary")
def get_call_summary(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID
) -> CallSummaryResponse:
    with runtime.read() as transaction:
        call = history.get_call(transaction, actor, call_id)
        summary = service.find_call_summary(transaction, call_id)
        if summary is None or summary.owner_id != actor.user_id:
            return CallSummaryResponse(summary=None)
        return CallSummaryResponse(summary=sharing.build_response(transaction, call, summary))


@router.patch("/summaries/{summary_id}")
def edit_summary(
    runtime: CurrentRuntime, actor: CurrentActor, summary_id: UUID, request: EditSummaryRequest
) -> SummaryResponse:
    with runtime.begin() as transaction:
        call, summary = service.lock_own_summary(transaction, actor, summary_id)
        service.edit_draft(transaction, call, summary, request)
        return sharing.build_response(transaction, call, summary)


@router.post("/summaries/{summary_id}/approve")
def approve_summary(
    runtime: CurrentRuntime, actor: CurrentActor, summary_id: UUID, request: ApproveSummaryRequest
) -> SummaryResponse:
    with runtime.begin() as transaction:
        call, summary = service.lock_own_summary(transaction, actor, summary_id)
        sharing.approve_summary(transaction, call, summary, request)
        return sharing.build_response(transaction, call, summary)


@router.post("/summaries/{summary_id}/discard")
def discard_summary(
    runtime: CurrentRuntime, actor: CurrentActor, summary_id: UUID
) -> SummaryResponse:
    with runtime.begin() as transaction:
        call, summary = service.lock_own_summary(transaction, actor, summary_id)
        service.discard_draft(transaction, call, summary)
        return sharing.build_response(transaction, call, summary)


@router.post("/summaries/{summary_id}/retry")
def retry_summary(
    runtime: CurrentRuntime, actor: CurrentActor, summary_id: UUID
) -> SummaryResponse:
    with runtime.begin() as transaction:
        call, summary = service.lock_own_summary(transaction, actor, summary_id)
        generation.retry_generation(transaction, call, summary)
        return sharing.build_response(transaction, call, summary)


@router.post("/summaries/{summary_id}/deliveries/retry")
def retry_summary_delivery(
    runtime: CurrentRuntime, actor: CurrentActor, summary_id: UUID, request: RetryDeliveryRequest
) -> SummaryResponse:
    with runtime.begin() as transaction:
        call, summary = service.lock_own_summary(transaction, actor, summary_id)
        sharing.retry_delivery(transaction, actor, call, summary, request)
        return sharing.build_response(transaction, call, summary)
