from dev.fakes.store import FakeStore
from ledgerline.core.schemas import ApiModel


class SentEmail(ApiModel):
    to: str
    subject: str
    text: str


class FakeEmailSender:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def send_email(self, *, to: str, subject: str, text: str) -> None:
        self._store.append_item("emails", SentEmail(to=to, subject=subject, text=text))

    def list_emails(self) -> list[SentEmail]:
        """Return the emails, newest first."""
        return [SentEmail(**item) for item in reversed(self._store.list_items("emails"))]
