from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from ledgerline.modules.archive.models import ArchiveRecord
from ledgerline.modules.archive.schemas import RecordAttachment, RecordContent, RecordParticipant


def build_record(storage, *, body="Hello", files=None):
    """Return an unsaved record. `files` maps names to contents, which are put in `storage`."""
    attachments = []
    for name, content in (files or {}).items():
        storage_key = uuid4().hex
        storage.write_file(storage_key, BytesIO(content))
        attachments.append(
            RecordAttachment(storage_key=storage_key, file_name=name, content_type="audio/ogg")
        )
    participant = RecordParticipant(name="Alex Morgan", address="+12125550100")
    content = RecordContent(
        subject="Call",
        sender=participant,
        recipients=[participant],
        thread_id="thread",
        body=body,
        attachments=attachments,
    )
    return ArchiveRecord(
        id=uuid4(),
        source_type="call_recording",
        source_id=uuid4(),
        content=content.model_dump_json(),
        created_at=datetime(2027, 1, 13, tzinfo=UTC),
    )
