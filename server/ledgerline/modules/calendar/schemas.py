import re
from datetime import date, datetime
from typing import Annotated, Literal
from urllib.parse import urlsplit
from uuid import UUID

from pydantic import AfterValidator, Field

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel

MAX_HOST_LENGTH = 253


def normalize_feed_url(text: str) -> str:
    url = re.sub(r"^webcals?://", "https://", text.strip(), flags=re.IGNORECASE)
    is_well_formed = re.fullmatch(r"https?://\S+", url, re.IGNORECASE) is not None
    if not is_well_formed or not 0 < len(urlsplit(url).hostname or "") <= MAX_HOST_LENGTH:
        raise ValueError("Paste the whole link. It starts with https or webcal.")
    return url


class ConnectCalendarRequest(ApiModel):
    url: Annotated[str, Field(max_length=2000), AfterValidator(normalize_feed_url)] = Field(
        examples=["https://calendar.example.com/private/basic.ics"]
    )


class Period(ApiModel):
    start: datetime
    end: datetime


class CalendarConnectionDetails(ApiModel):
    """The URL is a secret, so only its host is ever returned."""

    host: str
    synced_at: datetime
    # Events outside this period are not stored.
    known_period: Period
    # Set while refreshes fail. The events are then those of `synced_at`.
    error_message: str | None
    skipped_event_count: int


class CalendarConnectionResponse(ApiModel):
    connection: CalendarConnectionDetails | None


class CalendarEventResponse(ApiModel):
    """Returned only to the calendar's owner."""

    id: UUID
    start: datetime
    end: datetime
    start_date: date | None
    end_date: date | None
    title: str
    location: str
    description: str
    is_busy: bool


class AvailabilityResponse(ApiModel):
    """All that a teammate learns about a calendar."""

    user_id: UUID
    # None if no calendar is connected. Outside it, the absence of a block does not mean free.
    known_period: Period | None
    is_outdated: bool
    busy_blocks: list[Period]
    # The firm's hours. The app's JavaScript engine cannot convert between timezones reliably.
    open_periods: list[Period]


class CalendarChangedEvent(EventPayload):
    """Tells the team to fetch again what each member may see of this user's calendar."""

    type: Literal["calendar.changed"] = "calendar.changed"
    user_id: UUID
