"""Stores a recording in segments during the call; then compresses and archives it."""

import io
from uuid import UUID

import numpy as np
from sqlalchemy import delete, select

from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive import service as archive
from ledgerline.modules.archive.schemas import RecordAttachment, RecordContent, RecordParticipant
from ledgerline.modules.calls import views
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.milestones import Milestone, report_milestone
from ledgerline.modules.calls.models import Call, CallDirection, Recording, RecordingSegment
from ledgerline.providers.voice.audio import MP3, SAMPLE_RATE, Samples, encode_audio, mix_tracks
from ledgerline.providers.voice.events import AudioRecorded
from ledgerline.providers.voice.protocol import Side

RECORDING_FORMAT = MP3
RECORDING_SOURCE_TYPE = "call_recording"
MIXED_TRACK = "mixed"
WAVEFORM_LENGTH = 64


def get_track_key(call_id: UUID, track: str) -> str:
    """`track` is a Side or MIXED_TRACK."""
    return f"calls/{call_id}/{track}.{RECORDING_FORMAT.extension}"


def read_track(runtime: Runtime, call_id: UUID, side: Side) -> bytes:
    """Return one side of a stored recording, in RECORDING_FORMAT and aligned with the mix."""
    return b"".join(runtime.providers.storage.read_file(get_track_key(call_id, side)))


def store_segment(runtime: Runtime, event: AudioRecorded) -> None:
    content = io.BytesIO(b"".join(event.tracks[side] for side in Side))
    runtime.providers.storage.write_file(_get_segment_key(event.call_id, event.sequence), content)
    with runtime.begin() as transaction:
        transaction.session.merge(RecordingSegment(call_id=event.call_id, sequence=event.sequence))


def assemble_recording(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        recording = transaction.session.get_one(Recording, call_id)
        sequences = transaction.session.scalars(
            select(RecordingSegment.sequence)
            .where(RecordingSegment.call_id == call_id)
            .order_by(RecordingSegment.sequence)
        ).all()
    if recording.stored_at is not None:
        return
    segment_keys = [_get_segment_key(call_id, sequence) for sequence in sequences]
    if segment_keys:
        _write_tracks(runtime, recording, segment_keys)

    with runtime.begin() as transaction:
        call = lock_call(transaction, call_id)
        if transaction.session.get_one(Recording, call_id).stored_at is not None:
            return
        recording.stored_at = transaction.now
        transaction.session.merge(recording)
        transaction.session.execute(
            delete(RecordingSegment).where(RecordingSegment.call_id == call_id)
        )
        if segment_keys:
            _archive_recording(transaction, call)
            report_milestone(transaction, Milestone.RECORDING_STORED, call_id)
        views.publish_call(transaction, call)
    for key in segment_keys:
        runtime.providers.storage.delete_file(key)


def describe_parties(call: Call) -> tuple[RecordParticipant, list[RecordParticipant]]:
    """Return the caller and everyone else, for an archive record about `call`."""
    owner = views.get_participant(call, call.user_id).user
    parties = [RecordParticipant(name=owner.name, address=call.business_number)]
    parties += [
        RecordParticipant(name=participant.user.name, address=participant.user.email)
        for participant in call.participants
        if participant.user_id != call.user_id and not participant.is_missed
    ]
    if call.direction is not CallDirection.INTERNAL:
        client = RecordParticipant(
            name=call.contact.name if call.contact else None,
            address=call.remote_number or "withheld-number",
        )
        parties.insert(0 if call.direction is CallDirection.IN else 1, client)
    return parties[0], parties[1:]


def _get_segment_key(call_id: UUID, sequence: int) -> str:
    return f"calls/{call_id}/segments/{sequence}.pcm"


def _write_tracks(runtime: Runtime, recording: Recording, segment_keys: list[str]) -> None:
    storage = runtime.providers.storage
    segments = [
        np.frombuffer(b"".join(storage.read_file(key)), np.int16).reshape(len(Side), -1)
        for key in segment_keys
    ]
    mixed_chunks = [mix_tracks(segment) for segment in segments]
    tracks: dict[str, list[Samples]] = {
        side: [segment[index] for segment in segments] for index, side in enumerate(Side)
    }
    for track, chunks in (tracks | {MIXED_TRACK: mixed_chunks}).items():
        audio = encode_audio(chunks, RECORDING_FORMAT, title=f"{recording.call_id} {track}")
        storage.write_file(get_track_key(recording.call_id, track), io.BytesIO(audio))
        if track == MIXED_TRACK:
            recording.size_bytes = len(audio)
    mixed = np.concatenate(mixed_chunks)
    recording.duration_ms = len(mixed) * 1000 // SAMPLE_RATE
    peaks = [int(part.max(initial=0)) for part in np.array_split(mixed, WAVEFORM_LENGTH)]
    recording.waveform = [round(peak / max(*peaks, 1), 2) for peak in peaks]


def _archive_recording(transaction: Transaction, call: Call) -> None:
    caller, others = describe_parties(call)
    archive.add_record(
        transaction,
        team_id=call.team_id,
        user_id=call.user_id,
        source_type=RECORDING_SOURCE_TYPE,
        source_id=call.id,
        content=RecordContent(
            subject=f"Recording of a call from {caller.name or caller.address}",
            sender=caller,
            recipients=others,
            thread_id=str(call.id),
            body=f"Call from {call.started_at:%Y-%m-%d %H:%M:%S} to {call.ended_at:%H:%M:%S} UTC.",
            attachments=[
                RecordAttachment(
                    storage_key=get_track_key(call.id, track),
                    file_name=f"{track}.{RECORDING_FORMAT.extension}",
                    content_type=RECORDING_FORMAT.content_type,
                )
                for track in (MIXED_TRACK, *Side)
            ],
        ),
    )
