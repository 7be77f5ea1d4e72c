"""Runs a sync as a chain of short jobs: every changed page from the CRM, then our changes."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from ledgerline.core.jobs import JobType, enqueue_job
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.crm import connections, exporting, importing
from ledgerline.modules.crm.models import CrmConnection
from ledgerline.providers.crm.protocol import CrmUnauthorizedError
from ledgerline.providers.errors import ProviderError

SYNC_JOB = JobType("crm.sync", lease=timedelta(minutes=10))
SYNC_INTERVAL = timedelta(minutes=1)
IMPORT_PAGE_SIZE = 200
EXPORT_BATCH_SIZE = 50

logger = structlog.get_logger()


def request_sync(transaction: Transaction, connection: CrmConnection) -> None:
    """A request during a sync starts another one after it."""
    connection.next_sync_at = transaction.now


def start_due_syncs(transaction: Transaction) -> None:
    due_connections = transaction.session.scalars(
        select(CrmConnection)
        .where(CrmConnection.next_sync_at <= transaction.now, ~CrmConnection.is_syncing)
        .with_for_update(skip_locked=True)
    )
    for connection in due_connections.all():
        connection.is_syncing, connection.next_sync_at = True, transaction.now + SYNC_INTERVAL
        enqueue_job(transaction, SYNC_JOB, connection.id)


def continue_sync(runtime: Runtime, connection_id: UUID) -> None:
    with runtime.read() as transaction:
        connection = transaction.session.get(CrmConnection, connection_id)
    if connection is None:
        return
    has_more, error_text = False, None
    try:
        has_more = _import_page(runtime, connection) or _export_batch(runtime, connection)
    except ProviderError as error:
        logger.warning("crm_sync_failed", team_id=str(connection.team_id), error=str(error))
        error_text = connections.describe_error(error)

    with runtime.begin() as transaction:
        connection = transaction.session.get(CrmConnection, connection_id, with_for_update=True)
        if connection is None:
            return
        connection.is_syncing, connection.last_error = has_more, error_text
        if has_more:
            enqueue_job(transaction, SYNC_JOB, connection_id)
        elif error_text is None:
            connection.last_success_at = transaction.now


def _import_page(runtime: Runtime, connection: CrmConnection) -> bool:
    """Return whether another page follows."""
    target = connections.build_target(runtime.settings, connection)
    page = runtime.providers.crm.list_changed_contacts(target, connection.cursor, IMPORT_PAGE_SIZE)
    # One transaction each, since contacts are locked in id order and the page has another order.
    for record in page.contacts:
        with runtime.begin() as transaction:
            importing.import_contact(transaction, connection, record)
    if page.cursor:
        with runtime.begin() as transaction:
            transaction.session.execute(
                update(CrmConnection).filter_by(id=connection.id).values(cursor=page.cursor)
            )
    return page.has_more


def _export_batch(runtime: Runtime, connection: CrmConnection) -> bool:
    """Return whether another batch may follow."""
    with runtime.read() as transaction:
        contact_ids = exporting.list_changed_contact_ids(transaction, connection, EXPORT_BATCH_SIZE)
    failure_count = 0
    for contact_id in contact_ids:
        try:
            exporting.export_contact(runtime, connection, contact_id)
        except CrmUnauthorizedError:
            raise
        except ProviderError as error:
            logger.warning("crm_export_failed", contact_id=str(contact_id), error=str(error))
            exporting.record_export_failure(runtime, connection, contact_id)
            failure_count += 1
    # Failed contacts are listed last, so the sync ends once a batch holds nothing else.
    has_more = len(contact_ids) == EXPORT_BATCH_SIZE and failure_count < EXPORT_BATCH_SIZE
    if failure_count and not has_more:
        raise connections.UnsavedContactsError(f"failure_count={failure_count}")
    return has_more
