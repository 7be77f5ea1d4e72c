import os

from prometheus_client import REGISTRY, CollectorRegistry, generate_latest, multiprocess
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import func, select

from ledgerline.core.jobs import Job
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive.models import ArchiveRecord, RecordStatus


def render_metrics(transaction: Transaction) -> bytes:
    return _render_process_metrics() + _render_backlog_metrics(transaction)


def _render_process_metrics() -> bytes:
    if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    multiprocess.MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)


def _render_backlog_metrics(transaction: Transaction) -> bytes:
    """Read from MySQL at each scrape, so that they cover every worker."""
    due_count, oldest_run_at = transaction.session.execute(
        select(func.count(), func.min(Job.run_at)).where(Job.run_at <= transaction.now)
    ).one()
    values = {
        "due_jobs": due_count,
        "job_delay_seconds": (transaction.now - (oldest_run_at or transaction.now)).total_seconds(),
    }
    for status in (RecordStatus.PENDING, RecordStatus.FAILED):
        values[f"{status}_archive_records"] = transaction.session.scalars(
            select(func.count()).where(ArchiveRecord.status == status)
        ).one()
    return generate_latest(_GaugeSnapshot(values))


class _GaugeSnapshot(Collector):
    def __init__(self, values: dict[str, float]) -> None:
        self._values = values

    def collect(self) -> list[GaugeMetricFamily]:
        return [
            GaugeMetricFamily(f"ledgerline_{name}", name.replace("_", " "), value=value)
            for name, value in self._values.items()
        ]
