import io
from uuid import UUID, uuid4

import pytest
from PIL import Image

from dev.sample_media import PDF, create_photo, create_video
from ledgerline.core.errors import InvalidInputError
from ledgerline.modules.media import links, service
from ledgerline.modules.media.tasks import delete_unattached_uploads
from tests.support.media import create_link, upload_file


@pytest.fixture
def reader_ids(monkeypatch):
    """The users who may read the attachments of a parent of type "note"."""
    reader_ids = set()
    monkeypatch.setitem(
        service.read_checks, "note", lambda _, actor, parent_id: actor.user_id in reader_ids
    )
    return reader_ids


def attach_files(member, *files, parent_id=None):
    with member.runtime.begin() as transaction:
        return service.attach_media(
            transaction,
            [UUID(file["id"]) for file in files],
            uploader_id=member.user.id,
            parent_type="note",
            parent_id=parent_id or uuid4(),
        )


def create_client_link(member):
    [media] = attach_files(member, upload_file(member))
    with member.runtime.begin() as transaction:
        return links.create_client_link(transaction, media)


def test_attachments_keep_their_order(advisor, runtime):
    files, parent_id = [upload_file(advisor) for _ in range(5)], uuid4()
    attach_files(advisor, *files, parent_id=parent_id)

    with runtime.begin() as transaction:
        attachments = service.list_attachments(transaction, [parent_id])[parent_id]

    assert [str(media.id) for media in attachments] == [file["id"] for file in files]


def test_upload_of_another_user_cannot_be_attached(advisor, teammate):
    with pytest.raises(InvalidInputError):
        attach_files(teammate, upload_file(advisor))


def test_upload_cannot_be_attached_twice(advisor):
    media = upload_file(advisor)
    attach_files(advisor, media)

    with pytest.raises(InvalidInputError):
        attach_files(advisor, media)


def test_attached_file_is_never_cleaned_up(advisor, runtime, clock):
    [media] = attach_files(advisor, upload_file(advisor))
    clock.advance(days=8)

    delete_unattached_uploads(runtime)

    assert service.read_content(runtime, media) == PDF


def test_parent_decides_who_reads_an_attachment(advisor, teammate, reader_ids):
    media = upload_file(advisor)
    attach_files(advisor, media)
    reader_ids.add(teammate.user.id)

    statuses = [member.get(f"/media/{media['id']}").status_code for member in (advisor, teammate)]

    assert statuses == [404, 200]


def test_link_stops_working_when_its_user_loses_access(advisor, client, reader_ids):
    media = upload_file(advisor)
    attach_files(advisor, media)
    reader_ids.add(advisor.user.id)
    url = create_link(advisor, media)["url"]

    reader_ids.clear()

    assert client.get(url).status_code == 404


def test_link_stops_working_after_sign_out(advisor, client):
    url = create_link(advisor, upload_file(advisor))["url"]

    advisor.post("/auth/sign-out").raise_for_status()

    assert client.get(url).status_code == 404


def test_client_link_needs_no_session(advisor, client):
    assert client.get(create_client_link(advisor)).content == PDF


def test_client_link_expires(advisor, client, clock):
    url = create_client_link(advisor)

    clock.advance(days=30)

    assert client.get(url).text.startswith("This link has expired.")


@pytest.mark.parametrize(
    ("range_header", "expected_status", "expected_range", "expected_content"),
    [
        ("bytes=0-1", 206, "bytes 0-1/10", b"01"),
        ("bytes=7-", 206, "bytes 7-9/10", b"789"),
        ("bytes=-2", 206, "bytes 8-9/10", b"89"),
        ("bytes=8-99", 206, "bytes 8-9/10", b"89"),
        ("bytes=10-", 416, "bytes */10", b""),
        ("bytes=5-2", 416, "bytes */10", b""),
        ("bytes=0-1,4-5", 200, None, b"0123456789"),
    ],
)
def test_range_header_selects_the_bytes(
    advisor, client, range_header, expected_status, expected_range, expected_content
):
    url = create_link(advisor, upload_file(advisor, b"0123456789", "Digits.txt"))["url"]

    response = client.get(url, headers={"Range": range_header})

    assert response.status_code == expected_status
    assert response.headers.get("Content-Range") == expected_range
    assert response.content == expected_content


@pytest.mark.parametrize("file_name", ["Page.html", "Drawing.svg", "Photo.jpg"])
def test_markup_is_served_as_an_inert_download(advisor, client, file_name):
    media = upload_file(advisor, b"<svg><script>alert(1)</script></svg>", file_name)

    headers = client.get(create_link(advisor, media)["url"]).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    ("create_content", "expected_size"),
    [(lambda: create_photo(1600, 1200), (800, 600)), (create_video, (320, 240))],
)
def test_photo_and_video_have_a_thumbnail(advisor, client, create_content, expected_size):
    link = create_link(advisor, upload_file(advisor, create_content()))

    assert Image.open(io.BytesIO(client.get(link["thumbnailUrl"]).content)).size == expected_size


def test_storage_failure_is_reported_before_the_download_starts(advisor, client, runtime):
    media = upload_file(advisor)
    next(runtime.settings.storage_directory.rglob(f"{media['id']}*")).unlink()

    assert client.get(create_link(advisor, media)["url"]).status_code == 503
