import asyncio
import io
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from dev.sample_media import PDF, create_audio, create_photo, create_video
from ledgerline.core.errors import InvalidInputError
from ledgerline.modules.media import service, uploads
from ledgerline.modules.media.tasks import delete_unattached_uploads
from tests.support.accounts import get_json
from tests.support.concurrency import run_concurrently
from tests.support.media import create_link, post_upload, upload_file

PROGRAM = b"\x7fELF" + bytes(100)


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def test_type_comes_from_the_content_and_not_the_name(advisor):
    media = upload_file(advisor, create_photo(), "Statement.pdf")

    assert (media["kind"], media["contentType"]) == ("image", "image/jpeg")


def create_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation], exif[ExifTags.Base.Make] = 6, "Apple"
    return encode_image(Image.new("RGB", (40, 30)), "JPEG", exif=exif)


def test_photo_dimensions_follow_its_orientation(advisor):
    media = upload_file(advisor, create_rotated_photo())

    assert (media["width"], media["height"]) == (30, 40)


def test_thumbnail_follows_the_photos_orientation(advisor, client):
    link = create_link(advisor, upload_file(advisor, create_rotated_photo()))

    assert Image.open(io.BytesIO(client.get(link["thumbnailUrl"]).content)).size == (30, 40)


def test_clients_photo_with_a_mistyped_exif_tag_is_kept_as_a_photo(runtime):
    # Gives the text of Make (0x010F) to XResolution (0x011A), which is a number.
    content = create_rotated_photo().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    assert uploads.store_inbound_media(runtime, content, "photo.jpg").kind == "image"


def test_video_has_its_dimensions_and_duration(advisor):
    media = upload_file(advisor, create_video(3, 64, 48), "Video.mp4")

    assert (media["width"], media["height"], media["durationMs"]) == (64, 48, 3000)


def test_audio_has_its_duration_and_waveform(advisor):
    media = upload_file(advisor, create_audio(3), "Audio.mp3")

    assert media["durationMs"] == pytest.approx(3000, abs=200)
    assert min(media["waveform"]) < max(media["waveform"]) <= 100


def test_video_of_exactly_two_minutes_is_accepted(advisor):
    assert upload_file(advisor, create_video(120, 32, 32))["kind"] == "video"


@pytest.mark.parametrize(
    ("create_content", "expected_code"),
    [
        (lambda: b"", "empty_file"),
        (lambda: PROGRAM, "unsupported_file"),
        (lambda: create_photo()[:700], "damaged_file"),
        (lambda: create_video()[:200], "damaged_file"),
        (lambda: create_video(125, 32, 32), "too_long"),
        (lambda: create_audio(305), "too_long"),
        (lambda: encode_image(Image.new("1", (9000, 9000)), "PNG"), "too_many_pixels"),
        (lambda: bytes(uploads.MAX_SIZE_BYTES + 1), "file_too_large"),
    ],
)
def test_invalid_upload_is_refused(advisor, create_content, expected_code):
    response = post_upload(advisor, create_content())

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(("first_chunk", "expected_count"), [(PROGRAM, 0), (PDF, 25)])
def test_endless_upload_is_refused_while_it_streams(first_chunk, expected_count):
    megabyte_count = 0

    async def generate_chunks():
        nonlocal megabyte_count
        yield first_chunk
        while True:
            megabyte_count += 1
            yield bytes(1_000_000)

    with pytest.raises(InvalidInputError):
        asyncio.run(uploads.receive_upload(generate_chunks(), io.BytesIO(), "Statement.pdf"))
    assert megabyte_count == expected_count


def test_concurrent_repeats_return_one_upload(advisor):
    media_id = uuid4()

    def send_upload():
        return get_json(post_upload(advisor, media_id=media_id))

    first, second = run_concurrently(send_upload, send_upload)

    assert first == second


def test_reused_id_does_not_replace_the_file(advisor, client):
    media = upload_file(advisor)

    response = post_upload(advisor, b"other content", media_id=media["id"])

    assert response.status_code == 409
    assert client.get(create_link(advisor, media)["url"]).content == PDF


def test_another_user_cannot_take_over_an_upload(advisor, teammate):
    assert post_upload(teammate, media_id=upload_file(advisor)["id"]).status_code == 409


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../Plan.pdf", "Plan.pdf"),
        ("Plan\r\n\u202e.pdf", "Plan.pdf"),
        ("..", "Attachment"),
        ("José 401(k).pdf", "José 401(k).pdf"),
    ],
)
def test_file_name_is_sanitized(advisor, file_name, expected_name):
    assert upload_file(advisor, PDF, file_name)["fileName"] == expected_name


def test_inbound_file_that_an_upload_would_refuse_is_kept_as_a_download(runtime):
    media = uploads.store_inbound_media(runtime, create_photo()[:700], "photo.jpg")

    assert (media.kind, media.content_type) == ("file", "application/octet-stream")


def test_upload_that_is_never_sent_is_deleted_after_a_week(advisor, runtime, clock):
    media = upload_file(advisor)
    clock.advance(days=8)

    delete_unattached_uploads(runtime)

    assert advisor.get(f"/media/{media['id']}").status_code == 404
    assert list(runtime.settings.storage_directory.rglob(f"{media['id']}*")) == []


def test_clients_file_is_kept_even_if_its_message_was_not_stored(runtime, clock):
    media = uploads.store_inbound_media(runtime, PDF, "Statement.pdf")
    clock.advance(days=8)

    delete_unattached_uploads(runtime)

    assert service.read_content(runtime, media) == PDF
