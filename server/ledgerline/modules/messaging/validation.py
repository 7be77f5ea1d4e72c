"""Rules for what an advisor writes."""

from datetime import datetime, timedelta

from dateutil.relativedelta import relativedelta

from ledgerline.core.errors import ConflictError, InvalidInputError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.messaging.models import Conversation, Message, MessageStatus
from ledgerline.modules.messaging.schemas import MAX_GROUP_SIZE
from ledgerline.modules.templates import rendering

MIN_SCHEDULE_DELAY = timedelta(minutes=2)
MAX_SCHEDULE_DELAY = relativedelta(years=1)


def prepare_body(
    transaction: Transaction, conversation: Conversation, body: str, *, has_attachments: bool
) -> str:
    """Return `body` with its variables filled in. A variable without a value is an error."""
    if not body.strip() and not has_attachments:
        raise InvalidInputError("empty_message", "Write a message first.", field="body")
    if not rendering.list_variables(body):
        return body
    owner = accounts.get_user(transaction, conversation.owner_id)
    values = rendering.get_variable_values(owner, conversation.contacts)
    if rendering.is_too_long(body, values):
        message = f"Filled in, this is longer than {rendering.MAX_BODY_LENGTH:,} characters."
        raise InvalidInputError("message_too_long", message, field="body")
    return rendering.render_body(body, values)


def check_group_size(conversation: Conversation) -> None:
    """A client can start a larger group than an advisor can send to."""
    if len(conversation.contacts) > MAX_GROUP_SIZE:
        raise ConflictError("group_too_large", f"A text can go to at most {MAX_GROUP_SIZE} people.")


def require_scheduled(message: Message) -> None:
    if message.status is not MessageStatus.SCHEDULED:
        raise ConflictError("not_scheduled", "This message is no longer scheduled.")


def check_send_time(send_time: datetime, now: datetime) -> None:
    if send_time <= now:
        # The usual cause is a message that was scheduled offline. It is never sent late.
        message = "Its send time has passed. Choose a new one."
        raise InvalidInputError("send_time_passed", message, field="scheduledFor")
    if not now + MIN_SCHEDULE_DELAY <= send_time <= now + MAX_SCHEDULE_DELAY:
        message = "Choose a time at least 2 minutes from now and at most 1 year ahead."
        raise InvalidInputError("invalid_send_time", message, field="scheduledFor")
