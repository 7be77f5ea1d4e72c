"""What the gateways that carry client messages have in common."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from ledgerline.providers.errors import ProviderError, UnknownOutcomeError


@dataclass(frozen=True)
class MessageFile:
    file_name: str
    content_type: str
    content: bytes


class MessageRejectedError(ProviderError):
    """The gateway works, and refused this message or its recipient."""


@contextmanager
def translate_transport_errors(gateway_name: str) -> Iterator[None]:
    """Only a failure to connect proves that the gateway did not receive the request."""
    # The cause is dropped because its URL can hold a password and the message's body.
    try:
        yield
    except (httpx.ConnectError, httpx.ConnectTimeout) as error:
        raise ProviderError(f"{gateway_name} is unreachable: {type(error).__name__}") from None
    except httpx.HTTPError as error:
        message = f"{gateway_name} did not respond: {type(error).__name__}"
        raise UnknownOutcomeError(message) from None
