from datetime import timedelta
from uuid import UUID

from ledgerline.core.jobs import handle_job, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.summaries import generation, tracking
from ledgerline.modules.transcripts import service as transcripts

transcripts.handle_status_change(generation.apply_transcript_status)


@handle_job(generation.GENERATE_JOB)
def generate_draft(runtime: Runtime, summary_id: UUID) -> None:
    generation.generate_draft(runtime, summary_id)


@run_periodically(timedelta(seconds=1))
def track_summary_deliveries(runtime: Runtime) -> None:
    tracking.track_deliveries(runtime)
