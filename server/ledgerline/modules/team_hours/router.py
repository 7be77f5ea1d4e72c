from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.accounts.schemas import TeamResponse
from ledgerline.modules.auth.dependencies import CurrentAdmin
from ledgerline.modules.team_hours import service
from ledgerline.modules.team_hours.schemas import TeamHoursRequest

router = APIRouter(tags=["team hours"])


@router.put("/admin/hours")
def set_team_hours(
    runtime: CurrentRuntime, actor: CurrentAdmin, request: TeamHoursRequest
) -> TeamResponse:
    with runtime.begin() as transaction:
        return service.set_team_hours(transaction, actor, request)
