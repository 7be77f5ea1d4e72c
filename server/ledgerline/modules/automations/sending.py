"""Sends automated messages. Each decision is made under the contact's lock, so none repeats."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.automations import rules
from ledgerline.modules.automations.models import AutomationRecord, AutomationRule, AutomationType
from ledgerline.modules.automations.schedule import DailySchedule, get_next_send_date
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging import conversations, outbound
from ledgerline.modules.messaging.models import Channel, Conversation, Message, MessageKind
from ledgerline.modules.messaging.schemas import MAX_GROUP_SIZE
from ledgerline.modules.templates import rendering
from ledgerline.modules.templates.models import Template

RUN_JOB = JobType("run_automation", lease=timedelta(minutes=5))
AUTO_REPLY_INTERVAL = timedelta(hours=12)


def list_due_rule_ids(transaction: Transaction) -> list[UUID]:
    rows = transaction.session.execute(
        select(
            AutomationRule.id, AutomationRule.send_time, User.timezone, AutomationRule.last_run_on
        )
        .join(User, User.id == AutomationRule.owner_id)
        .where(
            AutomationRule.enabled_at.is_not(None),
            AutomationRule.type != AutomationType.BUSINESS_HOURS_REPLY,
            User.deactivated_at.is_(None),
        )
    )
    return [
        rule_id
        for rule_id, send_time, timezone, last_run_on in rows
        if DailySchedule(send_time, timezone).is_run_due(transaction.now, last_run_on)
    ]


def start_run(transaction: Transaction, rule_id: UUID) -> None:
    """Enqueue today's run, unless another worker already has."""
    rule = transaction.session.get(AutomationRule, rule_id, with_for_update=True)
    if rule is None:
        return
    schedule = rules.get_schedule(transaction, rule)
    if schedule.is_run_due(transaction.now, rule.last_run_on):
        rule.last_run_on = schedule.get_local_date(transaction.now)
        enqueue_job(transaction, RUN_JOB, rule.id)


def list_due_contact_ids(transaction: Transaction, rule_id: UUID) -> list[UUID]:
    rule = transaction.session.get(AutomationRule, rule_id)
    if rule is None:
        return []
    owner = accounts.get_user(transaction, rule.owner_id)
    owner_contacts = transaction.session.scalars(select(Contact).filter_by(owner_id=owner.id))
    return [
        contact.id for contact in owner_contacts if _get_due_date(transaction, rule, owner, contact)
    ]


def send_to_contact(transaction: Transaction, rule_id: UUID, contact_id: UUID) -> None:
    """Check everything again, because the rule, the contact and the date change during a run."""
    locked_contacts = contacts.lock_contacts(transaction, Contact.id == contact_id)
    rule = transaction.session.get(AutomationRule, rule_id)
    if rule is None or not locked_contacts:
        return
    [contact] = locked_contacts
    owner = accounts.get_user(transaction, rule.owner_id)
    today = _get_due_date(transaction, rule, owner, contact)
    if today is None:
        return
    record = _get_or_create_record(transaction, rule, contact)
    if record.sent_on == today:
        return
    if body := _render_or_record_skip(transaction, rule, record, [contact]):
        record.sent_on = today
        conversation = conversations.get_or_create_conversation(transaction, Channel.SMS, [contact])
        outbound.add_outbound_message(
            transaction,
            conversation,
            body,
            kind=MessageKind.AUTOMATION,
            template_id=rule.template_id,
        )


def publish_skips(transaction: Transaction, rule_id: UUID) -> None:
    rule = transaction.session.get(
        AutomationRule, rule_id, with_for_update=True, populate_existing=True
    )
    if rule:
        rules.publish_rule(transaction, rule)


def send_auto_reply(transaction: Transaction, conversation: Conversation, sender: Contact) -> None:
    """Answer an inbound message in the locked `conversation` if the team is closed."""
    rule = rules.find_rule(transaction, conversation.owner_id, AutomationType.BUSINESS_HOURS_REPLY)
    if rule is None or not rule.enabled or not conversation.can_be_messaged:
        return
    if len(conversation.contacts) > MAX_GROUP_SIZE:
        return
    team = accounts.get_team(transaction, conversation.team_id)
    is_open = team.business_hours.is_open_at(transaction.now, team.timezone)
    if is_open or _has_recent_auto_reply(transaction, conversation):
        return
    record = _get_or_create_record(transaction, rule, sender)
    was_skipped = record.skipped_at is not None
    if body := _render_or_record_skip(transaction, rule, record, conversation.contacts):
        outbound.add_outbound_message(
            transaction,
            conversation,
            body,
            kind=MessageKind.AUTO_REPLY,
            template_id=rule.template_id,
        )
    if was_skipped or record.skipped_at:
        publish_skips(transaction, rule.id)


def _get_due_date(
    transaction: Transaction, rule: AutomationRule, owner: User, contact: Contact
) -> date | None:
    """Return the owner's local date if today's run has started and includes `contact`."""
    schedule = DailySchedule(rule.send_time, owner.timezone)
    today = schedule.get_local_date(transaction.now)
    is_running = rule.last_run_on == today and owner.is_active and contact.owner_id == owner.id
    is_due = is_running and get_next_send_date(rule, schedule, contact, today) == today
    return today if is_due else None


def _get_or_create_record(
    transaction: Transaction, rule: AutomationRule, contact: Contact
) -> AutomationRecord:
    record = transaction.session.get(AutomationRecord, (contact.id, rule.type))
    return record or transaction.insert(AutomationRecord(contact_id=contact.id, type=rule.type))


def _render_or_record_skip(
    transaction: Transaction,
    rule: AutomationRule,
    record: AutomationRecord,
    recipients: list[Contact],
) -> str | None:
    body = transaction.session.get_one(Template, rule.template_id).body
    owner = accounts.get_user(transaction, rule.owner_id)
    values = rendering.get_variable_values(owner, recipients)
    record.missing_variables = list(rendering.list_missing_variables(body, values))
    record.is_too_long = rendering.is_too_long(body, values)
    is_skipped = record.missing_variables or record.is_too_long
    record.skipped_at = transaction.now if is_skipped else None
    return None if is_skipped else rendering.render_body(body, values)


def _has_recent_auto_reply(transaction: Transaction, conversation: Conversation) -> bool:
    statement = select(Message.id).where(
        Message.conversation_id == conversation.id,
        Message.occurred_at > transaction.now - AUTO_REPLY_INTERVAL,
        Message.kind == MessageKind.AUTO_REPLY,
        # The reply to HELP has no template, and does not count.
        Message.template_id.is_not(None),
    )
    return transaction.session.scalar(statement.limit(1)) is not None
