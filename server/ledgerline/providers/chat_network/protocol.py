from datetime import datetime
from typing import Protocol
from uuid import UUID

from ledgerline.core.schemas import ApiModel


class ChatNetworkAddress(ApiModel):
    phone: str
    chat_network_id: str | None


class ApprovedTemplate(ApiModel):
    name: str
    variables: dict[str, str]


class LinkedFile(ApiModel):
    url: str
    file_name: str
    content_type: str


class OutboundChatMessage(ApiModel):
    # Returned in this message's delivery reports.
    attempt_id: UUID
    business_number: str
    recipient: ChatNetworkAddress
    text: str
    # Set outside the 24-hour window. `text` is then this template with its variables filled in.
    template: ApprovedTemplate | None
    files: list[LinkedFile]


class ChatNetworkGateway(Protocol):
    def send_message(self, message: OutboundChatMessage) -> None:
        """Raise UnknownOutcomeError if the gateway may have taken it, and ProviderError if not."""

    def is_webhook_authentic(
        self, body: bytes, *, timestamp: str, signature: str, now: datetime
    ) -> bool:
        """Return whether the gateway signed `body` shortly before `now`."""
