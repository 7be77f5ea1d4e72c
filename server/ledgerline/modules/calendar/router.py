from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from ledgerline.core.actor import Actor
from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.core.runtime import Runtime
from ledgerline.core.schemas import Instant
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.calendar import service, sync
from ledgerline.modules.calendar.schemas import (
    AvailabilityResponse,
    CalendarConnectionResponse,
    CalendarEventResponse,
    ConnectCalendarRequest,
    Period,
)

# Each fetch holds a request thread while the calendar service responds.
FETCH_LIMIT = RateLimit("calendar-fetches", max_count=10, window=timedelta(minutes=5))

router = APIRouter(prefix="/calendar", tags=["calendar"])


async def get_period(start: Instant, end: Instant) -> Period:
    return Period(start=start, end=end)


PeriodQuery = Annotated[Period, Depends(get_period)]


@router.get("/connection")
def get_calendar_connection(
    runtime: CurrentRuntime, actor: CurrentActor
) -> CalendarConnectionResponse:
    return _describe_connection(runtime, actor)


@router.put("/connection")
def connect_calendar(
    runtime: CurrentRuntime, actor: CurrentActor, request: ConnectCalendarRequest
) -> CalendarConnectionResponse:
    enforce_rate_limit(runtime, FETCH_LIMIT, str(actor.user_id))
    sync.connect_calendar(runtime, actor.user_id, request.url)
    return _describe_connection(runtime, actor)


@router.post("/connection/refresh")
def refresh_calendar(runtime: CurrentRuntime, actor: CurrentActor) -> CalendarConnectionResponse:
    enforce_rate_limit(runtime, FETCH_LIMIT, str(actor.user_id))
    sync.refresh_calendar(runtime, actor.user_id)
    return _describe_connection(runtime, actor)


@router.delete("/connection")
def disconnect_calendar(runtime: CurrentRuntime, actor: CurrentActor) -> CalendarConnectionResponse:
    with runtime.begin() as transaction:
        sync.disconnect_calendar(transaction, actor.user_id)
        return service.describe_connection(transaction, actor)


@router.get("/events")
def list_calendar_events(
    runtime: CurrentRuntime, actor: CurrentActor, period: PeriodQuery, page_request: PageQuery
) -> Page[CalendarEventResponse]:
    with runtime.read() as transaction:
        return service.list_own_events(transaction, actor, period, page_request)


@router.get("/availability/{user_id}")
def get_teammate_availability(
    runtime: CurrentRuntime, actor: CurrentActor, user_id: UUID, period: PeriodQuery
) -> AvailabilityResponse:
    with runtime.read() as transaction:
        return service.get_availability(transaction, actor, user_id, period)


def _describe_connection(runtime: Runtime, actor: Actor) -> CalendarConnectionResponse:
    with runtime.read() as transaction:
        return service.describe_connection(transaction, actor)
