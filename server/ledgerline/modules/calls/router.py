from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query
from fastapi.responses import Response, StreamingResponse

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.errors import NotFoundError, UnavailableError
from ledgerline.core.pagination import Page
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.calls import (
    connections,
    controls,
    dialing,
    engine,
    history,
    playback,
    schemas,
    starting,
    views,
)
from ledgerline.modules.calls.changes import change_call
from ledgerline.modules.calls.models import Call
from ledgerline.modules.calls.schemas import CallConnectionResponse, CallFilter, CallResponse
from ledgerline.providers.errors import ProviderError

router = APIRouter(tags=["calls"])


@router.get("/calls")
def list_calls(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    page: PageQuery,
    call_filter: Annotated[CallFilter, Query(alias="filter")] = CallFilter.ALL,
    contact_id: Annotated[UUID | None, Query(alias="contactId")] = None,
) -> Page[CallResponse]:
    conditions = [history.FILTER_CONDITIONS[call_filter]]
    if contact_id:
        conditions.append(Call.contact_id == contact_id)
    with runtime.read() as transaction:
        return history.list_calls(transaction, actor, page, *conditions)


@router.post("/calls")
def place_call(
    runtime: CurrentRuntime, actor: CurrentActor, request: schemas.PlaceCallRequest
) -> CallConnectionResponse:
    return starting.place_call(runtime, actor, request)


@router.get("/calls/live")
def list_live_calls(runtime: CurrentRuntime, actor: CurrentActor) -> schemas.LiveCallsResponse:
    """The call that rings for the user or that they are on. There is at most one."""
    with runtime.read() as transaction:
        return schemas.LiveCallsResponse(items=history.list_live_calls(transaction, actor))


@router.get("/calls/missed-count")
def get_missed_call_count(
    runtime: CurrentRuntime, actor: CurrentActor
) -> schemas.MissedCallCountResponse:
    with runtime.read() as transaction:
        missed_count = history.count_unseen_calls(transaction, actor)
        return schemas.MissedCallCountResponse(missed_count=missed_count)


@router.post("/calls/seen")
def mark_calls_seen(
    runtime: CurrentRuntime, actor: CurrentActor, request: schemas.MarkCallsSeenRequest
) -> schemas.MissedCallCountResponse:
    with runtime.begin() as transaction:
        history.mark_calls_seen(transaction, actor, request.up_to)
    return get_missed_call_count(runtime, actor)


@router.get("/calls/regions")
def list_call_regions(runtime: CurrentRuntime, actor: CurrentActor) -> schemas.CallRegionsResponse:
    with runtime.read() as transaction:
        team = accounts.get_team(transaction, actor.team_id)
    return engine.describe_regions(runtime, team)


@router.get("/calls/{call_id}")
def get_call(runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID) -> CallResponse:
    with runtime.read() as transaction:
        return views.build_response(history.get_call(transaction, actor, call_id), actor.user_id)


@router.post("/calls/{call_id}/answer")
def answer_call(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID, request: schemas.ConnectCallRequest
) -> CallConnectionResponse:
    return connections.answer_call(runtime, actor, call_id, request.offer_sdp)


@router.post("/calls/{call_id}/reconnect")
def reconnect_call(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID, request: schemas.ConnectCallRequest
) -> CallConnectionResponse:
    """Replaces the device's audio connection. The offer comes from a new peer connection."""
    return connections.reconnect_call(runtime, actor, call_id, request.offer_sdp)


@router.post("/calls/{call_id}/decline")
def decline_call(runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID) -> CallResponse:
    with change_call(runtime, call_id) as (transaction, call):
        controls.decline_call(transaction, call, actor)
    return views.build_response(call, actor.user_id)


@router.post("/calls/{call_id}/hang-up")
def hang_up_call(runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID) -> CallResponse:
    """During a transfer or a move to the cell, this ends only the user's app leg."""
    with change_call(runtime, call_id) as (transaction, call):
        controls.hang_up_call(transaction, call, actor)
    return views.build_response(call, actor.user_id)


