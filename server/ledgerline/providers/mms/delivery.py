"""Reads an MM7 DeliverReq: a message from a client."""

import mimetypes
import re
from dataclasses import dataclass
from xml.etree.ElementTree import Element

from ledgerline.providers.mms.soap import Envelope, MimePart, Mm7FormatError
from ledgerline.providers.submission import MessageFile

MAX_ADDRESS_LENGTH = 254
MAX_RECIPIENT_COUNT = 100
MAX_TEXT_LENGTH = 65_536

# Possessive quantifiers keep matching linear in the subject's length.
_PLACEHOLDER_SUBJECT = re.compile(r"\W*+(no ?subject)?\W*+", re.IGNORECASE)


@dataclass(frozen=True)
class DeliveredMms:
    provider_message_id: str
    sender: str
    # Everyone that the client addressed.
    recipients: list[str]
    # Those that this request delivers to: the ones not marked `displayOnly`.
    target_recipients: list[str]
    body: str
    files: list[MessageFile]


def parse_delivery(envelope: Envelope) -> DeliveredMms:
    sender_element = envelope.operation.find("{*}Sender/*")
    number_elements = envelope.operation.findall("{*}Recipients/*/{*}Number")
    message_id = envelope.get_text("LinkedID") or envelope.transaction_id
    if sender_element is None or not number_elements or not message_id:
        raise Mm7FormatError("DeliverReq needs a TransactionID, a Sender and Recipients")
    if len(number_elements) > MAX_RECIPIENT_COUNT:
        raise Mm7FormatError(f"Recipients exceeds MAX_RECIPIENT_COUNT={MAX_RECIPIENT_COUNT}")
    sender = _get_address(sender_element)
    subject = envelope.get_text("Subject")
    texts = [] if _PLACEHOLDER_SUBJECT.fullmatch(subject) else [subject]
    files = []
    for part in envelope.parts:
        if (text := _read_text(part)) is not None:
            texts.append(text)
        elif part.content_type != "application/smil":
            files.append(_read_file(part))
    body = "\n".join(texts)
    if len(body) > MAX_TEXT_LENGTH:
        raise Mm7FormatError(f"the text exceeds MAX_TEXT_LENGTH={MAX_TEXT_LENGTH}")
    return DeliveredMms(
        # MM7 does not promise that an id is never used again.
        provider_message_id=f"{sender}:{envelope.get_text('TimeStamp')}:{message_id}",
        sender=sender,
        recipients=[_get_address(element) for element in number_elements],
        target_recipients=[
            _get_address(element)
            for element in number_elements
            if element.get("displayOnly") not in ("true", "1")
        ],
        body=body,
        files=files,
    )


def _get_address(element: Element) -> str:
    address = (element.text or "").strip().removesuffix("/TYPE=PLMN")
    if len(address) > MAX_ADDRESS_LENGTH:
        raise Mm7FormatError(f"an address exceeds MAX_ADDRESS_LENGTH={MAX_ADDRESS_LENGTH}")
    return address


def _read_text(part: MimePart) -> str | None:
    """Return None also for text in an unknown charset, which is then archived intact as a file."""
    if part.content_type != "text/plain":
        return None
    try:
        text = part.content.decode(part.charset, "replace")
    except (LookupError, ValueError):
        return None
    # UTF-7 can decode to a lone surrogate, which MySQL cannot store.
    return text.encode(errors="replace").decode()


def _read_file(part: MimePart) -> MessageFile:
    default_name = f"Attachment{mimetypes.guess_extension(part.content_type) or ''}"
    return MessageFile(part.file_name or default_name, part.content_type, part.content)
