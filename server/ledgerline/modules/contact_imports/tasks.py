from datetime import timedelta
from uuid import UUID

from ledgerline.core.jobs import handle_job, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.contact_imports import batches, service


@handle_job(service.IMPORT_JOB)
def import_contacts(runtime: Runtime, import_id: UUID) -> None:
    has_remaining_rows = True
    while has_remaining_rows:
        with runtime.begin() as transaction:
            has_remaining_rows = batches.import_next_batch(transaction, import_id)


@run_periodically(timedelta(hours=1))
def delete_expired_imports(runtime: Runtime) -> None:
    with runtime.begin() as transaction:
        service.delete_expired_imports(transaction)
