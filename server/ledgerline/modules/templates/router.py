from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ledgerline.core.dependencies import CurrentRuntime, PageQuery
from ledgerline.core.pagination import Page
from ledgerline.modules.auth.dependencies import CurrentActor
from ledgerline.modules.templates import service
from ledgerline.modules.templates.schemas import (
    CreateTemplateRequest,
    TemplateResponse,
    UpdateTemplateRequest,
)

router = APIRouter(tags=["templates"])


@router.get("/templates")
def list_templates(
    runtime: CurrentRuntime, actor: CurrentActor, page: PageQuery
) -> Page[TemplateResponse]:
    with runtime.read() as transaction:
        return service.list_templates(transaction, actor, page)


@router.post("/templates")
def create_template(
    runtime: CurrentRuntime, actor: CurrentActor, request: CreateTemplateRequest
) -> TemplateResponse:
    with runtime.begin() as transaction:
        return TemplateResponse.model_validate(service.create_template(transaction, actor, request))


@router.put("/templates/{template_id}")
def update_template(
    runtime: CurrentRuntime, actor: CurrentActor, template_id: UUID, request: UpdateTemplateRequest
) -> TemplateResponse:
    with runtime.begin() as transaction:
        template = service.update_template(transaction, actor, template_id, request)
        return TemplateResponse.model_validate(template)


@router.delete("/templates/{template_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_template(runtime: CurrentRuntime, actor: CurrentActor, template_id: UUID) -> None:
    with runtime.begin() as transaction:
        service.delete_template(transaction, actor, template_id)
