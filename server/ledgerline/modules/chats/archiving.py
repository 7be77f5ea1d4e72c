"""Archive records of team messages. Each version of a message is a record of its own."""

from collections.abc import Sequence
from enum import StrEnum

from ledgerline.core.actor import Actor
from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive import service as archive
from ledgerline.modules.archive.schemas import RecordContent, RecordParticipant
from ledgerline.modules.chats.roster import Roster
from ledgerline.modules.chats.schemas import ChatMessageResponse
from ledgerline.modules.media import service as media
from ledgerline.modules.media.models import Media


class RecordType(StrEnum):
    MESSAGE = "team_message"
    EDIT = "team_message_edited"
    DELETION = "team_message_deleted"
    REACTION = "team_message_reaction"


SUBJECT_PREFIXES = {
    RecordType.MESSAGE: "",
    RecordType.EDIT: "Edited: ",
    RecordType.DELETION: "Deleted: ",
    RecordType.REACTION: "Reaction: ",
}


def archive_message(
    transaction: Transaction,
    actor: Actor,
    roster: Roster,
    message: ChatMessageResponse,
    record_type: RecordType,
    attachments: Sequence[Media] = (),
) -> None:
    parties = {
        user_id: RecordParticipant(name=member.name, address=member.email)
        for user_id, member in roster.members.items()
    }
    sender = parties.pop(actor.user_id)
    noun = "Team thread reply" if message.parent_id else "Team message"
    content = RecordContent(
        subject=f"{SUBJECT_PREFIXES[record_type]}{noun} in {roster.title or 'a direct message'}",
        sender=sender,
        # A journal message needs a recipient, and a channel can have one member.
        recipients=list(parties.values()) or [sender],
        thread_id=str(message.chat_id),
        body=message.body,
        attachments=media.build_record_attachments(attachments),
    )
    archive.add_record(
        transaction,
        team_id=actor.team_id,
        user_id=actor.user_id,
        source_type=record_type.value,
        source_id=message.id,
        content=content,
    )
