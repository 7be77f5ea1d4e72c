"""Archive records of client messages."""

from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.archive import service as archive
from ledgerline.modules.archive.schemas import RecordContent, RecordParticipant
from ledgerline.modules.flagging import service as flagging
from ledgerline.modules.media import service as media
from ledgerline.modules.messaging.models import Channel, Conversation, Message

MESSAGE_SOURCE_TYPE = "client_message"
CANCELLATION_SOURCE_TYPE = "client_message_canceled"
CHANNEL_LABELS = {Channel.SMS: "Text", Channel.CHAT_NETWORK: "Chat network message"}


def archive_message(transaction: Transaction, conversation: Conversation, message: Message) -> None:
    """Every origin passes here once, in its final wording, so this is also where it is flagged."""
    content = _build_content(transaction, conversation, message)
    _add_record(transaction, conversation, message, MESSAGE_SOURCE_TYPE, content)
    sender_id = message.sender_contact_id
    flagging.flag_message(
        transaction,
        team_id=conversation.team_id,
        advisor_id=conversation.owner_id,
        message_id=message.id,
        is_inbound=sender_id is not None,
        client_labels=[
            contact.sort_name
            for contact in conversation.contacts
            if sender_id in (None, contact.id)
        ],
        body=message.body,
    )


def archive_cancellation(
    transaction: Transaction, conversation: Conversation, message: Message
) -> None:
    """Note that a message which was archived when queued did not reach every recipient."""
    content = _build_content(transaction, conversation, message)
    content.subject = f"Canceled before sending: {content.subject}"
    _add_record(transaction, conversation, message, CANCELLATION_SOURCE_TYPE, content)


def _build_content(
    transaction: Transaction, conversation: Conversation, message: Message
) -> RecordContent:
    owner = accounts.get_user(transaction, conversation.owner_id)
    advisor = RecordParticipant(name=owner.name, address=owner.business_number or owner.email)
    clients = {
        contact.id: RecordParticipant(name=contact.name, address=contact.phone)
        for contact in conversation.contacts
    }
    sender = clients[message.sender_contact_id] if message.sender_contact_id else advisor
    recipients = [party for party in (advisor, *clients.values()) if party is not sender]
    recipient_addresses = ", ".join(recipient.address for recipient in recipients)
    label = CHANNEL_LABELS[conversation.channel]
    return RecordContent(
        subject=f"{label} from {sender.address} to {recipient_addresses}",
        sender=sender,
        recipients=recipients,
        thread_id=str(conversation.id),
        body=message.body,
        attachments=media.build_record_attachments(message.attachments),
    )


def _add_record(
    transaction: Transaction,
    conversation: Conversation,
    message: Message,
    source_type: str,
    content: RecordContent,
) -> None:
    archive.add_record(
        transaction,
        team_id=conversation.team_id,
        user_id=conversation.owner_id,
        source_type=source_type,
        source_id=message.id,
        content=content,
    )
