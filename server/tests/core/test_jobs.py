from uuid import uuid4

import pytest

from ledgerline.core import jobs
from tests.support.concurrency import run_concurrently

TEST_JOB = jobs.JobType("test_job", batch_size=2)
OTHER_JOB = jobs.JobType("other_job")


@pytest.fixture
def enqueue_handler(runtime, monkeypatch):
    def enqueue(handler, job_type=TEST_JOB, job_count=1):
        monkeypatch.setitem(jobs.job_handlers, job_type.name, (job_type, handler))
        with runtime.begin() as transaction:
            for _ in range(job_count):
                jobs.enqueue_job(transaction, job_type, uuid4())

    return enqueue


def raise_error(error):
    def handle_job(runtime, subject_ids):
        raise error

    return handle_job


def test_concurrent_workers_run_a_job_once(runtime, enqueue_handler):
    subject_ids = []
    enqueue_handler(lambda runtime, batch: subject_ids.extend(batch))

    run_concurrently(*[lambda: jobs.run_next_job(runtime)] * 4)

    assert len(subject_ids) == 1


def test_failed_job_runs_again_after_a_doubling_backoff(runtime, clock, enqueue_handler):
    enqueue_handler(raise_error(RuntimeError()))
    run_seconds = []

    for second in range(15):
        if jobs.run_next_job(runtime):
            run_seconds.append(second)
        clock.advance(seconds=1)

    assert run_seconds == [0, 2, 6, 14]


def test_claimed_job_waits_for_its_lease_to_end(runtime, clock, enqueue_handler):
    enqueue_handler(raise_error(SystemExit()))
    with pytest.raises(SystemExit):
        jobs.run_next_job(runtime)

    clock.advance(seconds=59)

    assert not jobs.run_next_job(runtime)


def test_job_of_a_crashed_worker_runs_again_after_its_lease(runtime, clock, enqueue_handler):
    enqueue_handler(raise_error(SystemExit()))
    with pytest.raises(SystemExit):
        jobs.run_next_job(runtime)

    clock.advance(minutes=1)

    with pytest.raises(SystemExit):
        jobs.run_next_job(runtime)


def test_due_jobs_run_in_batches(runtime, enqueue_handler):
    batch_sizes = []
    enqueue_handler(lambda runtime, batch: batch_sizes.append(len(batch)), job_count=3)

    while jobs.run_next_job(runtime):
        pass

    assert batch_sizes == [2, 1]


def test_jobs_of_a_failed_batch_are_retried_one_at_a_time(runtime, clock, enqueue_handler):
    batch_sizes = []

    def fail_batch(runtime, batch):
        batch_sizes.append(len(batch))
        raise RuntimeError

    enqueue_handler(fail_batch, job_count=2)
    jobs.run_next_job(runtime)
    clock.advance(seconds=2)

    while jobs.run_next_job(runtime):
        pass

    assert batch_sizes == [2, 1, 1]


def test_backlog_of_one_type_delays_no_other(runtime, clock, enqueue_handler, monkeypatch):
    monkeypatch.setattr(jobs, "POLL_DURATION_SECONDS", 3600)
    handled_types = []
    enqueue_handler(lambda runtime, batch: handled_types.append(TEST_JOB), job_count=4)
    clock.advance(seconds=1)
    enqueue_handler(lambda runtime, batch: handled_types.append(OTHER_JOB), OTHER_JOB)

    jobs.poll_due_jobs(runtime)

    assert handled_types == [TEST_JOB, OTHER_JOB, TEST_JOB]
