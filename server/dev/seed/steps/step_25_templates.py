from uuid import uuid4

from dev.seed.context import SeedContext
from ledgerline.modules.templates import service as templates
from ledgerline.modules.templates.models import TemplateScope
from ledgerline.modules.templates.schemas import CreateTemplateRequest

# Keyed by (author, scope), then by the template's name.
TEMPLATES = {
    ("Alex", TemplateScope.TEAM): {
        "After hours": "Thanks for your message. Our office is closed, and {advisor_name} will reply on the next business day.",
        "Anniversary": "Happy anniversary, {first_name}! Warm wishes from {advisor_name}.",
        "Annual review": "Hi {first_name}, it's time for your annual review. Pick a slot that suits you: {booking_link}",
        "Birthday": "Happy birthday, {first_name}! Wishing you a wonderful year. {advisor_name}",
        "Check-in": "Hi {first_name}, it's {advisor_name}. It has been a while. Is there anything you'd like to go over?",
        "No trades by text": "For your protection, we can't take trade or transfer instructions by text. Please call me on this number.",
    },
    ("Alex", TemplateScope.PERSONAL): {
        "Documents ready": "{first_name}, your documents are ready to sign in the client portal.",
        "Running late": "Hi {first_name}, I'm running about 10 minutes late. Thanks for your patience.",
        "Thanks for meeting": "Great to see you today, {first_name}. I'll send a recap by tomorrow.",
    },
    ("Taylor", TemplateScope.TEAM): {
        "Welcome": "Welcome, {first_name}! This is {advisor_name}'s direct line for calls and texts.",
    },
}
APPROVED_NAMES = {"Annual review": "annual_review", "Check-in": "check_in"}


def seed(context: SeedContext) -> None:
    for (author_name, scope), bodies_by_name in TEMPLATES.items():
        actor = context.get_actor(author_name)
        with context.begin_at(context.get_past_time(40, "11:00")) as transaction:
            for name, body in bodies_by_name.items():
                request = CreateTemplateRequest(
                    id=uuid4(),
                    scope=scope,
                    name=name,
                    body=body,
                    approved_name=APPROVED_NAMES.get(name),
                )
                templates.create_template(transaction, actor, request)
