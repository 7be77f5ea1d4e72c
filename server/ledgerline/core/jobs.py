"""Durable background work. A job is a MySQL row, and Celery only executes it.

A job runs at least once, so every handler is idempotent. A handler that raises is retried with
backoff; a handler that should give up records that in its own state and returns.
"""

import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base, UuidPrimaryKey
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction

JobHandler = Callable[[Runtime, UUID], None]
PeriodicHandler = Callable[[Runtime], None]

MAX_RETRY_DELAY = timedelta(minutes=15)
# Bounds one poll, so that a backlog occupies a few worker threads and not all of them.
POLL_DURATION_SECONDS = 3

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobType:
    """Declared by the service that enqueues it. `name` is stored, so renaming needs a migration."""

    name: str
    # Time after which another worker assumes that the first one crashed.
    lease: timedelta = timedelta(minutes=1)


class Job(Base):
    __tablename__ = "jobs"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    subject_id: Mapped[UUID]
    # Claiming a job moves this to the end of its lease.
    run_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)


job_handlers: dict[str, tuple[JobType, JobHandler]] = {}
periodic_handlers: dict[PeriodicHandler, timedelta] = {}


def handle_job(job_type: JobType) -> Callable[[JobHandler], JobHandler]:
    def register_handler(handler: JobHandler) -> JobHandler:
        job_handlers[job_type.name] = (job_type, handler)
        return handler

    return register_handler


def run_periodically(interval: timedelta) -> Callable[[PeriodicHandler], PeriodicHandler]:
    """Run the handler every `interval`. Runs can overlap, so it locks the rows that it changes."""

    def register_handler(handler: PeriodicHandler) -> PeriodicHandler:
        periodic_handlers[handler] = interval
        return handler

    return register_handler


def enqueue_job(
    transaction: Transaction, job_type: JobType, subject_id: UUID, *, run_at: datetime | None = None
) -> None:
    """Run `job_type` on `subject_id` after the commit, or at `run_at`."""
    job = Job(
        id=uuid4(), name=job_type.name, subject_id=subject_id, run_at=run_at or transaction.now
    )
    transaction.session.add(job)
    if run_at is None:
        transaction.due_job_ids.append(job.id)


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return the exponential backoff after `attempt_count` failed attempts."""
    return min(timedelta(seconds=2 ** min(attempt_count, 20)), MAX_RETRY_DELAY)


def run_next_job(runtime: Runtime, job_id: UUID | None = None) -> bool:
    """Run the job `job_id`, or the oldest due job. Return False if there is none to claim."""
    job = _claim_job(runtime, job_id)
    if job is None:
        return False
    _, handler = job_handlers[job.name]
    try:
        handler(runtime, job.subject_id)
    except Exception:
        logger.exception("job_failed", job_name=job.name, attempt_count=job.attempt_count)
        with runtime.begin() as transaction:
            run_at = transaction.now + get_retry_delay(job.attempt_count)
            transaction.session.execute(update(Job).where(Job.id == job.id).values(run_at=run_at))
    else:
        with runtime.begin() as transaction:
            transaction.session.execute(delete(Job).where(Job.id == job.id))
    return True


@run_periodically(timedelta(seconds=1))
def poll_due_jobs(runtime: Runtime) -> None:
    deadline = time.monotonic() + POLL_DURATION_SECONDS
    while time.monotonic() < deadline and run_next_job(runtime):
        pass


def _claim_job(runtime: Runtime, job_id: UUID | None) -> Job | None:
    with runtime.begin() as transaction:
        statement = select(Job).where(Job.run_at <= transaction.now, Job.name.in_(job_handlers))
        if job_id is not None:
            statement = statement.where(Job.id == job_id)
        job = transaction.session.scalar(
            statement.order_by(Job.run_at).limit(1).with_for_update(skip_locked=True)
        )
        if job is not None:
            job_type, _ = job_handlers[job.name]
            job.run_at = transaction.now + job_type.lease
            job.attempt_count += 1
        return job
