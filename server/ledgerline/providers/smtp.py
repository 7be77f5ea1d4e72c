"""The SMTP connection shared by the email and archiver adapters."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum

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


@contextmanager
def connect_smtp(server: SmtpServer) -> Iterator[smtplib.SMTP]:
    """Yield an encrypted, authenticated connection. Any failure becomes a ProviderError."""
    tls_context = ssl.create_default_context()
    try:
        with _open_connection(server, tls_context) as connection:
            if server.security is SmtpSecurity.STARTTLS:
                connection.starttls(context=tls_context)
            if server.username:
                connection.login(server.username, server.password or "")
            yield connection
    except OSError as error:
        raise ProviderError(f"SMTP host={server.host} port={server.port}: {error}") from error


def _open_connection(server: SmtpServer, tls_context: ssl.SSLContext) -> smtplib.SMTP:
    if server.security is SmtpSecurity.TLS:
        return smtplib.SMTP_SSL(
            server.host, server.port, timeout=TIMEOUT_SECONDS, context=tls_context
        )
    return smtplib.SMTP(server.host, server.port, timeout=TIMEOUT_SECONDS)
