"""The chat network gateway's signed webhooks: see docs/integrations/chat-network.md."""

from http import HTTPStatus
from typing import Annotated, Literal, TypeVar
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import Base64Bytes, Field, ValidationError

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import UnauthorizedError
from ledgerline.core.phone_numbers import TypedPhoneNumber
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.inbound.service import InboundMessage, receive_message_with_files
from ledgerline.modules.media.schemas import MAX_ATTACHMENT_COUNT
from ledgerline.modules.messaging import reports
from ledgerline.modules.messaging.models import AttemptStatus, Channel
from ledgerline.providers.submission import MessageFile
from ledgerline.providers.webhook_signatures import SignatureHeader, TimestampHeader

PayloadT = TypeVar("PayloadT", bound=ApiModel)


class ChatNetworkSender(ApiModel):
    phone: TypedPhoneNumber
    chat_network_id: str = Field(min_length=1, max_length=120)


class ChatNetworkFile(ApiModel):
    file_name: str = Field(max_length=1000)
    content_type: str = Field(max_length=255)
    content: Base64Bytes


class ChatNetworkMessage(ApiModel):
    id: str = Field(min_length=1, max_length=255)
    business_number: TypedPhoneNumber
    sender: ChatNetworkSender
    text: str = Field(default="", max_length=65_536)
    files: list[ChatNetworkFile] = Field(default=[], max_length=MAX_ATTACHMENT_COUNT)


class ChatNetworkReport(ApiModel):
    attempt_id: UUID
    status: Literal["sent", "delivered", "failed"]


async def read_signed_body(
    runtime: CurrentRuntime,
    request: Request,
    timestamp: TimestampHeader = "",
    signature: SignatureHeader = "",
) -> bytes:
    gateway = runtime.providers.chat_network
    if gateway is None or not signature:
        raise UnauthorizedError
    body = await request.body()
    now = runtime.clock.get_time()
    if not gateway.is_webhook_authentic(body, timestamp=timestamp, signature=signature, now=now):
        raise UnauthorizedError
    return body


SignedBody = Annotated[bytes, Depends(read_signed_body)]

router = APIRouter(prefix="/webhooks/chat-network")


@router.post("/messages", status_code=HTTPStatus.NO_CONTENT)
def receive_chat_network_message(runtime: CurrentRuntime, body: SignedBody) -> None:
    message = parse_payload(ChatNetworkMessage, body)
    inbound = InboundMessage(
        provider_message_id=message.id,
        channel=Channel.CHAT_NETWORK,
        sender=message.sender.phone,
        sender_chat_network_id=message.sender.chat_network_id,
        recipient=message.business_number,
        body=message.text,
    )
    files = [MessageFile(file.file_name, file.content_type, file.content) for file in message.files]
    receive_message_with_files(runtime, inbound, files)


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
def receive_chat_network_report(runtime: CurrentRuntime, body: SignedBody) -> None:
    report = parse_payload(ChatNetworkReport, body)
    with runtime.begin() as transaction:
        reports.record_report(transaction, report.attempt_id, AttemptStatus(report.status))


def parse_payload(payload_type: type[PayloadT], body: bytes) -> PayloadT:
    """Parsed here, because FastAPI would parse a declared body before the signature check."""
    try:
        return payload_type.model_validate_json(body)
    except ValidationError as error:
        details = [detail | {"loc": ("body", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from None
