from dataclasses import replace

import pytest

from dev.sample_media import create_audio, create_photo, create_video
from tests.support.media import create_link, upload_file
from tests.support.messaging import (
    CLIENT_PHONE,
    create_contact,
    list_messages,
    post_message,
    send_message,
    start_conversation,
)

PHOTO = create_photo()


def send_file(member, content=PHOTO, file_name="Condo.jpg", body=""):
    media = upload_file(member, content, file_name)
    return send_message(member, start_conversation(member), body, mediaIds=[media["id"]])


def test_photo_goes_to_the_carrier_as_mms(advisor, mms_center, run_workers):
    send_file(advisor)
    run_workers()

    assert mms_center.submissions[0].content_by_type["image/jpeg"] == PHOTO


def test_photo_above_the_limit_goes_as_a_link(advisor, client, runtime, carrier, run_workers):
    runtime.providers.mms.max_size_bytes = len(PHOTO) - 1
    send_file(advisor, body="The condo")
    run_workers()

    body, url = carrier.list_texts()[0].body.split("\n")

    assert (body, client.get(url).content) == ("The condo", PHOTO)


def test_link_to_a_file_expires(advisor, client, carrier, clock, run_workers):
    send_file(advisor, b"Name,Amount", "Holdings.csv")
    run_workers()

    clock.advance(days=31)

    assert client.get(carrier.list_texts()[0].body).status_code == 404


def test_photo_goes_as_a_link_without_an_mms_center(advisor, runtime, carrier, run_workers):
    runtime.providers = replace(runtime.providers, mms=None)
    send_file(advisor)

    run_workers()

    assert "/files/" in carrier.list_texts()[0].body


def test_archive_receives_a_file_that_went_as_a_link(advisor, runtime, archiver, run_workers):
    runtime.providers.mms.max_size_bytes = 0
    send_file(advisor)

    run_workers()

    assert archiver.list_records()[0].attachment_names == ["Condo.jpg"]


@pytest.mark.parametrize(
    ("create_file", "expected_kind", "expected_preview"),
    [
        (create_photo, "text", "Photo"),
        (create_audio, "audio", "Audio message, 0:03"),
        (create_video, "video", "Video message, 0:03"),
    ],
)
def test_attachment_sets_the_kind_and_preview(
    advisor, create_file, expected_kind, expected_preview
):
    message = send_file(advisor, create_file())

    [conversation] = advisor.list_all("/conversations")
    assert message["kind"] == expected_kind
    assert conversation["lastMessagePreview"] == expected_preview


def test_media_url_is_readable_only_by_the_owner(advisor, teammate):
    [url] = send_file(advisor)["mediaUrls"]

    assert [member.get(url).status_code for member in (advisor, teammate)] == [200, 404]


def test_teammates_upload_cannot_be_attached(advisor, teammate):
    media_ids = [upload_file(teammate)["id"]]

    response = post_message(advisor, start_conversation(advisor), mediaIds=media_ids)

    assert response.json()["code"] == "attachment_unavailable"


def test_inbound_photo_arrives_unchanged(advisor, client, mms_center):
    mms_center.deliver(CLIENT_PHONE, [advisor.user.business_number], photo=PHOTO)

    [media] = list_messages(advisor, start_conversation(advisor))[0]["attachments"]

    assert client.get(create_link(advisor, media)["url"]).content == PHOTO


@pytest.mark.parametrize("is_blocked", [False, True])
def test_inbound_photo_is_archived(advisor, mms_center, archiver, run_workers, is_blocked):
    create_contact(advisor, blocked=is_blocked)

    mms_center.deliver(CLIENT_PHONE, [advisor.user.business_number], photo=PHOTO)
    run_workers()

    assert archiver.list_records()[0].attachment_names == ["IMG_1.jpg"]
