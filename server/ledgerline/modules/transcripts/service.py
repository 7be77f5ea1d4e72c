"""A transcript's state, and who may read it. `generation` calls the transcriber."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from ledgerline.core.actor import Actor
from ledgerline.core.errors import NotFoundError
from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import history, views
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.models import Call
from ledgerline.modules.calls.schemas import RecordingStatus
from ledgerline.modules.transcripts.models import Transcript, TranscriptStatus
from ledgerline.modules.transcripts.schemas import (
    Speaker,
    TranscriptLine,
    TranscriptResponse,
    TranscriptSegment,
    TranscriptUpdatedEvent,
)

StatusHandler = Callable[[Transaction, Call, TranscriptStatus], None]

TRANSCRIBE_JOB = JobType("transcripts.transcribe", lease=timedelta(minutes=30))
# The delay after each failed attempt. After the last one, the user sees Retry.
RETRY_DELAYS = (timedelta(seconds=10), timedelta(minutes=1))
RETRYABLE_STATUSES = (TranscriptStatus.FAILED, TranscriptStatus.NOT_CONNECTED)

_status_handlers: list[StatusHandler] = []


def handle_status_change(handler: StatusHandler) -> StatusHandler:
    """Call `handler` with the locked call, in the worker's transaction that changes the status."""
    _status_handlers.append(handler)
    return handler


def start_transcript(transaction: Transaction, call_id: UUID) -> None:
    call = lock_call(transaction, call_id)
    has_audio = call.recording and not call.recording.is_empty
    if has_audio and transaction.session.get(Transcript, call_id) is None:
        transcript = Transcript(call_id=call_id, status=TranscriptStatus.GENERATING)
        set_status(transaction, call, transaction.insert(transcript), TranscriptStatus.GENERATING)
        enqueue_job(transaction, TRANSCRIBE_JOB, call_id)


def retry_transcript(transaction: Transaction, call_id: UUID) -> None:
    call = lock_call(transaction, call_id)
    transcript = transaction.session.get(Transcript, call_id)
    if transcript and transcript.status in RETRYABLE_STATUSES:
        transcript.status, transcript.failure_count = TranscriptStatus.GENERATING, 0
        _publish_change(transaction, call)
        enqueue_job(transaction, TRANSCRIBE_JOB, call_id)


def set_status(
    transaction: Transaction, call: Call, transcript: Transcript, status: TranscriptStatus
) -> None:
    transcript.status = status
    _publish_change(transaction, call)
    for handler in _status_handlers:
        handler(transaction, call, status)


def get_recorded_call(transaction: Transaction, actor: Actor, call_id: UUID) -> Call:
    """A transcript is for exactly the users who may play the recording."""
    call = history.get_call(transaction, actor, call_id)
    if views.get_recording_status(call, actor.user_id) in (None, RecordingStatus.EMPTY):
        raise NotFoundError("This call has no transcript.")
    return call


def is_transcript_ready(transaction: Transaction, call_id: UUID) -> bool:
    transcript = transaction.session.get(Transcript, call_id)
    return transcript is not None and transcript.status is TranscriptStatus.READY


def list_segments(transaction: Transaction, call_id: UUID) -> list[TranscriptSegment]:
    transcript = transaction.session.get(Transcript, call_id)
    segments = transcript.segments if transcript else []
    return [TranscriptSegment.model_validate(segment) for segment in segments]


def build_response(transaction: Transaction, call: Call, reader_id: UUID) -> TranscriptResponse:
    transcript = transaction.session.get(Transcript, call.id)
    names = get_speaker_names(call, reader_id)
    return TranscriptResponse(
        call_id=call.id,
        # The row appears shortly after the recording is stored.
        status=transcript.status if transcript else TranscriptStatus.GENERATING,
        language=transcript.language if transcript else None,
        segments=[
            TranscriptLine(**dict(segment), speaker_name=names[segment.speaker])
            for segment in list_segments(transaction, call.id)
        ],
    )


def get_speaker_names(call: Call, reader_id: UUID | None = None) -> dict[Speaker, str]:
    def get_user_name(user_id: UUID) -> str:
        return "You" if user_id == reader_id else views.get_participant(call, user_id).user.name

    if call.callee_user_id:
        remote_name = get_user_name(call.callee_user_id)
    else:
        remote_name = (call.contact and call.contact.first_name) or "Client"
    # After a transfer, one track holds the voices of several advisors.
    has_several_advisors = any(leg.transfer_kind and leg.session_id for leg in call.legs)
    return {
        Speaker.ADVISOR: "Advisor" if has_several_advisors else get_user_name(call.user_id),
        Speaker.REMOTE: remote_name,
        Speaker.RECEPTIONIST: "Receptionist",
    }


def _publish_change(transaction: Transaction, call: Call) -> None:
    user_ids = [participant.user_id for participant in call.participants]
    audience = [user_id for user_id in user_ids if views.get_recording_status(call, user_id)]
    transaction.publish(call.team_id, TranscriptUpdatedEvent(call_id=call.id), audience=audience)
