"""Links media to client messages."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm.attributes import set_committed_value

from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.media import service as media
from ledgerline.modules.media.models import MediaKind
from ledgerline.modules.messaging.models import Conversation, Message, MessageKind

PARENT_TYPE = "client_message"
RECORDING_KINDS = {MediaKind.VIDEO: MessageKind.VIDEO, MediaKind.AUDIO: MessageKind.AUDIO}


def attach_to_message(
    transaction: Transaction, message: Message, media_ids: Sequence[UUID]
) -> None:
    """Set the attachments of the new `message`. A recording among them decides its kind."""
    attachments = media.attach_media(
        transaction,
        media_ids,
        uploader_id=message.author_id,
        parent_type=PARENT_TYPE,
        parent_id=message.id,
    )
    set_committed_value(message, "attachments", attachments)
    kinds = [RECORDING_KINDS[item.kind] for item in attachments if item.kind in RECORDING_KINDS]
    if kinds:
        message.kind = kinds[0]


@media.register_read_check(PARENT_TYPE)
def can_read_attachments(transaction: Transaction, actor: Actor, message_id: UUID) -> bool:
    owner_id = transaction.session.scalar(
        select(Conversation.owner_id).join(Message).where(Message.id == message_id)
    )
    return owner_id == actor.user_id
