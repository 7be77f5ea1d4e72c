from uuid import UUID

from ledgerline.core.runtime import Runtime
from ledgerline.modules.callback_checks import service
from ledgerline.modules.calls.milestones import Milestone, subscribe


@subscribe(Milestone.CALL_ENDED)
def record_callback(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        service.record_callback(transaction, call_id)
