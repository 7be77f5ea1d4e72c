"""The team as its members see it. The CRM and archive modules own the connection states."""

from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts.models import Team
from ledgerline.modules.accounts.schemas import TeamResponse, TeamUpdatedEvent
from ledgerline.modules.archive import connections as archiver_connections
from ledgerline.modules.crm import connections as crm_connections


def describe_team(transaction: Transaction, team: Team) -> TeamResponse:
    return TeamResponse(
        id=team.id,
        name=team.name,
        timezone=team.timezone,
        business_hours=team.business_hours,
        region_default=team.region_default,
        crm_connected=crm_connections.is_connected(transaction, team.id),
        archiver_connected=archiver_connections.find_connection(transaction, team.id) is not None,
    )


def publish_team(transaction: Transaction, team: Team) -> TeamResponse:
    response = describe_team(transaction, team)
    transaction.publish(team.id, TeamUpdatedEvent(team=response), audience=None)
    return response
