"""Weekly opening hours, in the wall-clock time of a timezone."""

import json
import re
from datetime import datetime
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import Field, StringConstraints, model_validator
from sqlalchemy import JSON, Dialect, TypeDecorator

from ledgerline.core.schemas import ApiModel

TimeOfDay = Annotated[
    str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), Field(examples=["09:00"])
]
# In the order of datetime.weekday().
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


class TimeRange(ApiModel):
    """Includes `start` and excludes `end`. An `end` before `start` is on the next day."""

    start: TimeOfDay
    end: TimeOfDay

    @model_validator(mode="after")
    def reject_empty_range(self) -> Self:
        if self.start == self.end:
            raise ValueError("Opening and closing times must differ.")
        return self


DayRanges = Annotated[list[TimeRange], Field(max_length=6)]


class BusinessHours(ApiModel):
    monday: DayRanges
    tuesday: DayRanges
    wednesday: DayRanges
    thursday: DayRanges
    friday: DayRanges
    saturday: DayRanges
    sunday: DayRanges

    def is_open_at(self, instant: datetime, timezone: str) -> bool:
        local_time = instant.astimezone(ZoneInfo(timezone))
        time_of_day = local_time.strftime("%H:%M")
        ranges_today: list[TimeRange] = getattr(self, WEEKDAYS[local_time.weekday()])
        ranges_yesterday: list[TimeRange] = getattr(self, WEEKDAYS[local_time.weekday() - 1])
        opened_today = any(
            hours.start <= time_of_day and (time_of_day < hours.end or hours.end < hours.start)
            for hours in ranges_today
        )
        opened_yesterday = any(time_of_day < hours.end < hours.start for hours in ranges_yesterday)
        return opened_today or opened_yesterday


DEFAULT_BUSINESS_HOURS = BusinessHours.model_validate(
    {day: [{"start": "09:00", "end": "17:00"}] for day in WEEKDAYS[:5]}
    | {day: [] for day in WEEKDAYS[5:]}
)


class BusinessHoursType(TypeDecorator[BusinessHours]):
    impl = JSON(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: BusinessHours | None, dialect: Dialect) -> object:
        return None if value is None else value.model_dump()

    def process_result_value(self, value: object, dialect: Dialect) -> BusinessHours | None:
        if value is None:
            return None
        document = json.dumps(value, ensure_ascii=False)
        if not document.isascii():
            # A stored time can have another script's digits, which TimeOfDay refuses.
            document = re.sub(r"\d", lambda digit: str(int(digit[0])), document)
        return BusinessHours.model_validate_json(document)
