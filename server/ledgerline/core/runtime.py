from collections.abc import Iterator
from contextlib import AbstractContextManager, closing, contextmanager
from uuid import UUID

import structlog
from celery import Celery
from kombu.exceptions import OperationalError as BrokerError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Connection

from ledgerline.core.clock import Clock
from ledgerline.core.database import create_database_engine
from ledgerline.core.events import TeamEvent, encode_signal
from ledgerline.core.settings import Settings
from ledgerline.core.transaction import Transaction
from ledgerline.providers.container import Providers

RUN_JOB_TASK_NAME = "run_job"
REDIS_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class Runtime:
    """The connections and providers of one process, built by an entry point."""

    def __init__(self, settings: Settings, providers: Providers, clock: Clock) -> None:
        self.settings = settings
        self.providers = providers
        self.clock = clock
        self.engine = create_database_engine(settings.database_url)
        self.read_only_engine = create_database_engine(settings.database_url, is_read_only=True)
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        self.event_channel = f"{settings.redis_namespace}:events"
        self.celery = _create_celery(settings)

    @contextmanager
    def begin(self) -> Iterator[Transaction]:
        """Commit the block's changes, jobs and events together, or none of them if it raises."""
        with self.engine.begin() as connection, self._open_transaction(connection) as transaction:
            yield transaction
            events_by_team = transaction.store_changes()
        self._signal_commit(transaction, events_by_team)

    @contextmanager
    def read(self) -> Iterator[Transaction]:
        """Like `begin`, with one round trip less, for a block that neither writes nor locks."""
        with (
            self.read_only_engine.connect() as connection,
            self._open_transaction(connection) as transaction,
        ):
            yield transaction

    def _open_transaction(self, connection: Connection) -> AbstractContextManager[Transaction]:
        return closing(Transaction(connection, self.clock.get_time(), self.settings))

    def _signal_commit(
        self, transaction: Transaction, events_by_team: dict[UUID, list[TeamEvent]]
    ) -> None:
        # Signals only cut latency: API processes and workers also poll MySQL.
        try:
            for team_id, events in events_by_team.items():
                self.redis.publish(self.event_channel, encode_signal(team_id, events))
            for job_id in transaction.due_job_ids:
                self.celery.send_task(RUN_JOB_TASK_NAME, args=[str(job_id)], retry=False)
        except (RedisError, BrokerError) as error:
            logger.warning("commit_signal_failed", error=str(error))


def _create_celery(settings: Settings) -> Celery:
    celery = Celery("ledgerline", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    return celery
