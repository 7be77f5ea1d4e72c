"""Creating, changing and reading rules. An owner has at most one of each type."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import contains_eager

from ledgerline.core.actor import Actor
from ledgerline.core.errors import ConflictError, InvalidInputError, NotFoundError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.pagination import Page, PageRequest, fetch_page
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.automations.models import AutomationRecord, AutomationRule, AutomationType
from ledgerline.modules.automations.schedule import DailySchedule
from ledgerline.modules.automations.schemas import (
    AutomationDeletedEvent,
    AutomationResponse,
    AutomationSettings,
    AutomationUpdatedEvent,
    CreateAutomationRequest,
    SkippedContact,
)
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.templates import service as templates

SKIP_VISIBILITY = timedelta(days=30)


def find_rule(
    transaction: Transaction, owner_id: UUID, rule_type: AutomationType
) -> AutomationRule | None:
    statement = select(AutomationRule).filter_by(owner_id=owner_id, type=rule_type)
    return transaction.session.scalar(statement)


def get_rule(
    transaction: Transaction, actor: Actor, rule_id: UUID, *, is_locking: bool = False
) -> AutomationRule:
    rule = transaction.session.get(AutomationRule, rule_id, with_for_update=is_locking)
    if rule is None or rule.owner_id != actor.user_id:
        raise NotFoundError("This automation was not found.")
    return rule


def get_schedule(transaction: Transaction, rule: AutomationRule) -> DailySchedule:
    return DailySchedule(rule.send_time, accounts.get_user(transaction, rule.owner_id).timezone)


def list_rules(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[AutomationResponse]:
    return fetch_page(
        transaction.session,
        select(AutomationRule).filter_by(owner_id=actor.user_id),
        page,
        sort_columns=(AutomationRule.id,),
        descending=False,
        serialize=lambda rule: serialize_rule(transaction, rule),
    )


def create_rule(
    transaction: Transaction, actor: Actor, request: CreateAutomationRequest
) -> AutomationRule:
    if is_repeated_write(transaction, request.id, actor.user_id, request):
        return get_rule(transaction, actor, request.id)
    if find_rule(transaction, actor.user_id, request.type):
        raise ConflictError("automation_exists", "You already have this automation.")
    rule = AutomationRule(
        id=request.id, team_id=actor.team_id, owner_id=actor.user_id, type=request.type
    )
    apply_settings(transaction, actor, rule, request)
    publish_rule(transaction, transaction.insert(rule))
    return rule


def update_rule(
    transaction: Transaction, actor: Actor, rule_id: UUID, settings: AutomationSettings
) -> AutomationRule:
    rule = get_rule(transaction, actor, rule_id, is_locking=True)
    apply_settings(transaction, actor, rule, settings)
    publish_rule(transaction, rule)
    return rule


def delete_rule(transaction: Transaction, actor: Actor, rule_id: UUID) -> None:
    transaction.session.delete(get_rule(transaction, actor, rule_id, is_locking=True))
    event = AutomationDeletedEvent(automation_id=rule_id)
    transaction.publish(actor.team_id, event, audience=[actor.user_id])


@templates.handle_deletion
def release_template(transaction: Transaction, template_id: UUID) -> None:
    """Keep a template that an active member's rule uses, so that no rule stops unnoticed."""
    statement = select(AutomationRule).filter_by(template_id=template_id)
    for rule in transaction.session.scalars(statement).all():
        owner = accounts.get_user(transaction, rule.owner_id)
        if owner.is_active:
            message = (
                f"{owner.name} uses this template in an automation, which needs another first."
            )
            raise ConflictError("template_in_use", message)
        transaction.session.delete(rule)


def apply_settings(
    transaction: Transaction, actor: Actor, rule: AutomationRule, settings: AutomationSettings
) -> None:
    """Saving never sends at once: a send time that has passed today first applies tomorrow."""
    if not templates.find_template(transaction, actor.team_id, actor.user_id, settings.template_id):
        raise InvalidInputError("unknown_template", "Choose a template.", field="templateId")
    is_check_in = rule.type is AutomationType.CHECK_IN
    if is_check_in and settings.interval_days is None:
        raise InvalidInputError("interval_required", "Enter the days.", field="intervalDays")
    is_rescheduled = not rule.enabled or rule.send_time != settings.send_time
    rule.template_id = settings.template_id
    rule.send_time = settings.send_time
    rule.interval_days = settings.interval_days if is_check_in else None
    rule.enabled_at = (rule.enabled_at or transaction.now) if settings.enabled else None
    if is_rescheduled:
        schedule = get_schedule(transaction, rule)
        has_passed = schedule.has_send_time_passed(transaction.now)
        rule.last_run_on = schedule.get_local_date(transaction.now) if has_passed else None


def list_skipped_contacts(
    transaction: Transaction, rule: AutomationRule, page: PageRequest
) -> Page[SkippedContact]:
    return fetch_page(
        transaction.session,
        _select_skips(transaction, rule).options(contains_eager(AutomationRecord.contact)),
        page,
        sort_columns=(AutomationRecord.skipped_at, AutomationRecord.contact_id),
        descending=True,
        serialize=SkippedContact.model_validate,
    )


def serialize_rule(transaction: Transaction, rule: AutomationRule) -> AutomationResponse:
    response = AutomationResponse.model_validate(rule)
    count_statement = select(func.count()).select_from(_select_skips(transaction, rule).subquery())
    response.skipped_count = transaction.session.scalars(count_statement).one()
    return response


def publish_rule(transaction: Transaction, rule: AutomationRule) -> None:
    rule.version += 1
    event = AutomationUpdatedEvent(automation=serialize_rule(transaction, rule))
    transaction.publish(rule.team_id, event, audience=[rule.owner_id])


def _select_skips(transaction: Transaction, rule: AutomationRule) -> Select[AutomationRecord]:
    return (
        select(AutomationRecord)
        .join(AutomationRecord.contact)
        .where(
            Contact.owner_id == rule.owner_id,
            AutomationRecord.type == rule.type,
            AutomationRecord.skipped_at > transaction.now - SKIP_VISIBILITY,
        )
    )
