from datetime import timedelta
from uuid import UUID

from ledgerline.core.jobs import handle_job, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.crm import notes, sync


@run_periodically(timedelta(seconds=2))
def start_crm_syncs(runtime: Runtime) -> None:
    with runtime.begin() as transaction:
        sync.start_due_syncs(transaction)


@handle_job(sync.SYNC_JOB)
def continue_sync(runtime: Runtime, connection_id: UUID) -> None:
    sync.continue_sync(runtime, connection_id)


@handle_job(notes.DELIVER_NOTE_JOB)
def deliver_note(runtime: Runtime, note_id: UUID) -> None:
    notes.deliver_note(runtime, note_id)
