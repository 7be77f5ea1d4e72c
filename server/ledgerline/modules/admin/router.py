from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.accounts.schemas import TeamResponse
from ledgerline.modules.admin import members, team_settings
from ledgerline.modules.admin.schemas import (
    AddMemberRequest,
    DeactivateMemberRequest,
    MemberResponse,
    SetDefaultRegionRequest,
    TeamHoursRequest,
    UpdateMemberRequest,
)
from ledgerline.modules.auth.dependencies import CurrentAdmin

router = APIRouter(prefix="/admin", tags=["admin"])


@router.post("/members")
def add_member(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: AddMemberRequest
) -> MemberResponse:
    with runtime.begin() as transaction:
        return members.describe_member(transaction, members.add_member(transaction, admin, request))


@router.get("/members/{user_id}")
def get_member(runtime: CurrentRuntime, admin: CurrentAdmin, user_id: UUID) -> MemberResponse:
    with runtime.read() as transaction:
        return members.describe_member(transaction, members.get_member(transaction, admin, user_id))


@router.put("/members/{user_id}")
def update_member(
    runtime: CurrentRuntime, admin: CurrentAdmin, user_id: UUID, request: UpdateMemberRequest
) -> MemberResponse:
    with runtime.begin() as transaction:
        user = members.update_member(transaction, admin, user_id, request)
        return members.describe_member(transaction, user)


@router.post("/members/{user_id}/deactivate")
def deactivate_member(
    runtime: CurrentRuntime, admin: CurrentAdmin, user_id: UUID, request: DeactivateMemberRequest
) -> MemberResponse:
    with runtime.begin() as transaction:
        user = members.deactivate_member(transaction, admin, user_id, request.successor_id)
        return members.describe_member(transaction, user)


@router.delete("/members/{user_id}/forwarded-numbers/{phone}")
def release_forwarded_number(
    runtime: CurrentRuntime, admin: CurrentAdmin, user_id: UUID, phone: str
) -> MemberResponse:
    with runtime.begin() as transaction:
        user = members.get_member(transaction, admin, user_id)
        members.release_number(transaction, admin, user, phone)
        return members.describe_member(transaction, user)


@router.put("/hours")
def set_team_hours(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: TeamHoursRequest
) -> TeamResponse:
    with runtime.begin() as transaction:
        return team_settings.set_team_hours(transaction, admin, request)


@router.put("/default-region")
def set_default_region(
    runtime: CurrentRuntime, admin: CurrentAdmin, request: SetDefaultRegionRequest
) -> TeamResponse:
    return team_settings.set_default_region(runtime, admin, request.region_id)
