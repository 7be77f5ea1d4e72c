"""The MMS center's MM7 requests: clients' pictures and group texts, and delivery reports."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Request, Response
from fastapi.concurrency import run_in_threadpool

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import NotFoundError
from ledgerline.core.phone_numbers import InvalidPhoneNumberError
from ledgerline.core.runtime import Runtime
from ledgerline.modules.inbound.service import InboundMessage, receive_message_with_files
from ledgerline.modules.messaging import reports
from ledgerline.modules.messaging.models import AttemptStatus, CarrierMessage
from ledgerline.providers.mms import soap
from ledgerline.providers.mms.delivery import parse_delivery

# Deferred, Forwarded and Indeterminate leave the message as sent.
STATUS_BY_MM_STATUS = {
    "Retrieved": AttemptStatus.DELIVERED,
    "DeliveryConditionNotMet": AttemptStatus.FAILED,
    "Expired": AttemptStatus.FAILED,
    "Rejected": AttemptStatus.FAILED,
    "Unrecognised": AttemptStatus.FAILED,
}
ADDRESS_ERROR_CODE = "2002"
UNSUPPORTED_OPERATION_CODE = "4003"
VALIDATION_ERROR_CODE = "4004"

router = APIRouter()


@router.post("/webhooks/mm7", response_class=Response)
async def receive_mm7_request(
    runtime: CurrentRuntime,
    request: Request,
    authorization: Annotated[str, Header()] = "",
    content_type: Annotated[str, Header()] = "text/xml",
) -> Response:
    gateway = runtime.providers.mms
    if gateway is None or not gateway.is_callback_authentic(authorization):
        # Some MMS centers send their credentials only after this challenge.
        challenge = {"WWW-Authenticate": 'Basic realm="MM7"'}
        return Response(status_code=HTTPStatus.UNAUTHORIZED, headers=challenge)
    return await run_in_threadpool(_handle_request, runtime, content_type, await request.body())


def _handle_request(runtime: Runtime, content_type: str, body: bytes) -> Response:
    transaction_id = ""
    try:
        envelope = soap.parse_envelope(content_type, body)
        transaction_id = envelope.transaction_id
        if envelope.operation_name == "DeliverReq":
            _receive_delivery(runtime, envelope)
        elif envelope.operation_name == "DeliveryReportReq":
            _receive_report(runtime, envelope)
        else:
            return _build_fault(transaction_id, UNSUPPORTED_OPERATION_CODE, "Unsupported operation")
    except soap.Mm7FormatError as error:
        return _build_fault(transaction_id, VALIDATION_ERROR_CODE, str(error))
    except NotFoundError as error:
        return _build_fault(transaction_id, ADDRESS_ERROR_CODE, error.message)
    return Response(soap.serialize_success_response(envelope), media_type="text/xml")


def _receive_delivery(runtime: Runtime, envelope: soap.Envelope) -> None:
    mms = parse_delivery(envelope)
    advisor_count = 0
    for recipient in mms.target_recipients:
        inbound = InboundMessage(
            provider_message_id=mms.provider_message_id,
            sender=mms.sender,
            recipient=recipient,
            group_recipients=mms.recipients,
            body=mms.body,
        )
        try:
            receive_message_with_files(runtime, inbound, mms.files)
        except (NotFoundError, InvalidPhoneNumberError):
            # The group's other clients are recipients too.
            continue
        advisor_count += 1
    if advisor_count == 0:
        raise NotFoundError("No recipient is a business number.")


def _receive_report(runtime: Runtime, envelope: soap.Envelope) -> None:
    carrier_message_id = envelope.get_text("MessageID")
    if not 0 < len(carrier_message_id) <= CarrierMessage.MAX_ID_LENGTH:
        raise soap.Mm7FormatError("DeliveryReportReq needs a valid MessageID")
    if status := STATUS_BY_MM_STATUS.get(envelope.get_text("MMStatus")):
        with runtime.begin() as transaction:
            reports.record_carrier_report(transaction, carrier_message_id, status)


def _build_fault(transaction_id: str, status_code: str, status_text: str) -> Response:
    # SOAP 1.1 sends every fault with HTTP 500.
    content = soap.serialize_fault(transaction_id, status_code, status_text)
    return Response(content, HTTPStatus.INTERNAL_SERVER_ERROR, media_type="text/xml")
