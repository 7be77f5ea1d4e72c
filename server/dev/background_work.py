from ledgerline import worker
from ledgerline.core import jobs
from ledgerline.core.runtime import Runtime


def run_background_work(runtime: Runtime) -> None:
    """Do in this process everything that beat and a worker would do at the current time."""
    worker.load_handlers()
    while True:
        while jobs.run_next_job(runtime):
            pass
        for handler in jobs.periodic_handlers:
            if handler is not jobs.poll_due_jobs:
                handler(runtime)
        if not jobs.run_next_job(runtime):
            return
