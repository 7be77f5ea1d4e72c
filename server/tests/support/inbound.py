from uuid import uuid4

from ledgerline.modules.inbound.service import InboundMessage, receive_message_with_files
from tests.support.messaging import CLIENT_PHONE


def receive_message(member, body="Hello", *, sender=CLIENT_PHONE, files=(), **fields):
    """Deliver a message to `member` without a webhook. `fields` are those of InboundMessage."""
    inbound = InboundMessage(
        provider_message_id=str(uuid4()),
        sender=sender,
        recipient=member.user.business_number,
        body=body,
        **fields,
    )
    receive_message_with_files(member.runtime, inbound, files)
