from uuid import UUID

from ledgerline.core.jobs import handle_job
from ledgerline.core.runtime import Runtime
from ledgerline.modules.admin import offboarding


@handle_job(offboarding.REASSIGN_LATE_CLIENTS_JOB)
def reassign_late_clients(runtime: Runtime, user_id: UUID) -> None:
    with runtime.begin() as transaction:
        offboarding.reassign_late_clients(transaction, user_id)
