from uuid import uuid4

import pytest

from ledgerline.core import jobs
from tests.support.concurrency import run_concurrently

TEST_JOB = jobs.JobType("test_job")


@pytest.fixture
def enqueue_handler(runtime, monkeypatch):
    def enqueue(handler):
        monkeypatch.setitem(jobs.job_handlers, TEST_JOB.name, (TEST_JOB, handler))
        with runtime.begin() as transaction:
            jobs.enqueue_job(transaction, TEST_JOB, uuid4())

    return enqueue


def raise_error(error):
    def handle_job(runtime, subject_id):
        raise error

    return handle_job


def test_concurrent_workers_run_a_job_once(runtime, enqueue_handler):
    subject_ids = []
    enqueue_handler(lambda runtime, subject_id: subject_ids.append(subject_id))

    run_concurrently(*[lambda: jobs.run_next_job(runtime)] * 4)

    assert len(subject_ids) == 1


def test_failed_job_runs_again_after_its_backoff(runtime, clock, enqueue_handler):
    enqueue_handler(raise_error(RuntimeError()))
    jobs.run_next_job(runtime)

    ran_immediately = jobs.run_next_job(runtime)
    clock.advance(seconds=2)

    assert (ran_immediately, jobs.run_next_job(runtime)) == (False, True)


def test_job_of_a_crashed_worker_runs_again_after_its_lease(runtime, clock, enqueue_handler):
    enqueue_handler(raise_error(SystemExit()))
    with pytest.raises(SystemExit):
        jobs.run_next_job(runtime)

    clock.advance(minutes=1)

    with pytest.raises(SystemExit):
        jobs.run_next_job(runtime)
