from typing import Protocol


class EmailSender(Protocol):
    def send_email(self, *, to: str, subject: str, text: str) -> None:
        """Raise ProviderError unless the mail server accepted the email."""
