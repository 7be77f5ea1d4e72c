import hmac
import re
from datetime import datetime
from typing import Annotated

from fastapi import Header

MAX_CLOCK_SKEW_SECONDS = 300

TimestampHeader = Annotated[str, Header(alias="X-Ledgerline-Timestamp")]
SignatureHeader = Annotated[str, Header(alias="X-Ledgerline-Signature")]


def is_signature_valid(
    secret: str, body: bytes, *, timestamp: str, signature: str, now: datetime
) -> bool:
    """`signature` is the hex HMAC-SHA256 of "<timestamp>.<body>"; `timestamp` is Unix seconds."""
    if not re.fullmatch(r"[0-9]{1,12}", timestamp):
        return False
    expected = hmac.digest(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hex()
    is_recent = abs(now.timestamp() - int(timestamp)) <= MAX_CLOCK_SKEW_SECONDS
    return is_recent and hmac.compare_digest(signature.encode(), expected.encode())
