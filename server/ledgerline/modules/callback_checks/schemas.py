from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.callback_checks.models import RequestKind


class CallbackCheckResponse(ApiModel):
    id: UUID
    conversation_id: UUID
    contact_name: str | None
    kind: RequestKind
    phone_on_file: str | None
    # An answered call to `phoneOnFile` has ended, so the user can confirm the request.
    is_called_back: bool
    created_at: datetime


class DismissCallbackCheckRequest(ApiModel):
    reason: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class CallbackChecksChangedEvent(EventPayload):
    """The user's list of open checks has changed."""

    type: Literal["callback_checks.changed"] = "callback_checks.changed"
