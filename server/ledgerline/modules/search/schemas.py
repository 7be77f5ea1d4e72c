from datetime import datetime
from uuid import UUID

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.calls.schemas import CallResponse
from ledgerline.modules.messaging.models import MessageDirection
from ledgerline.modules.messaging.schemas import ConversationResponse


class MessageMatch(ApiModel):
    id: UUID
    conversation: ConversationResponse
    direction: MessageDirection
    body: str
    occurred_at: datetime


class TranscriptMatch(ApiModel):
    """The first matching line of a call's transcript. `id` is the call's."""

    id: UUID
    call: CallResponse
    line_index: int
    text: str