@router.put("/calls/{call_id}/mute")
def set_call_mute(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID, request: schemas.CallToggleRequest
) -> CallResponse:
    with change_call(runtime, call_id) as (_, call):
        controls.set_muted(call, actor.user_id, request.is_on)
    return views.build_response(call, actor.user_id)


@router.put("/calls/{call_id}/hold")
def set_call_hold(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID, request: schemas.CallToggleRequest
) -> CallResponse:
    with change_call(runtime, call_id) as (_, call):
        controls.set_held(call, actor.user_id, request.is_on)
    return views.build_response(call, actor.user_id)


@router.put("/calls/{call_id}/record")
def set_call_recording(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID, request: schemas.CallToggleRequest
) -> CallResponse:
    with change_call(runtime, call_id) as (_, call):
        controls.set_recording(call, actor.user_id, request.is_on)
    return views.build_response(call, actor.user_id)


@router.post("/calls/{call_id}/digits", status_code=HTTPStatus.NO_CONTENT)
def send_call_digits(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID, request: schemas.SendDigitsRequest
) -> None:
    with runtime.read() as transaction:
        call = history.get_call(transaction, actor, call_id)
        controls.get_party_leg(call, actor.user_id)
    try:
        engine.get_engine(runtime).send_digits(call.region, call.id, request.digits)
    except ProviderError as error:
        raise UnavailableError("digits_failed", "That key wasn’t sent. Try again.") from error


@router.post("/calls/{call_id}/transfer")
def start_call_transfer(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    call_id: UUID,
    request: schemas.StartTransferRequest,
) -> CallResponse:
    """Holds the client and rings the teammate. The user stays connected until it completes."""
    with runtime.read() as transaction:
        teammate = accounts.get_active_teammate(transaction, actor.team_id, request.teammate_id)
    with change_call(runtime, call_id, new_user_id=teammate.id) as (transaction, call):
        controls.start_transfer(transaction, call, actor.user_id, teammate.id, request.kind)
    return views.build_response(call, actor.user_id)


@router.post("/calls/{call_id}/transfer/complete")
def complete_call_transfer(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID
) -> CallResponse:
    with change_call(runtime, call_id) as (_, call):
        controls.complete_transfer(call, actor.user_id)
    return views.build_response(call, actor.user_id)


@router.post("/calls/{call_id}/transfer/cancel")
def cancel_call_transfer(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID
) -> CallResponse:
    with change_call(runtime, call_id) as (transaction, call):
        controls.cancel_transfer(transaction, call, actor.user_id)
    return views.build_response(call, actor.user_id)


@router.post("/calls/{call_id}/move-to-cell")
def move_call_to_cell(runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID) -> CallResponse:
    dialing.enforce_call_rate(runtime, actor.user_id)
    with change_call(runtime, call_id) as (transaction, call):
        controls.move_to_cell(transaction, call, actor.user_id)
    return views.build_response(call, actor.user_id)


@router.post("/calls/{call_id}/move-to-cell/cancel")
def cancel_move_to_cell(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID
) -> CallResponse:
    with change_call(runtime, call_id) as (transaction, call):
        controls.cancel_move_to_cell(transaction, call, actor.user_id)
    return views.build_response(call, actor.user_id)


@router.get("/calls/{call_id}/recording")
def get_call_recording(
    runtime: CurrentRuntime, actor: CurrentActor, call_id: UUID
) -> schemas.RecordingResponse:
    with runtime.read() as transaction:
        call = history.get_call(transaction, actor, call_id)
        if views.get_recording_status(call, actor.user_id) is None:
            raise NotFoundError("This call has no recording.")
        return playback.describe_recording(transaction, actor, call)


@router.get("/recordings/{token}", response_class=StreamingResponse)
def stream_call_recording(
    runtime: CurrentRuntime, token: str, range_header: Annotated[str, Header(alias="range")] = ""
) -> Response:
    return playback.stream_recording(runtime, token, range_header)
