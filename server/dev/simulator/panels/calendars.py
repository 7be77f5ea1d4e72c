from http import HTTPStatus

from fastapi import APIRouter
from pydantic import Field

from dev.fakes.calendar import FakeCalendarFeeds
from dev.sample_calendars import SAMPLE_FEEDS
from dev.simulator.dependencies import CurrentStore
from ledgerline.core.schemas import ApiModel

router = APIRouter(tags=["Calendars"])


class CalendarFeed(ApiModel):
    url: str = Field(examples=["https://calendar.example.com/mine.ics"])
    # Lines are separated by line breaks, or by "|" when typed into a one-line field.
    content: str = Field(examples=["BEGIN:VCALENDAR|END:VCALENDAR"])


class CalendarServiceBehavior(ApiModel):
    is_down: bool = False


@router.get("/sample-calendar-links")
def list_sample_calendar_links() -> list[dict[str, str]]:
    return [{"url": url} for url in SAMPLE_FEEDS]


@router.put("/calendar-feeds", status_code=HTTPStatus.NO_CONTENT)
def publish_calendar_feed(store: CurrentStore, feed: CalendarFeed) -> None:
    FakeCalendarFeeds(store).publish_feed(feed.url, feed.content.replace("|", "\r\n"))


@router.put("/calendar-service", status_code=HTTPStatus.NO_CONTENT)
def set_calendar_service_behavior(store: CurrentStore, behavior: CalendarServiceBehavior) -> None:
    FakeCalendarFeeds(store).set_outage(behavior.is_down)
