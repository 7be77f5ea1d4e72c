"""Determines what a file is from its bytes. A declared name or type is never trusted."""

import io
from dataclasses import dataclass, field
from pathlib import PurePosixPath
from typing import BinaryIO

import av
import filetype
import numpy as np
from av.container import InputContainer
from PIL import ExifTags, Image, ImageOps

from ledgerline.core.errors import InvalidInputError
from ledgerline.modules.media.models import MediaKind

SIGNATURE_SIZE_BYTES = 8192
UNKNOWN_CONTENT_TYPE = "application/octet-stream"
PROGRAM_CONTENT_TYPES = {"application/x-msdownload", "application/x-executable"}
# Text has no signature. No type here can run a script.
TEXT_CONTENT_TYPES = {
    ".csv": "text/csv",
    ".ics": "text/calendar",
    ".txt": "text/plain",
    ".vcf": "text/vcard",
}
IMAGE_FORMATS = {"image/gif": "GIF", "image/jpeg": "JPEG", "image/png": "PNG", "image/webp": "WEBP"}
# The demuxer is always named: FFmpeg's own detection accepts playlists, which open other URLs.
DEMUXERS = {
    "audio/aac": "aac",
    "audio/amr": "amr",
    "audio/mp4": "mp4",
    "audio/mpeg": "mp3",
    "audio/ogg": "ogg",
    "audio/x-wav": "wav",
    "video/3gpp": "mp4",
    "video/mp4": "mp4",
    "video/quicktime": "mp4",
    "video/webm": "webm",
    "video/x-m4v": "mp4",
}
MAX_DURATION_MINUTES = {MediaKind.VIDEO: 2, MediaKind.AUDIO: 5}
# A recorder that is stopped at the limit writes a few more frames.
DURATION_TOLERANCE_SECONDS = 2
MAX_PIXEL_COUNT = 64_000_000
THUMBNAIL_SIZE = (800, 800)
UPRIGHT_ORIENTATION = 1
WAVEFORM_PEAK_COUNT = 64
WAVEFORM_SAMPLE_RATE = 8000


@dataclass(frozen=True)
class FileProperties:
    kind: MediaKind
    content_type: str
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    waveform: list[int] = field(default_factory=list)
    thumbnail: bytes | None = None


def detect_content_type(signature: bytes, file_name: str) -> str:
    """Return the type of the file that starts with `signature`. Raises for a program."""
    text_content_type = TEXT_CONTENT_TYPES.get(PurePosixPath(file_name).suffix.lower())
    if text_content_type and b"\0" not in signature:
        return text_content_type
    content_type: str = filetype.guess_mime(signature) or UNKNOWN_CONTENT_TYPE
    if content_type in PROGRAM_CONTENT_TYPES:
        raise InvalidInputError("unsupported_file", "Programs can’t be attached.")
    return content_type


def inspect_file(file: BinaryIO, file_name: str) -> FileProperties:
    """Raises InvalidInputError if `file` is empty, a program, undecodable or above a limit."""
    file.seek(0)
    signature = file.read(SIGNATURE_SIZE_BYTES)
    if not signature:
        raise InvalidInputError("empty_file", "This file is empty.")
    content_type = detect_content_type(signature, file_name)
    file.seek(0)
    try:
        if content_type in IMAGE_FORMATS:
            return _inspect_image(file, content_type)
        if content_type in DEMUXERS:
            return _inspect_recording(file, content_type)
    except InvalidInputError:
        raise
    # On malformed input the decoders raise TypeError, struct.error and other undocumented types.
    except Exception:
        raise InvalidInputError("damaged_file", "This file is damaged and can’t be sent.") from None
    return FileProperties(MediaKind.FILE, content_type)


