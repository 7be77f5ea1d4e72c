from datetime import timedelta
from functools import partial
from uuid import UUID

from ledgerline.core.jobs import enqueue_job, handle_job, has_started_job, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive import service as archive
from ledgerline.modules.calls import legs, milestones, monitoring, pushes, recordings, state_machine
from ledgerline.modules.calls.changes import change_call
from ledgerline.modules.calls.milestones import Milestone
from ledgerline.modules.calls.models import Call, Recording
from ledgerline.modules.contacts import service as contacts

ASSEMBLY_POLL_INTERVAL = timedelta(seconds=30)

for milestone in Milestone:
    handle_job(milestone.value)(partial(milestones.run_subscribers, milestone))


@handle_job(legs.EXPIRE_LEGS_JOB)
def expire_legs(runtime: Runtime, call_id: UUID) -> None:
    with change_call(runtime, call_id) as (transaction, call):
        state_machine.expire_legs(transaction, call)


@handle_job(state_machine.ASSEMBLE_RECORDING_JOB)
def assemble_recording(runtime: Runtime, call_id: UUID) -> None:
    recordings.assemble_recording(runtime, call_id)


@handle_job(recordings.FINISH_RECORDING_JOB)
def finish_recording(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        # That job may have listed fewer segments, and its tracks would overwrite this job's.
        if has_started_job(transaction, state_machine.ASSEMBLE_RECORDING_JOB, call_id):
            run_at = transaction.now + ASSEMBLY_POLL_INTERVAL
            enqueue_job(transaction, recordings.FINISH_RECORDING_JOB, call_id, run_at=run_at)
            return
    recordings.assemble_recording(runtime, call_id)
    recordings.delete_assembled_segments(runtime, call_id)


@run_periodically(timedelta(seconds=5))
def check_open_calls(runtime: Runtime) -> None:
    if runtime.providers.voice:
        monitoring.check_open_calls(runtime)


@milestones.subscribe(Milestone.APP_RINGING)
def send_incoming_call_push(runtime: Runtime, leg_id: UUID) -> None:
    with runtime.begin() as transaction:
        pushes.send_incoming_call_push(transaction, leg_id)


@milestones.subscribe(Milestone.CALL_ENDED)
def notify_of_missed_call(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        pushes.notify_of_missed_call(transaction, call_id)


@milestones.subscribe(Milestone.CALL_ENDED)
def record_contact_time(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        call = transaction.session.get_one(Call, call_id)
        if call.contact_id and call.answered_at:
            contact = contacts.lock_contact(transaction, call.contact_id)
            if contact.last_contact_at is None or contact.last_contact_at < transaction.now:
                contacts.record_contact_time(transaction, contact)


@archive.handle_acknowledgement(recordings.RECORDING_SOURCE_TYPE)
def mark_recording_archived(transaction: Transaction, call_id: UUID) -> None:
    transaction.session.get_one(Recording, call_id).archived_at = transaction.now
