"""Archive records about a call: its recording, transcript, summary and receptionist message."""

from collections.abc import Sequence
from uuid import UUID

from ledgerline.core.transaction import Transaction
from ledgerline.modules.archive import service as archive
from ledgerline.modules.archive.schemas import RecordAttachment, RecordContent, RecordParticipant
from ledgerline.modules.calls import views
from ledgerline.modules.calls.models import Call, CallDirection


def archive_call_record(
    transaction: Transaction,
    call: Call,
    *,
    title: str,
    source_type: str,
    source_id: UUID,
    body: str,
    attachments: Sequence[RecordAttachment] = (),
) -> None:
    caller, others = _describe_parties(call)
    archive.add_record(
        transaction,
        team_id=call.team_id,
        user_id=call.user_id,
        source_type=source_type,
        source_id=source_id,
        content=RecordContent(
            subject=f"{title} of a call from {caller.name or caller.address}",
            sender=caller,
            recipients=others,
            thread_id=str(call.id),
            body=body,
            attachments=list(attachments),
        ),
    )


def _describe_parties(call: Call) -> tuple[RecordParticipant, list[RecordParticipant]]:
    """Return the caller and everyone else."""
    owner = views.get_participant(call, call.user_id).user
    parties = [RecordParticipant(name=owner.name, address=call.business_number)]
    parties += [
        RecordParticipant(name=participant.user.name, address=participant.user.email)
        for participant in call.participants
        if participant.user_id != call.user_id and not participant.is_missed
    ]
    if call.direction is not CallDirection.INTERNAL:
        client = RecordParticipant(
            name=call.contact.name if call.contact else None,
            address=call.remote_number or "withheld-number",
        )
        parties.insert(0 if call.direction is CallDirection.IN else 1, client)
    return parties[0], parties[1:]
