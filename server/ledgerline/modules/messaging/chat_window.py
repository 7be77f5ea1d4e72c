"""The chat network's rule: free text only within 24 hours of the client's last message."""

from datetime import datetime, timedelta

from ledgerline.core.errors import ConflictError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.messaging.models import Channel, Conversation, Message
from ledgerline.modules.templates import rendering
from ledgerline.modules.templates import service as templates
from ledgerline.providers.chat_network.protocol import ApprovedTemplate

WINDOW_DURATION = timedelta(hours=24)


def requires_approved_template(conversation: Conversation, send_time: datetime) -> bool:
    if conversation.channel is not Channel.CHAT_NETWORK:
        return False
    last_inbound_at = conversation.last_inbound_at
    return last_inbound_at is None or send_time >= last_inbound_at + WINDOW_DURATION


def find_approved_template(
    transaction: Transaction, conversation: Conversation, message: Message
) -> ApprovedTemplate | None:
    """Return the approved template that `message` is, unedited and without attachments."""
    if message.template_id is None or message.attachments:
        return None
    template = templates.find_template(
        transaction, conversation.team_id, conversation.owner_id, message.template_id
    )
    if template is None or template.approved_name is None:
        return None
    owner = accounts.get_user(transaction, conversation.owner_id)
    values = rendering.get_variable_values(owner, conversation.contacts)
    if rendering.list_missing_variables(template.body, values):
        return None
    if rendering.render_body(template.body, values) != message.body:
        return None
    variables = {name.value: values[name] or "" for name in rendering.list_variables(template.body)}
    return ApprovedTemplate(name=template.approved_name, variables=variables)


def is_message_allowed(
    transaction: Transaction, conversation: Conversation, message: Message, send_time: datetime
) -> bool:
    if not requires_approved_template(conversation, send_time):
        return True
    return find_approved_template(transaction, conversation, message) is not None


def check_window(transaction: Transaction, conversation: Conversation, message: Message) -> None:
    """Refuse `message` if the window is closed now, or at its scheduled time."""
    send_time = max(message.occurred_at, transaction.now)
    if not is_message_allowed(transaction, conversation, message, send_time):
        raise ConflictError(
            "window_closed",
            "More than 24 hours after the client’s last message, the chat network accepts only "
            "an approved template.",
        )
