from uuid import UUID

from pydantic import Field

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.messaging.schemas import MAX_GROUP_SIZE


class StopBlockDeleteRequest(ApiModel):
    # The participants to stop and block. Required for a group; omitted means the one contact.
    contact_ids: list[UUID] | None = Field(default=None, max_length=MAX_GROUP_SIZE)
