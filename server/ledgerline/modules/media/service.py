"""What a module that owns messages does with their attachments."""

from collections import defaultdict
from collections.abc import Callable, Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from ledgerline.core.actor import Actor
from ledgerline.core.errors import InvalidInputError, NotFoundError
from ledgerline.core.runtime import Runtime
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive.schemas import RecordAttachment
from ledgerline.modules.media.models import Media, MediaKind

ReadCheck = Callable[[Transaction, Actor, UUID], bool]

read_checks: dict[str, ReadCheck] = {}


def register_read_check(parent_type: str) -> Callable[[ReadCheck], ReadCheck]:
    """The function takes a `parent_id`, and returns whether the actor may read its files now."""

    def register_function(check: ReadCheck) -> ReadCheck:
        read_checks[parent_type] = check
        return check

    return register_function


def get_readable_media(transaction: Transaction, actor: Actor, media_id: UUID) -> Media:
    media = transaction.session.get(Media, media_id)
    if media is None or not _is_readable(transaction, actor, media):
        raise NotFoundError("This attachment is no longer available.")
    return media


def attach_media(
    transaction: Transaction,
    media_ids: Sequence[UUID],
    *,
    uploader_id: UUID | None,
    parent_type: str,
    parent_id: UUID,
) -> list[Media]:
    """Attach unattached files of `uploader_id`, or inbound ones if None, in the given order."""
    if not media_ids:
        return []
    rows = transaction.session.scalars(
        select(Media)
        .where(Media.id.in_(media_ids), Media.uploader_id == uploader_id, Media.parent_id.is_(None))
        .with_for_update()
    )
    attachments = sorted(rows, key=lambda media: media_ids.index(media.id))
    if len(attachments) != len(media_ids):
        message = "An attachment is no longer available. Attach it again."
        raise InvalidInputError("attachment_unavailable", message, field="mediaIds")
    for index, media in enumerate(attachments):
        media.parent_type, media.parent_id, media.attachment_index = parent_type, parent_id, index
    return attachments


def list_attachments(
    transaction: Transaction, parent_ids: Collection[UUID]
) -> defaultdict[UUID | None, list[Media]]:
    """Return the attachments by `parent_id`, in one query. Other keys give an empty list."""
    attachments: defaultdict[UUID | None, list[Media]] = defaultdict(list)
    for media in transaction.session.scalars(
        select(Media).where(Media.parent_id.in_(parent_ids)).order_by(Media.attachment_index)
    ):
        attachments[media.parent_id].append(media)
    return attachments


def build_record_attachments(attachments: Sequence[Media]) -> list[RecordAttachment]:
    return [RecordAttachment.model_validate(media) for media in attachments]


def describe_attachments(attachments: Sequence[Media]) -> str:
    """Return the preview of a message without text, such as "Audio message, 0:48"."""
    if len(attachments) != 1:
        return f"{len(attachments)} attachments" if attachments else ""
    media = attachments[0]
    if media.duration_ms is not None:
        minutes, seconds = divmod(round(media.duration_ms / 1000), 60)
        return f"{media.kind.capitalize()} message, {minutes}:{seconds:02d}"
    return "Photo" if media.kind is MediaKind.IMAGE else media.file_name


def read_content(runtime: Runtime, media: Media) -> bytes:
    """Calls storage, so it runs outside a transaction."""
    return b"".join(runtime.providers.storage.read_file(media.storage_key))


def _is_readable(transaction: Transaction, actor: Actor, media: Media) -> bool:
    if media.parent_type is None or media.parent_id is None:
        return media.uploader_id == actor.user_id
    check = read_checks.get(media.parent_type)
    return check is not None and check(transaction, actor, media.parent_id)
