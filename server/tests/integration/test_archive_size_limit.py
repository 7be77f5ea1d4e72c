"""The SMTP archiver against Mailpit with a message size limit of 1 MB."""

import random

import pytest

from ledgerline.modules.archive.journal import render_record
from ledgerline.providers.address_guard import AddressGuard, AddressGuardSettings
from ledgerline.providers.archiver.protocol import JournalTarget
from ledgerline.providers.archiver.smtp import SmtpArchiver
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.smtp import SmtpSecurity, SmtpServer
from ledgerline.providers.storage.directory import DirectoryStorage
from tests.integration.support.mailpit import start_mailpit
from tests.integration.support.production import JOURNAL_ADDRESS
from tests.support.archive import build_record

RECORDING = random.Random(0).randbytes(2_500_000)


@pytest.fixture
def mailpit(processes, monkeypatch):
    monkeypatch.setenv("MP_MAX_MESSAGE_SIZE", "1")
    mailpit = start_mailpit(processes)
    monkeypatch.setenv("SSL_CERT_FILE", str(mailpit.certificate_path))
    return mailpit


def deliver_recording(mailpit, storage, *, max_message_bytes, host="localhost"):
    settings = AddressGuardSettings(allowed_internal_hosts=[host])
    archiver = SmtpArchiver(AddressGuard(settings, lambda host: ["127.0.0.1"]))
    server = SmtpServer(host, mailpit.smtp_port, SmtpSecurity.STARTTLS)
    record = build_record(storage, files={"call.opus": RECORDING})
    for message in render_record(record, storage, max_message_bytes):
        archiver.deliver_record(JournalTarget(server, "app@example.com", JOURNAL_ADDRESS), message)


def test_server_refuses_the_unsplit_record(mailpit, tmp_path):
    with pytest.raises(ProviderError, match="552"):
        deliver_recording(mailpit, DirectoryStorage(tmp_path), max_message_bytes=20_000_000)


def test_numbered_parts_are_accepted_and_restore_the_file(mailpit, tmp_path):
    deliver_recording(mailpit, DirectoryStorage(tmp_path), max_message_bytes=1_000_000)

    emails = mailpit.list_emails(JOURNAL_ADDRESS)
    chunks = {
        part.get_filename(): part.get_content()
        for email in emails
        for part in email.iter_attachments()
    }
    assert b"".join(chunks[name] for name in sorted(chunks)) == RECORDING


def test_certificate_is_checked_against_the_host_name(mailpit, tmp_path):
    with pytest.raises(ProviderError, match="Hostname mismatch"):
        deliver_recording(
            mailpit, DirectoryStorage(tmp_path), max_message_bytes=1_000_000, host="other.test"
        )
