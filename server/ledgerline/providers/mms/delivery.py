"""Reads an MM7 DeliverReq: a message from a client."""

import mimetypes
import re
from dataclasses import dataclass
from email.message import Message
from xml.etree.ElementTree import Element

from ledgerline.providers.mms.soap import Envelope, Mm7FormatError, get_part_content
from ledgerline.providers.submission import MessageFile

_PLACEHOLDER_SUBJECT = re.compile(r"\W*(no ?subject)?\W*", re.IGNORECASE)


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
    sender = _get_address(sender_element)
    subject = envelope.get_text("Subject")
    texts = [] if _PLACEHOLDER_SUBJECT.fullmatch(subject) else [subject]
    files = []
    for part in envelope.parts:
        if part.get_content_type() == "text/plain":
            texts.append(
                get_part_content(part).decode(part.get_content_charset("utf-8"), "replace")
            )
        elif part.get_content_type() != "application/smil":
            files.append(_read_file(part))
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
        body="\n".join(texts),
        files=files,
    )


def _get_address(element: Element) -> str:
    return (element.text or "").strip().removesuffix("/TYPE=PLMN")


def _read_file(part: Message) -> MessageFile:
    content_type = part.get_content_type()
    default_name = f"Attachment{mimetypes.guess_extension(content_type) or ''}"
    file_name = part.get_filename() or part.get("Content-Location", default_name)
    return MessageFile(str(file_name), content_type, get_part_content(part))
