"""Reads calendars. Only `list_own_events` selects a title."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import InvalidInputError
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.calendar.models import CalendarConnection, CalendarEvent
from ledgerline.modules.calendar.periods import list_open_periods, merge_intervals
from ledgerline.modules.calendar.schemas import (
    AvailabilityResponse,
    CalendarConnectionDetails,
    CalendarConnectionResponse,
    CalendarEventResponse,
    Period,
)
from ledgerline.modules.calendar.sync import get_known_period

MAX_PERIOD_DURATION = timedelta(days=45)


def describe_connection(transaction: Transaction, actor: Actor) -> CalendarConnectionResponse:
    connection = transaction.session.get(CalendarConnection, actor.user_id)
    if connection is None:
        return CalendarConnectionResponse(connection=None)
    return CalendarConnectionResponse(
        connection=CalendarConnectionDetails(
            host=connection.host,
            synced_at=connection.synced_at,
            known_period=get_known_period(connection.synced_at),
            error_message=connection.error_message,
            skipped_event_count=connection.skipped_event_count,
        )
    )


def list_own_events(
    transaction: Transaction, actor: Actor, period: Period, page_request: PageRequest
) -> Page[CalendarEventResponse]:
    statement = select(CalendarEvent).where(_build_event_filter(actor.user_id, period))
    return fetch_page(
        transaction.session,
        statement,
        page_request,
        sort_columns=[CalendarEvent.start, CalendarEvent.id],
        descending=False,
        serialize=CalendarEventResponse.model_validate,
    )


def get_availability(
    transaction: Transaction, actor: Actor, user_id: UUID, period: Period
) -> AvailabilityResponse:
    """Adjacent and overlapping events are merged, so that their number is not revealed either."""
    accounts.get_active_teammate(transaction, actor.team_id, user_id)
    connection = transaction.session.get(CalendarConnection, user_id)
    intervals = transaction.session.execute(
        select(CalendarEvent.start, CalendarEvent.end).where(
            _build_event_filter(user_id, period),
            CalendarEvent.is_busy,
            CalendarEvent.end > CalendarEvent.start,
        )
    )
    team = accounts.get_team(transaction, actor.team_id)
    return AvailabilityResponse(
        user_id=user_id,
        known_period=get_known_period(connection.synced_at) if connection else None,
        is_outdated=connection is not None and connection.error_message is not None,
        busy_blocks=merge_intervals(intervals),
        open_periods=list_open_periods(team.business_hours, team.timezone, period),
    )


def _build_event_filter(user_id: UUID, period: Period) -> ColumnElement[bool]:
    if not timedelta() <= period.end - period.start <= MAX_PERIOD_DURATION:
        message = f"Choose a period of up to {MAX_PERIOD_DURATION.days} days."
        raise InvalidInputError("invalid_period", message, field="end")
    return and_(
        CalendarEvent.user_id == user_id,
        CalendarEvent.start < period.end,
        # The second condition is for an event without a duration.
        or_(CalendarEvent.end > period.start, CalendarEvent.start == period.start),
    )
