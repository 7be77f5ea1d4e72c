from datetime import date, timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.context import SeedContext
from ledgerline.modules.automations import rules
from ledgerline.modules.automations.models import AutomationType
from ledgerline.modules.automations.schemas import CreateAutomationRequest
from ledgerline.modules.consent import service as consent
from ledgerline.modules.contacts import editing
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.schemas import ContactDetails
from ledgerline.modules.templates.models import Template

# Each rule is (template name, send time, enabled). The reply is off, so that a text from the
# simulator has the same result at any time of day.
RULES = {
    AutomationType.BIRTHDAY: ("Birthday", "09:00", True),
    AutomationType.ANNIVERSARY: ("Anniversary", "10:00", True),
    AutomationType.CHECK_IN: ("Check-in", "11:00", True),
    AutomationType.BUSINESS_HOURS_REPLY: ("After hours", "09:00", False),
}
ANNIVERSARIES = {
    "Margaret Okafor": date(1988, 9, 17),
    "Tom Becker": date(1996, 5, 25),
    "Linda Becker": date(1996, 5, 25),
    "Kenji Watanabe": date(2003, 4, 12),
}


def seed(context: SeedContext) -> None:
    actor, owner = context.get_actor("Alex"), context.get_user("Alex")
    with context.begin_at(context.now) as transaction:
        for name, anniversary in ANNIVERSARIES.items():
            contact = contacts.lock_contact(transaction, context.get_contact(name).id)
            contact.anniversary = anniversary
        for rule_type, (template_name, send_time, enabled) in RULES.items():
            template_id = transaction.session.scalars(
                select(Template.id).filter_by(team_id=actor.team_id, name=template_name)
            ).one()
            request = CreateAutomationRequest(
                id=uuid4(),
                type=rule_type,
                template_id=template_id,
                send_time=send_time,
                interval_days=90,
                enabled=enabled,
            )
            rules.create_rule(transaction, actor, request)
    with context.begin_at(context.now - timedelta(days=9)) as transaction:
        details = ContactDetails(name="Apex Lead Services", phone="+13055550199")
        consent.block_contact(
            transaction, actor, editing.create_contact(transaction, owner, details).id
        )
