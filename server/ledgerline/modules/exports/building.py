"""Builds an export in a worker. A build can outlast its job's lease, so it holds its own."""

import tempfile
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.exports.bundle import create_bundle
from ledgerline.modules.exports.contents import ContentWriter
from ledgerline.modules.exports.models import Export, ExportStatus
from ledgerline.modules.exports.selection import select_records

LEASE = timedelta(minutes=10)
BUILD_JOB = JobType("exports.build", lease=LEASE)
MAX_ATTEMPT_COUNT = 5
RETENTION = timedelta(days=7)


def build_export(runtime: Runtime, export_id: UUID) -> None:
    export = _claim_export(runtime, export_id)
    if export is None:
        return
    try:
        _store_zip(runtime, export)
    except Exception:
        _update_attempt(runtime, export, lease_expires_at=None)
        raise
    is_current_attempt = _update_attempt(
        runtime,
        export,
        status=ExportStatus.READY,
        record_count=export.written_count,
        acknowledged_count=export.acknowledged_count,
        size_bytes=export.size_bytes,
        manifest_sha256=export.manifest_sha256,
        expires_at=runtime.clock.get_time() + RETENTION,
    )
    if not is_current_attempt:
        runtime.providers.storage.delete_file(export.storage_key)


def delete_expired_files(runtime: Runtime) -> None:
    with runtime.read() as transaction:
        statement = select(Export).where(
            Export.status == ExportStatus.READY, Export.expires_at <= transaction.now
        )
        exports = transaction.session.scalars(statement).all()
    for export in exports:
        runtime.providers.storage.delete_file(export.storage_key)
        _update_attempt(runtime, export, status=ExportStatus.EXPIRED)


def _claim_export(runtime: Runtime, export_id: UUID) -> Export | None:
    with runtime.begin() as transaction:
        export = transaction.session.get_one(Export, export_id, with_for_update=True)
        if export.status is not ExportStatus.BUILDING:
            return None
        if export.lease_expires_at and export.lease_expires_at > transaction.now:
            # Another worker is building it. The new job takes over if that worker crashes.
            enqueue_job(transaction, BUILD_JOB, export.id, run_at=export.lease_expires_at)
            return None
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            export.status = ExportStatus.FAILED
            return None
        export.attempt_count += 1
        export.lease_expires_at = transaction.now + LEASE
        export.written_count = 0
        export.record_count = transaction.session.scalars(
            select_records(transaction, export).with_only_columns(func.count(ArchiveRecord.id))
        ).one()
        return export


def _store_zip(runtime: Runtime, export: Export) -> None:
    def report_progress() -> None:
        lease_expires_at = runtime.clock.get_time() + LEASE
        _update_attempt(
            runtime, export, written_count=export.written_count, lease_expires_at=lease_expires_at
        )

    with tempfile.TemporaryFile() as file, create_bundle(file, export.created_at) as bundle:
        ContentWriter(runtime, export, bundle, report_progress).write_contents()
        export.manifest_sha256 = bundle.write_manifest()
        export.size_bytes = file.tell()
        file.seek(0)
        runtime.providers.storage.write_file(export.storage_key, file)


def _update_attempt(runtime: Runtime, export: Export, **values: object) -> bool:
    """Return False, and change nothing, if a later attempt has taken over."""
    statement = update(Export).filter_by(id=export.id, attempt_count=export.attempt_count)
    with runtime.begin() as transaction:
        return transaction.connection.execute(statement.values(values)).rowcount == 1
