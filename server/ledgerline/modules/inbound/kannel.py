"""Kannel's callbacks. Kannel does not sign them, so each URL carries a shared secret."""

from typing import Annotated
from urllib.parse import parse_qs
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import UnauthorizedError
from ledgerline.modules.inbound.service import InboundMessage, receive_message
from ledgerline.modules.messaging import reports
from ledgerline.modules.messaging.models import AttemptStatus
from ledgerline.providers.sms.kannel import UCS2_CODING

# Type 4, "queued on the SMSC", adds nothing to type 8.
STATUS_BY_REPORT_TYPE = {
    1: AttemptStatus.DELIVERED,
    2: AttemptStatus.FAILED,
    8: AttemptStatus.SENT,
    16: AttemptStatus.FAILED,
}


async def verify_callback_secret(runtime: CurrentRuntime, secret: str = "") -> None:
    gateway = runtime.providers.sms
    if gateway is None or not gateway.is_callback_authentic(secret):
        raise UnauthorizedError


# The responses are empty because Kannel would text a response body back to the client.
router = APIRouter(
    prefix="/webhooks/kannel",
    dependencies=[Depends(verify_callback_secret)],
    default_response_class=Response,
)


@router.get("/messages")
def receive_kannel_message(
    runtime: CurrentRuntime,
    request: Request,
    provider_message_id: Annotated[str, Query(alias="id", min_length=1, max_length=100)],
    sender: Annotated[str, Query(alias="from", max_length=100)],
    recipient: Annotated[str, Query(alias="to", max_length=100)],
    coding: int = 0,
) -> None:
    body = decode_body(request.scope["query_string"], coding)
    inbound = InboundMessage(
        provider_message_id=provider_message_id, sender=sender, recipient=recipient, body=body
    )
    with runtime.begin() as transaction:
        receive_message(transaction, inbound)


@router.get("/reports")
def receive_kannel_report(
    runtime: CurrentRuntime,
    attempt_id: Annotated[UUID, Query(alias="attemptId")],
    report_type: Annotated[int, Query(alias="type")],
) -> None:
    if status := STATUS_BY_REPORT_TYPE.get(report_type):
        with runtime.begin() as transaction:
            reports.record_report(transaction, attempt_id, status)


def decode_body(query: bytes, coding: int) -> str:
    """Kannel percent-encodes the text's own bytes, while FastAPI's parser assumes UTF-8."""
    encoding = "utf-16-be" if coding == UCS2_CODING else "utf-8"
    raw_body = parse_qs(query.decode("latin-1"), encoding="latin-1").get("body", [""])[0]
    return raw_body.encode("latin-1").decode(encoding, "replace")
