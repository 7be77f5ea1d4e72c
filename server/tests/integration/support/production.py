"""Runs the production entry point as an operator would, on a database of its own."""

import re
import subprocess
import sys
from contextlib import contextmanager
from uuid import uuid4

import httpx
from redis import Redis

from ledgerline.core.database import execute_on_server
from tests.integration.support.processes import SERVER_DIRECTORY, get_free_port, wait_until
from tests.support.settings import create_test_settings

COMMAND = [sys.executable, "-m", "ledgerline"]
ADMIN_EMAIL = "dana@example.com"
BUSINESS_NUMBER = "+12125550100"
JOURNAL_ADDRESS = "journal@example.com"


class Deployment:
    def __init__(self, processes, mailpit, settings):
        self.processes = processes
        self.mailpit = mailpit
        self.port = get_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        # A test adds its provider's variables before `start`.
        self.environment = {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_NAMESPACE": settings.redis_namespace,
            "SECRET_KEY": uuid4().hex,
            "PUBLIC_URL": self.url,
            "STORAGE_DIRECTORY": str(settings.storage_directory),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(mailpit.smtp_port),
            "SMTP_FROM_ADDRESS": "ledgerline@example.com",
            "ALLOWED_INTERNAL_NETWORKS": '["127.0.0.1/32"]',
            "SSL_CERT_FILE": str(mailpit.certificate_path),
        }

    def run_command(self, *arguments):
        subprocess.run(
            [*COMMAND, *arguments], cwd=SERVER_DIRECTORY, env=self.environment, check=True
        )

    def start_process(self, name, *arguments, port=None):
        return self.processes.start(
            name,
            [*COMMAND, *arguments],
            environment=self.environment,
            port=port,
            working_directory=SERVER_DIRECTORY,
        )

    def initialize_database(self):
        self.run_command("migrate")
        team = ["--name", "Lakeside", "--timezone", "America/New_York"]
        admin = ["--admin-name", "Dana Whitfield", "--admin-email", ADMIN_EMAIL]
        self.run_command("create-team", *team, *admin, "--business-number", BUSINESS_NUMBER)

    def start(self):
        self.initialize_database()
        self.start_process("worker", "worker")
        self.start_process("beat", "beat")
        self.start_process("api", "api", "--port", self.port, port=self.port)

    def sign_in(self, email=ADMIN_EMAIL):
        """Return an API client with the token that the emailed code yields."""
        client = httpx.Client(base_url=self.url, timeout=30)
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        code_email = wait_until(lambda: self.mailpit.list_emails(email))[0]
        code = re.search(r"\d{6}", code_email.get_content())[0]
        token = client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        return client

    def connect_archiver(self, admin_client, **changes):
        connection = {
            "host": "127.0.0.1",
            "port": self.mailpit.smtp_port,
            "security": "starttls",
            "fromAddress": "ledgerline@example.com",
            "journalAddress": JOURNAL_ADDRESS,
            **changes,
        }
        admin_client.put("/admin/archive/connection", json=connection).raise_for_status()


@contextmanager
def create_deployment(processes, mailpit):
    name = f"ledgerline_test_{uuid4().hex[:12]}"
    settings = create_test_settings(name, processes.directory / "files")
    execute_on_server(settings.database_url, "CREATE DATABASE {database}")
    try:
        yield Deployment(processes, mailpit, settings)
    finally:
        processes.kill_all()
        execute_on_server(settings.database_url, "DROP DATABASE {database}")
        with Redis.from_url(settings.redis_url) as redis:
            for key in redis.scan_iter(f"{name}:*"):
                redis.delete(key)
