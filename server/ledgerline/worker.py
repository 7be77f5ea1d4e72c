"""Runs the modules' jobs and periodic handlers on Celery."""

import tempfile
from pathlib import Path
from uuid import UUID

from celery import Celery

from ledgerline.core import jobs
from ledgerline.core.discovery import import_all_models, import_from_each_module
from ledgerline.core.runtime import RUN_JOB_TASK_NAME, Runtime

RUN_PERIODIC_TASK_NAME = "run_periodic_handler"


def load_handlers() -> None:
    import_all_models()
    import_from_each_module("tasks")


def run_worker(runtime: Runtime, thread_count: int) -> None:
    _register_tasks(runtime).Worker(
        pool="threads",
        concurrency=thread_count,
        loglevel="WARNING",
        quiet=True,
        redirect_stdouts=False,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    ).start()


def run_beat(runtime: Runtime) -> None:
    # Beat's own state is disposable, because each handler finds its work in MySQL.
    with tempfile.TemporaryDirectory() as state_directory:
        _register_tasks(runtime).Beat(
            schedule=str(Path(state_directory, "schedule")),
            loglevel="WARNING",
            quiet=True,
            redirect_stdouts=False,
        ).run()


def _register_tasks(runtime: Runtime) -> Celery:
    load_handlers()
    handlers = {
        f"{handler.__module__}.{handler.__name__}": handler for handler in jobs.periodic_handlers
    }

    def run_job(job_id: str) -> None:
        jobs.run_job(runtime, UUID(job_id))

    def run_periodic_handler(handler_name: str) -> None:
        handlers[handler_name](runtime)

    celery = runtime.celery
    celery.set_default()
    celery.task(run_job, name=RUN_JOB_TASK_NAME)
    celery.task(run_periodic_handler, name=RUN_PERIODIC_TASK_NAME)
    celery.conf.beat_schedule = {
        name: {
            "task": RUN_PERIODIC_TASK_NAME,
            "args": [name],
            "schedule": jobs.periodic_handlers[handler],
            # Ticks that pile up while no worker runs are dropped.
            "options": {"expires": jobs.periodic_handlers[handler].total_seconds() * 2},
        }
        for name, handler in handlers.items()
    }
    return celery
