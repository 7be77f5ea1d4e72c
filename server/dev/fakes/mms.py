from pydantic import Field

from dev.fakes.carrier import CarrierText, FakeCarrier
from dev.fakes.store import FakeStore
from ledgerline.providers.mms.protocol import DEFAULT_MAX_SIZE_BYTES, OutboundMms


class CarrierMms(CarrierText):
    other_recipients: list[str] = Field(default_factory=list)
    file_names: list[str] = Field(default_factory=list)


class FakeMmsGateway:
    """Behaves as the fake carrier's mode says, and lists its messages among the carrier's texts."""

    max_size_bytes = DEFAULT_MAX_SIZE_BYTES

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def send_mms(self, mms: OutboundMms) -> str:
        FakeCarrier(self._store).send_text(mms.text)
        item = {
            "from": mms.text.sender,
            "to": mms.text.recipient,
            "body": mms.text.body,
            "otherRecipients": mms.other_recipients,
            "fileNames": [file.file_name for file in mms.files],
        }
        self._store.append_item("outbound-mms", item)
        return str(mms.text.attempt_id)

    def is_callback_authentic(self, authorization: str) -> bool:
        """The simulator delivers inbound messages without the webhook."""
        return False

    def list_messages(self) -> list[CarrierMms]:
        return [CarrierMms(**item) for item in self._store.list_items("outbound-mms")]
