"""The resolver and the transport are fakes, so no test opens a connection."""

import asyncio
import gzip

import httpx
import pytest

from ledgerline.providers.address_guard import (
    AddressGuard,
    AddressGuardSettings,
    ForbiddenAddressError,
)
from ledgerline.providers.archiver.protocol import JournalTarget
from ledgerline.providers.archiver.smtp import SmtpArchiver
from ledgerline.providers.errors import ProviderError, UnknownOutcomeError
from ledgerline.providers.guarded_http import GuardedHttpClient, ResponseTooLargeError
from ledgerline.providers.smtp import SmtpSecurity, SmtpServer

PUBLIC_ADDRESS = "93.184.215.14"
PUBLIC_URL = "https://public.example.com/feed"
ADDRESSES_BY_HOST = {
    "public.example.com": [PUBLIC_ADDRESS],
    "other.example.com": [PUBLIC_ADDRESS],
    "internal.example.com": ["10.0.0.5"],
    "mixed.example.com": [PUBLIC_ADDRESS, "10.0.0.5"],
}


def create_guard(**allow_list):
    return AddressGuard(
        AddressGuardSettings(**allow_list), lambda host: ADDRESSES_BY_HOST.get(host, [host])
    )


def create_client(handle_request):
    return GuardedHttpClient(create_guard(), lambda: httpx.MockTransport(handle_request))


def create_redirecting_client(location, requests):
    def handle_request(request):
        requests.append(request)
        if request.url.path == "/feed":
            return httpx.Response(307, headers={"Location": location})
        return httpx.Response(200)

    return create_client(handle_request)


@pytest.mark.parametrize(
    "host",
    [
        *["127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.10.10"],
        *["100.64.0.1", "192.0.0.100", "224.0.0.1", "::1", "fe80::1", "fd00::1", "ff02::1"],
        *["::ffff:10.0.0.5", "64:ff9b::a00:5", "2002:a00:5::1"],
        *["internal.example.com", "mixed.example.com"],
    ],
)
def test_host_that_is_not_public_is_refused(host):
    with pytest.raises(ForbiddenAddressError):
        create_guard().resolve_allowed_address(host)


@pytest.mark.parametrize(
    "allow_list",
    [
        {"allowed_internal_hosts": ["Internal.example.com"]},
        {"allowed_internal_networks": ["10.0.0.0/24"]},
    ],
)
def test_allow_listed_host_is_accepted(allow_list):
    assert create_guard(**allow_list).resolve_allowed_address("internal.example.com") == "10.0.0.5"


def test_archiver_refuses_an_internal_host(monkeypatch):
    monkeypatch.delattr("ledgerline.providers.archiver.smtp.connect_smtp")
    server = SmtpServer("internal.example.com", 587, SmtpSecurity.STARTTLS)

    with pytest.raises(ForbiddenAddressError):
        SmtpArchiver(create_guard()).deliver_record(JournalTarget(server, "", ""), None)


def test_request_goes_to_the_checked_address_under_its_host_name():
    def describe_request(request):
        names = [request.url.host, request.headers["Host"], request.extensions["sni_hostname"]]
        return httpx.Response(200, text=" ".join(names))

    response = create_client(describe_request).send_request("GET", PUBLIC_URL)

    assert response.content.decode() == f"{PUBLIC_ADDRESS} public.example.com public.example.com"


@pytest.mark.parametrize(
    "location",
    ["https://internal.example.com/", "http://public.example.com/", "ftp://public.example.com/"],
)
def test_redirect_to_a_forbidden_url_is_refused(location):
    with pytest.raises(ForbiddenAddressError):
        create_redirecting_client(location, []).send_request("GET", PUBLIC_URL)


def test_redirect_to_another_host_drops_the_authorization_header():
    requests = []
    client = create_redirecting_client("https://other.example.com/moved", requests)

    client.send_request("GET", PUBLIC_URL, headers={"Authorization": "Bearer key"})

    assert ["Authorization" in request.headers for request in requests] == [True, False]


def test_post_is_not_redirected():
    client = create_redirecting_client("/moved", [])

    assert client.send_request("POST", PUBLIC_URL, content=b"{}").status_code == 307


def test_redirect_loop_ends():
    with pytest.raises(ProviderError, match="redirects"):
        create_redirecting_client("/feed", []).send_request("GET", PUBLIC_URL)


def test_size_limit_counts_decompressed_bytes():
    content = gzip.compress(b"x" * 1001)
    client = create_client(
        lambda request: httpx.Response(200, content=content, headers={"Content-Encoding": "gzip"})
    )

    with pytest.raises(ResponseTooLargeError):
        client.send_request("GET", PUBLIC_URL, max_response_bytes=1000)


def test_stacked_encodings_are_refused():
    content = gzip.compress(gzip.compress(b"x"))
    headers = {"Content-Encoding": "gzip, gzip"}
    client = create_client(lambda request: httpx.Response(200, content=content, headers=headers))

    with pytest.raises(ProviderError, match="Content-Encoding"):
        client.send_request("GET", PUBLIC_URL)


def test_response_that_never_ends_times_out():
    async def stream_content():
        yield b"x"
        await asyncio.Event().wait()

    client = create_client(lambda request: httpx.Response(200, content=stream_content()))

    with pytest.raises(UnknownOutcomeError):
        client.send_request("GET", PUBLIC_URL, timeout_seconds=0.05)
