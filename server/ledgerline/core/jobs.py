"""Durable background work. A job is a MySQL row, and Celery only executes it.

A job runs at least once, so every handler is idempotent. A handler that raises is retried with
backoff; a handler that should give up records that in its own state and returns.
"""

import time
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import takewhile
from uuid import UUID, uuid4

import structlog
from sqlalchemy import Index, Select, bindparam, delete, func, select, update
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import TABLE_OPTIONS, Base, UuidPrimaryKey
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction

JobHandler = Callable[[Runtime, UUID], None]
BatchHandler = Callable[[Runtime, Sequence[UUID]], None]
PeriodicHandler = Callable[[Runtime], None]

MAX_RETRY_DELAY = timedelta(minutes=15)
# Bounds one poll, so that a backlog occupies a few worker threads and not all of them.
POLL_DURATION_SECONDS = 3
# A signaled job is claimed sooner than this unless the workers are behind.
BACKLOG_DELAY = timedelta(seconds=0.5)

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobType:
    """Declared by the service that enqueues it. `name` is stored, so renaming needs a migration."""

    name: str
    # Time after which another worker assumes that the first one crashed.
    lease: timedelta = timedelta(minutes=1)
    # How many due jobs a poll passes to one call of a `handle_job_batch` handler.
    batch_size: int = 1


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (Index(None, "name", "run_at"), TABLE_OPTIONS)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    subject_id: Mapped[UUID]
    # Claiming a job moves this to the end of its lease.
    run_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)


_SELECT_DUE_NAMES = (
    select(Job.name)
    .group_by(Job.name)
    .having(func.min(Job.run_at) <= bindparam("due_by"))
    .order_by(func.min(Job.run_at))
)
_LOCK_DUE_JOBS = (
    select(Job)
    .where(Job.run_at <= bindparam("now"))
    .order_by(Job.run_at)
    .with_for_update(skip_locked=True)
)

job_handlers: dict[str, tuple[JobType, BatchHandler]] = {}
periodic_handlers: dict[PeriodicHandler, timedelta] = {}


def handle_job(job_type: JobType) -> Callable[[JobHandler], JobHandler]:
    def register_handler(handler: JobHandler) -> JobHandler:
        def handle_each(runtime: Runtime, subject_ids: Sequence[UUID]) -> None:
            for subject_id in subject_ids:
                handler(runtime, subject_id)

        handle_job_batch(job_type)(handle_each)
        return handler

    return register_handler


def handle_job_batch(job_type: JobType) -> Callable[[BatchHandler], BatchHandler]:
    def register_handler(handler: BatchHandler) -> BatchHandler:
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


def has_started_job(transaction: Transaction, job_type: JobType, subject_id: UUID) -> bool:
    """Return whether a job of `job_type` on `subject_id` is running or waits for a retry."""
    statement = select(Job.id).filter_by(name=job_type.name, subject_id=subject_id)
    return transaction.connection.scalar(statement.where(Job.attempt_count > 0)) is not None


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return the exponential backoff after `attempt_count` failed attempts."""
    return min(timedelta(seconds=2 ** min(attempt_count, 20)), MAX_RETRY_DELAY)


def run_job(runtime: Runtime, job_id: UUID) -> None:
    """Run the job that a commit signaled, unless a poll has claimed it."""
    _run_jobs(runtime, _LOCK_DUE_JOBS.where(Job.id == job_id, Job.name.in_(job_handlers)))


def run_next_job(runtime: Runtime) -> bool:
    """Run the oldest due job, with the rest of its batch. Return False if none can be claimed."""
    return any(_run_next_batch(runtime, job_type) for job_type in _list_due_types(runtime))


@run_periodically(timedelta(seconds=1))
def poll_due_jobs(runtime: Runtime) -> None:
    """Run one batch of each type in turn, so that one type's backlog delays no other."""
    deadline = time.monotonic() + POLL_DURATION_SECONDS
    while time.monotonic() < deadline:
        results = [_run_next_batch(runtime, job_type) for job_type in _list_due_types(runtime)]
        if not any(results):
            return


def has_job_backlog(runtime: Runtime) -> bool:
    return bool(_list_due_types(runtime, min_delay=BACKLOG_DELAY))


def _list_due_types(runtime: Runtime, min_delay: timedelta = timedelta()) -> list[JobType]:
    """Return the types that have a job unclaimed for `min_delay`, the longest-waiting first."""
    with runtime.read() as transaction:
        parameters = {"due_by": transaction.now - min_delay}
        names = transaction.connection.scalars(_SELECT_DUE_NAMES, parameters)
        return [job_handlers[name][0] for name in names if name in job_handlers]


def _run_next_batch(runtime: Runtime, job_type: JobType) -> bool:
    statement = _LOCK_DUE_JOBS.where(Job.name == job_type.name).limit(job_type.batch_size)
    return _run_jobs(runtime, statement)


def _run_jobs(runtime: Runtime, statement: Select[Job]) -> bool:
    """`statement` locks due jobs of one type. Return False if it finds none."""
    jobs = _claim_jobs(runtime, statement)
    if not jobs:
        return False
    job_name, attempt_count = jobs[0].name, jobs[0].attempt_count
    _, handler = job_handlers[job_name]
    is_claimed = Job.id.in_([job.id for job in jobs])
    try:
        handler(runtime, [job.subject_id for job in jobs])
    except Exception:
        logger.exception("job_failed", job_name=job_name, attempt_count=attempt_count)
        with runtime.begin() as transaction:
            run_at = transaction.now + get_retry_delay(attempt_count)
            transaction.session.execute(update(Job).where(is_claimed).values(run_at=run_at))
    else:
        with runtime.begin() as transaction:
            transaction.connection.execute(delete(Job).where(is_claimed))
    return True


def _claim_jobs(runtime: Runtime, statement: Select[Job]) -> Sequence[Job]:
    with runtime.begin() as transaction:
        jobs = transaction.session.scalars(statement, {"now": transaction.now}).all()
        # A retry runs alone, so that a job that always fails does not fail its batch again.
        jobs = list(takewhile(lambda job: job.attempt_count == 0, jobs)) or jobs[:1]
        if jobs:
            job_type, _ = job_handlers[jobs[0].name]
            transaction.session.execute(
                update(Job)
                .where(Job.id.in_([job.id for job in jobs]))
                .values(
                    run_at=transaction.now + job_type.lease, attempt_count=Job.attempt_count + 1
                )
            )
        return jobs
