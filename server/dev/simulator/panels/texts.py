from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter
from pydantic import Field

from dev.fakes.carrier import CarrierMode, CarrierText, FakeCarrier
from dev.simulator.dependencies import CurrentStore
from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.inbound.service import InboundMessage, receive_message

router = APIRouter(tags=["Texts"])


class InboundTextRequest(ApiModel):
    sender: str = Field(alias="from", examples=["+12125550134"])
    to: str = Field(examples=["+12125550100"])
    body: str = Field(examples=["Are we still on for Thursday?"])


class CarrierRequest(ApiModel):
    mode: CarrierMode


@router.post("/inbound-texts", status_code=HTTPStatus.NO_CONTENT)
def send_client_text(runtime: CurrentRuntime, request: InboundTextRequest) -> None:
    """Text an advisor as a client. Try STOP, START and HELP."""
    inbound = InboundMessage(
        provider_message_id=str(uuid4()),
        sender=request.sender,
        recipient=request.to,
        body=request.body,
    )
    with runtime.begin() as transaction:
        receive_message(transaction, inbound)


@router.get("/outbound-texts")
def list_outbound_texts(store: CurrentStore, to: str = "") -> list[CarrierText]:
    """What the carrier received, oldest first."""
    # An unescaped "+" in a query string arrives as a space.
    digits = to.strip(" +")
    return [text for text in FakeCarrier(store).list_texts() if text.to.endswith(digits)]


@router.put("/carrier", status_code=HTTPStatus.NO_CONTENT)
def set_carrier_mode(store: CurrentStore, request: CarrierRequest) -> None:
    FakeCarrier(store).set_mode(request.mode)
