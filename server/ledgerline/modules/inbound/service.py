"""Orchestrates everything that one message from a client causes, in one transaction."""

from dataclasses import dataclass
from uuid import NAMESPACE_URL, UUID, uuid5

from ledgerline.core.errors import NotFoundError
from ledgerline.core.idempotency import is_repeated_write
from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.archive import service as archive
from ledgerline.modules.archive.schemas import RecordContent, RecordParticipant
from ledgerline.modules.consent import service as consent
from ledgerline.modules.consent.keywords import Keyword, detect_keyword
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.messaging import conversations, messages, outbound
from ledgerline.modules.messaging.models import Channel, Conversation, MessageKind

UNSHOWN_SOURCE_TYPE = "unshown_client_message"


@dataclass(frozen=True, kw_only=True)
class InboundMessage:
    """A message as its provider reports it; the numbers are not yet normalized."""

    provider_message_id: str
    channel: Channel = Channel.SMS
    sender: str
    recipient: str
    body: str


def receive_message(transaction: Transaction, inbound: InboundMessage) -> None:
    business_number = normalize_phone_number(inbound.recipient)
    owner = accounts.find_user_by_business_number(transaction, business_number)
    if owner is None:
        raise NotFoundError("No advisor has this business number.")
    message_id = uuid5(
        NAMESPACE_URL, f"{inbound.channel}:{business_number}:{inbound.provider_message_id}"
    )
    if is_repeated_write(transaction, message_id):
        return
    try:
        phone = normalize_phone_number(inbound.sender)
    except InvalidPhoneNumberError:
        # A short code or an alphanumeric sender cannot be a contact.
        _archive_unshown_message(transaction, owner, message_id, inbound, "automated sender")
        return

    contact = contacts.get_or_create_contact(transaction, owner, phone)
    keyword = detect_keyword(inbound.body)
    if keyword is Keyword.STOP:
        consent.record_client_stop(transaction, owner.team_id, phone, inbound.body)
    elif keyword is Keyword.START:
        consent.record_client_start(transaction, owner.team_id, phone, inbound.body)
    contact = contacts.lock_contact(transaction, contact.id)
    if contact.blocked:
        _archive_unshown_message(transaction, owner, message_id, inbound, "blocked number")
        return

    conversation = conversations.get_or_create_conversation(transaction, inbound.channel, [contact])
    messages.add_inbound_message(
        transaction, conversation, contact, message_id=message_id, body=inbound.body
    )
    if keyword is Keyword.HELP and conversation.can_be_messaged:
        _send_help_reply(transaction, conversation)


def _send_help_reply(transaction: Transaction, conversation: Conversation) -> None:
    team = accounts.get_team(transaction, conversation.team_id)
    body = f"{team.name}: reply here or call this number to reach us. Reply STOP to opt out."
    outbound.add_outbound_message(transaction, conversation, body, kind=MessageKind.AUTO_REPLY)


def _archive_unshown_message(
    transaction: Transaction, owner: User, message_id: UUID, inbound: InboundMessage, cause: str
) -> None:
    archive.add_record(
        transaction,
        team_id=owner.team_id,
        user_id=owner.id,
        source_type=UNSHOWN_SOURCE_TYPE,
        source_id=message_id,
        content=RecordContent(
            subject=f"Message from {cause} {inbound.sender} to {inbound.recipient}",
            sender=_describe_sender(inbound.sender),
            recipients=[RecordParticipant(name=owner.name, address=owner.get_business_number())],
            thread_id=str(message_id),
            body=inbound.body,
        ),
    )


def _describe_sender(sender: str) -> RecordParticipant:
    try:
        return RecordParticipant(name=None, address=normalize_phone_number(sender))
    except InvalidPhoneNumberError:
        return RecordParticipant(name=sender, address="automated-sender")
