"""The signed-in user's own account, team and teammates."""

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.schemas import TeammateResponse, TeamResponse, UserResponse
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.profile import service
from ledgerline.modules.profile.schemas import UpdateProfileRequest

router = APIRouter(tags=["profile"])


@router.get("/me")
def get_current_user(runtime: CurrentRuntime, actor: CurrentActor) -> UserResponse:
    with runtime.read() as transaction:
        return UserResponse.model_validate(accounts.get_user(transaction, actor.user_id))


@router.patch("/me")
def update_current_user(
    runtime: CurrentRuntime, actor: CurrentActor, request: UpdateProfileRequest
) -> UserResponse:
    with runtime.begin() as transaction:
        return UserResponse.model_validate(service.update_profile(transaction, actor, request))


@router.get("/team")
def get_current_team(runtime: CurrentRuntime, actor: CurrentActor) -> TeamResponse:
    with runtime.read() as transaction:
        return TeamResponse.model_validate(accounts.get_team(transaction, actor.team_id))


@router.get("/teammates")
def list_teammates(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery
) -> Page[TeammateResponse]:
    with runtime.read() as transaction:
        return accounts.list_teammates(transaction, actor.team_id, page)


@router.get("/timezones")
def list_timezones(actor: CurrentActor) -> list[str]:
    """The zones to choose from. The phone's JavaScript engine cannot list them."""
    return service.list_city_timezones()
