"""Submits multimedia and group messages to a carrier's MMS center over MM7."""

import base64
import hmac
from email.message import MIMEPart
from email.policy import SMTP
from uuid import uuid4
from xml.etree.ElementTree import Element, tostring

import httpx
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.mms import soap
from ledgerline.providers.mms.protocol import DEFAULT_MAX_SIZE_BYTES, OutboundMms
from ledgerline.providers.mms.soap import add_element
from ledgerline.providers.submission import (
    MessageFile,
    MessageRejectedError,
    translate_transport_errors,
)

TIMEOUT_SECONDS = 15
CALLBACK_USERNAME = "mm7"
SMIL_TAGS = {"text": "text", "image": "img", "audio": "audio", "video": "video"}


class Mm7Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MM7_")

    url: str
    username: str
    password: SecretStr
    vasp_id: str
    vas_id: str
    callback_password: SecretStr = Field(min_length=32)
    max_size_bytes: int = Field(default=DEFAULT_MAX_SIZE_BYTES, ge=0)


class Mm7Gateway:
    def __init__(self, settings: Mm7Settings) -> None:
        self.max_size_bytes = settings.max_size_bytes
        self._settings = settings
        credentials = (settings.username, settings.password.get_secret_value())
        self._client = httpx.Client(auth=credentials, timeout=TIMEOUT_SECONDS)

    def send_mms(self, mms: OutboundMms) -> str:
        envelope = soap.serialize_envelope(str(mms.text.attempt_id), self._build_submission(mms))
        request = _build_related_part(
            "request",
            [_build_part("envelope", "text/xml", envelope, cte="8bit"), _build_content(mms)],
        )
        _, _, body = request.as_bytes().partition(b"\r\n\r\n")
        headers = {"Content-Type": str(request["Content-Type"]), "SOAPAction": '""'}
        with translate_transport_errors("The MMS center"):
            response = self._client.post(self._settings.url, content=body, headers=headers)
        return _read_message_id(response)

    def is_callback_authentic(self, authorization: str) -> bool:
        credentials = f"{CALLBACK_USERNAME}:{self._settings.callback_password.get_secret_value()}"
        expected_header = b"Basic " + base64.b64encode(credentials.encode())
        return hmac.compare_digest(authorization.encode(), expected_header)

    def _build_submission(self, mms: OutboundMms) -> Element:
        operation = soap.create_operation("SubmitReq")
        identification = add_element(operation, "SenderIdentification")
        add_element(identification, "VASPID", self._settings.vasp_id)
        add_element(identification, "VASID", self._settings.vas_id)
        add_element(add_element(identification, "SenderAddress"), "Number", mms.text.sender)
        recipients = add_element(add_element(operation, "Recipients"), "To")
        add_element(recipients, "Number", mms.text.recipient)
        for phone in mms.other_recipients:
            add_element(recipients, "Number", phone, displayOnly="true")
        add_element(operation, "DeliveryReport", "true")
        add_element(operation, "Content", href="cid:content", allowAdaptations="true")
        return operation


def _build_content(mms: OutboundMms) -> MIMEPart:
    files = list(mms.files)
    if mms.text.body:
        files.append(MessageFile("text.txt", "text/plain", mms.text.body.encode()))
    parts = [
        _build_part(f"part{index}", file.content_type, file.content, filename=file.file_name)
        for index, file in enumerate(files)
    ]
    # Some carriers refuse a message without a SMIL presentation.
    smil = Element("smil")
    slides = add_element(smil, "body")
    for index, part in enumerate(parts):
        tag = SMIL_TAGS.get(part.get_content_maintype(), "ref")
        add_element(add_element(slides, "par"), tag, src=f"cid:part{index}")
    presentation = _build_part("presentation", "application/smil", tostring(smil))
    return _build_related_part("content", [presentation, *parts])


def _build_part(
    content_id: str,
    content_type: str,
    content: bytes,
    *,
    cte: str = "base64",
    filename: str | None = None,
) -> MIMEPart:
    part = MIMEPart(SMTP)
    main_type, subtype = content_type.split("/")
    part.set_content(
        content,
        main_type,
        subtype,
        cte=cte,
        cid=f"<{content_id}>",
        # `email` would decode "=?" as the start of an RFC 2047 encoded word, line breaks included.
        filename=filename and filename.replace("=?", "= ?"),
        params={"charset": "utf-8"} if main_type == "text" else None,
    )
    return part


def _build_related_part(content_id: str, parts: list[MIMEPart]) -> MIMEPart:
    related_part = MIMEPart(SMTP)
    related_part.add_header(
        "Content-Type",
        "multipart/related",
        boundary=uuid4().hex,
        type=parts[0].get_content_type(),
        start=parts[0]["Content-ID"],
    )
    related_part["Content-ID"] = f"<{content_id}>"
    for part in parts:
        related_part.attach(part)
    return related_part


def _read_message_id(response: httpx.Response) -> str:
    try:
        envelope = soap.parse_envelope(response.headers.get("Content-Type", ""), response.content)
    except soap.Mm7FormatError:
        # A proxy's 5xx page does not say whether the MMS center took the message.
        error_type = ProviderError if response.is_client_error else UnknownOutcomeError
        raise error_type(f"The MMS center responded with HTTP {response.status_code}") from None
    status_code, message_id = envelope.get_text("StatusCode"), envelope.get_text("MessageID")
    if status_code.startswith("1") and message_id:
        return message_id
    # 2xxx concerns this request; 3xxx and 4xxx concern the server and the service.
    error_types = {"2": MessageRejectedError, "3": ProviderError, "4": ProviderError}
    raise error_types.get(status_code[:1], UnknownOutcomeError)(
        f"The MMS center responded with StatusCode={status_code}"
    )
