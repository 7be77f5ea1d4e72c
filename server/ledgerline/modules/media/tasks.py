from datetime import timedelta

from sqlalchemy import delete, select

from ledgerline.core.jobs import run_periodically
from ledgerline.core.runtime import Runtime
from ledgerline.modules.media.models import Media, MediaLink
from ledgerline.modules.media.uploads import delete_stored_files

# The phone keeps its copy until the message is sent, and uploads it again if this one is gone.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)
BATCH_SIZE = 500


@run_periodically(timedelta(hours=1))
def delete_unattached_uploads(runtime: Runtime) -> None:
    with runtime.begin() as transaction:
        uploads = transaction.session.scalars(
            select(Media)
            .where(
                Media.parent_id.is_(None),
                Media.uploader_id.is_not(None),
                Media.created_at < transaction.now - UNATTACHED_UPLOAD_LIFETIME,
            )
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for media in uploads:
            transaction.session.delete(media)
    for media in uploads:
        delete_stored_files(runtime, media)


@run_periodically(timedelta(hours=1))
def delete_expired_links(runtime: Runtime) -> None:
    with runtime.begin() as transaction:
        transaction.session.execute(delete(MediaLink).where(MediaLink.expires_at < transaction.now))
