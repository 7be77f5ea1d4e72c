"""Chooses the gateway for one delivery attempt: SMS, MMS or the chat network.

A submission is prepared in the transaction that claims the attempt, and called after its commit.
"""

from collections.abc import Callable, Sequence
from dataclasses import replace
from functools import partial

from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.media import links
from ledgerline.modules.media import service as media
from ledgerline.modules.media.models import Media
from ledgerline.modules.messaging import chat_window
from ledgerline.modules.messaging.models import Channel, Conversation, DeliveryAttempt, Message
from ledgerline.providers.chat_network.protocol import (
    ChatNetworkAddress,
    LinkedFile,
    OutboundChatMessage,
)
from ledgerline.providers.mms.protocol import MmsGateway, OutboundMms
from ledgerline.providers.sms.protocol import OutboundText
from ledgerline.providers.submission import MessageFile

# Returns the carrier's message id if the response itself confirms that the carrier has it.
Submission = Callable[[], str | None]

# Types that carriers pass on and phones show. Any other file goes as a link.
MMS_CONTENT_TYPES = {
    "audio/amr",
    "audio/mp4",
    "audio/mpeg",
    "image/gif",
    "image/jpeg",
    "image/png",
    "text/vcard",
    "video/3gpp",
    "video/mp4",
}


def prepare_submission(
    runtime: Runtime,
    transaction: Transaction,
    conversation: Conversation,
    message: Message,
    attempt: DeliveryAttempt,
) -> Submission | None:
    """Return None if the gateway that `message` needs is not configured."""
    sender = accounts.get_user(transaction, conversation.owner_id).get_business_number()
    recipient = next(item for item in conversation.contacts if item.id == attempt.contact_id)
    text = OutboundText(attempt.id, sender, recipient.phone, message.body)
    providers = runtime.providers
    if conversation.channel is Channel.CHAT_NETWORK:
        if providers.chat_network is None:
            return None
        chat_message = _build_chat_message(transaction, conversation, message, recipient, text)
        return partial(providers.chat_network.send_message, chat_message)

    embedded_media = _select_embedded_media(message, providers.mms)
    urls = [
        links.create_client_link(transaction, item)
        for item in message.attachments
        if item not in embedded_media
    ]
    text = replace(text, body="\n".join(filter(None, [message.body, *urls])))
    other_phones = [item.phone for item in conversation.contacts if item is not recipient]
    if not other_phones and not embedded_media:
        return partial(providers.sms.send_text, text) if providers.sms else None
    if providers.mms is None:
        return None
    return partial(_submit_mms, runtime, providers.mms, text, other_phones, embedded_media)


def _select_embedded_media(message: Message, gateway: MmsGateway | None) -> list[Media]:
    if gateway is None:
        return []
    remaining_bytes = gateway.max_size_bytes - len(message.body.encode())
    embedded_media = []
    for item in message.attachments:
        if item.content_type in MMS_CONTENT_TYPES and item.size_bytes <= remaining_bytes:
            embedded_media.append(item)
            remaining_bytes -= item.size_bytes
    return embedded_media


def _submit_mms(
    runtime: Runtime,
    gateway: MmsGateway,
    text: OutboundText,
    other_phones: Sequence[str],
    embedded_media: Sequence[Media],
) -> str:
    files = [
        MessageFile(item.file_name, item.content_type, media.read_content(runtime, item))
        for item in embedded_media
    ]
    return gateway.send_mms(OutboundMms(text, other_phones, files))


def _build_chat_message(
    transaction: Transaction,
    conversation: Conversation,
    message: Message,
    recipient: Contact,
    text: OutboundText,
) -> OutboundChatMessage:
    template = None
    if chat_window.requires_approved_template(conversation, transaction.now):
        template = chat_window.find_approved_template(transaction, conversation, message)
    return OutboundChatMessage(
        attempt_id=text.attempt_id,
        business_number=text.sender,
        recipient=ChatNetworkAddress.model_validate(recipient),
        text=text.body,
        template=template,
        files=[
            LinkedFile(
                url=links.create_client_link(transaction, item),
                file_name=item.file_name,
                content_type=item.content_type,
            )
            for item in message.attachments
        ],
    )
