"""Expiring links to recordings, since a media player cannot be relied on to send a token."""

import re
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from fastapi.responses import StreamingResponse

from ledgerline.core.encryption import derive_key
from ledgerline.core.errors import NotFoundError
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import recordings
from ledgerline.modules.calls.models import Call, Recording
from ledgerline.modules.calls.schemas import RecordingResponse

LINK_LIFETIME = timedelta(hours=6)
KEY_PURPOSE = "recording-links"


def describe_recording(transaction: Transaction, call: Call) -> RecordingResponse:
    """The caller has checked that its user may play the recording."""
    if call.recording is None or not call.recording.duration_ms:
        raise NotFoundError("This call has no recording.")
    claims = {"sub": str(call.id), "exp": transaction.now + LINK_LIFETIME}
    token = jwt.encode(claims, derive_key(transaction.settings, KEY_PURPOSE))
    return RecordingResponse(
        url=f"{transaction.settings.public_url}/recordings/{token}",
        content_type=recordings.RECORDING_FORMAT.content_type,
        duration_ms=call.recording.duration_ms,
        waveform=call.recording.waveform,
        archived_at=call.recording.archived_at,
    )


def stream_recording(runtime: Runtime, token: str, range_header: str) -> StreamingResponse:
    key = derive_key(runtime.settings, KEY_PURPOSE)
    try:
        claims = jwt.decode(token, key, ["HS256"], options={"verify_exp": False})
    except jwt.InvalidTokenError:
        raise NotFoundError("This link has expired.") from None
    with runtime.begin() as transaction:
        if claims["exp"] < transaction.now.timestamp():
            raise NotFoundError("This link has expired.")
        recording = transaction.session.get_one(Recording, UUID(claims["sub"]))
    size, start, end = recording.size_bytes, 0, recording.size_bytes
    headers = {"Accept-Ranges": "bytes"}
    match = re.fullmatch(r"bytes=(\d+)-(\d*)", range_header)
    if match and int(match[1]) < size:
        start, end = int(match[1]), min(int(match[2] or size) + 1, size)
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{size}"
    storage_key = recordings.get_track_key(recording.call_id, recordings.MIXED_TRACK)
    return StreamingResponse(
        runtime.providers.storage.read_file(storage_key, start=start, end=end),
        HTTPStatus.PARTIAL_CONTENT if "Content-Range" in headers else HTTPStatus.OK,
        headers | {"Content-Length": str(end - start)},
        recordings.RECORDING_FORMAT.content_type,
    )
