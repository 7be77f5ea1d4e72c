from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.transcripts import service
from ledgerline.modules.transcripts.schemas import TranscriptResponse

router = APIRouter(tags=["transcripts"])


@router.get("/calls/{call_id}/transcript")
def get_call_transcript(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID
) -> TranscriptResponse:
    with runtime.read() as transaction:
        call = service.get_recorded_call(transaction, actor, call_id)
        return service.build_response(transaction, call, actor.user_id)


@router.post("/calls/{call_id}/transcript/retry")
def retry_call_transcript(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID
) -> TranscriptResponse:
    with runtime.begin() as transaction:
        call = service.get_recorded_call(transaction, actor, call_id)
        service.retry_transcript(transaction, call_id)
        return service.build_response(transaction, call, actor.user_id)
