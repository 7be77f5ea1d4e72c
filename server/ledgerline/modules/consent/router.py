from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.consent import service
from ledgerline.modules.consent.schemas import StopBlockDeleteRequest
from ledgerline.modules.messaging.schemas import ConversationResponse

router = APIRouter(tags=["consent"])


@router.post("/conversations/{conversation_id}/stop-block-delete")
def stop_block_delete_conversation(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    conversation_id: UUID,
    request: StopBlockDeleteRequest | None = None,
) -> ConversationResponse:
    contact_ids = request.contact_ids if request else None
    with runtime.begin() as transaction:
        conversation = service.stop_block_delete(transaction, actor, conversation_id, contact_ids)
        return ConversationResponse.model_validate(conversation)
