"""Limits on outbound phone legs, against toll fraud."""

from datetime import timedelta
from uuid import UUID

from ledgerline.core.errors import InvalidInputError
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.core.runtime import Runtime
from ledgerline.core.settings import Settings

# These share the country code 1 but are billed as international or premium calls. Each is
# allowed only if it is listed itself, as in "1876".
SURCHARGED_PREFIXES = (
    *("1242", "1246", "1264", "1268", "1284", "1345", "1441", "1473", "1649", "1658", "1664"),
    *("1721", "1758", "1767", "1784", "1809", "1829", "1849", "1868", "1869", "1876", "1900"),
)


def require_allowed_number(settings: Settings, phone: str) -> None:
    digits = phone.removeprefix("+")
    allowed_codes = set(settings.call_country_codes)
    if digits.startswith(SURCHARGED_PREFIXES):
        allowed_codes.discard("1")
    if not digits.startswith(tuple(allowed_codes)):
        raise InvalidInputError(
            "country_not_allowed",
            "Your firm doesn’t allow calls to this country or area code.",
            field="phone",
        )


def enforce_call_rate(runtime: Runtime, user_id: UUID) -> None:
    limit = RateLimit(
        "outbound-calls",
        runtime.settings.max_calls_per_hour,
        timedelta(hours=1),
        "You’ve reached this hour’s limit for outgoing calls. Try again later.",
    )
    enforce_rate_limit(runtime, limit, str(user_id))
