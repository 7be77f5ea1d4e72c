"""The HTTP client for URLs that users enter."""

import asyncio
from collections.abc import Callable, Mapping
from contextlib import aclosing
from dataclasses import dataclass

import httpx

from ledgerline.providers.address_guard import AddressGuard, ForbiddenAddressError
from ledgerline.providers.errors import ProviderError, UnknownOutcomeError

MAX_REDIRECT_COUNT = 5


class ResponseTooLargeError(ProviderError):
    pass


@dataclass(frozen=True)
class GuardedResponse:
    status_code: int
    headers: httpx.Headers
    content: bytes

    @property
    def is_success(self) -> bool:
        return httpx.codes.is_success(self.status_code)


def create_network_transport() -> httpx.AsyncBaseTransport:
    # The pool is keyed by IP address, so a kept connection could serve another host name.
    return httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))


class GuardedHttpClient:
    def __init__(
        self,
        guard: AddressGuard,
        create_transport: Callable[[], httpx.AsyncBaseTransport] = create_network_transport,
    ) -> None:
        self._guard = guard
        self._create_transport = create_transport

    def send_request(
        self,
        method: str,
        url: str,
        *,
        headers: Mapping[str, str] | None = None,
        content: bytes | None = None,
        max_response_bytes: int = 1_000_000,
        timeout_seconds: float = 10,
    ) -> GuardedResponse:
        """Return the response, whatever its status, or raise ProviderError.

        Only a GET follows redirects. `timeout_seconds` covers the whole exchange. Errors never
        hold the URL, which can be a secret. Call this from a thread without an event loop.
        """
        try:
            all_headers = {"Accept-Encoding": "gzip", **(headers or {})}
            request = httpx.Request(method, url, headers=all_headers, content=content)
            # Asynchronous because socket timeouts restart with each byte that a server sends.
            exchange = self._follow_redirects(request, max_response_bytes)
            return asyncio.run(asyncio.wait_for(exchange, timeout_seconds))
        except (httpx.InvalidURL, UnicodeError):
            raise ForbiddenAddressError("url is not valid") from None
        except httpx.ConnectError:
            raise ProviderError("The connection or its TLS handshake failed") from None
        except TimeoutError:
            raise UnknownOutcomeError(f"No complete response in {timeout_seconds} s") from None
        except httpx.HTTPError as error:
            raise UnknownOutcomeError(f"The request failed: {type(error).__name__}") from None

    async def _follow_redirects(self, request: httpx.Request, max_bytes: int) -> GuardedResponse:
        transport = _PinningTransport(self._guard, self._create_transport())
        async with httpx.AsyncClient(transport=transport, timeout=None) as client:
            for _ in range(MAX_REDIRECT_COUNT + 1):
                async with aclosing(await client.send(request, stream=True)) as response:
                    if response.next_request is None or request.method != "GET":
                        content = await _read_content(response, max_bytes)
                        return GuardedResponse(response.status_code, response.headers, content)
                    request = response.next_request
        raise ProviderError(f"More than {MAX_REDIRECT_COUNT} redirects")


class _PinningTransport(httpx.AsyncBaseTransport):
    """Sends each request to the checked IP address, with its host name for TLS and `Host`."""

    def __init__(self, guard: AddressGuard, transport: httpx.AsyncBaseTransport) -> None:
        self._guard = guard
        self._transport = transport

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        url = request.url
        if url.scheme not in ("http", "https") or not 0 < (url.port or 443) <= 65535:
            raise ForbiddenAddressError("url needs the scheme https and a valid port")
        host = url.raw_host.decode()
        address = await asyncio.to_thread(
            self._guard.resolve_allowed_address, host, is_encrypted=url.scheme == "https"
        )
        pinned_request = httpx.Request(
            request.method,
            url.copy_with(host=address),
            headers=request.headers,
            stream=request.stream,
            extensions={**request.extensions, "sni_hostname": host},
        )
        return await self._transport.handle_async_request(pinned_request)

    async def aclose(self) -> None:
        await self._transport.aclose()


async def _read_content(response: httpx.Response, max_bytes: int) -> bytes:
    # Stacked encodings could expand one chunk past the available memory before it is counted.
    if response.headers.get("Content-Encoding", "identity").lower() not in ("identity", "gzip"):
        raise ProviderError("The response has a Content-Encoding other than gzip")
    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > max_bytes:
            raise ResponseTooLargeError(f"The response exceeds max_response_bytes={max_bytes}")
    return bytes(content)
