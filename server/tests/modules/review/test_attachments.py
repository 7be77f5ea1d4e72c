import pytest

from dev.sample_media import PDF
from ledgerline.modules.accounts.models import Role, User
from ledgerline.providers.submission import MessageFile
from tests.support.accounts import get_json
from tests.support.compliance import (
    list_audit_descriptions,
    list_flagged_messages,
    send_flagged_message,
)
from tests.support.inbound import receive_message
from tests.support.media import upload_file
from tests.support.messaging import create_contact, send_message, start_conversation


@pytest.fixture
def media(advisor):
    return upload_file(advisor)


@pytest.fixture
def flagged(advisor, admin, media):
    create_contact(advisor)
    return send_flagged_message(advisor, admin, mediaIds=[media["id"]])


def post_link(admin, flagged, media):
    path = f"/admin/flagged-messages/{flagged['id']}/attachment-links"
    return admin.post(path, json={"mediaId": media["id"]})


def download_attachment(admin, flagged, media):
    return admin.client.get(get_json(post_link(admin, flagged, media))["url"]).content


def test_reviewer_downloads_an_attachment(admin, flagged, media):
    assert download_attachment(admin, flagged, media) == PDF


def test_reviewer_downloads_the_attachment_of_a_neighbor(advisor, admin, flagged):
    media = upload_file(advisor)
    send_message(advisor, start_conversation(advisor), mediaIds=[media["id"]])

    assert download_attachment(admin, flagged, media) == PDF


def test_reviewer_downloads_the_attachment_of_a_blocked_number(advisor, admin):
    create_contact(advisor, blocked=True)
    receive_message(advisor, "My complaint", files=[MessageFile("A.pdf", "application/pdf", PDF)])
    [flagged] = list_flagged_messages(admin)

    [message] = get_json(admin.get(f"/admin/flagged-messages/{flagged['id']}"))["context"]

    assert download_attachment(admin, flagged, message["attachments"][0]) == PDF


def test_attachment_of_another_conversation_is_not_found(advisor, admin, flagged):
    media = upload_file(advisor)
    send_message(advisor, start_conversation(advisor, "+12125550199"), mediaIds=[media["id"]])

    assert post_link(admin, flagged, media).status_code == 404


def test_attachment_is_not_found_outside_review(admin, flagged, media):
    assert admin.post(f"/media/{media['id']}/links").status_code == 404


def test_opening_an_attachment_is_logged(admin, flagged, media):
    post_link(admin, flagged, media)

    expected = "Opened “Statement.pdf” to review a message from Alex Morgan to Margaret Okafor"
    assert expected in list_audit_descriptions(admin, "read")


def test_link_stops_working_without_the_admin_role(admin, flagged, media, runtime):
    url = get_json(post_link(admin, flagged, media))["url"]

    with runtime.begin() as transaction:
        transaction.session.get_one(User, admin.user.id).role = Role.MEMBER

    assert admin.client.get(url).status_code == 404
