from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.consent.models import ConsentAction, ConsentSource
from ledgerline.modules.messaging.schemas import MAX_GROUP_SIZE


class StopBlockDeleteRequest(ApiModel):
    # The participants to stop and block. Required for a group; omitted means the one contact.
    contact_ids: list[UUID] | None = Field(default=None, max_length=MAX_GROUP_SIZE)


class OptInRequest(ApiModel):
    reason: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class ConsentChangeResponse(ApiModel):
    id: UUID
    action: ConsentAction
    source: ConsentSource
    advisor_id: UUID | None
    reason: str | None
    created_at: datetime
