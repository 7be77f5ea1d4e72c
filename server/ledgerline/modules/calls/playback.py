"""Expiring links to recordings, since a media player cannot be relied on to send a token."""

from datetime import timedelta

from fastapi.responses import Response

from ledgerline.core.actor import Actor
from ledgerline.core.errors import NotFoundError
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.auth.signed_links import create_link_token, verify_link_token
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
    token = create_link_token(transaction, actor, KEY_PURPOSE, call.id, LINK_LIFETIME)
    return RecordingResponse(
        url=f"{transaction.settings.public_url}/recordings/{token}",
        content_type=recordings.RECORDING_FORMAT.content_type,
        duration_ms=call.recording.duration_ms,
        waveform=call.recording.waveform,
        archived_at=call.recording.archived_at,
    )


def stream_recording(runtime: Runtime, token: str, range_header: str) -> Response:
    with runtime.read() as transaction:
        _, call_id = verify_link_token(transaction, KEY_PURPOSE, token)
        recording = transaction.session.get_one(Recording, call_id)
    return stream_stored_file(
        runtime.providers.storage,
        recordings.get_track_key(recording.call_id, recordings.MIXED_TRACK),
        size_bytes=recording.size_bytes,
        content_type=recordings.RECORDING_FORMAT.content_type,
        file_name=f"Call recording.{recordings.RECORDING_FORMAT.extension}",
        range_header=range_header,
    )
