from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery, RequiredSearchQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.search import service
from ledgerline.modules.search.schemas import MessageMatch, TranscriptMatch

router = APIRouter(tags=["search"])


@router.get("/search/messages")
def search_messages(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery, search: RequiredSearchQuery
) -> Page[MessageMatch]:
    with runtime.read() as transaction:
        return service.search_messages(transaction, actor, page, search)


@router.get("/search/transcripts")
def search_transcripts(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery, search: RequiredSearchQuery
) -> Page[TranscriptMatch]:
    with runtime.read() as transaction:
        return service.search_transcripts(transaction, actor, page, search)
