"""Orchestrates everything that one message from a client causes, in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select

from ledgerline.core.errors import NotFoundError
from ledgerline.core.idempotency import IdempotencyKey, is_repeated_write
from ledgerline.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import User
from ledgerline.modules.archive import service as archive
from ledgerline.modules.archive.schemas import RecordContent, RecordParticipant
from ledgerline.modules.automations import sending as automations
from ledgerline.modules.callback_checks import service as callback_checks
from ledgerline.modules.consent import service as consent
from ledgerline.modules.consent.keywords import Keyword, detect_keyword
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.flagging import service as flagging
from ledgerline.modules.media import service as media
from ledgerline.modules.media.uploads import store_inbound_media
from ledgerline.modules.messaging import cancellation, conversations, messages, outbound
from ledgerline.modules.messaging.models import Channel, MessageKind
from ledgerline.modules.notifications import service as notifications
from ledgerline.modules.notifications.models import NotificationKind
from ledgerline.providers.submission import MessageFile

UNSHOWN_SOURCE_TYPE = "unshown_client_message"


@dataclass(frozen=True, kw_only=True)
class InboundMessage:
    """A message as its provider reports it; the numbers are not yet normalized."""

    provider_message_id: str
    channel: Channel = Channel.SMS
    sender: str
    sender_chat_network_id: str | None = None
    recipient: str
    # Everyone that a group text addresses. It may include `recipient`.
    group_recipients: Sequence[str] = ()
    body: str
    media_ids: Sequence[UUID] = ()


def receive_message_with_files(
    runtime: Runtime, inbound: InboundMessage, files: Sequence[MessageFile]
) -> None:
    with runtime.read() as transaction:
        owner = _get_owner(transaction, inbound)
        # Checked early too, so that a repeated webhook does not store its files again.
        if transaction.session.get(IdempotencyKey, _get_message_id(inbound)):
            return
    # One transaction each, because concurrent upserts of several contacts deadlock on gap locks.
    for phone in _get_participant_phones(owner, inbound):
        with runtime.begin() as transaction:
            contacts.get_or_create_contact(transaction, owner, phone)
    media_ids = [store_inbound_media(runtime, file.content, file.file_name).id for file in files]
    with runtime.begin() as transaction:
        receive_message(transaction, replace(inbound, media_ids=media_ids))


def receive_message(transaction: Transaction, inbound: InboundMessage) -> None:
    owner = _get_owner(transaction, inbound)
    message_id = _get_message_id(inbound)
    if is_repeated_write(transaction, message_id):
        return
    keyword = detect_keyword(inbound.body)
    phone = _parse_phone(inbound.sender)
    if phone is None:
        # A short code or an alphanumeric sender cannot be a contact.
        _record_consent(transaction, owner, inbound, keyword)
        _archive_unshown_message(transaction, owner, message_id, inbound, "automated sender")
        return

    participants = _get_or_create_participants(transaction, owner, inbound, phone)
    contact = next(participant for participant in participants if participant.phone == phone)
    _record_consent(transaction, owner, inbound, keyword)
    contact = contacts.lock_contact(transaction, contact.id)
    if contact.blocked:
        _archive_unshown_message(transaction, owner, message_id, inbound, "blocked number")
        flagging.flag_message(
            transaction,
            team_id=owner.team_id,
            advisor_id=owner.id,
            message_id=message_id,
            is_inbound=True,
            client_labels=[contact.sort_name],
            body=inbound.body,
        )
        return

    contact.chat_network_id = inbound.sender_chat_network_id or contact.chat_network_id
    conversation = conversations.get_or_create_conversation(
        transaction, inbound.channel, participants
    )
    message = messages.add_inbound_message(
        transaction,
        conversation,
        contact,
        message_id=message_id,
        body=inbound.body,
        media_ids=inbound.media_ids,
    )
    callback_checks.open_check_if_needed(transaction, contact, message)
    notifications.notify_user(
        transaction,
        owner.id,
        NotificationKind.CLIENT_MESSAGE,
        title=contact.sort_name,
        path=f"/conversations/{conversation.id}",
        message_text=conversation.last_message_preview,
    )
    if conversation.next_scheduled_for:
        scheduled_messages = cancellation.list_scheduled_messages(transaction, conversation)
        cancellation.cancel_on_reply(transaction, conversation, scheduled_messages)
    if keyword is Keyword.HELP and contact.can_be_messaged:
        _send_help_reply(transaction, inbound.channel, contact)
    elif keyword is None:
        automations.send_auto_reply(transaction, conversation, contact)


def _get_owner(transaction: Transaction, inbound: InboundMessage) -> User:
    business_number = normalize_phone_number(inbound.recipient)
    owner = accounts.find_user_by_business_number(transaction, business_number)
    if owner is None:
        raise NotFoundError("No advisor has this business number.")
    return owner


def _get_message_id(inbound: InboundMessage) -> UUID:
    business_number = normalize_phone_number(inbound.recipient)
    return uuid5(
        NAMESPACE_URL, f"{inbound.channel}:{business_number}:{inbound.provider_message_id}"
    )


def _parse_phone(address: str) -> str | None:
    """Return None for an address such as a short code or an email address."""
    try:
        return normalize_phone_number(address)
    except InvalidPhoneNumberError:
        return None


def _get_participant_phones(owner: User, inbound: InboundMessage) -> set[str]:
    phones = set(filter(None, map(_parse_phone, [inbound.sender, *inbound.group_recipients])))
    # The two differ for a number that is forwarded to `owner`.
    return phones - {owner.get_business_number(), normalize_phone_number(inbound.recipient)}


def _record_consent(
    transaction: Transaction, owner: User, inbound: InboundMessage, keyword: Keyword | None
) -> None:
    if keyword is Keyword.STOP:
        for sender_phone in _list_sender_phones(transaction, owner, inbound):
            consent.record_client_stop(transaction, owner.team_id, sender_phone, inbound.body)
    elif keyword is Keyword.START and (phone := _parse_phone(inbound.sender)):
        consent.record_client_start(transaction, owner.team_id, phone, inbound.body)


def _list_sender_phones(
    transaction: Transaction, owner: User, inbound: InboundMessage
) -> list[str]:
    """Include each number under which the team has stored the sender's chat network id."""
    phones = {_parse_phone(inbound.sender)}
    if inbound.sender_chat_network_id:
        statement = select(Contact.phone).filter_by(
            team_id=owner.team_id, chat_network_id=inbound.sender_chat_network_id
        )
        phones.update(transaction.session.scalars(statement))
    return sorted(filter(None, phones))


