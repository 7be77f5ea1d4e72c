import subprocess
from dataclasses import dataclass
from email import message_from_bytes, policy
from pathlib import Path

import httpx

from tests.integration.support.processes import get_free_port


@dataclass
class Mailpit:
    smtp_port: int
    api_url: str
    # Self-signed; a client trusts it through SSL_CERT_FILE.
    certificate_path: Path

    def list_emails(self, to):
        """Return the parsed emails whose envelope or headers name `to`, newest first."""
        query = {"query": f"addressed:{to}", "limit": 10_000}
        summaries = httpx.get(f"{self.api_url}/search", params=query).json()["messages"]
        sources = [httpx.get(f"{self.api_url}/message/{item['ID']}/raw") for item in summaries]
        return [message_from_bytes(source.content, policy=policy.default) for source in sources]


def start_mailpit(processes):
    certificate_path = processes.directory / "mailpit.crt"
    key_path = processes.directory / "mailpit.key"
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=localhost"]
    command += ["-addext", "subjectAltName=DNS:localhost,IP:127.0.0.1"]
    subprocess.run(
        [*command, "-keyout", key_path, "-out", certificate_path], check=True, capture_output=True
    )
    smtp_port, http_port = get_free_port(), get_free_port()
    command = ["mailpit", "--smtp", f"127.0.0.1:{smtp_port}", "--listen", f"127.0.0.1:{http_port}"]
    command += ["--smtp-tls-cert", certificate_path, "--smtp-tls-key", key_path, "--max", "0"]
    command += ["--smtp-require-starttls", "--disable-version-check", "--smtp-disable-rdns"]
    processes.start("mailpit", command, port=http_port)
    return Mailpit(smtp_port, f"http://127.0.0.1:{http_port}/api/v1", certificate_path)
