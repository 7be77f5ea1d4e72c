from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter
from pydantic import Field

from dev.fakes.chat_network import FakeChatNetwork
from dev.fakes.mms import CarrierMms, FakeMmsGateway
from dev.sample_media import create_photo
from dev.simulator.dependencies import CurrentStore
from dev.simulator.panels.texts import InboundTextRequest
from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.inbound.service import InboundMessage, receive_message_with_files
from ledgerline.modules.messaging.models import Channel
from ledgerline.providers.chat_network.protocol import OutboundChatMessage
from ledgerline.providers.submission import MessageFile

router = APIRouter(tags=["Groups, pictures and the chat network"])


class InboundMessageRequest(InboundTextRequest):
    channel: Channel = Channel.SMS
    group_numbers: str = Field(default="", description="The group's other numbers, with commas.")
    has_photo: bool = False


@router.post("/inbound-messages", status_code=HTTPStatus.NO_CONTENT)
def send_client_message(runtime: CurrentRuntime, request: InboundMessageRequest) -> None:
    """Write as a client: to a group, with a photo, or on the chat network."""
    is_on_chat_network = request.channel is Channel.CHAT_NETWORK
    inbound = InboundMessage(
        provider_message_id=str(uuid4()),
        channel=request.channel,
        sender=request.sender,
        sender_chat_network_id=request.sender.lstrip("+") if is_on_chat_network else None,
        recipient=request.to,
        group_recipients=[] if is_on_chat_network else request.group_numbers.split(","),
        body=request.body,
    )
    files = [MessageFile("Photo.jpg", "image/jpeg", create_photo())] if request.has_photo else []
    receive_message_with_files(runtime, inbound, files)


@router.get("/outbound-mms", summary="List Outbound MMS")
def list_outbound_mms(store: CurrentStore) -> list[CarrierMms]:
    """The group texts and pictures that the carrier received, oldest first."""
    return FakeMmsGateway(store).list_messages()


@router.get("/outbound-chat-messages")
def list_outbound_chat_messages(store: CurrentStore) -> list[OutboundChatMessage]:
    """What the chat network received, oldest first."""
    return FakeChatNetwork(store).list_messages()
