from uuid import UUID

from ledgerline.core.jobs import handle_job
from ledgerline.core.runtime import Runtime
from ledgerline.modules.calls import milestones
from ledgerline.modules.calls.milestones import Milestone
from ledgerline.modules.transcripts import generation, service


@milestones.subscribe(Milestone.RECORDING_STORED)
def start_transcript(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        service.start_transcript(transaction, call_id)


@handle_job(service.TRANSCRIBE_JOB)
def transcribe_call(runtime: Runtime, call_id: UUID) -> None:
    generation.transcribe_call(runtime, call_id)
