from uuid import UUID

from ledgerline.core.jobs import enqueue_job, handle_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.calls import milestones
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.milestones import Milestone
from ledgerline.modules.calls.models import Call
from ledgerline.modules.receptionist import dialogue, extraction, messages
from ledgerline.modules.transcripts import service as transcripts
from ledgerline.modules.transcripts.models import TranscriptStatus


@milestones.subscribe(Milestone.RECEPTIONIST_ANSWERED)
def start_dialogue(runtime: Runtime, call_id: UUID) -> None:
    dialogue.start_dialogue(runtime, call_id)


@milestones.subscribe(Milestone.PROMPT_FINISHED)
def continue_dialogue(runtime: Runtime, prompt_id: UUID) -> None:
    dialogue.continue_dialogue(runtime, prompt_id)


@milestones.subscribe(Milestone.CALL_ENDED)
def create_message(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        call = lock_call(transaction, call_id)
        if call.receptionist_answered_at:
            messages.get_or_create_message(transaction, call)


@milestones.subscribe(Milestone.RECORDING_STORED)
def complete_message_without_audio(runtime: Runtime, call_id: UUID) -> None:
    """An empty recording gets no transcript to wait for."""
    with runtime.begin() as transaction:
        call = transaction.session.get_one(Call, call_id)
        if call.receptionist_answered_at and call.recording and call.recording.is_empty:
            enqueue_job(transaction, messages.COMPLETE_MESSAGE_JOB, call_id)


@transcripts.handle_status_change
def apply_transcript_status(transaction: Transaction, call: Call, status: TranscriptStatus) -> None:
    if call.receptionist_answered_at and status is not TranscriptStatus.GENERATING:
        enqueue_job(transaction, messages.COMPLETE_MESSAGE_JOB, call.id)


@handle_job(messages.COMPLETE_MESSAGE_JOB)
def complete_message(runtime: Runtime, call_id: UUID) -> None:
    extraction.complete_message(runtime, call_id)
