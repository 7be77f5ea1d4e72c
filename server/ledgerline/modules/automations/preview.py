from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.automations import rules
from ledgerline.modules.automations.models import AutomationRecord, AutomationRule
from ledgerline.modules.automations.schedule import ONE_DAY, get_next_send_date
from ledgerline.modules.automations.schemas import (
    AutomationDraft,
    AutomationPreview,
    UpcomingRecipient,
)
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.contacts.schemas import ContactResponse
from ledgerline.modules.templates import rendering
from ledgerline.modules.templates import service as templates

LISTED_RECIPIENT_COUNT = 5


def preview_rule(
    transaction: Transaction, actor: Actor, draft: AutomationDraft
) -> AutomationPreview:
    """Return who would get the next texts if `draft` were saved now and turned on."""
    rule = _build_unsaved_rule(transaction, actor, draft)
    owner = accounts.get_user(transaction, actor.user_id)
    body = templates.get_template(transaction, actor, rule.template_id).body
    schedule = rules.get_schedule(transaction, rule)
    first_date = schedule.get_next_run_date(transaction.now, rule.last_run_on)
    already_sent_ids = set(
        transaction.session.scalars(
            select(AutomationRecord.contact_id)
            .filter_by(type=rule.type, sent_on=first_date)
            .join(AutomationRecord.contact)
            .filter_by(owner_id=owner.id)
        )
    )
    texted_recipients: list[UpcomingRecipient] = []
    skipped_recipients: list[UpcomingRecipient] = []
    for contact in transaction.session.scalars(
        select(Contact).filter_by(owner_id=owner.id).order_by(Contact.sort_name)
    ):
        start_date = first_date + ONE_DAY if contact.id in already_sent_ids else first_date
        if send_on := get_next_send_date(rule, schedule, contact, start_date):
            values = rendering.get_variable_values(owner, [contact])
            recipient = UpcomingRecipient(
                contact=ContactResponse.model_validate(contact),
                send_on=send_on,
                missing_variables=rendering.list_missing_variables(body, values),
                is_too_long=rendering.is_too_long(body, values),
            )
            is_skipped = recipient.missing_variables or recipient.is_too_long
            (skipped_recipients if is_skipped else texted_recipients).append(recipient)
    for recipients in (texted_recipients, skipped_recipients):
        recipients.sort(key=lambda recipient: recipient.send_on)
    return AutomationPreview(
        recipient_count=len(texted_recipients),
        first_date_count=sum(
            recipient.send_on == texted_recipients[0].send_on for recipient in texted_recipients
        ),
        next_recipients=texted_recipients[:LISTED_RECIPIENT_COUNT],
        incomplete_count=len(skipped_recipients),
        next_incomplete=skipped_recipients[:LISTED_RECIPIENT_COUNT],
    )


def _build_unsaved_rule(
    transaction: Transaction, actor: Actor, draft: AutomationDraft
) -> AutomationRule:
    rule = AutomationRule(owner_id=actor.user_id, type=draft.type)
    if saved_rule := rules.find_rule(transaction, actor.user_id, draft.type):
        rule.send_time = saved_rule.send_time
        rule.enabled_at = saved_rule.enabled_at
        rule.last_run_on = saved_rule.last_run_on
    rules.apply_settings(transaction, actor, rule, draft.model_copy(update={"enabled": True}))
    return rule
