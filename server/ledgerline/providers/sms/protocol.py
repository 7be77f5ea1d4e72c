from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class OutboundText:
    # Returned in this text's delivery reports.
    attempt_id: UUID
    sender: str
    recipient: str
    body: str


class SmsGateway(Protocol):
    def send_text(self, text: OutboundText) -> None:
        """Hand `text` to the gateway. Delivery reports say what the carrier did with it.

        Raise UnknownOutcomeError if the gateway may have taken it, and ProviderError if not.
        """

    def is_callback_authentic(self, secret: str) -> bool:
        """Return whether `secret` is the one that the gateway adds to its callbacks."""
