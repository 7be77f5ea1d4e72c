"""Transcribes each side of a recording separately, which identifies the speakers."""

from datetime import timedelta
from uuid import UUID

import structlog

from ledgerline.core.jobs import enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import archiving, recordings
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.models import Call
from ledgerline.modules.transcripts import service
from ledgerline.modules.transcripts.models import SearchableLine, Transcript, TranscriptStatus
from ledgerline.modules.transcripts.schemas import Speaker, TranscriptSegment
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.transcription.protocol import Transcription
from ledgerline.providers.voice.protocol import Side

TRANSCRIPT_SOURCE_TYPE = "call_transcript"

logger = structlog.get_logger()


def transcribe_call(runtime: Runtime, call_id: UUID) -> None:
    transcriber = runtime.providers.transcriber
    transcriptions = None
    try:
        if transcriber:
            transcriptions = {
                side: transcriber.transcribe_audio(recordings.read_track(runtime, call_id, side))
                for side in Side
            }
    except ProviderError as error:
        logger.warning("transcription_failed", call_id=str(call_id), error=str(error))

    with runtime.begin() as transaction:
        call = lock_call(transaction, call_id)
        transcript = transaction.session.get_one(Transcript, call_id)
        if transcript.status is not TranscriptStatus.GENERATING:
            return
        if transcriptions:
            _store_transcriptions(transaction, call, transcript, transcriptions)
        elif transcriber is None:
            service.set_status(transaction, call, transcript, TranscriptStatus.NOT_CONNECTED)
        elif transcript.failure_count < len(service.RETRY_DELAYS):
            run_at = transaction.now + service.RETRY_DELAYS[transcript.failure_count]
            enqueue_job(transaction, service.TRANSCRIBE_JOB, call_id, run_at=run_at)
            transcript.failure_count += 1
        else:
            service.set_status(transaction, call, transcript, TranscriptStatus.FAILED)


def get_receptionist_start_ms(call: Call) -> int | None:
    """Return the position in the recording from which the receptionist had the call."""
    if not (call.receptionist_answered_at and call.ended_at and call.recording):
        return None
    if call.answered_at is None:
        return 0
    # After an unanswered transfer, a recorded conversation can precede the message.
    message_duration = call.ended_at - call.receptionist_answered_at
    return call.recording.duration_ms - message_duration // timedelta(milliseconds=1)


def _store_transcriptions(
    transaction: Transaction,
    call: Call,
    transcript: Transcript,
    transcriptions: dict[Side, Transcription],
) -> None:
    segments = [
        TranscriptSegment(
            speaker=_identify_speaker(call, side, utterance.start_ms),
            start_ms=utterance.start_ms,
            text=utterance.text,
        )
        for side, transcription in transcriptions.items()
        for utterance in transcription.utterances
    ]
    segments.sort(key=lambda segment: segment.start_ms)
    transcript.segments = [segment.model_dump(mode="json") for segment in segments]
    transaction.session.add_all(
        SearchableLine(call_id=call.id, line_index=line_index, text=segment.text)
        for line_index, segment in enumerate(segments)
    )
    transcript.language = (
        transcriptions[Side.REMOTE].language or transcriptions[Side.ADVISOR].language
    )
    names = service.get_speaker_names(call)
    lines = [
        f"[{timedelta(seconds=segment.start_ms // 1000)}] {names[segment.speaker]}: {segment.text}"
        for segment in segments
    ]
    archiving.archive_call_record(
        transaction,
        call,
        title="Transcript",
        source_type=TRANSCRIPT_SOURCE_TYPE,
        source_id=call.id,
        body="\n".join(lines) or "No speech was detected.",
    )
    service.set_status(transaction, call, transcript, TranscriptStatus.READY)


def _identify_speaker(call: Call, side: Side, start_ms: int) -> Speaker:
    if side is Side.REMOTE:
        return Speaker.REMOTE
    receptionist_start_ms = get_receptionist_start_ms(call)
    is_receptionist = receptionist_start_ms is not None and start_ms >= receptionist_start_ms
    return Speaker.RECEPTIONIST if is_receptionist else Speaker.ADVISOR
