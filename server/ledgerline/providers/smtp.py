"""The SMTP connection shared by the email and archiver adapters."""

import smtplib
import socket
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from ledgerline.providers.errors import ProviderError

TIMEOUT_SECONDS = 10


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"


@dataclass(frozen=True)
class SmtpServer:
    host: str
    port: int
    security: SmtpSecurity
    username: str | None = None
    password: str | None = field(default=None, repr=False)


class _HostTlsContext(ssl.SSLContext):
    """Verifies the certificate against `host`, also when smtplib connects by IP address."""

    host: str

    def wrap_socket(self, sock: socket.socket, *arguments: Any, **options: Any) -> ssl.SSLSocket:
        return super().wrap_socket(sock, server_hostname=self.host)


def create_tls_context(host: str) -> ssl.SSLContext:
    tls_context = _HostTlsContext(ssl.PROTOCOL_TLS_CLIENT)
    tls_context.host = host
    tls_context.load_default_certs()
    return tls_context


@contextmanager
def connect_smtp(
    server: SmtpServer, tls_context: ssl.SSLContext, *, ip_address: str | None = None
) -> Iterator[smtplib.SMTP]:
    """Yield an encrypted, authenticated connection. Any failure becomes a ProviderError.

    `ip_address` replaces the DNS lookup of `server.host`.
    """
    try:
        with _open_connection(server, ip_address or server.host, tls_context) as connection:
            if server.security is SmtpSecurity.STARTTLS:
                connection.starttls(context=tls_context)
            if server.username:
                connection.login(server.username, server.password or "")
            yield connection
    # smtplib encodes credentials as ASCII.
    except UnicodeError:
        raise ProviderError("SMTP username and password must be ASCII") from None
    except OSError as error:
        raise ProviderError(f"SMTP host={server.host} port={server.port}: {error}") from error


def _open_connection(server: SmtpServer, address: str, tls_context: ssl.SSLContext) -> smtplib.SMTP:
    if server.security is SmtpSecurity.TLS:
        return smtplib.SMTP_SSL(address, server.port, timeout=TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(address, server.port, timeout=TIMEOUT_SECONDS)
