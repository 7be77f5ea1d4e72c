from datetime import timedelta

from ledgerline.core.jobs import run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.archive import delivery


@run_periodically(timedelta(seconds=1))
def deliver_archive_records(runtime: Runtime) -> None:
    delivery.deliver_due_records(runtime)
