from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints

from ledgerline.core.schemas import ApiModel
from ledgerline.modules.crm.models import MAX_URL_LENGTH


def _validate_base_url(text: str) -> str:
    try:
        url = HttpUrl(text)
    except ValueError:
        raise ValueError("Enter a web address that starts with https://.") from None
    if url.username or url.password or "?" in text or "#" in text:
        raise ValueError("Enter the address without a login or anything after a ? or #.")
    return text.rstrip("/")


BaseUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH),
    AfterValidator(_validate_base_url),
    Field(examples=["https://crm.example.com/ledgerline"]),
]
ApiKey = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=r"^\s*[!-~]+\s*$")
]


class CrmConnectionRequest(ApiModel):
    url: BaseUrl
    api_key: ApiKey | None = Field(
        default=None, description="Null keeps the stored key, if `url` is unchanged."
    )


class CrmConnectionResponse(ApiModel):
    url: str
    webhook_url: str
    is_syncing: bool
    last_success_at: datetime | None
    last_error: str | None
    synced_contact_count: int
    pending_note_count: int
    failed_note_count: int


class CrmSettingsResponse(ApiModel):
    connection: CrmConnectionResponse | None