def _inspect_image(file: BinaryIO, content_type: str) -> FileProperties:
    image = Image.open(file, formats=[IMAGE_FORMATS[content_type]])
    width, height = image.size
    _check_pixel_count(width * height)
    orientation = image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    # Orientations 5 to 8 rotate the picture by 90 degrees.
    if orientation in (5, 6, 7, 8):
        width, height = height, width
    thumbnail = _create_thumbnail(image, orientation)
    return FileProperties(MediaKind.IMAGE, content_type, width, height, thumbnail=thumbnail)


def _inspect_recording(file: BinaryIO, content_type: str) -> FileProperties:
    with av.open(file, "r", format=DEMUXERS[content_type], metadata_errors="ignore") as container:
        # An audio file's cover art appears as a video stream.
        if container.streams.video and content_type.startswith("video/"):
            return _inspect_video(container, content_type)
        if not container.streams.audio:
            raise ValueError("container has no audio or video stream")
        return _inspect_audio(container, content_type.replace("video/", "audio/"))


def _inspect_video(container: InputContainer, content_type: str) -> FileProperties:
    """Measures the packets, because a header's duration can be missing or wrong."""
    stream = container.streams.video[0]
    if stream.codec_context is None:
        raise ValueError("video stream has no decoder")
    _check_pixel_count(stream.width * stream.height)
    first_frame, duration_seconds = None, 0.0
    for packet in container.demux(stream, *container.streams.audio):
        if packet.pts is not None and packet.time_base is not None:
            end_time = (packet.pts + (packet.duration or 0)) * packet.time_base
            duration_seconds = max(duration_seconds, float(end_time))
            _check_duration(MediaKind.VIDEO, duration_seconds)
        if first_frame is None and packet.stream is stream:
            first_frame = next(iter(stream.decode(packet)), None)
    if first_frame is None:
        raise ValueError("video stream has no frame")
    image = Image.fromarray(first_frame.to_ndarray(format="rgb24"))
    image = image.rotate(first_frame.rotation, expand=True)
    width, height = image.size
    duration_ms = round(duration_seconds * 1000)
    thumbnail = _create_thumbnail(image)
    return FileProperties(MediaKind.VIDEO, content_type, width, height, duration_ms, [], thumbnail)


def _inspect_audio(container: InputContainer, content_type: str) -> FileProperties:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=WAVEFORM_SAMPLE_RATE)
    chunks, duration_seconds = [], 0.0
    for frame in container.decode(audio=0):
        duration_seconds += frame.samples / frame.sample_rate
        _check_duration(MediaKind.AUDIO, duration_seconds)
        chunks += [chunk.to_ndarray()[0] for chunk in resampler.resample(frame)]
    levels = np.clip(np.abs(np.concatenate(chunks)), 0, 1)
    return FileProperties(
        MediaKind.AUDIO,
        content_type,
        duration_ms=round(duration_seconds * 1000),
        waveform=[
            round(100 * float(section.max(initial=0)))
            for section in np.array_split(levels, WAVEFORM_PEAK_COUNT)
        ],
    )


def _create_thumbnail(image: Image.Image, orientation: int = UPRIGHT_ORIENTATION) -> bytes:
    image.thumbnail(THUMBNAIL_SIZE)
    thumbnail = image.convert("RGBA")
    # `exif_transpose` serializes the other tags again, and raises if one has the wrong type.
    thumbnail.info.clear()
    thumbnail.getexif()[ExifTags.Base.Orientation] = orientation
    output = io.BytesIO()
    ImageOps.exif_transpose(thumbnail).save(output, "WEBP", quality=75)
    return output.getvalue()


def _check_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        message = f"Pictures can have up to {MAX_PIXEL_COUNT // 1_000_000} megapixels."
        raise InvalidInputError("too_many_pixels", message)


def _check_duration(kind: MediaKind, duration_seconds: float) -> None:
    max_minutes = MAX_DURATION_MINUTES[kind]
    if duration_seconds > max_minutes * 60 + DURATION_TOLERANCE_SECONDS:
        message = f"{kind.capitalize()} messages can be up to {max_minutes} minutes long."
        raise InvalidInputError("too_long", message)
