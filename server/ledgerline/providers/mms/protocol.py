from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from ledgerline.providers.sms.protocol import OutboundText
from ledgerline.providers.submission import MessageFile

DEFAULT_MAX_SIZE_BYTES = 1_000_000


@dataclass(frozen=True)
class OutboundMms:
    text: OutboundText
    # The rest of a group. The recipient sees them, and each gets a submission of their own.
    other_recipients: Sequence[str]
    files: Sequence[MessageFile]


class MmsGateway(Protocol):
    # The carrier's limit on the text and files of one message.
    max_size_bytes: int

    def send_mms(self, mms: OutboundMms) -> str:
        """Return the id that the carrier gave `mms`, which its delivery report carries.

        Raise UnknownOutcomeError if the carrier may have taken it, and ProviderError if not.
        """

    def is_callback_authentic(self, authorization: str) -> bool:
        """Return whether `authorization` is the header that the carrier sends."""
