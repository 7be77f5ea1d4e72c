from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dev.fakes.store import FakeStore
from ledgerline.core.jobs import run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.messaging import reports
from ledgerline.modules.messaging.models import AttemptStatus
from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.sms.protocol import OutboundText

CALLBACK_SECRET = "development-callback-secret"


class CarrierMode(StrEnum):
    DELIVER = "deliver"
    # Accepts each text and never reports its delivery.
    ACCEPT = "accept"
    REJECT = "reject"
    UNREACHABLE = "unreachable"
    # Takes each text but neither responds nor reports.
    TIME_OUT = "time_out"


class CarrierText(ApiModel):
    sender: str = Field(alias="from")
    to: str
    body: str


_REPORTS_BY_MODE = {
    CarrierMode.DELIVER: [AttemptStatus.SENT, AttemptStatus.DELIVERED],
    CarrierMode.ACCEPT: [AttemptStatus.SENT],
    CarrierMode.REJECT: [AttemptStatus.FAILED],
}


class FakeCarrier:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def send_text(self, text: OutboundText) -> None:
        item = {"from": text.sender, "to": text.recipient, "body": text.body}
        self.submit_message(text.attempt_id, "outbound-texts", item)

    def submit_message(self, attempt_id: UUID, list_key: str, item: object) -> None:
        """Append `item` to `list_key` and queue its reports, or raise, as the mode says."""
        mode = CarrierMode(self._store.get_value("carrier-mode", CarrierMode.DELIVER))
        if mode is CarrierMode.UNREACHABLE:
            raise ProviderError("the carrier is unreachable")
        self._store.append_item(list_key, item)
        if mode is CarrierMode.TIME_OUT:
            raise UnknownOutcomeError("the carrier did not respond")
        for status in _REPORTS_BY_MODE[mode]:
            self._store.append_item("carrier-reports", [attempt_id, status])

    def is_callback_authentic(self, secret: str) -> bool:
        return secret == CALLBACK_SECRET

    def set_mode(self, mode: CarrierMode) -> None:
        self._store.set_value("carrier-mode", mode)

    def list_texts(self) -> list[CarrierText]:
        return [CarrierText(**item) for item in self._store.list_items("outbound-texts")]

    def deliver_reports(self, runtime: Runtime) -> None:
        while report := self._store.pop_item("carrier-reports"):
            with runtime.begin() as transaction:
                reports.record_report(transaction, UUID(report[0]), AttemptStatus(report[1]))


@run_periodically(timedelta(seconds=0.5))
def deliver_carrier_reports(runtime: Runtime) -> None:
    if isinstance(runtime.providers.sms, FakeCarrier):
        runtime.providers.sms.deliver_reports(runtime)
