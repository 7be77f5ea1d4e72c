from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.modules.audit import service as audit
from ledgerline.modules.auth.dependencies import CurrentActor, CurrentAdmin
from ledgerline.modules.receptionist import messages, scripts
from ledgerline.modules.receptionist.schemas import (
    ReceptionistMessageResponse,
    ReceptionistPreviewResponse,
    ReceptionistScript,
    ReceptionistSettingsResponse,
    SetHandledRequest,
)

PREVIEW_LIMIT = RateLimit("receptionist-preview", 30, timedelta(minutes=10))

router = APIRouter(tags=["receptionist"])


@router.get("/receptionist-messages")
def list_receptionist_messages(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    page: PageQuery,
    handled: bool | None = None,
    call_id: Annotated[UUID | None, Query(alias="callId")] = None,
) -> Page[ReceptionistMessageResponse]:
    with runtime.read() as transaction:
        return messages.list_messages(transaction, actor, page, handled=handled, call_id=call_id)


@router.put("/receptionist-messages/{receptionist_message_id}/handled")
def set_receptionist_message_handled(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    receptionist_message_id: UUID,
    request: SetHandledRequest,
) -> ReceptionistMessageResponse:
    with runtime.begin() as transaction:
        message = messages.set_handled(transaction, actor, receptionist_message_id, request.handled)
        return ReceptionistMessageResponse.model_validate(message)


@router.get("/admin/receptionist")
def get_receptionist_settings(
    runtime: CurrentRuntime, admin: CurrentAdmin
) -> ReceptionistSettingsResponse:
    with runtime.read() as transaction:
        script = scripts.get_script(transaction, admin.team_id)
    return ReceptionistSettingsResponse(
        greeting=script.greeting,
        questions=script.questions,
        disclosure=scripts.DISCLOSURE,
        is_speech_connected=runtime.providers.speech is not None,
        is_transcription_connected=runtime.providers.transcriber is not None,
    )


@router.put("/admin/receptionist")
def save_receptionist_settings(
    runtime: CurrentRuntime, admin: CurrentAdmin, script: ReceptionistScript
) -> ReceptionistSettingsResponse:
    with runtime.begin() as transaction:
        scripts.save_script(transaction, admin.team_id, script)
        description = "Changed the receptionist’s greeting and questions"
        audit.record_action(transaction, admin, "receptionist.changed", description)
    return get_receptionist_settings(runtime, admin)


@router.post("/admin/receptionist/preview")
def preview_receptionist(
    runtime: CurrentRuntime, admin: CurrentAdmin, script: ReceptionistScript
) -> ReceptionistPreviewResponse:
    enforce_rate_limit(runtime, PREVIEW_LIMIT, str(admin.user_id))
    with runtime.read() as transaction:
        lines = scripts.render_lines(transaction, script, admin.user_id)
    return scripts.build_preview(runtime.providers.speech, lines)
