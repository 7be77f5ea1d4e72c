from datetime import timedelta
from uuid import UUID

from ledgerline.core.jobs import handle_job, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.exports import building


@handle_job(building.BUILD_JOB)
def build_export(runtime: Runtime, export_id: UUID) -> None:
    building.build_export(runtime, export_id)


@run_periodically(timedelta(hours=1))
def delete_expired_exports(runtime: Runtime) -> None:
    building.delete_expired_files(runtime)