def _get_or_create_participants(
    transaction: Transaction, owner: User, inbound: InboundMessage, sender_phone: str
) -> list[Contact]:
    phones = sorted({sender_phone} | _get_participant_phones(owner, inbound))
    participants = [contacts.get_or_create_contact(transaction, owner, phone) for phone in phones]
    if len(participants) > 1:
        # In one statement, because concurrent texts would otherwise lock them in different orders.
        # A STOP or START also locks the teammates' contacts of the sender.
        is_participant = Contact.id.in_(contact.id for contact in participants)
        is_sender = (Contact.team_id == owner.team_id) & (Contact.phone == sender_phone)
        contacts.lock_contacts(transaction, is_participant | is_sender)
    return participants


def _send_help_reply(transaction: Transaction, channel: Channel, contact: Contact) -> None:
    """Reply to the sender alone, also when they asked in a group."""
    conversation = conversations.get_or_create_conversation(transaction, channel, [contact])
    team = accounts.get_team(transaction, conversation.team_id)
    body = f"{team.name}: reply here or call this number to reach us. Reply STOP to opt out."
    outbound.add_outbound_message(transaction, conversation, body, kind=MessageKind.AUTO_REPLY)


def _archive_unshown_message(
    transaction: Transaction, owner: User, message_id: UUID, inbound: InboundMessage, cause: str
) -> None:
    attachments = media.attach_media(
        transaction,
        inbound.media_ids,
        uploader_id=None,
        parent_type=UNSHOWN_SOURCE_TYPE,
        parent_id=message_id,
    )
    sender = _describe_sender(inbound.sender)
    advisor = RecordParticipant(name=owner.name, address=owner.get_business_number())
    other_phones = sorted(_get_participant_phones(owner, inbound) - {sender.address})
    other_recipients = [RecordParticipant(name=None, address=phone) for phone in other_phones]
    archive.add_record(
        transaction,
        team_id=owner.team_id,
        user_id=owner.id,
        source_type=UNSHOWN_SOURCE_TYPE,
        source_id=message_id,
        content=RecordContent(
            subject=f"Message from {cause} {inbound.sender} to {inbound.recipient}",
            sender=sender,
            recipients=[advisor, *other_recipients],
            thread_id=str(message_id),
            body=inbound.body,
            attachments=media.build_record_attachments(attachments),
        ),
    )


def _describe_sender(sender: str) -> RecordParticipant:
    if phone := _parse_phone(sender):
        return RecordParticipant(name=None, address=phone)
    return RecordParticipant(name=sender, address="automated-sender")
