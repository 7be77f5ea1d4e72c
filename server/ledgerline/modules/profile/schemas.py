import re
from contextlib import suppress
from typing import Annotated, Literal

from pydantic import AfterValidator, HttpUrl, StringConstraints

from ledgerline.core.business_hours import BusinessHours
from ledgerline.core.schemas import ApiModel, DisplayName
from ledgerline.modules.accounts.models import Presence
from ledgerline.modules.accounts.schemas import TimezoneName


def _validate_booking_link(link: str) -> str:
    # The link is texted as it was typed, and HttpUrl accepts text that it can repair.
    if re.fullmatch(r"https?://\S+", link, re.IGNORECASE):
        with suppress(ValueError):
            HttpUrl(link)
            return link
    raise ValueError("Enter a web address that starts with https:// and has no spaces.")


BookingLink = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=500),
    AfterValidator(_validate_booking_link),
]


class UpdateProfileRequest(ApiModel):
    """An omitted field is unchanged. null clears `bookingLink` and `businessHours`."""

    name: DisplayName | None = None
    timezone: TimezoneName | None = None
    chosen_presence: Literal[Presence.AVAILABLE, Presence.BUSY, Presence.AWAY] | None = None
    booking_link: BookingLink | None = None
    business_hours: BusinessHours | None = None
