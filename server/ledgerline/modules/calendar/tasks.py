from datetime import timedelta

from sqlalchemy import select

from ledgerline.core.jobs import enqueue_job, handle_job, run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.accounts.models import User
from ledgerline.modules.calendar import sync
from ledgerline.modules.calendar.models import CalendarConnection

# Small and frequent batches, so that slow feeds never occupy every worker thread.
BATCH_SIZE = 4

handle_job(sync.REFRESH_JOB)(sync.refresh_calendar)


@run_periodically(timedelta(seconds=5))
def enqueue_due_refreshes(runtime: Runtime) -> None:
    with runtime.begin() as transaction:
        connections = transaction.session.scalars(
            select(CalendarConnection)
            .where(
                CalendarConnection.next_refresh_at <= transaction.now,
                CalendarConnection.user_id.in_(
                    select(User.id).where(User.deactivated_at.is_(None))
                ),
            )
            .order_by(CalendarConnection.next_refresh_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for connection in connections.all():
            connection.next_refresh_at = transaction.now + sync.REFRESH_INTERVAL
            enqueue_job(transaction, sync.REFRESH_JOB, connection.user_id)
