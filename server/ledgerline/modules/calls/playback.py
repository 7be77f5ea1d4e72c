"""Expiring links to recordings, since a media player cannot be relied on to send a token."""

from datetime import timedelta
from uuid import UUID

import jwt
from fastapi.responses import Response

from ledgerline.core.actor import Actor
from ledgerline.core.encryption import derive_key
from ledgerline.core.errors import NotFoundError
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.auth.sessions import authenticate_session
from ledgerline.modules.calls import recordings
from ledgerline.modules.calls.models import Call, Recording
from ledgerline.modules.calls.schemas import RecordingResponse
from ledgerline.modules.media.streaming import stream_stored_file

LINK_LIFETIME = timedelta(hours=6)
KEY_PURPOSE = "recording-links"


def describe_recording(transaction: Transaction, actor: Actor, call: Call) -> RecordingResponse:
    """The caller has checked that `actor` may play it. The link ends with their session."""
    if call.recording is None or not call.recording.duration_ms:
        raise NotFoundError("This call has no recording.")
    claims = {
        "sub": str(call.id),
        "sid": str(actor.session_id),
        "exp": transaction.now + LINK_LIFETIME,
    }
    token = jwt.encode(claims, derive_key(transaction.settings, KEY_PURPOSE))
    return RecordingResponse(
        url=f"{transaction.settings.public_url}/recordings/{token}",
        content_type=recordings.RECORDING_FORMAT.content_type,
        duration_ms=call.recording.duration_ms,
        waveform=call.recording.waveform,
        archived_at=call.recording.archived_at,
    )


def stream_recording(runtime: Runtime, token: str, range_header: str) -> Response:
    key = derive_key(runtime.settings, KEY_PURPOSE)
    try:
        claims = jwt.decode(token, key, ["HS256"], options={"verify_exp": False})
    except jwt.InvalidTokenError:
        raise NotFoundError("This link has expired.") from None
    with runtime.begin() as transaction:
        if claims["exp"] < transaction.now.timestamp():
            raise NotFoundError("This link has expired.")
        authenticate_session(transaction, UUID(claims["sid"]))
        recording = transaction.session.get_one(Recording, UUID(claims["sub"]))
    return stream_stored_file(
        runtime.providers.storage,
        recordings.get_track_key(recording.call_id, recordings.MIXED_TRACK),
        size_bytes=recording.size_bytes,
        content_type=recordings.RECORDING_FORMAT.content_type,
        file_name=f"Call recording.{recordings.RECORDING_FORMAT.extension}",
        range_header=range_header,
    )
