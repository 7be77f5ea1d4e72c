from uuid import uuid4

from dev.seed.context import SeedContext
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.inbound.service import InboundMessage, receive_message
from ledgerline.modules.messaging import conversations, outbound
from ledgerline.modules.messaging.models import Channel

# Inbound texts from this many days ago or earlier have been read.
READ_AGE_DAYS = 1


def seed_message(
    context: SeedContext,
    advisor_name: str,
    phone: str,
    days_ago: int,
    time_of_day: str,
    direction: str,
    body: str,
) -> None:
    advisor = context.get_user(advisor_name)
    with context.begin_at(context.get_past_time(days_ago, time_of_day)) as transaction:
        contact = contacts.get_or_create_contact(transaction, advisor, phone)
        conversation = conversations.get_or_create_conversation(transaction, Channel.SMS, [contact])
        if direction == "out":
            outbound.add_outbound_message(transaction, conversation, body)
        else:
            inbound = InboundMessage(
                provider_message_id=str(uuid4()),
                sender=phone,
                recipient=advisor.get_business_number(),
                body=body,
            )
            receive_message(transaction, inbound)
        if days_ago >= READ_AGE_DAYS:
            conversations.mark_read(transaction, conversation, transaction.now)
    if direction == "out":
        context.deliver_messages()
