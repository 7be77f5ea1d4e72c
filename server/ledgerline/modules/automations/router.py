from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.automations import preview, rules
from ledgerline.modules.automations.schemas import (
    AutomationDraft,
    AutomationPreview,
    AutomationResponse,
    AutomationSettings,
    CreateAutomationRequest,
    SkippedContact,
)

router = APIRouter(prefix="/automations", tags=["automations"])


@router.get("")
def list_automations(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery
) -> Page[AutomationResponse]:
    with runtime.read() as transaction:
        return rules.list_rules(transaction, actor, page)


@router.post("")
def create_automation(
    runtime: CurrentRuntime, actor: CurrentActor, request: CreateAutomationRequest
) -> AutomationResponse:
    with runtime.begin() as transaction:
        return rules.serialize_rule(transaction, rules.create_rule(transaction, actor, request))


@router.post("/preview")
def preview_automation(
    runtime: CurrentRuntime, actor: CurrentActor, request: AutomationDraft
) -> AutomationPreview:
    with runtime.read() as transaction:
        return preview.preview_rule(transaction, actor, request)


@router.put("/{automation_id}")
def update_automation(
    runtime: CurrentRuntime, actor: CurrentActor, automation_id: UUID, request: AutomationSettings
) -> AutomationResponse:
    with runtime.begin() as transaction:
        rule = rules.update_rule(transaction, actor, automation_id, request)
        return rules.serialize_rule(transaction, rule)


@router.delete("/{automation_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_automation(runtime: CurrentRuntime, actor: CurrentActor, automation_id: UUID) -> None:
    with runtime.begin() as transaction:
        rules.delete_rule(transaction, actor, automation_id)


@router.get("/{automation_id}/skipped-contacts")
def list_skipped_contacts(
    runtime: CurrentRuntime, actor: CurrentActor, automation_id: UUID, page: PageQuery
) -> Page[SkippedContact]:
    with runtime.read() as transaction:
        rule = rules.get_rule(transaction, actor, automation_id)
        return rules.list_skipped_contacts(transaction, rule, page)
