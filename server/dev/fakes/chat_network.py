from datetime import datetime

from dev.fakes.carrier import FakeCarrier
from dev.fakes.store import FakeStore
from ledgerline.providers.chat_network.protocol import OutboundChatMessage


class FakeChatNetwork:
    """Behaves as the fake carrier's mode says."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def send_message(self, message: OutboundChatMessage) -> None:
        FakeCarrier(self._store).submit_message(
            message.attempt_id, "outbound-chat-messages", message
        )

    def is_webhook_authentic(
        self, body: bytes, *, timestamp: str, signature: str, now: datetime
    ) -> bool:
        """The simulator delivers inbound messages without the webhook."""
        return False

    def list_messages(self) -> list[OutboundChatMessage]:
        items = self._store.list_items("outbound-chat-messages")
        return [OutboundChatMessage(**item) for item in items]
