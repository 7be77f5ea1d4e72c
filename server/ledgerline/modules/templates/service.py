from collections.abc import Callable
from uuid import UUID

from sqlalchemy import Select, or_, select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from ledgerline.core.events import EventPayload
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.audit import service as audit
from ledgerline.modules.templates.models import Template, TemplateScope
from ledgerline.modules.templates.schemas import (
    CreateTemplateRequest,
    TemplateDeletedEvent,
    TemplateResponse,
    TemplateUpdatedEvent,
    UpdateTemplateRequest,
)

DeletionHandler = Callable[[Transaction, UUID], None]

deletion_handlers: list[DeletionHandler] = []


def find_template(
    transaction: Transaction, team_id: UUID, user_id: UUID, template_id: UUID
) -> Template | None:
    """Return the template if it is the user's own or the team's."""
    statement = _select_visible(team_id, user_id).where(Template.id == template_id)
    return transaction.session.scalar(statement)


def get_template(transaction: Transaction, actor: Actor, template_id: UUID) -> Template:
    return _require_template(find_template(transaction, actor.team_id, actor.user_id, template_id))


def list_templates(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[TemplateResponse]:
    return fetch_page(
        transaction.session,
        _select_visible(actor.team_id, actor.user_id),
        page,
        sort_columns=(Template.name, Template.id),
        descending=False,
        serialize=TemplateResponse.model_validate,
    )


def create_template(
    transaction: Transaction, actor: Actor, request: CreateTemplateRequest
) -> Template:
    if is_repeated_write(transaction, request.id, actor.user_id, request):
        return get_template(transaction, actor, request.id)
    owner_id = actor.user_id if request.scope is TemplateScope.PERSONAL else None
    template = Template(id=request.id, team_id=actor.team_id, owner_id=owner_id)
    _require_editor(actor, template)
    _set_content(template, request)
    _publish_update(transaction, transaction.insert(template))
    _audit_team_template(transaction, actor, template, "added")
    return template


def update_template(
    transaction: Transaction, actor: Actor, template_id: UUID, request: UpdateTemplateRequest
) -> Template:
    template = _lock_editable_template(transaction, actor, template_id)
    _set_content(template, request)
    _publish_update(transaction, template)
    _audit_team_template(transaction, actor, template, "changed")
    return template


def delete_template(transaction: Transaction, actor: Actor, template_id: UUID) -> None:
    template = _lock_editable_template(transaction, actor, template_id)
    for handler in deletion_handlers:
        handler(transaction, template.id)
    transaction.session.flush()
    transaction.session.delete(template)
    _publish_event(transaction, template, TemplateDeletedEvent(template_id=template.id))
    _audit_team_template(transaction, actor, template, "deleted")


def handle_deletion(handler: DeletionHandler) -> DeletionHandler:
    """The handler removes its module's references to a template, or raises to keep it."""
    deletion_handlers.append(handler)
    return handler


def _select_visible(team_id: UUID, user_id: UUID) -> Select[Template]:
    return select(Template).where(
        Template.team_id == team_id, or_(Template.owner_id == user_id, Template.owner_id.is_(None))
    )


def _lock_editable_template(transaction: Transaction, actor: Actor, template_id: UUID) -> Template:
    statement = _select_visible(actor.team_id, actor.user_id).where(Template.id == template_id)
    template = _require_template(transaction.session.scalar(statement.with_for_update()))
    _require_editor(actor, template)
    return template


def _require_template(template: Template | None) -> Template:
    if template is None:
        raise NotFoundError("This template was not found.")
    return template


def _require_editor(actor: Actor, template: Template) -> None:
    if template.scope is TemplateScope.TEAM and not actor.is_admin:
        raise ForbiddenError("admin_required", "Only an admin can change team templates.")


def _set_content(template: Template, request: UpdateTemplateRequest) -> None:
    if request.approved_name and template.scope is TemplateScope.PERSONAL:
        raise InvalidInputError(
            "approval_requires_team_scope",
            "Only a team template can be approved for the chat network.",
            field="approvedName",
        )
    keeps_approval = request.approved_name and request.approved_name == template.approved_name
    if keeps_approval and request.body != template.body:
        raise InvalidInputError(
            "approval_outdated",
            "The network approved the earlier wording. Enter the new approved name, or clear it.",
            field="approvedName",
        )
    template.name, template.body = request.name, request.body
    template.approved_name = request.approved_name


def _audit_team_template(
    transaction: Transaction, actor: Actor, template: Template, verb: str
) -> None:
    if template.scope is TemplateScope.TEAM:
        action = f"template.{verb}"
        description = f"{verb.capitalize()} the team template “{template.name}”"
        audit.record_action(transaction, actor, action, description, subject_id=template.id)


def _publish_update(transaction: Transaction, template: Template) -> None:
    template.version += 1
    event = TemplateUpdatedEvent(template=TemplateResponse.model_validate(template))
    _publish_event(transaction, template, event)


def _publish_event(transaction: Transaction, template: Template, event: EventPayload) -> None:
    audience = None if template.owner_id is None else [template.owner_id]
    transaction.publish(template.team_id, event, audience=audience)
