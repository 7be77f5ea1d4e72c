from email import message_from_bytes, policy

import pytest

from ledgerline.modules.archive.journal import render_record_text
from ledgerline.modules.archive.schemas import RecordContent
from tests.support.archive import build_record
from tests.support.messaging import CLIENT_PHONE, create_contact, send_message, start_conversation

LONG_NAME = "Margaret and Thomas Okafor, Trustees of the Okafor Family Revocable Living Trust"
CLIENT_ADDRESS = f"{CLIENT_PHONE}@ledgerline.invalid"


@pytest.fixture
def archive_text_to(advisor, archiver, run_workers):
    """Returns a function that texts a contact with `name`, and returns the record's bytes."""

    def deliver_text(name):
        records = []
        archiver.deliver_record = lambda target, message: records.append(message.as_bytes())
        create_contact(advisor, name=name)
        send_message(advisor, start_conversation(advisor))
        run_workers()
        return records[0]

    return deliver_text


def list_recipients(record):
    return message_from_bytes(record, policy=policy.default)["To"].addresses


@pytest.mark.parametrize(
    "name", [LONG_NAME, f"{LONG_NAME} <eve@example.com>,", f"Zoë, {LONG_NAME}", 'A "B" \\ (C)']
)
def test_punctuation_in_a_name_adds_no_recipient(archive_text_to, name):
    recipients = list_recipients(archive_text_to(name))

    assert [recipient.addr_spec for recipient in recipients] == [CLIENT_ADDRESS]


def test_line_break_in_a_name_adds_no_header(archive_text_to):
    assert b"\r\nBcc:" not in archive_text_to("Eve\r\nBcc: eve@example.com")


@pytest.mark.parametrize("name", [LONG_NAME, "Müller, Zoë"])
def test_record_keeps_the_name(archive_text_to, name):
    [recipient] = list_recipients(archive_text_to(name))

    assert recipient.display_name == name


def test_name_of_any_length_fits_smtp_lines():
    record = build_record(storage=None)
    content = RecordContent.model_validate_json(record.content)
    content.sender.name = "x" * 2000

    lines = render_record_text(record, content).as_bytes().splitlines()

    assert max(map(len, lines)) <= 998


def test_internationalized_address_stays_one_sender():
    record = build_record(storage=None)
    content = RecordContent.model_validate_json(record.content)
    content.sender.name, content.sender.address = LONG_NAME, "zoë@example.com"

    message = message_from_bytes(
        render_record_text(record, content).as_bytes(), policy=policy.default
    )

    assert [sender.addr_spec for sender in message["From"].addresses] == ["zo%C3%AB@example.com"]
