from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.schemas import TeamResponse
from ledgerline.modules.audit import service as audit
from ledgerline.modules.profile import teams
from ledgerline.modules.team_hours.schemas import TeamHoursRequest


def set_team_hours(
    transaction: Transaction, actor: Actor, request: TeamHoursRequest
) -> TeamResponse:
    team = accounts.get_team(transaction, actor.team_id)
    team.business_hours = request.business_hours
    team.timezone = request.timezone
    audit.record_action(transaction, actor, "team.hours_changed", "Changed the business hours")
    return teams.publish_team(transaction, team)
