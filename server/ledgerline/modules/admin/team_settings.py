from ledgerline.core.actor import Actor
from ledgerline.core.errors import InvalidInputError
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.schemas import TeamResponse
from ledgerline.modules.admin.schemas import TeamHoursRequest
from ledgerline.modules.audit import service as audit
from ledgerline.modules.calls.engine import get_engine


def set_team_hours(
    transaction: Transaction, admin: Actor, request: TeamHoursRequest
) -> TeamResponse:
    team = accounts.get_team(transaction, admin.team_id)
    team.business_hours = request.business_hours
    team.timezone = request.timezone
    audit.record_action(transaction, admin, "team.hours_changed", "Changed the business hours")
    return accounts.publish_team(transaction, team)


def set_default_region(runtime: Runtime, admin: Actor, region_id: str) -> TeamResponse:
    region_names = {region.id: region.name for region in get_engine(runtime).list_regions()}
    if region_id not in region_names:
        raise InvalidInputError("unknown_region", "Choose a listed region.", field="regionId")
    with runtime.begin() as transaction:
        team = accounts.get_team(transaction, admin.team_id)
        team.region_default = region_id
        description = f"Set the default region to {region_names[region_id]}"
        audit.record_action(transaction, admin, "team.region_changed", description)
        return accounts.publish_team(transaction, team)
