from functools import cache
from importlib.resources import files

from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.profile.schemas import UpdateProfileRequest


def update_profile(transaction: Transaction, actor: Actor, request: UpdateProfileRequest) -> User:
    user = accounts.lock_user(transaction, actor.user_id)
    user.name = request.name or user.name
    user.timezone = request.timezone or user.timezone
    user.chosen_presence = request.chosen_presence or user.chosen_presence
    if "booking_link" in request.model_fields_set:
        user.booking_link = request.booking_link
    if "business_hours" in request.model_fields_set:
        user.business_hours = request.business_hours
    accounts.publish_user(transaction, user)
    return user


@cache
def list_city_timezones() -> list[str]:
    """Return the zones of the tz database's `zone.tab`, which leaves out obsolete aliases."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    return sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))
