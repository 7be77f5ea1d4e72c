"""A Kannel, an archiver and a CRM on loopback that can be told to refuse or to time out."""

import json
import ssl
import threading
from collections import deque
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email import message_from_bytes
from enum import Enum, auto
from socketserver import BaseRequestHandler, ThreadingTCPServer
from urllib.parse import parse_qsl, urlsplit

import httpx

REPORT_RETRY_SECONDS = 0.1


class Fault(Enum):
    # The provider discards the request and responds with an error.
    REFUSAL = auto()
    # The provider stores the request and does not respond while the fault lasts.
    TIMEOUT = auto()


class FaultyProvider:
    def __init__(self):
        self._active_fault = None

    @contextmanager
    def inject_fault(self, fault):
        has_ended = threading.Event()
        self._active_fault = (fault, has_ended)
        try:
            yield
        finally:
            self._active_fault = None
            has_ended.set()

    def process_request(self, store_request):
        """Call `store_request` unless the request is refused. Return the fault that applied."""
        fault, has_ended = self._active_fault or (None, None)
        if fault is not Fault.REFUSAL:
            store_request(fault)
        if fault is Fault.TIMEOUT:
            has_ended.wait()
        return fault


@dataclass(frozen=True)
class CarrierText:
    recipient: str
    body: str
    is_reported: bool


class FaultyCarrier(FaultyProvider):
    """Kannel's `sendsms`. A text whose request timed out is never reported."""

    def __init__(self):
        super().__init__()
        self.texts = []
        self._report_urls = deque()

    def handle_request(self, request):
        parameters = dict(parse_qsl(urlsplit(request.path).query))

        def store_text(fault):
            self.texts.append(CarrierText(parameters["to"], parameters["text"], fault is None))
            if fault is None:
                self._report_urls.extend(parameters["dlr-url"].replace("%d", code) for code in "81")

        responses = {None: (202, "0: Accepted for delivery"), Fault.REFUSAL: (503, "Unavailable")}
        return responses.get(self.process_request(store_text))

    def has_pending_reports(self):
        return bool(self._report_urls)

    def send_reports(self, should_stop):
        """Repeat each report until it is acknowledged, as Kannel does."""
        with httpx.Client(timeout=60) as client:
            while not should_stop.wait(REPORT_RETRY_SECONDS):
                with suppress(httpx.TransportError):
                    while self._report_urls and client.get(self._report_urls[0]).is_success:
                        self._report_urls.popleft()


class FaultyCrm(FaultyProvider):
    def __init__(self):
        super().__init__()
        self.names_by_reference = {}

    def handle_request(self, request):
        if not request.body:
            return 200, json.dumps({"items": [], "hasMore": False})
        change = json.loads(request.body)

        def store_contact(fault):
            self.names_by_reference[change["reference"]] = change["fields"].get("name")

        responses = {None: (200, json.dumps({"id": change["reference"]})), Fault.REFUSAL: (503, "")}
        return responses.get(self.process_request(store_contact))


class FaultyArchiver(FaultyProvider):
    """SMTP over TLS. A fault applies to the reply to DATA, which is the acknowledgement."""

    def __init__(self, certificate_path):
        super().__init__()
        self.emails = []
        self._tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self._tls_context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))

    @contextmanager
    def serve(self):
        """Yield the server's port."""
        archiver = self

        class Handler(BaseRequestHandler):
            def handle(self):
                with suppress(OSError):
                    archiver.handle_connection(self.request)

        with ThreadingTCPServer(("127.0.0.1", 0), Handler) as server:
            server.daemon_threads = True
            threading.Thread(target=server.serve_forever, args=[0.01]).start()
            try:
                yield server.server_address[1]
            finally:
                server.shutdown()

    def handle_connection(self, plain_socket):
        with self._tls_context.wrap_socket(plain_socket, server_side=True) as connection:
            lines = connection.makefile("rb")
            connection.sendall(b"220 Ready\r\n")
            for line in lines:
                reply = {b"QUIT": b"221 Bye\r\n"}.get(line.strip().upper(), b"250 OK\r\n")
                if line.strip().upper() == b"DATA":
                    connection.sendall(b"354 Continue\r\n")
                    reply = self._receive_email(lines)
                connection.sendall(reply)

    def _receive_email(self, lines):
        content = b""
        while (line := lines.readline()) != b".\r\n":
            if not line:
                raise ConnectionResetError("the client disconnected during DATA")
            content += line.removeprefix(b".")
        fault = self.process_request(lambda fault: self.emails.append(message_from_bytes(content)))
        return b"451 Try again later\r\n" if fault else b"250 OK\r\n"
