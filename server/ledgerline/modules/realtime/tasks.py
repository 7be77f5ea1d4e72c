from datetime import timedelta

from sqlalchemy import delete

from ledgerline.core.events import Event
from ledgerline.core.jobs import run_periodically
from ledgerline.core.runtime import Runtime

EVENT_RETENTION = timedelta(days=7)


@run_periodically(timedelta(minutes=10))
def delete_old_events(runtime: Runtime) -> None:
    with runtime.begin() as transaction:
        transaction.session.execute(
            delete(Event).where(Event.created_at < transaction.now - EVENT_RETENTION)
        )
