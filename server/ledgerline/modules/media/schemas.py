from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.media.models import MediaKind

MAX_ATTACHMENT_COUNT = 10

# The type of a send request's `media_ids`.
MediaIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT)]


class MediaResponse(ApiModel):
    """Holds no address, because it is cached and a link expires: see `create_media_link`."""

    id: UUID
    kind: MediaKind
    file_name: str
    content_type: str
    size_bytes: int
    width: int | None
    height: int | None
    duration_ms: int | None
    # Peak levels from 0 to 100, evenly spaced over an audio file.
    waveform: list[int]


class MediaLinkResponse(ApiModel):
    url: str
    thumbnail_url: str | None
    expires_at: datetime
