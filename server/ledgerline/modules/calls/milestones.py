"""Lets higher modules react to a call without this module importing them.

A module subscribes in its `tasks.py`. Subscribers run in a worker after the commit, and all of a
milestone's subscribers run again if one raises, so each is idempotent. Slow work belongs in a
job of the subscriber's own.
"""

from collections import defaultdict
from collections.abc import Callable
from enum import Enum
from uuid import UUID

from ledgerline.core.jobs import JobHandler, JobType, enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction


class Milestone(Enum):
    """Subscribers receive the call's id, unless noted."""

    # Receives the id of the app leg that started to ring.
    APP_RINGING = JobType("calls.app_ringing")
    RECEPTIONIST_ANSWERED = JobType("calls.receptionist_answered")
    # Receives the prompt's id.
    PROMPT_FINISHED = JobType("calls.prompt_finished")
    CALL_ENDED = JobType("calls.call_ended")
    # Also for an empty recording, and again if late audio is added.
    RECORDING_STORED = JobType("calls.recording_stored")


_subscribers: dict[Milestone, list[JobHandler]] = defaultdict(list)


def subscribe(milestone: Milestone) -> Callable[[JobHandler], JobHandler]:
    def register_subscriber(subscriber: JobHandler) -> JobHandler:
        _subscribers[milestone].append(subscriber)
        return subscriber

    return register_subscriber


def report_milestone(transaction: Transaction, milestone: Milestone, subject_id: UUID) -> None:
    enqueue_job(transaction, milestone.value, subject_id)


def run_subscribers(milestone: Milestone, runtime: Runtime, subject_id: UUID) -> None:
    for subscriber in _subscribers[milestone]:
        subscriber(runtime, subject_id)
