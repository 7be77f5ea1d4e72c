from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.archive.schemas import RecordContent
from tests.support.chats import find_chat, remove_chat_member, send_chat_message
from tests.support.concurrency import run_concurrently
from tests.support.media import upload_file


@pytest.fixture
def message(advisor, group):
    return send_chat_message(advisor, group, "", mediaIds=[upload_file(advisor)["id"]])


def request_link(member, message):
    return member.post(f"/media/{message['attachments'][0]['id']}/links")


def test_member_can_open_an_attachment(teammate, message):
    assert request_link(teammate, message).is_success


def test_removed_member_cannot_open_an_attachment(advisor, teammate, group, message):
    remove_chat_member(advisor, group, teammate)

    assert request_link(teammate, message).status_code == 404


def test_attachment_of_a_deleted_message_cannot_be_opened(advisor, teammate, message):
    advisor.delete(f"/chat-messages/{message['id']}")

    assert request_link(teammate, message).status_code == 404


@pytest.mark.usefixtures("message")
def test_message_without_text_is_previewed_by_its_file(teammate, group):
    assert find_chat(teammate, group)["lastMessage"]["preview"] == "Statement.pdf"


@pytest.mark.usefixtures("message")
def test_attachment_is_archived(runtime):
    with runtime.begin() as transaction:
        content = transaction.session.scalars(select(ArchiveRecord.content)).one()

    [attachment] = RecordContent.model_validate_json(content).attachments
    assert attachment.file_name == "Statement.pdf"


def test_concurrent_repeats_with_an_attachment_make_one_message(advisor, group):
    media_ids = [upload_file(advisor)["id"]]
    send = partial(send_chat_message, advisor, group, id=str(uuid4()), mediaIds=media_ids)

    first, second = run_concurrently(send, send)

    assert first == second


def test_media_url_is_readable_by_a_member(advisor, teammate, group):
    message = send_chat_message(advisor, group, mediaIds=[upload_file(advisor)["id"]])

    assert [teammate.get(url).status_code for url in message["mediaUrls"]] == [200]
