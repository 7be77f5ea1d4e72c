from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.auth.dependencies import CurrentActor, CurrentAdmin
from ledgerline.modules.flagging import service
from ledgerline.modules.flagging.schemas import TermListResponse, TermRequest

router = APIRouter(tags=["review"])


@router.get("/review-terms")
def get_review_terms(runtime: CurrentRuntime, actor: CurrentActor) -> TermListResponse:
    with runtime.read() as transaction:
        return service.get_term_list(transaction, actor.team_id)


@router.post("/admin/review-terms/add")
def add_review_term(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: TermRequest
) -> TermListResponse:
    with runtime.begin() as transaction:
        return service.add_term(transaction, admin, request.term)


@router.post("/admin/review-terms/remove")
def remove_review_term(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: TermRequest
) -> TermListResponse:
    with runtime.begin() as transaction:
        return service.remove_term(transaction, admin, request.term)
