"""Stores a recording in segments during the call; then compresses and archives it."""

import io
from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

import numpy as np
from sqlalchemy import delete, select, update

from ledgerline.core.jobs import JobType
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive.schemas import RecordAttachment
from ledgerline.modules.calls import archiving, views
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.milestones import Milestone, report_milestone
from ledgerline.modules.calls.models import Call, Recording, RecordingSegment
from ledgerline.providers.voice.audio import MP3, SAMPLE_RATE, Samples, encode_audio, mix_tracks
from ledgerline.providers.voice.events import AudioRecorded
from ledgerline.providers.voice.protocol import Side

RECORDING_FORMAT = MP3
RECORDING_SOURCE_TYPE = "call_recording"
MIXED_TRACK = "mixed"
WAVEFORM_LENGTH = 64
PEAK_WINDOW_LENGTH = SAMPLE_RATE // 50

# Follows CallClosed, after which no segment arrives.
FINISH_RECORDING_JOB = JobType("calls.finish_recording", lease=timedelta(minutes=15))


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
    """Encode and archive the stored segments, and do so again if more have arrived since."""
    with runtime.read() as transaction:
        recording = transaction.session.get_one(Recording, call_id)
        segments = transaction.session.scalars(
            select(RecordingSegment).filter_by(call_id=call_id).order_by(RecordingSegment.sequence)
        ).all()
    new_sequences = [segment.sequence for segment in segments if not segment.is_assembled]
    if recording.duration_ms and not any(segment.is_assembled for segment in segments):
        # The tracks are the only copy of the deleted segments. A later segment stays in storage.
        return
    if new_sequences:
        segment_keys = [_get_segment_key(call_id, segment.sequence) for segment in segments]
        _write_tracks(runtime, recording, segment_keys)
    elif recording.stored_at:
        return

    with runtime.begin() as transaction:
        call = lock_call(transaction, call_id)
        added_count = transaction.connection.execute(
            update(RecordingSegment)
            .filter_by(call_id=call_id, is_assembled=False)
            .where(RecordingSegment.sequence.in_(new_sequences))
            .values(is_assembled=True)
        ).rowcount
        # A concurrent job has stored the same segments.
        if not added_count and transaction.session.get_one(Recording, call_id).stored_at:
            return
        recording.stored_at, recording.archived_at = transaction.now, None
        transaction.session.merge(recording)
        if added_count:
            _archive_recording(transaction, call)
        report_milestone(transaction, Milestone.RECORDING_STORED, call_id)
        views.publish_call(transaction, call)


def delete_assembled_segments(runtime: Runtime, call_id: UUID) -> None:
    conditions = (RecordingSegment.call_id == call_id, RecordingSegment.is_assembled.is_(True))
    with runtime.read() as transaction:
        sequences = transaction.session.scalars(
            select(RecordingSegment.sequence).where(*conditions)
        ).all()
    for sequence in sequences:
        runtime.providers.storage.delete_file(_get_segment_key(call_id, sequence))
    with runtime.begin() as transaction:
        transaction.session.execute(delete(RecordingSegment).where(*conditions))


def _get_segment_key(call_id: UUID, sequence: int) -> str:
    return f"calls/{call_id}/segments/{sequence}.pcm"


def _read_segments(runtime: Runtime, segment_keys: list[str], track: str) -> Iterator[Samples]:
    """One segment at a time, since an hour of both sides is 115 MB before compression."""
    for key in segment_keys:
        content = b"".join(runtime.providers.storage.read_file(key))
        sides = np.frombuffer(content, np.int16).reshape(len(Side), -1)
        yield mix_tracks(sides) if track == MIXED_TRACK else sides[list(Side).index(Side(track))]


def _write_tracks(runtime: Runtime, recording: Recording, segment_keys: list[str]) -> None:
    for track in (*Side, MIXED_TRACK):
        chunks = _read_segments(runtime, segment_keys, track)
        audio = encode_audio(chunks, RECORDING_FORMAT, title=f"{recording.call_id} {track}")
        key = get_track_key(recording.call_id, track)
        runtime.providers.storage.write_file(key, io.BytesIO(audio))
        if track == MIXED_TRACK:
            recording.size_bytes = len(audio)
    mixed_chunks = _read_segments(runtime, segment_keys, MIXED_TRACK)
    recording.duration_ms, recording.waveform = _measure_audio(mixed_chunks)


def _measure_audio(chunks: Iterator[Samples]) -> tuple[int, list[float]]:
    """Return the duration in milliseconds, and the waveform."""
    sample_count = 0
    window_peaks: list[int] = []
    for chunk in chunks:
        sample_count += len(chunk)
        window_indexes = range(0, len(chunk), PEAK_WINDOW_LENGTH)
        window_peaks += np.maximum.reduceat(chunk, window_indexes).tolist()
    peaks = [int(part.max(initial=0)) for part in np.array_split(window_peaks, WAVEFORM_LENGTH)]
    return sample_count * 1000 // SAMPLE_RATE, [round(peak / max(*peaks, 1), 2) for peak in peaks]


def _archive_recording(transaction: Transaction, call: Call) -> None:
    archiving.archive_call_record(
        transaction,
        call,
        title="Recording",
        source_type=RECORDING_SOURCE_TYPE,
        source_id=call.id,
        body=f"Call from {call.started_at:%Y-%m-%d %H:%M:%S} to {call.ended_at:%H:%M:%S} UTC.",
        attachments=[
            RecordAttachment(
                storage_key=get_track_key(call.id, track),
                file_name=f"{track}.{RECORDING_FORMAT.extension}",
                content_type=RECORDING_FORMAT.content_type,
            )
            for track in (MIXED_TRACK, *Side)
        ],
    )
